import type {FrameRate} from '../../../models';
import {createLtcDecoder, getLtcWireRate, type DecodedLtcFrame} from '../../../services/ltc';
import {
  convertFramesToMs,
  convertMsToFrames,
  getRateProperties,
  wrapSigned,
} from '../../../services/timecode';

/** An LTC signal and the parameters from which it was generated. */
export interface TestSignal {
  samples: Float32Array;
  frameRate: FrameRate;
  sampleRate: number;
  startFramePosition: number;
  userBits: string;
}

export function decodeSignal({samples, frameRate, sampleRate}: TestSignal, chunkSize = 4096) {
  const decoder = createLtcDecoder({frameRate, sampleRate});
  const frames: DecodedLtcFrame[] = [];
  for (let index = 0; index < samples.length; index += chunkSize) {
    frames.push(...decoder.decodeSamples(samples.subarray(index, index + chunkSize)));
  }
  return {frames, status: decoder.getSignalStatus()};
}

/**
 * Compares decoded frames with what `signal` carries. A frame is wrong when its timecode is not the
 * one at its start sample, its user bits differ, or it does not come after the previous right one.
 */
export function scoreFrames(signal: TestSignal, frames = decodeSignal(signal).frames) {
  const {samples, frameRate, sampleRate, startFramePosition, userBits} = signal;
  const {framesPerDay} = getRateProperties(frameRate);
  let correctCount = 0;
  let maxStartErrorMs = 0;
  let previousPosition = -Infinity;
  for (const frame of frames) {
    const position =
      startFramePosition +
      convertMsToFrames((frame.startSampleIndex * 1000) / sampleRate, frameRate);
    const errorFrames = Math.abs(wrapSigned(position - frame.frameIndex, framesPerDay));
    if (errorFrames < 0.25 && frame.userBits === userBits && position > previousPosition + 0.5) {
      correctCount++;
      maxStartErrorMs = Math.max(maxStartErrorMs, convertFramesToMs(errorFrames, frameRate));
      previousPosition = position;
    }
  }
  const durationMs = (samples.length * 1000) / sampleRate;
  const sentCount = Math.round(convertMsToFrames(durationMs, getLtcWireRate(frameRate)));
  return {
    missingCount: sentCount - correctCount,
    wrongCount: frames.length - correctCount,
    correctFraction: correctCount / sentCount,
    maxStartErrorMs,
  };
}
