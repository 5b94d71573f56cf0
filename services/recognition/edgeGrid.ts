// The deskewed image as a grid of edge strengths: one row per pixel, one bin per `BIN_WIDTH` pixels.
import type {Edge} from './edges';

export interface EdgeGrid {
  /** For each bin, the prefix sums down the rows of the strongest edge in each cell. */
  binSums: Int32Array[];
  rowCount: number;
  /** The row of the image's top left corner. */
  originRow: number;
}

export const BIN_WIDTH = 10;
/** Empty rows above and below the image. */
const PADDING_ROW_COUNT = 4;

export function createEdgeGrid(
  edges: Edge[],
  slope: number,
  width: number,
  height: number,
): EdgeGrid {
  const originRow = Math.max(0, slope * width) + PADDING_ROW_COUNT;
  const rowCount = Math.ceil(height + Math.abs(slope) * width) + 2 * PADDING_ROW_COUNT;
  const binSums = Array.from(
    {length: Math.ceil(width / BIN_WIDTH)},
    () => new Int32Array(rowCount + 1),
  );
  for (let index = 0; index < edges.length; index++) {
    const {x, y, strength} = edges[index];
    const cells = binSums[(x / BIN_WIDTH) | 0];
    const row = (y - x * slope + originRow + 1.5) | 0;
    if (strength > cells[row]) {
      cells[row] = strength;
    }
  }
  for (const cells of binSums) {
    for (let row = 1; row <= rowCount; row++) {
      cells[row] += cells[row - 1];
    }
  }
  return {binSums, rowCount, originRow};
}

/** Returns the prefix sums of several bins combined, from `startRow` to `endRow` inclusive. */
export function combineBins(binSums: Int32Array[], startRow: number, endRow: number): Int32Array {
  const combined = new Int32Array(endRow - startRow + 1);
  for (const sums of binSums) {
    for (let row = startRow; row <= endRow; row++) {
      combined[row - startRow] += sums[row];
    }
  }
  return combined;
}
