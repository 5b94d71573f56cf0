import type {FrameRate} from '../../models';
import {convertFramesToMs, wrapFrames} from '../timecode';
import {createByteWaveforms, PHASE_STEP_COUNT} from './byteWaveforms';
import {BYTES_PER_FRAME, getParity, packFrame, parseUserBits} from './frameLayout';
import {assertInRange, assertSignalFormat, MIN_LEVEL_DB} from './validation';
import {getLtcWireRate, getProjectFramesPerLtcFrame} from './wireRate';

const MAX_RATE_ADJUSTMENT_PPM = 50_000;
/**
 * Cached waveforms are kept while their duration is within this fraction of a byte's. Each one is
 * centred on the byte's exact position, so the error stays near 0.5 µs and does not accumulate.
 */
const WAVEFORM_DURATION_TOLERANCE = 250e-6;

interface LtcEncoderOptions {
  /** The project's rate. Frame positions are in project frames, also above 30 fps. */
  frameRate: FrameRate;
  sampleRate: number;
  /** The fractional position of the first sample. Wraps modulo one day. Default 0. */
  startFramePosition?: number;
  /** 8 hexadecimal digits in either case; the rightmost is binary group 1. Default all zero. */
  userBits?: string;
  /** Peak level in dBFS. Default -18. */
  levelDb?: number;
}

export interface LtcEncoder {
  /** Fills `output` with the next samples. The signal does not depend on the buffer sizes. */
  renderSamples(output: Float32Array): void;
  /** Returns the fractional position of the next sample in project frames, within one day. */
  getFramePosition(): number;
  /** A positive value advances timecode faster per sample. The position stays continuous. */
  setRateAdjustmentPpm(rateAdjustmentPpm: number): void;
  /** Takes effect at the next sample. */
  setLevelDb(levelDb: number): void;
  /** Takes effect at the next LTC frame boundary. */
  setUserBits(userBits: string): void;
}

function convertLevelToAmplitude(levelDb: number): number {
  assertInRange('levelDb', levelDb, MIN_LEVEL_DB, 0);
  return 10 ** (levelDb / 20);
}

export function createLtcEncoder({
  frameRate,
  sampleRate,
  startFramePosition = 0,
  userBits: initialUserBits = '00000000',
  levelDb: initialLevelDb = -18,
}: LtcEncoderOptions): LtcEncoder {
  assertSignalFormat(frameRate, sampleRate);
  if (!Number.isFinite(startFramePosition)) {
    throw new RangeError(`startFramePosition must be finite, received ${startFramePosition}`);
  }
  const wireRate = getLtcWireRate(frameRate);
  const bytesPerProjectFrame = BYTES_PER_FRAME / getProjectFramesPerLtcFrame(frameRate);
  const nominalSamplesPerByte =
    (convertFramesToMs(1, wireRate) * sampleRate) / (1000 * BYTES_PER_FRAME);
  const {samplesPerEdge, setShape, getWaveform} = createByteWaveforms(
    sampleRate,
    nominalSamplesPerByte / (1 - MAX_RATE_ADJUSTMENT_PPM / 1e6),
  );

  let userBits = parseUserBits(initialUserBits);
  let amplitude = convertLevelToAmplitude(initialLevelDb);
  let samplesPerByte = nominalSamplesPerByte;
  let samplesPerWaveform = samplesPerByte;
  setShape(samplesPerWaveform, amplitude);

  // Positions derive from an anchor and a whole sample count, so rounding errors do not accumulate.
  let anchorBytePosition = wrapFrames(startFramePosition, frameRate) * bytesPerProjectFrame;
  let samplesSinceAnchor = 0;

  const frameBytes = new Uint8Array(BYTES_PER_FRAME);
  const bytePolarities = new Uint8Array(BYTES_PER_FRAME);
  let loadedFrameIndex = -1;

  function getBytePosition(): number {
    return anchorBytePosition + samplesSinceAnchor / samplesPerByte;
  }

  function loadFrame(frameIndex: number): void {
    packFrame(frameBytes, frameIndex, wireRate, userBits);
    for (let index = 1; index < BYTES_PER_FRAME; index++) {
      bytePolarities[index] = bytePolarities[index - 1] ^ getParity(frameBytes[index - 1]);
    }
    loadedFrameIndex = frameIndex;
  }

  /** Returns where the first edge of a byte begins, in samples after the next one to be rendered. */
  function getWaveformStart(byteIndex: number): number {
    const byteCenter = (byteIndex + 0.5 - anchorBytePosition) * samplesPerByte;
    const start = byteCenter - (samplesPerWaveform + samplesPerEdge) / 2;
    return Math.floor(start * PHASE_STEP_COUNT + 0.5) / PHASE_STEP_COUNT - samplesSinceAnchor;
  }

  function renderSamples(output: Float32Array): void {
    const sampleCount = output.length;
    let byteIndex = Math.floor(getBytePosition());
    let start = getWaveformStart(byteIndex);
    // Each waveform overwrites the held level at the end of the previous one.
    for (; start < sampleCount; start = getWaveformStart(++byteIndex)) {
      const indexInFrame = byteIndex % BYTES_PER_FRAME;
      const frameIndex = (byteIndex - indexInFrame) / BYTES_PER_FRAME;
      // The byte before a loaded frame needs no reload: it is the same in every frame.
      if (frameIndex > loadedFrameIndex) {
        loadFrame(frameIndex);
      }
      const offset = Math.floor(start);
      const waveform = getWaveform(
        frameBytes[indexInFrame],
        bytePolarities[indexInFrame],
        ((start - offset) * PHASE_STEP_COUNT) | 0,
      );
      copyClipped(waveform, output, offset);
    }
    samplesSinceAnchor += sampleCount;
  }

  return {
    renderSamples,
    getFramePosition: () => wrapFrames(getBytePosition() / bytesPerProjectFrame, frameRate),
    setRateAdjustmentPpm(rateAdjustmentPpm) {
      assertInRange(
        'rateAdjustmentPpm',
        rateAdjustmentPpm,
        -MAX_RATE_ADJUSTMENT_PPM,
        MAX_RATE_ADJUSTMENT_PPM,
      );
      anchorBytePosition = getBytePosition();
      samplesSinceAnchor = 0;
      samplesPerByte = nominalSamplesPerByte / (1 + rateAdjustmentPpm / 1e6);
      if (Math.abs(samplesPerWaveform / samplesPerByte - 1) > WAVEFORM_DURATION_TOLERANCE) {
        samplesPerWaveform = samplesPerByte;
        setShape(samplesPerWaveform, amplitude);
      }
    },
    setLevelDb(levelDb) {
      const newAmplitude = convertLevelToAmplitude(levelDb);
      if (newAmplitude !== amplitude) {
        amplitude = newAmplitude;
        setShape(samplesPerWaveform, amplitude);
      }
    },
    setUserBits(newUserBits) {
      userBits = parseUserBits(newUserBits);
    },
  };
}

/** Copies `source` to `target` at `offset`, omitting the samples that fall outside `target`. */
function copyClipped(source: Float32Array, target: Float32Array, offset: number): void {
  if (offset >= 0 && offset + source.length <= target.length) {
    target.set(source, offset);
    return;
  }
  // A loop, because `subarray` would allocate a view.
  const endIndex = Math.min(offset + source.length, target.length);
  for (let index = Math.max(offset, 0); index < endIndex; index++) {
    target[index] = source[index - offset];
  }
}
