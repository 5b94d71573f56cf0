import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import {createFakeDevice} from '../../dev/fakes/device';
import {createSampleShoot} from '../../dev/sampleShoot';
import {createExportService} from '../../services/export';
import {createSharingService} from '../../services/sharing';
import {createRecordStore} from '../../services/storage';
import {createWavHeader} from '../../services/voice/broadcastWav';
import {
  arbitraryText,
  createEntries,
  createProject,
  SCENE_ROWS,
  toFrameIndex,
} from './support/fixtures';

const project = createProject();

async function createFixture({device = createFakeDevice(), decimalSeparator = '.'} = {}) {
  const locale = {getLanguageTags: () => ['en'], getDecimalSeparator: () => decimalSeparator};
  const adapters = device.createAdapters();
  const records = createRecordStore(adapters.keyValueStore);
  const sharing = createSharingService(adapters);
  const service = await createExportService({...adapters, locale, records, sharing});
  return {...adapters, service, device, sharedFiles: device.sharedFiles};
}

test('several timelines are shared as one ZIP', async () => {
  const {service, sharedFiles} = await createFixture();
  const entries = createEntries([['09:30:00:00'], ['10:30:00:00', {day: 1}]]);
  await service.shareExport({format: 'davinciEdl', project, entries});

  expect(sharedFiles).toMatchObject([
    {fileName: 'Day_1_2027-01-07_2027-01-08_25fps_Resolve_edl.zip'},
  ]);
  expect(Object.keys(unzipSync(sharedFiles[0].bytes))).toEqual([
    'Day_1_2027-01-07_25fps_1of2_start09h_Resolve.edl',
    'Day_1_2027-01-08_25fps_2of2_start10h_Resolve.edl',
  ]);
});

test.each(['csv', 'premiereXml', 'pdf', 'editorPackage'])(
  'a slow %s export yields to the event loop and reports increasing progress',
  async format => {
    const {service, sharedFiles} = await createFixture();
    const request = {format, ...createSampleShoot({entryCount: 600})};
    let nowMs = Date.now();
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 20));
    const percentages = [];
    const timerCallback = jest.fn(() => sharedFiles.length);
    const result = service.shareExport(request, {
      onProgress: fraction => percentages.push(Math.round(fraction * 100)),
    });
    setTimeout(timerCallback, 0);
    await result;
    clock.mockRestore();

    expect(timerCallback).toHaveReturnedWith(0);
    expect(sharedFiles).toHaveLength(1);
    expect(new Set(percentages).size).toBeGreaterThan(4);
    expect(percentages).toEqual(percentages.toSorted((a, b) => a - b));
    expect(percentages.at(-1)).toBe(100);
  },
);

test('the delimiter defaults by decimal separator, and choices survive a restart', async () => {
  const {service, device} = await createFixture({decimalSeparator: ','});
  expect(service.store.getState()).toMatchObject({format: 'pdf', delimiter: ';'});
  expect((await createFixture()).service.store.getState().delimiter).toBe(',');

  service.updatePreferences({format: 'csv', delimiter: ','});
  await new Promise(setImmediate);
  const restarted = await createFixture({device, decimalSeparator: ','});
  expect(restarted.service.store.getState()).toMatchObject({format: 'csv', delimiter: ','});
});

describe('report', () => {
  async function renderHtml(request) {
    const {service, sharedFiles} = await createFixture();
    await service.shareExport({format: 'pdf', project, ...request});
    return strFromU8(sharedFiles[0].bytes);
  }

  test('it shows the header, totals, good takes and one row per entry', async () => {
    const html = await renderHtml({entries: createEntries(SCENE_ROWS), reelName: 'A001'});
    const text = html.replace(/(<[^>]*>|\s)+/g, ' ');

    expect(text).toContain(
      'Frame rate 25 fps Reel / clip A001 Entries 7 Claps 2 Good takes 1 Notes 2',
    );
    expect(text).toContain('Good takes Scene 12A Take 3 Thursday, January 7, 2027');
    expect(text).toContain('14:29:41:12 Clap 27 Good Scene 12A Take 3');
    expect(text).toContain('15:00:00:00 Clap 28 Scene 12A Take 4 Tail slate, MOS');
    expect(text.match(/(\d\d:){3}\d\d/g)).toEqual(SCENE_ROWS.map(([timecode]) => timecode));
  });

  test('arbitrary text adds no markup', async () => {
    async function listTags(text) {
      const entries = createEntries([
        ['10:00:00:00', {type: 'goodTake', take: 1, scene: text, text}],
      ]);
      const html = await renderHtml({project: createProject('25', text), reelName: text, entries});
      return html.match(/<[^>]*>/g);
    }
    const expectedTags = await listTags('x');
    await fc.assert(
      fc.asyncProperty(arbitraryText, async text => {
        expect(await listTags(`x${text}`)).toEqual(expectedTags);
      }),
      {seed: 4},
    );
  });

  test('a renderer that writes no file fails the export', async () => {
    const {service, pdfRenderer, sharedFiles} = await createFixture();
    jest.spyOn(pdfRenderer, 'renderPdf').mockResolvedValue('/cache/missing.pdf');
    const request = {format: 'pdf', project, entries: createEntries(SCENE_ROWS)};

    await expect(service.shareExport(request)).rejects.toThrow('missing or empty file');
    expect(sharedFiles).toEqual([]);
  });
});

describe('editor package', () => {
  const voiceFields = {
    type: 'voice',
    preRollTcFrames: toFrameIndex('14:31:00:00'),
    scene: '12A',
    take: 3,
  };
  const entries = createEntries([
    ['14:30:00:00', {type: 'clap', clapNumber: 1}],
    ['14:31:15:00', {...voiceFields, audioPath: 'note.wav', text: 'Edited transcript'}],
    ['14:32:00:00', {...voiceFields, audioPath: 'missing.wav'}],
  ]);
  const samples = Buffer.from([1, 2, 3, 4]);
  const header = createWavHeader({project, entry: {...entries[1], text: undefined}}, 2);
  const recording = Buffer.concat([header, samples]);

  async function exportPackage(alignment) {
    const {service, fileSystem, sharedFiles} = await createFixture();
    await fileSystem.appendBytes('/data/note.wav', recording);
    const result = await service.shareExport({
      format: 'editorPackage',
      project,
      entries,
      alignment,
    });
    const members = unzipSync(sharedFiles[0].bytes);
    const wav = Buffer.from(Object.values(members).at(-1));
    const timeReference = Number(wav.readBigUInt64LE(wav.indexOf('bext') + 8 + 338));
    return {result, members, wav, timeReference, fileSystem};
  }

  test('it holds every format and the voice files with their current transcript', async () => {
    const {result, members, wav, timeReference, fileSystem} = await exportPackage();

    expect(Object.keys(members)).toEqual([
      'Day_1_2027-01-07_25fps.csv',
      'Day_1_2027-01-07_25fps.pdf',
      'Day_1_2027-01-07_25fps_start14h_CMX3600.edl',
      'Day_1_2027-01-07_25fps_start14h_Premiere.xml',
      'Day_1_2027-01-07_25fps_start14h_Resolve.edl',
      'Voice/1_14-31-15-00_Scene_12A_take_3.wav',
    ]);
    expect(result).toEqual({missingAudioCount: 1});
    expect(wav.includes('<NOTE>Edited transcript</NOTE>')).toBe(true);
    expect(wav.subarray(-samples.length)).toEqual(samples);
    expect(timeReference).toBe(2_508_480_000);
    expect(recording.equals(await fileSystem.readBytes('/data/note.wav'))).toBe(true);
    expect(await fileSystem.listFiles('/cache')).toHaveLength(1);
  });

  test('a clap alignment moves the voice files with the markers', async () => {
    const alignment = {clapEntryId: 'entry-0', flashFrameIndex: 125, hasCameraKeptRolling: false};
    expect((await exportPackage(alignment)).timeReference).toBe(65 * 48_000);
  });
});
