import {createFileStem} from '../sharing';
import {formatFrameRate} from '../timecode';
import {joinParts} from './entryText';
import type {ExportPlan} from './plan';
import type {TimelineEvent} from './timeline';

/** Returns the first and the last shoot day of `events`, or one date when they are equal. */
export function getBoundaryDates(events: TimelineEvent[]): string[] {
  return [...new Set([events[0].date, events[events.length - 1].date])];
}

/** Returns `Harbour_A001_2027-01-07_25fps`, followed by `_clap27` when aligned with a clap. */
export function createBaseName(plan: ExportPlan, dates = getBoundaryDates(plan.events)): string {
  return joinParts(
    [
      createFileStem(plan.project.name, plan.reelName),
      ...dates,
      formatFrameRate(plan.frameRate).replace(' ', ''),
      plan.alignedClap && `clap${plan.alignedClap.entry.clapNumber ?? ''}`,
    ],
    '_',
  );
}

/** Returns `index + 1`, padded so that `count` file names sort in order. */
export function formatOrdinal(index: number, count: number): string {
  return String(index + 1).padStart(String(count).length, '0');
}

/** Returns `2of3`, or an empty string when `count` is 1. */
export function formatPartLabel(index: number, count: number): string {
  return count > 1 ? `${formatOrdinal(index, count)}of${count}` : '';
}
