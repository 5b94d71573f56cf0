import {createStore, type StoreApi} from 'zustand/vanilla';
import {type Entry, entrySchema, type Project, projectSchema} from '../../models';
import {findProject, type ProjectDependencies, selectProjects} from '../projects';
import {getAudioPath, getEntryKey, getProjectKey} from '../storage';
import type {LogCache} from './logCache';
import {summarizeLog} from './logSummary';

const UNDO_TIMEOUT_MS = 5000;

export interface EntryDeletion {
  /** Deleted entries that can still be restored, oldest deletion first. */
  undoStore: StoreApi<{entries: Entry[]}>;
  /** Hides the entry now, and removes it with its audio after the undo period or at the next launch. */
  deleteEntry(entry: Entry): Promise<void>;
  /** Removes the entry without an undo period, and applies `projectChanges` in the same transaction. */
  discardEntry(entry: Entry, projectChanges?: Partial<Project>): Promise<void>;
  /** Does nothing once the undo period has ended. */
  restoreEntry(entry: Entry): Promise<void>;
}

export function createEntryDeletion(
  {repository, records, fileSystem}: ProjectDependencies,
  cache: LogCache,
): EntryDeletion {
  const {runExclusive} = repository;
  const undoStore = createStore(() => ({entries: [] as Entry[]}));
  const undoTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function clearDeletionRecord(project: Project, entryId: string): Project {
    return {...project, deletedEntryIds: project.deletedEntryIds.filter(id => id !== entryId)};
  }

  /** Removes the file before the record, so that an interruption leaves no orphan. */
  async function purgeEntry(projectId: string, entryId: string): Promise<void> {
    try {
      await fileSystem.removePath(`${fileSystem.dataDirectory}/${getAudioPath(entryId)}`);
      await runExclusive(async () => {
        await records.removeRecords([getEntryKey(entryId)]);
        const project = findProject(repository.store.getState(), projectId);
        if (project) {
          await repository.forceChanges({project: clearDeletionRecord(project, entryId)});
        }
      });
    } catch {
      // The deletion stays recorded, and runs again at the next launch.
    }
  }

  async function recordDeletion(entry: Entry, projectChanges?: Partial<Project>): Promise<void> {
    await runExclusive(async () => {
      const project = clearDeletionRecord(repository.getProject(entry.projectId), entry.id);
      const remainingEntries = (await cache.readEntries(project.id)).filter(
        ({id}) => id !== entry.id,
      );
      const deletedEntryIds = [...project.deletedEntryIds, entry.id];
      await repository.forceChanges({
        project: {
          ...project,
          ...projectChanges,
          ...summarizeLog(remainingEntries),
          deletedEntryIds,
        },
      });
      cache.dropEntry(entry);
    });
  }

  function endUndoPeriod(entryId: string): void {
    clearTimeout(undoTimers.get(entryId));
    undoStore.setState(({entries}) => ({entries: entries.filter(({id}) => id !== entryId)}));
    undoTimers.delete(entryId);
  }

  function startUndoPeriod(entry: Entry): void {
    endUndoPeriod(entry.id);
    const timer = setTimeout(() => {
      endUndoPeriod(entry.id);
      void purgeEntry(entry.projectId, entry.id);
    }, UNDO_TIMEOUT_MS);
    undoTimers.set(entry.id, timer);
    undoStore.setState(({entries}) => ({entries: [...entries, entry]}));
  }

  async function revertDeletion(deleted: Entry): Promise<void> {
    // A transcript can have arrived during the undo period.
    const entry = (await records.readRecord(getEntryKey(deleted.id), entrySchema)) ?? deleted;
    const entries = [...(await cache.readEntries(entry.projectId)), entry].sort(
      (a, b) => a.sequenceNumber - b.sequenceNumber,
    );
    const project = clearDeletionRecord(repository.getProject(entry.projectId), entry.id);
    // A deletion that a full disk kept from being stored needs no write to be undone.
    const storedProject = await records.readRecord(getProjectKey(project.id), projectSchema);
    const writeChanges = storedProject?.deletedEntryIds.includes(entry.id)
      ? repository.commitChanges
      : repository.forceChanges;
    await writeChanges({project: {...project, ...summarizeLog(entries)}});
    cache.putEntry(entry);
  }

  for (const project of selectProjects(repository.store.getState())) {
    project.deletedEntryIds.forEach(entryId => purgeEntry(project.id, entryId));
  }

  return {
    undoStore,
    async deleteEntry(entry) {
      // Loading outside the exclusive section keeps a long log from delaying a clap.
      await cache.loadLog();
      await recordDeletion(entry);
      startUndoPeriod(entry);
    },
    async discardEntry(entry, projectChanges) {
      await recordDeletion(entry, projectChanges);
      await purgeEntry(entry.projectId, entry.id);
    },
    async restoreEntry(entry) {
      if (undoTimers.has(entry.id)) {
        // After a failed write the entry stays restorable, with no timeout, so that Undo can be retried.
        clearTimeout(undoTimers.get(entry.id));
        await runExclusive(async () => {
          if (undoTimers.has(entry.id)) {
            await revertDeletion(entry);
            endUndoPeriod(entry.id);
          }
        });
      }
    },
  };
}
