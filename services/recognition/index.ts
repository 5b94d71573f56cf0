import {normalizeContrast, type Polarity} from './contrast';
import {decodeTimecode} from './decoding';
import {detectGlyphs, type DetectedGlyph} from './glyphDetection';
import {selectTimecodeDigits} from './layout';
import {findTextLines} from './localization';
import {assertValidImage, createImagePyramid, type LumaImage} from './lumaImage';
import {estimatePolarity} from './polarity';
import {refineLine} from './refinement';
import {
  getColumnCount,
  getStripLength,
  NOMINAL_COLUMN_COUNT,
  sampleStrip,
  type TextLine,
} from './strip';

export type {LumaImage};

interface Attempt {
  line: TextLine;
  /** Estimated from the strip if absent. */
  polarity?: Polarity;
  /** The digits that earlier attempts detected on the same line. */
  observations?: DetectedGlyph[][];
}

const MIN_IMAGE_SIZE = 8;
/** Bounds the run time, which is proportional to the strip columns of all attempts. */
const MAX_COLUMN_COUNT = 3.2 * NOMINAL_COLUMN_COUNT;
/** Beside a line of digits, a much smaller line holds user bits or a date, not the timecode. */
const MIN_LINE_HEIGHT_RATIO = 0.7;

/**
 * Returns the timecode in `image` as 'HHMMSSFF', or null unless all eight digits are legible.
 * Hours, minutes and seconds are in range; the frames are not checked against a frame rate.
 */
export function recognizeTimecodeDigits(image: LumaImage): string | null {
  assertValidImage(image);
  if (Math.min(image.width, image.height) < MIN_IMAGE_SIZE) {
    return null;
  }
  const pyramid = createImagePyramid(image);
  const attempts: Attempt[] = findTextLines(pyramid).map(line => ({line}));
  let remainingColumnCount = MAX_COLUMN_COUNT;
  let minLineHeight = 0;
  for (let attempt = attempts.shift(); attempt; attempt = attempts.shift()) {
    const {line, observations = []} = attempt;
    if (getColumnCount(line) > remainingColumnCount || line.start.height < minLineHeight) {
      continue;
    }
    remainingColumnCount -= getColumnCount(line);
    const strip = sampleStrip(pyramid, line);
    const polarity = attempt.polarity ?? estimatePolarity(strip);
    const glyphs = detectGlyphs(normalizeContrast(strip, polarity), getStripLength(line));
    const digits = selectTimecodeDigits(glyphs);
    if (digits) {
      observations.push(digits);
      const timecode = decodeTimecode(observations);
      if (timecode) {
        return timecode;
      }
    }
    const refinedLine = refineLine(line, glyphs);
    if (refinedLine) {
      minLineHeight = refinedLine.start.height * MIN_LINE_HEIGHT_RATIO;
      attempts.unshift({line: refinedLine, polarity, observations});
    } else if (!attempt.polarity) {
      // A wrong line is more common than a wrong polarity, so the next line is tried first.
      attempts.splice(1, 0, {line, polarity: polarity === 1 ? -1 : 1});
    }
  }
  return null;
}
