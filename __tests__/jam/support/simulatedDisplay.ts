import type {Random} from '../../../dev/random';
import type {FrameRate} from '../../../models';
import type {DisplayRead, JamPosition} from '../../../services/jam';
import {
  convertMsToFrames,
  formatTimecode,
  getRateProperties,
  subtractFrames,
} from '../../../services/timecode';

export interface DisplayOptions {
  frameRate: FrameRate;
  readsPerSecond: number;
  durationMs: number;
  startMs?: number;
  /** The position at `startMs`. Default: uniform over the day. */
  startFramePosition?: number;
  /** The probability that one digit of a read is replaced by another. Default 0.05. */
  misreadProbability?: number;
  /** The standard deviation of the timestamps' error. Default 2. */
  jitterMs?: number;
  /** Whether the error is in the capture instants, under regular timestamps. Default: the reverse. */
  hasCaptureJitter?: boolean;
  /** A screen shows the label of its last refresh. Default: the label changes on the frame boundary. */
  refreshHz?: number;
  isFrozen?: boolean;
}

export interface SimulatedDisplay {
  reads: DisplayRead[];
  /** Returns the absolute difference between `position` and the master, in frames. */
  getErrorFrames(position: Pick<JamPosition, 'framePosition' | 'monotonicMs'>): number;
}

export function simulateDisplay(
  random: Random,
  {
    frameRate,
    readsPerSecond,
    durationMs,
    startMs = 0,
    startFramePosition = random.getUniform(0, getRateProperties(frameRate).framesPerDay),
    misreadProbability = 0.05,
    jitterMs = 2,
    hasCaptureJitter = false,
    refreshHz,
    isFrozen = false,
  }: DisplayOptions,
): SimulatedDisplay {
  const refreshPhaseMs = random.getUniform(0, 1000);
  const getPosition = (elapsedMs: number): number =>
    startFramePosition + (isFrozen ? 0 : convertMsToFrames(elapsedMs, frameRate));

  function createRead(scheduledMs: number): DisplayRead {
    const errorMs = jitterMs * random.getGaussian();
    const elapsedMs = scheduledMs - (hasCaptureJitter ? errorMs : 0);
    const lagMs = refreshHz ? (elapsedMs + refreshPhaseMs) % (1000 / refreshHz) : 0;
    const label = formatTimecode(Math.floor(getPosition(elapsedMs - lagMs)), frameRate);
    const digits = [...label.replace(/\D/g, '')].map(Number);
    if (random.getUniform() < misreadProbability) {
      const digitIndex = random.getInteger(0, 7);
      digits[digitIndex] = (digits[digitIndex] + random.getInteger(1, 9)) % 10;
    }
    return {
      digits: digits.join(''),
      monotonicMs: startMs + elapsedMs + errorMs,
    };
  }

  return {
    reads: Array.from({length: Math.round((durationMs * readsPerSecond) / 1000)}, (_, index) =>
      createRead((index * 1000) / readsPerSecond),
    ),
    getErrorFrames: ({framePosition, monotonicMs}) =>
      Math.abs(subtractFrames(framePosition, getPosition(monotonicMs - startMs), frameRate)),
  };
}
