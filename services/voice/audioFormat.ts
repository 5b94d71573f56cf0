import {PRE_ROLL_RANGE_SEC} from '../../models';

export const VOICE_SAMPLE_RATE = 48_000;
export const SAMPLES_PER_MS = VOICE_SAMPLE_RATE / 1000;
export const BYTES_PER_SAMPLE = 2;
export const PCM_FULL_SCALE = 32_768;
/** Counted from the press, so without the pre-roll. */
export const MAX_RECORDING_SEC = 120;
export const MAX_FILE_SAMPLE_COUNT =
  (PRE_ROLL_RANGE_SEC.max + MAX_RECORDING_SEC) * VOICE_SAMPLE_RATE;
