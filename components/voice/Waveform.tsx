import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {type ColorName, useColors} from '../../stylesheets';
import {useLayoutSize} from '../generic/useLayoutSize';

/** The loudest bar fills the height once it reaches this peak, so that room tone stays flat. */
const MIN_FULL_HEIGHT_PEAK = 0.05;
const BAR_WIDTH_RATIO = 0.55;
/** From the bottom edge: a line up, then a triangle at the top. */
const MARK_OUTLINE = 'V5l-5 -5h10l-5 5z';

interface WaveformProps {
  /** `peak` is from 0 to 1. */
  bars: {peak: number; color: ColorName}[];
  /** Position of a vertical mark, from 0 to 1. */
  markFraction?: number;
}

/** Fills its parent. It is decorative: the parent describes it to screen readers and takes the touches. */
export function Waveform({bars, markFraction}: WaveformProps): ReactNode {
  const colors = useColors();
  const {width, height, onLayout} = useLayoutSize();
  const pitch = width / bars.length;
  const barWidth = pitch * BAR_WIDTH_RATIO;
  const fullHeightPeak = Math.max(MIN_FULL_HEIGHT_PEAK, ...bars.map(bar => bar.peak));
  const pathByColor = new Map<ColorName, string>();
  bars.forEach(({peak, color}, index) => {
    const length = Math.max(0.1, (peak / fullHeightPeak) * (height - barWidth));
    const segment = `M${(index + 0.5) * pitch} ${(height - length) / 2}v${length}`;
    pathByColor.set(color, (pathByColor.get(color) ?? '') + segment);
  });
  return (
    <View aria-hidden onLayout={onLayout} style={styles.container}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {[...pathByColor].map(([color, path]) => (
          <Path
            key={color}
            d={path}
            stroke={colors[color]}
            strokeWidth={barWidth}
            strokeLinecap="round"
          />
        ))}
        {markFraction !== undefined && (
          <Path
            testID="press-mark"
            d={`M${markFraction * width} ${height}${MARK_OUTLINE}`}
            fill={colors.error}
            stroke={colors.error}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1, pointerEvents: 'none'}});
