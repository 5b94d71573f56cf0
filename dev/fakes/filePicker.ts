import type {FilePicker} from '../../platform/filePicker';
import type {FileSystem} from '../../platform/fileSystem';

/** `selectBytes` resolves to the content of the user's file, or to null for a cancellation. */
export function createDevFilePicker(
  fileSystem: FileSystem,
  selectBytes: () => Promise<Uint8Array | null>,
): FilePicker {
  return {
    async pickArchive() {
      const bytes = await selectBytes();
      return bytes && {copyFile: destinationPath => fileSystem.appendBytes(destinationPath, bytes)};
    },
  };
}
