import type {FrameRate, SyncState} from '../../models';
import {convertMsToFrames, DAY_MS, getRateProperties, wrapFrames, wrapUnsigned} from '../timecode';
import {getCorrectionPpm} from './drift';

const MAX_SLEW_RATIO = 100e-6;

/** Plain data from which a worklet computes the frame position at any monotonic time. */
export interface ClockSnapshot {
  /** The anchor's local time of day plus `offsetMs`. */
  anchorTimeMs: number;
  monotonicMs: number;
  /** Reference time from the anchor to `monotonicMs`. */
  elapsedMs: number;
  slewMs: number;
  correctionPpm: number;
}

export function createSnapshot(sync: SyncState): ClockSnapshot {
  return {
    anchorTimeMs: wrapUnsigned(sync.anchorLocalMs, DAY_MS) + sync.offsetMs,
    monotonicMs: sync.checkpoint.monotonicMs,
    elapsedMs: sync.checkpoint.elapsedMs,
    slewMs: sync.slewMs,
    correctionPpm: getCorrectionPpm(sync.measuredRate),
  };
}

/**
 * Converts a time of day or an offset to frames. Non-drop labels equal the time at the anchor, so they
 * use the nominal rate; drop-frame labels follow real time, so they use the rational rate.
 */
export function convertOffsetMsToFrames(offsetMs: number, frameRate: FrameRate): number {
  'worklet';
  const {isDropFrame, nominalRate} = getRateProperties(frameRate);
  return isDropFrame ? convertMsToFrames(offsetMs, frameRate) : (offsetMs * nominalRate) / 1000;
}

export function convertFramesToOffsetMs(frameCount: number, frameRate: FrameRate): number {
  return (frameCount * 1000) / convertOffsetMsToFrames(1000, frameRate);
}

/** Returns the reference time from the anchor to `monotonicMs`. */
export function computeElapsedMs(snapshot: ClockSnapshot, monotonicMs: number): number {
  'worklet';
  const intervalMs = monotonicMs - snapshot.monotonicMs;
  // The slew is bounded by `slewMs`, so it ends on time even while no timer runs.
  const slewedMs =
    Math.sign(snapshot.slewMs) *
    Math.min(Math.abs(snapshot.slewMs), Math.max(0, intervalMs) * MAX_SLEW_RATIO);
  return snapshot.elapsedMs + intervalMs * (1 + snapshot.correctionPpm / 1e6) + slewedMs;
}

export function computeFramePosition(
  snapshot: ClockSnapshot,
  monotonicMs: number,
  frameRate: FrameRate,
): number {
  'worklet';
  const anchorFramePosition = convertOffsetMsToFrames(snapshot.anchorTimeMs, frameRate);
  const elapsedFrames = convertMsToFrames(computeElapsedMs(snapshot, monotonicMs), frameRate);
  return wrapFrames(anchorFramePosition + elapsedFrames, frameRate);
}
