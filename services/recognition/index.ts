import type {Polarity} from './contrast';
import type {DetectedGlyph} from './glyphDetection';
import {hasThreeDigitHours} from './layout';
import {createLineClassifier} from './lineClassifier';
import {readLine} from './lineReading';
import {findTextLines} from './localization';
import {assertValidImage, createImagePyramid, type LumaImage} from './lumaImage';
import {refineLine} from './refinement';
import type {TextLine} from './strip';

export type {LumaImage};

interface Attempt {
  line: TextLine;
  /** Estimated from the strip if absent. */
  polarity?: Polarity;
  /** The digits that earlier attempts detected on the same line. */
  observations?: DetectedGlyph[][];
}

const MIN_IMAGE_SIZE = 8;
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
  const classifyLine = createLineClassifier(pyramid);
  let minLineHeight = 0;
  for (let attempt = attempts.shift(); attempt; attempt = attempts.shift()) {
    const {line, observations = []} = attempt;
    const classified = line.start.height >= minLineHeight && classifyLine(line, attempt.polarity);
    if (!classified) {
      continue;
    }
    const timecode = readLine(classifyLine, classified, observations);
    if (timecode) {
      return timecode;
    }
    const {glyphs, polarity} = classified;
    if (observations.length === 0 && hasThreeDigitHours(glyphs)) {
      return null;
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
