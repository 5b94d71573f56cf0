import {AUDIO_SAMPLE_RATE} from '../../platform/audio';
import {forEachInTimeSlices} from '../concurrency';
import {measurePeak} from './samples';

/** Speech peaks span many samples. 7 divides no common tone period, so every phase is still visited. */
const SAMPLE_STRIDE = 7;

export interface Waveform {
  /** The peak magnitude of each of equal intervals, from 0 to 1 and not normalized. */
  peaks: number[];
  durationSec: number;
}

export async function computeWaveform(
  samples: Float32Array,
  bucketCount: number,
): Promise<Waveform> {
  const peaks = new Array<number>(bucketCount).fill(0);
  const samplesPerBucket = samples.length / bucketCount;
  await forEachInTimeSlices(peaks, (_, index) => {
    const bucket = samples.subarray(index * samplesPerBucket, (index + 1) * samplesPerBucket);
    peaks[index] = measurePeak(bucket, SAMPLE_STRIDE);
  });
  return {peaks, durationSec: samples.length / AUDIO_SAMPLE_RATE};
}
