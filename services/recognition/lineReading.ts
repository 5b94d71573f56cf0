// One attempt on a line: layout and decoding, with magnification where either fails.
import {decodeDigits, decodeTimecode} from './decoding';
import type {DetectedGlyph} from './glyphDetection';
import {selectTimecodeDigits} from './layout';
import type {ClassifiedLine, LineClassifier} from './lineClassifier';
import {createField, findSmallFrameField, magnifyField, type Field} from './magnification';

const FIELD_START_INDICES = [0, 2, 4, 6];
/** With more uncertain fields, the line itself is probably inaccurate and is refined instead. */
const MAX_MAGNIFIED_FIELD_COUNT = 2;

function findUncertainFields(digits: DetectedGlyph[], text: string): Field[] {
  return FIELD_START_INDICES.filter(index => text.slice(index, index + 2).includes('?')).map(
    index => createField(digits[index], digits[index + 1]),
  );
}

/** Appends the line's timecode digits, if any, to `observations`. Returns 'HHMMSSFF' or null. */
export function readLine(
  classifyLine: LineClassifier,
  classified: ClassifiedLine,
  observations: DetectedGlyph[][],
): string | null {
  function addObservation({glyphs, visibleLength}: ClassifiedLine): DetectedGlyph[] | null {
    const digits = selectTimecodeDigits(glyphs, visibleLength);
    if (digits) {
      observations.push(digits);
    }
    return digits;
  }

  const digits = addObservation(classified);
  const fields = digits
    ? findUncertainFields(digits, decodeDigits(observations))
    : [findSmallFrameField(classified.glyphs)].filter(field => field !== null);
  const finalDigits =
    fields.length > 0 && fields.length <= MAX_MAGNIFIED_FIELD_COUNT
      ? addObservation(
          fields.reduce((source, field) => magnifyField(classifyLine, source, field), classified),
        )
      : digits;
  return finalDigits && decodeTimecode(observations);
}
