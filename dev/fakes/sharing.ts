import type {Sharing} from '../../platform/sharing';
import type {DevFileSystem} from './fileSystem';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Reads each shared file, as a receiving app does, and passes it to `receiveFile`. */
export function createDevSharing(
  fileSystem: DevFileSystem,
  receiveFile: (file: SharedFile) => void,
): Sharing {
  return {
    async shareFile(path, mimeType) {
      if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
        throw new Error(`path must be inside the cache directory, received ${path}`);
      }
      const fileName = path.slice(path.lastIndexOf('/') + 1);
      receiveFile({fileName, mimeType, bytes: await fileSystem.readBytes(path)});
    },
  };
}
