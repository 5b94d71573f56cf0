// The 80-bit LTC frame of SMPTE ST 12-1, as 10 bytes that are each sent least significant bit first.
// Bytes 0-7 hold a timecode digit and its flags in the low nibble, from frame units up to hour tens,
// and binary groups 1-8 (the user bits) in the high nibble. Bytes 8 and 9 are the sync word.
import type {FrameRate} from '../../models';
import {getLabelIndex, getRateProperties, parseTimecode} from '../timecode';

export const BYTES_PER_FRAME = 10;
export const BITS_PER_FRAME = 80;
export const DATA_BYTE_COUNT = 8;
export const DATA_BIT_COUNT = 64;
/** Edge n starts bit n. Bit 79 is always set, so a frame needs no edge of its successor. */
export const LAST_EDGE_INDEX = 79;
/** Bits 64-79, with bit 64 as the least significant. */
const SYNC_WORD = 0xbffc;
/** Bit 10, within byte 1. */
const DROP_FRAME_MASK = 0x04;
/** Bit 59 within byte 7 at 25 fps, otherwise bit 27 within byte 3. */
const POLARITY_CORRECTION_MASK = 0x08;
const TIMECODE_DIGIT_MASKS = [0x0f, 0x03, 0x0f, 0x07, 0x0f, 0x07, 0x0f, 0x03];
const HEX_DIGITS = '0123456789ABCDEF';

export function isSyncBitSet(bitIndex: number): boolean {
  return ((SYNC_WORD >> (bitIndex - DATA_BIT_COUNT)) & 1) === 1;
}

/** Returns 1 when `byte` has an odd number of set bits, otherwise 0. */
export function getParity(byte: number): number {
  return (0x6996 >> ((byte ^ (byte >> 4)) & 0x0f)) & 1;
}

/** Returns the 32 user bits as an integer whose lowest nibble is binary group 1. */
export function parseUserBits(userBits: string): number {
  if (typeof userBits !== 'string' || !/^[0-9a-f]{8}$/i.test(userBits)) {
    throw new RangeError(
      `userBits must be a string of 8 hexadecimal digits, received "${userBits}"`,
    );
  }
  return parseInt(userBits, 16) | 0;
}

function writeField(bytes: Uint8Array, byteIndex: number, value: number): void {
  bytes[byteIndex] = value % 10;
  bytes[byteIndex + 1] = (value / 10) | 0;
}

/** Writes one frame into `bytes`. `frameIndex` counts frames at `wireRate` and wraps modulo one day. */
export function packFrame(
  bytes: Uint8Array,
  frameIndex: number,
  wireRate: FrameRate,
  userBits: number,
): void {
  const {nominalRate, isDropFrame} = getRateProperties(wireRate);
  const labelIndex = getLabelIndex(frameIndex, wireRate) | 0;
  const totalSeconds = (labelIndex / nominalRate) | 0;
  writeField(bytes, 0, labelIndex % nominalRate);
  writeField(bytes, 2, totalSeconds % 60);
  writeField(bytes, 4, ((totalSeconds / 60) | 0) % 60);
  writeField(bytes, 6, (totalSeconds / 3600) | 0);
  if (isDropFrame) {
    bytes[1] |= DROP_FRAME_MASK;
  }
  bytes[8] = SYNC_WORD & 0xff;
  bytes[9] = SYNC_WORD >> 8;
  let checksum = bytes[8] ^ bytes[9];
  for (let byteIndex = 0; byteIndex < DATA_BYTE_COUNT; byteIndex++) {
    bytes[byteIndex] |= ((userBits >> (4 * byteIndex)) & 0x0f) << 4;
    checksum ^= bytes[byteIndex];
  }
  // An even number of set bits makes every frame start with an edge in the same direction.
  bytes[nominalRate === 25 ? 7 : 3] |= getParity(checksum) * POLARITY_CORRECTION_MASK;
}

export function readDropFrameFlag(bytes: Uint8Array): boolean {
  return (bytes[1] & DROP_FRAME_MASK) !== 0;
}

/** Returns the frame index at `wireRate`, or null when the digits are not a label at that rate. */
export function readFrameIndex(bytes: Uint8Array, wireRate: FrameRate): number | null {
  let digits = '';
  for (let byteIndex = DATA_BYTE_COUNT - 1; byteIndex >= 0; byteIndex--) {
    digits += HEX_DIGITS[bytes[byteIndex] & TIMECODE_DIGIT_MASKS[byteIndex]];
  }
  return parseTimecode(digits, wireRate);
}

/** Returns 8 upper-case hexadecimal digits; the rightmost is binary group 1. */
export function readUserBits(bytes: Uint8Array): string {
  let digits = '';
  for (let byteIndex = DATA_BYTE_COUNT - 1; byteIndex >= 0; byteIndex--) {
    digits += HEX_DIGITS[bytes[byteIndex] >> 4];
  }
  return digits;
}
