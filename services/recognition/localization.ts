// Localization: finds tall bands that have vertical edges in every row and few just outside.
import {BIN_WIDTH, combineBins, createEdgeGrid, type EdgeGrid} from './edgeGrid';
import {findVerticalEdges} from './edges';
import {downsampleImage, type ImagePyramid} from './lumaImage';
import {estimateSlope} from './skew';
import type {LinePoint, TextLine} from './strip';

/** A rectangle of grid cells; `bottom` and `endBin` are exclusive. */
interface Band {
  top: number;
  bottom: number;
  startBin: number;
  endBin: number;
  score: number;
}

const WORKING_PIXEL_COUNT = 13_000;
const MIN_BAND_HEIGHT = 6;
const MARGIN_ROW_COUNT = 2;
const MAX_BOUNDARY_COUNT = 5;
const MARGIN_WEIGHT = 0.45;
/** The least edge strength for which a bin extends a band. */
const MIN_BIN_CONTRAST = 4;
/** Uniformity and aspect ratio raise a band's score only up to these values. */
const FULL_UNIFORMITY = 0.62;
const FULL_ASPECT_RATIO = 5.5;
/** A longer band is more likely a line of labels, and its score is reduced. */
const MAX_ASPECT_RATIO = 13;
const MIDDLE_GAP_ALLOWANCE = 0.25;
const MAX_OVERLAP = 0.7;
/** In band heights. The right margin is wider, because a band often omits small frame digits. */
const LEFT_MARGIN = 1;
const RIGHT_MARGIN = 1.6;
/** A line extends this far beyond the image, so that the network detects a cropped digit. */
const BORDER_MARGIN = 0.4;

/** Returns the rows where the edge density rises (`sign` 1) or falls (`sign` -1) the most. */
function findBoundaryRows(rowSums: Int32Array, sign: 1 | -1): number[] {
  const getChange = (row: number): number =>
    sign * (rowSums[row + MARGIN_ROW_COUNT] - 2 * rowSums[row] + rowSums[row - MARGIN_ROW_COUNT]);
  const rows: number[] = [];
  for (let row = MARGIN_ROW_COUNT + 1; row < rowSums.length - MARGIN_ROW_COUNT - 1; row++) {
    if (getChange(row) > Math.max(0, getChange(row - 1)) && getChange(row) >= getChange(row + 1)) {
      rows.push(row);
    }
  }
  return rows.sort((a, b) => getChange(b) - getChange(a)).slice(0, MAX_BOUNDARY_COUNT);
}

/** Returns the density of the band's sparsest rows relative to its mean: low for two text lines. */
function measureUniformity({binSums}: EdgeGrid, {top, bottom, startBin, endBin}: Band): number {
  const height = bottom - top;
  const rowSums = combineBins(binSums.slice(startBin, endBin), top, bottom);
  const windowHeight = Math.max(1, Math.round(height / 10));
  const meanSum = (rowSums[height] * windowHeight) / height || 1;
  let uniformity = 1;
  for (let row = 1; row + windowHeight < height; row++) {
    // Seven-segment digits have a gap between their upper and lower halves.
    const isMiddle = Math.abs(2 * row + windowHeight - height) <= 2 * windowHeight;
    const density = (rowSums[row + windowHeight] - rowSums[row]) / meanSum;
    uniformity = Math.min(uniformity, density + (isMiddle ? MIDDLE_GAP_ALLOWANCE : 0));
  }
  return uniformity;
}

/** Selects the run of bins with the greatest contrast to its margins (maximum subarray). */
function createBand(grid: EdgeGrid, top: number, bottom: number): Band {
  const height = bottom - top;
  const halfHeight = height >> 1;
  let band = {top, bottom, startBin: 0, endBin: 0, score: 0};
  let score = 0;
  let startBin = 0;
  grid.binSums.forEach((sums, bin) => {
    const inside =
      Math.min(sums[top + halfHeight] - sums[top], sums[bottom] - sums[bottom - halfHeight]) /
      halfHeight;
    const outside =
      Math.max(
        sums[top] - sums[top - MARGIN_ROW_COUNT],
        sums[bottom + MARGIN_ROW_COUNT] - sums[bottom],
      ) / MARGIN_ROW_COUNT;
    score += Math.max(0, inside - MARGIN_WEIGHT * outside) - MIN_BIN_CONTRAST;
    if (score <= 0) {
      score = 0;
      startBin = bin + 1;
    } else if (score > band.score) {
      band = {top, bottom, startBin, endBin: bin + 1, score};
    }
  });
  const aspectRatio = ((band.endBin - band.startBin) * BIN_WIDTH) / height;
  band.score *=
    Math.sqrt(height) *
    Math.min(FULL_UNIFORMITY, measureUniformity(grid, band)) ** 1.5 *
    Math.min(FULL_ASPECT_RATIO, aspectRatio) *
    Math.min(1, MAX_ASPECT_RATIO / aspectRatio);
  return band;
}

function measureOverlap(a: Band, b: Band): number {
  return (
    (Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top)) /
    (Math.max(a.bottom, b.bottom) - Math.min(a.top, b.top))
  );
}

/** Returns candidate lines, the most probable first. */
export function findTextLines(pyramid: ImagePyramid): TextLine[] {
  const scale = Math.max(1, Math.sqrt(pyramid[0].pixels.length / WORKING_PIXEL_COUNT));
  const levelIndex = Math.min(pyramid.length - 1, Math.floor(Math.log2(scale)));
  const image = downsampleImage(pyramid[levelIndex], scale / 2 ** levelIndex);
  const edges = findVerticalEdges(image);
  const slope = estimateSlope(edges, image.width, image.height);
  const grid = createEdgeGrid(edges, slope, image.width, image.height);
  const rowSums = combineBins(grid.binSums, 0, grid.rowCount);
  const bottoms = findBoundaryRows(rowSums, -1);

  function convertToLine({top, bottom, startBin, endBin}: Band): TextLine {
    const height = bottom - top;
    const getPoint = (x: number): LinePoint => ({
      x: x * scale,
      y: ((top + bottom) / 2 - grid.originRow + x * slope) * scale,
      // The digits cover the band's first and last rows only in part.
      height: (height - 0.5) * scale,
    });
    return {
      start: getPoint(
        Math.max(-BORDER_MARGIN * height, startBin * BIN_WIDTH - LEFT_MARGIN * height),
      ),
      end: getPoint(
        Math.min(image.width + BORDER_MARGIN * height, endBin * BIN_WIDTH + RIGHT_MARGIN * height),
      ),
    };
  }

  return findBoundaryRows(rowSums, 1)
    .flatMap(top =>
      bottoms
        .filter(bottom => bottom - top >= MIN_BAND_HEIGHT)
        .map(bottom => createBand(grid, top, bottom)),
    )
    .filter(band => band.score > 0)
    .sort((a, b) => b.score - a.score)
    .filter((band, index, bands) =>
      bands.slice(0, index).every(better => measureOverlap(band, better) < MAX_OVERLAP),
    )
    .map(convertToLine);
}
