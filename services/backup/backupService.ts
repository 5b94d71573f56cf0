import type {Project} from '../../models';
import type {Archives, ProgressListener} from '../../platform/archives';
import type {Clocks} from '../../platform/clocks';
import type {FilePicker, PickedFile} from '../../platform/filePicker';
import type {FileSystem} from '../../platform/fileSystem';
import {createSerialQueue} from '../concurrency';
import {formatLocalDate, importLog, type LogService} from '../log';
import {findProject, type ProjectService} from '../projects';
import {createFileStem, scaleProgress, type ShareOptions, type SharingService} from '../sharing';
import {getEntryKeyPrefix, type RecordStore} from '../storage';
import {openBackupArchive} from './backupArchive';
import {readBackup} from './backupReader';
import {writeBackup} from './backupWriter';

const READ_PROGRESS_FRACTION = 0.7;

/** Counts the data that was already damaged on the device, and is therefore not in the backup. */
export interface BackupOmissions {
  missingAudioCount: number;
  unreadableEntryCount: number;
}

/** A refusal is a `BackupError`; any other rejection is a storage or adapter failure. */
export interface BackupService {
  shareBackup(projectId: string, options?: ShareOptions): Promise<BackupOmissions>;
  /**
   * Opens the file picker, and adds the backup as a new project, completely or not at all. Progress
   * starts once a file is picked. Resolves to null when the user cancels the picker.
   */
  restoreBackup(onProgress?: ProgressListener): Promise<Project | null>;
}

interface BackupDependencies {
  archives: Archives;
  clocks: Clocks;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  log: Pick<LogService, 'readEntries'>;
  projects: ProjectService;
  records: RecordStore;
  sharing: SharingService;
}

export function createBackupService(dependencies: BackupDependencies): BackupService {
  const {clocks, filePicker, fileSystem, log, projects, records, sharing} = dependencies;
  const stagingDirectory = `${fileSystem.cacheDirectory}/restore`;
  const runExclusive = createSerialQueue();

  /** A failure is ignored, because the next launch repeats the removal. */
  function removeStagingDirectory(): Promise<void> {
    return fileSystem.removePath(stagingDirectory).catch(() => undefined);
  }

  async function restoreFile(file: PickedFile, onProgress?: ProgressListener): Promise<Project> {
    const archivePath = `${stagingDirectory}/backup.zip`;
    const outputDirectory = `${stagingDirectory}/members`;
    try {
      onProgress?.(0);
      await fileSystem.makeDirectory(outputDirectory);
      await file.copyFile(archivePath);
      const content = await readBackup(
        await openBackupArchive(dependencies, archivePath, outputDirectory),
        scaleProgress(onProgress, 0, READ_PROGRESS_FRACTION),
      );
      return await importLog(dependencies, {
        ...content,
        getSourceAudioPath: entry => entry.audioPath!,
        onProgress: scaleProgress(onProgress, READ_PROGRESS_FRACTION, 1),
      });
    } finally {
      await removeStagingDirectory();
    }
  }

  void runExclusive(removeStagingDirectory);

  return {
    async shareBackup(projectId, options) {
      const entries = await log.readEntries(projectId);
      // Read after the entries, so that the counters cover every entry.
      const project = findProject(projects.store.getState(), projectId);
      if (!project) {
        throw new Error(`project ${projectId} was deleted during its backup`);
      }
      let missingAudioCount = 0;
      await sharing.shareArchive({
        ...options,
        fileName: `${createFileStem(project.name)}_${formatLocalDate(clocks.getUtcMs())}_backup.zip`,
        async writeMembers(directory, onProgress) {
          const result = await writeBackup(fileSystem, directory, {project, entries}, onProgress);
          missingAudioCount = result.missingAudioCount;
        },
      });
      const unreadableKeys = records.store
        .getState()
        .invalidKeys.filter(key => key.startsWith(getEntryKeyPrefix(projectId)));
      return {missingAudioCount, unreadableEntryCount: unreadableKeys.length};
    },
    async restoreBackup(onProgress) {
      const file = await filePicker.pickArchive();
      return file && runExclusive(() => restoreFile(file, onProgress));
    },
  };
}
