import type {TFunction} from 'i18next';
import type {FrameRate} from '../../models';
import type {JamResult} from '../../services/jam';
import {convertMsToFrames} from '../../services/timecode';

/** Rounds a bound up to a tenth of a frame, so that it is never shown as zero. */
export function convertBoundToFrames(boundMs: number, frameRate: FrameRate): number {
  return Math.max(1, Math.ceil(convertMsToFrames(boundMs, frameRate) * 10)) / 10;
}

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatSign(value: number): string {
  return ['−', '', '+'][Math.sign(value) + 1];
}

/** Returns what the user must know about a jam, or null when it was clean. */
export function getJamWarning(
  {isSaved, isRateMismatch, provisionalUncertaintyMs}: JamResult,
  frameRate: FrameRate,
  t: TFunction,
): string | null {
  if (!isSaved) {
    return t('sync.result.notSaved');
  }
  if (isRateMismatch) {
    return t('sync.result.rateMismatch');
  }
  return provisionalUncertaintyMs === undefined
    ? null
    : t('sync.result.provisional', {
        count: convertBoundToFrames(provisionalUncertaintyMs, frameRate),
      });
}
