import {Buffer} from 'node:buffer';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {fileURLToPath} from 'node:url';
import {Platform} from 'react-native';
import {installNativeModule, setPlatform} from './support/nativeModules';

/** RNFSManager.java opens a stream through `Uri.parse("file://" + path)`. */
function resolveStreamPath(path) {
  return Platform.OS === 'android' ? fileURLToPath(`file://${path}`) : path;
}

const manager = installNativeModule('RNFSManager', {
  RNFSFileTypeRegular: 0,
  RNFSFileTypeDirectory: 1,
  exists: async path => fs.existsSync(path),
  mkdir: async path => fs.mkdirSync(path, {recursive: true}),
  unlink: async path => fs.rmSync(path, {recursive: true}),
  stat: async path => ({size: fs.statSync(path).size, type: fs.statSync(path).isFile() ? 0 : 1}),
  moveFile: async (source, destination) => fs.renameSync(source, destination),
  copyFile: async (source, destination) =>
    fs.copyFileSync(resolveStreamPath(source), resolveStreamPath(destination)),
  writeFile: async (path, base64) => fs.writeFileSync(resolveStreamPath(path), base64, 'base64'),
  appendFile: jest.fn(async (path, base64) =>
    fs.appendFileSync(resolveStreamPath(path), base64, 'base64'),
  ),
  async write(path, base64, position) {
    const descriptor = fs.openSync(path, 'r+');
    fs.writeSync(descriptor, base64, position, 'base64');
    fs.closeSync(descriptor);
  },
});
const {fileSystem} = require('../../platform/native/fileSystem');

global.fetch = async url => ({text: async () => fs.readFileSync(fileURLToPath(url), 'utf8')});

describe.each(['ios', 'android'])('on %s', platform => {
  let directory;

  beforeEach(() => {
    setPlatform(platform);
    manager.appendFile.mockClear();
    directory = fs.mkdtempSync(`${tmpdir()}/clapmark-`);
  });
  afterEach(() => fs.rmSync(directory, {recursive: true}));

  test('a name with URL syntax addresses the same file in every call', async () => {
    const path = `${directory}/Día #1? 100%`;

    await fileSystem.writeText(path, 'ab');
    await fileSystem.appendBytes(path, Uint8Array.of(99));
    await fileSystem.overwriteBytes(path, Uint8Array.of(66), 1);
    await fileSystem.copyFile(path, `${path}.copy`);
    await fileSystem.moveFile(`${path}.copy`, `${path}.csv`);
    await fileSystem.removePath(path);

    expect(fs.readdirSync(directory)).toEqual(['Día #1? 100%.csv']);
    await expect(fileSystem.readText(`${path}.csv`)).resolves.toBe('aBc');
    await expect(fileSystem.getFileSize(`${path}.csv`)).resolves.toBe(3);
  });

  test.each([
    ['empty text', '', ''],
    ['characters across chunk boundaries', '語🎬'.repeat(50_000), '語🎬'.repeat(50_000)],
    ['a byte order mark and a lone surrogate', '\uFEFFa\uD83C', '\uFEFFa\uFFFD'],
  ])('writeText replaces a file with %s', async (_, text, expectedText) => {
    fs.writeFileSync(`${directory}/text`, 'previous content');

    await fileSystem.writeText(`${directory}/text`, text);

    expect(fs.readFileSync(`${directory}/text`, 'utf8')).toBe(expectedText);
  });

  test('appendBytes and overwriteBytes write a large view in bounded chunks', async () => {
    const bytes = new Uint8Array(500_000).map((_, index) => index % 251).subarray(7);
    const replacement = bytes.slice(100, 250_100);

    await fileSystem.appendBytes(`${directory}/audio`, bytes);
    await fileSystem.overwriteBytes(`${directory}/audio`, replacement, 44);

    bytes.set(replacement, 44);
    expect(Buffer.compare(fs.readFileSync(`${directory}/audio`), bytes)).toBe(0);
    const chunkLengths = manager.appendFile.mock.calls.map(([, base64]) => base64.length);
    expect(Math.max(...chunkLengths)).toBeLessThanOrEqual(128 * 1024);
  });

  test('appendBytes stops at the first failed chunk', async () => {
    manager.appendFile.mockRejectedValueOnce(new Error('ENOSPC'));

    const write = fileSystem.appendBytes(`${directory}/audio`, new Uint8Array(500_000));

    await expect(write).rejects.toThrow('ENOSPC');
    expect(manager.appendFile).toHaveBeenCalledTimes(1);
  });

  test('a directory or a missing path has no size, and both can be removed', async () => {
    await fileSystem.makeDirectory(`${directory}/a/b`);

    for (const path of [`${directory}/a`, `${directory}/missing`]) {
      await expect(fileSystem.getFileSize(path)).resolves.toBeNull();
      await fileSystem.removePath(path);
    }

    expect(fs.readdirSync(directory)).toEqual([]);
  });
});
