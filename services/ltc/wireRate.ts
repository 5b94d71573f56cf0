import type {FrameRate} from '../../models';
import {getFrameRate} from '../timecode';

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

/** Returns the wire rate that numbers its frames like a signal of about `fps` with this flag. */
export function getLabelRate(fps: number, isDropFrame: boolean): FrameRate {
  if (fps < 27.5) {
    return fps < 24.5 ? '24' : '25';
  }
  return isDropFrame ? '29.97DF' : '30';
}

/** Returns the wire rate nearest to `fps`. Telling 23.976 from 24 needs `fps` within 500 ppm. */
export function getNearestWireRate(fps: number, isDropFrame: boolean): FrameRate {
  const integerRate = getLabelRate(fps, false);
  if (integerRate === '25' || fps * 1.0005 > Number(integerRate)) {
    return integerRate;
  }
  return getFrameRate({fps: integerRate === '24' ? 23.976 : 29.97, dropFrame: isDropFrame});
}
