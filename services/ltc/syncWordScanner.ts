import {DATA_BIT_COUNT, isSyncBitSet, LAST_EDGE_INDEX} from './frameLayout';
import {getIntegral, type SignalIntegral} from './signalIntegral';

/** One flag per sync bit from 64 to 78, the latest lowest: set where the edge direction reverses. */
const SYNC_REVERSALS = Array.from({length: LAST_EDGE_INDEX - DATA_BIT_COUNT}, (_, index) =>
  Number(!isSyncBitSet(DATA_BIT_COUNT + index)),
).reduce((flags, flag) => (flags << 1) | flag);
const SYNC_REVERSALS_MASK = 0x7fff;

interface SyncWordScanner {
  samplesPerBit: number;
  /**
   * Returns the position of the last edge of the next sync word, or Infinity when there is none up
   * to `maxPosition`. Reads half a bit further. Returns the same match until `skipMatch` is called.
   */
  findMatch(maxPosition: number): number;
  skipMatch(): void;
  restartScan(position: number): void;
}

/** Tests every quarter bit whether the edge directions of the last 16 bits form a sync word. */
export function createSyncWordScanner(
  signal: SignalIntegral,
  samplesPerBit: number,
): SyncWordScanner {
  const spacing = samplesPerBit / 4;
  /** For each quarter-bit phase: the latest integral, and a shift register of edge directions. */
  const integrals = new Float64Array(4);
  const directions = new Uint16Array(4);
  let gridIndex = 0;
  let isMatch = false;

  return {
    samplesPerBit,
    findMatch(maxPosition) {
      const maxGridIndex = Math.floor(maxPosition / spacing);
      while (!isMatch && gridIndex < maxGridIndex) {
        const phase = ++gridIndex & 3;
        const integral = getIntegral(signal, (gridIndex + 2) * spacing);
        const isRising = integral + integrals[phase] > 2 * integrals[phase ^ 2];
        const flags = (directions[phase] << 1) | Number(isRising);
        integrals[phase] = integral;
        directions[phase] = flags;
        isMatch = ((flags ^ (flags >> 1)) & SYNC_REVERSALS_MASK) === SYNC_REVERSALS;
      }
      return isMatch ? gridIndex * spacing : Infinity;
    },
    skipMatch() {
      isMatch = false;
    },
    restartScan(position) {
      gridIndex = Math.floor(position / spacing);
      isMatch = false;
      integrals.fill(0);
      directions.fill(0);
    },
  };
}
