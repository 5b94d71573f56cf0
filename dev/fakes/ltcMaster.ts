import type {FrameRate} from '../../models';
import {AUDIO_SAMPLE_RATE} from '../../platform/audio';
import {createLtcEncoder, type LtcEncoder} from '../../services/ltc';
import {convertFramesToMs, subtractFrames} from '../../services/timecode';
import type {InputSource} from './inputSource';

const STEERING_TIME_MS = 500;
const MAX_STEERED_ERROR_MS = 5;

export interface MasterClock {
  getFrameRate(): FrameRate;
  getFramePosition(monotonicMs: number): number;
}

/** LTC in phase with `master`, whatever the audio clock's error. */
export function createLtcMasterSource(master: MasterClock, userBits: string): InputSource {
  let encoder: LtcEncoder | null = null;
  return (samples, _startSampleIndex, startMonotonicMs) => {
    const frameRate = master.getFrameRate();
    const startFramePosition = master.getFramePosition(startMonotonicMs);
    const errorMs = convertFramesToMs(
      encoder ? subtractFrames(startFramePosition, encoder.getFramePosition(), frameRate) : 0,
      frameRate,
    );
    if (encoder && Math.abs(errorMs) <= MAX_STEERED_ERROR_MS) {
      encoder.setRateAdjustmentPpm((errorMs / STEERING_TIME_MS) * 1e6);
    } else {
      encoder = createLtcEncoder({
        frameRate,
        sampleRate: AUDIO_SAMPLE_RATE,
        startFramePosition,
        userBits,
      });
    }
    encoder.renderSamples(samples);
  };
}
