import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Line, Polyline} from 'react-native-svg';
import type {Jam} from '../../models';
import {convertMsToFrames} from '../../services/timecode';
import {CORNER_RADIUS, createThemedStyles, useColors} from '../../stylesheets';
import {AppText} from '../generic/AppText';
import {useFrameRate} from '../generic/services';
import {useLayoutSize} from '../generic/useLayoutSize';
import {roundToTenth} from './syncText';

const CHART_HEIGHT = 150;
const PLOT = {left: 50, right: 30, top: 18, bottom: CHART_HEIGHT - 32};
const TIME_LABEL_WIDTH = 60;
const LABEL_HEIGHT = 16;

interface DriftChartProps {
  /** At least two, from one boot, oldest first. */
  jams: Jam[];
  /** The time since the last jam, and the drift estimated for it. */
  elapsedMs: number;
  estimatedDriftMs: number;
}

/** The magnitude of the drift that each jam removed, and the estimate since the last as a dashed line. */
export function DriftChart({jams, elapsedMs, estimatedDriftMs}: DriftChartProps): ReactNode {
  const {t, i18n} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const frameRate = useFrameRate();
  const {width, onLayout} = useLayoutSize();

  const convertDrift = (driftMs: number): number => Math.abs(convertMsToFrames(driftMs, frameRate));
  const lastJam = jams[jams.length - 1];
  const startMs = jams[0].monotonicMs;
  const endMs = lastJam.monotonicMs + elapsedMs;
  const maxFrames = Math.max(
    1,
    ...[estimatedDriftMs, ...jams.map(jam => jam.driftMs)].map(convertDrift),
  );
  const tickFrames = maxFrames > 1 ? Math.ceil(maxFrames / 2) : 0.5;
  const ticks = [0, tickFrames, 2 * tickFrames];
  const getX = (monotonicMs: number): number =>
    PLOT.left + ((width - PLOT.left - PLOT.right) * (monotonicMs - startMs)) / (endMs - startMs);
  const getY = (frameCount: number): number =>
    PLOT.bottom - ((PLOT.bottom - PLOT.top) * frameCount) / (2 * tickFrames);

  const sawtoothPoints = jams.flatMap(({monotonicMs, driftMs}) =>
    [convertDrift(driftMs), 0].map(frameCount => `${getX(monotonicMs)},${getY(frameCount)}`),
  );
  const estimateY = getY(convertDrift(estimatedDriftMs));
  const labelledJams = jams.reduceRight<Jam[]>(
    (laterJams, jam) =>
      laterJams.length === 0 ||
      getX(laterJams[0].monotonicMs) - getX(jam.monotonicMs) >= TIME_LABEL_WIDTH
        ? [jam, ...laterJams]
        : laterJams,
    [],
  );
  const labelProps = {
    variant: 'caption',
    color: 'secondaryText',
    allowFontScaling: false,
    numberOfLines: 1,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={t('sync.drift.chart', {count: roundToTenth(convertDrift(lastJam.driftMs))})}
      onLayout={onLayout}
      style={styles.chart}>
      {width > 0 && (
        <>
          <Svg width={width} height={CHART_HEIGHT}>
            {ticks.map(tick => (
              <Line
                key={tick}
                x1={PLOT.left}
                x2={getX(endMs)}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.separator}
              />
            ))}
            <Polyline
              points={sawtoothPoints.join(' ')}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            <Line
              x1={getX(lastJam.monotonicMs)}
              y1={PLOT.bottom}
              x2={getX(endMs)}
              y2={estimateY}
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeDasharray="5 4"
            />
            <Circle cx={getX(endMs)} cy={estimateY} r={4} fill={colors.accent} />
          </Svg>
          {ticks.map(value => (
            <AppText
              key={value}
              {...labelProps}
              style={[styles.tickLabel, {top: getY(value) - LABEL_HEIGHT / 2}]}>
              {t('sync.drift.axisFrames', {value})}
            </AppText>
          ))}
          {labelledJams.map(({monotonicMs, utcMs}) => (
            <AppText
              key={monotonicMs}
              {...labelProps}
              style={[styles.timeLabel, {left: getX(monotonicMs) - TIME_LABEL_WIDTH / 2}]}>
              {new Date(utcMs).toLocaleTimeString(i18n.language, {
                hour: 'numeric',
                minute: '2-digit',
              })}
            </AppText>
          ))}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: {
    height: CHART_HEIGHT,
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  tickLabel: {
    position: 'absolute',
    left: 0,
    width: PLOT.left - 8,
    lineHeight: LABEL_HEIGHT,
    textAlign: 'right',
  },
  timeLabel: {
    position: 'absolute',
    top: PLOT.bottom + 8,
    width: TIME_LABEL_WIDTH,
    textAlign: 'center',
  },
}));
