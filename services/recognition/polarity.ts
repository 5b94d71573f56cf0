import type {Polarity} from './contrast';
import {OUTSIDE_IMAGE, STRIP_DIGIT_HEIGHT, STRIP_HEIGHT, STRIP_MARGIN} from './strip';

/**
 * Every column crosses the background, but only some cross a stroke. So for light digits the
 * columns' maxima vary along the strip and their minima do not; for dark digits it is the reverse.
 */
export function estimatePolarity(strip: Uint8Array): Polarity {
  let variationDifference = 0;
  let previousMin = OUTSIDE_IMAGE;
  let previousMax = OUTSIDE_IMAGE;
  for (let start = STRIP_MARGIN - 1; start < strip.length; start += STRIP_HEIGHT) {
    let min = 255;
    let max = OUTSIDE_IMAGE;
    for (let index = start, end = start + STRIP_DIGIT_HEIGHT + 2; index < end; index++) {
      const luma = strip[index];
      if (luma > max) {
        max = luma;
      }
      if (luma < min && luma !== OUTSIDE_IMAGE) {
        min = luma;
      }
    }
    if (max !== OUTSIDE_IMAGE && previousMax !== OUTSIDE_IMAGE) {
      variationDifference += Math.abs(max - previousMax) - Math.abs(min - previousMin);
    }
    previousMin = min;
    previousMax = max;
  }
  return variationDifference >= 0 ? 1 : -1;
}
