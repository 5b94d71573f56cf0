import type {AudioDevice, AudioInput, PreferredInput} from '../../platform/audio';
import type {Clocks} from '../../platform/clocks';
import {createSampleClock} from './sampleClock';

/** After `routeChanged`, which a plug or an unplug causes, the input can be opened again at once. */
export type InputEndReason = 'interrupted' | 'routeChanged' | 'failed';

export interface InputStreamOptions {
  preferredInput: PreferredInput;
  /** Receives gapless mono chunks at 48 kHz, and may keep them. The first has `startSampleIndex` 0. */
  onSamples(samples: Float32Array, startSampleIndex: number): void;
  /** The stream has closed itself, because its samples would no longer be gapless. Not called after `close`. */
  onEnd(reason: InputEndReason): void;
}

export interface InputStream {
  /**
   * Returns when a sample, whole or fractional, reached the microphone or connector. Defined from the
   * first chunk on; the estimate converges within about a second, so convert as late as possible.
   */
  getMonotonicMs(sampleIndex: number): number;
  /** The inverse of `getMonotonicMs`, rounded. The sample may not have been delivered yet. */
  getSampleIndex(monotonicMs: number): number;
  /** Idempotent. No callback follows. */
  close(): void;
}

export interface ManagedInput {
  stream: InputStream;
  deviceInput: AudioInput;
  isClosed(): boolean;
  endStream(reason: InputEndReason): void;
}

/** `onClosed` must close `deviceInput`. */
export async function openManagedInput(
  device: AudioDevice,
  clocks: Clocks,
  {preferredInput, onSamples, onEnd}: InputStreamOptions,
  onClosed: () => void,
): Promise<ManagedInput> {
  const sampleClock = createSampleClock();
  let sampleCount = 0;
  let isClosed = false;

  function closeStream(): void {
    if (!isClosed) {
      isClosed = true;
      onClosed();
    }
  }

  function endStream(reason: InputEndReason): void {
    if (!isClosed) {
      closeStream();
      onEnd(reason);
    }
  }

  const deviceInput = await device.openInput({
    preferredInput,
    onError: () => endStream('failed'),
    onSamples(samples) {
      if (!isClosed && samples.length > 0) {
        sampleCount += samples.length;
        sampleClock.addObservation(sampleCount, clocks.getMonotonicMs());
        onSamples(samples, sampleCount - samples.length);
      }
    },
  });
  const latencyMs = deviceInput.getLatencyMs();

  return {
    deviceInput,
    endStream,
    isClosed: () => isClosed,
    stream: {
      getMonotonicMs: sampleIndex => sampleClock.getMonotonicMs(sampleIndex) - latencyMs,
      getSampleIndex: monotonicMs => sampleClock.getSampleIndex(monotonicMs + latencyMs),
      close: closeStream,
    },
  };
}
