import {
  countElapsedFrames,
  formatTimecode,
  getFrameRate,
  wrapSigned,
} from '../../services/timecode';

test.each([
  ['29.97DF', 5000, 149850, '01:23:20;00'],
  ['23.976', 3600, 86313, '00:59:56:09'],
  ['23.976', 4 * 3600, 345254, '03:59:45:14'],
  ['29.97DF', 43200, 1294705, '12:00:00;01'],
  ['29.97', 43200, 1294705, '11:59:16:25'],
])(
  'countElapsedFrames at %s after %d s is %d (%s)',
  (frameRate, elapsedSec, expectedCount, expectedText) => {
    const frameCount = countElapsedFrames(elapsedSec * 1000, frameRate);
    expect([frameCount, formatTimecode(frameCount, frameRate)]).toEqual([
      expectedCount,
      expectedText,
    ]);
  },
);

test('wrapSigned returns the nearest equivalent offset', () => {
  expect([23, -23, 11, 12].map(hours => wrapSigned(hours, 24))).toEqual([-1, 1, 11, -12]);
});

test('getFrameRate rejects an unsupported fps', () => {
  expect(() => getFrameRate({fps: 48, dropFrame: false})).toThrow('received 48');
});
