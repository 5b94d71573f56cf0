/**
 * Fills `samples`, which arrives zeroed, with the next chunk of an input at 48 kHz. `startSampleIndex`
 * counts from 0 each time the input opens; `startMonotonicMs` is when that sample reaches the connector.
 */
export type InputSource = (
  samples: Float32Array,
  startSampleIndex: number,
  startMonotonicMs: number,
) => void;

/** A prime, so that no chunk size hides a missing or repeated chunk. */
export const RAMP_PERIOD = 32_749;

/** A sawtooth that rises by one 16-bit step per sample, so each sample identifies its index. */
export const renderRamp: InputSource = (samples, startSampleIndex) => {
  for (let index = 0; index < samples.length; index++) {
    samples[index] = (((startSampleIndex + index) % RAMP_PERIOD) - (RAMP_PERIOD >> 1)) / 0x8000;
  }
};
