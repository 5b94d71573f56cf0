// Biphase mark code has an edge at the start of every bit. The matched filter for that edge is its
// step: the integral over the following half bit minus the integral over the preceding one. A bit is
// set when the edges at its two ends have the same direction. No threshold is involved, so the
// result does not depend on level, polarity or DC offset.
import {BITS_PER_FRAME, LAST_EDGE_INDEX} from './frameLayout';
import {getIntegral, type SignalIntegral} from './signalIntegral';

/** Each edge is evaluated from three quarter bits before it to three quarter bits after it. */
const GRID_MARGIN = 3;
const GRID_LENGTH = 4 * LAST_EDGE_INDEX + 2 * GRID_MARGIN;
/** The sum of the step magnitudes, as a fraction of that sum with every edge on the grid. */
const MIN_ALIGNMENT = 0.6;

/** One frame of the signal, measured at an assumed start and bit length. */
export interface EdgeGrid {
  /** The signal's integral at every quarter bit. Edge n is at index `4 * n + GRID_MARGIN`. */
  integrals: Float64Array;
  /** The step of each edge; positive when it rises. */
  steps: Float64Array;
}

export function createEdgeGrid(): EdgeGrid {
  return {integrals: new Float64Array(GRID_LENGTH), steps: new Float64Array(BITS_PER_FRAME)};
}

function getGridStep(integrals: Float64Array, gridIndex: number): number {
  return integrals[gridIndex + 2] - 2 * integrals[gridIndex] + integrals[gridIndex - 2];
}

export function fillEdgeGrid(
  {integrals, steps}: EdgeGrid,
  signal: SignalIntegral,
  start: number,
  samplesPerBit: number,
): void {
  const gridSpacing = samplesPerBit / 4;
  const origin = start - GRID_MARGIN * gridSpacing;
  for (let gridIndex = 0; gridIndex < integrals.length; gridIndex++) {
    integrals[gridIndex] = getIntegral(signal, origin + gridIndex * gridSpacing);
  }
  for (let edgeIndex = 0; edgeIndex < steps.length; edgeIndex++) {
    steps[edgeIndex] = getGridStep(integrals, 4 * edgeIndex + GRID_MARGIN);
  }
}

export function isBitSet(steps: Float64Array, bitIndex: number): boolean {
  return steps[bitIndex] > 0 === steps[bitIndex + 1] > 0;
}

export function getMidBitStep(integrals: Float64Array, bitIndex: number): number {
  return getGridStep(integrals, 4 * bitIndex + GRID_MARGIN + 2);
}

/**
 * Returns the mean delay of the edges from the grid, in bits. It is also 0 at two false locks,
 * where `isAligned` is false: half a bit off, and 0.7 bit off, where zeros and ones cancel.
 */
export function measureTiming({integrals, steps}: EdgeGrid): {
  delayBits: number;
  isAligned: boolean;
} {
  let weightSum = 0;
  let weightedDelaySum = 0;
  let magnitudeSum = 0;
  let alignedMagnitudeSum = 0;
  let midBitMagnitudeSum = 0;
  let previousBit = isBitSet(steps, 0) ? 1 : 0;
  for (let edgeIndex = 1; edgeIndex < LAST_EDGE_INDEX; edgeIndex++) {
    const center = 4 * edgeIndex + GRID_MARGIN;
    const step = steps[edgeIndex];
    const direction = step > 0 ? 1 : -1;
    const bit = isBitSet(steps, edgeIndex) ? 1 : 0;
    // The step a quarter bit later minus the step a quarter bit earlier, less the asymmetry that
    // a mid-bit edge on one side causes, is the edge's delay times its weight.
    const lateMinusEarly = getGridStep(integrals, center + 1) - getGridStep(integrals, center - 1);
    const weightedDelay = direction * (lateMinusEarly - (step * (previousBit - bit)) / 2);
    const alignedMagnitude = direction * step + Math.abs(weightedDelay) / 2;
    weightSum += alignedMagnitude * (4 + 2 * (previousBit + bit));
    weightedDelaySum += weightedDelay;
    magnitudeSum += direction * step;
    alignedMagnitudeSum += alignedMagnitude;
    midBitMagnitudeSum += Math.abs(getMidBitStep(integrals, edgeIndex));
    previousBit = bit;
  }
  return {
    delayBits: weightedDelaySum / weightSum,
    isAligned: magnitudeSum > Math.max(midBitMagnitudeSum, MIN_ALIGNMENT * alignedMagnitudeSum),
  };
}
