import type {Entry} from '../../models';
import {countTotals, createGoodClapMatcher, type LogTotals} from './goodTakes';
import {createLogMatcher, type IndexedEntry, type LogFilter} from './logSearch';
import {splitShootDays} from './shootDays';

/** A shoot date (`YYYY-MM-DD`), which heads the entries after it, or an entry. */
export type LogRow = string | Entry;

interface LogView {
  /** Most recently used first. */
  scenes: string[];
  isGoodClap(entry: Entry): boolean;
  /** Returns the matching entries newest first, with their totals. */
  queryRows(filter: LogFilter): {rows: LogRow[]; totals: LogTotals};
}

/** Derives what does not depend on the filter once, so that a keystroke only runs the filter. */
export function createLogView(items: IndexedEntry[]): LogView {
  const entries = items.map(item => item.entry);
  const days = splitShootDays(entries, index => items[index].utcMs).reverse();
  const scenes = new Set(entries.map(entry => entry.scene).reverse());
  return {
    scenes: [...scenes].filter(scene => scene !== undefined),
    isGoodClap: createGoodClapMatcher(entries),
    queryRows(filter) {
      const matchesFilter = createLogMatcher(filter);
      const rows: LogRow[] = [];
      const matches: Entry[] = [];
      let index = items.length;
      for (const day of days) {
        const startIndex = index - day.entries.length;
        const previousMatchCount = matches.length;
        while (index > startIndex) {
          const item = items[--index];
          if (matchesFilter(item)) {
            if (matches.length === previousMatchCount) {
              rows.push(day.date);
            }
            rows.push(item.entry);
            matches.push(item.entry);
          }
        }
      }
      return {rows, totals: countTotals(matches)};
    },
  };
}
