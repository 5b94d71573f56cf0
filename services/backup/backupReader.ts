import {z, type ZodType} from 'zod';
import {EMPTY_LOG_FIELDS, type Entry, type FrameRate, type Project} from '../../models';
import type {ProgressListener} from '../../platform/archives';
import {scaleProgress} from '../sharing';
import {formatTimecode, getFrameRate, wrapFrames} from '../timecode';
import type {BackupArchive} from './backupArchive';
import {BackupError} from './backupError';
import {
  assertEntryCount,
  BACKUP_VERSION,
  type BackupEntry,
  backupEntrySchema,
  getEntryFilePath,
  type Manifest,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
} from './backupFormat';

const EXTRACTION_PROGRESS_FRACTION = 0.6;

// `importLog` replaces these fields, which a backup does not store.
const UNASSIGNED_ENTRY_FIELDS = {id: '', projectId: '', sequenceNumber: 0};
const UNASSIGNED_PROJECT_FIELDS = {
  id: '',
  archived: false,
  ...EMPTY_LOG_FIELDS,
};

interface BackupContent {
  project: Project;
  /** Each `audioPath` is the absolute path of an extracted file. */
  entries: Entry[];
}

async function readManifest(archive: BackupArchive): Promise<Manifest> {
  const {version} = await archive.readJson(MANIFEST_PATH, manifestHeaderSchema);
  if (version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version must be at most ${BACKUP_VERSION}, received ${version}`,
    );
  }
  const manifest = await archive.readJson(MANIFEST_PATH, manifestSchema);
  assertEntryCount(manifest.entryCount);
  return manifest;
}

/** The log displays `tcText` and exports use `tcFrames`, so an edit must not separate them. */
function createEntryFileSchema(frameRate: FrameRate): ZodType<BackupEntry[]> {
  return z
    .array(backupEntrySchema)
    .refine(entries =>
      entries.every(
        ({tcFrames, tcText}) =>
          tcFrames === wrapFrames(tcFrames, frameRate) &&
          tcText === formatTimecode(tcFrames, frameRate),
      ),
    );
}

/** Extracts and validates a whole backup, without changing the app's data. */
export async function readBackup(
  archive: BackupArchive,
  onProgress: ProgressListener,
): Promise<BackupContent> {
  const {project, entryCount, entryFileCount} = await readManifest(archive);
  await archive.extractMembers(scaleProgress(onProgress, 0, EXTRACTION_PROGRESS_FRACTION));

  const onReadProgress = scaleProgress(onProgress, EXTRACTION_PROGRESS_FRACTION, 1);
  const entryFileSchema = createEntryFileSchema(getFrameRate(project));
  const entries: Entry[] = [];
  const audioPaths = new Set<string>();
  for (let fileIndex = 0; fileIndex < entryFileCount; fileIndex++) {
    const filePath = getEntryFilePath(fileIndex);
    for (const entry of await archive.readJson(filePath, entryFileSchema)) {
      if (entry.audioPath !== undefined) {
        entry.audioPath = await archive.locateMember(entry.audioPath);
        if (audioPaths.has(entry.audioPath)) {
          const message = `audioPath must be unique, received ${entry.audioPath} twice`;
          throw new BackupError('invalidMember', message, filePath);
        }
        audioPaths.add(entry.audioPath);
      }
      entries.push(Object.assign(entry, UNASSIGNED_ENTRY_FIELDS));
    }
    assertEntryCount(entries.length);
    onReadProgress((fileIndex + 1) / entryFileCount);
  }
  if (entries.length !== entryCount) {
    const message = `entryCount must equal the ${entries.length} entries read, received ${entryCount}`;
    throw new BackupError('invalidMember', message, MANIFEST_PATH);
  }
  return {project: {...project, ...UNASSIGNED_PROJECT_FIELDS}, entries};
}
