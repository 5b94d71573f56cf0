import {createStore, type StoreApi} from 'zustand/vanilla';
import {type FrameRate, type SyncState, syncStateSchema, type Timestamp} from '../../models';
import type {Clocks} from '../../platform/clocks';
import type {Lifecycle} from '../../platform/lifecycle';
import {type RecordStore, SYNC_STATE_KEY} from '../storage';
import {
  DAY_MS,
  formatTimecode,
  MINUTE_MS,
  subtractFrames,
  wrapFrames,
  wrapUnsigned,
} from '../timecode';
import {readDeviceTime} from './deviceTime';
import type {JamComparison} from './drift';
import {
  type ClockSnapshot,
  computeFramePosition,
  convertOffsetMsToFrames,
  createSnapshot,
} from './snapshot';
import {
  advanceCheckpoint,
  applyJam,
  applyManualOffset,
  type ClockReading,
  createPhoneSync,
  hasPhoneTimeStepped,
  isNewShootDay,
  type JamInput,
  renewAnchor,
} from './transitions';

const REFRESH_INTERVAL_MS = 5000;
/** A stored checkpoint whose UTC differs by more would bridge a reboot with that error. */
const UTC_STEP_TOLERANCE_MS = 10;
/** Absorbs floating-point error when an instant was computed from a frame boundary. */
const FRAME_EPSILON = 1e-4;

export interface ClockState {
  sync: SyncState;
  snapshot: ClockSnapshot;
  /** Increases whenever timecode jumps: a jam, an offset change or a renewed anchor. */
  discontinuityCount: number;
  /** Phone time has stepped by more than the reference slews out. */
  hasPhoneTimeChanged: boolean;
  /** What the last automatic renewal replaced, until the user dismisses its notice. */
  snapshotBeforeRenewal: ClockSnapshot | null;
}

/** Each change applies at once. Its promise rejects when the write fails; a later refresh retries it. */
export interface ClockService {
  store: StoreApi<ClockState>;
  getMonotonicMs(): number;
  /** What a worklet needs to turn a display frame's timestamp into timecode. Read it again at each store change. */
  getDisplayTiming(): {snapshot: ClockSnapshot; frameTimestampOffsetMs: number};
  /** `monotonicMs` defaults to now. */
  getFramePosition(frameRate: FrameRate, monotonicMs?: number): number;
  /** Timecode minus the phone's time of day. */
  getPhoneDifferenceFrames(frameRate: FrameRate): number;
  /** `monotonicMs` defaults to now. */
  createTimestamp(frameRate: FrameRate, monotonicMs?: number): Timestamp;
  /** Compares the reference with phone time. Call it from audio callbacks while JS timers may be stopped. */
  refreshReference(): void;
  markAnchorUsed(): void;
  setLtcActive(isActive: boolean): void;
  dismissRenewal(): void;
  resetToPhoneClock(): Promise<void>;
  /** Sets the offset from phone time, or from the last jam when the source is a jam. */
  setManualOffsetMs(manualOffsetMs: number): Promise<void>;
  /** `userBits` is 8 upper-case hexadecimal digits. */
  setUserBits(userBits: string): Promise<void>;
  applyJam(input: JamInput): Promise<JamComparison>;
}

interface ClockDependencies {
  clocks: Clocks;
  lifecycle: Lifecycle;
  records: RecordStore;
}

export async function createClockService({
  clocks,
  lifecycle,
  records,
}: ClockDependencies): Promise<ClockService> {
  function readClocks(): ClockReading {
    const time = readDeviceTime(clocks);
    return {...time, localMs: time.utcMs + clocks.getUtcOffsetMs()};
  }

  let storedSync = await records.readRecord(SYNC_STATE_KEY, syncStateSchema);
  let isForeground = false;
  let isLtcActive = false;
  const initialSync = storedSync ?? createPhoneSync(readClocks());
  const store = createStore<ClockState>(() => ({
    sync: initialSync,
    snapshot: createSnapshot(initialSync),
    discontinuityCount: 0,
    hasPhoneTimeChanged: false,
    snapshotBeforeRenewal: null,
  }));

  function readCurrentSync(): {sync: SyncState; reading: ClockReading} {
    const reading = readClocks();
    return {sync: advanceCheckpoint(store.getState().sync, reading), reading};
  }

  function publishSync(
    nextSync: SyncState,
    reading: ClockReading,
    changes?: Partial<ClockState>,
  ): void {
    const sync = {
      ...nextSync,
      isAnchorUsed: nextSync.isAnchorUsed || isLtcActive,
      lastActiveElapsedMs:
        isForeground || isLtcActive ? nextSync.checkpoint.elapsedMs : nextSync.lastActiveElapsedMs,
    };
    store.setState({
      sync,
      snapshot: createSnapshot(sync),
      hasPhoneTimeChanged: hasPhoneTimeStepped(sync, reading.localMs),
      ...changes,
    });
  }

  async function persistSync(): Promise<void> {
    storedSync = store.getState().sync;
    await records.writeRecords({[SYNC_STATE_KEY]: storedSync});
  }

  /** A failed checkpoint write loses no user data, and the next periodic write replaces it. */
  function persistCheckpoint(): void {
    persistSync().catch(() => undefined);
  }

  function publishJump(
    sync: SyncState,
    reading: ClockReading,
    snapshotBeforeRenewal: ClockSnapshot | null = null,
  ): void {
    publishSync(sync, reading, {
      discontinuityCount: store.getState().discontinuityCount + 1,
      snapshotBeforeRenewal,
    });
  }

  function isStoredSyncStale({monotonicMs, utcMs}: ClockReading): boolean {
    if (!storedSync) {
      return true;
    }
    const ageMs = monotonicMs - storedSync.checkpoint.monotonicMs;
    const utcStepMs = utcMs - storedSync.checkpoint.utcMs - ageMs;
    return ageMs >= MINUTE_MS || Math.abs(utcStepMs) > UTC_STEP_TOLERANCE_MS;
  }

  function refreshReference(): void {
    // Rate-limited, because audio callbacks arrive several times a second.
    if (clocks.getMonotonicMs() - store.getState().snapshot.monotonicMs < REFRESH_INTERVAL_MS / 2) {
      return;
    }
    const {sync, reading} = readCurrentSync();
    publishSync(sync, reading);
    if (isStoredSyncStale(reading)) {
      persistCheckpoint();
    }
  }

  function updateActivity(nextIsForeground: boolean, nextIsLtcActive: boolean): void {
    const {sync, reading} = readCurrentSync();
    // The first publication closes the interval of the previous activity; the second opens the next.
    if (!isForeground && !isLtcActive && isNewShootDay(sync)) {
      publishJump(renewAnchor(sync, reading), reading, createSnapshot(sync));
    } else {
      publishSync(sync, reading);
    }
    isForeground = nextIsForeground;
    isLtcActive = nextIsLtcActive;
    publishSync(store.getState().sync, reading);
    persistCheckpoint();
  }

  function getFramePosition(frameRate: FrameRate, monotonicMs = clocks.getMonotonicMs()): number {
    return computeFramePosition(store.getState().snapshot, monotonicMs, frameRate);
  }

  updateActivity(lifecycle.isForeground(), false);
  lifecycle.onForegroundChange(nextIsForeground => updateActivity(nextIsForeground, isLtcActive));
  setInterval(refreshReference, REFRESH_INTERVAL_MS);

  return {
    store,
    getFramePosition,
    refreshReference,
    getMonotonicMs: () => clocks.getMonotonicMs(),
    getDisplayTiming: () => ({
      snapshot: store.getState().snapshot,
      frameTimestampOffsetMs: clocks.getFrameTimestampOffsetMs(),
    }),
    setLtcActive: isActive => updateActivity(isForeground, isActive),
    dismissRenewal: () => store.setState({snapshotBeforeRenewal: null}),
    getPhoneDifferenceFrames(frameRate) {
      const {monotonicMs, localMs} = readClocks();
      const phonePosition = convertOffsetMsToFrames(wrapUnsigned(localMs, DAY_MS), frameRate);
      return subtractFrames(getFramePosition(frameRate, monotonicMs), phonePosition, frameRate);
    },
    createTimestamp(frameRate, monotonicMs = clocks.getMonotonicMs()) {
      const tcFrames = wrapFrames(
        Math.floor(getFramePosition(frameRate, monotonicMs) + FRAME_EPSILON),
        frameRate,
      );
      const {offsetMs, anchorLocalMs} = store.getState().sync;
      const utcMs = clocks.getUtcMs() + monotonicMs - clocks.getMonotonicMs();
      return {
        tcFrames,
        tcText: formatTimecode(tcFrames, frameRate),
        wallClock: new Date(utcMs).toISOString(),
        offsetMs,
        anchorLocalMs,
      };
    },
    markAnchorUsed() {
      if (!store.getState().sync.isAnchorUsed) {
        const {sync, reading} = readCurrentSync();
        publishSync({...sync, isAnchorUsed: true}, reading);
        persistCheckpoint();
      }
    },
    resetToPhoneClock() {
      const {sync, reading} = readCurrentSync();
      publishJump(createPhoneSync(reading, sync.userBits), reading);
      return persistSync();
    },
    async setManualOffsetMs(manualOffsetMs) {
      const {sync, reading} = readCurrentSync();
      const nextSync = applyManualOffset(sync, manualOffsetMs);
      if (nextSync.offsetMs !== sync.offsetMs) {
        publishJump(nextSync, reading);
      }
      await persistSync();
    },
    async setUserBits(userBits) {
      const {sync, reading} = readCurrentSync();
      publishSync({...sync, userBits: syncStateSchema.shape.userBits.parse(userBits)}, reading);
      await persistSync();
    },
    async applyJam(input) {
      const {sync, reading} = readCurrentSync();
      const result = applyJam(sync, input, reading);
      publishJump(result.sync, reading);
      await persistSync();
      return result.comparison;
    },
  };
}
