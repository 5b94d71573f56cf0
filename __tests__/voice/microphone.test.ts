import {createFakeDevice} from '../../dev/fakes/device';
import {renderRamp} from '../../dev/fakes/inputSource';
import {launchVoiceApp} from './support/voiceApp';

const getOpenInput = app => app.audioDevice.getStatus().openInput;
const getMicrophoneStatus = app => app.recorder.store.getState().microphoneStatus;

test('the background releases the microphone and discards the pre-roll', async () => {
  const app = await launchVoiceApp();
  await app.listenFor(10_000);
  expect(getOpenInput(app)).toBe('builtInMicrophone');
  app.adapters.lifecycle.setForeground(false);
  await app.advanceAudio(1000);
  expect(getOpenInput(app)).toBeNull();
  app.adapters.lifecycle.setForeground(true);
  await app.advanceAudio(2000);
  expect((await app.recordNote(500)).preRollSec).toBe(2);
});

test('closing the screen while the input opens releases it for good', async () => {
  const app = await launchVoiceApp();
  app.recorder.startListening()();
  app.adapters.lifecycle.setForeground(false);
  app.adapters.lifecycle.setForeground(true);
  app.recorder.resumeMicrophone();
  await app.advanceAudio(500);
  expect([getOpenInput(app), getMicrophoneStatus(app)]).toEqual([null, 'closed']);
});

test('a denied microphone records nothing, and opens on return with the permission', async () => {
  const device = createFakeDevice();
  device.permissions.microphone = 'denied';
  const app = await launchVoiceApp({device});
  await app.listenFor(500);
  expect(await app.recordNote(500)).toBeUndefined();
  expect(getOpenInput(app)).toBeNull();
  app.adapters.lifecycle.setForeground(false);
  device.permissions.microphone = 'granted';
  app.adapters.lifecycle.setForeground(true);
  await app.advanceAudio(500);
  expect(getMicrophoneStatus(app)).toBe('open');
});

test('resumeMicrophone reopens an input that failed to open', async () => {
  const app = await launchVoiceApp();
  app.audioDevice.setFailing(true);
  await app.listenFor(500);
  expect(getMicrophoneStatus(app)).toBe('failed');
  app.audioDevice.setFailing(false);
  app.recorder.resumeMicrophone();
  await app.advanceAudio(500);
  expect(getMicrophoneStatus(app)).toBe('open');
});

test('an input that stops delivering fails and saves the running note', async () => {
  const app = await launchVoiceApp();
  await app.listenFor(1000);
  await app.holdRecord(1000);
  app.audioDevice.stallEngine(60_000);
  await jest.advanceTimersByTimeAsync(5000);
  expect(getMicrophoneStatus(app)).toBe('failed');
  expect((await app.readLatestEntry()).durationSec).toBeCloseTo(2, 1);
});

test('isInputSilent follows 2 s without a signal', async () => {
  const app = await launchVoiceApp();
  app.audioDevice.setInputSource('builtInMicrophone', null);
  await app.listenFor(1500);
  expect(app.recorder.store.getState().isInputSilent).toBe(false);
  await app.advanceAudio(1000);
  expect(app.recorder.store.getState().isInputSilent).toBe(true);
  app.audioDevice.setInputSource('builtInMicrophone', renderRamp);
  await app.advanceAudio(200);
  expect(app.recorder.store.getState().isInputSilent).toBe(false);
});

test.each([
  [true, 'awaitingLtcConsent', null],
  [false, 'open', 'builtInMicrophone'],
])(
  'during LTC, doesInputRestartOutput %s gives the status %s',
  async (doesInputRestartOutput, status, openInput) => {
    const app = await launchVoiceApp({audioCharacteristics: {doesInputRestartOutput}});
    app.audio.reserveLtc({title: 'LTC', text: 'Running'});
    await app.listenFor(1000);
    expect([getMicrophoneStatus(app), getOpenInput(app)]).toEqual([status, openInput]);
    app.recorder.resumeMicrophone();
    await app.advanceAudio(1000);
    expect((await app.recordNote(1000)).durationSec).toBeGreaterThan(1.5);
    expect(app.audio.store.getState().outputStatus).toBe('ready');
  },
);
