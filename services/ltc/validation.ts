import {FRAME_RATES, type FrameRate} from '../../models';

export const MIN_LEVEL_DB = -120;
const MIN_SAMPLE_RATE = 16_000;
const MAX_SAMPLE_RATE = 384_000;

export function assertInRange(name: string, value: number, min: number, max: number): void {
  if (!Number.isFinite(value) || value < min || value > max) {
    throw new RangeError(`${name} must be a number from ${min} to ${max}, received ${value}`);
  }
}

export function assertSignalFormat(frameRate: FrameRate, sampleRate: number): void {
  if (!FRAME_RATES.includes(frameRate)) {
    throw new RangeError(
      `frameRate must be one of the strings ${FRAME_RATES.join(', ')}, received ${frameRate}`,
    );
  }
  assertInRange('sampleRate', sampleRate, MIN_SAMPLE_RATE, MAX_SAMPLE_RATE);
}
