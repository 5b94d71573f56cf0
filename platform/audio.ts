import type {Unsubscribe} from './lifecycle';

/** The rate of every sample array that crosses this interface. All of them are mono. */
export const AUDIO_SAMPLE_RATE = 48_000;

export interface AudioRoute {
  /** `other` covers AirPlay, HDMI and car audio. */
  kind: 'speaker' | 'wired' | 'usb' | 'bluetooth' | 'other';
  /** True when the port mixes both channels together. */
  isMono: boolean;
}

export type OutputChannel = 'left' | 'right' | 'both';
export const CHANNEL_INDICES: Record<OutputChannel, number[]> = {
  left: [0],
  right: [1],
  both: [0, 1],
};

export type PreferredInput = 'builtInMicrophone' | 'cable';
export type AudioSessionMode = 'inactive' | 'playback' | 'playAndRecord';

/** Plays buffers back to back. After an underrun, the next buffer plays late. */
export interface AudioBufferQueue {
  /**
   * Copies `samples`. The returned function removes the buffer, which must not have started; the caller
   * removes every later buffer with it.
   */
  enqueueBuffer(samples: Float32Array, channel: OutputChannel): () => void;
  /** Silences the queue at once. No callback follows. */
  stop(): void;
}

export interface AudioOutput {
  /** Advances in bursts of one hardware buffer, and stalls while the engine restarts. */
  getRenderedSampleCount(): number;
  /** Delay from the instant at which the rendered count reaches n until sample n leaves the device. */
  getLatencyMs(): number;
  /** Queues are summed. `onBufferEnded` is also called while JS timers are stopped. */
  createQueue(startSampleIndex: number, onBufferEnded: () => void): AudioBufferQueue;
  close(): Promise<void>;
}

export interface AudioInputOptions {
  /** Ignored where the platform offers no choice, or when that input is absent. */
  preferredInput: PreferredInput;
  /** Receives consecutive chunks, and may keep them. */
  onSamples(samples: Float32Array): void;
  onError(): void;
}

export interface AudioInput {
  /** Shortest delay from a sample's arrival at the device to its delivery. */
  getLatencyMs(): number;
  close(): Promise<void>;
}

export interface BackgroundNotification {
  title: string;
  text: string;
}

/** `services/audio` is the only caller. It opens at most one output and one input, and serializes calls. */
export interface AudioDevice {
  /** True where opening or closing the input restarts the engine that also renders the output. */
  readonly doesInputRestartOutput: boolean;
  getRoute(): AudioRoute;
  onRouteChange(listener: (route: AudioRoute) => void): Unsubscribe;
  /** A call or another app took the audio session. The end is not always reported. */
  onInterruptionChange(listener: (isInterrupted: boolean) => void): Unsubscribe;
  setSessionMode(mode: AudioSessionMode): Promise<void>;
  /** Keeps the process running in the background where that requires a notification. Null ends it. */
  setBackgroundNotification(notification: BackgroundNotification | null): Promise<void>;
  openOutput(): Promise<AudioOutput>;
  openInput(options: AudioInputOptions): Promise<AudioInput>;
  /** Resolves to the first channel of the WAV file at an absolute `FileSystem` path. */
  decodeFile(path: string): Promise<Float32Array>;
}
