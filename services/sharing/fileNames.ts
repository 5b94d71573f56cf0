/** At up to four UTF-8 bytes each, this leaves 95 of a file name's 255 bytes for suffixes. */
const MAX_STEM_LENGTH = 40;
const FALLBACK_STEM = 'Clapmark';

/**
 * Converts user text to the start of a file name that is valid on every file system and in a URL:
 * words in any script, joined by underscores. The caller appends a suffix such as `_<date>.zip`.
 */
export function createFileStem(text: string): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu);
  return words
    ? [...words.join('_')].slice(0, MAX_STEM_LENGTH).join('').replace(/_$/, '')
    : FALLBACK_STEM;
}
