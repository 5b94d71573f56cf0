import {
  type Entry,
  type EntryType,
  parseEntryText,
  parseOptional,
  parseScene,
  parseTake,
  type Project,
  type Timestamp,
} from '../../models';
import {getFrameRate} from '../timecode';
import {createEntryDeletion, type EntryDeletion} from './entryDeletion';
import {createEntryWriter, type EntryWriter, type LogDependencies} from './entryWriter';
import {createLogCache, type LogCache} from './logCache';

export const MARKER_TYPES = ['goodTake', 'nextPart', 'nextChapter'] as const;
export type MarkerType = (typeof MARKER_TYPES)[number];

/** The editable fields, as typed. */
export interface EntryInput {
  text: string;
  scene: string;
  take: string;
}

export type ClapOptions = Required<Pick<Entry, 'isTailSlate' | 'isMos'>>;

type Counters = Pick<Project, 'chapter' | 'part'>;

export interface LoggedMarker {
  entry: Entry;
  previousCounters: Counters;
}

export interface LogService
  extends EntryWriter, EntryDeletion, Pick<LogCache, 'store' | 'loadLog' | 'readEntries'> {
  logClap(projectId: string, timestamp: Timestamp, fields?: Partial<Entry>): Promise<Entry>;
  logNote(projectId: string, timestamp: Timestamp, input: EntryInput): Promise<Entry>;
  /** `take` defaults to the current take. */
  logMarker(projectId: string, type: MarkerType, take?: number): Promise<LoggedMarker>;
  /** Removes the project's latest marker and restores the counters that it changed. */
  undoMarker(marker: LoggedMarker): Promise<void>;
  /** Changes only the fields that `input` holds, so a transcript that arrives meanwhile is kept. */
  editEntry(entryId: string, input: Partial<EntryInput>): Promise<Entry | null>;
}

function parseEntryInput(
  type: EntryType,
  {text, scene, take}: Partial<EntryInput>,
): Partial<Entry> {
  return {
    ...(text !== undefined && {
      text: parseEntryText(text, type),
    }),
    ...(scene !== undefined && {scene: parseOptional(scene, parseScene)}),
    ...(take !== undefined && {take: parseOptional(take, parseTake)}),
  };
}

function advanceCounters({chapter, part}: Counters, type: MarkerType): Counters {
  if (type === 'nextChapter') {
    return {chapter: chapter + 1, part: 1};
  }
  return {chapter, part: type === 'nextPart' ? part + 1 : part};
}

export async function createLogService(dependencies: LogDependencies): Promise<LogService> {
  const {repository, records, clock} = dependencies;
  const cache = await createLogCache(repository, records);
  const writer = createEntryWriter(dependencies, cache);
  const deletion = createEntryDeletion(dependencies, cache);
  return {
    ...writer,
    ...deletion,
    store: cache.store,
    loadLog: cache.loadLog,
    readEntries: cache.readEntries,
    logClap: (projectId, timestamp, fields) =>
      writer.appendEntry(projectId, ({clapCounter}) => ({
        fields: {type: 'clap', ...timestamp, ...fields, clapNumber: clapCounter + 1},
        projectChanges: {clapCounter: clapCounter + 1},
      })),
    logNote: (projectId, timestamp, input) =>
      writer.appendEntry(projectId, () => ({
        fields: {type: 'note', ...timestamp, ...parseEntryInput('note', input)},
      })),
    async logMarker(projectId, type, take) {
      let previous = repository.getProject(projectId);
      const timestamp = clock.createTimestamp(getFrameRate(previous));
      const entry = await writer.appendEntry(projectId, project => {
        previous = project;
        return {
          fields: {type, ...timestamp, take: take ?? project.currentTake},
          projectChanges: advanceCounters(project, type),
        };
      });
      return {entry, previousCounters: {chapter: previous.chapter, part: previous.part}};
    },
    undoMarker: ({entry, previousCounters}) => deletion.discardEntry(entry, previousCounters),
    editEntry: (entryId, input) =>
      writer.updateEntry(entryId, ({type}) => ({
        ...parseEntryInput(type, input),
        ...(input.text !== undefined && {isTextEdited: true}),
      })),
  };
}
