import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import {createDevArchives} from '../../dev/fakes/archives';
import {createFakeClocks} from '../../dev/fakes/clocks';
import {createDevFileSystem} from '../../dev/fakes/fileSystem';
import {createFakeLifecycle} from '../../dev/fakes/lifecycle';
import {createDevSharing} from '../../dev/fakes/sharing';
import {createFileStem, createSharingService} from '../../services/sharing';
import {MINUTE_MS} from '../../services/timecode';

function createFixture(fileSystem = createDevFileSystem()) {
  const sharedFiles = [];
  const adapters = {
    fileSystem,
    archives: createDevArchives(fileSystem),
    sharing: createDevSharing(fileSystem, file => sharedFiles.push(file)),
    clocks: createFakeClocks('2027-01-07T10:00:00Z'),
    lifecycle: createFakeLifecycle(),
  };
  const service = createSharingService(adapters);
  return {
    ...adapters,
    service,
    sharedFiles,
    shareText: (options = {}) =>
      service.shareFile({
        fileName: 'log.txt',
        mimeType: 'text/plain',
        writeFile: path => fileSystem.writeText(path, 'log'),
        ...options,
      }),
    async listCachedFiles() {
      await new Promise(setImmediate);
      return fileSystem.listFiles(fileSystem.cacheDirectory);
    },
  };
}

test('shareArchive shares one ZIP with increasing progress and keeps no staged member', async () => {
  const {service, fileSystem, archives, sharedFiles, listCachedFiles} = createFixture();
  const fractions = [];
  await service.shareArchive({
    fileName: 'day.zip',
    onProgress: fraction => fractions.push(fraction),
    async writeMembers(directory, onProgress) {
      await fileSystem.makeDirectory(`${directory}/voice`);
      await fileSystem.writeText(`${directory}/voice/港.txt`, 'Zoë');
      onProgress(0.5);
      await fileSystem.writeText(`${directory}/log.csv`, 'rows');
    },
  });

  expect(sharedFiles).toMatchObject([{fileName: 'day.zip', mimeType: 'application/zip'}]);
  expect(strFromU8(unzipSync(sharedFiles[0].bytes)['voice/港.txt'])).toBe('Zoë');
  expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1, 1]);
  const [archivePath, ...otherPaths] = await listCachedFiles();
  expect(otherPaths).toEqual([]);
  expect(await archives.listMembers(archivePath)).toEqual([
    {path: 'log.csv', size: 4, isDirectory: false},
    {path: 'voice/港.txt', size: 4, isDirectory: false},
  ]);
  await archives.extractArchive(archivePath, '/cache/output', () => {});
  expect(await fileSystem.readText('/cache/output/voice/港.txt')).toBe('Zoë');
});

test('a shared file survives the return from the receiving app and expires later', async () => {
  const {shareText, clocks, lifecycle, listCachedFiles} = createFixture();
  await shareText();
  lifecycle.setForeground(false);
  clocks.advanceTime(MINUTE_MS);
  lifecycle.setForeground(true);
  await shareText();
  expect(await listCachedFiles()).toHaveLength(2);

  clocks.advanceTime(14 * MINUTE_MS);
  lifecycle.setForeground(false);
  expect(await listCachedFiles()).toHaveLength(1);
});

test('a launch removes the files of the previous launch', async () => {
  const {shareText, fileSystem} = createFixture();
  await shareText();

  expect(await createFixture(fileSystem).listCachedFiles()).toEqual([]);
});

test('a failed job rejects, leaves no file and does not block the next job', async () => {
  const {shareText, fileSystem, sharedFiles, listCachedFiles} = createFixture();
  async function writeFile(path) {
    await fileSystem.writeText(path, 'partial');
    throw new Error('ENOSPC');
  }

  await expect(shareText({writeFile})).rejects.toThrow('ENOSPC');
  expect(await listCachedFiles()).toEqual([]);
  await shareText();
  expect(sharedFiles).toHaveLength(1);
});

test('an aborted job resolves without sharing and leaves no file', async () => {
  const {shareText, fileSystem, sharedFiles, listCachedFiles} = createFixture();
  const controller = new AbortController();
  await shareText({
    signal: controller.signal,
    writeFile: path => fileSystem.writeText(path, 'log').then(() => controller.abort()),
  });

  expect(sharedFiles).toEqual([]);
  expect(await listCachedFiles()).toEqual([]);
});

test('jobs write one at a time', async () => {
  const {shareText, fileSystem} = createFixture();
  const events = [];
  async function writeFile(path) {
    events.push('start');
    await new Promise(setImmediate);
    await fileSystem.writeText(path, 'log');
    events.push('end');
  }
  await Promise.all([shareText({writeFile}), shareText({writeFile})]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test.each([
  ['Harbour, Day 1', 'Harbour_Day_1'],
  ['../../Cafe\u0301 B-roll', 'Café_B-roll'],
  ['港の朝 #2', '港の朝_2'],
  ['🎬 ...', 'Clapmark'],
])('createFileStem converts %j to %j', (text, expected) => {
  expect(createFileStem(text)).toBe(expected);
});

test('createFileStem returns one short path segment for any text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 200, size: 'max'}), text => {
      const stem = createFileStem(text);
      expect(stem).toMatch(/^[^\p{C}\s/\\:*?"<>|.%#]+$/u);
      expect(new TextEncoder().encode(stem).length).toBeLessThanOrEqual(160);
    }),
    {seed: 1},
  );
});
