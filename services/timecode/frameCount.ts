import type {FrameRate} from '../../models';
import {getRateProperties} from './frameRate';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns `value` modulo `period`, in [0, period). */
export function wrapUnsigned(value: number, period: number): number {
  'worklet';
  return value >= 0 && value < period ? value : ((value % period) + period) % period;
}

/** Returns `value` modulo `period`, in [-period / 2, period / 2). */
export function wrapSigned(value: number, period: number): number {
  'worklet';
  return value - period * Math.floor(value / period + 0.5);
}

/** Wraps a whole or fractional frame count into one timecode day. */
export function wrapFrames(frameCount: number, frameRate: FrameRate): number {
  'worklet';
  return wrapUnsigned(frameCount, getRateProperties(frameRate).framesPerDay);
}

/** Returns the fractional number of frames in `durationMs` at the exact rational rate. */
export function convertMsToFrames(durationMs: number, frameRate: FrameRate): number {
  'worklet';
  const {numerator, denominator} = getRateProperties(frameRate);
  return (durationMs * numerator) / (denominator * 1000);
}

export function convertFramesToMs(frameCount: number, frameRate: FrameRate): number {
  'worklet';
  const {numerator, denominator} = getRateProperties(frameRate);
  return (frameCount * denominator * 1000) / numerator;
}

/** Returns the number of whole frames in `elapsedMs`. */
export function countElapsedFrames(elapsedMs: number, frameRate: FrameRate): number {
  return Math.floor(convertMsToFrames(elapsedMs, frameRate));
}

/** Returns `minuend - subtrahend` by the shorter direction around midnight. */
export function subtractFrames(minuend: number, subtrahend: number, frameRate: FrameRate): number {
  return wrapSigned(minuend - subtrahend, getRateProperties(frameRate).framesPerDay);
}
