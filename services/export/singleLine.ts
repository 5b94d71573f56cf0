import {removeInvalidCharacters} from '../markup';

/** Tabs, and every character that some reader takes for a line break. */
// eslint-disable-next-line no-control-regex
const SEPARATORS = /[\t-\r\x1c-\x1e\x85\u2028\u2029]+/g;

export function toSingleLine(text: string): string {
  return removeInvalidCharacters(text.replace(SEPARATORS, ' ')).trim();
}
