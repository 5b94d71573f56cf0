// The format is described in docs/backup.md.
import {z} from 'zod';
import {entrySchema, projectSchema} from '../../models';
import {BackupError} from './backupError';

export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'clapmark-backup.json';
export const MAX_BACKUP_ENTRY_COUNT = 100_000;
export const MAX_BACKUP_SIZE_GB = 4;

/** The part of the manifest that every version has. */
export const manifestHeaderSchema = z.object({version: z.int().positive()});

export const manifestSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  entryCount: z.int().nonnegative(),
  entryFileCount: z.int().nonnegative(),
  // Restore assigns the IDs, and derives the log summary from the entries.
  project: projectSchema
    .omit({
      id: true,
      archived: true,
      sequenceCounter: true,
      entryCount: true,
      latestEntryId: true,
      slatedTakes: true,
      deletedEntryIds: true,
      isDeleted: true,
    })
    .extend({name: z.string().trim().min(1)}),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const backupEntrySchema = entrySchema
  .omit({
    id: true,
    projectId: true,
    sequenceNumber: true,
  })
  .extend({scene: z.string().trim().optional(), text: z.string().trim().optional()});
export type BackupEntry = z.infer<typeof backupEntrySchema>;

export function getEntryFilePath(fileIndex: number): string {
  return `entries/${fileIndex + 1}.json`;
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_BACKUP_ENTRY_COUNT) {
    throw new BackupError(
      'tooManyEntries',
      `entryCount must be at most ${MAX_BACKUP_ENTRY_COUNT}, received ${entryCount}`,
    );
  }
}

export function assertUnpackedSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_SIZE_GB * 1e9) {
    throw new BackupError(
      'tooLarge',
      `byteCount must be at most ${MAX_BACKUP_SIZE_GB} GB, received ${byteCount}`,
    );
  }
}
