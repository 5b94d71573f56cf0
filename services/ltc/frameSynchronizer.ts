import {createDemodulator, type DemodulatedFrame} from './demodulator';
import {BITS_PER_FRAME, LAST_EDGE_INDEX} from './frameLayout';
import {getEndPosition, type SignalIntegral} from './signalIntegral';
import {createSyncWordScanner} from './syncWordScanner';

const NOMINAL_WIRE_RATES = [24, 25, 30];
/** The fraction of each frame's delay by which the expected frame length is corrected. */
const RATE_TRACKING_GAIN = 0.25;
/** Limits the tracked bit length, as a fraction of the one at which the signal was acquired. */
const MAX_SPEED_ERROR = 0.01;

interface FrameSynchronizer {
  /** Returns the next frame that is complete in the signal so far, or null. */
  readNextFrame(): DemodulatedFrame | null;
}

/**
 * Expects each frame directly after the previous one. Where that fails, searches for a sync word at
 * every wire rate and reads the frame that it ends, so acquisition loses no complete frame.
 *
 * The bit length is tracked from frame to frame. A fit within one frame would be biased, because a
 * filter in the signal path delays runs of zeros and runs of ones by different amounts.
 */
export function createFrameSynchronizer(
  signal: SignalIntegral,
  sampleRate: number,
  expectedFps: number,
): FrameSynchronizer {
  const demodulateFrame = createDemodulator(signal);
  const bitLengths = NOMINAL_WIRE_RATES.map(
    fps => sampleRate / BITS_PER_FRAME / (fps === Math.round(expectedFps) ? expectedFps : fps),
  );
  const scanners = bitLengths.map(bitLength => createSyncWordScanner(signal, bitLength));
  const searchLookahead = Math.max(...bitLengths);
  /** The start of the next frame, or null while searching. */
  let expectedStart: number | null = null;
  let acquiredBitLength = 0;
  let trackedBitLength = 0;

  function searchFrame(): DemodulatedFrame | null {
    const maxPosition = getEndPosition(signal) - searchLookahead;
    for (;;) {
      const positions = scanners.map(scanner => scanner.findMatch(maxPosition));
      const position = Math.min(...positions);
      if (position === Infinity) {
        return null;
      }
      const {samplesPerBit, skipMatch} = scanners[positions.indexOf(position)];
      const start = position - LAST_EDGE_INDEX * samplesPerBit;
      const frame = demodulateFrame(start, samplesPerBit, position + searchLookahead);
      if (frame) {
        acquiredBitLength = trackedBitLength = samplesPerBit;
        return frame;
      }
      skipMatch();
    }
  }

  function trackBitLength(frameDelay: number): void {
    const bitLength = trackedBitLength + (RATE_TRACKING_GAIN * frameDelay) / BITS_PER_FRAME;
    if (Math.abs(bitLength / acquiredBitLength - 1) < MAX_SPEED_ERROR) {
      trackedBitLength = bitLength;
    }
  }

  return {
    readNextFrame() {
      let frame: DemodulatedFrame | null = null;
      if (expectedStart !== null) {
        const maxPosition = expectedStart + (LAST_EDGE_INDEX + 0.75) * trackedBitLength;
        if (maxPosition > getEndPosition(signal)) {
          return null;
        }
        frame = demodulateFrame(expectedStart, trackedBitLength, maxPosition);
        if (frame) {
          trackBitLength(frame.start - expectedStart);
        } else {
          for (const scanner of scanners) {
            scanner.restartScan(expectedStart);
          }
        }
      }
      frame ??= searchFrame();
      expectedStart = frame && frame.start + BITS_PER_FRAME * trackedBitLength;
      return frame;
    },
  };
}
