/** Paths are absolute, without a `file://` scheme. A file's parent directory must exist. */
export interface FileSystem {
  /** Persistent and private. The absolute path can change between launches. */
  readonly dataDirectory: string;
  /** The operating system can purge this directory while the app is not running. */
  readonly cacheDirectory: string;
  /** Creates missing parents too. An existing directory is not an error. */
  makeDirectory(path: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Resolves to the size in bytes, or to null when there is no such file. */
  getFileSize(path: string): Promise<number | null>;
  readText(path: string): Promise<string>;
  /** Creates or replaces a UTF-8 file. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file when it is missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Writes into an existing file without truncating it. An offset past the end extends it with zeros. */
  overwriteBytes(path: string, bytes: Uint8Array, byteOffset: number): Promise<void>;
}
