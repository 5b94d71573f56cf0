// Runs under the phone's Babel preset, which rewrites regular expressions that have the `u` flag.
import {removeInvalidCharacters} from '../../services/markup';

test.each([
  ['ab\udc00c', 'abc'],
  ['a\udc00\udc00b', 'ab'],
  ['🎬\udc00', '🎬'],
  ['\ud83c🎬\0\uffff港', '🎬港'],
])('removeInvalidCharacters converts %j to %j', (text, expectedText) => {
  expect(removeInvalidCharacters(text)).toBe(expectedText);
});
