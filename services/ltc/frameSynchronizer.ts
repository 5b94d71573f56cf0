import {createDemodulator, LAST_EDGE_INDEX, type DemodulatedFrame} from './demodulator';
import {BITS_PER_FRAME} from './frameLayout';
import type {SignalIntegral} from './signalIntegral';
import {NOMINAL_WIRE_RATES} from './wireRate';

const SEARCH_STEPS_PER_BIT = 5;
/** The integral up to a position reads the sample nearest to it. */
const LOOKAHEAD_SAMPLE_COUNT = 1;

interface FrameSynchronizer {
  /** Returns the next frame that is complete within the first `sampleCount` samples, or null. */
  readNextFrame(sampleCount: number): DemodulatedFrame | null;
}

/**
 * Expects each frame directly after the previous one. Where that fails, searches for a sync word at
 * every wire rate and reads the frame that it ends, so acquisition loses no complete frame.
 */
export function createFrameSynchronizer(
  signal: SignalIntegral,
  sampleRate: number,
): FrameSynchronizer {
  const {acquireTiming, demodulateFrame} = createDemodulator(signal);
  const bitLengths = NOMINAL_WIRE_RATES.map(rate => sampleRate / (rate * BITS_PER_FRAME));
  const searchStep = Math.min(...bitLengths) / SEARCH_STEPS_PER_BIT;
  const searchLookahead = Math.max(...bitLengths);
  let previousFrame: DemodulatedFrame | null = null;
  /** The next candidate position of a sync word's last edge. */
  let searchPosition = 0;

  function searchFrame(maxReadablePosition: number): DemodulatedFrame | null {
    for (; searchPosition + searchLookahead <= maxReadablePosition; searchPosition += searchStep) {
      const maxPosition = searchPosition + searchLookahead;
      for (let rateIndex = 0; rateIndex < bitLengths.length; rateIndex++) {
        const timing = acquireTiming(searchPosition, bitLengths[rateIndex], maxPosition);
        const frame = timing && demodulateFrame(timing, maxPosition);
        if (frame) {
          return frame;
        }
      }
    }
    return null;
  }

  return {
    readNextFrame(sampleCount) {
      const maxReadablePosition = sampleCount - LOOKAHEAD_SAMPLE_COUNT;
      let frame: DemodulatedFrame | null = null;
      if (previousFrame) {
        const {samplesPerBit} = previousFrame;
        const start = previousFrame.start + BITS_PER_FRAME * samplesPerBit;
        const maxPosition = start + (LAST_EDGE_INDEX + 0.8) * samplesPerBit;
        if (maxPosition > maxReadablePosition) {
          return null;
        }
        frame = demodulateFrame({start, samplesPerBit}, maxPosition);
      }
      frame ??= searchFrame(maxReadablePosition);
      if (frame) {
        searchPosition = frame.start + 1.5 * BITS_PER_FRAME * frame.samplesPerBit;
      }
      previousFrame = frame;
      return frame;
    },
  };
}
