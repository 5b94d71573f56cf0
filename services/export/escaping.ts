/* eslint-disable no-control-regex -- These patterns exist to remove control characters. */

/** Group 1 is a valid surrogate pair. The other alternative is what XML 1.0 forbids. */
const INVALID_CHARACTERS =
  /([\ud800-\udbff][\udc00-\udfff])|[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]/g;
/** Tabs, and every character that some reader takes for a line break. */
const SEPARATORS = /[\t-\r\x1c-\x1e\x85\u2028\u2029]+/g;

/** Removes unpaired surrogates, and control characters other than tab and line breaks. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(INVALID_CHARACTERS, '$1');
}

export function toSingleLine(text: string): string {
  return removeInvalidCharacters(text.replace(SEPARATORS, ' ')).trim();
}
