const ENTITIES: Record<string, string> = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;'};
/** Everything outside the `Char` production of XML 1.0. */
const INVALID_CHARACTERS = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Removes what XML 1.0 forbids: most control characters, lone surrogates, U+FFFE and U+FFFF. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(INVALID_CHARACTERS, '');
}

/** Escapes element content or a double-quoted attribute, and removes invalid characters. */
export function escapeMarkup(text: string): string {
  return removeInvalidCharacters(text).replace(/[&<>"]/g, character => ENTITIES[character]);
}
