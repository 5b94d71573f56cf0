import {parseDecimal, parseEntryText, parseProjectName, parseScene, parseTake} from '../../models';

test.each([
  ['+2', 2],
  [' - 2 ', -2],
  ['−1,5', -1.5],
  ['.5', 0.5],
  ['－３', -3],
  ['-0', 0],
  ['', null],
  ['1e3', null],
  ['1.000,5', null],
])('parseDecimal(%j) returns %p', (input, expected) => {
  expect(parseDecimal(input)).toBe(expected);
});

test('lengths count code points after trimming', () => {
  expect(parseProjectName(` ${'🎬'.repeat(80)} `)).toBe('🎬'.repeat(80));
  expect(() => parseProjectName('x'.repeat(81))).toThrow('tooLong, limit 80');
  expect(parseEntryText(`${'x'.repeat(2000)}\n`, 'note')).toHaveLength(2000);
  expect(() => parseEntryText('x'.repeat(2001), 'note')).toThrow('tooLong, limit 2000');
});

test('only a note requires text', () => {
  expect(() => parseEntryText(' \n', 'note')).toThrow('required');
  expect(parseEntryText(' \n', 'clap')).toBeUndefined();
});

test('parseScene ignores letter case and surrounding spaces', () => {
  expect(parseScene(' 12a ')).toBe('12A');
});

test.each(['', '0', '1000', '1.5', '-1', 'x'])('parseTake rejects %j', input => {
  expect(() => parseTake(input)).toThrow('invalidTake');
});
