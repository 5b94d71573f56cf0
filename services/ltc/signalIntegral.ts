import {MIN_LEVEL_DB} from './validation';

/**
 * A ring of running sums, which gives the integral over any recent interval in constant time.
 * Sample n covers the positions from n - 0.5 to n + 0.5. Samples before the first count as 0.
 */
export interface SignalIntegral {
  /** Element n, modulo the power-of-two length, is the sum of the samples before sample n. */
  readonly sums: Float64Array;
  sampleCount: number;
}

export function createSignalIntegral(minCapacity: number): SignalIntegral {
  return {sums: new Float64Array(2 ** Math.ceil(Math.log2(minCapacity))), sampleCount: 0};
}

/** Appends `input[startIndex]` up to, but excluding, `input[endIndex]`. */
export function appendSamples(
  signal: SignalIntegral,
  input: Float32Array,
  startIndex: number,
  endIndex: number,
): void {
  // NaN and samples beyond this magnitude count as 0, since one would corrupt every later sum.
  const maxMagnitude = 1000;
  const {sums} = signal;
  const indexMask = sums.length - 1;
  let ringIndex = signal.sampleCount & indexMask;
  let sum = sums[ringIndex];
  for (let index = startIndex; index < endIndex; index++) {
    const sample = input[index];
    if (sample < maxMagnitude && sample > -maxMagnitude) {
      sum += sample;
    }
    ringIndex = (ringIndex + 1) & indexMask;
    sums[ringIndex] = sum;
  }
  signal.sampleCount += endIndex - startIndex;
}

/** Returns the last position up to which the integral is known. */
export function getEndPosition(signal: SignalIntegral): number {
  return signal.sampleCount - 0.5;
}

/** Returns the integral of the signal up to the fractional sample `position`. */
export function getIntegral({sums}: SignalIntegral, position: number): number {
  const indexMask = sums.length - 1;
  const index = Math.floor(position + 0.5);
  const ringIndex = index & indexMask;
  const sum = sums[ringIndex];
  return sum + (sums[(ringIndex + 1) & indexMask] - sum) * (position + 0.5 - index);
}

/** Returns the RMS level in dBFS, without DC, of the last `windowLength` samples. */
export function measureLevelDb({sums, sampleCount}: SignalIntegral, windowLength: number): number {
  const indexMask = sums.length - 1;
  const startIndex = (sampleCount - windowLength) & indexMask;
  const mean = (sums[sampleCount & indexMask] - sums[startIndex]) / windowLength;
  let energy = 0;
  for (let index = startIndex; index < startIndex + windowLength; index++) {
    const deviation = sums[(index + 1) & indexMask] - sums[index & indexMask] - mean;
    energy += deviation * deviation;
  }
  return Math.max(10 * Math.log10(energy / windowLength), MIN_LEVEL_DB);
}
