import {z} from 'zod';

export const FPS_VALUES = [23.976, 24, 25, 29.97, 30, 50, 59.94, 60] as const;
export const fpsSchema = z.literal(FPS_VALUES);
export type Fps = z.infer<typeof fpsSchema>;

/** Drop-frame is part of the rate, so an invalid pair such as 23.976 DF cannot be expressed. */
export const FRAME_RATES = [
  '23.976',
  '24',
  '25',
  '29.97',
  '29.97DF',
  '30',
  '50',
  '59.94',
  '59.94DF',
  '60',
] as const;
export const frameRateSchema = z.enum(FRAME_RATES);
export type FrameRate = z.infer<typeof frameRateSchema>;
