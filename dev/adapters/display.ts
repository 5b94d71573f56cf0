import type {Display} from '../../platform/display';
import {defineDevAction} from '../devControls';

export function createBrowserDisplay(): Display {
  const state = {brightness: null as number | null, isKeptAwake: false};
  let wakeLock: Promise<WakeLockSentinel | null> | null = null;
  defineDevAction('getDisplayState', null, () => state);
  return {
    setBrightnessOverride(brightness) {
      state.brightness = brightness;
      document.getElementById('root')!.style.filter =
        brightness === null || brightness === 1 ? '' : `brightness(${Math.sqrt(brightness)})`;
    },
    setKeepAwake(isEnabled) {
      state.isKeptAwake = isEnabled;
      void wakeLock?.then(sentinel => sentinel?.release());
      // A browser can refuse the lock, for example when headless.
      wakeLock = isEnabled ? navigator.wakeLock.request().catch(() => null) : null;
    },
  };
}
