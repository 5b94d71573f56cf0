import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {convertMsToFrames, parseTimecode} from '../../services/timecode';
import {launchVoiceApp} from '../voice/support/voiceApp';

const outputDirectory = mkdtempSync(join(tmpdir(), 'clapmark-wav-'));
afterAll(() => rmSync(outputDirectory, {recursive: true}));

async function copyAudioToDisk(app, {audioPath}) {
  const path = join(outputDirectory, 'note.wav');
  writeFileSync(path, await app.device.fileSystem.readBytes(`/data/${audioPath}`));
  return path;
}

test.each([
  ['25', '14:31:00:00', 2508480000],
  ['23.976', '14:31:00:00', 2510988480],
  ['29.97', '14:31:00:00', 2510988480],
  ['29.97DF', '14:31:00;02', 2508480375],
  ['59.94', '23:59:59:59', 4151346400],
])(
  'ffprobe reads a note at %s from %s as time_reference %i',
  async (frameRate, label, expected) => {
    const app = await launchVoiceApp({frameRate, preRollSec: 2});
    await app.listenFor(3000);
    await app.clock.applyJam({
      source: 'jammedTyped',
      frameRate,
      framePosition: parseTimecode(label, frameRate) + convertMsToFrames(2000, frameRate) - 0.5,
      monotonicMs: app.clock.getMonotonicMs(),
      uncertaintyMs: 1,
    });
    const entry = await app.recordNote(1000);
    const path = await copyAudioToDisk(app, entry);
    const {format, streams} = JSON.parse(
      execFileSync(
        'ffprobe',
        ['-v', 'error', '-of', 'json', '-show_format', '-show_streams', path],
        {encoding: 'utf8'},
      ),
    );
    expect(format.tags).toMatchObject({time_reference: String(expected), encoded_by: 'Clapmark'});
    expect(Number(format.duration)).toBeCloseTo(entry.durationSec, 5);
    expect(streams).toMatchObject([{codec_name: 'pcm_s16le', sample_rate: '48000', channels: 1}]);
  },
);

test('ffmpeg decodes every written sample of an unfinished note', async () => {
  const app = await launchVoiceApp();
  await app.listenFor(1000);
  await app.holdRecord(1000);
  const entry = await app.readLatestEntry();
  const path = await copyAudioToDisk(app, entry);
  const decoded = execFileSync('ffmpeg', ['-v', 'fatal', '-i', path, '-f', 's16le', '-']);
  const {samples, hasExactSizes} = await app.readAudio(entry);
  expect(hasExactSizes).toBe(false);
  expect(samples.length / 48_000).toBeCloseTo(2, 1);
  expect(decoded.equals(Buffer.from(samples.buffer))).toBe(true);
});
