import {buildExportFiles, DEFAULT_EXPORT_LABELS, summarizeExport} from '../../services/export';
import {createEntries, createProject, SCENE_ROWS, TEXT_FORMATS} from './support/fixtures';
import {exportAndRead, readCsvRows} from './support/readers';

const project = createProject();
const entries = createEntries(SCENE_ROWS);

test.each(['premiereXml', 'davinciEdl', 'fcpxml'])(
  '%s names a marker by type and text, with scene and take in the comment',
  async format => {
    const [{markers}] = await exportAndRead(format, entries);
    expect(markers.map(({name, comment}) => [name, comment])).toEqual([
      ['Next Chapter', 'Scene 12A take 3, Chapter 2, Part 1'],
      ['Clap 27', 'Scene 12A take 3'],
      ['Note: Boom in frame', 'Scene 12A take 3'],
      ['Voice: Use the second half', 'Scene 12A take 3'],
      ['Good Take', 'Scene 12A take 3'],
      ['Next Part', 'Scene 12A take 3, Chapter 2, Part 2'],
      ['Clap 28', 'Scene 12A take 4, Tail slate, MOS'],
    ]);
  },
);

test.each([
  ['davinciEdl', ['Red', 'Green', 'Yellow', 'Purple', 'Green', 'Cyan', 'Blue']],
  ['avidMarkers', ['red', 'green', 'yellow', 'magenta', 'green', 'cyan', 'blue']],
  ['locatorEdl', [undefined, undefined, 'YELLOW', 'MAGENTA', 'GREEN', undefined, undefined]],
  [
    'premiereXml',
    ['4281740498', undefined, '4281049552', '4289825711', undefined, '4292277273', '4294741314'],
  ],
  ['fcpxml', ['chapter-marker', 'completed', 'marker', 'marker', 'completed', 'marker', 'marker']],
])("%s colours each type, and a good take's clap as good", async (format, expectedColors) => {
  const [{markers}] = await exportAndRead(format, entries);
  expect(markers.map(({color}) => color)).toEqual(expectedColors);
});

test.each([
  ['csv', '.csv'],
  ['premiereXml', '_start14h_Premiere.xml'],
  ['davinciEdl', '_start14h_Resolve.edl'],
  ['locatorEdl', '_start14h_CMX3600.edl'],
  ['fcpxml', '_start14h.fcpxml'],
  ['avidMarkers', '_start14h_Avid.txt'],
  ['youtubeChapters', '_YouTube.txt'],
])('the %s file name holds project, reel, date and rate, then %s', async (format, suffix) => {
  const options = {frameRate: '29.97DF', reelName: 'A001'};
  const [{fileName}] = await exportAndRead(format, createEntries(SCENE_ROWS, '29.97DF'), options);
  expect(fileName).toBe(`Day_1_A001_2027-01-07_29.97DF${suffix}`);
});

test.each(['A001', '𠮷'.repeat(80)])(
  'the file name of an 80-character project keeps reelName %s, within 255 bytes',
  async reelName => {
    const options = {project: createProject('25', '𠀀'.repeat(80)), reelName};
    const [{fileName}] = await exportAndRead('premiereXml', entries, options);

    expect(fileName).toContain(`𠀀_${reelName.slice(0, 4)}`);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  },
);

test.each(['premiereXml', 'fcpxml'])('%s names two timelines of one day apart', async format => {
  const log = createEntries([['14:00:00:00'], ['01:00:00:00', {localTime: '14:03:00'}]]);
  const files = await exportAndRead(format, log);

  expect(files.map(({content}) => content.match(/Day 1 - [^<"]+/)[0])).toEqual([
    'Day 1 - 2027-01-07 - 1of2',
    'Day 1 - 2027-01-07 - 2of2',
  ]);
});

test('fcpxml replaces a slash in the event and project names, but not in a marker', async () => {
  const log = createEntries([['10:00:00:00', {text: 'in/out'}]]);
  const options = {project: createProject('25', 'INT/EXT'), reelName: 'A\\B'};
  const [{content, markers}] = await exportAndRead('fcpxml', log, options);

  expect(content).toContain('<event name="INT-EXT">');
  expect(content).toContain('<project name="INT-EXT - A-B">');
  expect(markers[0].name).toBe('Note: in/out');
});

test.each(TEXT_FORMATS)('%s rejects zero entries and an empty date range', async format => {
  const dateRange = {firstDate: '2027-01-08', lastDate: '2027-01-09'};
  await expect(buildExportFiles({format, project, entries: []})).rejects.toThrow(
    'Nothing to export',
  );
  await expect(buildExportFiles({format, project, entries, dateRange})).rejects.toThrow(
    'Nothing to export',
  );
});

test('buildExportFiles rejects a format that is not text', async () => {
  await expect(buildExportFiles({format: 'pdf', project, entries})).rejects.toThrow('received pdf');
});

test('a date range keeps a night shoot whole and sees a Good Take outside the range', async () => {
  const take = {scene: '4', take: 1};
  const log = createEntries([
    ['22:00:00:00', {type: 'clap', clapNumber: 1, ...take}],
    ['02:00:00:00', {day: 1}],
    ['20:00:00:00', {day: 1, type: 'goodTake', ...take}],
  ]);
  const dateRange = {firstDate: '2027-01-07', lastDate: '2027-01-07'};

  expect(await exportAndRead('avidMarkers', log, {dateRange})).toMatchObject([
    {markers: [{color: 'green'}, {color: 'yellow'}]},
  ]);
});

test('labels localize marker text but not the CSV', async () => {
  const types = {...DEFAULT_EXPORT_LABELS.types, clap: 'Klappe'};
  const labels = {...DEFAULT_EXPORT_LABELS, types, scene: 'Szene', takeAfterScene: 'Take'};
  const [{markers}] = await exportAndRead('davinciEdl', entries, {labels});

  expect(markers[1]).toMatchObject({name: 'Klappe 27', comment: 'Szene 12A Take 3'});
  expect(await exportAndRead('csv', entries, {labels})).toEqual(
    await exportAndRead('csv', entries),
  );
});

test('summarizeExport gives the start timecode of each file', async () => {
  const request = {project, entries: createEntries([['23:50:00:00'], ['01:10:00:00', {day: 1}]])};

  expect(await summarizeExport({...request, format: 'davinciEdl'})).toMatchObject({
    entryCount: 2,
    timelineStarts: ['23:00:00:00', '01:00:00:00'],
  });
  expect(await summarizeExport({...request, format: 'premiereXml'})).toMatchObject({
    timelineStarts: ['23:00:00:00'],
  });
});

describe('EDL', () => {
  test('a pipe and a line break in a note stay inside one comment line', async () => {
    const log = createEntries([['00:00:03:24', {text: 'boom|in\n002 frame'}]]);
    const [{content}] = await exportAndRead('davinciEdl', log);

    expect(content.split('\r\n')).toEqual([
      'TITLE: Day 1',
      'FCM: NON-DROP FRAME',
      '',
      '001  001      V     C        00:00:03:24 00:00:04:00 00:00:03:24 00:00:04:00',
      ' |C:ResolveColorYellow |M:Note: boom/in 002 frame |D:1',
      '',
      '',
    ]);
  });

  test.each([
    ['29.97DF', 'FCM: DROP FRAME'],
    ['29.97', 'FCM: NON-DROP FRAME'],
    ['23.976', 'FCM: NON-DROP FRAME'],
  ])('%s has %s and a locator with colons', async (frameRate, expectedLine) => {
    const log = createEntries(SCENE_ROWS, frameRate);
    const [{content}] = await exportAndRead('locatorEdl', log, {frameRate});

    expect(content.split('\r\n')[1]).toBe(expectedLine);
    expect(content).toContain('\r\n* LOC: 14:31:00:04 YELLOW  Note: Boom in frame\r\n');
  });

  test.each([
    ['', '001     ', 'Day 1'],
    [' a001 ', 'A001    ', 'a001'],
    ['Caméra B-roll', 'CAMERA_B', 'Caméra B-roll'],
    ['港', '001     ', '港'],
  ])('reelName %j gives reel %j and clip name %j', async (reelName, reel, clipName) => {
    const [{content, markers}] = await exportAndRead('locatorEdl', entries, {reelName});

    expect(content).toContain(`\r\n001  ${reel} V`);
    expect(markers[0].clipName).toBe(clipName);
  });
});

describe('CSV', () => {
  test('the file has a byte order mark, CRLF and quoted cells', async () => {
    const [{content}] = await exportAndRead('csv', entries.slice(1, 2));
    expect(content).toBe(
      '\ufeff"timecode","type","scene","take","clap","chapter","part","text"\r\n' +
        '"14:29:41:12","clap","12A","3","27","2","1",""\r\n',
    );
  });

  test.each([',', ';'])(
    'text round-trips with delimiter %s, and a formula is text',
    async delimiter => {
      const text = 'Zoë said "again";\nthen, 港';
      const log = createEntries([['10:00:00:00', {text, scene: '=1+1'}]]);
      const [{content}] = await buildExportFiles({format: 'csv', project, entries: log, delimiter});

      expect(readCsvRows(content, delimiter)).toMatchObject([{text, scene: "'=1+1", take: ''}]);
    },
  );
});

describe('YouTube chapters', () => {
  const format = 'youtubeChapters';
  const rows = [
    ['09:59:00:00', {chapter: 1}],
    ['10:00:00:00', {type: 'clap', clapNumber: 1, chapter: 1}],
    ['10:02:30:20', {type: 'nextChapter', chapter: 2, text: 'The <new> harbour'}],
    ['10:05:00:00', {type: 'clap', clapNumber: 2, chapter: 2}],
    ['11:00:00:00', {type: 'nextChapter', chapter: 3}],
  ];

  test('times count from the first entry', async () => {
    const [{content}] = await exportAndRead(format, createEntries(rows));
    expect(content).toBe('00:00 Chapter 1\n03:30 The ‹new› harbour\n1:01:00 Chapter 3\n');
  });

  test('times count from the chosen clap, through later takes, in playback seconds', async () => {
    const alignment = {clapEntryId: 'entry-1', flashFrameIndex: 500, hasCameraKeptRolling: false};
    const options = {frameRate: '23.976', alignment};
    const [{content}] = await exportAndRead(format, createEntries(rows, '23.976'), options);
    expect(content).toBe('00:00 Chapter 1\n02:30 The ‹new› harbour\n1:00:03 Chapter 3\n');
  });

  test.each([
    ['10:04:00:00', 180_000],
    ['09:58:00:00', -180_000],
  ])('an offset edit that moves timecode to %s moves no chapter', async (timecode, offsetMs) => {
    const log = createEntries([
      ['10:00:00:00', {offsetMs: 0}],
      [timecode, {type: 'nextChapter', localTime: '10:01:00', offsetMs}],
    ]);
    const [{content}] = await exportAndRead(format, log);
    expect(content).toBe('00:00 Chapter 1\n01:00 Chapter 2\n');
  });

  test('a log that opens with Next Chapter has one line at 00:00', async () => {
    const [{content}] = await exportAndRead(format, createEntries(rows.slice(2)));
    expect(content).toBe('00:00 The ‹new› harbour\n57:29 Chapter 3\n');
  });

  test.each([
    [null, rows],
    ['tooFewChapters', rows.slice(0, 4)],
    ['shortChapter', [...rows, ['11:00:09:24', {type: 'nextChapter'}]]],
  ])('summarizeExport reports chapterWarning %s', async (chapterWarning, logRows) => {
    const summary = await summarizeExport({format, project, entries: createEntries(logRows)});
    expect(summary).toMatchObject({chapterWarning});
  });
});
