import type {FileSystem} from '../../platform/fileSystem';
import {createSerialQueue} from '../../services/concurrency';

const BLOCK_SIZE = 256 * 1024;
const DATA_DIRECTORY = '/data';
const CACHE_DIRECTORY = '/cache';

/** A path maps to a file size or to `directory`; `<path>\0<blockIndex>` maps to a block of bytes. */
type StoredValue = number | 'directory' | Uint8Array;

/** The storage under the file system: a Map in Node, IndexedDB in the browser. */
export interface BlockStore {
  getKeys(): Promise<string[]>;
  getValues(keys: string[]): Promise<(StoredValue | undefined)[]>;
  setValues(pairs: [string, StoredValue][]): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
}

/** Adds the reads that native libraries perform by path on the phone. */
export interface DevFileSystem extends FileSystem {
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Resolves to the absolute path of every file under `directory`, at any depth. */
  listFiles(directory: string): Promise<string[]>;
}

function createMemoryBlockStore(): BlockStore {
  const values = new Map<string, StoredValue>();
  return {
    getKeys: async () => [...values.keys()],
    getValues: async keys => keys.map(key => values.get(key)),
    setValues: async pairs => pairs.forEach(([key, value]) => values.set(key, value)),
    removeValues: async keys => keys.forEach(key => values.delete(key)),
  };
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Returns the blocks that overlap the byte range [startOffset, endOffset). */
function listBlocks(
  path: string,
  startOffset: number,
  endOffset: number,
): {key: string; offset: number}[] {
  const firstIndex = Math.floor(startOffset / BLOCK_SIZE);
  return Array.from({length: Math.ceil(endOffset / BLOCK_SIZE) - firstIndex}, (_, index) => ({
    key: `${path}\0${firstIndex + index}`,
    offset: (firstIndex + index) * BLOCK_SIZE,
  }));
}

/** Enforces the phone's preconditions: a parent directory exists, and a move or copy never overwrites. */
export function createDevFileSystem(blockStore = createMemoryBlockStore()): DevFileSystem {
  const runExclusive = createSerialQueue();

  async function getFileSize(path: string): Promise<number | null> {
    const [size] = await blockStore.getValues([path]);
    return typeof size === 'number' ? size : null;
  }

  async function requireFileSize(path: string): Promise<number> {
    const size = await getFileSize(path);
    if (size === null) {
      throw new Error(`ENOENT: path must be an existing file, received ${path}`);
    }
    return size;
  }

  async function readRange(
    path: string,
    startOffset: number,
    endOffset: number,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const blocks = listBlocks(path, startOffset, endOffset);
    const values = await blockStore.getValues(blocks.map(block => block.key));
    const bytes = new Uint8Array(endOffset - startOffset);
    blocks.forEach((block, index) =>
      bytes.set((values[index] as Uint8Array | undefined) ?? [], block.offset - startOffset),
    );
    return bytes;
  }

  async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    return readRange(path, 0, await requireFileSize(path));
  }

  async function writeBytes(
    path: string,
    bytes: Uint8Array,
    byteOffset: number,
    previousSize: number,
  ): Promise<void> {
    const parentPath = getParentPath(path);
    const [parent] = await blockStore.getValues([parentPath]);
    if (parent !== 'directory' && ![DATA_DIRECTORY, CACHE_DIRECTORY].includes(parentPath)) {
      throw new Error(`ENOENT: the parent directory must exist, received ${path}`);
    }
    const size = Math.max(previousSize, byteOffset + bytes.length);
    const startOffset = Math.floor(byteOffset / BLOCK_SIZE) * BLOCK_SIZE;
    const endOffset = Math.min(
      size,
      Math.ceil((byteOffset + bytes.length) / BLOCK_SIZE) * BLOCK_SIZE,
    );
    const range = await readRange(path, startOffset, endOffset);
    range.set(bytes, byteOffset - startOffset);
    await blockStore.setValues([
      [path, size],
      ...listBlocks(path, startOffset, endOffset).map(({key, offset}): [string, StoredValue] => [
        key,
        range.slice(offset - startOffset, offset - startOffset + BLOCK_SIZE),
      ]),
    ]);
  }

  async function removePath(path: string): Promise<void> {
    const keys = await blockStore.getKeys();
    await blockStore.removeValues(
      keys.filter(key => key === path || key.startsWith(`${path}/`) || key.startsWith(`${path}\0`)),
    );
  }

  async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    if ((await getFileSize(destinationPath)) !== null) {
      throw new Error(`EEXIST: destinationPath must not exist, received ${destinationPath}`);
    }
    await writeBytes(destinationPath, await readBytes(sourcePath), 0, 0);
  }

  return {
    dataDirectory: DATA_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    getFileSize: path => runExclusive(() => getFileSize(path)),
    readBytes: path => runExclusive(() => readBytes(path)),
    readText: path => runExclusive(async () => new TextDecoder().decode(await readBytes(path))),
    removePath: path => runExclusive(() => removePath(path)),
    copyFile: (sourcePath, destinationPath) =>
      runExclusive(() => copyFile(sourcePath, destinationPath)),
    moveFile: (sourcePath, destinationPath) =>
      runExclusive(async () => {
        await copyFile(sourcePath, destinationPath);
        await removePath(sourcePath);
      }),
    makeDirectory: path =>
      runExclusive(async () => {
        for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
          await blockStore.setValues([[directory, 'directory']]);
        }
      }),
    writeText: (path, text) =>
      runExclusive(async () => {
        await removePath(path);
        await writeBytes(path, new TextEncoder().encode(text), 0, 0);
      }),
    appendBytes: (path, bytes) =>
      runExclusive(async () => {
        const size = (await getFileSize(path)) ?? 0;
        await writeBytes(path, bytes, size, size);
      }),
    overwriteBytes: (path, bytes, byteOffset) =>
      runExclusive(async () => writeBytes(path, bytes, byteOffset, await requireFileSize(path))),
    listFiles: directory =>
      runExclusive(async () => {
        const paths = (await blockStore.getKeys()).filter(
          key => key.startsWith(`${directory}/`) && !key.includes('\0'),
        );
        const values = await blockStore.getValues(paths);
        return paths.filter((_, index) => values[index] !== 'directory').sort();
      }),
  };
}
