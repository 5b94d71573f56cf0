import {FRAME_RATES} from '../../models';
import {summarizeExport} from '../../services/export';
import {createEntries, createProject, MARKER_FORMATS, toFrameIndex} from './support/fixtures';
import {exportAndRead, listPositions} from './support/readers';

const ROWS = [
  ['14:00:00:00', {type: 'clap', clapNumber: 1}],
  ['14:09:58:00'],
  ['14:10:00:10', {type: 'clap', clapNumber: 2}],
  ['14:11:30:00'],
  ['14:12:00:20', {type: 'goodTake'}],
  ['14:13:00:05', {type: 'clap', clapNumber: 3, isTailSlate: true}],
  ['14:14:00:05'],
];

function createAlignment(overrides) {
  return {clapEntryId: 'entry-2', flashFrameIndex: 125, hasCameraKeptRolling: false, ...overrides};
}

async function exportPositions(rows, overrides) {
  const options = {alignment: createAlignment(overrides)};
  return listPositions(await exportAndRead('premiereXml', createEntries(rows), options));
}

test.each(['csv', ...MARKER_FORMATS])(
  '%s holds only the take, with its clap on the typed frame, at all ten rates',
  async format => {
    for (const frameRate of FRAME_RATES) {
      const entries = createEntries(ROWS, frameRate);
      const flashFrameIndex = toFrameIndex('01:00:05:12', frameRate);
      const alignment = createAlignment({flashFrameIndex});
      const files = await exportAndRead(format, entries, {frameRate, alignment});

      expect(listPositions(files)).toEqual([
        entries.slice(2, 5).map(({tcFrames}) => tcFrames - entries[2].tcFrames + flashFrameIndex),
      ]);
      expect(files[0].fileName).toContain('_clap2');
    }
  },
);

test('a tail slate takes the entries back to the previous clap', async () => {
  expect(await exportPositions(ROWS, {clapEntryId: 'entry-5', flashFrameIndex: 3000})).toEqual([
    [745, 1515, 3000],
  ]);
});

test('hasCameraKeptRolling shifts the whole range and counts entries outside the timeline', async () => {
  const rows = [...ROWS, ['15:00:00:00', {day: 1}]];
  const alignment = createAlignment({hasCameraKeptRolling: true});
  const request = {format: 'davinciEdl', project: createProject(), entries: createEntries(rows)};

  expect(await exportPositions(rows, alignment)).toEqual([[65, 125, 2365, 3135, 4620, 6120]]);
  expect(await summarizeExport({...request, alignment})).toMatchObject({
    entryCount: 6,
    omittedCount: 2,
  });
});

test.each([
  ['midnight', ['00:00:30:00', {day: 1, offsetMs: 0}]],
  ['a re-jam to another hour', ['07:00:00:00', {day: 1, localTime: '00:00:30'}]],
  ['an offset edit of 2 s', ['00:00:32:00', {day: 1, localTime: '00:00:30', offsetMs: 2000}]],
  [
    'a renewed anchor',
    ['00:00:44:00', {day: 1, localTime: '00:00:30', offsetMs: 0, anchorLocalMs: 1}],
  ],
  ['a network-time step of 2 s', ['00:00:30:00', {day: 1, localTime: '00:00:32', offsetMs: 0}]],
])('a note 60 s after the clap stays on the footage across %s', async (_, noteRow) => {
  const rows = [['23:59:30:00', {type: 'clap', offsetMs: 0}], noteRow];
  expect(await exportPositions(rows, {clapEntryId: 'entry-0'})).toEqual([[125, 1625]]);
});

test.each([
  [{clapEntryId: 'entry-1'}, 'clapEntryId must identify a clap'],
  [{flashFrameIndex: -1}, 'flashFrameIndex must be an integer'],
  [{flashFrameIndex: NaN}, 'flashFrameIndex must be an integer'],
])('alignment %p is rejected', async (overrides, expectedMessage) => {
  await expect(exportPositions(ROWS, overrides)).rejects.toThrow(expectedMessage);
});
