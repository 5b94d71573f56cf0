import {EMPTY_LOG_FIELDS, type Entry, type Project} from '../../models';

type LogSummary = Pick<Project, 'entryCount' | 'latestEntryId' | 'slatedTakes'>;

/** Returns the summary of a log that consists of `base` followed by `entries`. */
export function summarizeLog(entries: Entry[], base: LogSummary = EMPTY_LOG_FIELDS): LogSummary {
  const takeByScene = new Map(base.slatedTakes);
  for (const {type, scene, take} of entries) {
    if (type === 'clap' && scene !== undefined && take !== undefined) {
      takeByScene.set(scene, Math.max(take, takeByScene.get(scene) ?? 0));
    }
  }
  return {
    entryCount: base.entryCount + entries.length,
    latestEntryId: entries.at(-1)?.id ?? base.latestEntryId,
    slatedTakes: [...takeByScene],
  };
}
