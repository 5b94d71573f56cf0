import type {Entry} from '../../models';
import {DAY_MS, HOUR_MS} from '../timecode';

/** An interval without entries that ends a shoot day. */
export const SHOOT_BREAK_MS = 6 * HOUR_MS;

export interface ShootDay<Item> {
  /** The local date on which the shoot day began, as `YYYY-MM-DD`. */
  date: string;
  entries: Item[];
}

export function formatLocalDate(utcMs: number): string {
  const date = new Date(utcMs);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(field => String(field).padStart(2, '0'))
    .join('-');
}

/**
 * Groups consecutive entries by shoot day. A shoot day continues past midnight until a break of
 * `SHOOT_BREAK_MS`, and lasts at most 24 h.
 */
export function splitShootDays<Item extends Pick<Entry, 'wallClock'>>(
  entries: readonly Item[],
  getUtcMs = (index: number): number => Date.parse(entries[index].wallClock),
): ShootDay<Item>[] {
  const days: ShootDay<Item>[] = [];
  let startMs = -Infinity;
  let previousMs = -Infinity;
  for (let index = 0; index < entries.length; index++) {
    const utcMs = getUtcMs(index);
    if (Number.isNaN(utcMs)) {
      throw new RangeError(
        `wallClock must be an ISO datetime, received ${entries[index].wallClock}`,
      );
    }
    if (Math.abs(utcMs - previousMs) >= SHOOT_BREAK_MS || utcMs - startMs >= DAY_MS) {
      startMs = utcMs;
      const date = formatLocalDate(utcMs);
      if (date !== days.at(-1)?.date) {
        days.push({date, entries: []});
      }
    }
    days[days.length - 1].entries.push(entries[index]);
    previousMs = utcMs;
  }
  return days;
}

/** Formats a `YYYY-MM-DD` date with its weekday. */
export function formatShootDate(
  date: string,
  languageTag: string,
  width: 'long' | 'short' = 'long',
): string {
  return new Date(date).toLocaleDateString(languageTag, {
    weekday: width,
    day: 'numeric',
    month: width,
    year: 'numeric',
    timeZone: 'UTC',
  });
}
