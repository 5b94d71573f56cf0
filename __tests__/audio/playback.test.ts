import {createAudioFixture, NOTIFICATION} from './support/audioFixture';
import {captureOutput} from './support/outputCapture';

const PATH = '/data/note.wav';
/** Three seconds that rise from 1 to 28,800. */
const PCM_SAMPLES = Int16Array.from({length: 144_000}, (_, index) => 1 + index / 5);

beforeEach(() => jest.useFakeTimers());

async function loadRampPlayer() {
  const fixture = await createAudioFixture({jitterMs: 15});
  const header = Buffer.from('RIFF\0\0\0\0WAVEdata\xff\xff\xff\x7f', 'latin1');
  await fixture.fileSystem.appendBytes(PATH, header);
  await fixture.fileSystem.appendBytes(PATH, new Uint8Array(PCM_SAMPLES.buffer));
  const player = await fixture.audio.loadPlayer(PATH);
  return {...fixture, player, capture: captureOutput(fixture.device)};
}

test('a player renders every sample once, ends and releases the output', async () => {
  const {player, device, capture} = await loadRampPlayer();
  player.play();
  await device.advanceTime(1000);
  expect(player.getPositionSec()).toBeCloseTo(1, 1);
  player.pause();
  await device.advanceTime(500);
  player.play();
  await device.advanceTime(2500);

  expect(Int16Array.from(capture.getNonZeroSamples('right'), sample => sample * 0x8000)).toEqual(
    PCM_SAMPLES,
  );
  expect(player.store.getState().status).toBe('ended');
  expect(player.getPositionSec()).toBe(3);
  expect(device.getStatus().isOutputOpen).toBe(false);
  player.play();
  expect(player.getPositionSec()).toBe(0);
});

test('seekTo moves a paused and a playing player, and clamps the position', async () => {
  const {player, device, capture} = await loadRampPlayer();
  player.seekTo(2);
  player.play();
  await device.advanceTime(500);
  expect(capture.getNonZeroSamples('left')[0] * 0x8000).toBe(PCM_SAMPLES[96_000]);
  player.seekTo(-1);
  await device.advanceTime(500);
  expect(player.getPositionSec()).toBeCloseTo(0.5, 1);
  player.seekTo(99);
  expect(player.store.getState().status).toBe('ended');
  expect(() => player.seekTo(NaN)).toThrow('positionSec must be finite');
});

test.each([
  ['an unplug', ({device}) => device.setRoute('speaker')],
  ['an interruption', ({device}) => device.setInterrupted(true)],
  ['another player', async ({audio}) => (await audio.loadPlayer(PATH)).play()],
])('%s pauses playback and keeps the position', async (_, triggerEvent) => {
  const fixture = await loadRampPlayer();
  fixture.player.play();
  await fixture.device.advanceTime(1000);
  await triggerEvent(fixture);
  await fixture.device.advanceTime(1000);

  expect(fixture.player.store.getState().status).toBe('paused');
  expect(fixture.player.getPositionSec()).toBeCloseTo(1, 1);
});

test('reserving LTC stops playback and blocks it until the release', async () => {
  const {audio, player, device} = await loadRampPlayer();
  player.play();
  await device.advanceTime(500);
  const reservation = audio.reserveLtc(NOTIFICATION);
  const capture = captureOutput(device);
  player.play();
  await device.advanceTime(500);
  expect(capture.getPeak('left')).toBe(0);
  expect(audio.store.getState().isPlaybackAvailable).toBe(false);

  reservation.release();
  player.play();
  await device.advanceTime(500);
  expect(capture.getPeak('left')).toBeGreaterThan(0);
});

test('a player reports failed when the output cannot open, and can be retried', async () => {
  const {player, device} = await loadRampPlayer();
  device.setFailing(true);
  player.play();
  await device.advanceTime(100);
  expect(player.store.getState().status).toBe('failed');
  device.setFailing(false);
  player.play();
  await device.advanceTime(500);
  expect(player.getPositionSec()).toBeCloseTo(0.5, 1);
});

test('readWaveform returns absolute peaks without activating the session', async () => {
  const {audio, device} = await loadRampPlayer();
  expect(await audio.readWaveform(PATH, 3)).toEqual({
    durationSec: 3,
    peaks: [9600, 19_200, 28_800].map(peak => expect.closeTo(peak / 0x8000, 3)),
  });
  expect(device.getStatus().sessionMode).toBe('inactive');
  await expect(audio.readWaveform('/data/missing.wav', 3)).rejects.toThrow('ENOENT');
});
