import {z} from 'zod';

/** One instant on the device's clocks. */
export const deviceTimeSchema = z.object({
  bootId: z.string(),
  monotonicMs: z.number(),
  utcMs: z.number(),
});

export type DeviceTime = z.infer<typeof deviceTimeSchema>;
