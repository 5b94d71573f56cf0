// Refinement: fits a line to the digits of a first pass, which corrects scale and perspective.
import {isDigit, type DetectedGlyph} from './glyphDetection';
import {DIGIT_COUNT} from './layout';
import {convertStripPoint, type LinePoint, type TextLine} from './strip';

const MIN_DIGIT_COUNT = 4;
const MIN_DIGIT_FRACTION = 0.4;
/** From the centre of an outer digit to the end of the line, in digit heights. */
const END_MARGIN = 1.5;
/** Smaller digits are frame digits or labels, and are excluded from the fit. */
const MIN_HEIGHT_RATIO = 0.86;

function getMedian(values: number[]): number {
  return Float64Array.from(values).sort()[values.length >> 1];
}

/** Returns the Theil-Sen regression of a glyph property on `x`. */
function fitProperty(
  digits: DetectedGlyph[],
  property: 'rowOffset' | 'height',
): (stripX: number) => number {
  const slope = getMedian(
    digits.flatMap((a, index) =>
      digits.slice(index + 1).map(b => (b[property] - a[property]) / (b.x - a.x)),
    ),
  );
  const intercept = getMedian(digits.map(digit => digit[property] - slope * digit.x));
  return stripX => intercept + slope * stripX;
}

/** Returns null if `glyphs`, which were detected on `line`, include too few digits. */
export function refineLine(line: TextLine, glyphs: DetectedGlyph[]): TextLine | null {
  const digits = glyphs.filter(isDigit);
  const medianHeight = getMedian(digits.map(digit => digit.height));
  const tallDigits = digits.filter(digit => digit.height > medianHeight * MIN_HEIGHT_RATIO);
  if (tallDigits.length < MIN_DIGIT_COUNT || digits.length < glyphs.length * MIN_DIGIT_FRACTION) {
    return null;
  }
  const getRowOffset = fitProperty(tallDigits, 'rowOffset');
  const getHeight = fitProperty(tallDigits, 'height');
  function getPoint(stripX: number): LinePoint {
    const fittedHeight = Math.min(
      Math.max(getHeight(stripX), medianHeight * 0.85),
      medianHeight * 1.15,
    );
    return convertStripPoint(line, stripX, getRowOffset(stripX), fittedHeight);
  }
  // Each missing digit may lie beyond either end.
  const margin = medianHeight * (END_MARGIN + Math.max(0, DIGIT_COUNT - digits.length));
  // A label next to the last digit stays on the line, because the layout rules depend on it.
  const lastX = digits[digits.length - 1].x;
  const label = glyphs.find(({x}) => x > lastX && x < lastX + margin + medianHeight / 2);
  return {
    start: getPoint(digits[0].x - margin),
    end: getPoint(Math.max(lastX + margin, label ? label.x + medianHeight : 0)),
  };
}
