import type {ZodType} from 'zod';
import type {ArchiveMember, Archives, ProgressListener} from '../../platform/archives';
import type {FileSystem} from '../../platform/fileSystem';
import {forEachInTimeSlices} from '../concurrency';
import {parseRecord} from '../storage';
import {BackupError} from './backupError';
import {assertUnpackedSize, MANIFEST_PATH} from './backupFormat';

/** Several times the largest file that the writer produces, also after an editor has indented it. */
const MAX_JSON_SIZE = 1_000_000;

/** Member paths are relative to the manifest's directory. Methods reject with a `BackupError`. */
export interface BackupArchive {
  extractMembers(onProgress: ProgressListener): Promise<void>;
  /** Resolves to the absolute path of an extracted member. */
  locateMember(memberPath: string): Promise<string>;
  readJson<Value>(memberPath: string, schema: ZodType<Value>): Promise<Value>;
}

/** Unifies separators and removes `.` segments. Throws for an absolute path or a `..` segment. */
function normalizePath(path: string): string {
  const segments = path.split(/[\\/]/);
  if (/^([\\/]|[a-z]:)/i.test(path) || path.includes('\0') || segments.includes('..')) {
    throw new BackupError('unsafePath', `path must stay inside the archive, received ${path}`);
  }
  return segments.filter(segment => segment !== '' && segment !== '.').join('/');
}

/** Validates the central directory, and returns its files by normalized path. */
async function indexMembers(members: ArchiveMember[]): Promise<Map<string, ArchiveMember>> {
  assertUnpackedSize(members.reduce((total, member) => total + member.size, 0));
  const membersByPath = new Map<string, ArchiveMember>();
  await forEachInTimeSlices(members, member => {
    const path = normalizePath(member.path);
    if (!member.isDirectory) {
      membersByPath.set(path, member);
    }
  });
  return membersByPath;
}

/** Returns the manifest's directory with a trailing slash, or an empty string at the top level. */
function findRootPrefix(paths: string[]): string {
  const manifestPaths = paths.filter(path => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifestPaths.length !== 1) {
    throw new BackupError(
      manifestPaths.length === 0 ? 'notBackup' : 'multipleBackups',
      `archive must contain one ${MANIFEST_PATH}, found ${manifestPaths.length}`,
    );
  }
  return manifestPaths[0].slice(0, -MANIFEST_PATH.length);
}

/** Extracts the manifest alone, so that it can be validated before `extractMembers`. */
export async function openBackupArchive(
  {archives, fileSystem}: {archives: Archives; fileSystem: FileSystem},
  archivePath: string,
  outputDirectory: string,
): Promise<BackupArchive> {
  const membersByPath = await indexMembers(
    await archives.listMembers(archivePath).catch(error => {
      throw new BackupError('notArchive', `listMembers failed: ${error}`);
    }),
  );
  const rootPrefix = findRootPrefix([...membersByPath.keys()]);

  function getMember(memberPath: string): ArchiveMember {
    const member = membersByPath.get(rootPrefix + normalizePath(memberPath));
    if (!member) {
      throw new BackupError('missingMember', `archive must contain ${memberPath}`, memberPath);
    }
    return member;
  }

  function extractMembers(onProgress: ProgressListener, memberPaths?: string[]): Promise<void> {
    return archives
      .extractArchive(archivePath, outputDirectory, onProgress, memberPaths)
      .catch(error => {
        throw new BackupError('extractionFailed', `extractArchive failed: ${error}`);
      });
  }

  async function locateMember(memberPath: string): Promise<string> {
    const member = getMember(memberPath);
    // Extraction treats a backslash as part of the name on iOS, and as a separator on Android.
    for (const relativePath of [member.path, normalizePath(member.path)]) {
      const path = `${outputDirectory}/${relativePath}`;
      if ((await fileSystem.getFileSize(path)) === member.size) {
        return path;
      }
    }
    throw new BackupError(
      'invalidMember',
      `${memberPath} must extract to its declared size of ${member.size} bytes`,
      memberPath,
    );
  }

  async function readJson<Value>(memberPath: string, schema: ZodType<Value>): Promise<Value> {
    if (getMember(memberPath).size <= MAX_JSON_SIZE) {
      const json = await fileSystem.readText(await locateMember(memberPath)).catch(() => '');
      // `trim` also removes a byte order mark.
      const value = parseRecord(json.trim(), schema);
      if (value !== null) {
        return value;
      }
    }
    throw new BackupError(
      'invalidMember',
      `${memberPath} must be at most ${MAX_JSON_SIZE} bytes of UTF-8 JSON that matches its schema`,
      memberPath,
    );
  }

  await extractMembers(() => undefined, [getMember(MANIFEST_PATH).path]);
  return {extractMembers, locateMember, readJson};
}
