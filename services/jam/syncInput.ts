// The rules for what is typed in Sync tools.
import {type FrameRate, parseDecimal} from '../../models';
import {convertFramesToOffsetMs} from '../clock';
import {DAY_MS, getRateProperties, HOUR_MS, parseTimecode} from '../timecode';

export const OFFSET_UNITS = ['frames', 'seconds', 'hours'] as const;
export type OffsetUnit = (typeof OFFSET_UNITS)[number];

type ParseResult<Value, ErrorCode> =
  {value: Value; error?: undefined} | {value?: undefined; error: ErrorCode};

/** Matches `3,600` and `3.600`, and captures the separator. */
const GROUPED_THOUSANDS = /^\D*[1-9]\d{0,2}([.,])\d{3}\s*$/;
const MAX_FRAME_OFFSET_MS = 10_000;

function getUnitMs(unit: OffsetUnit, frameRate: FrameRate): number {
  return {frames: convertFramesToOffsetMs(1, frameRate), seconds: 1000, hours: HOUR_MS}[unit];
}

/**
 * Returns whole milliseconds. Either decimal separator is accepted, except where the one that is not
 * the user's `decimalSeparator` could also group thousands.
 */
export function parseOffsetMs(
  text: string,
  unit: OffsetUnit,
  frameRate: FrameRate,
  decimalSeparator: string,
): ParseResult<number, 'notANumber' | 'ambiguous' | 'outOfRange'> {
  const amount = text.trim() === '' ? 0 : parseDecimal(text);
  if (amount === null) {
    return {error: 'notANumber'};
  }
  if ((GROUPED_THOUSANDS.exec(text)?.[1] ?? decimalSeparator) !== decimalSeparator) {
    return {error: 'ambiguous'};
  }
  const offsetMs = Math.round(amount * getUnitMs(unit, frameRate));
  return Math.abs(offsetMs) < DAY_MS ? {value: offsetMs} : {error: 'outOfRange'};
}

/** Returns the most natural amount and unit that `parseOffsetMs` turns back into `offsetMs`. */
export function describeOffset(
  offsetMs: number,
  frameRate: FrameRate,
): {amount: number; unit: OffsetUnit} {
  if (offsetMs === 0) {
    return {amount: 0, unit: 'frames'};
  }
  if (offsetMs % (HOUR_MS / 4) === 0) {
    return {amount: offsetMs / HOUR_MS, unit: 'hours'};
  }
  const frameMs = getUnitMs('frames', frameRate);
  const frameCount = Math.round(offsetMs / frameMs);
  const isFrameCount =
    offsetMs % 1000 !== 0 &&
    Math.abs(offsetMs) < MAX_FRAME_OFFSET_MS &&
    Math.round(frameCount * frameMs) === offsetMs;
  return isFrameCount
    ? {amount: frameCount, unit: 'frames'}
    : {amount: offsetMs / 1000, unit: 'seconds'};
}

/** Returns 8 upper-case hexadecimal digits. Letter case, spaces and separators are ignored. */
export function parseUserBitsInput(text: string): ParseResult<string, 'notHex' | 'wrongLength'> {
  const digits = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^\s*0X|[\s:;.,/_\-–—]/g, '');
  if (/[^0-9A-F]/.test(digits)) {
    return {error: 'notHex'};
  }
  return digits.length === 8 ? {value: digits} : {error: 'wrongLength'};
}

/** Returns the digits in pairs, as cameras show them: `27 01 07 A1`. */
export function formatUserBits(userBits: string): string {
  return userBits.replace(/..(?!$)/g, '$& ');
}

/** Returns the frame index, or the reason why `parseTimecode` rejects `text`. */
export function parseTypedTimecode(
  text: string,
  frameRate: FrameRate,
): ParseResult<number, 'malformed' | 'frameOutOfRange' | 'droppedLabel'> {
  const frameIndex = parseTimecode(text, frameRate);
  if (frameIndex !== null) {
    return {value: frameIndex};
  }
  const labelIndex = parseTimecode(text, '60');
  if (labelIndex === null) {
    return {error: 'malformed'};
  }
  const isFrameInRange = labelIndex % 60 < getRateProperties(frameRate).nominalRate;
  return {error: isFrameInRange ? 'droppedLabel' : 'frameOutOfRange'};
}
