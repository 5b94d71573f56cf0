import type {FrameRate} from '../../models';
import {convertMsToFrames, HOUR_MS, subtractFrames} from '../timecode';
import type {ClockState} from './clockService';
import {estimateDrift} from './drift';
import {computeFramePosition} from './snapshot';

const REJAM_INTERVAL_MS = 4 * HOUR_MS;

export type RejamReason = 'reboot' | 'frameRate' | 'age' | 'drift';

/** Returns why a re-jam is suggested for a project at `frameRate`, or null. */
export function getRejamReason({sync}: ClockState, frameRate: FrameRate): RejamReason | null {
  const jam = sync.jams.at(-1);
  if (!jam) {
    return null;
  }
  const {bootId, elapsedMs} = sync.checkpoint;
  if (jam.bootId !== bootId) {
    return 'reboot';
  }
  if (jam.frameRate !== frameRate) {
    return 'frameRate';
  }
  if (elapsedMs >= REJAM_INTERVAL_MS) {
    return 'age';
  }
  const {basis, boundMs} = estimateDrift(sync, elapsedMs);
  return basis !== 'assumed' && convertMsToFrames(boundMs, frameRate) > 1 ? 'drift' : null;
}

/** Returns the whole frames by which the last automatic anchor renewal moved timecode. */
export function getRenewalShiftFrames(
  {snapshot, snapshotBeforeRenewal}: ClockState,
  frameRate: FrameRate,
): number {
  if (!snapshotBeforeRenewal) {
    return 0;
  }
  const {monotonicMs} = snapshotBeforeRenewal;
  const positionAtAnchor = computeFramePosition(
    {...snapshot, monotonicMs, elapsedMs: 0},
    monotonicMs,
    frameRate,
  );
  const previousPosition = computeFramePosition(snapshotBeforeRenewal, monotonicMs, frameRate);
  return Math.round(subtractFrames(positionAtAnchor, previousPosition, frameRate));
}
