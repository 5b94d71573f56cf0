// Edge extraction: digits are dense in vertical edges, while rules and bezels have few.
import type {LumaImage} from './lumaImage';

export interface Edge {
  x: number;
  y: number;
  strength: number;
}

const MIN_GRADIENT = 4;
const NOISE_FACTOR = 1.8;
const MAX_STRENGTH = 160;
/** Strength saturates, so that dim digits count nearly as much as a bright bezel. */
const HALF_STRENGTH_GRADIENT = 40;
const NOISE_SAMPLE_INTERVAL = 13;
const NOISE_PERCENTILE = 0.4;

/** Most of an image is flat, so a low percentile of its gradients measures the sensor noise. */
function estimateNoiseGradient(pixels: Uint8Array): number {
  const histogram = new Uint16Array(256);
  let remainingCount = 0;
  for (let index = 2; index < pixels.length; index += NOISE_SAMPLE_INTERVAL) {
    histogram[Math.abs(pixels[index] - pixels[index - 2])]++;
    remainingCount += NOISE_PERCENTILE;
  }
  return histogram.findIndex(count => (remainingCount -= count) <= 0);
}

/** Returns the local maxima of the horizontal gradient's magnitude. */
export function findVerticalEdges({pixels, width, height}: LumaImage): Edge[] {
  const minGradient = MIN_GRADIENT + NOISE_FACTOR * estimateNoiseGradient(pixels);
  const edges: Edge[] = [];
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    let previous = 0;
    let isRising = false;
    for (let index = rowStart + 2, end = rowStart + width; index < end; index++) {
      const difference = pixels[index] - pixels[index - 2];
      const gradient = difference < 0 ? -difference : difference;
      if (isRising && gradient < previous && previous > minGradient) {
        const excess = previous - minGradient;
        const strength = ((MAX_STRENGTH * excess) / (excess + HALF_STRENGTH_GRADIENT)) | 0;
        edges.push({x: index - rowStart - 2, y, strength});
      }
      isRising = gradient >= previous;
      previous = gradient;
    }
  }
  return edges;
}
