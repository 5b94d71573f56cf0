export interface ArchiveMember {
  /** As stored in the archive, not sanitized. */
  path: string;
  /** Uncompressed size in bytes, as the archive declares it. */
  size: number;
  isDirectory: boolean;
}

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** ZIP archives, addressed by `FileSystem` paths so that their bytes never enter JavaScript. */
export interface Archives {
  /** Member paths are relative to `sourceDirectory`. */
  createArchive(
    sourceDirectory: string,
    archivePath: string,
    onProgress: ProgressListener,
  ): Promise<void>;
  /** Reads the central directory only. Rejects when the file is not a complete ZIP archive. */
  listMembers(archivePath: string): Promise<ArchiveMember[]>;
  extractArchive(
    archivePath: string,
    outputDirectory: string,
    onProgress: ProgressListener,
    /** Extracts only these members, named as `listMembers` returns them. */
    memberPaths?: string[],
  ): Promise<void>;
}
