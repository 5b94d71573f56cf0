import {fromByteArray} from 'base64-js';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import type {FileSystem} from '../fileSystem';
import {toFileUrl} from './fileUrl';

/** Hermes provides it, but React Native's types do not declare it. */
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

/** Base64 is encoded on the JS thread, which is free again between chunks. */
const CHUNK_BYTE_COUNT = 96 * 1024;

/** On Android, `writeFile`, `appendFile` and `copyFile` parse a path as a URL. Other calls do not. */
function toStreamPath(path: string): string {
  return Platform.OS === 'android' ? toFileUrl(path) : path;
}

/** Calls `writeChunk` at least once, so that empty `bytes` still create a file. */
async function writeBase64Chunks(
  bytes: Uint8Array,
  writeChunk: (base64: string, chunkOffset: number) => Promise<void>,
): Promise<void> {
  let chunkOffset = 0;
  do {
    const chunk = bytes.subarray(chunkOffset, chunkOffset + CHUNK_BYTE_COUNT);
    await writeChunk(fromByteArray(chunk), chunkOffset);
    chunkOffset += CHUNK_BYTE_COUNT;
  } while (chunkOffset < bytes.length);
}

export const fileSystem: FileSystem = {
  dataDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  makeDirectory: path => RNFS.mkdir(path),
  async removePath(path) {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },
  copyFile: (sourcePath, destinationPath) =>
    RNFS.copyFile(toStreamPath(sourcePath), toStreamPath(destinationPath)),
  moveFile: (sourcePath, destinationPath) => RNFS.moveFile(sourcePath, destinationPath),
  async getFileSize(path) {
    const status = (await RNFS.exists(path)) ? await RNFS.stat(path) : null;
    return status?.isFile() ? status.size : null;
  },
  // `fetch` decodes a local file natively. `RNFS.readFile` would decode it on the JS thread.
  readText: async path => (await fetch(toFileUrl(path))).text(),
  writeText: (path, text) =>
    writeBase64Chunks(new TextEncoder().encode(text), (base64, chunkOffset) =>
      chunkOffset === 0
        ? RNFS.writeFile(toStreamPath(path), base64, 'base64')
        : RNFS.appendFile(toStreamPath(path), base64, 'base64'),
    ),
  appendBytes: (path, bytes) =>
    writeBase64Chunks(bytes, base64 => RNFS.appendFile(toStreamPath(path), base64, 'base64')),
  overwriteBytes: (path, bytes, byteOffset) =>
    writeBase64Chunks(bytes, (base64, chunkOffset) =>
      RNFS.write(path, base64, byteOffset + chunkOffset, 'base64'),
    ),
};
