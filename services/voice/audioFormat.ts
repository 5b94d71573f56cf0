export const BYTES_PER_SAMPLE = 2;
/** Counted from the press, so without the pre-roll. */
export const MAX_RECORDING_SEC = 120;

/** Rounds to the nearest 16-bit value, and clips at full scale. */
export function convertToPcm16(samples: Float32Array): Int16Array {
  const sampleCount = samples.length;
  const output = new Int16Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    // Truncating a positively biased value rounds it without a call, which is slow without a JIT.
    const biased = samples[index] * 32_768 + 32_768.5;
    output[index] = (biased < 0 ? 0 : biased > 65_535 ? 65_535 : biased | 0) - 32_768;
  }
  return output;
}
