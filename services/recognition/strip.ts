// Rectification: resamples a text line to an upright strip of fixed height.
import {clampValue} from '../../models';
import type {ImagePyramid} from './lumaImage';

/** A point on a text line's centre line and the digit height there, in image pixels. */
export interface LinePoint {
  x: number;
  y: number;
  height: number;
}

export interface TextLine {
  start: LinePoint;
  end: LinePoint;
}

export const STRIP_HEIGHT = 22;
export const STRIP_DIGIT_HEIGHT = 16;
export const STRIP_MARGIN = (STRIP_HEIGHT - STRIP_DIGIT_HEIGHT) / 2;
/** The value of a strip pixel that lies outside the image. */
export const OUTSIDE_IMAGE = 0;
/** The network's total horizontal stride. */
const COLUMN_MULTIPLE = 4;
export const NOMINAL_COLUMN_COUNT = 176;
const MIN_STRETCH = 0.8;
const MAX_STRETCH = 1.45;
/** In source pixels. A larger interval would let bilinear sampling skip a thin stroke. */
const MAX_SAMPLE_INTERVAL = 1.7;

/** Returns the line's length in strip rows. */
export function getStripLength({start, end}: TextLine): number {
  const meanHeight = (start.height + end.height) / 2;
  return (Math.hypot(end.x - start.x, end.y - start.y) / meanHeight) * STRIP_DIGIT_HEIGHT;
}

/** A short line is stretched, which resolves condensed digits at no more than the usual cost. */
export function getColumnCount(line: TextLine): number {
  const length = getStripLength(line);
  const stretch = clampValue(NOMINAL_COLUMN_COUNT / length, MIN_STRETCH, MAX_STRETCH);
  return Math.round((length * stretch) / COLUMN_MULTIPLE) * COLUMN_MULTIPLE;
}

/** `fraction` is 0 at the line's start and 1 at its end. */
export function interpolateLine({start, end}: TextLine, fraction: number): LinePoint {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    height: start.height + (end.height - start.height) * fraction,
  };
}

/** Returns the unit vector from the top of a digit to its bottom. */
export function getLineNormal({start, end}: TextLine): {x: number; y: number} {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  return {x: (start.y - end.y) / length, y: (end.x - start.x) / length};
}

/** Converts a position and a digit height on the strip of `line`, in strip rows, to image pixels. */
export function convertStripPoint(
  line: TextLine,
  x: number,
  rowOffset: number,
  height: number,
): LinePoint {
  const center = interpolateLine(line, x / getStripLength(line));
  const normal = getLineNormal(line);
  const scale = center.height / STRIP_DIGIT_HEIGHT;
  return {
    x: center.x + normal.x * rowOffset * scale,
    y: center.y + normal.y * rowOffset * scale,
    height: height * scale,
  };
}

/** Returns luma in [1, 255] or `OUTSIDE_IMAGE`, in column-major order. */
export function sampleStrip(pyramid: ImagePyramid, line: TextLine): Uint8Array {
  const reduction = (line.start.height + line.end.height) / 2 / STRIP_DIGIT_HEIGHT;
  const levelIndex = Math.max(
    0,
    Math.min(pyramid.length - 1, Math.ceil(Math.log2(reduction / MAX_SAMPLE_INTERVAL))),
  );
  const {pixels, width, height} = pyramid[levelIndex];
  const scale = 2 ** -levelIndex;
  const [maxX, maxY] = [width - 1, height - 1];
  const normal = getLineNormal(line);
  const columnCount = getColumnCount(line);
  const strip = new Uint8Array(columnCount * STRIP_HEIGHT);
  for (let column = 0, index = 0; column < columnCount; column++) {
    const center = interpolateLine(line, (column + 0.5) / columnCount);
    const stepX = (normal.x * center.height * scale) / STRIP_DIGIT_HEIGHT;
    const stepY = (normal.y * center.height * scale) / STRIP_DIGIT_HEIGHT;
    let x = center.x * scale - 0.5 - (stepX * (STRIP_HEIGHT - 1)) / 2;
    let y = center.y * scale - 0.5 - (stepY * (STRIP_HEIGHT - 1)) / 2;
    for (let row = 0; row < STRIP_HEIGHT; row++, index++, x += stepX, y += stepY) {
      if (x >= 0 && y >= 0 && x < maxX && y < maxY) {
        const fractionX = x - (x | 0);
        const offset = (y | 0) * width + (x | 0);
        const upperLeft = pixels[offset];
        const lowerLeft = pixels[offset + width];
        const upper = upperLeft + (pixels[offset + 1] - upperLeft) * fractionX;
        const lower = lowerLeft + (pixels[offset + width + 1] - lowerLeft) * fractionX;
        strip[index] = (upper + (lower - upper) * (y - (y | 0))) | 0 || 1;
      } else if (x > -1 && y > -1 && x < width && y < height) {
        strip[index] = pixels[(y | 0) * width + (x | 0)] || 1;
      }
    }
  }
  return strip;
}

/** Returns the fraction of `strip` up to its last pixel inside the image. */
export function getVisibleFraction(strip: Uint8Array): number {
  let length = strip.length;
  while (strip[length - 1] === OUTSIDE_IMAGE) {
    length--;
  }
  return length / strip.length;
}
