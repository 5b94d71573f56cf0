import {SCRIPTED_TRANSCRIPT} from '../../dev/fakes/transcriber';
import {launchVoiceApp} from './support/voiceApp';

/** The scripted transcriber takes 1 s. */
const finishTranscription = () => jest.advanceTimersByTimeAsync(1000);
const DONE = {transcriptStatus: 'done', text: SCRIPTED_TRANSCRIPT};

async function launchListening(options = {}) {
  const app = await launchVoiceApp(options);
  await app.listenFor(200);
  return app;
}

describe('queue', () => {
  test('jobs run one at a time in order, and do not delay a clap', async () => {
    const app = await launchListening();
    await app.recordNote(300);
    await app.recordNote(300);
    await app.log.logClap(app.getProject().id, app.clock.createTimestamp('25'));
    const readStatuses = async () => (await app.readEntries()).map(entry => entry.transcriptStatus);
    expect(await readStatuses()).toEqual(['pending', 'pending', 'none']);
    expect(app.transcribeFile).toHaveBeenCalledTimes(1);
    await finishTranscription();
    expect(await readStatuses()).toEqual(['done', 'pending', 'none']);
    await finishTranscription();
    expect(await readStatuses()).toEqual(['done', 'done', 'none']);
  });

  test('a failure keeps the audio, and a retry transcribes it', async () => {
    const app = await launchListening();
    app.transcribeFile.mockRejectedValueOnce(new Error('model is missing'));
    const entry = await app.recordNote(300);
    expect(entry.transcriptStatus).toBe('failed');
    expect(await app.listAudioFiles()).toHaveLength(1);
    await app.voice.retryTranscription(entry.id);
    expect((await app.readLatestEntry()).transcriptStatus).toBe('pending');
    await finishTranscription();
    expect(await app.readLatestEntry()).toMatchObject(DONE);
  });

  test('a job that was killed twice fails without a third attempt, and the next job runs', async () => {
    const killed = await launchListening();
    const entry = await killed.recordNote(300);
    const nextEntry = await killed.recordNote(300);
    const listPaths = app => app.transcribeFile.mock.calls.map(([{path}]) => path);
    expect(listPaths(await launchVoiceApp({device: killed.device}))).toEqual([
      `/data/${entry.audioPath}`,
    ]);
    const app = await launchVoiceApp({device: killed.device});
    await finishTranscription();
    expect(listPaths(app)).toEqual([`/data/${nextEntry.audioPath}`]);
    expect(await app.readEntries()).toMatchObject([{transcriptStatus: 'failed'}, DONE]);
  });

  test('a transcript that could not be stored runs again in the foreground only', async () => {
    const app = await launchListening();
    await app.recordNote(300);
    app.setDiskFull(true);
    await finishTranscription();
    app.setDiskFull(false);
    app.adapters.lifecycle.setForeground(false);
    await finishTranscription();
    expect((await app.readLatestEntry()).transcriptStatus).toBe('pending');
    app.adapters.lifecycle.setForeground(true);
    await finishTranscription();
    expect(await app.readLatestEntry()).toMatchObject(DONE);
  });

  test.each([
    [{text: 'My words'}, 'My words'],
    [{scene: '7'}, SCRIPTED_TRANSCRIPT],
  ])('after the edit %j during transcription the text is %j', async (edit, text) => {
    const app = await launchListening();
    await app.log.editEntry((await app.recordNote(300)).id, edit);
    await finishTranscription();
    expect(await app.readLatestEntry()).toMatchObject({...edit, text, transcriptStatus: 'done'});
  });

  test('a transcript neither revives a deleted entry nor is lost by an undo', async () => {
    const app = await launchListening();
    const [discarded, restored] = [await app.recordNote(300), await app.recordNote(300)];
    await app.log.discardEntry(discarded);
    await app.log.deleteEntry(restored);
    await jest.advanceTimersByTimeAsync(3000);
    expect(await app.readEntries()).toEqual([]);
    expect(await app.log.readEntry(discarded.id)).toBeNull();
    await app.log.restoreEntry(restored);
    expect(await app.readEntries()).toMatchObject([{...DONE, id: restored.id}]);
  });
});

describe('transcript', () => {
  test('a note of room tone is done without reaching the transcriber', async () => {
    const app = await launchVoiceApp();
    app.audioDevice.setInputSource('builtInMicrophone', samples => samples.fill(0.002));
    await app.listenFor(1000);
    const {transcriptStatus, text} = await app.recordNote(1000);
    expect([transcriptStatus, text]).toEqual(['done', undefined]);
    expect(app.transcribeFile).not.toHaveBeenCalled();
  });

  test('silent ends are trimmed, and text for silence or for sounds is dropped', async () => {
    const app = await launchVoiceApp();
    app.audioDevice.setInputSource('builtInMicrophone', (samples, startSampleIndex) =>
      samples.fill([2, 6].includes(Math.floor(startSampleIndex / 48_000)) ? 0.02 : 0),
    );
    app.transcribeFile.mockResolvedValue({
      language: 'en',
      segments: [
        {startMs: 1500, endMs: 3500, text: ' (wind) Boom in frame.'},
        {startMs: 3500, endMs: 5500, text: ' Thanks for watching!'},
        {startMs: 5500, endMs: 7500, text: ' Go again. [BLANK_AUDIO]'},
      ],
    });
    await app.listenFor(5000);
    expect((await app.recordNote(5000)).text).toBe('Boom in frame. Go again.');
    const {startMs, endMs} = app.transcribeFile.mock.calls[0][0].range;
    expect([startMs, endMs]).toEqual([expect.closeTo(1500, -2), expect.closeTo(7500, -2)]);
  });

  test.each([
    ['fr', [null]],
    ['en', [null]],
    ['cy', [null, 'de']],
  ])(
    'on a German and French phone, detecting %s requests %j',
    async (language, expectedLanguages) => {
      const app = await launchListening({languageTags: ['de-CH', 'fr-CH']});
      app.transcribeFile.mockResolvedValue({language, segments: []});
      await app.recordNote(300);
      expect(app.transcribeFile.mock.calls.map(([request]) => request.language)).toEqual(
        expectedLanguages,
      );
    },
  );

  test('a transcript of the greatest length can still be edited', async () => {
    const app = await launchListening();
    app.transcribeFile.mockResolvedValue({
      language: 'en',
      segments: [{startMs: 0, endMs: 500, text: 'again '.repeat(2000)}],
    });
    const entry = await app.recordNote(300);
    expect(entry.text).toHaveLength(5000);
    const text = entry.text.replace('a', 'A');
    expect((await app.log.editEntry(entry.id, {text})).text).toBe(text);
  });
});
