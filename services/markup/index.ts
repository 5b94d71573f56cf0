const ENTITIES: Record<string, string> = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;'};
/** Markup characters, and everything outside the `Char` production of XML 1.0. */
const UNSAFE_CHARACTERS = /[&<>"]|[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Escapes element content or a double-quoted attribute, and removes what XML 1.0 forbids. */
export function escapeMarkup(text: string): string {
  return text.replace(UNSAFE_CHARACTERS, character => ENTITIES[character] ?? '');
}
