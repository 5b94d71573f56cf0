import {RAMP_PERIOD} from '../../../dev/fakes/inputSource';

/** Returns the index of the first sample of `renderRamp` that does not follow its predecessor, or -1. */
export function findRampDiscontinuity(samples) {
  for (let index = 1; index < samples.length; index++) {
    if ((samples[index] - samples[index - 1] + RAMP_PERIOD) % RAMP_PERIOD !== 1) {
      return index;
    }
  }
  return -1;
}
