import type {AudioBufferQueue, AudioOutput} from '../../platform/audio';
import type {Clocks} from '../../platform/clocks';
import {createSampleClock} from './sampleClock';

const CALIBRATION_OBSERVATION_COUNT = 16;
const CALIBRATION_BUFFER_COUNT = 24;
/** A prime, so that the buffers end at every phase of the hardware buffer. */
const CALIBRATION_SAMPLE_COUNT = 499;
/** Calibration repeats when its last observations are all this late: the engine restarted during it. */
const MAX_CALIBRATION_DELAY_MS = 20;
const STALL_CHECK_COUNT = 3;
const POLL_INTERVAL_MS = 250;
const STALL_POLL_COUNT = 8;

/** An open output whose sample indices map to the monotonic time at which they leave the device. */
export interface TimedOutput extends Omit<AudioOutput, 'close'> {
  /** False until the engine has rendered; the time mapping is undefined before that. */
  hasStarted(): boolean;
  /** Refines the mapping. Call it from audio callbacks while JS timers may be stopped. */
  observeClock(): void;
  getMonotonicMs(sampleIndex: number): number;
  getSampleIndex(monotonicMs: number): number;
  /** Stops every queue and callback synchronously. */
  stop(): void;
}

interface TimedOutputOptions {
  output: AudioOutput;
  clocks: Clocks;
  /** Returns the latency that the device does not report. */
  getTrimMs(): number;
  onCalibrated(): void;
  onStalled(): void;
}

export function createTimedOutput({
  output,
  clocks,
  getTrimMs,
  onCalibrated,
  onStalled,
}: TimedOutputOptions): TimedOutput {
  const queues = new Set<AudioBufferQueue>();
  let sampleClock = createSampleClock();
  let observedSampleCount = 0;
  let idlePollCount = 0;

  /** Returns how late the observation was against the mapping, or null when nothing new was rendered. */
  function observeClock(): number | null {
    // The count is read before the time, so preemption between the reads only makes the observation late.
    const sampleCount = output.getRenderedSampleCount();
    if (sampleCount <= observedSampleCount) {
      return null;
    }
    const observedMs = clocks.getMonotonicMs() + output.getLatencyMs();
    sampleClock.addObservation(sampleCount, observedMs);
    observedSampleCount = sampleCount;
    idlePollCount = 0;
    return observedMs - sampleClock.getMonotonicMs(sampleCount);
  }

  function stopQueue(queue: AudioBufferQueue): void {
    if (queues.delete(queue)) {
      queue.stop();
    }
  }

  function createQueue(startSampleIndex: number, onBufferEnded: () => void): AudioBufferQueue {
    const queue = output.createQueue(startSampleIndex, onBufferEnded);
    queues.add(queue);
    return {enqueueBuffer: queue.enqueueBuffer, stop: () => stopQueue(queue)};
  }

  /** Silent buffers provide the first observations, since timers do not run on a locked Android phone. */
  function calibrateClock(): void {
    sampleClock = createSampleClock();
    observedSampleCount = 0;
    const delaysMs: number[] = [];
    const silence = new Float32Array(CALIBRATION_SAMPLE_COUNT);
    const queue = createQueue(0, () => {
      const delayMs = observeClock();
      if (delayMs === null || delaysMs.push(delayMs) < CALIBRATION_OBSERVATION_COUNT) {
        queue.enqueueBuffer(silence, 'both');
        return;
      }
      queue.stop();
      if (Math.min(...delaysMs.slice(-STALL_CHECK_COUNT)) > MAX_CALIBRATION_DELAY_MS) {
        calibrateClock();
      } else {
        onCalibrated();
      }
    });
    for (let index = 0; index < CALIBRATION_BUFFER_COUNT; index++) {
      queue.enqueueBuffer(silence, 'both');
    }
  }

  calibrateClock();
  const pollTimer = setInterval(() => {
    observeClock();
    if (++idlePollCount > STALL_POLL_COUNT) {
      onStalled();
    }
  }, POLL_INTERVAL_MS);

  return {
    getRenderedSampleCount: output.getRenderedSampleCount,
    createQueue,
    observeClock,
    hasStarted: () => observedSampleCount > 0,
    getLatencyMs: () => output.getLatencyMs() + getTrimMs(),
    getMonotonicMs: sampleIndex => sampleClock.getMonotonicMs(sampleIndex) + getTrimMs(),
    getSampleIndex: monotonicMs => sampleClock.getSampleIndex(monotonicMs - getTrimMs()),
    stop() {
      clearInterval(pollTimer);
      queues.forEach(stopQueue);
    },
  };
}
