import type {FrameRate} from '../../models';
import {wrapUnsigned} from './frameCount';
import {getRateProperties} from './frameRate';

const FIELD_TEXT = Array.from({length: 60}, (_, value) => String(value).padStart(2, '0'));
const COLON_FIELD_TEXT = FIELD_TEXT.map(text => `:${text}`);
const SEMICOLON_FIELD_TEXT = FIELD_TEXT.map(text => `;${text}`);

/** Returns the frame's position among all labels of a day, dropped ones included. `frameIndex` wraps. */
export function getLabelIndex(frameIndex: number, frameRate: FrameRate): number {
  'worklet';
  if (!Number.isInteger(frameIndex)) {
    throw new RangeError(`frameIndex must be a finite integer, received ${frameIndex}`);
  }
  const {nominalRate, droppedLabelCount, isDropFrame, framesPerDay} = getRateProperties(frameRate);
  let labelIndex = wrapUnsigned(frameIndex, framesPerDay);
  if (isDropFrame) {
    const framesPerShortMinute = nominalRate * 60 - droppedLabelCount;
    const framesPerTenMinutes = framesPerShortMinute * 10 + droppedLabelCount;
    // `| 0` truncates toward zero, so the first labels of a tenth minute count no short minute.
    const shortMinuteCount =
      9 * ((labelIndex / framesPerTenMinutes) | 0) +
      ((((labelIndex % framesPerTenMinutes) - droppedLabelCount) / framesPerShortMinute) | 0);
    labelIndex += shortMinuteCount * droppedLabelCount;
  }
  return labelIndex;
}

/** Returns `HH:MM:SS:FF`, or `HH:MM:SS;FF` in drop-frame. `frameIndex` wraps modulo one day. */
export function formatTimecode(frameIndex: number, frameRate: FrameRate): string {
  'worklet';
  const {nominalRate, isDropFrame} = getRateProperties(frameRate);
  const labelIndex = getLabelIndex(frameIndex, frameRate);
  const totalSeconds = (labelIndex / nominalRate) | 0;
  return (
    FIELD_TEXT[(totalSeconds / 3600) | 0] +
    COLON_FIELD_TEXT[((totalSeconds / 60) | 0) % 60] +
    COLON_FIELD_TEXT[totalSeconds % 60] +
    (isDropFrame ? SEMICOLON_FIELD_TEXT : COLON_FIELD_TEXT)[labelIndex % nominalRate]
  );
}

/** Returns a signed difference, rounded to whole frames: `+01:00:00:00`. */
export function formatOffset(frameCount: number, frameRate: FrameRate): string {
  const roundedCount = Math.round(frameCount);
  return (roundedCount < 0 ? '−' : '+') + formatTimecode(Math.abs(roundedCount), frameRate);
}

const UNSEPARATED_FIELDS = /^(\d\d)(\d\d)(\d\d)(\d\d)$/;
const SEPARATED_FIELDS = new RegExp(
  `^${Array(4).fill('(\\d{1,2})').join('(?:\\s*[:;.,]\\s*|\\s+)')}$`,
);

function matchFields(text: string): RegExpExecArray | null {
  return UNSEPARATED_FIELDS.exec(text) ?? SEPARATED_FIELDS.exec(text);
}

/**
 * Parses four fields separated by `:`, `;`, `.`, `,` or spaces, or eight digits. Returns null when
 * `text` is malformed or the label does not exist at `frameRate`.
 */
export function parseTimecode(text: string, frameRate: FrameRate): number | null {
  // Hermes calls into the platform for `normalize`, which camera reads do not need.
  const match = matchFields(text) ?? matchFields(text.normalize('NFKC').trim());
  if (!match) {
    return null;
  }
  const {nominalRate, droppedLabelCount} = getRateProperties(frameRate);
  const hours = Number(match[1]);
  const minutes = Number(match[2]);
  const seconds = Number(match[3]);
  const frames = Number(match[4]);
  const isDroppedLabel = minutes % 10 !== 0 && seconds === 0 && frames < droppedLabelCount;
  if (hours > 23 || minutes > 59 || seconds > 59 || frames >= nominalRate || isDroppedLabel) {
    return null;
  }
  const totalMinutes = hours * 60 + minutes;
  const shortMinuteCount = totalMinutes - Math.floor(totalMinutes / 10);
  return (
    (totalMinutes * 60 + seconds) * nominalRate + frames - shortMinuteCount * droppedLabelCount
  );
}
