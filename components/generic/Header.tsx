import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../stylesheets';
import {Logo, Wordmark} from './Logo';

export const HEADER_HEIGHT = 56;

export function Header({left, right}: {left?: ReactNode; right?: ReactNode}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      <View style={styles.left}>{left}</View>
      <View style={styles.brand}>
        <Logo size={26} />
        <Wordmark fontSize={21} />
      </View>
      <View style={styles.right}>{right}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {flexDirection: 'row', alignItems: 'center', backgroundColor: colors.navigationBar},
  left: {flex: 1, alignItems: 'flex-start'},
  brand: {flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: HEADER_HEIGHT},
  right: {flex: 1, alignItems: 'flex-end'},
}));
