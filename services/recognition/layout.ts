// Layout: selects the eight digits that are arranged as a timecode.
import {OTHER_CLASS, SEPARATOR_CLASS} from './glyphClasses';
import {isDigit, type DetectedGlyph} from './glyphDetection';

export const DIGIT_COUNT = 8;
export const FIRST_FRAME_DIGIT_INDEX = 6;

const MIN_PRESENCE = 0.5;
/** Distances between digit centres, in digit heights. */
const MAX_PITCH_WITHIN_FIELD = 1.7;
const MAX_PITCH_BETWEEN_FIELDS = 3.2;
const MAX_UNSEPARATED_RATIO = 0.8;
/** A label's digit is closer to the letter before it than to the hours, by at least this ratio. */
const MAX_LABEL_PITCH_RATIO = 0.8;
/** The blank length after small frame digits that excludes a label, in their own heights. */
const MIN_TRAILING_LENGTH = 1.5;
const FRAME_RATE_LABELS = [23, 24, 25, 29, 30, 48, 50, 59, 60];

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

/** Returns the glyph before `glyphs[index]`, unless it is the end of a label such as "TC1". */
function findPrecedingGlyph(glyphs: DetectedGlyph[], index: number): DetectedGlyph | undefined {
  const [letter, previous] = [glyphs[index - 2], glyphs[index - 1]];
  const isLabelDigit =
    letter?.classIndex === OTHER_CLASS &&
    isDigit(previous) &&
    previous.x - letter.x < MAX_LABEL_PITCH_RATIO * (glyphs[index].x - previous.x);
  return isLabelDigit ? undefined : previous;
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
      pitch: digit.x - digits[index].x,
      glyphCount: indices[index + 1] - indices[index] - 1,
    })),
    before: findPrecedingGlyph(glyphs, indices[0]),
    after: glyphs[indices[DIGIT_COUNT - 1] + 1],
  };
}

/** Requires four pairs of one height, except for the frames, with at most a separator between. */
function hasTimecodeLayout({digits, height, gaps}: Candidate): boolean {
  const maxFieldGap = Math.max(gaps[1].pitch, gaps[3].pitch, gaps[5].pitch);
  return (
    digits.every((digit, index) => {
      const minRatio = index < FIRST_FRAME_DIGIT_INDEX ? 0.75 : 0.4;
      return digit.height > height * minRatio && digit.height < height * 1.3;
    }) &&
    gaps.every(({pitch, glyphCount}, index) =>
      index % 2 === 0
        ? pitch < Math.min(MAX_PITCH_WITHIN_FIELD * height, maxFieldGap + 0.55 * height) &&
          glyphCount === 0
        : pitch < MAX_PITCH_BETWEEN_FIELDS * height && glyphCount <= 1,
    )
  );
}

/** Rejects other groupings, such as the date 2019-01-07 or a label's digit before 1:45:20:11. */
function hasRegularFields({digits, height, gaps}: Candidate): boolean {
  const [hoursGap, minutesGap] = [gaps[1], gaps[3]];
  // A seven-segment 1 lies to the right of its cell's centre, so its pitch can be larger.
  const tolerance = height * (digits[1].classIndex === 1 ? 0.6 : 0.38);
  return (
    gaps[0].pitch < Math.max(gaps[2].pitch, gaps[4].pitch) + tolerance &&
    !(
      hoursGap.glyphCount < minutesGap.glyphCount &&
      hoursGap.pitch < MAX_UNSEPARATED_RATIO * minutesGap.pitch
    )
  );
}

function isContinuation(
  gaps: Candidate['gaps'],
  digit: DetectedGlyph,
  neighbor?: DetectedGlyph,
): boolean {
  const maxPitch =
    1.4 * Math.max(...gaps.filter((_gap, index) => index % 2 === 0).map(gap => gap.pitch));
  return (
    neighbor !== undefined &&
    isDigit(neighbor) &&
    Math.abs(neighbor.x - digit.x) < maxPitch &&
    neighbor.height > 0.8 * digit.height
  );
}

function isPartOfLongerNumber({digits, gaps, before, after}: Candidate): boolean {
  // A separator before the hours, with none before the frames, means that the fields are shifted.
  const isShifted =
    before?.classIndex === SEPARATOR_CLASS && gaps[5].glyphCount < gaps[1].glyphCount;
  return (
    isShifted ||
    isContinuation(gaps, digits[0], before) ||
    isContinuation(gaps, digits[DIGIT_COUNT - 1], after)
  );
}

/** Detects a six-digit clock that is followed by a label, such as "12:34:56 25 fps". */
function endsWithLabel({digits, height, gaps, after}: Candidate, visibleLength: number): boolean {
  const [tens, units] = digits.slice(FIRST_FRAME_DIGIT_INDEX);
  const [secondsGap, framesGap] = [gaps[3], gaps[5]];
  const isSmall = units.height < 0.8 * height;
  // The rest of the label can lie beyond the end of the strip or the image border.
  const mayContinue = after
    ? after.x - units.x < 1.1 * framesGap.pitch
    : isSmall && visibleLength - units.x < MIN_TRAILING_LENGTH * units.height;
  return (
    FRAME_RATE_LABELS.includes(10 * tens.classIndex + units.classIndex) &&
    framesGap.glyphCount === 0 &&
    (secondsGap.glyphCount > 0 || isSmall) &&
    mayContinue
  );
}

/** In "10:20:30:12 25", the run that ends with 25 has fewer separators or smaller last digits. */
function isExtendedByLabel(first: Candidate, other: Candidate): boolean {
  return (
    other.gaps[5].glyphCount < first.gaps[5].glyphCount ||
    other.digits[DIGIT_COUNT - 1].height < 0.8 * first.height
  );
}

function findCandidates(allGlyphs: DetectedGlyph[]): Candidate[] {
  const glyphs = allGlyphs.filter(glyph => glyph.presence >= MIN_PRESENCE);
  const digits = glyphs.filter(isDigit);
  return digits
    .slice(DIGIT_COUNT - 1)
    .map((_digit, index) => createCandidate(glyphs, digits.slice(index, index + DIGIT_COUNT)))
    .filter(candidate => hasTimecodeLayout(candidate) && hasRegularFields(candidate));
}

/** Detects a number such as 110:20:30:12, which looks like a timecode if its first digit is missed. */
export function hasThreeDigitHours(glyphs: DetectedGlyph[]): boolean {
  return findCandidates(glyphs).some(
    ({digits, gaps, before}) => gaps[1].glyphCount > 0 && isContinuation(gaps, digits[0], before),
  );
}

/** Returns null unless exactly one run of digits in `glyphs` has the layout of a timecode. */
export function selectTimecodeDigits(
  glyphs: DetectedGlyph[],
  visibleLength: number,
): DetectedGlyph[] | null {
  const [first, ...others] = findCandidates(glyphs).filter(
    candidate => !isPartOfLongerNumber(candidate) && !endsWithLabel(candidate, visibleLength),
  );
  return first && others.every(other => isExtendedByLabel(first, other)) ? first.digits : null;
}
