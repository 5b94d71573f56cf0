// Pure transitions of the persisted sync state.
import type {DeviceTime, Jam, SyncState} from '../../models';
import {
  convertMsToFrames,
  DAY_MS,
  HOUR_MS,
  subtractFrames,
  wrapSigned,
  wrapUnsigned,
} from '../timecode';
import {compareJam, type JamComparison} from './drift';
import {
  computeElapsedMs,
  convertFramesToOffsetMs,
  convertOffsetMsToFrames,
  createSnapshot,
} from './snapshot';

/** Phone time has a resolution of 1 ms; slewing below this threshold would only follow rounding. */
const MIN_SLEW_MS = 2;
const MAX_SLEW_MS = 1000;
const RENEWAL_IDLE_MS = 6 * HOUR_MS;
const USED_ANCHOR_MIN_AGE_MS = 18 * HOUR_MS;
const MAX_JAM_COUNT = 24;

export interface ClockReading extends DeviceTime {
  localMs: number;
}

export type JamInput = Pick<
  Jam,
  'source' | 'frameRate' | 'framePosition' | 'monotonicMs' | 'uncertaintyMs'
>;

export function isJammed(sync: SyncState): boolean {
  return sync.source !== 'phone' && sync.source !== 'manual';
}

export function createPhoneSync(
  {localMs, ...reading}: ClockReading,
  userBits = '00000000',
): SyncState {
  return {
    source: 'phone',
    offsetMs: 0,
    userBits,
    anchorLocalMs: localMs,
    isAnchorUsed: false,
    checkpoint: {...reading, elapsedMs: 0},
    slewMs: 0,
    lastActiveElapsedMs: 0,
    jams: [],
  };
}

/** Returns elapsed local time minus elapsed reference time. `localMs` is read at the checkpoint. */
function getPhoneLeadMs(sync: SyncState, localMs: number): number {
  return localMs - sync.anchorLocalMs - sync.checkpoint.elapsedMs;
}

export function hasPhoneTimeStepped(sync: SyncState, localMs: number): boolean {
  return !isJammed(sync) && Math.abs(getPhoneLeadMs(sync, localMs)) > MAX_SLEW_MS;
}

/** Moves the checkpoint to `reading` without moving timecode. UTC bridges a reboot. */
export function advanceCheckpoint(sync: SyncState, {localMs, ...reading}: ClockReading): SyncState {
  const {checkpoint} = sync;
  const elapsedMs =
    reading.bootId === checkpoint.bootId
      ? computeElapsedMs(createSnapshot(sync), reading.monotonicMs)
      : checkpoint.elapsedMs + reading.utcMs - checkpoint.utcMs;
  const advanced = {...sync, checkpoint: {...reading, elapsedMs}};
  const leadMs = getPhoneLeadMs(advanced, localMs);
  const shouldSlew =
    !isJammed(sync) && Math.abs(leadMs) >= MIN_SLEW_MS && Math.abs(leadMs) <= MAX_SLEW_MS;
  return {...advanced, slewMs: shouldSlew ? leadMs : 0};
}

export function isNewShootDay(sync: SyncState): boolean {
  const {elapsedMs} = sync.checkpoint;
  return (
    !isJammed(sync) &&
    elapsedMs - sync.lastActiveElapsedMs >= RENEWAL_IDLE_MS &&
    (!sync.isAnchorUsed || elapsedMs >= USED_ANCHOR_MIN_AGE_MS)
  );
}

export function renewAnchor(
  {source, offsetMs, userBits}: SyncState,
  reading: ClockReading,
): SyncState {
  return {...createPhoneSync(reading, userBits), source, offsetMs};
}

function getJamOffsetMs(sync: SyncState): number {
  return sync.jams.at(-1)?.offsetMs ?? 0;
}

/** Returns the part of `offsetMs` that the user added to phone time or to the last jam. */
export function getManualOffsetMs(sync: SyncState): number {
  return wrapSigned(sync.offsetMs - getJamOffsetMs(sync), DAY_MS);
}

export function applyManualOffset(sync: SyncState, manualOffsetMs: number): SyncState {
  if (!Number.isFinite(manualOffsetMs)) {
    throw new RangeError(`manualOffsetMs must be finite, received ${manualOffsetMs}`);
  }
  const offsetMs = getJamOffsetMs(sync) + wrapSigned(Math.round(manualOffsetMs), DAY_MS);
  if (isJammed(sync)) {
    return {...sync, offsetMs};
  }
  return {...sync, offsetMs, source: offsetMs === 0 ? 'phone' : 'manual'};
}

export function applyJam(
  sync: SyncState,
  input: JamInput,
  reading: ClockReading,
): {sync: SyncState; comparison: JamComparison} {
  const {source, frameRate, framePosition, monotonicMs, uncertaintyMs} = input;
  const {bootId, utcMs} = reading;
  const observation = {source, frameRate, framePosition, monotonicMs, uncertaintyMs, bootId, utcMs};
  const masterPosition =
    framePosition + convertMsToFrames(reading.monotonicMs - monotonicMs, frameRate);
  if (!Number.isFinite(masterPosition + uncertaintyMs)) {
    throw new RangeError(
      `jam values must be finite, received ${framePosition}, ${monotonicMs}, ${uncertaintyMs}`,
    );
  }
  const comparison = compareJam(sync, observation);
  const phonePosition = convertOffsetMsToFrames(wrapUnsigned(reading.localMs, DAY_MS), frameRate);
  const exactOffsetMs = convertFramesToOffsetMs(
    subtractFrames(masterPosition, phonePosition, frameRate),
    frameRate,
  );
  const offsetMs = Math.round(exactOffsetMs);
  const renewed = createPhoneSync(reading, sync.userBits);
  const jam = {...observation, offsetMs, driftMs: comparison.driftMs};
  return {
    comparison,
    sync: {
      ...renewed,
      source,
      offsetMs,
      // `offsetMs` is an integer; the checkpoint keeps the remaining fraction.
      checkpoint: {...renewed.checkpoint, elapsedMs: exactOffsetMs - offsetMs},
      lastJamAt: new Date(utcMs).toISOString(),
      jams: [...(comparison.isSameMaster ? sync.jams : []), jam].slice(-MAX_JAM_COUNT),
      measuredRate: comparison.measuredRate,
    },
  };
}
