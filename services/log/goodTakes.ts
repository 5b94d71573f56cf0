import type {Entry} from '../../models';

type TakeFields = Pick<Entry, 'type' | 'scene' | 'take'>;

export interface LogTotals {
  entryCount: number;
  clapCount: number;
  goodTakeCount: number;
}

function getTakeKey({scene = '', take}: TakeFields): string {
  return `${take}/${scene}`;
}

function collectGoodTakeKeys(entries: readonly TakeFields[]): Set<string> {
  return new Set(entries.filter(entry => entry.type === 'goodTake').map(getTakeKey));
}

/** Returns a predicate for the claps whose scene and take have a Good Take marker in `entries`. */
export function createGoodClapMatcher(
  entries: readonly TakeFields[],
): (entry: TakeFields) => boolean {
  const goodTakeKeys = collectGoodTakeKeys(entries);
  return entry =>
    entry.type === 'clap' && entry.take !== undefined && goodTakeKeys.has(getTakeKey(entry));
}

/** A take that was marked twice counts once. */
export function countTotals(entries: readonly TakeFields[]): LogTotals {
  return {
    entryCount: entries.length,
    clapCount: entries.filter(entry => entry.type === 'clap').length,
    goodTakeCount: collectGoodTakeKeys(entries).size,
  };
}
