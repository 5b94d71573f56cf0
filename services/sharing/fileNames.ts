/** At up to four UTF-8 bytes each, this leaves 95 of a file name's 255 bytes for suffixes. */
const MAX_STEM_LENGTH = 40;
const MAX_QUALIFIER_LENGTH = 24;
const FALLBACK_STEM = 'Clapmark';

/** Returns at most `maxLength` code points. */
function joinWords(text: string, maxLength: number): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? [];
  return [...words.join('_')].slice(0, maxLength).join('').replace(/_$/, '');
}

/**
 * Converts user text to the start of a file name that is valid on every file system and in a URL:
 * words in any script, joined by underscores. A long `name` is truncated to leave room for
 * `qualifier`. The caller appends a suffix such as `_<date>.zip`.
 */
export function createFileStem(name: string, qualifier = ''): string {
  const qualifierLength = [...joinWords(qualifier, MAX_QUALIFIER_LENGTH)].length;
  const nameLength = MAX_STEM_LENGTH - (qualifierLength > 0 ? qualifierLength + 1 : 0);
  return joinWords(`${joinWords(name, nameLength)} ${qualifier}`, MAX_STEM_LENGTH) || FALLBACK_STEM;
}
