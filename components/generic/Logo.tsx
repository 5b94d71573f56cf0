import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {type AnimatedProps} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../stylesheets';
import {AppText} from './AppText';

export const OPEN_CLAPPER_DEGREES = -15;

interface LogoProps {
  size: number;
  /** Overrides the rotation of the clapper about its hinge. */
  clapperStyle?: AnimatedProps<View['props']>['style'];
}

/** A slate that carries a timeline marker, for the navigation bar colour. */
export function Logo({size, clapperStyle}: LogoProps): ReactNode {
  const color = useColors().onNavigationBar;
  const svgProps = {
    width: size,
    height: size,
    viewBox: '0 0 48 48',
    fill: 'none',
    stroke: color,
    strokeWidth: 3.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden>
      <Svg {...svgProps}>
        <Path d="M7 22h36v18a4 4 0 0 1-4 4H11a4 4 0 0 1-4-4z" />
        <Path d="M21.5 29h7v4.5L25 37l-3.5-3.5z" fill={color} />
      </Svg>
      <Animated.View style={[styles.clapper, clapperStyle]}>
        <Svg {...svgProps}>
          <Path d="M7 22v-6a3 3 0 0 1 3-3h30a3 3 0 0 1 3 3v6zM21 13l-5 9M34 13l-5 9" />
        </Svg>
      </Animated.View>
    </View>
  );
}

export function Wordmark({fontSize}: {fontSize: number}): ReactNode {
  return (
    <AppText
      role="heading"
      variant="title"
      color="onNavigationBar"
      allowFontScaling={false}
      style={{fontSize}}>
      clapmark
    </AppText>
  );
}

const styles = StyleSheet.create({
  clapper: {
    position: 'absolute',
    transformOrigin: '15% 46%',
    transform: [{rotate: `${OPEN_CLAPPER_DEGREES}deg`}],
  },
});
