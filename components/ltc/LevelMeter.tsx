import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {useColors} from '../../stylesheets';

const MIN_LEVEL_DB = -60;
const HIGH_LEVEL_DB = -6;
const SEGMENT_DB = 2;
const SEGMENT_COUNT = -MIN_LEVEL_DB / SEGMENT_DB;
const SEGMENT_PITCH = 12;
const SEGMENT_GAP = 2.5;
const HEIGHT = 24;

interface LevelMeterProps {
  label: string;
  /** In dBFS. Silence is negative infinity. */
  levelDb: number;
}

export const LevelMeter = memo(function SegmentedMeter({
  label,
  levelDb,
}: LevelMeterProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const level = Math.round(Math.max(MIN_LEVEL_DB, levelDb));
  return (
    <View
      accessible
      role="meter"
      aria-label={label}
      aria-valuemin={MIN_LEVEL_DB}
      aria-valuemax={0}
      aria-valuenow={level}
      aria-valuetext={level > MIN_LEVEL_DB ? t('ltc.levelValue', {level}) : t('ltc.meter.silent')}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${SEGMENT_COUNT * SEGMENT_PITCH - SEGMENT_GAP} ${HEIGHT}`}
        preserveAspectRatio="none">
        {Array.from({length: SEGMENT_COUNT}, (_, index) => {
          const thresholdDb = MIN_LEVEL_DB + index * SEGMENT_DB;
          const litColor = thresholdDb >= HIGH_LEVEL_DB ? colors.warning : colors.success;
          return (
            <Rect
              key={index}
              x={index * SEGMENT_PITCH}
              width={SEGMENT_PITCH - SEGMENT_GAP}
              height={HEIGHT}
              rx={2}
              fill={level > thresholdDb ? litColor : colors.surface}
            />
          );
        })}
      </Svg>
    </View>
  );
});
