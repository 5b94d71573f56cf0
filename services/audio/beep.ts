import {AUDIO_SAMPLE_RATE} from '../../platform/audio';

const FREQUENCY_HZ = 1000;
const SAMPLES_PER_CYCLE = AUDIO_SAMPLE_RATE / FREQUENCY_HZ;

/** Renders whole cycles, so the beep has a sharp onset and ends at a zero crossing. */
export function renderBeep(durationMs: number, amplitude: number): Float32Array {
  const cycle = Float32Array.from(
    {length: SAMPLES_PER_CYCLE},
    (_, index) => amplitude * Math.sin((2 * Math.PI * index) / SAMPLES_PER_CYCLE),
  );
  const samples = new Float32Array(Math.ceil((durationMs * FREQUENCY_HZ) / 1000) * cycle.length);
  for (let offset = 0; offset < samples.length; offset += cycle.length) {
    samples.set(cycle, offset);
  }
  return samples;
}
