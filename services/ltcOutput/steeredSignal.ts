import {clampValue, type FrameRate} from '../../models';
import {AUDIO_SAMPLE_RATE} from '../../platform/audio';
import {convertSamplesToMs} from '../audio';
import type {ClockService} from '../clock';
import {createLtcEncoder, type LtcEncoder} from '../ltc';
import {convertFramesToMs, subtractFrames} from '../timecode';

const STEERING_TIME_CONSTANT_MS = 4000;
/** Well below the 1,000 ppm between 24 and 23.976, so that a reader still detects the right rate. */
const MAX_STEERING_PPM = 300;
/** Drift never builds such an error: the engine stalled or the trim changed. Steering would take over a minute. */
const MAX_PHASE_ERROR_MS = 20;

export interface SteeredSignal {
  /** `startMs` and `endMs` are the monotonic times at which the buffer's boundaries leave the device. */
  renderBuffer(samples: Float32Array, startMs: number, endMs: number, levelDb: number): void;
  hasLostPhase(): boolean;
}

/** One continuous LTC signal. It starts in phase with `clock`, and afterwards follows it by rate alone. */
export function createSteeredSignal(clock: ClockService, frameRate: FrameRate): SteeredSignal {
  let encoder: LtcEncoder | undefined;
  let phaseErrorMs = 0;

  function getDifferenceMs(minuend: number, subtrahend: number): number {
    return convertFramesToMs(subtractFrames(minuend, subtrahend, frameRate), frameRate);
  }

  return {
    hasLostPhase: () => Math.abs(phaseErrorMs) > MAX_PHASE_ERROR_MS,
    renderBuffer(samples, startMs, endMs, levelDb) {
      const startFramePosition = clock.getFramePosition(frameRate, startMs);
      const endFramePosition = clock.getFramePosition(frameRate, endMs);
      encoder ??= createLtcEncoder({
        frameRate,
        sampleRate: AUDIO_SAMPLE_RATE,
        startFramePosition,
        levelDb,
      });
      phaseErrorMs = getDifferenceMs(startFramePosition, encoder.getFramePosition());
      const clockRatio =
        getDifferenceMs(endFramePosition, startFramePosition) / convertSamplesToMs(samples.length);
      const steeringPpm = (phaseErrorMs / STEERING_TIME_CONSTANT_MS) * 1e6;
      encoder.setRateAdjustmentPpm(
        (clockRatio - 1) * 1e6 + clampValue(steeringPpm, -MAX_STEERING_PPM, MAX_STEERING_PPM),
      );
      encoder.setLevelDb(levelDb);
      encoder.setUserBits(clock.store.getState().sync.userBits);
      encoder.renderSamples(samples);
    },
  };
}
