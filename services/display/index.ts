import type {Display} from '../../platform/display';
import type {Lifecycle} from '../../platform/lifecycle';

export interface DisplayService {
  /** Keeps the screen on until every returned function has been called. */
  acquireWakeLock(): () => void;
  /** Overrides the brightness, in the foreground only, until the returned function is called. */
  overrideBrightness(brightness: number): () => void;
}

export function createDisplayService(display: Display, lifecycle: Lifecycle): DisplayService {
  const wakeLocks = new Set<object>();
  let requestedBrightness: number | null = null;

  function applyBrightness(brightness: number | null): void {
    requestedBrightness = brightness;
    display.setBrightnessOverride(lifecycle.isForeground() ? brightness : null);
  }

  lifecycle.onForegroundChange(() => applyBrightness(requestedBrightness));

  return {
    acquireWakeLock() {
      const wakeLock = {};
      wakeLocks.add(wakeLock);
      display.setKeepAwake(true);
      return () => {
        wakeLocks.delete(wakeLock);
        display.setKeepAwake(wakeLocks.size > 0);
      };
    },
    overrideBrightness(brightness) {
      applyBrightness(brightness);
      return () => applyBrightness(null);
    },
  };
}
