import {normalizeContrast, type Polarity} from './contrast';
import {decodeTimecode} from './decoding';
import {detectGlyphs} from './glyphDetection';
import {findTextLines} from './localization';
import {assertValidImage, createImagePyramid, type LumaImage} from './lumaImage';
import {estimatePolarity} from './polarity';
import {refineLine} from './refinement';
import {getColumnCount, sampleStrip, type TextLine} from './strip';

export type {LumaImage};

interface Attempt {
  line: TextLine;
  polarity?: Polarity;
  isRefined?: boolean;
}

const MIN_IMAGE_SIZE = 8;
/** Bounds the run time: the total of strip columns over all attempts. A timecode has about 150. */
const MAX_COLUMN_COUNT = 520;

/** Returns the timecode in `image` as 'HHMMSSFF', or null unless all eight digits are legible. */
export function recognizeTimecodeDigits(image: LumaImage): string | null {
  assertValidImage(image);
  if (Math.min(image.width, image.height) < MIN_IMAGE_SIZE) {
    return null;
  }
  const pyramid = createImagePyramid(image);
  const attempts: Attempt[] = findTextLines(pyramid).map(line => ({line}));
  let columnCount = 0;
  for (let attempt = attempts.shift(); attempt; attempt = attempts.shift()) {
    const {line, isRefined} = attempt;
    columnCount += getColumnCount(line);
    if (columnCount > MAX_COLUMN_COUNT) {
      break;
    }
    const strip = sampleStrip(pyramid, line);
    const polarity = attempt.polarity ?? estimatePolarity(strip);
    const glyphs = detectGlyphs(normalizeContrast(strip, polarity));
    const digits = decodeTimecode(glyphs);
    if (digits) {
      return digits;
    }
    const refinedLine = isRefined ? null : refineLine(line, glyphs);
    if (refinedLine) {
      attempts.unshift({line: refinedLine, polarity, isRefined: true});
    } else if (!attempt.polarity) {
      attempts.splice(1, 0, {line, polarity: polarity === 1 ? -1 : 1});
    }
  }
  return null;
}
