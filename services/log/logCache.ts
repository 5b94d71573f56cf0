import {createStore, type StoreApi} from 'zustand/vanilla';
import {type Entry, entrySchema} from '../../models';
import {forEachInTimeSlices} from '../concurrency';
import {findProject, type ProjectRepository, selectCurrentProject} from '../projects';
import {getEntryId, getEntryKey, getEntryKeyPrefix, type RecordStore} from '../storage';
import {indexEntry, type IndexedEntry} from './logSearch';
import {summarizeLog} from './logSummary';

/** The log of the current project. */
export interface LogState {
  projectId: string | null;
  status: 'unloaded' | 'loading' | 'loaded' | 'failed';
  /** Oldest first. While a long log is loading, only its newest entries. */
  items: IndexedEntry[];
  /** Available without loading the log. */
  latestEntry: Entry | null;
}

export interface LogCache {
  store: StoreApi<LogState>;
  /** Loads the current project's log unless it is loaded. */
  loadLog(): Promise<void>;
  /** Resolves to any project's entries in the order in which they happened. */
  readEntries(projectId: string): Promise<Entry[]>;
  /** Reflects a committed append or edit. */
  putEntry(entry: Entry): void;
  /** Reflects a recorded deletion. */
  dropEntry(entry: Entry): void;
}

const PREVIEW_ENTRY_COUNT = 100;
/** A shorter log loads about as fast as its preview. */
const MIN_PREVIEWED_LOG_LENGTH = 1000;

type ItemsUpdate = (items: IndexedEntry[]) => IndexedEntry[];

/** Replaces the item with `sequenceNumber`, or inserts at its position. Searches from the newest item. */
function spliceItem(
  items: IndexedEntry[],
  sequenceNumber: number,
  replacement: IndexedEntry[],
): IndexedEntry[] {
  let index = items.length;
  while (index > 0 && items[index - 1].entry.sequenceNumber >= sequenceNumber) {
    index--;
  }
  if (index === items.length) {
    return items.concat(replacement);
  }
  const endIndex = items[index].entry.sequenceNumber === sequenceNumber ? index + 1 : index;
  return items.slice(0, index).concat(replacement, items.slice(endIndex));
}

export async function createLogCache(
  repository: ProjectRepository,
  records: RecordStore,
): Promise<LogCache> {
  const store = createStore<LogState>(() => ({
    projectId: null,
    status: 'unloaded',
    items: [],
    latestEntry: null,
  }));
  /** The running load, with the changes that were committed after it started. */
  let activeLoad: {promise: Promise<void>; updates: ItemsUpdate[]} | null = null;

  async function readStoredEntries(projectId: string, keys?: string[]): Promise<Entry[]> {
    const deletedIds = new Set(repository.getProject(projectId).deletedEntryIds);
    keys ??= await records.listKeys(getEntryKeyPrefix(projectId));
    const entries = await records.readRecords(keys, entrySchema);
    return entries
      .filter(entry => !deletedIds.has(entry.id))
      .sort((a, b) => a.sequenceNumber - b.sequenceNumber);
  }

  function publishItems(items: IndexedEntry[]): void {
    store.setState({status: 'loaded', items, latestEntry: items.at(-1)?.entry ?? null});
  }

  /** The stored summary is stale after a deletion on a full disk, and counts invalid records. */
  async function repairSummary(): Promise<void> {
    const {projectId, status, items} = store.getState();
    const project = findProject(repository.store.getState(), projectId);
    if (project && status === 'loaded' && project.entryCount !== items.length) {
      await repository.forceChanges({
        project: {...project, ...summarizeLog(items.map(item => item.entry))},
      });
    }
  }

  async function publishPreview(projectId: string, updates: ItemsUpdate[]): Promise<void> {
    const {entryCount, sequenceCounter} = repository.getProject(projectId);
    if (entryCount >= MIN_PREVIEWED_LOG_LENGTH) {
      const keys = Array.from({length: PREVIEW_ENTRY_COUNT}, (_, index) =>
        getEntryKey(getEntryId(projectId, sequenceCounter - index)),
      );
      const entries = await readStoredEntries(projectId, keys);
      if (activeLoad?.updates === updates) {
        store.setState({items: entries.map(indexEntry)});
      }
    }
  }

  async function runLoad(projectId: string, updates: ItemsUpdate[]): Promise<void> {
    try {
      await publishPreview(projectId, updates);
      const items: IndexedEntry[] = [];
      await forEachInTimeSlices(await readStoredEntries(projectId), entry =>
        items.push(indexEntry(entry)),
      );
      if (activeLoad?.updates === updates) {
        activeLoad = null;
        publishItems(updates.reduce((current, applyUpdate) => applyUpdate(current), items));
        void repository.runExclusive(repairSummary);
      }
    } catch (error) {
      if (activeLoad?.updates === updates) {
        activeLoad = null;
        store.setState({status: 'failed'});
      }
      throw error;
    }
  }

  async function loadLog(): Promise<void> {
    const {projectId, status} = store.getState();
    if (projectId !== null && status !== 'loaded' && !activeLoad) {
      const updates: ItemsUpdate[] = [];
      activeLoad = {updates, promise: runLoad(projectId, updates)};
      store.setState({status: 'loading'});
    }
    await activeLoad?.promise;
  }

  function updateItems(entry: Entry, replacement: IndexedEntry[]): void {
    const {projectId, status, items} = store.getState();
    if (projectId !== entry.projectId) {
      return;
    }
    const applyUpdate: ItemsUpdate = current =>
      spliceItem(current, entry.sequenceNumber, replacement);
    if (status === 'loaded') {
      publishItems(applyUpdate(items));
      return;
    }
    activeLoad?.updates.push(applyUpdate);
    if (findProject(repository.store.getState(), projectId)?.latestEntryId === entry.id) {
      store.setState({latestEntry: entry});
    }
  }

  async function followCurrentProject(): Promise<void> {
    const project = selectCurrentProject(repository.store.getState());
    const projectId = project?.id ?? null;
    if (projectId === store.getState().projectId) {
      return;
    }
    activeLoad = null;
    store.setState({...store.getInitialState(), projectId});
    if (project?.latestEntryId) {
      // A read failure is reported when the log loads; Clock only omits the latest entry.
      const latestEntry = await records
        .readRecord(getEntryKey(project.latestEntryId), entrySchema)
        .catch(() => null);
      store.setState(state =>
        state.projectId === projectId && !state.latestEntry ? {latestEntry} : state,
      );
    }
  }

  await followCurrentProject();
  repository.store.subscribe(followCurrentProject);

  return {
    store,
    loadLog,
    putEntry: entry => updateItems(entry, [indexEntry(entry)]),
    dropEntry: entry => updateItems(entry, []),
    async readEntries(projectId) {
      if (projectId === store.getState().projectId) {
        await loadLog();
      }
      const state = store.getState();
      return projectId === state.projectId && state.status === 'loaded'
        ? state.items.map(item => item.entry)
        : readStoredEntries(projectId);
    },
  };
}
