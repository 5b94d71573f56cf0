// Magnification: classifies one field on a short strip of its own. Small or narrow digits get the
// network's full resolution, at less than a third of the cost of a whole line.
import {SEPARATOR_CLASS} from './glyphClasses';
import {isDigit, type DetectedGlyph} from './glyphDetection';
import {FIRST_FRAME_DIGIT_INDEX} from './layout';
import type {ClassifiedLine, LineClassifier} from './lineClassifier';
import {convertStripPoint, STRIP_DIGIT_HEIGHT} from './strip';

/** A pair of digits on a line's strip. Lengths are as in `DetectedGlyph`. */
export interface Field {
  firstX: number;
  lastX: number;
  rowOffset: number;
  height: number;
}

/** From the centre of a digit to the end of the field's strip, in digit heights. */
const FIELD_MARGIN = 0.7;
/** Glyphs farther than this from the field, in digit heights, lack context and are discarded. */
const POSITION_TOLERANCE = 0.25;
const MAX_SMALL_HEIGHT_RATIO = 0.9;
/** Distances between the frame digits' centres, in heights of the seconds digits. */
const TYPICAL_FRAME_PITCH = 0.55;
const MAX_FRAME_PITCH = 1.1;

export function createField(first: DetectedGlyph, last: DetectedGlyph): Field {
  return {
    firstX: first.x,
    lastX: last.x,
    rowOffset: (first.rowOffset + last.rowOffset) / 2,
    height: (first.height + last.height) / 2,
  };
}

/** Locates frame digits that may be too small to be resolved: small glyphs after the sixth digit. */
export function findSmallFrameField(glyphs: DetectedGlyph[]): Field | null {
  const sixthDigit = glyphs.filter(isDigit)[FIRST_FRAME_DIGIT_INDEX - 1];
  if (!sixthDigit) {
    return null;
  }
  const [first, second] = glyphs.filter(
    ({x, classIndex}) => x > sixthDigit.x && classIndex !== SEPARATOR_CLASS,
  );
  if (!first || first.height > MAX_SMALL_HEIGHT_RATIO * sixthDigit.height) {
    return null;
  }
  if (second && second.x - first.x < MAX_FRAME_PITCH * sixthDigit.height) {
    return createField(first, second);
  }
  // A single glyph can be either digit, or both merged.
  const pitch = TYPICAL_FRAME_PITCH * sixthDigit.height;
  return {
    ...createField(first, first),
    firstX: Math.max(first.x - pitch, (first.x + sixthDigit.x) / 2),
    lastX: first.x + pitch,
  };
}

/** Returns `source` with the glyphs within `field` classified again, if the budget allows. */
export function magnifyField(
  classifyLine: LineClassifier,
  source: ClassifiedLine,
  {firstX, lastX, rowOffset, height}: Field,
): ClassifiedLine {
  const startX = firstX - FIELD_MARGIN * height;
  const [start, end] = [startX, lastX + FIELD_MARGIN * height].map(x =>
    convertStripPoint(source.line, x, rowOffset, height),
  );
  const scale = height / STRIP_DIGIT_HEIGHT;
  const magnified = classifyLine({start, end}, source.polarity);
  if (!magnified) {
    return source;
  }
  const isInField = ({x}: DetectedGlyph): boolean =>
    x > firstX - POSITION_TOLERANCE * height && x < lastX + POSITION_TOLERANCE * height;
  const glyphs = magnified.glyphs
    .map(glyph => ({
      ...glyph,
      x: startX + glyph.x * scale,
      rowOffset: rowOffset + glyph.rowOffset * scale,
      height: glyph.height * scale,
    }))
    .filter(isInField)
    .concat(source.glyphs.filter(glyph => !isInField(glyph)))
    .sort((a, b) => a.x - b.x);
  return {...source, glyphs};
}
