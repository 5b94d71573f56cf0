// Decides which signal may use which channel. LTC, the beep, playback and the input all pass through here.
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {AudioDevice, BackgroundNotification, OutputChannel} from '../../platform/audio';
import type {Clocks} from '../../platform/clocks';
import type {Lifecycle} from '../../platform/lifecycle';
import {createSerialQueue} from '../concurrency';
import type {SettingsService} from '../settings';
import {type AudioEngine, type AudioEngineState, createAudioEngine} from './audioEngine';
import {renderBeep} from './beep';
import {createLtcQueue, type LtcQueue} from './ltcQueue';
import {type AudioPlayer, createPlayer} from './player';
import {findSpareChannel, getCableLevelDb, isCableRoute} from './routing';
import {convertDbToGain, convertSamplesToMs} from './samples';
import {computeWaveform, type Waveform} from './waveform';

/** Time to render a beep and pass it to the audio thread. */
const BEEP_MARGIN_MS = 25;
/** A later beep would mark the wrong frame, which misleads an editor more than a missing one. */
const MAX_BEEP_DELAY_MS = 15;
const STARTUP_POLL_INTERVAL_MS = 10;
/** How late a poll may run on a busy JS thread. */
const TIMER_MARGIN_MS = 50;
const ROOM_BEEP_AMPLITUDE = 0.9;

interface AudioSessionState extends AudioEngineState {
  /** Where the clap beep goes. `wireless` includes AirPlay; `none` means that LTC leaves no spare channel. */
  beepRoute: 'speaker' | 'cable' | 'wireless' | 'none';
  /** False while LTC is started, also when it is paused. */
  isPlaybackAvailable: boolean;
  /** True when opening or closing the input would leave a short gap in LTC. */
  willInputInterruptLtc: boolean;
}

export interface LtcReservation {
  /** Replaces the previous queue. Returns null unless the output is ready on a cable. */
  openQueue(onBufferEnded: () => void): LtcQueue | null;
  release(): void;
}

export interface AudioSessionManager extends Pick<AudioEngine, 'resumeOutput' | 'openInput'> {
  store: StoreApi<AudioSessionState>;
  /** Keeps the output running in the foreground, until the returned function is called. */
  acquireOutput(): () => void;
  /** Returns how far ahead of now a beep must be scheduled. It is longer while the output opens. */
  getBeepLeadMs(): number;
  /**
   * Plays 1 kHz from `monotonicMs` on the channels without LTC, while the output is acquired.
   * Never throws.
   */
  scheduleBeep(monotonicMs: number, durationMs: number): void;
  /** Keeps the output running, also in the background, and other signals off the LTC channel. */
  reserveLtc(notification: BackgroundNotification): LtcReservation;
  /** `path` is an absolute `FileSystem` path. Rejects when the file cannot be decoded. */
  loadPlayer(path: string): Promise<AudioPlayer>;
  /** Does not touch the audio session. Rejects when the file cannot be decoded. */
  readWaveform(path: string, bucketCount: number): Promise<Waveform>;
}

interface AudioDependencies {
  device: AudioDevice;
  clocks: Clocks;
  lifecycle: Lifecycle;
  settings: SettingsService;
}

export function createAudioSessionManager({
  device,
  clocks,
  lifecycle,
  settings,
}: AudioDependencies): AudioSessionManager {
  const engine = createAudioEngine(device, clocks, getTrimMs);
  const enqueueNotification = createSerialQueue();
  /** Maps each pending beep's cancel function to its channel. */
  const beepChannels = new Map<() => void, OutputChannel>();
  let isLtcReserved = false;
  let ltcQueue: LtcQueue | null = null;
  let activePlayer: AudioPlayer | null = null;
  const store = createStore<AudioSessionState>(computeState);

  function isCableConnected(): boolean {
    return isCableRoute(engine.store.getState().route);
  }

  function getTrimMs(): number {
    return isCableConnected() ? settings.store.getState().ltcLatencyTrimMs : 0;
  }

  function findBeepChannel(queuedChannels: OutputChannel[] = []): OutputChannel | null {
    const reservedChannels =
      isLtcReserved && isCableConnected() ? [settings.store.getState().ltcChannel] : [];
    return findSpareChannel(engine.store.getState().route, [
      ...reservedChannels,
      ...queuedChannels,
    ]);
  }

  function getBeepRoute(): AudioSessionState['beepRoute'] {
    if (isCableConnected()) {
      return findBeepChannel() ? 'cable' : 'none';
    }
    return engine.store.getState().route.kind === 'speaker' ? 'speaker' : 'wireless';
  }

  function computeState(): AudioSessionState {
    return {
      ...engine.store.getState(),
      beepRoute: getBeepRoute(),
      isPlaybackAvailable: !isLtcReserved,
      willInputInterruptLtc: device.doesInputRestartOutput && isLtcReserved && isCableConnected(),
    };
  }

  function publishState(): void {
    store.setState(computeState());
  }

  function cancelBeepsOn(ltcChannel: OutputChannel): void {
    const spareChannel = findBeepChannel([ltcChannel]);
    beepChannels.forEach((channel, cancelBeep) => channel !== spareChannel && cancelBeep());
  }

  function enqueueBeep(monotonicMs: number, durationMs: number): void {
    const output = engine.getOutput();
    output?.observeClock();
    if (!output?.hasStarted()) {
      return;
    }
    const startIndex = output.getSampleIndex(monotonicMs);
    const channel = findBeepChannel(ltcQueue?.listChannels(startIndex));
    const delayMs = convertSamplesToMs(output.getRenderedSampleCount() - startIndex);
    if (!channel || delayMs > MAX_BEEP_DELAY_MS) {
      return;
    }
    // A beep louder than LTC would reach its channel as crosstalk, and clip a microphone input.
    const amplitude = isCableConnected()
      ? convertDbToGain(getCableLevelDb(settings.store.getState()))
      : ROOM_BEEP_AMPLITUDE;
    const queue = output.createQueue(Math.max(0, startIndex), cancelBeep);
    function cancelBeep(): void {
      beepChannels.delete(cancelBeep);
      queue.stop();
    }
    beepChannels.set(cancelBeep, channel);
    queue.enqueueBuffer(renderBeep(durationMs, amplitude), channel);
  }

  function getOutputLeadMs(): number {
    return Math.max(0, engine.getOutput()?.getLatencyMs() ?? 0) + BEEP_MARGIN_MS;
  }

  function scheduleBeep(monotonicMs: number, durationMs: number): void {
    // Until calibration ends, the time mapping is missing or coarse, so the beep is enqueued as late as possible.
    if (
      engine.store.getState().outputStatus !== 'ready' &&
      monotonicMs - clocks.getMonotonicMs() > getOutputLeadMs() + TIMER_MARGIN_MS
    ) {
      setTimeout(() => scheduleBeep(monotonicMs, durationMs), STARTUP_POLL_INTERVAL_MS);
      return;
    }
    try {
      enqueueBeep(monotonicMs, durationMs);
    } catch {
      // The clap is logged and flashed without its beep.
    }
  }

  function setLtcReserved(notification: BackgroundNotification | null): void {
    isLtcReserved = notification !== null;
    // Without the notification the signal still runs; Android may end the process sooner.
    enqueueNotification(() => device.setBackgroundNotification(notification)).catch(
      () => undefined,
    );
    publishState();
  }

  function stopLtcQueue(): void {
    ltcQueue?.stop();
    ltcQueue = null;
  }

  function claimPlayback(player: AudioPlayer): boolean {
    if (isLtcReserved) {
      return false;
    }
    activePlayer?.pause();
    activePlayer = player;
    const unsubscribe = player.store.subscribe(({status}) => {
      if (status !== 'playing') {
        unsubscribe();
        activePlayer = null;
      }
    });
    return true;
  }

  engine.store.subscribe(() => {
    if (!engine.getOutput()) {
      ltcQueue = null;
      beepChannels.clear();
    }
    publishState();
  });
  settings.store.subscribe(publishState);
  lifecycle.onForegroundChange(isForeground => isForeground && engine.resumeOutput());

  return {
    store,
    acquireOutput() {
      // A silent output would keep the app awake in the background.
      let releaseOutput = engine.acquireOutput();
      const unsubscribe = lifecycle.onForegroundChange(isForeground => {
        releaseOutput();
        if (isForeground) {
          releaseOutput = engine.acquireOutput();
        }
      });
      return () => {
        unsubscribe();
        releaseOutput();
      };
    },
    resumeOutput: engine.resumeOutput,
    openInput: engine.openInput,
    getBeepLeadMs: () => engine.getRemainingStartupMs() + getOutputLeadMs(),
    scheduleBeep,
    reserveLtc(notification) {
      activePlayer?.pause();
      const releaseOutput = engine.acquireOutput();
      setLtcReserved(notification);
      return {
        openQueue(onBufferEnded) {
          stopLtcQueue();
          const output = engine.getOutput();
          if (output && engine.store.getState().outputStatus === 'ready' && isCableConnected()) {
            ltcQueue = createLtcQueue(output, onBufferEnded, cancelBeepsOn);
          }
          return ltcQueue;
        },
        release() {
          stopLtcQueue();
          releaseOutput();
          setLtcReserved(null);
        },
      };
    },
    loadPlayer: async path => createPlayer(await device.decodeFile(path), engine, claimPlayback),
    readWaveform: async (path, bucketCount) =>
      computeWaveform(await device.decodeFile(path), bucketCount),
  };
}
