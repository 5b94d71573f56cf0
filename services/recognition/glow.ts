// Glow suppression: the counters of bold, glowing digits are only slightly darker than the strokes.
import {OUTSIDE_IMAGE} from './strip';

/** The mean luma of a strip of regular digits without glow, as a fraction of its range. */
const TYPICAL_MEAN = 0.25;

/** Expands the highlights of a strip of light digits, with a gamma that rises with its mean luma. */
export function suppressGlow(strip: Uint8Array): Uint8Array {
  let [min, max, sum, count] = [255, 0, 0, 0];
  for (let index = 0; index < strip.length; index++) {
    const luma = strip[index];
    if (luma !== OUTSIDE_IMAGE) {
      min = luma < min ? luma : min;
      max = luma > max ? luma : max;
      sum += luma;
      count++;
    }
  }
  const range = max - min;
  const gamma = range > 0 ? ((sum / count - min) / range / TYPICAL_MEAN) ** 2 : 1;
  if (gamma <= 1) {
    return strip;
  }
  const lookupTable = new Uint8Array(max + 1).fill(OUTSIDE_IMAGE);
  for (let luma = min; luma <= max; luma++) {
    lookupTable[luma] = 1 + 254 * ((luma - min) / range) ** gamma;
  }
  return strip.map(luma => lookupTable[luma]);
}
