import type {FrameRate} from '../../models';

export interface RateProperties {
  /** Frame labels per timecode second. */
  nominalRate: number;
  /** Frames per SI second, as `numerator / denominator`. */
  numerator: number;
  denominator: number;
  /** Labels skipped at the start of each minute that is not a multiple of ten. */
  droppedLabelCount: number;
  isDropFrame: boolean;
  framesPerHour: number;
  framesPerDay: number;
}

function defineRate(
  nominalRate: number,
  denominator: 1 | 1001,
  droppedLabelCount = 0,
): RateProperties {
  const framesPerHour = nominalRate * 3600 - droppedLabelCount * 54;
  return {
    nominalRate,
    numerator: denominator === 1 ? nominalRate : nominalRate * 1000,
    denominator,
    droppedLabelCount,
    isDropFrame: droppedLabelCount > 0,
    framesPerHour,
    framesPerDay: framesPerHour * 24,
  };
}

const RATE_PROPERTIES: Record<FrameRate, RateProperties> = {
  '23.976': defineRate(24, 1001),
  '24': defineRate(24, 1),
  '25': defineRate(25, 1),
  '29.97': defineRate(30, 1001),
  '29.97DF': defineRate(30, 1001, 2),
  '30': defineRate(30, 1),
  '50': defineRate(50, 1),
  '59.94': defineRate(60, 1001),
  '59.94DF': defineRate(60, 1001, 4),
  '60': defineRate(60, 1),
};

export function getRateProperties(frameRate: FrameRate): RateProperties {
  'worklet';
  return RATE_PROPERTIES[frameRate];
}

export function supportsDropFrame(fps: number): boolean {
  return `${fps}DF` in RATE_PROPERTIES;
}

/** `dropFrame` is ignored at a rate that has no drop-frame variant. */
export function getFrameRate({fps, dropFrame}: {fps: number; dropFrame: boolean}): FrameRate {
  if (!(fps in RATE_PROPERTIES)) {
    throw new RangeError(`fps must be a supported frame rate, received ${fps}`);
  }
  return `${fps}${dropFrame && supportsDropFrame(fps) ? 'DF' : ''}` as FrameRate;
}

/** Returns the rate as cameras label it: `25 fps`, `29.97 DF`. */
export function formatFrameRate(frameRate: FrameRate): string {
  return getRateProperties(frameRate).isDropFrame
    ? frameRate.replace('DF', ' DF')
    : `${frameRate} fps`;
}
