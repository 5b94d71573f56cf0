import {removeInvalidCharacters} from '../markup';

/** Tabs, and every character that some reader takes for a line break. */
// eslint-disable-next-line no-control-regex
const SEPARATORS = /[\t-\r\x1c-\x1e\x85\u2028\u2029]+/g;
/** Matches most text, and only text that has neither separators nor invalid characters. */
const PLAIN_LINE = /^[ -~\xa0-\u2027]*$/;

export function toSingleLine(text: string): string {
  const line = PLAIN_LINE.test(text)
    ? text
    : removeInvalidCharacters(text.replace(SEPARATORS, ' '));
  return line.trim();
}
