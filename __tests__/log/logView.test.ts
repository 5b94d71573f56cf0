import {createLogView, indexEntry, splitShootDays} from '../../services/log';
import {createTranslation} from '../../translation';
import {getSearchLabels} from '../../translation/searchLabels';

function createEntry(localTime, fields = {}) {
  return {
    type: 'note',
    tcText: '14:31:00;02',
    wallClock: new Date(`2027-01-${localTime}`).toISOString(),
    ...fields,
  };
}

const ENTRIES = [
  createEntry('07T09:00', {id: 'clap', type: 'clap', clapNumber: 27, scene: '12A', take: 3}),
  createEntry('07T09:01', {
    id: 'cafe',
    text: 'Café door, Zoë’s line',
    scene: '12A',
    tcText: '09:01:00;02',
  }),
  createEntry('07T09:02', {id: 'good', type: 'goodTake', scene: '12A', take: 3}),
  createEntry('08T09:00', {id: 'street', text: 'Straße (wide) ПЛАН', scene: '5'}),
  createEntry('08T09:01', {
    id: 'otherClap',
    type: 'clap',
    clapNumber: 28,
    isMos: true,
    scene: '5',
    take: 3,
  }),
];
const view = createLogView(ENTRIES.map(indexEntry));

function queryIds(filter) {
  const {rows} = view.queryRows({
    query: '',
    types: null,
    scene: null,
    labels: getSearchLabels(createTranslation(['en']).t),
    ...filter,
  });
  return rows.map(row => row.id ?? row);
}

test('rows are newest first under their day', () => {
  expect(queryIds({})).toEqual([
    '2027-01-08',
    'otherClap',
    'street',
    '2027-01-07',
    'good',
    'cafe',
    'clap',
  ]);
});

test.each([
  ['CAFE', 'cafe'],
  ['cafe\u0301', 'cafe'],
  [" zoe's  door ", 'cafe'],
  ['strasse', 'street'],
  ['(wide', 'street'],
  ['план', 'street'],
  ['good take', 'good'],
  ['clap 27', 'clap'],
  ['mos', 'otherClap'],
  ['Scene 5 take 3', 'otherClap'],
  ['scene 12 door', 'cafe'],
  ['09.01.00.02', 'cafe'],
])('the query %j matches %s only', (query, expectedId) => {
  expect(queryIds({query}).slice(1)).toEqual([expectedId]);
});

test('a number after a label must match whole', () => {
  expect(queryIds({query: 'clap 2'})).toEqual([]);
});

test('the type and scene filters combine', () => {
  expect(queryIds({types: ['clap'], scene: '12A'})).toEqual(['2027-01-07', 'clap']);
});

test('only the claps of a marked scene and take are good', () => {
  expect(ENTRIES.filter(view.isGoodClap).map(entry => entry.id)).toEqual(['clap']);
});

test('a night shoot is one shoot day, and a long break within a date does not split it', () => {
  const entries = ['07T07:00', '07T22:00', '08T02:00', '08T05:00', '08T21:00'].map(time =>
    createEntry(time),
  );
  expect(splitShootDays(entries).map(day => [day.date, day.entries.length])).toEqual([
    ['2027-01-07', 4],
    ['2027-01-08', 1],
  ]);
});
