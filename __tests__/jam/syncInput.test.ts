import fc from 'fast-check';
import {FRAME_RATES} from '../../models';
import {
  describeOffset,
  parseOffsetMs,
  parseTypedTimecode,
  parseUserBitsInput,
} from '../../services/jam';

test.each([
  ['+2', 'frames', '25', 80],
  ['-1', 'frames', '24', -42],
  ['− 24', 'frames', '23.976', -1000],
  ['30', 'frames', '29.97DF', 1001],
  [' 1,5 ', 'seconds', '25', 1500],
  ['0,040', 'seconds', '25', 40],
  ['60.027', 'seconds', '29.97DF', 60_027],
  ['−0,5', 'hours', '25', -1_800_000],
  ['', 'hours', '25', 0],
])('parseOffsetMs reads %j %s at %s as %d ms', (text, unit, frameRate, expectedMs) => {
  expect(parseOffsetMs(text, unit, frameRate, '.')).toEqual({value: expectedMs});
});

test.each([
  ['two', 'frames', '.', 'notANumber'],
  ['1:30', 'hours', '.', 'notANumber'],
  ['1e3', 'seconds', '.', 'notANumber'],
  ['3,600', 'seconds', '.', 'ambiguous'],
  ['-3.600', 'seconds', ',', 'ambiguous'],
  ['24', 'hours', '.', 'outOfRange'],
  ['9'.repeat(400), 'frames', '.', 'outOfRange'],
])('parseOffsetMs rejects case %#', (text, unit, decimalSeparator, error) => {
  expect(parseOffsetMs(text, unit, '25', decimalSeparator)).toEqual({error});
});

test.each([
  [0, {amount: 0, unit: 'frames'}],
  [-83, {amount: -2, unit: 'frames'}],
  [2000, {amount: 2, unit: 'seconds'}],
  [10, {amount: 0.01, unit: 'seconds'}],
  [5_400_000, {amount: 1.5, unit: 'hours'}],
])('describeOffset shows %d ms at 24 fps as %j', (offsetMs, expected) => {
  expect(describeOffset(offsetMs, '24')).toEqual(expected);
});

test('parseOffsetMs inverts describeOffset', () => {
  const offsets = fc.oneof(fc.integer({min: -500, max: 500}), fc.integer({min: -4e7, max: 4e7}));
  fc.assert(
    fc.property(offsets, fc.constantFrom(...FRAME_RATES), (offsetMs, frameRate) => {
      const {amount, unit} = describeOffset(offsetMs, frameRate);
      expect(parseOffsetMs(String(amount), unit, frameRate, '.')).toEqual({value: offsetMs});
    }),
    {seed: 1, numRuns: 1000},
  );
});

test.each([
  '270107A1',
  '27 01 07 a1',
  ' 27:01:07:A1 ',
  '27-01-07-a1',
  '0x270107a1',
  '２７０１０７Ａ１',
])('parseUserBitsInput normalizes %j', text =>
  expect(parseUserBitsInput(text)).toEqual({value: '270107A1'}),
);

test.each([
  ['', 'wrongLength'],
  ['27 01 07', 'wrongLength'],
  ['270107A10', 'wrongLength'],
  ['27O107A1', 'notHex'],
])('parseUserBitsInput rejects %j as %s', (text, error) => {
  expect(parseUserBitsInput(text)).toEqual({error});
});

test.each([
  ['1.00.00.05', '25', {value: 90_005}],
  ['10:00', '25', {error: 'malformed'}],
  ['24:00:00:00', '25', {error: 'malformed'}],
  ['10:00:00:25', '25', {error: 'frameOutOfRange'}],
  ['10:01:00:00', '29.97DF', {error: 'droppedLabel'}],
])('parseTypedTimecode of %s at %s is %j', (text, frameRate, expected) => {
  expect(parseTypedTimecode(text, frameRate)).toEqual(expected);
});
