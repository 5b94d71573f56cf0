import {FRAME_RATES} from '../../models';
import {getLtcWireRate} from '../../services/ltc';
import {
  convertFramesToMs,
  convertMsToFrames,
  formatTimecode,
  parseTimecode,
} from '../../services/timecode';
import {
  concatenateSamples,
  createEncoder,
  renderSamples,
  SAMPLE_RATE,
} from '../ltc/support/waveform';
import {decodeWithLibltc} from './libltc';

const BOUNDARIES = [
  {name: 'a minute', startTimecode: '10:00:58:00', userBits: '00000000', rateAdjustmentPpm: 0},
  {
    name: 'a tenth minute',
    startTimecode: '17:49:58:00',
    userBits: '1234ABCD',
    rateAdjustmentPpm: 300,
  },
  {name: 'midnight', startTimecode: '23:59:58:00', userBits: 'FFFFFFFF', rateAdjustmentPpm: -300},
];

describe.each(FRAME_RATES)('libltc decodes the encoder at %s', frameRate => {
  test.each(BOUNDARIES)(
    'every interior frame across $name',
    ({startTimecode, userBits, rateAdjustmentPpm}) => {
      const wireRate = getLtcWireRate(frameRate);
      const leadInFrames = 0.63;
      const startFramePosition = parseTimecode(startTimecode, frameRate) - leadInFrames;
      const encoder = createEncoder({frameRate, startFramePosition, userBits});
      encoder.setRateAdjustmentPpm(rateAdjustmentPpm);
      const samples = concatenateSamples(
        ...Array.from({length: 24}, () => renderSamples(encoder, 8192)),
      );

      const samplesPerSecond = SAMPLE_RATE / (1 + rateAdjustmentPpm / 1e6);
      const samplesPerFrame = samplesPerSecond / convertMsToFrames(1000, wireRate);
      const firstStart = (convertFramesToMs(leadInFrames, frameRate) / 1000) * samplesPerSecond;
      const frameCount = Math.floor((samples.length - firstStart) / samplesPerFrame);
      const expected = Array.from({length: frameCount}, (_, index) => ({
        timecode: formatTimecode(parseTimecode(startTimecode, wireRate) + index, wireRate),
        userBits,
        // Within 5 samples.
        startSampleIndex: expect.closeTo(firstStart + index * samplesPerFrame, -1),
        colorFrameFlag: 0,
        binaryGroupFlags: 0,
        hasValidParity: true,
        isReversed: false,
      }));
      expect(decodeWithLibltc({samples, frameRate: wireRate, sampleRate: SAMPLE_RATE})).toEqual(
        expected,
      );
    },
  );
});
