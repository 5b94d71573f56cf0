import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type AudioPort = {
  /**
   * `wired` is an analog jack or Lightning adapter. `other` covers AirPlay, HDMI and car audio.
   * `none` is the iOS input while the audio session category does not record.
   */
  kind: 'builtIn' | 'wired' | 'usb' | 'bluetooth' | 'other' | 'none';
  /** The system's display name of the port. Can be empty. */
  name: string;
  /** 1 when the port mixes both channels together. 0 for `none`. */
  channelCount: number;
};

type AudioRoute = {
  output: AudioPort;
  input: AudioPort;
};

export interface Spec extends TurboModule {
  /** Counts through sleep: `mach_continuous_time`, `SystemClock.elapsedRealtimeNanos`. */
  getMonotonicMs(): number;
  /**
   * Monotonic time minus uptime, the clock that stops during sleep (`mach_absolute_time`,
   * `System.nanoTime`). Display frames, iOS camera frames, some Android cameras' frames and the JS
   * thread's `performance.now()` carry uptime: add this value to convert them to monotonic time.
   * Constant while the device is awake.
   */
  getUptimeOffsetMs(): number;
  /** Changes on every reboot. */
  getBootId(): string;
  /** Local time minus UTC. Hermes caches the time zone, so `Date` misses a change of zone. */
  getUtcOffsetMs(): number;

  getRefreshPeriodMs(): number;
  /** `brightness` is 0 to 1. The user's brightness returns while the app is not active. */
  overrideBrightness(brightness: number): void;
  restoreBrightness(): void;

  getAudioRoute(): AudioRoute;
  /** Also emitted in the background. Can repeat an unchanged route. */
  readonly onAudioRouteChange: CodegenTypes.EventEmitter<AudioRoute>;
  /**
   * Delay from a render callback until the end of the buffer that it rendered reaches the output
   * port. Call it with the audio context running, and again after a route change. Android measures
   * it with a silent stream, which takes up to about a second. Never rejects.
   */
  measureOutputLatencyMs(): Promise<number>;
  /**
   * Delay from a sample at the current input port to the capture callback whose buffer ends with
   * that sample. Call it with the recorder running.
   */
  getInputLatencyMs(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDevice');
