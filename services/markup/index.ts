const ENTITIES: Record<string, string> = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;'};
/**
 * Captures a surrogate pair, or matches a code unit outside the `Char` production of XML 1.0. With
 * the `u` flag, the phone's Babel preset would also match the character before a lone surrogate.
 */
const PAIR_OR_INVALID_UNIT = /([\ud800-\udbff][\udc00-\udfff])|[^\t\n\r -\ud7ff\ue000-\ufffd]/g;

/** Removes what XML 1.0 forbids: most control characters, lone surrogates, U+FFFE and U+FFFF. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(PAIR_OR_INVALID_UNIT, '$1');
}

/** Escapes element content or a double-quoted attribute, and removes invalid characters. */
export function escapeMarkup(text: string): string {
  return removeInvalidCharacters(text).replace(/[&<>"]/g, character => ENTITIES[character]);
}
