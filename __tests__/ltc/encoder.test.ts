import fc from 'fast-check';
import {createRandom} from '../../dev/random';
import {FRAME_RATES} from '../../models';
import {getLtcWireRate} from '../../services/ltc';
import {
  convertMsToFrames,
  getRateProperties,
  parseTimecode,
  wrapSigned,
} from '../../services/timecode';
import {
  concatenateSamples,
  createEncoder,
  findCrossings,
  getPeakAmplitude,
  readFrameBytes,
  renderSamples,
  SAMPLE_RATE,
} from './support/waveform';

const TEN_HOURS_AT_25 = 900_000;

/** Renders `sampleCount` samples and returns the largest distance of an edge from its ideal time. */
function measureEdgeErrorMicroseconds(encoder, startFramePosition, framesPerSecond, sampleCount) {
  const errors = findCrossings(renderSamples(encoder, sampleCount)).map(position => {
    const framePosition = startFramePosition + (position / SAMPLE_RATE) * framesPerSecond;
    return (Math.abs(wrapSigned(framePosition, 1 / 160)) / framesPerSecond) * 1e6;
  });
  expect(errors.length).toBeGreaterThan(sampleCount / 27);
  return Math.max(...errors);
}

describe('frame content', () => {
  test.each([
    ['25', '00 00 00 00 00 00 00 08 FC BF'],
    ['30', '00 00 00 08 00 00 00 00 FC BF'],
    ['24', '00 00 00 08 00 00 00 00 FC BF'],
  ])('00:00:00:00 at %s fps sets the polarity correction bit', (frameRate, expected) => {
    const samples = renderSamples(createEncoder({frameRate}), 2000);
    expect(readFrameBytes(samples, 0, SAMPLE_RATE / Number(frameRate))).toBe(expected);
  });

  test('binary group 1 holds the rightmost user-bit digit', () => {
    const encoder = createEncoder({startFramePosition: TEN_HOURS_AT_25, userBits: '12345678'});
    expect(readFrameBytes(renderSamples(encoder, 1920), 0, 1920)).toBe(
      '80 70 60 50 40 30 20 19 FC BF',
    );
  });

  test('userBits is case-insensitive', () => {
    expect(renderSamples(createEncoder({userBits: 'fedcba98'}), 1920)).toEqual(
      renderSamples(createEncoder({userBits: 'FEDCBA98'}), 1920),
    );
  });

  test('10:00:00;45 at 59.94DF is the second half of 10:00:00;22, at 8008 samples per 5 frames', () => {
    const frameRate = '59.94DF';
    const frameIndex = parseTimecode('10:00:00;45', frameRate);
    const encoder = createEncoder({frameRate, startFramePosition: frameIndex - 2});
    const samples = renderSamples(encoder, 12_000);
    expect(readFrameBytes(samples, 800.8, 1601.6)).toBe('02 06 00 08 00 00 00 01 FC BF');
    expect(readFrameBytes(samples, 800.8 + 8008, 1601.6)).toBe('07 06 00 08 00 00 00 01 FC BF');
  });

  test('getLtcWireRate halves the rates above 30', () => {
    expect(FRAME_RATES.map(getLtcWireRate).join(' ')).toBe(
      '23.976 24 25 29.97 29.97DF 30 25 29.97 29.97DF 30',
    );
  });

  test.each(FRAME_RATES)('every frame starts with a rising edge at %s', frameRate => {
    const samples = renderSamples(
      createEncoder({frameRate, userBits: '0137F0A1'}),
      3 * SAMPLE_RATE,
    );
    const samplesPerFrame = SAMPLE_RATE / convertMsToFrames(1000, getLtcWireRate(frameRate));
    for (let frameIndex = 1; frameIndex < 70; frameIndex++) {
      const sampleIndex = Math.round(frameIndex * samplesPerFrame);
      expect([samples[sampleIndex - 3], samples[sampleIndex + 3]].map(Math.sign)).toEqual([-1, 1]);
    }
  });

  test.each([1, 700, 1900])(
    'setUserBits after %i samples applies from the next frame',
    sampleCount => {
      const encoder = createEncoder();
      const head = renderSamples(encoder, sampleCount);
      encoder.setUserBits('FFFFFFFF');
      const samples = concatenateSamples(head, renderSamples(encoder, 3840));
      expect(readFrameBytes(samples, 0, 1920)).toBe('00 00 00 00 00 00 00 08 FC BF');
      expect(readFrameBytes(samples, 1920, 1920)).toBe('F1 F0 F0 F0 F0 F0 F0 F0 FC BF');
    },
  );
});

describe('phase', () => {
  test('10:00:00:01 starts at sample 480 for a start at 10:00:00.010 plus 20 ms of latency', () => {
    const startFramePosition = TEN_HOURS_AT_25 + convertMsToFrames(10 + 20, '25');
    const samples = renderSamples(createEncoder({startFramePosition}), 2400);
    expect(findCrossings(samples).find(position => position > 475)).toBeCloseTo(480, 1);
    expect(readFrameBytes(samples, 480, 1920)).toBe('01 00 00 00 00 00 00 09 FC BF');
  });

  test.each(FRAME_RATES)('startFramePosition wraps modulo one day at %s', frameRate => {
    const {framesPerDay} = getRateProperties(frameRate);
    const [expected, ...others] = [1, 0, 3].map(dayCount => {
      const encoder = createEncoder({
        frameRate,
        startFramePosition: dayCount * framesPerDay - 1.25,
      });
      expect(encoder.getFramePosition()).toBe(framesPerDay - 1.25);
      const samples = renderSamples(encoder, 4800);
      expect(encoder.getFramePosition()).toBeCloseTo(convertMsToFrames(100, frameRate) - 1.25, 6);
      return samples;
    });
    expect(others).toEqual([expected, expected]);
  });

  test('the signal is identical for any buffer sizes', () => {
    fc.assert(
      fc.property(
        fc.record({
          frameRate: fc.constantFrom(...FRAME_RATES),
          sampleRate: fc.constantFrom(16_000, 44_100, 48_000, 96_000),
          startFramePosition: fc.integer({min: -1e9, max: 1e9}).map(value => value / 997),
        }),
        fc.integer({min: -600, max: 600}),
        fc.array(fc.oneof(fc.nat(3), fc.nat(2500)), {minLength: 10, maxLength: 30}),
        (options, rateAdjustmentPpm, chunkSizes) => {
          const encoders = [createEncoder(options), createEncoder(options)];
          encoders.forEach(encoder => encoder.setRateAdjustmentPpm(rateAdjustmentPpm));
          const actual = concatenateSamples(
            ...chunkSizes.map(size => renderSamples(encoders[0], size)),
          );
          const expected = renderSamples(encoders[1], actual.length);
          expect(actual.findIndex((sample, index) => sample !== expected[index])).toBe(-1);
        },
      ),
      {seed: 1, numRuns: 200},
    );
  });

  test('one-sample buffers give the same signal as one buffer', () => {
    const encoder = createEncoder({frameRate: '29.97'});
    const samples = Float32Array.from({length: 9000}, () => renderSamples(encoder, 1)[0]);
    expect(samples).toEqual(renderSamples(createEncoder({frameRate: '29.97'}), 9000));
  });

  test.each([
    ['23.976', 400],
    ['25', 400],
    ['29.97DF', 400],
    ['30', 50_000],
  ])('edges stay within 2 µs at %s under steering of up to %i ppm', (frameRate, maxPpm) => {
    const random = createRandom(2);
    let framePosition = 1234.567;
    const encoder = createEncoder({frameRate, startFramePosition: framePosition});
    for (let bufferIndex = 0; bufferIndex < 100; bufferIndex++) {
      const rateAdjustmentPpm = random.getUniform(-maxPpm, maxPpm);
      const framesPerSecond = convertMsToFrames(1000, frameRate) * (1 + rateAdjustmentPpm / 1e6);
      encoder.setRateAdjustmentPpm(rateAdjustmentPpm);
      expect(
        measureEdgeErrorMicroseconds(encoder, framePosition, framesPerSecond, 4096),
      ).toBeLessThan(2);
      framePosition += (4096 / SAMPLE_RATE) * framesPerSecond;
      expect(encoder.getFramePosition()).toBeCloseTo(framePosition, 8);
    }
  });

  test('no phase error accumulates over 13 hours of steered output', () => {
    const frameRate = '29.97DF';
    const encoder = createEncoder({frameRate});
    const buffer = new Float32Array(SAMPLE_RATE / 4);
    for (let bufferIndex = 0; bufferIndex < 13 * 3600 * 4; bufferIndex++) {
      encoder.setRateAdjustmentPpm(bufferIndex % 2 === 0 ? 310 : 290);
      encoder.renderSamples(buffer);
    }
    encoder.setRateAdjustmentPpm(300);
    const framesPerSecond = convertMsToFrames(1000, frameRate) * 1.0003;
    const expected = 13 * 3600 * framesPerSecond;
    expect(encoder.getFramePosition()).toBeCloseTo(expected, 4);
    expect(measureEdgeErrorMicroseconds(encoder, expected, framesPerSecond, 8192)).toBeLessThan(2);
  });
});

describe('waveform', () => {
  test('the rise time from 10% to 90% is 40 µs', () => {
    const encoder = createEncoder({sampleRate: 384_000, levelDb: 0, startFramePosition: -0.003});
    const samples = renderSamples(encoder, 100);
    const sampleCount = findCrossings(samples, 0.8)[0] - findCrossings(samples, -0.8)[0];
    expect(sampleCount / 0.384).toBeCloseTo(40, 0);
  });

  test('-12 dBFS peaks at 0.251 at any start position and rate adjustment', () => {
    for (const startFramePosition of [0, TEN_HOURS_AT_25 + 0.37]) {
      const encoder = createEncoder({levelDb: -12, startFramePosition});
      expect(getPeakAmplitude(renderSamples(encoder, 8192))).toBeCloseTo(0.251, 3);
      encoder.setRateAdjustmentPpm(900);
      expect(getPeakAmplitude(renderSamples(encoder, 8192))).toBeCloseTo(0.251, 3);
    }
  });

  test('setLevelDb applies from the next sample and keeps the phase', () => {
    const encoders = [createEncoder({levelDb: 0}), createEncoder({levelDb: -38})];
    encoders.forEach(encoder => renderSamples(encoder, 5000));
    encoders[0].setLevelDb(-38);
    expect(renderSamples(encoders[0], 5000)).toEqual(renderSamples(encoders[1], 5000));
  });
});

describe('invalid parameters', () => {
  test.each([
    ['frameRate', '48'],
    ['frameRate', 25],
    ['sampleRate', 0],
    ['sampleRate', NaN],
    ['startFramePosition', Infinity],
    ['userBits', '1234567'],
    ['userBits', '1234567G'],
    ['userBits', 12345678],
    ['levelDb', 1],
    ['levelDb', NaN],
  ])('createLtcEncoder rejects %s = %p', (name, value) => {
    expect(() => createEncoder({[name]: value})).toThrow(
      new RegExp(`^${name} must .* "?${value}"?$`),
    );
  });

  test('a rejected setter call leaves the signal unchanged', () => {
    const encoder = createEncoder();
    expect(() => encoder.setRateAdjustmentPpm(NaN)).toThrow('rateAdjustmentPpm must');
    expect(() => encoder.setRateAdjustmentPpm(-1e6)).toThrow('rateAdjustmentPpm must');
    expect(() => encoder.setLevelDb(6)).toThrow('levelDb must');
    expect(() => encoder.setUserBits('')).toThrow('userBits must');
    expect(renderSamples(encoder, 4000)).toEqual(renderSamples(createEncoder(), 4000));
  });
});
