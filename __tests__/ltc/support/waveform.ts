import {FRAME_RATES} from '../../../models';
import {createLtcEncoder, getLtcWireRate, type LtcEncoder} from '../../../services/ltc';

export const SAMPLE_RATE = 48_000;
export const WIRE_RATES = [...new Set(FRAME_RATES.map(getLtcWireRate))];

type EncoderOptions = Partial<Parameters<typeof createLtcEncoder>[0]>;

export function createEncoder(options: EncoderOptions = {}) {
  return createLtcEncoder({frameRate: '25', sampleRate: SAMPLE_RATE, ...options});
}

export function renderSamples(encoder: LtcEncoder, sampleCount: number) {
  const samples = new Float32Array(sampleCount);
  encoder.renderSamples(samples);
  return samples;
}

export function concatenateSamples(...chunks: Float32Array[]) {
  const samples = new Float32Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

export function getPeakAmplitude(samples: Float32Array) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns the linearly interpolated sample positions at which `samples` crosses `threshold`. */
export function findCrossings(samples: Float32Array, threshold = 0) {
  const positions: number[] = [];
  for (let index = 1; index < samples.length; index++) {
    if (samples[index - 1] < threshold !== samples[index] < threshold) {
      positions.push(index - (samples[index] - threshold) / (samples[index] - samples[index - 1]));
    }
  }
  return positions;
}

/** Reads the frame at `startSampleIndex` by comparing the halves of each bit. Returns hex bytes. */
export function readFrameBytes(
  samples: Float32Array,
  startSampleIndex: number,
  samplesPerFrame: number,
) {
  const isHigh = (bitPosition: number) =>
    samples[Math.round(startSampleIndex + (bitPosition * samplesPerFrame) / 80)] > 0;
  const bytes = new Array(10).fill(0);
  for (let bitIndex = 0; bitIndex < 80; bitIndex++) {
    if (isHigh(bitIndex + 0.25) !== isHigh(bitIndex + 0.75)) {
      bytes[bitIndex >> 3] |= 1 << (bitIndex % 8);
    }
  }
  return bytes.map(byte => byte.toString(16).toUpperCase().padStart(2, '0')).join(' ');
}
