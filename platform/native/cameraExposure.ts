// Automatic exposure on a dark set lasts a whole frame, which blends consecutive labels and blooms LEDs.
import type {CameraController} from 'react-native-vision-camera';
import {clampValue} from '../../models';
import type {LumaCrop} from '../camera';

/** Short against a frame, yet long enough for one scan of a multiplexed display. */
const MAX_DURATION_SECONDS = 1 / 120;
/** Saturated red has a luma of 76, so a higher target would overexpose red digits. */
const TARGET_HIGHLIGHT_LUMA = 120;
const HIGHLIGHT_PERCENTILE = 0.98;
/** A prime, so that the samples do not line up in columns. */
const SAMPLE_STRIDE = 97;
const MAX_STEP_FACTOR = 2;
const MIN_STEP_FACTOR = 1.2;
/** Android's bias counts device-specific steps, and its range usually ends between -2 and -4 EV. */
const BIAS_RANGE_FRACTION = 2 / 3;

function measureHighlightLuma({pixels}: LumaCrop): number {
  const samples = Uint8Array.from(
    {length: Math.ceil(pixels.length / SAMPLE_STRIDE)},
    (_, index) => pixels[index * SAMPLE_STRIDE],
  );
  return samples.sort()[Math.floor(samples.length * HIGHLIGHT_PERCENTILE)];
}

/**
 * Moves the exposure one step toward a short one that suits the digits in `crop`. Without manual
 * exposure, as on Android, it biases the automatic exposure down.
 */
export async function adjustExposure(controller: CameraController, crop: LumaCrop): Promise<void> {
  const {device} = controller;
  if (!device.supportsExposureLocking) {
    const bias = Math.round(device.minExposureBias * BIAS_RANGE_FRACTION);
    if (device.supportsExposureBias && controller.exposureBias !== bias) {
      await controller.setExposureBias(bias);
    }
    return;
  }
  // Luma is gamma-encoded, so using its ratio as a linear gain converges without overshoot.
  const gain = clampValue(
    TARGET_HIGHLIGHT_LUMA / measureHighlightLuma(crop),
    1 / MAX_STEP_FACTOR,
    MAX_STEP_FACTOR,
  );
  const {exposureDuration, iso, minExposureDuration, minISO, maxISO} = controller;
  const isSettled =
    Math.max(gain, 1 / gain, exposureDuration / MAX_DURATION_SECONDS) < MIN_STEP_FACTOR;
  if (!isSettled) {
    const exposure = exposureDuration * iso * gain;
    // The library truncates the duration to microseconds, which must not take it under the minimum.
    const duration = clampValue(exposure / minISO, 2 * minExposureDuration, MAX_DURATION_SECONDS);
    await controller.setExposureLocked(duration, clampValue(exposure / duration, minISO, maxISO));
  }
}
