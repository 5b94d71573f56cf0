import {MIN_LEVEL_DB} from './validation';

const LEVEL_WINDOW_SECONDS = 0.05;
/** Samples beyond this magnitude, and NaN, count as 0, since one would corrupt every later sum. */
const MAX_SAMPLE_MAGNITUDE = 1000;

export interface SignalIntegral {
  /** Appends `input[startIndex]` up to, but excluding, `input[endIndex]`. */
  appendSamples(input: Float32Array, startIndex: number, endIndex: number): void;
  /**
   * Writes the integral of the signal up to the fractional sample position `origin + index * step`
   * to `output[index]`, for every index from `startIndex` on. Samples before the first count as 0.
   */
  readIntegrals(output: Float64Array, startIndex: number, origin: number, step: number): void;
  /** Returns the integral over `width` samples after `position`, minus that before `position`. */
  measureStep(position: number, width: number): number;
  /** Returns the RMS level in dBFS, without DC, of the last complete 50 ms window. */
  getLevelDb(): number;
}

/** A ring of running sums, which gives the integral over any recent interval in constant time. */
export function createSignalIntegral(sampleRate: number, minCapacity: number): SignalIntegral {
  // `sums[n]` is the sum of the samples before index n: the integral up to position n - 0.5.
  const sums = new Float64Array(2 ** Math.ceil(Math.log2(minCapacity)));
  const indexMask = sums.length - 1;
  const windowLength = Math.round(LEVEL_WINDOW_SECONDS * sampleRate);
  let writeIndex = 0;
  let windowSampleCount = 0;
  let windowStartSum = 0;
  let windowEnergy = 0;
  let power = 0;

  function accumulateSamples(input: Float32Array, startIndex: number, endIndex: number): void {
    let ringIndex = writeIndex;
    let sum = sums[ringIndex];
    let energy = windowEnergy;
    for (let index = startIndex; index < endIndex; index++) {
      const sample = input[index];
      const square = sample * sample;
      if (square < MAX_SAMPLE_MAGNITUDE * MAX_SAMPLE_MAGNITUDE) {
        sum += sample;
        energy += square;
      }
      ringIndex = (ringIndex + 1) & indexMask;
      sums[ringIndex] = sum;
    }
    writeIndex = ringIndex;
    windowEnergy = energy;
  }

  function getIntegral(position: number): number {
    const index = Math.floor(position + 0.5);
    const sum = sums[index & indexMask];
    return sum + (sums[(index + 1) & indexMask] - sum) * (position + 0.5 - index);
  }

  return {
    appendSamples(input, startIndex, endIndex) {
      for (let index = startIndex; index < endIndex;) {
        const sampleCount = Math.min(endIndex - index, windowLength - windowSampleCount);
        accumulateSamples(input, index, index + sampleCount);
        index += sampleCount;
        windowSampleCount += sampleCount;
        if (windowSampleCount === windowLength) {
          const mean = (sums[writeIndex] - windowStartSum) / windowLength;
          power = Math.max(windowEnergy / windowLength - mean * mean, 0);
          windowStartSum = sums[writeIndex];
          windowEnergy = 0;
          windowSampleCount = 0;
        }
      }
    },
    readIntegrals(output, startIndex, origin, step) {
      for (let index = startIndex; index < output.length; index++) {
        output[index] = getIntegral(origin + index * step);
      }
    },
    measureStep: (position, width) =>
      getIntegral(position + width) - 2 * getIntegral(position) + getIntegral(position - width),
    getLevelDb: () => Math.max(10 * Math.log10(power), MIN_LEVEL_DB),
  };
}
