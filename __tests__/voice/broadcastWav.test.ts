import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {createDevFileSystem} from '../../dev/fakes/fileSystem';
import {parseTimecode} from '../../services/timecode';
import {createWavHeader, rewriteWavHeader} from '../../services/voice';
import {parseWavFile} from './support/wavFile';

const project = {name: 'Tom & Jerry <2>', fps: 29.97, dropFrame: true};
const entry = {
  tcFrames: parseTimecode('14:31:15;02', '29.97DF'),
  preRollTcFrames: parseTimecode('14:31:00;02', '29.97DF'),
  wallClock: '2027-01-07T14:31:15.000Z',
  scene: '12A',
  take: 3,
};

function parseIxml(bytes) {
  const document = new DOMParser({onError: onWarningStopParsing}).parseFromString(
    parseWavFile(bytes).ixml,
    'text/xml',
  );
  const elements = Array.from(document.getElementsByTagName('*'));
  return Object.fromEntries(elements.map(element => [element.tagName, element.textContent]));
}

test('createWavHeader names the pre-roll start in bext and iXML', () => {
  const header = createWavHeader({project, entry}, 0);
  expect(parseWavFile(header).timeReference).toBe(2508480375);
  expect(parseIxml(header)).toMatchObject({
    PROJECT: 'Tom & Jerry <2>',
    SCENE: '12A',
    TAKE: '3',
    NOTE: '',
    TIMECODE_RATE: '30000/1001',
    TIMECODE_FLAG: 'DF',
    TIMESTAMP_SAMPLES_SINCE_MIDNIGHT_HI: '0',
    TIMESTAMP_SAMPLES_SINCE_MIDNIGHT_LO: '2508480375',
  });
});

test('createWavHeader keeps markup as text and removes characters that XML forbids', () => {
  const text = '</NOTE> "Größe" 🎬\u0000\ud800\n]]>';
  expect(parseIxml(createWavHeader({project, entry: {...entry, text}}, 0)).NOTE).toBe(
    '</NOTE> "Größe" 🎬\n]]>',
  );
});

test.each([
  ['語', 5000],
  ['🎬', 3700],
  ['"', 2400],
])('createWavHeader fits 5,000 times %s, keeping at least %i', (character, minCount) => {
  const text = character.repeat(5000);
  const {NOTE} = parseIxml(createWavHeader({project, entry: {...entry, text}}, 0));
  expect(text.startsWith(NOTE)).toBe(true);
  expect([...NOTE].length).toBeGreaterThanOrEqual(minCount);
});

test('rewriteWavHeader updates the metadata and sizes and keeps the samples', async () => {
  const fileSystem = createDevFileSystem();
  const path = '/cache/note.wav';
  const samples = Int16Array.of(1, -2, 32767, -32768);
  await fileSystem.appendBytes(path, createWavHeader({project, entry}, 1_000_000));
  await fileSystem.appendBytes(path, new Uint8Array(samples.buffer));
  const editedEntry = {...entry, scene: '13', take: undefined, text: 'Boom in frame'};
  expect(await rewriteWavHeader(fileSystem, path, {project, entry: editedEntry})).toBe(4);
  const bytes = await fileSystem.readBytes(path);
  expect(parseWavFile(bytes)).toMatchObject({hasExactSizes: true, samples});
  expect(parseIxml(bytes)).toMatchObject({SCENE: '13', TAKE: '', NOTE: 'Boom in frame'});
});

test('rewriteWavHeader does not create a missing file', async () => {
  const fileSystem = createDevFileSystem();
  expect(await rewriteWavHeader(fileSystem, '/cache/note.wav', {project, entry})).toBe(0);
  expect(await fileSystem.listFiles('/cache')).toEqual([]);
});
