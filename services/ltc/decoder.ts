import type {FrameRate} from '../../models';
import {convertMsToFrames, getRateProperties} from '../timecode';
import type {DemodulatedFrame} from './demodulator';
import {BITS_PER_FRAME, readDropFrameFlag, readFrameIndex, readUserBits} from './frameLayout';
import {createFrameSynchronizer} from './frameSynchronizer';
import {createFrameVerifier, type CandidateFrame} from './frameVerifier';
import {createRateEstimator} from './rateEstimator';
import {appendSamples, createSignalIntegral, measureLevelDb} from './signalIntegral';
import {assertSignalFormat} from './validation';
import {
  getLabelRate,
  getLtcWireRate,
  getNearestWireRate,
  getProjectFramesPerLtcFrame,
} from './wireRate';

const BLOCK_SECONDS = 0.05;
/** One block, plus the two frames that a search reads back after a missing frame. */
const HISTORY_SECONDS = BLOCK_SECONDS + 0.1;

export interface DecodedLtcFrame {
  /** In project frames. Above 30 fps it is the first of the two that the LTC frame spans. */
  frameIndex: number;
  /** The fractional position of the edge that starts bit 0; the decoder's first sample is 0. */
  startSampleIndex: number;
  /** 8 upper-case hexadecimal digits. */
  userBits: string;
}

/** The nullable fields are null unless running LTC is present, at any rate. */
export interface LtcSignalStatus {
  /** RMS of the last 50 ms in dBFS, without DC, at least -120. For LTC it is close to the peak. */
  levelDb: number;
  /** LTC frames per second of the audio clock. */
  measuredFps: number | null;
  isDropFrame: boolean | null;
  /** The wire rate nearest to `measuredFps`, so never above 30. */
  detectedFrameRate: FrameRate | null;
  /** Whether the detected rate or the drop-frame flag differs from the project's wire rate. */
  hasRateMismatch: boolean;
}

interface LtcDecoder {
  /**
   * Consumes the next samples and returns the frames that they verify, in order. The frames do not
   * depend on the buffer sizes. A foreign nominal rate or drop-frame flag gives no frames; 23.976
   * against 24 and 29.97 against 30 share their labels, and differ only in `getSignalStatus`.
   */
  decodeSamples(input: Float32Array): DecodedLtcFrame[];
  getSignalStatus(): LtcSignalStatus;
}

export function createLtcDecoder({
  frameRate,
  sampleRate,
}: {
  frameRate: FrameRate;
  sampleRate: number;
}): LtcDecoder {
  assertSignalFormat(frameRate, sampleRate);
  const wireRate = getLtcWireRate(frameRate);
  const {nominalRate, isDropFrame} = getRateProperties(wireRate);
  const projectLabelRate = getLabelRate(nominalRate, isDropFrame);
  const projectFramesPerLtcFrame = getProjectFramesPerLtcFrame(frameRate);
  const blockLength = Math.round(BLOCK_SECONDS * sampleRate);
  const signal = createSignalIntegral(HISTORY_SECONDS * sampleRate);
  const synchronizer = createFrameSynchronizer(
    signal,
    sampleRate,
    convertMsToFrames(1000, wireRate),
  );
  const verifier = createFrameVerifier();
  const rateEstimator = createRateEstimator(sampleRate);

  function parseFrame(frame: DemodulatedFrame): CandidateFrame | null {
    const {start, samplesPerBit, dataBytes, edgeConfidences} = frame;
    const samplesPerFrame = samplesPerBit * BITS_PER_FRAME;
    const labelRate = getLabelRate(sampleRate / samplesPerFrame, readDropFrameFlag(dataBytes));
    const frameIndex = readFrameIndex(dataBytes, labelRate);
    if (frameIndex === null || start < -samplesPerBit / 8) {
      return null;
    }
    const userBits = readUserBits(dataBytes);
    return {start, samplesPerFrame, labelRate, frameIndex, userBits, edgeConfidences};
  }

  function collectFrames(output: DecodedLtcFrame[]): void {
    let demodulatedFrame: DemodulatedFrame | null;
    while ((demodulatedFrame = synchronizer.readNextFrame())) {
      const candidate = parseFrame(demodulatedFrame);
      for (const frame of candidate ? verifier.addFrame(candidate) : []) {
        rateEstimator.addFrame(frame);
        if (frame.labelRate === projectLabelRate) {
          output.push({
            frameIndex: frame.frameIndex * projectFramesPerLtcFrame,
            startSampleIndex: Math.max(frame.start, 0),
            userBits: frame.userBits,
          });
        }
      }
    }
  }

  return {
    decodeSamples(input) {
      const frames: DecodedLtcFrame[] = [];
      for (let startIndex = 0; startIndex < input.length; startIndex += blockLength) {
        const endIndex = Math.min(startIndex + blockLength, input.length);
        appendSamples(signal, input, startIndex, endIndex);
        collectFrames(frames);
      }
      return frames;
    },
    getSignalStatus() {
      const rate = rateEstimator.estimateRate(signal.sampleCount);
      const detectedFrameRate = rate && getNearestWireRate(rate.fps, rate.isDropFrame);
      return {
        levelDb: measureLevelDb(signal, blockLength),
        measuredFps: rate && rate.fps,
        isDropFrame: rate && rate.isDropFrame,
        detectedFrameRate,
        hasRateMismatch:
          rate !== null && (detectedFrameRate !== wireRate || rate.isDropFrame !== isDropFrame),
      };
    },
  };
}
