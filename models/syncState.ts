import {z} from 'zod';
import {deviceTimeSchema} from './deviceTime';
import {frameRateSchema} from './frameRate';

const jamSourceSchema = z.enum(['jammedCamera', 'jammedLtc', 'jammedTyped']);

const jamSchema = z.object({
  source: jamSourceSchema,
  frameRate: frameRateSchema,
  /** The master's fractional position at `monotonicMs`. */
  framePosition: z.number(),
  monotonicMs: z.number(),
  uncertaintyMs: z.number().nonnegative(),
  bootId: z.string(),
  utcMs: z.number(),
  /** The `offsetMs` that this jam set, before any manual edit. */
  offsetMs: z.int(),
  /** How far the phone had run ahead of the master since the previous jam. */
  driftMs: z.number(),
});
export type Jam = z.infer<typeof jamSchema>;

export const syncStateSchema = z.object({
  source: z.enum(['phone', 'manual', ...jamSourceSchema.options]),
  offsetMs: z.int(),
  lastJamAt: z.iso.datetime().optional(),
  userBits: z.string().regex(/^[0-9A-F]{8}$/),
  /** The anchor instant in local time: Unix milliseconds plus the UTC offset of that instant. */
  anchorLocalMs: z.number(),
  /** True once LTC was sent or an entry was logged under this anchor. */
  isAnchorUsed: z.boolean(),
  /** One instant on three clocks. `elapsedMs` is reference time since the anchor. */
  checkpoint: deviceTimeSchema.extend({elapsedMs: z.number()}),
  /** Difference from phone time that remained to be slewed out at the checkpoint. */
  slewMs: z.number(),
  /** The `elapsedMs` at which the app was last in the foreground or sending LTC. */
  lastActiveElapsedMs: z.number(),
  /** Consecutive jams to one master, oldest first. Empty unless the source is a jam. */
  jams: z.array(jamSchema),
  /** The master's rate relative to the monotonic clock, once two jams have measured it. */
  measuredRate: z.object({ppm: z.number(), uncertaintyPpm: z.number()}).optional(),
});
export type SyncState = z.infer<typeof syncStateSchema>;
