import {z} from 'zod';
import {deviceTimeSchema} from './deviceTime';

/** The store's last online response. */
export const entitlementSchema = z.object({
  isPro: z.boolean(),
  /** End of the paid period. With `isPro` false, its presence marks a subscription that has ended. */
  expiresAt: z.iso.datetime().optional(),
  lastCheckedAt: z.iso.datetime(),
  /** One instant on the device's clocks. `ageMs` is the time since the check, and never decreases. */
  checkpoint: deviceTimeSchema.extend({ageMs: z.number().nonnegative()}),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
