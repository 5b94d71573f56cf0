import {formatTimecode, getFrameRate, parseTimecode} from '../../services/timecode';

test.each([
  [1798, '00:00:59;28'],
  [1799, '00:00:59;29'],
  [1800, '00:01:00;02'],
  [17981, '00:09:59;29'],
  [17982, '00:10:00;00'],
])('formatTimecode labels frame %d at 29.97DF as %s', (frameIndex, expected) => {
  expect(formatTimecode(frameIndex, '29.97DF')).toBe(expected);
});

test('formatTimecode wraps modulo one day', () => {
  expect(formatTimecode(-1, '25')).toBe('23:59:59:24');
  expect(formatTimecode(25 * 86_400 + 1, '25')).toBe('00:00:00:01');
});

test.each([NaN, Infinity, 1.5])('formatTimecode rejects frameIndex %d', frameIndex => {
  expect(() => formatTimecode(frameIndex, '25')).toThrow(
    `frameIndex must be a finite integer, received ${frameIndex}`,
  );
});

test('23.976 ignores the drop-frame setting', () => {
  const frameRate = getFrameRate({fps: 23.976, dropFrame: true});
  const frameIndex = parseTimecode('10:00:00:06', frameRate) + 1;
  expect([frameIndex, formatTimecode(frameIndex, frameRate)]).toEqual([864007, '10:00:00:07']);
});

test('parseTimecode returns null for a dropped label at 29.97DF', () => {
  expect(parseTimecode('00:04:00;01', '29.97DF')).toBeNull();
  expect(parseTimecode('00:04:00;02', '29.97DF')).toBe(7194);
});

test.each([
  '01:02:03:04',
  '01;02;03;04',
  '01.02.03.04',
  '01,02,03,04',
  '01020304',
  ' 1:02:03:4 ',
  '01 02 03 04',
  '０１：０２：０３：０４',
])('parseTimecode accepts %j', text => {
  expect(parseTimecode(text, '25')).toBe(3723 * 25 + 4);
});

test.each([
  '',
  '24:00:00:00',
  '00:60:00:00',
  '00:00:60:00',
  '00:00:00:25',
  '01:02:03',
  '1020304',
  '-1:00:00:00',
])('parseTimecode returns null for %j at 25', text => {
  expect(parseTimecode(text, '25')).toBeNull();
});
