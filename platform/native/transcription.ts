import {initWhisper} from 'whisper.rn/index';
import {SPEECH_MODEL_FILE_NAME, type Transcriber} from '../transcription';

/** whisper.cpp counts segment times in centiseconds. */
const SEGMENT_TIME_UNIT_MS = 10;
/** Leaves cores to the JS, UI and audio threads. */
const THREAD_COUNT = 2;
/** The subtags for which Whisper uses another code. */
const WHISPER_LANGUAGES: Record<string, string> = {nb: 'no', fil: 'tl', jv: 'jw'};

function convertToSubtag(whisperLanguage: string): string {
  const pair = Object.entries(WHISPER_LANGUAGES).find(([, code]) => code === whisperLanguage);
  return pair?.[0] ?? whisperLanguage;
}

export function createNativeTranscriber(): Transcriber {
  return {
    async transcribeFile({path, range, language}) {
      // iOS refuses GPU work in the background, where a job can continue while LTC runs.
      const context = await initWhisper({
        filePath: SPEECH_MODEL_FILE_NAME,
        isBundleAsset: true,
        useGpu: false,
        useCoreMLIos: false,
      });
      try {
        const result = await context.transcribe(path, {
          // An omitted language means English to whisper.cpp, although whisper.rn documents `auto`.
          language: language === null ? 'auto' : (WHISPER_LANGUAGES[language] ?? language),
          offset: Math.floor(range.startMs),
          duration: Math.ceil(range.endMs - range.startMs),
          maxThreads: THREAD_COUNT,
        }).promise;
        if (result.isAborted) {
          throw new Error(`transcription was aborted, path ${path}`);
        }
        return {
          language: convertToSubtag(result.language),
          segments: result.segments.map(({text, t0, t1}) => ({
            text,
            startMs: t0 * SEGMENT_TIME_UNIT_MS,
            endMs: t1 * SEGMENT_TIME_UNIT_MS,
          })),
        };
      } finally {
        await context.release();
      }
    },
  };
}
