import type {Entry, Project} from '../../models';
import type {ProgressListener} from '../../platform/archives';
import type {FileSystem} from '../../platform/fileSystem';
import {
  assertEntryCount,
  assertUnpackedSize,
  BACKUP_VERSION,
  getEntryFilePath,
  MANIFEST_PATH,
  manifestSchema,
} from './backupFormat';

/** In UTF-16 code units. Each file is encoded, decoded and parsed in one task of the JS thread. */
const TARGET_ENTRY_FILE_LENGTH = 48_000;
const OMITTED_ENTRY_FIELDS = {id: undefined, projectId: undefined, sequenceNumber: undefined};

/** Returns the size of every audio file that exists, by entry. */
async function measureAudioFiles(
  fileSystem: FileSystem,
  audioEntries: Entry[],
): Promise<Map<Entry, number>> {
  const sizes = new Map<Entry, number>();
  for (const entry of audioEntries) {
    const size = await fileSystem.getFileSize(`${fileSystem.dataDirectory}/${entry.audioPath}`);
    if (size !== null) {
      sizes.set(entry, size);
    }
  }
  return sizes;
}

/**
 * Fills the empty `directory` with a backup's members, within the limits that restore enforces.
 * An entry whose audio file is missing is written without `audioPath`.
 */
export async function writeBackup(
  fileSystem: FileSystem,
  directory: string,
  {project, entries}: {project: Project; entries: Entry[]},
  onProgress: ProgressListener,
): Promise<{missingAudioCount: number}> {
  assertEntryCount(entries.length);
  const audioEntries = entries.filter(entry => entry.audioPath !== undefined);
  const audioSizes = await measureAudioFiles(fileSystem, audioEntries);
  let unpackedSize = [...audioSizes.values()].reduce((total, size) => total + size, 0);
  assertUnpackedSize(unpackedSize);

  async function writeTextMember(memberPath: string, text: string): Promise<void> {
    const path = `${directory}/${memberPath}`;
    await fileSystem.writeText(path, text);
    unpackedSize += (await fileSystem.getFileSize(path)) ?? 0;
    assertUnpackedSize(unpackedSize);
  }

  await fileSystem.makeDirectory(`${directory}/audio`);
  await fileSystem.makeDirectory(`${directory}/entries`);
  let entryFileCount = 0;
  let lines = '';
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index];
    const audioPath = audioSizes.has(entry) ? `audio/${index + 1}.wav` : undefined;
    if (audioPath) {
      await fileSystem.copyFile(
        `${fileSystem.dataDirectory}/${entry.audioPath}`,
        `${directory}/${audioPath}`,
      );
      onProgress(index / entries.length);
    }
    lines += `${lines && ',\n'}${JSON.stringify({...entry, ...OMITTED_ENTRY_FIELDS, audioPath})}`;
    if (lines.length >= TARGET_ENTRY_FILE_LENGTH || index === entries.length - 1) {
      await writeTextMember(getEntryFilePath(entryFileCount++), `[\n${lines}\n]\n`);
      lines = '';
      onProgress(index / entries.length);
    }
  }
  const manifest = manifestSchema.parse({
    version: BACKUP_VERSION,
    entryCount: entries.length,
    entryFileCount,
    project,
  });
  await writeTextMember(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
  return {missingAudioCount: audioEntries.length - audioSizes.size};
}
