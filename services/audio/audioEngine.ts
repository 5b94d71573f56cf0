// Opens and closes the device's session, output and input to match the current demand.
import {createStore, type StoreApi} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {AudioDevice, AudioOutput, AudioRoute, AudioSessionMode} from '../../platform/audio';
import type {Clocks} from '../../platform/clocks';
import {createSerialQueue} from '../concurrency';
import {
  type InputStream,
  type InputStreamOptions,
  type ManagedInput,
  openManagedInput,
} from './inputStream';
import {createTimedOutput, type TimedOutput} from './timedOutput';

/** Covers the first opening on Android, which measures the port's latency for about 400 ms. */
const OUTPUT_STARTUP_MS = 700;

export interface AudioEngineState {
  route: AudioRoute;
  /** Every queue has stopped by the time the status is `closed`, `interrupted` or `failed`. */
  outputStatus: 'closed' | 'calibrating' | 'ready' | 'interrupted' | 'failed';
}

export interface AudioEngine {
  store: StoreApi<AudioEngineState>;
  /** Returns null unless the status is `calibrating` or `ready`. */
  getOutput(): TimedOutput | null;
  /** Returns how much longer an output that is being opened may take to render, otherwise 0. */
  getRemainingStartupMs(): number;
  /** Keeps the output running until the returned function is called. */
  acquireOutput(): () => void;
  /** Tries to leave the status `interrupted` or `failed`. */
  resumeOutput(): void;
  /** Rejects when the input cannot be opened. A stream that is already open ends as `interrupted`. */
  openInput(options: InputStreamOptions): Promise<InputStream>;
}

export function createAudioEngine(
  device: AudioDevice,
  clocks: Clocks,
  getTrimMs: () => number,
): AudioEngine {
  const store = createStore<AudioEngineState>(() => ({
    route: device.getRoute(),
    outputStatus: 'closed',
  }));
  const runExclusive = createSerialQueue();
  const outputHolders = new Set<symbol>();
  /** Null when the operating system may have deactivated the session. */
  let sessionMode: AudioSessionMode | null = 'inactive';
  let deviceOutput: AudioOutput | null = null;
  let isDeviceOutputStale = false;
  let timedOutput: TimedOutput | null = null;
  let input: ManagedInput | null = null;
  let isInterrupted = false;
  let hasRetried = false;
  let startupDeadlineMs = -Infinity;

  function isSuspended(): boolean {
    return ['interrupted', 'failed'].includes(store.getState().outputStatus);
  }

  function isOutputRequired(): boolean {
    return outputHolders.size > 0 && !isSuspended();
  }

  function stopOutput(changes?: Partial<AudioEngineState>): void {
    timedOutput?.stop();
    timedOutput = null;
    isDeviceOutputStale = true;
    store.setState(isSuspended() ? {...changes} : {outputStatus: 'closed', ...changes});
  }

  function resetSession(outputStatus: 'closed' | 'interrupted' | 'failed'): void {
    sessionMode = null;
    stopOutput({outputStatus});
    scheduleUpdate();
  }

  /** Reopens the output once before reporting. A failure during a call is part of that interruption. */
  function handleFailure(): void {
    if (isInterrupted) {
      resetSession('interrupted');
    } else {
      resetSession(hasRetried ? 'failed' : 'closed');
      hasRetried = true;
    }
  }

  function handleCalibration(): void {
    isInterrupted = false;
    hasRetried = false;
    store.setState({outputStatus: 'ready'});
  }

  async function closeOutput(): Promise<void> {
    const closingOutput = deviceOutput;
    if (closingOutput) {
      stopOutput();
      deviceOutput = null;
      await Promise.allSettled([closingOutput.close()]);
    }
  }

  async function prepareInputChange(): Promise<void> {
    // Queued samples would otherwise resume late, and so out of phase, after the restart.
    if (device.doesInputRestartOutput) {
      await closeOutput();
    }
    await Promise.allSettled([input?.deviceInput.close()]);
    input = null;
  }

  async function setSessionMode(mode: AudioSessionMode): Promise<void> {
    if (mode !== sessionMode) {
      sessionMode = null;
      await device.setSessionMode(mode);
      sessionMode = mode;
    }
  }

  async function openOutput(): Promise<void> {
    if (isDeviceOutputStale) {
      await closeOutput();
    }
    isDeviceOutputStale = false;
    deviceOutput ??= await device.openOutput();
  }

  function calibrateOutput(): void {
    if (deviceOutput && !isDeviceOutputStale && !timedOutput && isOutputRequired()) {
      timedOutput = createTimedOutput({
        output: deviceOutput,
        clocks,
        getTrimMs,
        onCalibrated: handleCalibration,
        onStalled: handleFailure,
      });
      // An inactive session receives no route changes.
      store.setState({outputStatus: 'calibrating', route: device.getRoute()});
    }
  }

  async function updateDevice(): Promise<void> {
    if (input?.isClosed()) {
      await prepareInputChange();
    }
    if (isOutputRequired()) {
      await setSessionMode(input ? 'playAndRecord' : 'playback');
      await openOutput();
      calibrateOutput();
      return;
    }
    await closeOutput();
    // A suspended holder keeps the session, since only then is the end of an interruption reported.
    if (!input && outputHolders.size === 0) {
      await Promise.allSettled([setSessionMode('inactive')]);
    }
  }

  function scheduleUpdate(): void {
    startupDeadlineMs = clocks.getMonotonicMs() + OUTPUT_STARTUP_MS;
    void runExclusive(() => updateDevice().catch(handleFailure));
  }

  function clearSuspension(): void {
    if (isSuspended()) {
      store.setState({outputStatus: 'closed'});
    }
  }

  function updateRoute(route: AudioRoute): void {
    if (!shallow(route, store.getState().route)) {
      // The new route has its own clock and latency, so the output is opened and calibrated again.
      const hasFailed = store.getState().outputStatus === 'failed';
      stopOutput(hasFailed ? {route, outputStatus: 'closed'} : {route});
      input?.endStream('routeChanged');
      scheduleUpdate();
    }
  }

  function resumeOutput(): void {
    updateRoute(device.getRoute());
    clearSuspension();
    scheduleUpdate();
  }

  device.onRouteChange(updateRoute);
  device.onInterruptionChange(nextIsInterrupted => {
    isInterrupted = nextIsInterrupted;
    if (isInterrupted) {
      resetSession('interrupted');
      input?.endStream('interrupted');
    } else {
      resumeOutput();
    }
  });

  return {
    store,
    getOutput: () => timedOutput,
    getRemainingStartupMs: () =>
      isOutputRequired() && !timedOutput?.hasStarted()
        ? Math.max(0, startupDeadlineMs - clocks.getMonotonicMs())
        : 0,
    resumeOutput,
    acquireOutput() {
      const holder = Symbol();
      outputHolders.add(holder);
      resumeOutput();
      return () => {
        outputHolders.delete(holder);
        scheduleUpdate();
      };
    },
    openInput(options) {
      const stream = runExclusive(async () => {
        input?.endStream('interrupted');
        await prepareInputChange();
        await setSessionMode('playAndRecord');
        clearSuspension();
        if (isOutputRequired()) {
          // Opening the output later would restart the engine under the input, and drop input samples.
          await Promise.allSettled([openOutput()]);
        }
        const openedInput = await openManagedInput(device, clocks, options, scheduleUpdate);
        // A route change that the input itself caused must not end it.
        updateRoute(device.getRoute());
        input = openedInput;
        return input.stream;
      });
      scheduleUpdate();
      return stream;
    },
  };
}
