// LTC has no checksum, and a misread edge inverts two adjacent bits, which preserves parity. So a
// frame is verified against the frames around it.
import type {FrameRate} from '../../models';
import {wrapFrames} from '../timecode';
import {DATA_BIT_COUNT} from './frameLayout';

const MAX_FRAME_DISTANCE = 12;
/** The log-likelihood ratio that each edge must reach, summed over the frames that agree on it. */
const REQUIRED_EDGE_CONFIDENCE = 25;
/** The number of consecutive frames, each with new user bits, that marks them as per-frame data. */
const VARYING_USER_BITS_FRAME_COUNT = 5;

export interface CandidateFrame {
  start: number;
  samplesPerFrame: number;
  /** The rate at which `frameIndex` is counted. */
  labelRate: FrameRate;
  frameIndex: number;
  userBits: string;
  edgeConfidences: number[];
}

interface FrameVerifier {
  /** Returns the frames that are verified once `frame` is known: in order, and each only once. */
  addFrame(frame: CandidateFrame): CandidateFrame[];
}

/** Returns the whole number of frame periods from `from` to `to`. */
function getFrameDistance(from: CandidateFrame, to: CandidateFrame): number {
  return Math.round((to.start - from.start) / from.samplesPerFrame);
}

/** Returns the frame count from `from` to `to` if their timecodes differ by as much, otherwise 0. */
export function getContinuousDistance(from: CandidateFrame, to: CandidateFrame): number {
  const distance = getFrameDistance(from, to);
  const isContinuous =
    from.labelRate === to.labelRate &&
    wrapFrames(from.frameIndex + distance, from.labelRate) === to.frameIndex;
  return isContinuous ? distance : 0;
}

function areEdgesConfident(frames: CandidateFrame[]): boolean {
  for (let edgeIndex = 0; edgeIndex < DATA_BIT_COUNT; edgeIndex++) {
    let confidence = 0;
    for (let index = 0; confidence < REQUIRED_EDGE_CONFIDENCE; index++) {
      if (index === frames.length) {
        return false;
      }
      confidence += frames[index].edgeConfidences[edgeIndex];
    }
  }
  return true;
}

export function createFrameVerifier(): FrameVerifier {
  const recentFrames: CandidateFrame[] = [];
  /** The number of frames at the end of `recentFrames` that follow the last verified one. */
  let pendingCount = 0;

  /** Some generators send a second timecode or multiplexed data, so no two user bits agree. */
  function areUserBitsVarying(): boolean {
    const frames = recentFrames.slice(-VARYING_USER_BITS_FRAME_COUNT);
    return (
      frames.length === VARYING_USER_BITS_FRAME_COUNT &&
      frames
        .slice(1)
        .every(
          (frame, index) =>
            getContinuousDistance(frames[index], frame) === 1 &&
            frames[index].userBits !== frame.userBits,
        )
    );
  }

  function isVerified(frame: CandidateFrame): boolean {
    const agreeingFrames = [frame];
    let hasConsecutiveNeighbor = false;
    for (let index = recentFrames.length - 1; index >= 0; index--) {
      const otherFrame = recentFrames[index];
      const distance = getContinuousDistance(frame, otherFrame);
      hasConsecutiveNeighbor ||= Math.abs(distance) === 1;
      if (distance !== 0 && otherFrame.userBits === frame.userBits) {
        agreeingFrames.push(otherFrame);
      }
      if (
        hasConsecutiveNeighbor &&
        (agreeingFrames.length > 1 || areUserBitsVarying()) &&
        areEdgesConfident(agreeingFrames)
      ) {
        return true;
      }
    }
    return false;
  }

  return {
    addFrame(frame) {
      recentFrames.push(frame);
      while (getFrameDistance(recentFrames[0], frame) > MAX_FRAME_DISTANCE) {
        recentFrames.shift();
      }
      pendingCount++;
      const verifiedFrames = recentFrames.slice(-pendingCount).filter(isVerified);
      if (verifiedFrames.length > 0) {
        const lastIndex = recentFrames.lastIndexOf(verifiedFrames[verifiedFrames.length - 1]);
        pendingCount = recentFrames.length - 1 - lastIndex;
      }
      return verifiedFrames;
    },
  };
}
