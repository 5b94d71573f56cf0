import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Entry, Project, Timestamp} from '../../models';
import type {Clocks} from '../../platform/clocks';
import type {AudioSessionManager} from '../audio';
import type {ClockService} from '../clock';
import {type ClapOptions, getShootPosition, type LogService} from '../log';
import {convertFramesToMs, getFrameRate} from '../timecode';

const FLASH_FRAME_COUNT = 2;
const HOLD_MS = 1500;
/** One third of a second, less the rounding error that would add a frame where it is a whole number of frames. */
const MIN_CLAP_INTERVAL_MS = 1000 / 3 - 0.1;
const DEFAULT_OPTIONS: ClapOptions = {isTailSlate: false, isMos: false};

interface Clap {
  /** As it was at the tap. */
  project: Project;
  timestamp: Timestamp;
  options: ClapOptions;
  /** The flash covers [flashStartMs, flashEndMs) of monotonic time. */
  flashStartMs: number;
  flashEndMs: number;
  hasFlashed: boolean;
  /** Null until the write has succeeded. */
  entry: Entry | null;
}

export interface SlateState {
  /** For the next tap. */
  options: ClapOptions;
  /** Claps that wait for their flash or are held, oldest first. */
  claps: Clap[];
  failedClaps: Clap[];
}

export interface SlateService {
  store: StoreApi<SlateState>;
  setOptions(changes: Partial<ClapOptions>): void;
  /** Schedules the flash and the beep on the next reachable frame, and logs that frame. It never rejects. */
  triggerClap(project: Project): Promise<void>;
  /** Logs the failed claps with the timecode, scene and take at which they were filmed. */
  retryFailedClaps(): Promise<void>;
}

export interface SlateFace extends ClapOptions {
  clapNumber: number;
  /** The clap that the slate holds. Only a stored clap is held. */
  heldEntry: Entry | null;
}

export function getSlateFace({options, claps}: SlateState, {clapCounter}: Project): SlateFace {
  const clap = claps.filter(({hasFlashed}) => hasFlashed).at(-1) ?? claps.at(0);
  return {
    ...(clap?.options ?? options),
    clapNumber: clap?.entry?.clapNumber ?? clapCounter + 1,
    heldEntry: clap?.hasFlashed ? clap.entry : null,
  };
}

interface SlateDependencies {
  clocks: Clocks;
  clock: ClockService;
  log: LogService;
  audio: Pick<AudioSessionManager, 'getBeepLeadMs' | 'scheduleBeep'>;
}

export function createSlateService({clocks, clock, log, audio}: SlateDependencies): SlateService {
  const store = createStore<SlateState>(() => ({
    options: DEFAULT_OPTIONS,
    claps: [],
    failedClaps: [],
  }));
  let previousFlashStartMs = -Infinity;

  function updateClap({flashStartMs}: Clap, changes: Partial<Clap>): void {
    store.setState(({claps}) => ({
      claps: claps.map(clap => (clap.flashStartMs === flashStartMs ? {...clap, ...changes} : clap)),
    }));
  }

  function waitUntil(monotonicMs: number): Promise<void> {
    return new Promise(resolve =>
      setTimeout(resolve, Math.max(0, monotonicMs - clocks.getMonotonicMs())),
    );
  }

  function scheduleClap(project: Project): Clap {
    const {options} = store.getState();
    const frameRate = getFrameRate(project);
    const leadMs = Math.max(
      clocks.getDisplayLatencyMs(),
      options.isMos ? 0 : audio.getBeepLeadMs(),
    );
    const earliestMs = Math.max(
      clocks.getMonotonicMs() + leadMs,
      previousFlashStartMs + MIN_CLAP_INTERVAL_MS,
    );
    const earliestPosition = clock.getFramePosition(frameRate, earliestMs);
    const flashStartMs =
      earliestMs + convertFramesToMs(Math.ceil(earliestPosition) - earliestPosition, frameRate);
    const flashMs = convertFramesToMs(FLASH_FRAME_COUNT, frameRate);
    previousFlashStartMs = flashStartMs;
    const clap = {
      project,
      timestamp: clock.createTimestamp(frameRate, flashStartMs),
      options,
      flashStartMs,
      flashEndMs: flashStartMs + flashMs,
      hasFlashed: false,
      entry: null,
    };
    store.setState(({claps}) => ({options: DEFAULT_OPTIONS, claps: [...claps, clap]}));
    if (!options.isMos) {
      audio.scheduleBeep(flashStartMs, flashMs);
    }
    return clap;
  }

  /** Resolves to null when the write failed. */
  async function writeClap(clap: Clap, fields?: Partial<Entry>): Promise<Entry | null> {
    try {
      return await log.logClap(clap.project.id, clap.timestamp, {...clap.options, ...fields});
    } catch {
      store.setState(({failedClaps}) => ({failedClaps: [...failedClaps, clap]}));
      return null;
    }
  }

  return {
    store,
    setOptions: changes => store.setState(({options}) => ({options: {...options, ...changes}})),
    async triggerClap(project) {
      const clap = scheduleClap(project);
      void waitUntil(clap.flashStartMs).then(() => updateClap(clap, {hasFlashed: true}));
      const entry = await writeClap(clap);
      updateClap(clap, {entry});
      await waitUntil(Math.max(clap.flashEndMs, clocks.getMonotonicMs()) + (entry ? HOLD_MS : 0));
      store.setState(({claps}) => ({
        claps: claps.filter(({flashStartMs}) => flashStartMs > clap.flashStartMs),
      }));
    },
    async retryFailedClaps() {
      const {failedClaps} = store.getState();
      store.setState({failedClaps: []});
      await Promise.all(failedClaps.map(clap => writeClap(clap, getShootPosition(clap.project))));
    },
  };
}
