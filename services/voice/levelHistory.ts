import {PRE_ROLL_RANGE_SEC} from '../../models';
import {AUDIO_SAMPLE_RATE} from '../../platform/audio';
import {measurePeak} from '../audio';
import {MAX_RECORDING_SEC} from './audioFormat';

export const WAVEFORM_BAR_COUNT = 50;
const BLOCKS_PER_SEC = 10;
const BLOCK_SIZE = AUDIO_SAMPLE_RATE / BLOCKS_PER_SEC;
const MAX_BLOCK_COUNT = (PRE_ROLL_RANGE_SEC.max + MAX_RECORDING_SEC) * BLOCKS_PER_SEC;
const PEAK_STRIDE = 5;
/** -66 dBFS: meant to lie below room tone, so that only an input without a signal counts as silent. */
const SILENT_PEAK = 0.0005;
const SILENT_BLOCK_COUNT = 2 * BLOCKS_PER_SEC;

export interface WaveformBar {
  /** From 0 to 1. */
  peak: number;
  region: 'outside' | 'preRoll' | 'recording';
}

/** The peak level of a stream's latest blocks. It holds no samples. */
export interface LevelHistory {
  /** Returns whether a block was completed. */
  addSamples(samples: Float32Array): boolean;
  isSilent(): boolean;
  /** Returns bars that end at the latest block and reach back at least to `startSampleIndex`. */
  getBars(startSampleIndex: number, pressSampleIndex: number): WaveformBar[];
}

/** The bars span at least `preRollSec`, so that a partly filled pre-roll shows as such. */
export function createLevelHistory(preRollSec: number): LevelHistory {
  const minBlockCount = Math.max(1, preRollSec * BLOCKS_PER_SEC);
  const peaks: number[] = [];
  let sampleCount = 0;
  let openPeak = 0;

  function getBlockCount(): number {
    return Math.floor(sampleCount / BLOCK_SIZE);
  }

  function getPeak(startBlockIndex: number, endBlockIndex: number): number {
    const offset = getBlockCount() - peaks.length;
    const [start, end] = [startBlockIndex, endBlockIndex].map(index => Math.max(0, index - offset));
    return Math.max(0, ...peaks.slice(start, end));
  }

  return {
    addSamples(samples) {
      const previousBlockCount = getBlockCount();
      for (let offset = 0; offset < samples.length;) {
        const part = samples.subarray(offset, offset + BLOCK_SIZE - (sampleCount % BLOCK_SIZE));
        openPeak = Math.max(openPeak, measurePeak(part, PEAK_STRIDE));
        offset += part.length;
        sampleCount += part.length;
        if (sampleCount % BLOCK_SIZE === 0) {
          peaks.push(openPeak);
          openPeak = 0;
        }
      }
      peaks.splice(0, peaks.length - MAX_BLOCK_COUNT);
      return getBlockCount() > previousBlockCount;
    },
    isSilent: () =>
      peaks.length >= SILENT_BLOCK_COUNT &&
      Math.max(...peaks.slice(-SILENT_BLOCK_COUNT)) < SILENT_PEAK,
    getBars(startSampleIndex, pressSampleIndex) {
      const blockCount = getBlockCount();
      const visibleBlockCount = Math.max(minBlockCount, blockCount - startSampleIndex / BLOCK_SIZE);
      const blocksPerBar = Math.ceil(visibleBlockCount / WAVEFORM_BAR_COUNT);
      // Bars are aligned to the stream, so that each keeps its height as it scrolls.
      const firstBarIndex = Math.ceil(blockCount / blocksPerBar) - WAVEFORM_BAR_COUNT;
      return Array.from({length: WAVEFORM_BAR_COUNT}, (_, index): WaveformBar => {
        const startBlockIndex = (firstBarIndex + index) * blocksPerBar;
        const endBlockIndex = startBlockIndex + blocksPerBar;
        const peak = getPeak(startBlockIndex, endBlockIndex);
        if (endBlockIndex * BLOCK_SIZE > pressSampleIndex) {
          return {peak, region: 'recording'};
        }
        return {
          peak,
          region: endBlockIndex * BLOCK_SIZE > startSampleIndex ? 'preRoll' : 'outside',
        };
      });
    },
  };
}
