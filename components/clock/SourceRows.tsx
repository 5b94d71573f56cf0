import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {isJammed} from '../../services/clock';
import {formatOffset, MINUTE_MS} from '../../services/timecode';
import {formatElapsedTime} from '../../translation/formatting';
import {ValueRow} from '../generic/Rows';
import {useFrameRate, useServices} from '../generic/services';

/** The source, the age of its jam and its difference from phone time. */
export function SourceRows(): ReactNode {
  const {t} = useTranslation();
  const {clock} = useServices();
  const frameRate = useFrameRate();
  const sync = useStore(clock.store, state => state.sync);
  const {elapsedMs} = sync.checkpoint;
  return (
    <>
      <ValueRow label={t('clock.source.label')}>{t(`clock.source.names.${sync.source}`)}</ValueRow>
      {isJammed(sync) && (
        <ValueRow label={t('clock.source.lastJam')}>
          {elapsedMs < MINUTE_MS
            ? t('clock.source.justNow')
            : t('clock.source.ago', {duration: formatElapsedTime(elapsedMs, t)})}
        </ValueRow>
      )}
      <ValueRow label={t('clock.source.difference')}>
        {formatOffset(clock.getPhoneDifferenceFrames(frameRate), frameRate)}
      </ValueRow>
    </>
  );
}
