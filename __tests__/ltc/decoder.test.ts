import fc from 'fast-check';
import {createRandom} from '../../dev/random';
import {FRAME_RATES} from '../../models';
import {createLtcDecoder, getLtcWireRate} from '../../services/ltc';
import {convertMsToFrames} from '../../services/timecode';
import {
  addHum,
  addNoise,
  applyGain,
  applyHighPass,
  clipSamples,
  INPUT_IMPAIRMENTS,
} from './support/impairments';
import {decodeSignal, scoreFrames} from './support/scoring';
import {
  concatenateSamples,
  createEncoder,
  renderSamples,
  SAMPLE_RATE,
  WIRE_RATES,
} from './support/waveform';

const SAMPLES_PER_FRAME_AT_25 = 1920;
const NO_RATE_STATUS = {
  measuredFps: null,
  isDropFrame: null,
  detectedFrameRate: null,
  hasRateMismatch: false,
};

function createSignal({ltcFrameCount = 50, rateAdjustmentPpm = 0, ...overrides} = {}) {
  const options = {
    frameRate: '25',
    sampleRate: SAMPLE_RATE,
    startFramePosition: 1000,
    userBits: '20270A3F',
    ...overrides,
  };
  const encoder = createEncoder(options);
  encoder.setRateAdjustmentPpm(rateAdjustmentPpm);
  const fps =
    convertMsToFrames(1000, getLtcWireRate(options.frameRate)) * (1 + rateAdjustmentPpm / 1e6);
  const samples = renderSamples(encoder, Math.round((ltcFrameCount * options.sampleRate) / fps));
  return {...options, fps, samples};
}

function decodeAt25(samples) {
  return decodeSignal({samples, frameRate: '25', sampleRate: SAMPLE_RATE});
}

function decodeFrameIndexes(samples) {
  return decodeAt25(samples).frames.map(frame => frame.frameIndex);
}

function createRange(start, end) {
  return Array.from({length: end - start}, (_, index) => start + index);
}

/** A source-filter model of speech: a gliding pulse train or noise through three resonators. */
function synthesizeSpeech(syllableCount) {
  const random = createRandom(3);
  const syllables = Array.from({length: syllableCount}, () => {
    const sampleCount = random.getInteger(4000, 14_000);
    const pitchHz = random.getUniform(80, 320);
    const isVoiced = random.getUniform() < 0.8;
    const formants = [
      [250, 900],
      [900, 2300],
      [2300, 3200],
    ].map(([minHz, maxHz]) => ({
      coefficient:
        2 * 0.993 * Math.cos((2 * Math.PI * random.getUniform(minHz, maxHz)) / SAMPLE_RATE),
      output1: 0,
      output2: 0,
    }));
    let phase = 0;
    return new Float32Array(sampleCount).map((_, index) => {
      phase = (phase % 1) + (pitchHz * (1 - (0.2 * index) / sampleCount)) / SAMPLE_RATE;
      const excitation = isVoiced ? Math.floor(phase) : 0.05 * random.getGaussian();
      let sum = 0;
      for (const formant of formants) {
        const output =
          excitation + formant.coefficient * formant.output1 - 0.993 ** 2 * formant.output2;
        formant.output2 = formant.output1;
        formant.output1 = output;
        sum += output;
      }
      return 0.005 * sum * Math.sin((Math.PI * index) / sampleCount);
    });
  });
  return concatenateSamples(...syllables);
}

describe('clean signal', () => {
  test.each(FRAME_RATES)('reports every frame once across midnight at %s', frameRate => {
    const score = scoreFrames(createSignal({frameRate, startFramePosition: -20}));
    expect(score).toMatchObject({missingCount: 0, wrongCount: 0});
    expect(score.maxStartErrorMs).toBeLessThan(0.005);
  });

  test('locks to the bit edges from the first complete frame, for any phase and content', () => {
    fc.assert(
      fc.property(
        fc.record({
          frameRate: fc.constantFrom(...WIRE_RATES),
          sampleRate: fc.constantFrom(44_100, 48_000),
          startFramePosition: fc
            .tuple(fc.nat(2_600_000), fc.integer({min: 5, max: 995}))
            .map(([frameIndex, phase]) => frameIndex + phase / 1000),
          userBits: fc.oneof(
            fc.constantFrom('00000000', 'FFFFFFFF'),
            fc.stringMatching(/^[0-9A-F]{8}$/),
          ),
        }),
        options => {
          const score = scoreFrames(createSignal({...options, ltcFrameCount: 4}));
          expect(score).toMatchObject({missingCount: 1, wrongCount: 0});
          expect(score.maxStartErrorMs).toBeLessThan(0.005);
        },
      ),
      {seed: 1, numRuns: 1000},
    );
  });

  test.each([16_000, 44_100, 96_000, 192_000])('reports every frame at %i Hz', sampleRate => {
    for (const frameRate of WIRE_RATES) {
      expect(scoreFrames(createSignal({frameRate, sampleRate, ltcFrameCount: 20}))).toMatchObject({
        missingCount: 0,
        wrongCount: 0,
      });
    }
  });

  test('startSampleIndex counts from the first sample, and a partial frame is omitted', () => {
    const {frames} = decodeSignal(createSignal({startFramePosition: 99.75, ltcFrameCount: 3}), 100);
    expect(frames).toEqual([
      {frameIndex: 100, startSampleIndex: expect.closeTo(480, 1), userBits: '20270A3F'},
      {frameIndex: 101, startSampleIndex: expect.closeTo(2400, 1), userBits: '20270A3F'},
    ]);
  });

  test('1500 frames in 8192-sample buffers each equal their predecessor plus 1 under steering', () => {
    const random = createRandom(1);
    const encoder = createEncoder({startFramePosition: 900_000});
    const buffers = Array.from({length: 352}, () => {
      encoder.setRateAdjustmentPpm(random.getUniform(-1000, 1000));
      return renderSamples(encoder, 8192);
    });
    expect(decodeFrameIndexes(concatenateSamples(...buffers))).toEqual(
      createRange(900_000, 901_501),
    );
  });

  test('the frames are identical for any buffer size, also in heavy noise', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...FRAME_RATES),
        fc.oneof(fc.integer({min: 1, max: 5}), fc.integer({min: 1, max: 9000})),
        fc.constantFrom(-3, 0, 40),
        (frameRate, chunkSize, snrDb) => {
          const signal = createSignal({frameRate, startFramePosition: 7.3, ltcFrameCount: 30});
          signal.samples = addNoise(signal.samples, snrDb, chunkSize);
          const expected = decodeSignal(signal, signal.samples.length).frames;
          expect(expected.length).toBeGreaterThan(5);
          expect(decodeSignal(signal, chunkSize).frames).toEqual(expected);
        },
      ),
      {seed: 1, numRuns: 30},
    );
  });

  test.each([-3000, 3000])('follows a source that runs %i ppm off', rateAdjustmentPpm => {
    expect(decodeFrameIndexes(createSignal({rateAdjustmentPpm}).samples)).toEqual(
      createRange(1000, 1050),
    );
  });

  test.each([1, 2, 10])('reports user bits that change every %i frames', period => {
    const encoder = createEncoder();
    const expected = createRange(0, 40).map(index =>
      String(10_000_000 + 37 * Math.floor(index / period)),
    );
    const chunks = expected.map((userBits, index) => {
      encoder.setUserBits(userBits);
      return renderSamples(encoder, SAMPLES_PER_FRAME_AT_25 - (index === 0 ? 100 : 0));
    });
    const {frames} = decodeAt25(concatenateSamples(...chunks, renderSamples(encoder, 100)));
    expect(frames.map(frame => frame.userBits)).toEqual(expected);
  });

  test('rejects an invalid frameRate or sampleRate', () => {
    expect(() => createLtcDecoder({frameRate: '48', sampleRate: 48_000})).toThrow('frameRate must');
    expect(() => createLtcDecoder({frameRate: '25', sampleRate: 48})).toThrow('sampleRate must');
  });
});

describe('impaired signal', () => {
  test.each(Object.entries(INPUT_IMPAIRMENTS))(
    'misses at most the first frame with %s',
    (_, impair) => {
      for (const [frameRate, userBits] of [
        ['23.976', '00000000'],
        ['25', '1234ABCD'],
        ['29.97DF', 'FFFFFFFF'],
      ]) {
        const signal = createSignal({frameRate, userBits, ltcFrameCount: 100});
        const score = scoreFrames({...signal, samples: impair(signal.samples)});
        expect(score.wrongCount).toBe(0);
        expect(score.missingCount).toBeLessThanOrEqual(1);
        expect(score.maxStartErrorMs).toBeLessThan(0.25);
      }
    },
  );

  test.each([
    [-1, 0.99],
    [-3, 0.9],
    [-5, 0.5],
    [-6, 0],
  ])('reports no wrong frame at %i dB SNR, and a fraction of at least %f', (snrDb, minFraction) => {
    const signal = createSignal({ltcFrameCount: 500});
    const score = scoreFrames({...signal, samples: addNoise(signal.samples, snrDb)});
    expect(score.wrongCount).toBe(0);
    expect(score.correctFraction).toBeGreaterThanOrEqual(minFraction);
  });

  test('reports no wrong frame under 50 Hz buzz, which hits the same bits of every 25 fps frame', () => {
    const signal = createSignal({ltcFrameCount: 8});
    for (const [width, amplitude] of [
      [4, 1.5],
      [10, -0.6],
      [24, 0.5],
      [100, 0.5],
    ]) {
      for (let offset = 0; offset < 960; offset += 7) {
        const samples = signal.samples.map((sample, index) =>
          (index + offset) % 960 < width ? sample + amplitude : sample,
        );
        expect(scoreFrames({...signal, samples}).wrongCount).toBe(0);
      }
    }
  });

  test('reports no wrong frame when 50 Hz hum drives the same bits into clipping', () => {
    for (let phase = 0; phase < 0.5; phase += 0.02) {
      const signal = createSignal({ltcFrameCount: 16, startFramePosition: 1000 + phase});
      for (const humDb of [15, 15.6, 16.2, 16.8, 17.4, 18]) {
        const samples = applyHighPass(clipSamples(addHum(signal.samples, 50, humDb), -2, 1), 100);
        expect(scoreFrames({...signal, samples}).wrongCount).toBe(0);
      }
    }
  });

  test.each([-40, -12, 12, 40])('a level step of %i dB costs at most one frame', gainDb => {
    for (let stepIndex = 10_000; stepIndex < 12_000; stepIndex += 97) {
      const signal = createSignal({levelDb: -40, ltcFrameCount: 12});
      signal.samples.set(applyGain(signal.samples.subarray(stepIndex), gainDb), stepIndex);
      const score = scoreFrames(signal);
      expect(score.wrongCount).toBe(0);
      expect(score.missingCount).toBeLessThanOrEqual(1);
    }
  });

  test('a dropout, click or invalid sample costs only the frames that it touches', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 6000, max: 8000}),
        fc.oneof(fc.integer({min: 1, max: 60}), fc.integer({min: 1, max: 9000})),
        fc.constantFrom(0, 0, 1, NaN, Infinity),
        (startIndex, length, value) => {
          const signal = createSignal({ltcFrameCount: 14});
          signal.samples.fill(value, startIndex, startIndex + length);
          // The first edge of a frame is measured over the preceding half bit too.
          const touchedCount =
            Math.ceil((startIndex + length + 18) / SAMPLES_PER_FRAME_AT_25) -
            Math.floor(startIndex / SAMPLES_PER_FRAME_AT_25);
          const score = scoreFrames(signal);
          expect(score.wrongCount).toBe(0);
          expect(score.missingCount).toBeLessThanOrEqual(touchedCount);
          expect(score.maxStartErrorMs).toBeLessThan(0.25);
        },
      ),
      {seed: 1, numRuns: 300},
    );
  });

  test('a timecode jump at any phase costs no complete frame and adds no wrong one', () => {
    fc.assert(
      fc.property(fc.nat(1919), fc.nat(1919), (trailingCount, leadingCount) => {
        const before = createSignal({ltcFrameCount: 6}).samples;
        const after = createSignal({ltcFrameCount: 6, startFramePosition: 777_776}).samples;
        const frameIndexes = decodeFrameIndexes(
          concatenateSamples(
            before.subarray(0, 9600 + trailingCount),
            after.subarray(1920 - leadingCount),
          ),
        );
        expect(frameIndexes.filter(index => index !== 1005 && index !== 777_776)).toEqual([
          ...createRange(1000, 1005),
          ...createRange(777_777, 777_782),
        ]);
      }),
      {seed: 1, numRuns: 300},
    );
  });
});

describe('no running timecode', () => {
  const createSamples = (seconds, getSample) =>
    new Float32Array(seconds * SAMPLE_RATE).map((_, index) => getSample(index / SAMPLE_RATE));
  const createFrames = frameIndexes =>
    concatenateSamples(
      ...frameIndexes.map(
        startFramePosition => createSignal({startFramePosition, ltcFrameCount: 1}).samples,
      ),
    );

  test.each([
    ['silence', () => createSamples(2, () => 0)],
    ['DC', () => createSamples(2, () => 0.3)],
    ['noise', () => createSamples(20, createRandom(1).getGaussian)],
    ['a 1 kHz tone', () => createSamples(2, time => Math.sin(2000 * Math.PI * time))],
    ['a sweep', () => createSamples(5, time => Math.sin(1000 * Math.PI * time * time))],
    ['synthetic speech', () => synthesizeSpeech(100)],
    ['a held timecode', () => createFrames(new Array(30).fill(500))],
    ['unrelated frames', () => createFrames(createRange(0, 30).map(index => index * 3))],
  ])('%s gives no frame and no rate', (_, getSamples) => {
    expect(decodeAt25(getSamples())).toMatchObject({frames: [], status: NO_RATE_STATUS});
  });
});

describe('getSignalStatus', () => {
  test.each([0, -18, -60])('measures a level of %i dBFS under a DC offset', levelDb => {
    const {status} = decodeAt25(createSignal({levelDb}).samples.map(sample => sample + 0.1));
    expect(Math.abs(status.levelDb - levelDb)).toBeLessThan(0.6);
  });

  test.each(WIRE_RATES)(
    'detects %s within 0.6 s at 3 dB SNR and ±300 ppm in any project',
    wireRate => {
      for (const rateAdjustmentPpm of [-300, 300]) {
        const signal = createSignal({
          frameRate: wireRate,
          rateAdjustmentPpm,
          startFramePosition: 3.4,
        });
        const samples = addNoise(signal.samples.subarray(0, 0.6 * SAMPLE_RATE), 3);
        for (const frameRate of FRAME_RATES) {
          const {status} = decodeSignal({...signal, samples, frameRate});
          expect(status).toMatchObject({
            detectedFrameRate: wireRate,
            isDropFrame: wireRate === '29.97DF',
            hasRateMismatch: getLtcWireRate(frameRate) !== wireRate,
          });
          expect(Math.abs(status.measuredFps / signal.fps - 1)).toBeLessThan(50e-6);
        }
      }
    },
  );

  test.each([
    ['24', '25'],
    ['25', '24'],
    ['30', '50'],
    ['29.97', '29.97DF'],
    ['29.97DF', '29.97'],
  ])('a signal at %s gives no frames in a project at %s', (wireRate, frameRate) => {
    expect(decodeSignal({...createSignal({frameRate: wireRate}), frameRate}).frames).toEqual([]);
  });

  test.each(['29.97DF', '30'])('30 fps with the drop-frame flag is a mismatch at %s', frameRate => {
    const signal = createSignal({frameRate: '29.97DF', rateAdjustmentPpm: 1000});
    expect(decodeSignal({...signal, frameRate}).status).toMatchObject({
      detectedFrameRate: '30',
      isDropFrame: true,
      hasRateMismatch: true,
    });
  });

  test.each([3, 20, 256])('%i lost samples do not make 23.976 read as 24', lostCount => {
    const signal = createSignal({frameRate: '23.976', ltcFrameCount: 14});
    for (let cutIndex = 10_000; cutIndex < 12_000; cutIndex += 97) {
      const samples = concatenateSamples(
        signal.samples.subarray(0, cutIndex),
        signal.samples.subarray(cutIndex + lostCount),
      );
      expect(decodeSignal({...signal, samples}).status.detectedFrameRate).toBe('23.976');
    }
  });

  test('follows a change of source and clears when the signal ends', () => {
    const decoder = createLtcDecoder({frameRate: '25', sampleRate: SAMPLE_RATE});
    expect(decoder.getSignalStatus()).toEqual({levelDb: -120, ...NO_RATE_STATUS});
    for (const frameRate of WIRE_RATES) {
      decoder.decodeSamples(createSignal({frameRate, ltcFrameCount: 15}).samples);
      expect(decoder.getSignalStatus().detectedFrameRate).toBe(frameRate);
    }
    decoder.decodeSamples(new Float32Array(SAMPLE_RATE / 2));
    expect(decoder.getSignalStatus()).toEqual({levelDb: -120, ...NO_RATE_STATUS});
  });
});
