import type {Archives, ProgressListener} from '../../platform/archives';
import type {Clocks} from '../../platform/clocks';
import type {FileSystem} from '../../platform/fileSystem';
import type {Lifecycle} from '../../platform/lifecycle';
import type {Sharing} from '../../platform/sharing';
import {createSerialQueue} from '../concurrency';
import {MINUTE_MS} from '../timecode';

/** The receiving app can still be reading a file after the share sheet has closed. */
const RETENTION_MS = 15 * MINUTE_MS;
/** The part of an archive job's progress that `writeMembers` accounts for. */
const MEMBER_PROGRESS_FRACTION = 0.5;

export interface ShareOptions {
  /** Reaches 1 just before the share sheet opens. */
  onProgress?: ProgressListener;
  /** Aborting stops the job at its next progress report; the job then resolves without sharing. */
  signal?: AbortSignal;
}

interface FileJob extends ShareOptions {
  fileName: string;
  mimeType: string;
  writeFile(path: string, onProgress: ProgressListener): Promise<void>;
}

interface ArchiveJob extends ShareOptions {
  fileName: string;
  /** Fills the empty `directory` with the archive's members. */
  writeMembers(directory: string, onProgress: ProgressListener): Promise<void>;
}

/**
 * Writes one file at a time in the cache directory and opens the share sheet for it. A failed job's
 * files are removed at once. A shared file is removed at the next launch, or else at the first job
 * or foreground change after `RETENTION_MS`.
 */
export interface SharingService {
  shareFile(job: FileJob): Promise<void>;
  shareArchive(job: ArchiveJob): Promise<void>;
}

interface SharingDependencies {
  fileSystem: FileSystem;
  archives: Archives;
  sharing: Sharing;
  clocks: Clocks;
  lifecycle: Lifecycle;
}

/** Maps a step's progress to the interval [start, end] of the whole job. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress?.(start + fraction * (end - start));
}

export function createSharingService({
  fileSystem,
  archives,
  sharing,
  clocks,
  lifecycle,
}: SharingDependencies): SharingService {
  const rootDirectory = `${fileSystem.cacheDirectory}/shared`;
  const runExclusive = createSerialQueue();
  const expiryMsByDirectory = new Map<string, number>();
  let jobCount = 0;

  /** A failure is ignored, because the next launch removes `rootDirectory`. */
  function removeDirectory(directory: string): Promise<void> {
    expiryMsByDirectory.delete(directory);
    return fileSystem.removePath(directory).catch(() => undefined);
  }

  async function removeExpiredDirectories(): Promise<void> {
    for (const [directory, expiryMs] of expiryMsByDirectory) {
      if (clocks.getMonotonicMs() >= expiryMs) {
        await removeDirectory(directory);
      }
    }
  }

  async function shareFile(job: FileJob): Promise<void> {
    // Unique across launches, so that a URI granted for an earlier file never resolves to this one.
    const directory = `${rootDirectory}/${clocks.getUtcMs()}-${++jobCount}`;
    const path = `${directory}/${job.fileName}`;

    function reportProgress(fraction: number): void {
      if (job.signal?.aborted) {
        throw new Error(`signal was aborted while writing ${job.fileName}`);
      }
      job.onProgress?.(fraction);
    }

    try {
      await runExclusive(async () => {
        reportProgress(0);
        await removeExpiredDirectories();
        await fileSystem.makeDirectory(directory);
        await job.writeFile(path, reportProgress);
        reportProgress(1);
      });
      await sharing.shareFile(path, job.mimeType);
      expiryMsByDirectory.set(directory, clocks.getMonotonicMs() + RETENTION_MS);
    } catch (error) {
      await removeDirectory(directory);
      if (!job.signal?.aborted) {
        throw error;
      }
    }
  }

  void runExclusive(() => removeDirectory(rootDirectory));
  lifecycle.onForegroundChange(removeExpiredDirectories);

  return {
    shareFile,
    shareArchive: ({writeMembers, ...job}) =>
      shareFile({
        ...job,
        mimeType: 'application/zip',
        async writeFile(path, reportProgress) {
          const directory = `${path}.members`;
          await fileSystem.makeDirectory(directory);
          await writeMembers(directory, scaleProgress(reportProgress, 0, MEMBER_PROGRESS_FRACTION));
          reportProgress(MEMBER_PROGRESS_FRACTION);
          // The adapter calls its listener from a native event, where it must not throw.
          const onArchiveProgress = scaleProgress(job.onProgress, MEMBER_PROGRESS_FRACTION, 1);
          await archives.createArchive(directory, path, onArchiveProgress);
          await removeDirectory(directory);
        },
      }),
  };
}
