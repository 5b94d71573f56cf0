import type {FrameRate} from '../../models';

const HALVED_RATES: Partial<Record<FrameRate, FrameRate>> = {
  '50': '25',
  '59.94': '29.97',
  '59.94DF': '29.97DF',
  '60': '30',
};

/** Returns the rate of the LTC signal for a project rate. The frame field cannot count past 39. */
export function getLtcWireRate(frameRate: FrameRate): FrameRate {
  return HALVED_RATES[frameRate] ?? frameRate;
}

export function getProjectFramesPerLtcFrame(frameRate: FrameRate): number {
  return frameRate in HALVED_RATES ? 2 : 1;
}
