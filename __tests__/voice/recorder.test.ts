import {createFakeDevice} from '../../dev/fakes/device';
import {FRAME_RATES} from '../../models';
import {convertFramesToMs, formatTimecode, subtractFrames} from '../../services/timecode';
import {findRampDiscontinuity} from './support/ramp';
import {launchVoiceApp} from './support/voiceApp';

describe('pre-roll', () => {
  test.each([
    [15, 20, 15],
    [15, 4, 4],
    [30, 47, 30],
    [0, 3, 0],
  ])(
    'a setting of %i s after %i s gives %i s, joined sample by sample',
    async (preRollSec, openSec, expectedSec) => {
      const app = await launchVoiceApp({preRollSec});
      await app.listenFor(openSec * 1000 + 5);
      const timestamp = app.clock.createTimestamp('25');
      const entry = await app.recordNote(5000);
      const {samples, hasExactSizes} = await app.readAudio(entry);
      expect(entry).toMatchObject({...timestamp, type: 'voice', preRollSec: expectedSec});
      expect(entry.durationSec).toBeCloseTo(expectedSec + 5, 1);
      expect(samples.length / 48_000).toBe(entry.durationSec);
      expect(hasExactSizes).toBe(true);
      expect(findRampDiscontinuity(samples)).toBe(-1);
    },
  );

  test.each(FRAME_RATES)('TimeReference places a click at its timecode at %s', async frameRate => {
    const audioCharacteristics = {jitterMs: 10, clockErrorPpm: 80, inputLatencyMs: 35};
    const app = await launchVoiceApp({frameRate, preRollSec: 3, audioCharacteristics});
    const clickMs = app.clock.getMonotonicMs() + 6543;
    app.audioDevice.setInputSource('builtInMicrophone', (samples, _, startMs) => {
      samples[Math.floor((clickMs - startMs) * 48)] = 0.5;
    });
    await app.listenFor(8017);
    const pressPosition = app.clock.getFramePosition(frameRate);
    const entry = await app.recordNote(300);
    const {samples, timeReference} = await app.readAudio(entry);
    const expectedMs = convertFramesToMs(app.clock.getFramePosition(frameRate, clickMs), frameRate);
    expect(Math.abs((timeReference + samples.indexOf(16384)) / 48 - expectedMs)).toBeLessThan(1);
    const preRollMs = convertFramesToMs(
      subtractFrames(pressPosition, entry.preRollTcFrames, frameRate),
      frameRate,
    );
    expect(preRollMs).toBeLessThanOrEqual(3000);
    expect(preRollMs).toBeGreaterThan(3000 - convertFramesToMs(1, frameRate));
  });

  test('without pre-roll the file starts on the frame of the press, padded with silence', async () => {
    const app = await launchVoiceApp({preRollSec: 0});
    await app.listenFor(1035);
    const entry = await app.recordNote(1000);
    const {samples} = await app.readAudio(entry);
    expect(entry.preRollTcFrames).toBe(entry.tcFrames);
    expect(samples.length).toBe(1035 * 48);
    expect([...new Set(samples.subarray(0, 480))]).toEqual([0]);
    expect(findRampDiscontinuity(samples.subarray(35 * 48))).toBe(-1);
  });

  test('the pre-roll start wraps at midnight', async () => {
    const app = await launchVoiceApp({
      device: createFakeDevice('2027-01-07T23:59:56Z'),
      preRollSec: 3,
    });
    await app.listenFor(5010);
    const entry = await app.recordNote(200);
    expect([formatTimecode(entry.preRollTcFrames, '25'), entry.tcText]).toEqual([
      '23:59:58:01',
      '00:00:01:00',
    ]);
  });

  test('the bars show the held part of the pre-roll, then the recording', async () => {
    const app = await launchVoiceApp();
    const countBars = region =>
      app.recorder.store.getState().bars.filter(bar => bar.region === region).length;
    await app.listenFor(6000);
    expect(['outside', 'preRoll', 'recording'].map(countBars)).toEqual([30, 20, 0]);
    await app.holdRecord(3000);
    expect(['outside', 'preRoll', 'recording'].map(countBars)).toEqual([20, 20, 10]);
  });
});

describe('end of a recording', () => {
  test('the note is saved 120 s after the press', async () => {
    const app = await launchVoiceApp({preRollSec: 30});
    await app.listenFor(31_000);
    await app.holdRecord(121_000);
    expect(app.recorder.store.getState()).toMatchObject({
      recordingStamps: null,
      stopReason: 'limit',
    });
    const entry = await app.readLatestEntry();
    expect(entry.durationSec).toBe(150);
    expect(findRampDiscontinuity((await app.readAudio(entry)).samples)).toBe(-1);
  });

  test('samples in transit at the release are kept, also when the next note has started', async () => {
    const app = await launchVoiceApp({preRollSec: 1});
    await app.listenFor(2000);
    await app.holdRecord(800);
    app.audioDevice.blockCallbacks(400);
    await app.advanceAudio(200);
    app.recorder.stopRecording();
    await app.recordNote(600);
    const entries = await app.readEntries();
    expect(entries.map(entry => entry.durationSec)).toEqual([2, 1.6]);
    for (const entry of entries) {
      expect(findRampDiscontinuity((await app.readAudio(entry)).samples)).toBe(-1);
    }
  });

  test('a release saves the note when the input has stalled', async () => {
    const app = await launchVoiceApp();
    await app.listenFor(1000);
    await app.holdRecord(1000);
    app.audioDevice.stallEngine(60_000);
    app.recorder.stopRecording();
    await jest.advanceTimersByTimeAsync(600);
    expect((await app.readLatestEntry()).durationSec).toBeCloseTo(2, 1);
  });

  test.each([
    ['a call', app => app.audioDevice.setInterrupted(true), 'interrupted'],
    ['an input error', app => app.audioDevice.failInput(), 'failed'],
    ['an unplugged cable', app => app.audioDevice.setRoute('speaker'), 'open'],
    ['the background', app => app.adapters.lifecycle.setForeground(false), 'closed'],
    ['closing the screen', (_, stopListening) => stopListening(), 'closed'],
  ])('%s saves what was captured', async (_, interruptRecording, microphoneStatus) => {
    const app = await launchVoiceApp();
    const stopListening = await app.listenFor(2000);
    await app.holdRecord(1000);
    interruptRecording(app, stopListening);
    await app.advanceAudio(500);
    expect((await app.readLatestEntry()).durationSec).toBeCloseTo(3, 1);
    expect(app.recorder.store.getState()).toMatchObject({
      microphoneStatus,
      recordingStamps: null,
      stopReason: 'interrupted',
    });
  });
});
