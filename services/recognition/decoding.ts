// Decoding: combines the evidence for each digit, and accepts only a confident, valid timecode.
import type {DetectedGlyph} from './glyphDetection';

const VALID_DIGITS = /^([01]\d|2[0-3])[0-5]\d[0-5]\d\d\d$/;
/** The largest value of each digit at up to 60 fps. */
const MAX_DIGITS = [2, 9, 5, 9, 5, 9, 5, 9];
/** A finite prior: it resolves 0 against 8, but a clear 8 is never read as 0. */
const OUT_OF_RANGE_LOGIT = -3;
const MIN_PROBABILITY = 0.97;
const CORRELATION_EXPONENT = 0.5;

/** Returns the most probable digit, or '?' if its probability is below `MIN_PROBABILITY`. */
function decodeDigit(observations: DetectedGlyph[], maxDigit: number): string {
  // Attempts on one image are correlated, so their evidence is not simply added.
  const weight = observations.length ** -CORRELATION_EXPONENT;
  const odds = observations[0].logits.map((_logit, classIndex) =>
    Math.exp(
      observations.reduce(
        (sum, {logits}) => sum + logits[classIndex] * weight,
        classIndex > maxDigit && classIndex <= 9 ? OUT_OF_RANGE_LOGIT : 0,
      ),
    ),
  );
  const minOdds = MIN_PROBABILITY * odds.reduce((sum, value) => sum + value);
  const digit = odds.slice(0, 10).findIndex(value => value >= minOdds);
  return digit < 0 ? '?' : String(digit);
}

/**
 * Returns 'HHMMSSFF' with '?' for each uncertain digit. Each element of `observations` is the same
 * eight digits, as one attempt detected them; a glyph that several elements share counts once.
 */
export function decodeDigits(observations: DetectedGlyph[][]): string {
  return MAX_DIGITS.map((maxDigit, index) =>
    decodeDigit([...new Set(observations.map(digits => digits[index]))], maxDigit),
  ).join('');
}

/** Returns null unless every digit is certain, and the hours, minutes and seconds are in range. */
export function decodeTimecode(observations: DetectedGlyph[][]): string | null {
  const text = decodeDigits(observations);
  return VALID_DIGITS.test(text) ? text : null;
}
