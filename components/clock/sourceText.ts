import type {TFunction} from 'i18next';
import type {FrameRate, SyncState} from '../../models';
import {convertOffsetMsToFrames} from '../../services/clock';
import {formatOffset, MINUTE_MS} from '../../services/timecode';
import {formatElapsedTime} from '../../translation/formatting';

/** Returns the label of the source pill. */
export function getSourceLabel(
  {source, offsetMs, checkpoint}: SyncState,
  frameRate: FrameRate,
  t: TFunction,
): string {
  if (source === 'phone') {
    return t('clock.pill.phone');
  }
  if (source === 'manual') {
    return t('clock.pill.manual', {
      offset: formatOffset(convertOffsetMsToFrames(offsetMs, frameRate), frameRate),
    });
  }
  return checkpoint.elapsedMs < MINUTE_MS
    ? t('clock.pill.jammedNow')
    : t('clock.pill.jammed', {duration: formatElapsedTime(checkpoint.elapsedMs, t)});
}
