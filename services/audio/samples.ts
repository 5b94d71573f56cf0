import {AUDIO_SAMPLE_RATE} from '../../platform/audio';

export function convertSamplesToMs(sampleCount: number): number {
  return (sampleCount * 1000) / AUDIO_SAMPLE_RATE;
}

/** Rounds to a whole sample. */
export function convertMsToSamples(durationMs: number): number {
  return Math.round((durationMs * AUDIO_SAMPLE_RATE) / 1000);
}

/** Returns the largest magnitude among every `stride`-th sample. */
export function measurePeak(samples: Float32Array, stride = 1): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index += stride) {
    const sample = samples[index];
    if (sample > peak) {
      peak = sample;
    } else if (-sample > peak) {
      peak = -sample;
    }
  }
  return peak;
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}
