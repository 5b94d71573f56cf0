import type {Transcriber} from '../../platform/transcription';

export const SCRIPTED_TRANSCRIPT = 'Keep the second half, the look to camera is great.';
const DURATION_MS = 1000;

/** Returns one sentence for any audio. */
export function createScriptedTranscriber(): Transcriber {
  return {
    async transcribeFile({range, language}) {
      await new Promise(resolve => setTimeout(resolve, DURATION_MS));
      return {language: language ?? 'en', segments: [{...range, text: SCRIPTED_TRANSCRIPT}]};
    },
  };
}
