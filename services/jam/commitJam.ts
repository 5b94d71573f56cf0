import type {FrameRate} from '../../models';
import type {ClockService, JamInput} from '../clock';
import {subtractFrames} from '../timecode';
import type {JamPosition} from './estimateJam';

/** The spread of a tap that anticipates a visible count. */
const TAP_UNCERTAINTY_MS = 150;

export interface JamResult {
  /** False when the write failed. The jam is in effect, and the clock retries the write. */
  isSaved: boolean;
  /** True when the master has run about 1,000 ppm from the project's rate since the previous jam. */
  isRateMismatch: boolean;
  /** Set when the jam used an estimate without a consensus. */
  provisionalUncertaintyMs?: number;
}

export async function commitJam(clock: ClockService, input: JamInput): Promise<JamResult> {
  try {
    const {isRateMismatch} = await clock.applyJam(input);
    return {isSaved: true, isRateMismatch};
  } catch {
    return {isSaved: false, isRateMismatch: false};
  }
}

/** Jams to a master that reached `frameIndex` at the user's tap. */
export function commitTypedJam(
  clock: ClockService,
  frameRate: FrameRate,
  frameIndex: number,
  tapMonotonicMs: number,
): Promise<JamResult> {
  return commitJam(clock, {
    source: 'jammedTyped',
    frameRate,
    framePosition: frameIndex,
    monotonicMs: tapMonotonicMs,
    uncertaintyMs: TAP_UNCERTAINTY_MS,
  });
}

/** Returns the master's timecode minus the phone's time of day. */
export function computeMasterOffsetFrames(
  clock: ClockService,
  frameRate: FrameRate,
  {framePosition, monotonicMs}: JamPosition,
): number {
  const phonePosition =
    clock.getFramePosition(frameRate, monotonicMs) - clock.getPhoneDifferenceFrames(frameRate);
  return subtractFrames(framePosition, phonePosition, frameRate);
}
