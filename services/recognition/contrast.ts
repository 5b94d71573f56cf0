// Contrast normalization: removes polarity, exposure and uneven lighting from a strip.
import {OUTSIDE_IMAGE, STRIP_DIGIT_HEIGHT, STRIP_HEIGHT, STRIP_MARGIN} from './strip';

/** 1 for light digits on a dark background, -1 for the reverse. */
export type Polarity = 1 | -1;

const WINDOW_RADIUS = STRIP_DIGIT_HEIGHT;
const OUTPUT_MEAN = 48;
const OUTPUT_DEVIATION = 16;
const OUTPUT_MIN = 16;
const OUTPUT_MAX = 112;
/** Limits the amplification of noise in blank areas, relative to the whole strip's deviation. */
const MIN_DEVIATION_RATIO = 0.3;

/** Returns prefix sums, over the columns, of the digit rows' pixel count, luma and squared luma. */
function accumulateMoments(strip: Uint8Array): Record<'counts' | 'sums' | 'squares', number[]> {
  const [counts, sums, squares] = [[0], [0], [0]];
  let [count, sum, square] = [0, 0, 0];
  for (let start = STRIP_MARGIN; start < strip.length; start += STRIP_HEIGHT) {
    for (let index = start; index < start + STRIP_DIGIT_HEIGHT; index++) {
      const luma = strip[index];
      if (luma !== OUTSIDE_IMAGE) {
        count++;
        sum += luma;
        square += luma * luma;
      }
    }
    counts.push(count);
    sums.push(sum);
    squares.push(square);
  }
  return {counts, sums, squares};
}

/** Returns light digits with a constant local mean and deviation. `OUTSIDE_IMAGE` is preserved. */
export function normalizeContrast(strip: Uint8Array, polarity: Polarity): Uint8Array {
  const columnCount = strip.length / STRIP_HEIGHT;
  const {counts, sums, squares} = accumulateMoments(strip);
  const means: number[] = [];
  const deviations: number[] = [];
  let deviationSum = 0;
  for (let column = 0; column < columnCount; column++) {
    const start = Math.max(0, column - WINDOW_RADIUS);
    const end = Math.min(columnCount, column + WINDOW_RADIUS + 1);
    const count = counts[end] - counts[start] || 1;
    const mean = (sums[end] - sums[start]) / count;
    const deviation = Math.sqrt((squares[end] - squares[start]) / count - mean * mean + 1);
    means.push(mean);
    deviations.push(deviation);
    deviationSum += deviation;
  }
  const minDeviation = (MIN_DEVIATION_RATIO * deviationSum) / columnCount;
  const normalized = new Uint8Array(strip.length);
  for (let column = 0, index = 0; column < columnCount; column++) {
    const gain = (polarity * OUTPUT_DEVIATION) / Math.max(deviations[column], minDeviation);
    const offset = OUTPUT_MEAN + 0.5 - means[column] * gain;
    for (const end = index + STRIP_HEIGHT; index < end; index++) {
      const luma = strip[index];
      if (luma !== OUTSIDE_IMAGE) {
        const value = (luma * gain + offset) | 0;
        normalized[index] =
          value < OUTPUT_MIN ? OUTPUT_MIN : value > OUTPUT_MAX ? OUTPUT_MAX : value;
      }
    }
  }
  return normalized;
}
