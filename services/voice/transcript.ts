import {MAX_TRANSCRIPT_LENGTH} from '../../models';
import type {Locale} from '../../platform/locale';
import type {TimeRange, Transcriber} from '../../platform/transcription';
import type {AudioSessionManager} from '../audio';

/** Gives blocks of 100 ms in the longest note. */
const BLOCK_COUNT = 1500;
/** -46 dBFS. Whisper invents text for silence, so audio that stays below this peak is not transcribed. */
const AUDIBLE_PEAK = 0.005;
/** Keeps the quiet start and end of a word. */
const PADDING_MS = 500;
/** Whisper's descriptions of sounds, such as `[BLANK_AUDIO]`, `(wind)` and `*Musik*`. */
const SOUND_ANNOTATIONS = /\[[^\]]*\]|\([^)]*\)|\*[^*]+\*|♪/g;

export interface TranscriptDependencies {
  audio: AudioSessionManager;
  transcriber: Transcriber;
  locale: Locale;
}

/** Resolves to undefined when the file holds no speech. */
export async function createTranscript(
  {audio, transcriber, locale}: TranscriptDependencies,
  path: string,
): Promise<string | undefined> {
  const {peaks, durationSec} = await audio.readWaveform(path, BLOCK_COUNT);
  const durationMs = durationSec * 1000;
  const blockMs = durationMs / peaks.length;
  const isAudibleByBlock = peaks.map(peak => peak >= AUDIBLE_PEAK);
  if (!isAudibleByBlock.includes(true)) {
    return undefined;
  }

  function isRangeAudible({startMs, endMs}: TimeRange): boolean {
    return isAudibleByBlock
      .slice(Math.floor(startMs / blockMs), Math.floor(endMs / blockMs) + 1)
      .includes(true);
  }

  const range = {
    startMs: Math.max(0, isAudibleByBlock.indexOf(true) * blockMs - PADDING_MS),
    endMs: Math.min(durationMs, (isAudibleByBlock.lastIndexOf(true) + 1) * blockMs + PADDING_MS),
  };
  // Detection reads the file's first 30 s, mostly pre-roll, so an unexpected result is taken as an error.
  const expectedLanguages = [...locale.getLanguageTags().map(tag => tag.split('-')[0]), 'en'];
  const detected = await transcriber.transcribeFile({path, range, language: null});
  const {segments} = expectedLanguages.includes(detected.language)
    ? detected
    : await transcriber.transcribeFile({path, range, language: expectedLanguages[0]});
  const text = segments
    .filter(isRangeAudible)
    .map(segment => segment.text.replace(SOUND_ANNOTATIONS, ''))
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
  return [...text].slice(0, MAX_TRANSCRIPT_LENGTH).join('') || undefined;
}
