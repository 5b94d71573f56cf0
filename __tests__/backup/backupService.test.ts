import {createHash} from 'node:crypto';
import {posix} from 'node:path';
import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {createDevArchives} from '../../dev/fakes/archives';
import {createFakeDevice} from '../../dev/fakes/device';
import {createDevFilePicker} from '../../dev/fakes/filePicker';
import {createSampleShoot} from '../../dev/sampleShoot';
import {importLog} from '../../services/log';
import {selectProjects} from '../../services/projects';
import {launchApp, launchWithProject} from '../support/testDevice';
import {readFixture, renameMembers, replaceInFixture, rezipFixture} from './support';

const MANIFEST = 'clapmark-backup.json';
const ENTRY_FILE = 'entries/1.json';
const AUDIO_FILE = 'audio/3.wav';
const FIXTURE_AUDIO = hashBytes(unzipSync(readFixture())[AUDIO_FILE]);

// Long loops yield through `setTimeout`.
beforeEach(() => jest.useFakeTimers({doNotFake: ['setTimeout']}));

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

function restoreBytes(app, bytes, onProgress = undefined) {
  const {filePicker, fileSystem} = app.adapters;
  Object.assign(
    filePicker,
    createDevFilePicker(fileSystem, async () => bytes),
  );
  return app.backup.restoreBackup(onProgress);
}

/** Reads a project without the fields that restore assigns, and with audio hashes instead of paths. */
async function readContent(app, {id}) {
  const project = selectProjects(app.projects.store.getState()).find(other => other.id === id);
  const entries = (await app.log.readEntries(id)).map(async entry => ({
    ...entry,
    id: undefined,
    projectId: undefined,
    sequenceNumber: undefined,
    audioPath: undefined,
    audio:
      entry.audioPath &&
      hashBytes(await app.device.fileSystem.readBytes(`/data/${entry.audioPath}`)),
  }));
  return {
    project: {...project, id: undefined, latestEntryId: undefined},
    entries: await Promise.all(entries),
  };
}

async function readStoredData({device}) {
  return {
    records: [...device.storedValues].filter(([key]) => /^(entry|project):/.test(key)),
    files: [
      ...(await device.fileSystem.listFiles('/data')),
      ...(await device.fileSystem.listFiles('/cache')),
    ],
  };
}

async function transferProject(app, project) {
  const omissions = await app.backup.shareBackup(project.id);
  const otherApp = await launchApp();
  const restored = await restoreBytes(otherApp, app.device.sharedFiles.at(-1).bytes);
  return {omissions, content: await readContent(otherApp, restored)};
}

describe('restoreBackup', () => {
  test('opens the version 1 fixture whole', async () => {
    const app = await launchApp();
    const {project, entries} = await readContent(app, await restoreBytes(app, readFixture()));
    expect(project).toMatchObject({
      name: 'Café, Night 2',
      fps: 29.97,
      dropFrame: true,
      clapCounter: 27,
      currentScene: '12A',
      currentTake: 3,
      chapter: 2,
      part: 1,
      entryCount: 6,
      slatedTakes: [['12A', 3]],
    });
    expect(entries.map(({type, tcText}) => `${tcText} ${type}`)).toEqual([
      '23:58:00;02 clap',
      '23:58:31;10 note',
      '23:59:12;00 voice',
      '23:59:59;29 goodTake',
      '00:00:40;15 nextPart',
      '00:10:00;00 nextChapter',
    ]);
    const storedEntries = JSON.parse(strFromU8(unzipSync(readFixture())[ENTRY_FILE]));
    expect(entries).toEqual(
      storedEntries.map(({audioPath, ...entry}) => ({...entry, audio: audioPath && FIXTURE_AUDIO})),
    );
    expect(await app.device.fileSystem.listFiles('/cache')).toEqual([]);
  });

  test('adds a copy beside a project of the same name, and keeps the current project', async () => {
    const app = await launchApp();
    const first = await restoreBytes(app, readFixture());
    const expectedContent = await readContent(app, first);
    const second = await restoreBytes(app, readFixture());
    expect(second.name).toBe('Café, Night 2 (2)');
    expect(app.getProject().id).toBe(first.id);
    await app.projects.deleteProject(second.id);
    expect(await readContent(app, first)).toEqual(expectedContent);
  });

  test('resolves to null without progress when the picker is cancelled', async () => {
    const onProgress = jest.fn();
    expect(await restoreBytes(await launchApp(), null, onProgress)).toBeNull();
    expect(onProgress).not.toHaveBeenCalled();
  });

  const toWindowsPaths = members =>
    renameMembers(members, path => `Backup/${path}`.replaceAll('/', '\\'));

  test.each(
    Object.entries({
      'a wrapping directory and Finder metadata': members => ({
        'Café backup/': new Uint8Array(),
        'Café backup/.DS_Store': strToU8('Bud1'),
        [`__MACOSX/Café backup/._${MANIFEST}`]: strToU8('AppleDouble'),
        ...renameMembers(members, path => `Café backup/${path}`),
      }),
      'backslash separators': toWindowsPaths,
      'a ./ prefix': members => renameMembers(members, path => `./${path}`),
      'spaces around a text and a scene': members => {
        const entries = JSON.parse(strFromU8(members[ENTRY_FILE]), (key, value) =>
          key === 'text' || key === 'scene' ? ` ${value} ` : value,
        );
        members[ENTRY_FILE] = strToU8(JSON.stringify(entries));
      },
      'a BOM, CRLF and indentation': members => {
        for (const path of [MANIFEST, ENTRY_FILE]) {
          const json = JSON.stringify(JSON.parse(strFromU8(members[path])), null, '\t');
          members[path] = strToU8(`\uFEFF${json.replaceAll('\n', '\r\n')}`);
        }
      },
    }),
  )('restores a backup that was zipped again with %s', async (_, editMembers) => {
    const [app, otherApp] = [await launchApp(), await launchApp()];
    expect(await readContent(app, await restoreBytes(app, rezipFixture(editMembers)))).toEqual(
      await readContent(otherApp, await restoreBytes(otherApp, readFixture())),
    );
  });

  test('finds members when extraction converts backslashes to separators', async () => {
    const app = await launchApp();
    const {fileSystem} = app.adapters;
    const convertSeparators = path => path.replaceAll('\\', '/');
    const archives = createDevArchives({
      ...app.device.fileSystem,
      async appendBytes(path, bytes) {
        await fileSystem.makeDirectory(posix.dirname(convertSeparators(path)));
        await fileSystem.appendBytes(convertSeparators(path), bytes);
      },
      removePath: path => fileSystem.removePath(convertSeparators(path)),
    });
    Object.assign(app.adapters.archives, archives);
    expect(await restoreBytes(app, rezipFixture(toWindowsPaths))).toMatchObject({entryCount: 6});
  });

  function addMember(path) {
    return rezipFixture(members => ({...members, [path]: strToU8('text')}));
  }

  function setAudioPath(path) {
    return replaceInFixture(ENTRY_FILE, `"${AUDIO_FILE}"`, JSON.stringify(path));
  }

  /** Adds a 4 MB member whose central directory header declares Deflate and an unpacked size of 4 GB. */
  function addOversizedMember() {
    const bytes = Buffer.from(
      zipSync({...unzipSync(readFixture()), 'large.wav': [new Uint8Array(4e6), {level: 0}]}),
    );
    const headerOffset = bytes.lastIndexOf('PK\x01\x02');
    bytes.writeUInt16LE(8, headerOffset + 10);
    bytes.writeUInt32LE(4e9, headerOffset + 24);
    return bytes;
  }

  const EARLY_REFUSALS = [
    ['an empty file', 'notArchive', new Uint8Array()],
    ['a PDF', 'notArchive', strToU8('%PDF-1.7\n'.repeat(100))],
    ['a truncated backup', 'notArchive', readFixture().slice(0, -200)],
    ['a foreign ZIP', 'notBackup', zipSync({'manifest.json': strToU8('{"version": 1}')})],
    ['two backups', 'multipleBackups', addMember(`other/${MANIFEST}`)],
    ['a newer version', 'newerVersion', replaceInFixture(MANIFEST, /.*/s, '{"version": 2}')],
    [
      '100,001 entries',
      'tooManyEntries',
      replaceInFixture(MANIFEST, '"entryCount": 6', '"entryCount": 100001'),
    ],
    ['more than 4 GB', 'tooLarge', addOversizedMember()],
    ['an unknown frame rate', 'invalidMember', replaceInFixture(MANIFEST, '29.97', '48')],
    ['a blank name', 'invalidMember', replaceInFixture(MANIFEST, 'Café, Night 2', ' ')],
    ...['../x', 'audio/../../x', '..\\x', '/data/x', 'C:\\x'].map(path => [
      `member ${path}`,
      'unsafePath',
      addMember(path),
    ]),
  ];
  const LATE_REFUSALS = [
    ...['../backup.zip', '..\\backup.zip', '/cache/restore/backup.zip'].map(path => [
      `audioPath ${path}`,
      'unsafePath',
      setAudioPath(path),
    ]),
    ['a missing recording', 'missingMember', setAudioPath('audio/other.wav')],
    [
      'a missing entry file',
      'missingMember',
      replaceInFixture(MANIFEST, '"entryFileCount": 1', '"entryFileCount": 1e12'),
    ],
    ['a removed entry', 'invalidMember', replaceInFixture(ENTRY_FILE, /.*"note".*\n/, '')],
    [
      'a shared recording',
      'invalidMember',
      replaceInFixture(ENTRY_FILE, '"note"', `"note","audioPath":"./${AUDIO_FILE}"`),
    ],
    ['malformed JSON', 'invalidMember', replaceInFixture(ENTRY_FILE, /]\n$/, '')],
    ['an unknown entry type', 'invalidMember', replaceInFixture(ENTRY_FILE, 'nextPart', 'other')],
    [
      'a tcText that contradicts tcFrames',
      'invalidMember',
      replaceInFixture(ENTRY_FILE, ';29', ';28'),
    ],
    [
      'an oversized entry file',
      'invalidMember',
      replaceInFixture(ENTRY_FILE, '\n', ' '.repeat(1e6)),
    ],
  ];

  test.each([
    ...EARLY_REFUSALS.map(refusal => [...refusal, true]),
    ...LATE_REFUSALS.map(refusal => [...refusal, false]),
  ])('refuses %s with %s and changes nothing', async (_, code, bytes, isEarly) => {
    const app = await launchApp();
    await restoreBytes(app, readFixture());
    const expectedData = await readStoredData(app);
    const extractArchive = jest.spyOn(app.adapters.archives, 'extractArchive');
    await expect(restoreBytes(app, bytes)).rejects.toMatchObject({code});
    expect(await readStoredData(app)).toEqual(expectedData);
    const fullExtractions = extractArchive.mock.calls.filter(([, , , memberPaths]) => !memberPaths);
    expect(fullExtractions).toHaveLength(isEarly ? 0 : 1);
  });

  test.each(['failure', 'kill'])('is all or nothing after a %s at any write', async fault => {
    let faultIndex = 0;
    for (let hasFaulted = true; hasFaulted; faultIndex++) {
      const device = createFakeDevice();
      const app = await launchApp(device);
      let writeCount = 0;
      await new Promise(resolve => {
        device.interceptMutation = (kind, runMutation) => {
          if (kind !== 'write' || writeCount++ !== faultIndex) {
            return runMutation();
          }
          return fault === 'kill' ? new Promise(resolve) : Promise.reject(new Error('ENOSPC'));
        };
        restoreBytes(app, readFixture()).then(resolve, resolve);
      });
      hasFaulted = writeCount > faultIndex;
      device.interceptMutation = (_, runMutation) => runMutation();
      const restartedApp = await launchApp(device);
      await jest.advanceTimersByTimeAsync(0);
      const {records, files} = await readStoredData(restartedApp);
      expect([records.length, files.length]).toEqual(hasFaulted ? [0, 0] : [7, 1]);
    }
    expect(faultIndex).toBeGreaterThan(10);
  });
});

describe('shareBackup', () => {
  test('shares one ZIP that restores with its audio on another device', async () => {
    const app = await launchApp();
    const project = await restoreBytes(app, readFixture());
    const {omissions, content} = await transferProject(app, project);
    expect(app.device.sharedFiles).toMatchObject([
      {
        fileName: expect.stringMatching(/^Café_Night_2_2027-01-0\d_backup\.zip$/),
        mimeType: 'application/zip',
      },
    ]);
    expect(omissions).toEqual({missingAudioCount: 0, unreadableEntryCount: 0});
    expect(content).toEqual(await readContent(app, project));
  });

  test.each([0, 1500])('preserves %i entries and their order', async entryCount => {
    const app = await launchApp();
    const project = await importLog(
      {...app, fileSystem: app.adapters.fileSystem},
      {...createSampleShoot({entryCount, frameRate: '59.94DF'}), getSourceAudioPath: () => ''},
    );
    expect((await transferProject(app, project)).content).toEqual(await readContent(app, project));
  });

  test('preserves arbitrary Unicode text', async () => {
    const app = await launchWithProject();
    const project = app.getProject();
    const textArbitrary = fc.string({unit: 'binary', maxLength: 1999, size: 'max'});
    for (const text of fc.sample(textArbitrary, {seed: 7, numRuns: 100})) {
      const input = {text: `"${text}`, scene: '', take: ''};
      await app.log.logNote(project.id, app.clock.createTimestamp('25'), input);
    }
    expect((await transferProject(app, project)).content).toEqual(await readContent(app, project));
  });

  test('reports a missing recording and an invalid record, and backs up the rest', async () => {
    const app = await launchApp();
    const project = await restoreBytes(app, readFixture());
    await app.device.fileSystem.removePath('/data/audio');
    app.device.storedValues.set(`entry:${project.id}/2`, '{');
    const {omissions, content} = await transferProject(await launchApp(app.device), project);
    expect(omissions).toEqual({missingAudioCount: 1, unreadableEntryCount: 1});
    expect(content.entries).toHaveLength(5);
    expect(content.entries[1]).toMatchObject({type: 'voice', text: 'Room tone', audio: undefined});
  });

  test('refuses a project that exceeds a limit of restore', async () => {
    const app = await launchApp();
    const {id} = await restoreBytes(app, readFixture());
    jest.spyOn(app.adapters.fileSystem, 'getFileSize').mockResolvedValueOnce(4e9);
    await expect(app.backup.shareBackup(id)).rejects.toMatchObject({code: 'tooLarge'});
    const [entry] = await app.log.readEntries(id);
    jest.spyOn(app.log, 'readEntries').mockResolvedValueOnce(Array(100_001).fill(entry));
    await expect(app.backup.shareBackup(id)).rejects.toMatchObject({code: 'tooManyEntries'});
    expect(app.device.sharedFiles).toEqual([]);
    expect(await app.device.fileSystem.listFiles('/cache')).toEqual([]);
  });
});
