// The module's own export is not replaced by fake timers.
import {setImmediate as flushMicrotasks} from 'node:timers/promises';
import type {
  AudioDevice,
  AudioInputOptions,
  AudioRoute,
  AudioSessionMode,
  BackgroundNotification,
  PreferredInput,
} from '../../platform/audio';
import {convertSamplesToMs} from '../../services/audio';
import {createRandom} from '../random';
import type {FakeClocks} from './clocks';
import type {DevFileSystem} from './fileSystem';
import type {InputSource} from './inputSource';
import {createQueueMixer} from './queueMixer';
import {decodeWav} from './wavDecoder';

const TIMER_INTERVAL_MS = 5;
const ENGINE_RESTART_MS = 180;

const DEFAULT_CHARACTERISTICS = {
  /** Positive when the audio clock runs faster than the monotonic clock. */
  clockErrorPpm: 0,
  /** Callbacks arrive in order, delayed by this value plus or minus this value. */
  jitterMs: 0,
  /** The hardware buffer of the output, and the chunk size of the input. */
  burstSampleCount: 960,
  outputLatencyMs: 20,
  inputLatencyMs: 8,
  doesInputRestartOutput: false,
  seed: 1,
};

export type AudioCharacteristics = Partial<typeof DEFAULT_CHARACTERISTICS>;

/** The arrays are reused. `monotonicMs` is when their first sample leaves the device. */
type OutputListener = (left: Float32Array, right: Float32Array, monotonicMs: number) => void;

export interface SimulatedAudioDevice extends AudioDevice {
  /** Advances the clocks and runs audio callbacks, but no JS timer, as on a locked Android phone. */
  advanceTime(durationMs: number): Promise<void>;
  /** Withholds callbacks for `durationMs` from now, as a busy JS thread does. */
  blockCallbacks(durationMs: number): void;
  /** Stops rendering and capturing for `durationMs`, without any notification. */
  stallEngine(durationMs: number): void;
  setRoute(kind: AudioRoute['kind'], isMono?: boolean): void;
  setInterrupted(isInterrupted: boolean): void;
  /** While true, opening the output or the input rejects. */
  setFailing(isFailing: boolean): void;
  /** Reports an error on the open input. */
  failInput(): void;
  /** Null, the default, is silence. */
  setInputSource(preferredInput: PreferredInput, source: InputSource | null): void;
  onOutput(listener: OutputListener): () => void;
  getStatus(): {
    sessionMode: AudioSessionMode;
    isOutputOpen: boolean;
    openInput: PreferredInput | null;
    notification: BackgroundNotification | null;
  };
}

/** Work on the audio thread, once per hardware buffer. */
interface PeriodicTask {
  dueMs: number;
  run(): void;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Runs through `advanceTime`, and also from a JS timer, so it follows fake timers by itself. */
export function createSimulatedAudioDevice(
  clocks: FakeClocks,
  fileSystem: Pick<DevFileSystem, 'readBytes'>,
  characteristics?: AudioCharacteristics,
): SimulatedAudioDevice {
  const {
    clockErrorPpm,
    jitterMs,
    burstSampleCount,
    outputLatencyMs,
    inputLatencyMs,
    doesInputRestartOutput,
    seed,
  } = {...DEFAULT_CHARACTERISTICS, ...characteristics};
  const burstMs = convertSamplesToMs(burstSampleCount) / (1 + clockErrorPpm / 1e6);
  const random = createRandom(seed);
  const tasks = new Set<PeriodicTask>();
  const callbacks: {dueMs: number; run(): void}[] = [];
  const routeListeners = new Set<(route: AudioRoute) => void>();
  const interruptionListeners = new Set<(isInterrupted: boolean) => void>();
  const outputListeners = new Set<OutputListener>();
  const inputSources = new Map<PreferredInput, InputSource | null>();
  let route: AudioRoute = {kind: 'wired', isMono: false};
  let sessionMode: AudioSessionMode = 'inactive';
  let notification: BackgroundNotification | null = null;
  let inputOptions: AudioInputOptions | null = null;
  let isOutputOpen = false;
  let isInterrupted = false;
  let isFailing = false;
  let minCallbackMs = -Infinity;

  function dispatchCallback(eventMs: number, run: () => void): void {
    minCallbackMs = Math.max(minCallbackMs, eventMs + random.getUniform(0, 2 * jitterMs));
    callbacks.push({dueMs: minCallbackMs, run});
  }

  function advanceClocksTo(monotonicMs: number): void {
    clocks.advanceTime(Math.max(0, monotonicMs - clocks.getMonotonicMs()));
  }

  /** Runs the audio thread up to the next callback, then that callback. Returns false when none is due. */
  function runNextCallback(endMs: number): boolean {
    for (;;) {
      const [task] = [...tasks].sort((first, second) => first.dueMs - second.dueMs);
      if (!task || task.dueMs > Math.min(endMs, callbacks[0]?.dueMs ?? Infinity)) {
        break;
      }
      if (!isInterrupted) {
        task.run();
      }
      task.dueMs += burstMs;
    }
    const callback = callbacks[0]?.dueMs <= endMs ? callbacks.shift() : undefined;
    advanceClocksTo(callback?.dueMs ?? endMs);
    callback?.run();
    return callback !== undefined;
  }

  function runDueCallbacks(): void {
    while (runNextCallback(clocks.getMonotonicMs())) {}
  }

  function startTask(run: (dueMs: number) => void): () => void {
    const task = {dueMs: clocks.getMonotonicMs() + burstMs, run: () => run(task.dueMs)};
    const timer = setInterval(runDueCallbacks, TIMER_INTERVAL_MS);
    tasks.add(task);
    return () => {
      tasks.delete(task);
      clearInterval(timer);
    };
  }

  function stallEngine(durationMs: number): void {
    tasks.forEach(task => (task.dueMs += durationMs));
  }

  function restartSharedEngine(): void {
    stallEngine(doesInputRestartOutput ? ENGINE_RESTART_MS : 0);
  }

  function assertAvailable(isSessionModeValid: boolean): void {
    if (isFailing || isInterrupted || !isSessionModeValid) {
      throw new Error(
        `audio is unavailable: isFailing ${isFailing}, isInterrupted ${isInterrupted}, sessionMode ${sessionMode}`,
      );
    }
  }

  return {
    doesInputRestartOutput,
    stallEngine,
    getRoute: () => route,
    onRouteChange: listener => addListener(routeListeners, listener),
    onInterruptionChange: listener => addListener(interruptionListeners, listener),
    onOutput: listener => addListener(outputListeners, listener),
    decodeFile: async path => decodeWav(await fileSystem.readBytes(path)),
    failInput: () => inputOptions?.onError(),
    setInputSource: (preferredInput, source) => inputSources.set(preferredInput, source),
    getStatus: () => ({
      sessionMode,
      isOutputOpen,
      openInput: inputOptions?.preferredInput ?? null,
      notification,
    }),
    async setSessionMode(mode) {
      sessionMode = mode;
    },
    async setBackgroundNotification(nextNotification) {
      notification = nextNotification;
    },
    async openOutput() {
      assertAvailable(sessionMode !== 'inactive');
      restartSharedEngine();
      const left = new Float32Array(burstSampleCount);
      const right = new Float32Array(burstSampleCount);
      let renderMs = 0;
      const mixer = createQueueMixer(callback => dispatchCallback(renderMs, callback));
      const stopTask = startTask(dueMs => {
        renderMs = dueMs;
        mixer.renderSamples(left, right);
        outputListeners.forEach(listener =>
          listener(left, right, dueMs + outputLatencyMs - burstMs),
        );
      });
      isOutputOpen = true;
      return {
        getRenderedSampleCount: mixer.getRenderedSampleCount,
        createQueue: mixer.createQueue,
        getLatencyMs: () => outputLatencyMs,
        async close() {
          stopTask();
          isOutputOpen = false;
        },
      };
    },
    async openInput(options) {
      assertAvailable(sessionMode === 'playAndRecord');
      restartSharedEngine();
      let sampleCount = 0;
      const stopTask = startTask(dueMs => {
        const samples = new Float32Array(burstSampleCount);
        const renderInput = inputSources.get(options.preferredInput);
        renderInput?.(samples, sampleCount, dueMs - inputLatencyMs - burstMs);
        sampleCount += burstSampleCount;
        dispatchCallback(dueMs, () => options.onSamples(samples));
      });
      inputOptions = options;
      return {
        getLatencyMs: () => inputLatencyMs,
        async close() {
          stopTask();
          restartSharedEngine();
          inputOptions = null;
        },
      };
    },
    async advanceTime(durationMs) {
      const endMs = clocks.getMonotonicMs() + durationMs;
      do {
        await flushMicrotasks();
      } while (runNextCallback(endMs));
    },
    blockCallbacks(durationMs) {
      minCallbackMs = Math.max(minCallbackMs, clocks.getMonotonicMs() + durationMs);
      callbacks.forEach(callback => (callback.dueMs = minCallbackMs));
    },
    setRoute(kind, isMono = false) {
      route = {kind, isMono};
      routeListeners.forEach(listener => listener(route));
    },
    setInterrupted(nextIsInterrupted) {
      isInterrupted = nextIsInterrupted;
      interruptionListeners.forEach(listener => listener(isInterrupted));
    },
    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },
  };
}
