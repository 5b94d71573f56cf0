import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Entry} from '../../models';
import type {AudioPlayer} from '../audio';
import type {RecordStore} from '../storage';
import {loadJobList} from './jobList';
import {createNoteStorage, type NoteStorageDependencies} from './noteStorage';
import type {NoteWriter} from './noteWriter';
import {createRecorder, type Recorder, type RecorderDependencies} from './recorder';
import {createTranscriptionQueue, type TranscriptionDependencies} from './transcriptionQueue';

type UnsavedNote = Pick<NoteWriter, 'getEntryId' | 'saveNote'>;

interface VoiceState {
  /** The last note that was saved completely, as it was then. */
  savedEntry: Entry | null;
  /** Notes whose save failed. Their unwritten samples stay in memory until a retry succeeds. */
  unsavedNotes: UnsavedNote[];
}

export interface VoiceService {
  recorder: Recorder;
  store: StoreApi<VoiceState>;
  /** Also runs whenever the app returns to the foreground. Never rejects. */
  retrySaving(): Promise<void>;
  retryTranscription(entryId: string): Promise<void>;
  /** Rejects when the entry's audio file cannot be decoded. */
  loadPlayer(entry: Pick<Entry, 'audioPath'>): Promise<AudioPlayer>;
}

interface VoiceDependencies
  extends NoteStorageDependencies, RecorderDependencies, TranscriptionDependencies {
  records: RecordStore;
}

export async function createVoiceService(dependencies: VoiceDependencies): Promise<VoiceService> {
  const {records, lifecycle, audio, fileSystem} = dependencies;
  const jobs = await loadJobList(records);
  const storage = createNoteStorage(dependencies, jobs);
  const {startJobs, retryTranscription} = createTranscriptionQueue(dependencies, jobs);
  const store = createStore<VoiceState>(() => ({savedEntry: null, unsavedNotes: []}));
  const unsavedNotes = new Set<UnsavedNote>();

  async function saveNote(note: UnsavedNote): Promise<void> {
    try {
      store.setState({savedEntry: await note.saveNote()});
      unsavedNotes.delete(note);
      startJobs();
    } catch {
      unsavedNotes.add(note);
    }
    store.setState({unsavedNotes: [...unsavedNotes]});
  }

  async function retrySaving(): Promise<void> {
    await Promise.all([...unsavedNotes].map(saveNote));
  }

  // These notes were being recorded when the previous process ended.
  for (const {entryId} of jobs.getJobs('recording')) {
    void saveNote({getEntryId: () => entryId, saveNote: () => storage.finalizeNote(entryId)});
  }
  lifecycle.onForegroundChange(isForeground => isForeground && retrySaving());

  return {
    recorder: createRecorder(dependencies, storage, saveNote),
    store,
    retrySaving,
    retryTranscription,
    loadPlayer: ({audioPath}) => audio.loadPlayer(`${fileSystem.dataDirectory}/${audioPath}`),
  };
}
