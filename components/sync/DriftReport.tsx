import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {estimateDrift, getCorrectionPpm, isJammed} from '../../services/clock';
import {SourceRows} from '../clock/SourceRows';
import {Hint} from '../generic/AppText';
import {ValueRow} from '../generic/Rows';
import {useFrameRate, useServices} from '../generic/services';
import {DriftChart} from './DriftChart';
import {convertBoundToFrames, roundToTenth} from './syncText';

/** The source's details and, for a jam, its drift. */
export function DriftReport(): ReactNode {
  const {t} = useTranslation();
  const frameRate = useFrameRate();
  const sync = useStore(useServices().clock.store, state => state.sync);
  const {elapsedMs} = sync.checkpoint;
  const drift = isJammed(sync) ? estimateDrift(sync, elapsedMs) : null;
  const correctionPpm = getCorrectionPpm(sync.measuredRate);
  return (
    <>
      <View>
        <SourceRows />
        {drift && (
          <ValueRow label={t('sync.drift.estimated')}>
            {t('sync.tolerance', {count: convertBoundToFrames(drift.boundMs, frameRate)})}
          </ValueRow>
        )}
        {correctionPpm !== 0 && (
          <ValueRow label={t('sync.drift.phoneRate')}>
            {t(`sync.drift.${correctionPpm < 0 ? 'fast' : 'slow'}`, {
              ppm: roundToTenth(Math.abs(correctionPpm)),
            })}
          </ValueRow>
        )}
      </View>
      {drift && sync.jams.length >= 2 && (
        <DriftChart jams={sync.jams} elapsedMs={elapsedMs} estimatedDriftMs={drift.boundMs} />
      )}
      {drift && (
        <Hint>{t(`sync.drift.basis.${drift.basis}`, {ppm: roundToTenth(drift.boundPpm)})}</Hint>
      )}
    </>
  );
}
