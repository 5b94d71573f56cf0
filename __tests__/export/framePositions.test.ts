import {FRAME_RATES} from '../../models';
import {createEntries, MARKER_FORMATS, SCENE_ROWS, toFrameIndex} from './support/fixtures';
import {countFramesPerDay, exportAndRead, listPositions} from './support/readers';

const EDL_FORMATS = ['davinciEdl', 'locatorEdl'];

function createRowsEveryTwoSeconds(rowCount) {
  return Array.from({length: rowCount}, (_, index) => [
    `${new Date((36_000 + index * 2) * 1000).toISOString().slice(11, 19)}:${10 + (index % 14)}`,
  ]);
}

/** `counts` is the number of markers in each file; `edlCounts` overrides it for both EDL dialects. */
const SCENARIOS = [
  {title: 'one scene', rows: SCENE_ROWS, counts: [7]},
  {
    title: 'a shoot across midnight',
    rows: [['23:50:00:00'], ['23:59:59:23'], ['00:00:00:00', {day: 1}], ['00:10:00:00', {day: 1}]],
    counts: [4],
    edlCounts: [2, 2],
  },
  {
    title: 'three days with the same timecodes',
    rows: [0, 1, 2].flatMap(day => [
      ['09:15:00:05', {day}],
      ['13:01:00:04', {day}],
    ]),
    counts: [2, 2, 2],
  },
  {
    title: 'a re-jam to another hour',
    rows: [
      ['14:00:10:00'],
      ['14:02:10:00'],
      ['01:00:05:00', {localTime: '14:03:00'}],
      ['01:01:05:00', {localTime: '14:04:00'}],
    ],
    counts: [2, 2],
  },
  {
    title: 'a re-jam by less than five minutes, back across the hour',
    rows: [['14:00:10:00'], ['13:58:00:10', {localTime: '14:01:00'}]],
    counts: [2],
  },
  {
    title: 'a shoot of more than 24 h without a break',
    rows: [
      ...['09', '14', '19'].map(hour => [`${hour}:30:00:00`]),
      ...['00', '05', '08', '09'].map(hour => [`${hour}:10:00:00`, {day: 1}]),
    ],
    counts: [6, 1],
    edlCounts: [3, 3, 1],
  },
  {
    title: '1,500 events',
    rows: createRowsEveryTwoSeconds(1500),
    counts: [1500],
    edlCounts: [999, 501],
  },
];

describe.each(['csv', ...MARKER_FORMATS])('%s', format => {
  test.each(SCENARIOS)(
    'every marker is on its frame at all ten rates for $title',
    async ({rows, counts, edlCounts = counts}) => {
      const markerCounts = EDL_FORMATS.includes(format) ? edlCounts : counts;
      for (const frameRate of FRAME_RATES) {
        const entries = createEntries(rows, frameRate);
        const files = await exportAndRead(format, entries, {frameRate});
        const positions = listPositions(files);
        const framesPerDay = countFramesPerDay(frameRate);

        expect(positions.map(({length}) => length)).toEqual(
          format === 'csv' ? [rows.length] : markerCounts,
        );
        expect(positions.flat().map(position => position % framesPerDay)).toEqual(
          entries.map(({tcFrames}) => tcFrames),
        );
        expect(new Set(files.map(({fileName}) => fileName)).size).toBe(files.length);
      }
    },
  );
});

describe.each(FRAME_RATES)('two entries on one frame at %s', frameRate => {
  const rows = [
    ['10:00:00:00', {text: 'plane'}],
    ['10:00:01:00'],
    ['10:00:00:00', {type: 'goodTake'}],
  ];
  const entries = createEntries(rows, frameRate);
  const position = toFrameIndex('10:00:00:00', frameRate);

  test.each([
    ['davinciEdl', 'Green'],
    ['premiereXml', undefined],
    ['fcpxml', 'completed'],
    ['avidMarkers', 'green'],
  ])('%s has one green marker with both texts', async (format, color) => {
    const [{markers}] = await exportAndRead(format, entries, {frameRate});
    expect(markers).toMatchObject([
      {position, name: 'Note: plane / Good Take', color},
      {name: 'Note'},
    ]);
  });

  test('locatorEdl keeps both locator lines', async () => {
    const [{markers}] = await exportAndRead('locatorEdl', entries, {frameRate});
    expect(markers).toMatchObject([
      {position, name: 'Note: plane'},
      {},
      {position, name: 'Good Take'},
    ]);
  });
});

describe.each(['premiereXml', 'fcpxml'])('%s timeline', format => {
  test('23:50:00;00 and next-day 00:10:00;00 are 35,964 frames apart at 29.97DF', async () => {
    const frameRate = '29.97DF';
    const entries = createEntries([['23:50:00;00'], ['00:10:00;00', {day: 1}]], frameRate);
    const [{startPosition, markers}] = await exportAndRead(format, entries, {frameRate});

    expect(startPosition).toBe(toFrameIndex('23:00:00;00', frameRate));
    expect(markers[1].position - markers[0].position).toBe(35_964);
  });

  test('a step back across midnight starts the timeline at 23:00:00:00', async () => {
    const entries = createEntries([['00:00:05:00', {day: 1}], ['23:59:55:00']]);
    const [{startPosition, markers}] = await exportAndRead(format, entries);

    expect(startPosition).toBe(toFrameIndex('23:00:00:00'));
    expect(markers.map(({position}) => position - startPosition)).toEqual([90_125, 89_875]);
  });
});
