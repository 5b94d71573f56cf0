import type {Clocks} from '../../platform/clocks';
import {HOUR_MS} from '../../services/timecode';
import {defineDevAction} from '../devControls';
import type {FakeLifecycle} from '../fakes/lifecycle';

const REFRESH_PERIOD_MS = 1000 / 60;
const MIN_SUSPEND_MS = 1000;
const STORAGE_KEY = 'clapmarkDev.clocks';

/**
 * The simulated phone boots at the first page load, so a reload is an app restart. `advanceClock` simulates
 * sleep, and `stepPhoneTime` a change of the phone's time.
 */
export function createBrowserClocks(lifecycle: FakeLifecycle): Clocks {
  const state: {bootUtcMs: number; sleepMs: number; utcStepMs: number} = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? 'null',
  ) ?? {
    bootUtcMs: Date.now(),
    sleepMs: 0,
    utcStepMs: 0,
  };
  let timeOriginMs = Date.now() - performance.now();

  function saveState(): void {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  function shiftInBackground(field: 'sleepMs' | 'utcStepMs', durationMs: number): void {
    lifecycle.setForeground(false);
    state[field] += durationMs;
    saveState();
    lifecycle.setForeground(true);
  }

  function getPerformanceOffsetMs(): number {
    return timeOriginMs - state.bootUtcMs + state.sleepMs;
  }

  saveState();
  // `performance.now()` stops while the computer is suspended.
  lifecycle.onForegroundChange(() => {
    const suspendedMs = Date.now() - performance.now() - timeOriginMs;
    timeOriginMs += suspendedMs >= MIN_SUSPEND_MS ? suspendedMs : 0;
  });
  defineDevAction('advanceClock', 'Sleep for 1 hour', (durationMs: number = HOUR_MS) =>
    shiftInBackground('sleepMs', durationMs),
  );
  defineDevAction('stepPhoneTime', 'Set phone time 1 hour ahead', (stepMs: number = HOUR_MS) =>
    shiftInBackground('utcStepMs', stepMs),
  );

  return {
    getMonotonicMs: () => performance.now() + getPerformanceOffsetMs(),
    getBootId: () => String(state.bootUtcMs),
    getUtcMs: () => Date.now() + state.sleepMs + state.utcStepMs,
    getUtcOffsetMs: () => new Date().getTimezoneOffset() * -60_000,
    getFrameTimestampOffsetMs: () => getPerformanceOffsetMs() + REFRESH_PERIOD_MS,
    getDisplayLatencyMs: () => 4 * REFRESH_PERIOD_MS,
  };
}
