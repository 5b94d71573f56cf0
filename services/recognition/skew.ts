// Skew estimation by projection profile.
import type {Edge} from './edges';

const MAX_SLOPE = 0.2;
const COARSE_STEP = 0.025;
const MAX_EDGE_COUNT = 1200;

/** Returns how abruptly the edge density changes between lines of the given slope. */
function measureSharpness(edges: Edge[], slope: number, width: number, height: number): number {
  const padding = Math.ceil(width * MAX_SLOPE) + 4;
  const profile = new Float64Array(height + 2 * padding);
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index];
    profile[(edge.y - edge.x * slope + padding) | 0] += edge.strength;
  }
  let sharpness = 0;
  for (let row = 3; row < profile.length; row++) {
    const change = profile[row] + profile[row - 1] - profile[row - 2] - profile[row - 3];
    sharpness += change * change;
  }
  return sharpness;
}

/** Returns the text lines' slope, dy/dx, within ±`MAX_SLOPE`. */
export function estimateSlope(allEdges: Edge[], width: number, height: number): number {
  let edges = allEdges;
  if (edges.length > MAX_EDGE_COUNT) {
    const meanStrength = edges.reduce((sum, edge) => sum + edge.strength, 0) / edges.length;
    edges = edges.filter(edge => edge.strength >= meanStrength * 0.7);
  }
  let best = {slope: 0, sharpness: 0};
  function evaluateSlope(slope: number): void {
    const sharpness = measureSharpness(edges, slope, width, height);
    best = sharpness > best.sharpness ? {slope, sharpness} : best;
  }
  for (
    let slope = COARSE_STEP - MAX_SLOPE;
    slope < MAX_SLOPE - COARSE_STEP / 2;
    slope += COARSE_STEP
  ) {
    evaluateSlope(slope);
  }
  [best.slope - COARSE_STEP / 3, best.slope + COARSE_STEP / 3].forEach(evaluateSlope);
  return best.slope;
}
