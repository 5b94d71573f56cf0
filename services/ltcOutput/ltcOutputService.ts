import {createStore, type StoreApi} from 'zustand/vanilla';
import type {FrameRate, Project, Settings} from '../../models';
import type {BackgroundNotification} from '../../platform/audio';
import {
  type AudioSessionManager,
  convertDbToGain,
  getCableLevelDb,
  isCableRoute,
  type LtcQueue,
  type LtcReservation,
  type ChannelPeaks,
} from '../audio';
import type {ClockService} from '../clock';
import {type ProjectService, selectCurrentProject} from '../projects';
import type {SettingsService} from '../settings';
import {getFrameRate} from '../timecode';
import {createSteeredSignal, type SteeredSignal} from './steeredSignal';

/** A start misses its deadline only when the JS thread is preempted during it. */
const MAX_START_ATTEMPT_COUNT = 5;

type LtcStatus = 'stopped' | 'starting' | 'running' | 'noCable' | 'interrupted' | 'failed';

export interface LtcOutputState {
  /** `noCable` and `interrupted` are pauses: the signal resumes in phase by itself. */
  status: LtcStatus;
  /** The project rate that is being sent, also during a pause. Null when stopped. */
  frameRate: FrameRate | null;
  /** The monotonic time of the last start by the user. */
  startedAtMs: number;
}

export interface LtcOutputService {
  store: StoreApi<LtcOutputState>;
  /** Does nothing without a current project. The signal then follows the current project. */
  startOutput(notification: BackgroundNotification): void;
  stopOutput(): void;
  /** Tries to leave the status `interrupted` or `failed`. */
  resumeOutput(): void;
  measurePeaks(): ChannelPeaks;
  /** Returns what would happen to the signal if `project` became the current one, or null if nothing. */
  getSwitchEffect(project: Pick<Project, 'fps' | 'dropFrame'> | null): 'rateChange' | 'stop' | null;
}

interface LtcOutputDependencies {
  audio: AudioSessionManager;
  clock: ClockService;
  projects: Pick<ProjectService, 'store'>;
  settings: SettingsService;
}

export function createLtcOutputService({
  audio,
  clock,
  projects,
  settings,
}: LtcOutputDependencies): LtcOutputService {
  const store = createStore<LtcOutputState>(() => ({
    status: 'stopped',
    frameRate: null,
    startedAtMs: 0,
  }));
  let reservation: LtcReservation | null = null;
  let stream: {queue: LtcQueue; signal: SteeredSignal} | null = null;

  function stopStream(): void {
    stream?.queue.stop();
    stream = null;
  }

  /** The audio library swallows exceptions from its callbacks, which would end the signal unnoticed. */
  function runGuarded(task: () => void): void {
    try {
      task();
    } catch {
      store.setState({status: 'failed'});
      stopStream();
    }
  }

  /** Returns false when the stream is out of phase. */
  function fillQueue(): boolean {
    if (!stream) {
      return true;
    }
    const {queue, signal} = stream;
    const levelDb = getCableLevelDb(settings.store.getState());
    const isContinuous = queue.fillBuffers(
      (samples, startMs, endMs) => signal.renderBuffer(samples, startMs, endMs, levelDb),
      settings.store.getState().ltcChannel,
    );
    return isContinuous && !signal.hasLostPhase();
  }

  function refillQueue(): void {
    clock.refreshReference();
    if (!fillQueue()) {
      restartStream();
    }
  }

  function getIdleStatus(): LtcStatus {
    const {outputStatus, route} = audio.store.getState();
    if (outputStatus === 'interrupted' || outputStatus === 'failed') {
      return outputStatus;
    }
    return isCableRoute(route) ? 'starting' : 'noCable';
  }

  function restartStream(): void {
    const {frameRate} = store.getState();
    if (!reservation || !frameRate) {
      return;
    }
    for (let attemptCount = 0; attemptCount < MAX_START_ATTEMPT_COUNT; attemptCount++) {
      const queue = reservation.openQueue(() => runGuarded(refillQueue));
      stream = queue && {queue, signal: createSteeredSignal(clock, frameRate)};
      if (fillQueue()) {
        store.setState({status: stream ? 'running' : getIdleStatus()});
        return;
      }
    }
    throw new Error(`the LTC queue underran in ${MAX_START_ATTEMPT_COUNT} consecutive starts`);
  }

  function applySettings(current: Settings, previous: Settings): void {
    const changeDb = getCableLevelDb(current) - getCableLevelDb(previous);
    if (changeDb !== 0 || current.ltcChannel !== previous.ltcChannel) {
      stream?.queue.replaceBuffers(convertDbToGain(changeDb), current.ltcChannel);
      refillQueue();
    }
  }

  function stopOutput(): void {
    const endedReservation = reservation;
    if (endedReservation) {
      reservation = null;
      stream = null;
      endedReservation.release();
      clock.setLtcActive(false);
      store.setState({status: 'stopped', frameRate: null});
    }
  }

  const getSwitchEffect: LtcOutputService['getSwitchEffect'] = project => {
    const {frameRate} = store.getState();
    if (!frameRate || (project && getFrameRate(project) === frameRate)) {
      return null;
    }
    return project ? 'rateChange' : 'stop';
  };

  audio.store.subscribe((current, previous) => {
    if (current.outputStatus !== previous.outputStatus || current.route !== previous.route) {
      runGuarded(restartStream);
    }
  });
  clock.store.subscribe((current, previous) => {
    if (current.discontinuityCount !== previous.discontinuityCount) {
      runGuarded(restartStream);
    }
  });
  settings.store.subscribe((current, previous) =>
    runGuarded(() => applySettings(current, previous)),
  );
  projects.store.subscribe(state => {
    const project = selectCurrentProject(state);
    if (!project) {
      stopOutput();
    } else if (getSwitchEffect(project)) {
      store.setState({frameRate: getFrameRate(project)});
      runGuarded(restartStream);
    }
  });

  return {
    store,
    stopOutput,
    getSwitchEffect,
    measurePeaks: () => stream?.queue.measurePeaks() ?? {left: 0, right: 0},
    startOutput(notification) {
      const project = selectCurrentProject(projects.store.getState());
      if (project && !reservation) {
        clock.setLtcActive(true);
        reservation = audio.reserveLtc(notification);
        store.setState({
          status: 'starting',
          frameRate: getFrameRate(project),
          startedAtMs: clock.getMonotonicMs(),
        });
        runGuarded(restartStream);
      }
    },
    resumeOutput() {
      audio.resumeOutput();
      if (!stream) {
        runGuarded(restartStream);
      }
    },
  };
}
