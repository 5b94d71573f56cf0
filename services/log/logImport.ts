import type {Entry, Project} from '../../models';
import type {FileSystem} from '../../platform/fileSystem';
import type {ProjectService} from '../projects';
import {
  getAudioDirectory,
  getAudioPath,
  getEntryId,
  getEntryKey,
  type RecordStore,
  splitBatches,
} from '../storage';
import {summarizeLog} from './logSummary';

interface LogImport {
  project: Project;
  /** In the order in which they happened. */
  entries: Entry[];
  /** Returns the absolute path of the audio file of an entry that has an `audioPath`. The file is moved. */
  getSourceAudioPath(entry: Entry): string;
  onProgress?(fraction: number): void;
}

/** Adds a project with its entries and audio under new IDs, completely or not at all. */
export function importLog(
  {
    projects,
    records,
    fileSystem,
  }: {projects: ProjectService; records: RecordStore; fileSystem: FileSystem},
  {project, entries, getSourceAudioPath, onProgress}: LogImport,
): Promise<Project> {
  return projects.importProject(project, async projectId => {
    await fileSystem.makeDirectory(`${fileSystem.dataDirectory}/${getAudioDirectory(projectId)}`);
    let summary = summarizeLog([]);
    let {clapCounter} = project;
    for (const batch of splitBatches(entries)) {
      const importedEntries: Entry[] = [];
      for (const source of batch) {
        const sequenceNumber = summary.entryCount + importedEntries.length + 1;
        const entry = {
          ...source,
          id: getEntryId(projectId, sequenceNumber),
          projectId,
          sequenceNumber,
        };
        if (source.audioPath !== undefined) {
          entry.audioPath = getAudioPath(entry.id);
          await fileSystem.moveFile(
            getSourceAudioPath(source),
            `${fileSystem.dataDirectory}/${entry.audioPath}`,
          );
        }
        // The transcription job stayed on the source device; `failed` offers Retry.
        if (entry.transcriptStatus === 'pending') {
          entry.transcriptStatus = 'failed';
        }
        clapCounter = Math.max(clapCounter, entry.clapNumber ?? 0);
        importedEntries.push(entry);
      }
      await records.writeRecords(
        Object.fromEntries(importedEntries.map(entry => [getEntryKey(entry.id), entry])),
      );
      summary = summarizeLog(importedEntries, summary);
      onProgress?.(summary.entryCount / entries.length);
    }
    return {...summary, clapCounter, sequenceCounter: entries.length};
  });
}
