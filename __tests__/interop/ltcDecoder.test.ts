import {parseTimecode} from '../../services/timecode';
import {addNoise, applyGain, INPUT_IMPAIRMENTS} from '../ltc/support/impairments';
import {decodeSignal, scoreFrames} from '../ltc/support/scoring';
import {SAMPLE_RATE, WIRE_RATES} from '../ltc/support/waveform';
import {encodeWithLibltc} from './libltc';

function expectDecodable(signal) {
  const {frames, status} = decodeSignal(signal);
  const score = scoreFrames(signal, frames);
  expect(score.correctFraction).toBeGreaterThanOrEqual(0.99);
  expect(score.wrongCount).toBe(0);
  expect(score.maxStartErrorMs).toBeLessThan(0.25);
  expect(status.detectedFrameRate).toBe(signal.frameRate);
}

describe.each(WIRE_RATES)('the decoder reads libltc at %s', frameRate => {
  const startFramePosition = parseTimecode('13:46:57:00', frameRate);
  const encodeSignal = sampleRate =>
    encodeWithLibltc({frameRate, sampleRate, startFramePosition, userBits: 'C0DE2749'}, 250);

  test.each(Object.entries(INPUT_IMPAIRMENTS))('with %s', (_, impair) => {
    const signal = encodeSignal(SAMPLE_RATE);
    expectDecodable({...signal, samples: impair(signal.samples)});
  });

  test.each([44_100, 48_000])('clean at %i Hz', sampleRate => {
    expectDecodable(encodeSignal(sampleRate));
  });

  test('at 44.1 kHz, inverted, at -60 dBFS and 3 dB SNR together', () => {
    const signal = encodeSignal(44_100);
    const samples = addNoise(applyGain(signal.samples, -42), 3).map(sample => -sample);
    expectDecodable({...signal, samples});
  });
});
