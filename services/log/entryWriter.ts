import {type Entry, entrySchema, type Project, type Timestamp} from '../../models';
import type {ClockService} from '../clock';
import {findProject, type ProjectDependencies} from '../projects';
import {getEntryId, getEntryKey, type Records} from '../storage';
import type {LogCache} from './logCache';
import {summarizeLog} from './logSummary';

interface EntryDraft {
  /** Scene, take, chapter and part default to the project's values after `projectChanges`. */
  fields: Timestamp & Pick<Entry, 'type'> & Partial<Entry>;
  projectChanges?: Partial<Project>;
  /** Further records for the same transaction. */
  records?: Records;
}

export interface EntryWriter {
  /** Writes an entry and the counters that it changes in one transaction. */
  appendEntry(
    projectId: string,
    createDraft: (project: Project, entryId: string) => EntryDraft,
  ): Promise<Entry>;
  /** Also finds an entry that is in its undo period. */
  readEntry(entryId: string): Promise<Entry | null>;
  /**
   * Applies changes to the stored entry. Resolves to null, and writes nothing, once it has been removed.
   * An entry in its undo period is updated and stays deleted.
   */
  updateEntry(entryId: string, getChanges: (entry: Entry) => Partial<Entry>): Promise<Entry | null>;
}

export interface LogDependencies extends ProjectDependencies {
  clock: ClockService;
}

export function getShootPosition({
  currentScene,
  currentTake,
  chapter,
  part,
}: Project): Partial<Entry> {
  return {scene: currentScene, take: currentTake, chapter, part};
}

export function createEntryWriter(
  {repository, records, clocks, clock}: LogDependencies,
  cache: LogCache,
): EntryWriter {
  function readEntry(entryId: string): Promise<Entry | null> {
    return records.readRecord(getEntryKey(entryId), entrySchema);
  }

  /** Moving a clap to another scene or take changes the project's `slatedTakes`. */
  async function summarizeEdit(
    project: Project,
    previous: Entry,
    entry: Entry,
  ): Promise<Project | undefined> {
    if (entry.type !== 'clap' || (entry.scene === previous.scene && entry.take === previous.take)) {
      return undefined;
    }
    const entries = await cache.readEntries(project.id);
    return {
      ...project,
      ...summarizeLog(entries.map(other => (other.id === entry.id ? entry : other))),
    };
  }

  return {
    readEntry,
    appendEntry: (projectId, createDraft) =>
      repository.runExclusive(async () => {
        const current = repository.getProject(projectId);
        // The key derives from the counter, so a retry replaces a write whose outcome was unknown.
        const sequenceNumber = current.sequenceCounter + 1;
        const id = getEntryId(projectId, sequenceNumber);
        const draft = createDraft(current, id);
        const project = {...current, ...draft.projectChanges, sequenceCounter: sequenceNumber};
        const entry = entrySchema.parse({
          ...getShootPosition(project),
          transcriptStatus: 'none',
          ...draft.fields,
          id,
          projectId,
          sequenceNumber,
          updatedAt: new Date(clocks.getUtcMs()).toISOString(),
        });
        await repository.commitChanges({
          project: {...project, ...summarizeLog([entry], project)},
          records: {...draft.records, [getEntryKey(id)]: entry},
        });
        cache.putEntry(entry);
        clock.markAnchorUsed();
        return entry;
      }),
    updateEntry: (entryId, getChanges) =>
      repository.runExclusive(async () => {
        const previous = await readEntry(entryId);
        const project = previous && findProject(repository.store.getState(), previous.projectId);
        if (!project) {
          return null;
        }
        const updatedAt = new Date(clocks.getUtcMs()).toISOString();
        const entry = entrySchema.parse({...previous, ...getChanges(previous), updatedAt});
        await repository.commitChanges({
          project: await summarizeEdit(project, previous, entry),
          records: {[getEntryKey(entryId)]: entry},
        });
        if (!project.deletedEntryIds.includes(entryId)) {
          cache.putEntry(entry);
        }
        return entry;
      }),
  };
}
