import {type Entry, PRE_ROLL_RANGE_SEC, type Project} from '../../models';
import {AUDIO_SAMPLE_RATE} from '../../platform/audio';
import type {FileSystem} from '../../platform/fileSystem';
import type {LogService} from '../log';
import {findProject, type ProjectRepository, selectProjects} from '../projects';
import {getAudioDirectory, getAudioPath} from '../storage';
import {MAX_RECORDING_SEC} from './audioFormat';
import {createWavHeader, rewriteWavHeader, WAV_HEADER_SIZE} from './broadcastWav';
import type {JobList} from './jobList';
import type {NoteStamps} from './noteStart';

/** Readers stop at the end of the file, so an unfinished file that declares this length is playable. */
const MAX_SAMPLE_COUNT = (PRE_ROLL_RANGE_SEC.max + MAX_RECORDING_SEC) * AUDIO_SAMPLE_RATE;

/** Once the entry or its project has been deleted, the methods write nothing and resolve to null. */
export interface NoteStorage {
  /** Writes the entry and its job in one transaction, before the file exists. Resolves to the entry ID. */
  createEntry(projectId: string, stamps: NoteStamps): Promise<string>;
  /** Creates or completes the file's header. */
  prepareFile(entryId: string): Promise<void | null>;
  /** `dataOffset` counts from the end of the header. Bytes before it that were never written are silence. */
  writeBytes(entryId: string, bytes: Uint8Array, dataOffset: number): Promise<void | null>;
  /** Stores the file's actual length and queues its transcription. Removes an entry without audio or text. */
  finalizeNote(entryId: string): Promise<Entry | null>;
}

export interface NoteStorageDependencies {
  repository: ProjectRepository;
  log: LogService;
  fileSystem: FileSystem;
}

export function createNoteStorage(
  {repository, log, fileSystem}: NoteStorageDependencies,
  jobs: JobList,
): NoteStorage {
  function isDeletionPending(entryId: string): boolean {
    return selectProjects(repository.store.getState()).some(({deletedEntryIds}) =>
      deletedEntryIds.includes(entryId),
    );
  }

  function waitForDeletionOutcome(entryId: string): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = repository.store.subscribe(() => {
        if (!isDeletionPending(entryId)) {
          unsubscribe();
          resolve();
        }
      });
    });
  }

  /**
   * Shares the lock under which deletions are recorded, so a write either precedes the file's removal
   * or does not happen. During an undo period it waits for the undo or the removal.
   */
  async function writeUnlessDeleted<Result>(
    entryId: string,
    writeFile: (path: string, metadata: {project: Project; entry: Entry}) => Promise<Result>,
  ): Promise<Result | null> {
    const {result, deletionOutcome} = await repository.runExclusive(async () => {
      if (isDeletionPending(entryId)) {
        return {deletionOutcome: waitForDeletionOutcome(entryId)};
      }
      const entry = await log.readEntry(entryId);
      const project = entry && findProject(repository.store.getState(), entry.projectId);
      const path = `${fileSystem.dataDirectory}/${getAudioPath(entryId)}`;
      return project && entry.type === 'voice'
        ? {result: await writeFile(path, {project, entry})}
        : {};
    });
    return deletionOutcome?.then(() => writeUnlessDeleted(entryId, writeFile)) ?? result ?? null;
  }

  return {
    async createEntry(projectId, stamps) {
      const entry = await log.appendEntry(projectId, (_project, entryId) => {
        jobs.setJob(entryId, 'recording');
        return {
          fields: {
            ...stamps,
            type: 'voice',
            audioPath: getAudioPath(entryId),
            transcriptStatus: 'pending',
          },
          records: jobs.getRecords(),
        };
      });
      return entry.id;
    },
    prepareFile: entryId =>
      writeUnlessDeleted(entryId, async (path, metadata) => {
        const fileSize = (await fileSystem.getFileSize(path)) ?? 0;
        if (fileSize < WAV_HEADER_SIZE) {
          const header = createWavHeader(metadata, MAX_SAMPLE_COUNT);
          await fileSystem.makeDirectory(
            `${fileSystem.dataDirectory}/${getAudioDirectory(metadata.project.id)}`,
          );
          await fileSystem.appendBytes(path, header.subarray(fileSize));
        }
      }),
    writeBytes: (entryId, bytes, dataOffset) =>
      writeUnlessDeleted(entryId, path =>
        fileSystem.overwriteBytes(path, bytes, WAV_HEADER_SIZE + dataOffset),
      ),
    async finalizeNote(entryId) {
      const file = await writeUnlessDeleted(entryId, async (path, metadata) => ({
        entry: metadata.entry,
        sampleCount: await rewriteWavHeader(fileSystem, path, metadata),
      }));
      if (file && file.sampleCount > 0) {
        const durationSec = file.sampleCount / AUDIO_SAMPLE_RATE;
        const entry = await log.updateEntry(entryId, () => ({durationSec}));
        jobs.setJob(entryId, 'transcription');
        return entry;
      }
      if (file?.entry.text) {
        await log.updateEntry(entryId, () => ({audioPath: undefined, transcriptStatus: 'none'}));
      } else if (file) {
        await log.discardEntry(file.entry);
      }
      jobs.removeJob(entryId);
      // If this write fails, the next launch finds nothing to do and removes the job.
      await Promise.allSettled([jobs.saveJobs()]);
      return null;
    },
  };
}
