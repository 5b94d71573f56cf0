// Rectifies, normalizes and classifies the lines of one image, within a run-time budget.
import {normalizeContrast, type Polarity} from './contrast';
import {suppressGlow} from './glow';
import {detectGlyphs, type DetectedGlyph} from './glyphDetection';
import type {ImagePyramid} from './lumaImage';
import {estimatePolarity} from './polarity';
import {
  getColumnCount,
  getStripLength,
  getVisibleFraction,
  NOMINAL_COLUMN_COUNT,
  sampleStrip,
  type TextLine,
} from './strip';

export interface ClassifiedLine {
  line: TextLine;
  polarity: Polarity;
  glyphs: DetectedGlyph[];
  /** The distance at which the line ends or leaves the image, in strip rows. */
  visibleLength: number;
}

/** Estimates `polarity` if it is absent. Returns null if `line` exceeds the remaining budget. */
export type LineClassifier = (line: TextLine, polarity?: Polarity) => ClassifiedLine | null;

/** Bounds the run time, which is proportional to the columns of all strips. */
const MAX_COLUMN_COUNT = 3.2 * NOMINAL_COLUMN_COUNT;

export function createLineClassifier(pyramid: ImagePyramid): LineClassifier {
  let remainingColumnCount = MAX_COLUMN_COUNT;
  return (line, knownPolarity) => {
    if (getColumnCount(line) > remainingColumnCount) {
      return null;
    }
    remainingColumnCount -= getColumnCount(line);
    const strip = sampleStrip(pyramid, line);
    const polarity = knownPolarity ?? estimatePolarity(strip);
    // A first attempt omits glow suppression, which few images need and which weakens dim digits.
    const corrected = knownPolarity === 1 ? suppressGlow(strip) : strip;
    const glyphs = detectGlyphs(normalizeContrast(corrected, polarity), getStripLength(line));
    return {
      line,
      polarity,
      glyphs,
      visibleLength: getStripLength(line) * getVisibleFraction(strip),
    };
  };
}
