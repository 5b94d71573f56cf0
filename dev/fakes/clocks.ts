import type {Clocks} from '../../platform/clocks';

export interface FakeClocks extends Clocks {
  /** Advances the monotonic clock and UTC together without running timers, as sleep does. */
  advanceTime(durationMs: number): void;
  /** Steps UTC alone, as network time or the user does. */
  stepUtc(stepMs: number): void;
  setUtcOffsetMs(utcOffsetMs: number): void;
  rebootDevice(downtimeMs: number): void;
}

/** The clocks also follow `getTimerMs`; pass `Date.now` under fake timers to advance with them. */
export function createFakeClocks(
  startTime: string,
  getTimerMs: () => number = () => 0,
): FakeClocks {
  let utcOriginMs = Date.parse(startTime) - getTimerMs();
  let monotonicOriginMs = 1_000_000 - getTimerMs();
  let utcOffsetMs = 0;
  let bootCount = 1;
  return {
    getMonotonicMs: () => monotonicOriginMs + getTimerMs(),
    getBootId: () => `boot-${bootCount}`,
    getUtcMs: () => Math.floor(utcOriginMs + getTimerMs()),
    getUtcOffsetMs: () => utcOffsetMs,
    getFrameTimestampOffsetMs: () => monotonicOriginMs,
    getDisplayLatencyMs: () => 50,
    advanceTime(durationMs) {
      monotonicOriginMs += durationMs;
      utcOriginMs += durationMs;
    },
    stepUtc(stepMs) {
      utcOriginMs += stepMs;
    },
    setUtcOffsetMs(nextUtcOffsetMs) {
      utcOffsetMs = nextUtcOffsetMs;
    },
    rebootDevice(downtimeMs) {
      bootCount++;
      monotonicOriginMs = -getTimerMs();
      utcOriginMs += downtimeMs;
    },
  };
}
