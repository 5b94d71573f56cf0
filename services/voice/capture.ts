import {AUDIO_SAMPLE_RATE} from '../../platform/audio';
import {MAX_RECORDING_SEC} from './audioFormat';
import type {NoteStart} from './noteStart';
import type {NoteWriter} from './noteWriter';

/** How long a release waits without a chunk before it gives up the samples that are still in transit. */
const INPUT_TIMEOUT_MS = 500;

export type StopReason = 'released' | 'limit' | 'interrupted' | 'writeFailed';

/** Passes one note's range of the stream to its writer. */
export interface Capture {
  addSamples(samples: Int16Array, startSampleIndex: number): void;
  /** Stops once the stream has delivered every sample before `sampleIndex`. */
  releaseAt(sampleIndex: number): void;
  /** Stops with the samples delivered so far. */
  interrupt(): void;
}

export function startCapture(
  start: NoteStart,
  writer: NoteWriter,
  onStop: (reason: StopReason) => void,
): Capture {
  let endSampleIndex = start.pressSampleIndex + MAX_RECORDING_SEC * AUDIO_SAMPLE_RATE;
  let inputTimer: ReturnType<typeof setTimeout> | undefined;
  let isReleased = false;
  let isStopped = false;

  function stopCapture(reason: StopReason): void {
    if (!isStopped) {
      isStopped = true;
      clearTimeout(inputTimer);
      onStop(isReleased ? 'released' : reason);
    }
  }

  function restartInputTimer(): void {
    clearTimeout(inputTimer);
    inputTimer = setTimeout(() => stopCapture('released'), INPUT_TIMEOUT_MS);
  }

  return {
    addSamples(samples, startSampleIndex) {
      const part = samples.subarray(
        Math.max(0, start.startSampleIndex - startSampleIndex),
        Math.max(0, endSampleIndex - startSampleIndex),
      );
      writer.writeSamples(part).catch(() => stopCapture('writeFailed'));
      if (startSampleIndex + samples.length >= endSampleIndex) {
        stopCapture('limit');
      } else if (isReleased) {
        restartInputTimer();
      }
    },
    releaseAt(sampleIndex) {
      isReleased = true;
      endSampleIndex = Math.min(endSampleIndex, sampleIndex);
      restartInputTimer();
    },
    interrupt: () => stopCapture('interrupted'),
  };
}
