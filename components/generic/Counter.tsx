import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {clampValue} from '../../models';
import {CORNER_RADIUS, createThemedStyles, layout, typography} from '../../stylesheets';
import {AppText, Hint} from './AppText';
import {useIsCompact} from './useLayoutSize';

export function Tile({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  return <View style={[useStyles().tile, style]}>{children}</View>;
}

/** A large value under its label, for a `Tile`. A long value gets a smaller font. */
export function Counter({label, value}: {label: string; value: string}): ReactNode {
  const styles = useStyles();
  const fontSize = clampValue(120 / value.length, 14, typography.figure.fontSize);
  return (
    <View style={[layout.centered, styles.counter, useIsCompact() && styles.compact]}>
      <Hint>{label}</Hint>
      <AppText variant="figure" maxFontSizeMultiplier={1.1} style={[styles.value, {fontSize}]}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  counter: {flexGrow: 1, paddingHorizontal: 4, paddingVertical: 12},
  compact: {paddingVertical: 3},
  value: {maxWidth: '100%', textAlign: 'center'},
}));
