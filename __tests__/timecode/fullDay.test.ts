import Timecode from 'smpte-timecode';
import {FRAME_RATES} from '../../models';
import {formatTimecode, getRateProperties, parseTimecode} from '../../services/timecode';

test.each(FRAME_RATES)(
  'every frame of a day at %s round-trips and equals smpte-timecode',
  frameRate => {
    const {framesPerDay} = getRateProperties(frameRate);
    const fps = parseFloat(frameRate);
    const isDropFrame = frameRate.endsWith('DF');
    const mismatches = [];
    for (let frameIndex = 0; frameIndex < framesPerDay && mismatches.length < 5; frameIndex++) {
      const actual = formatTimecode(frameIndex, frameRate);
      const expected = Timecode(frameIndex, fps, isDropFrame).toString();
      if (actual !== expected || parseTimecode(actual, frameRate) !== frameIndex) {
        mismatches.push({frameIndex, actual, expected});
      }
    }
    expect(mismatches).toEqual([]);
    expect(formatTimecode(framesPerDay - 1, frameRate)).toMatch(
      new RegExp(`^23:59:59.${Math.round(fps) - 1}$`),
    );
  },
);
