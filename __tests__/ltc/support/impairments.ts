// Models of what a cable and a phone's audio input do to a signal. Each returns a new array.
import {createRandom} from '../../../dev/random';
import {SAMPLE_RATE} from './waveform';

export function applyGain(samples: Float32Array, gainDb: number) {
  const gain = 10 ** (gainDb / 20);
  return samples.map(sample => sample * gain);
}

function getRms(samples: Float32Array) {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** Adds white Gaussian noise. `snrDb` is the ratio of the RMS levels over the whole bandwidth. */
export function addNoise(samples: Float32Array, snrDb: number, seed = 1) {
  const random = createRandom(seed);
  const noiseRms = getRms(samples) * 10 ** (-snrDb / 20);
  return samples.map(sample => sample + noiseRms * random.getGaussian());
}

/** Adds a mains fundamental `relativeDb` above the signal, and its third harmonic 20 dB lower. */
export function addHum(samples: Float32Array, frequencyHz: number, relativeDb: number) {
  const amplitude = getRms(samples) * Math.SQRT2 * 10 ** (relativeDb / 20);
  return samples.map((sample, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE;
    return sample + amplitude * (Math.sin(phase) + 0.1 * Math.sin(3 * phase));
  });
}

/** A first-order low-pass filter. */
export function applyLowPass(samples: Float32Array, cutoffHz: number) {
  const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE);
  let state = 0;
  return samples.map(sample => (state += coefficient * (sample - state)));
}

/** A first-order high-pass filter, as a coupling capacitor forms. */
export function applyHighPass(samples: Float32Array, cutoffHz: number) {
  return applyLowPass(samples, cutoffHz).map((sample, index) => samples[index] - sample);
}

export function clipSamples(samples: Float32Array, min = -1, max = 1) {
  return samples.map(sample => Math.min(Math.max(sample, min), max));
}

export function quantizeTo16Bits(samples: Float32Array) {
  return samples.map(sample => Math.round(sample * 32_768) / 32_768);
}

/** Each takes a signal at -18 dBFS and leaves it fully decodable. */
export const INPUT_IMPAIRMENTS: Record<string, (samples: Float32Array) => Float32Array> = {
  '3 dB SNR': samples => addNoise(samples, 3),
  '-60 dBFS in 16 bits': samples => quantizeTo16Bits(applyGain(samples, -42)),
  'inverted polarity': samples => samples.map(sample => -sample),
  'DC offset 30 dB above the signal': samples =>
    applyGain(samples, -22).map(sample => sample + 0.316),
  '50 Hz hum 12 dB above the signal': samples => addHum(applyGain(samples, -12), 50, 12),
  '60 Hz hum 12 dB above the signal': samples => addHum(applyGain(samples, -12), 60, 12),
  '1 kHz high-pass': samples => applyHighPass(samples, 1000),
  'two 300 Hz high-pass stages': samples => applyHighPass(applyHighPass(samples, 300), 300),
  '2 kHz low-pass': samples => applyLowPass(samples, 2000),
  'droop and asymmetric clipping': samples =>
    clipSamples(applyGain(applyHighPass(samples, 200), 36), -0.4, 1),
};
