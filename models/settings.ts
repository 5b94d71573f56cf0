import {z} from 'zod';
import {fpsSchema} from './frameRate';

export const PRE_ROLL_RANGE_SEC = {min: 0, max: 30};
export const LTC_LEVEL_RANGE_DB = {min: -18, max: 0};
export const LATENCY_TRIM_RANGE_MS = {min: -250, max: 250};

export const settingsSchema = z.object({
  defaultFps: fpsSchema,
  defaultDropFrame: z.boolean(),
  preRollSec: z.int().min(PRE_ROLL_RANGE_SEC.min).max(PRE_ROLL_RANGE_SEC.max),
  ltcLevelDb: z.number().min(LTC_LEVEL_RANGE_DB.min).max(LTC_LEVEL_RANGE_DB.max),
  ltcChannel: z.enum(['left', 'right', 'both']),
  /** Attenuates LTC by a further 20 dB for a camera's microphone input. */
  isLtcMicLevel: z.boolean(),
  /** Added to the reported output latency: a positive value sends LTC earlier. */
  ltcLatencyTrimMs: z.number().min(LATENCY_TRIM_RANGE_MS.min).max(LATENCY_TRIM_RANGE_MS.max),
  isSlateDimmed: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultFps: 25,
  defaultDropFrame: false,
  preRollSec: 15,
  ltcLevelDb: -18,
  ltcChannel: 'left',
  isLtcMicLevel: false,
  ltcLatencyTrimMs: 0,
  isSlateDimmed: false,
};
