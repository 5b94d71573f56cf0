import {SCRIPTED_TRANSCRIPT} from '../../dev/fakes/transcriber';
import {findRampDiscontinuity} from './support/ramp';
import {launchVoiceApp} from './support/voiceApp';

const countUnsavedNotes = app => app.voice.store.getState().unsavedNotes.length;

async function expectCompleteNote(app, expectedSec) {
  const [entry, ...otherEntries] = await app.readEntries();
  const {samples, hasExactSizes} = await app.readAudio(entry);
  expect(otherEntries).toEqual([]);
  expect(entry.durationSec).toBeCloseTo(expectedSec, 1);
  expect([hasExactSizes, samples.length / 48_000]).toEqual([true, entry.durationSec]);
  expect(findRampDiscontinuity(samples)).toBe(-1);
}

/** Leaves an entry whose file holds about 2 s, with 0.1 s more in memory. */
async function launchWithUnsavedNote() {
  const app = await launchVoiceApp();
  await app.listenFor(1000);
  await app.holdRecord(1000);
  app.setDiskFull(true);
  await app.advanceAudio(1000);
  app.setDiskFull(false);
  return app;
}

describe('kill', () => {
  test('the next launch recovers and transcribes a note that was being recorded', async () => {
    const killed = await launchVoiceApp();
    await killed.listenFor(4000);
    const timestamp = killed.clock.createTimestamp('25');
    await killed.holdRecord(3000);
    const app = await launchVoiceApp({device: killed.device});
    await expectCompleteNote(app, 7);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await app.readLatestEntry()).toMatchObject({
      ...timestamp,
      preRollSec: 4,
      text: SCRIPTED_TRANSCRIPT,
    });
  });

  test('a kill before any one mutation keeps the second before the press, or neither entry nor file', async () => {
    const entryCounts = [];
    for (let killIndex = 0, mutationCount = Infinity; killIndex < mutationCount; killIndex++) {
      const killed = await launchVoiceApp();
      await killed.listenFor(2000);
      mutationCount = 0;
      killed.device.interceptMutation = (_, runMutation) =>
        mutationCount++ < killIndex ? runMutation() : new Promise(() => {});
      killed.recorder.startRecording(killed.getProject());
      await killed.advanceAudio(250);
      killed.recorder.stopRecording();
      await jest.advanceTimersByTimeAsync(1200);
      mutationCount++;
      killed.setDiskFull(false);

      const app = await launchVoiceApp({device: killed.device});
      await jest.advanceTimersByTimeAsync(1000);
      const entries = await app.readEntries();
      entryCounts.push(entries.length);
      expect(await app.listAudioFiles()).toHaveLength(entries.length);
      for (const entry of entries) {
        const {samples, hasExactSizes} = await app.readAudio(entry);
        const pressSampleIndex = (entry.tcFrames - entry.preRollTcFrames) * 1920;
        const audioStartIndex = samples.findIndex(sample => sample !== 0);
        expect([hasExactSizes, samples.length / 48_000]).toEqual([true, entry.durationSec]);
        expect(findRampDiscontinuity(samples.subarray(audioStartIndex))).toBe(-1);
        // At the press, the last 28 ms before it are still in transit.
        expect(samples.length).toBeGreaterThan(pressSampleIndex - 1920);
        expect(audioStartIndex).toBeLessThan(pressSampleIndex - 48_000);
        expect(entry.transcriptStatus).toBe('done');
      }
      expect(app.device.storedValues.get('voiceJobs') ?? '[]').toBe('[]');
    }
    // From the first written samples on, no kill loses the entry.
    expect(entryCounts.join('')).toMatch(/^0+1{8,}$/);
  });
});

describe('full disk', () => {
  test('recording stops, the written part plays, and a return to the foreground completes it', async () => {
    const app = await launchWithUnsavedNote();
    expect(app.recorder.store.getState().stopReason).toBe('writeFailed');
    expect(app.voice.store.getState().savedEntry).toBeNull();
    expect(countUnsavedNotes(app)).toBe(1);
    expect((await app.voice.loadPlayer(await app.readLatestEntry())).durationSec).toBeCloseTo(2, 1);
    app.adapters.lifecycle.setForeground(false);
    app.adapters.lifecycle.setForeground(true);
    await app.advanceAudio(0);
    expect(countUnsavedNotes(app)).toBe(0);
    await expectCompleteNote(app, 2.1);
  });

  test('a press on a full disk keeps its stamp and pre-roll for a retry', async () => {
    const app = await launchVoiceApp();
    await app.listenFor(3000);
    app.setDiskFull(true);
    const timestamp = app.clock.createTimestamp('25');
    expect(await app.recordNote(1000)).toBeUndefined();
    await app.voice.retrySaving();
    expect(countUnsavedNotes(app)).toBe(1);
    app.setDiskFull(false);
    await Promise.all([app.voice.retrySaving(), app.voice.retrySaving()]);
    await expectCompleteNote(app, 3);
    expect(await app.readLatestEntry()).toMatchObject(timestamp);
  });

  test.each([
    ['appendBytes', 0, 3],
    ['overwriteBytes', 0, 3],
    ['overwriteBytes', 1, 3],
    ['overwriteBytes', 3, 3.1],
  ])(
    'a retry continues after %s call %i wrote an odd number of bytes',
    async (methodName, failureIndex, expectedSec) => {
      const app = await launchVoiceApp();
      const writeBytes = app.adapters.fileSystem[methodName];
      let writeCount = 0;
      app.adapters.fileSystem[methodName] = async (path, bytes, byteOffset) => {
        if (writeCount++ === failureIndex) {
          await writeBytes(path, bytes.subarray(0, 1001), byteOffset);
          app.setDiskFull(true);
        }
        await writeBytes(path, bytes, byteOffset);
      };
      await app.listenFor(3000);
      await app.recordNote(1000);
      app.setDiskFull(false);
      await app.voice.retrySaving();
      await expectCompleteNote(app, expectedSec);
    },
  );

  test('a launch on a full disk reports the unfinished note and keeps it', async () => {
    const killed = await launchWithUnsavedNote();
    killed.setDiskFull(true);
    const app = await launchVoiceApp({device: killed.device});
    expect(countUnsavedNotes(app)).toBe(1);
    app.setDiskFull(false);
    await app.voice.retrySaving();
    await expectCompleteNote(app, 2);
  });
});

describe('deletion', () => {
  test('a save waits during the undo period and completes after an undo', async () => {
    const app = await launchWithUnsavedNote();
    const entry = await app.readLatestEntry();
    await app.log.deleteEntry(entry);
    const retry = app.voice.retrySaving();
    await jest.advanceTimersByTimeAsync(4000);
    await app.log.restoreEntry(entry);
    await retry;
    await expectCompleteNote(app, 2.1);
  });

  test('a save between the removal of the file and of the record does not recreate the file', async () => {
    const app = await launchWithUnsavedNote();
    app.device.interceptMutation = async (kind, runMutation) => {
      await runMutation();
      if (kind === 'remove') {
        void app.voice.retrySaving();
        await app.advanceAudio(0);
      }
    };
    await app.log.discardEntry(await app.readLatestEntry());
    await app.advanceAudio(0);
    expect([await app.readEntries(), await app.listAudioFiles()]).toEqual([[], []]);
    expect(countUnsavedNotes(app)).toBe(0);
  });

  test.each([
    ['entry', async app => app.log.deleteEntry(await app.readLatestEntry())],
    ['project', app => app.projects.deleteProject(app.getProject().id)],
  ])('deleting the %s while recording leaves no file and no record', async (_, deleteOwner) => {
    const app = await launchVoiceApp();
    await app.listenFor(1000);
    await app.holdRecord(500);
    await deleteOwner(app);
    await jest.advanceTimersByTimeAsync(6000);
    app.recorder.stopRecording();
    await jest.advanceTimersByTimeAsync(2000);
    expect(await app.listAudioFiles()).toEqual([]);
    expect([...app.device.storedValues.keys()].filter(key => key.startsWith('entry:'))).toEqual([]);
    expect(countUnsavedNotes(app)).toBe(0);
  });
});
