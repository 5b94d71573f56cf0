import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, CORNER_RADIUS, createThemedStyles, layout} from '../../stylesheets';
import {AppText, Hint} from './AppText';
import {Icon, type IconSource} from './Icon';
import {useIsCompact} from './useLayoutSize';

interface ListRowProps {
  /** A short figure or an icon. */
  tile: string | IconSource;
  tileColor?: ColorName;
  /** Small lines at the right. */
  figures?: string[];
  children: ReactNode;
}

/** A tile, two lines of text and small figures, over a hairline. */
export function ListRow({
  tile,
  tileColor = 'accent',
  figures = [],
  children,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const tileSize = isCompact ? 40 : 52;
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <View style={[layout.centered, styles.tile, {width: tileSize, height: tileSize}]}>
        {typeof tile === 'string' ? (
          <AppText
            variant="figure"
            color={tileColor}
            allowFontScaling={false}
            style={{fontSize: Math.min(24, (1.25 * tileSize) / tile.length)}}>
            {tile}
          </AppText>
        ) : (
          <Icon source={tile} color={tileColor} size={26} />
        )}
      </View>
      <View style={styles.text}>{children}</View>
      <View style={styles.figures}>
        {figures.map(figure => (
          <AppText
            key={figure}
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.4}
            numberOfLines={1}>
            {figure}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** The totals under a list, with each number in the accent colour. */
export function ListTotals({totals}: {totals: string[]}): ReactNode {
  const segments = totals.join(' · ').split(/(\d(?:[\d.,\s]*\d)?)/);
  return (
    <Hint style={useStyles().totals}>
      {segments.map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <AppText key={index} variant="detailLabel" color="accent">
            {segment}
          </AppText>
        ),
      )}
    </Hint>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  compactRow: {paddingVertical: 5},
  tile: {
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  text: {flex: 1, gap: 2},
  figures: {alignItems: 'flex-end', gap: 2, maxWidth: '32%'},
  totals: {paddingVertical: 10, textAlign: 'center'},
}));
