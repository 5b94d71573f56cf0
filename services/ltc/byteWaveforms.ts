/** Edges are positioned to the nearest 1/16 sample: within 0.7 µs at 48 kHz. */
export const PHASE_STEP_COUNT = 16;
const RISE_TIME_SECONDS = 40e-6;
/** An edge is the cubic 3x² - 2x³, which takes 0.6084 of its duration from 10% to 90%. */
const EDGE_DURATION_SECONDS = RISE_TIME_SECONDS / 0.6084;
const HALF_BITS_PER_BYTE = 16;
const CACHE_SIZE = 256 * 2 * PHASE_STEP_COUNT;

interface ByteWaveforms {
  /** The duration of one edge in samples. Its zero crossing is in the middle. */
  samplesPerEdge: number;
  /** Sets the duration and peak amplitude of the waveforms, and invalidates the cached ones. */
  setShape(samplesPerByte: number, amplitude: number): void;
  /**
   * Returns the biphase mark waveform of `byte`. Its first edge rises when `polarity` is 0, falls
   * when it is 1, and begins `phaseStep / PHASE_STEP_COUNT` samples after sample 0. The last level
   * is held past the end of the byte, so the waveform always reaches the next one.
   */
  getWaveform(byte: number, polarity: number, phaseStep: number): Float32Array;
}

interface WaveformShape {
  samplesPerEdge: number;
  samplesPerHalfBit: number;
  amplitude: number;
}

function renderWaveform(
  waveform: Float32Array,
  {samplesPerEdge, samplesPerHalfBit, amplitude}: WaveformShape,
  byte: number,
  polarity: number,
  phaseStep: number,
): void {
  let level = polarity === 0 ? -amplitude : amplitude;
  let index = 0;
  for (let halfBitIndex = 0; halfBitIndex < HALF_BITS_PER_BYTE; halfBitIndex++) {
    // Every bit starts with an edge, and a set bit has a second one in its middle.
    if (halfBitIndex % 2 === 0 || (byte >> (halfBitIndex >> 1)) & 1) {
      const edgeStart = phaseStep / PHASE_STEP_COUNT + halfBitIndex * samplesPerHalfBit;
      const firstEdgeIndex = Math.ceil(edgeStart);
      waveform.fill(level, index, firstEdgeIndex);
      for (index = firstEdgeIndex; index < edgeStart + samplesPerEdge; index++) {
        const progress = (index - edgeStart) / samplesPerEdge;
        waveform[index] = level * (1 - progress * progress * (6 - 4 * progress));
      }
      level = -level;
    }
  }
  waveform.fill(level, index);
}

/**
 * A bounded cache of rendered bytes, which reduces encoding to ten block copies per frame. A buffer
 * is allocated on the first use of its key and reused from then on, also after `setShape`.
 */
export function createByteWaveforms(sampleRate: number, maxSamplesPerByte: number): ByteWaveforms {
  const samplesPerEdge = EDGE_DURATION_SECONDS * sampleRate;
  const waveformLength = Math.ceil(maxSamplesPerByte) + 1;
  const waveforms = new Array<Float32Array | null>(CACHE_SIZE).fill(null);
  const validFlags = new Uint8Array(CACHE_SIZE);
  const shape = {samplesPerEdge, samplesPerHalfBit: 0, amplitude: 0};

  return {
    samplesPerEdge,
    setShape(samplesPerByte, amplitude) {
      shape.samplesPerHalfBit = samplesPerByte / HALF_BITS_PER_BYTE;
      shape.amplitude = amplitude;
      validFlags.fill(0);
    },
    getWaveform(byte, polarity, phaseStep) {
      const key = (byte * 2 + polarity) * PHASE_STEP_COUNT + phaseStep;
      const waveform = (waveforms[key] ??= new Float32Array(waveformLength));
      if (validFlags[key] === 0) {
        renderWaveform(waveform, shape, byte, polarity, phaseStep);
        validFlags[key] = 1;
      }
      return waveform;
    },
  };
}
