import {Platform} from 'react-native';
import type {Clocks} from '../clocks';
import NativeDevice from './specs/NativeDevice';

/** An adaptive display can drop to 60 Hz between a state change and its frame. */
const SLOWEST_ADAPTIVE_PERIOD_MS = 1000 / 60;
/** One each: reaching the UI thread, waiting for a frame callback, rendering and compositing. */
const DISPLAY_LATENCY_PERIOD_COUNT = 4;
/** Android stamps a frame at the vsync that starts it, and composites it one vsync later. */
const ANDROID_PRESENTATION_PERIOD_COUNT = 2;

/** iOS stamps a frame with its target presentation time. */
function getPresentationDelayMs(): number {
  return Platform.OS === 'android'
    ? ANDROID_PRESENTATION_PERIOD_COUNT * NativeDevice.getRefreshPeriodMs()
    : 0;
}

export function createNativeClocks(): Clocks {
  const bootId = NativeDevice.getBootId();
  return {
    getMonotonicMs: () => NativeDevice.getMonotonicMs(),
    getBootId: () => bootId,
    getUtcMs: () => Date.now(),
    getUtcOffsetMs: () => NativeDevice.getUtcOffsetMs(),
    getFrameTimestampOffsetMs: () => NativeDevice.getUptimeOffsetMs() + getPresentationDelayMs(),
    getDisplayLatencyMs: () =>
      DISPLAY_LATENCY_PERIOD_COUNT *
      Math.max(NativeDevice.getRefreshPeriodMs(), SLOWEST_ADAPTIVE_PERIOD_MS),
  };
}
