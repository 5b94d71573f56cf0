// Refinement: fits a line to the digits of a first pass, which corrects scale and perspective.
import {DIGIT_COUNT} from './decoding';
import {isDigit, type DetectedGlyph} from './glyphDetection';
import {
  getColumnCount,
  getLineNormal,
  interpolateLine,
  STRIP_DIGIT_HEIGHT,
  type LinePoint,
  type TextLine,
} from './strip';

const MIN_DIGIT_COUNT = 3;
/** Smaller digits are frame digits or labels, and are excluded from the fit. */
const MIN_HEIGHT_RATIO = 0.86;

function getMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1];
}

/** Returns the Theil-Sen regression of a glyph property on the column. */
function fitProperty(
  digits: DetectedGlyph[],
  property: 'rowOffset' | 'height',
): (column: number) => number {
  const slope = getMedian(
    digits.flatMap((a, index) =>
      digits.slice(index + 1).map(b => (b[property] - a[property]) / (b.column - a.column)),
    ),
  );
  const intercept = getMedian(digits.map(digit => digit[property] - slope * digit.column));
  return column => intercept + slope * column;
}

/** Returns null if `glyphs`, which were detected on `line`, include too few digits. */
export function refineLine(line: TextLine, glyphs: DetectedGlyph[]): TextLine | null {
  const digits = glyphs.filter(isDigit);
  const medianHeight = getMedian(digits.map(digit => digit.height));
  const tallDigits = digits.filter(digit => digit.height > medianHeight * MIN_HEIGHT_RATIO);
  if (tallDigits.length < MIN_DIGIT_COUNT) {
    return null;
  }
  const getRowOffset = fitProperty(tallDigits, 'rowOffset');
  const getHeight = fitProperty(tallDigits, 'height');
  const normal = getLineNormal(line);
  function getPoint(column: number): LinePoint {
    const {x, y, height} = interpolateLine(line, column / getColumnCount(line));
    const scale = height / STRIP_DIGIT_HEIGHT;
    const offset = getRowOffset(column) * scale;
    const fittedHeight = Math.min(
      Math.max(getHeight(column), medianHeight * 0.85),
      medianHeight * 1.15,
    );
    return {x: x + normal.x * offset, y: y + normal.y * offset, height: fittedHeight * scale};
  }
  // Each missing digit may lie beyond either end.
  const margin = medianHeight * (1.5 + Math.max(0, DIGIT_COUNT - digits.length));
  return {
    start: getPoint(digits[0].column - margin),
    end: getPoint(digits[digits.length - 1].column + margin),
  };
}
