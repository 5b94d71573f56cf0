jest.mock('whisper.rn/index', () => require('whisper.rn/jest-mock'));

import {createNativeTranscriber} from '../../platform/native/transcription';

// The library's JavaScript runs over its mocked JSI bindings, which it removes from `global` on first use.
const {whisperInitContext, whisperTranscribeFile, whisperReleaseContext} = global;
const request = {path: '/data/audio/1.wav', range: {startMs: 1500, endMs: 9000}, language: null};
const {transcribeFile} = createNativeTranscriber();

afterEach(() => jest.clearAllMocks());

test('transcribeFile loads the bundled model, detects the language and returns milliseconds', async () => {
  expect(await transcribeFile(request)).toEqual({
    language: 'en',
    segments: [{text: ' Test', startMs: 0, endMs: 330}],
  });
  expect(whisperInitContext.mock.calls[0][1]).toMatchObject({
    filePath: 'ggml-tiny.bin',
    isBundleAsset: true,
    useGpu: false,
  });
  expect(whisperTranscribeFile.mock.calls[0].slice(1)).toMatchObject([
    request.path,
    {language: 'auto', offset: 1500, duration: 7500},
  ]);
  expect(whisperReleaseContext).toHaveBeenCalledWith(whisperInitContext.mock.calls[0][0]);
});

test("transcribeFile converts a subtag to Whisper's language code and back", async () => {
  whisperTranscribeFile.mockResolvedValueOnce({language: 'no', segments: []});
  expect((await transcribeFile({...request, language: 'nb'})).language).toBe('nb');
  expect(whisperTranscribeFile.mock.calls[0][2].language).toBe('no');
});

test('transcribeFile rejects and releases the context after a failure or an abort', async () => {
  whisperTranscribeFile.mockRejectedValueOnce(new Error('Invalid WAV file'));
  await expect(transcribeFile(request)).rejects.toThrow('Invalid WAV file');
  whisperTranscribeFile.mockResolvedValueOnce({isAborted: true, segments: []});
  await expect(transcribeFile(request)).rejects.toThrow('aborted');
  expect(whisperReleaseContext).toHaveBeenCalledTimes(2);
});
