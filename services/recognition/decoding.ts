// Decoding: accepts eight digits only if they are laid out as a timecode and read with confidence.
import {OTHER_CLASS} from './glyphClasses';
import {isDigit, type DetectedGlyph} from './glyphDetection';

export const DIGIT_COUNT = 8;
const FIRST_FRAME_DIGIT_INDEX = 6;
const VALID_DIGITS = /^([01]\d|2[0-3])[0-5]\d[0-5]\d\d\d$/;
const MIN_CONFIDENCE = 0.8;
const MIN_PRESENCE = 0.5;
/** Distances between digit centres, in digit heights. */
const MAX_PITCH_WITHIN_FIELD = 1.7;
const MAX_PITCH_BETWEEN_FIELDS = 3.2;

/** Eight consecutive digits and their context. */
interface Candidate {
  digits: DetectedGlyph[];
  /** The mean height of the hour, minute and second digits. */
  height: number;
  /** From each digit to the next. Even indices are within a field. */
  gaps: {pitch: number; glyphCount: number}[];
  before?: DetectedGlyph;
  after?: DetectedGlyph;
}

function createCandidate(glyphs: DetectedGlyph[], digits: DetectedGlyph[]): Candidate {
  const indices = digits.map(digit => glyphs.indexOf(digit));
  const heightSum = digits
    .slice(0, FIRST_FRAME_DIGIT_INDEX)
    .reduce((sum, digit) => sum + digit.height, 0);
  return {
    digits,
    height: heightSum / FIRST_FRAME_DIGIT_INDEX,
    gaps: digits.slice(1).map((digit, index) => ({
      pitch: digit.column - digits[index].column,
      glyphCount: indices[index + 1] - indices[index] - 1,
    })),
    before: glyphs[indices[0] - 1],
    after: glyphs[indices[DIGIT_COUNT - 1] + 1],
  };
}

/** Requires four pairs of one height, except for the frames, with at most a separator between. */
function hasTimecodeLayout({digits, height, gaps}: Candidate): boolean {
  return (
    digits.every((digit, index) => {
      const minRatio = index < FIRST_FRAME_DIGIT_INDEX ? 0.75 : 0.4;
      return digit.height > height * minRatio && digit.height < height * 1.3;
    }) &&
    gaps.every(({pitch, glyphCount}, index) =>
      index % 2 === 0
        ? pitch < MAX_PITCH_WITHIN_FIELD * height && glyphCount === 0
        : pitch < MAX_PITCH_BETWEEN_FIELDS * height && glyphCount <= 1,
    )
  );
}

function isPartOfLongerNumber({digits, gaps, before, after}: Candidate): boolean {
  const maxPitch = 1.25 * Math.max(gaps[0].pitch, gaps[2].pitch, gaps[4].pitch);
  const isContinuation = (digit: DetectedGlyph, neighbor?: DetectedGlyph): boolean =>
    neighbor !== undefined &&
    isDigit(neighbor) &&
    Math.abs(neighbor.column - digit.column) < maxPitch &&
    neighbor.height > 0.8 * digit.height;
  return isContinuation(digits[0], before) || isContinuation(digits[DIGIT_COUNT - 1], after);
}

/** Detects a six-digit clock that is followed by a label, such as "12:34:56 25 fps". */
function endsWithLabel({digits, gaps, after}: Candidate): boolean {
  const [secondsGap, framesGap] = [gaps[3], gaps[5]];
  return (
    after?.classIndex === OTHER_CLASS &&
    framesGap.glyphCount < secondsGap.glyphCount &&
    after.column - digits[DIGIT_COUNT - 1].column < 1.1 * framesGap.pitch
  );
}

/** Returns 'HHMMSSFF', or null unless exactly one run of digits in `glyphs` is a timecode. */
export function decodeTimecode(allGlyphs: DetectedGlyph[]): string | null {
  const glyphs = allGlyphs.filter(glyph => glyph.presence >= MIN_PRESENCE);
  const digits = glyphs.filter(isDigit);
  const candidates = digits
    .slice(DIGIT_COUNT - 1)
    .map((_digit, index) => createCandidate(glyphs, digits.slice(index, index + DIGIT_COUNT)))
    .filter(
      candidate =>
        hasTimecodeLayout(candidate) &&
        !isPartOfLongerNumber(candidate) &&
        !endsWithLabel(candidate),
    );
  if (
    candidates.length !== 1 ||
    candidates[0].digits.some(digit => digit.confidence < MIN_CONFIDENCE)
  ) {
    return null;
  }
  const text = candidates[0].digits.map(digit => digit.classIndex).join('');
  return VALID_DIGITS.test(text) ? text : null;
}
