import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {moveFile, unlink} from 'react-native-fs';
import type {FilePicker} from '../filePicker';

/** Android's document providers report the MIME type that the sender declared. */
const ANDROID_ZIP_ALIASES = ['application/x-zip-compressed', 'application/octet-stream'];

/** `keepLocalCopy` writes into a new directory of its own, which is removed afterwards. */
async function copyDocument(uri: string, destinationPath: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    await moveFile(path, destinationPath);
  } finally {
    await unlink(path.slice(0, path.lastIndexOf('/')));
  }
}

export function createNativeFilePicker(): FilePicker {
  return {
    async pickArchive() {
      try {
        const [{uri}] = await pick({
          mode: 'import',
          type: [types.zip, ...(Platform.OS === 'android' ? ANDROID_ZIP_ALIASES : [])],
        });
        return {copyFile: destinationPath => copyDocument(uri, destinationPath)};
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
