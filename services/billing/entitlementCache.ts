import type {DeviceTime} from '../../models';
import type {Entitlement} from '../../models/entitlement';
import type {StoreStatus} from '../../platform/billing';
import type {Clocks} from '../../platform/clocks';
import {readDeviceTime} from '../clock';
import {DAY_MS, HOUR_MS} from '../timecode';

export const MAX_OFFLINE_DAYS = 7;
const MAX_AGE_MS = MAX_OFFLINE_DAYS * DAY_MS;
/** The start of the fifth day. */
const WARNING_AGE_MS = 4 * DAY_MS;
/** A correction of the wall clock by less than this, across a reboot, is not a rollback. */
const ROLLBACK_TOLERANCE_MS = HOUR_MS;

export interface Subscription {
  isPro: boolean;
  /** `unconfirmed` is a cached subscription that needs an online check before it unlocks again. */
  status: 'free' | 'active' | 'unconfirmed' | 'expired';
  /** Days until `unconfirmed`, rounded up. Null before the fifth day offline. */
  remainingOfflineDays: number | null;
}

/** Returns null when the interval is unknown: the device rebooted, and its wall clock was set back. */
function measureIntervalMs(earlier: DeviceTime, later: DeviceTime): number | null {
  if (earlier.bootId === later.bootId) {
    return later.monotonicMs - earlier.monotonicMs;
  }
  // The monotonic clock restarted inside the interval, so its value is a lower bound.
  const utcIntervalMs = later.utcMs - earlier.utcMs;
  return utcIntervalMs < later.monotonicMs - ROLLBACK_TOLERANCE_MS
    ? null
    : Math.max(utcIntervalMs, later.monotonicMs);
}

/** `status` must be an online response. */
export function createEntitlement(
  status: StoreStatus,
  previous: Entitlement | null,
  clocks: Clocks,
): Entitlement {
  const reading = readDeviceTime(clocks);
  const lastCheckedAt = new Date(reading.utcMs).toISOString();
  const endedAt = previous?.isPro ? lastCheckedAt : previous?.expiresAt;
  return {
    isPro: status.isPro,
    expiresAt: status.expiresAt ?? (status.isPro ? undefined : endedAt),
    lastCheckedAt,
    checkpoint: {...reading, ageMs: 0},
  };
}

/**
 * Moves the checkpoint to now. After an unknown interval it stays in the earlier boot, so that
 * correcting the wall clock makes the interval measurable again.
 */
export function advanceEntitlement(entitlement: Entitlement, clocks: Clocks): Entitlement {
  const reading = readDeviceTime(clocks);
  const intervalMs = measureIntervalMs(entitlement.checkpoint, reading);
  if (intervalMs === null) {
    return entitlement;
  }
  const ageMs = Math.max(
    entitlement.checkpoint.ageMs + intervalMs,
    reading.utcMs - Date.parse(entitlement.lastCheckedAt),
  );
  return {...entitlement, checkpoint: {...reading, ageMs}};
}

/**
 * Evaluates an entitlement at its checkpoint. `expiresAt` does not end Pro, because a renewal
 * cannot be observed offline.
 */
export function evaluateEntitlement(entitlement: Entitlement | null, bootId: string): Subscription {
  if (!entitlement?.isPro) {
    const status = entitlement?.expiresAt ? 'expired' : 'free';
    return {isPro: false, status, remainingOfflineDays: null};
  }
  const {checkpoint} = entitlement;
  if (checkpoint.bootId !== bootId || checkpoint.ageMs > MAX_AGE_MS) {
    return {isPro: false, status: 'unconfirmed', remainingOfflineDays: null};
  }
  const remainingDays = Math.max(1, Math.ceil((MAX_AGE_MS - checkpoint.ageMs) / DAY_MS));
  return {
    isPro: true,
    status: 'active',
    remainingOfflineDays: checkpoint.ageMs >= WARNING_AGE_MS ? remainingDays : null,
  };
}
