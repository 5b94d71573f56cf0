import {createRandom} from '../../dev/random';
import {
  captureRandomImage,
  createRandomScene,
  createRandomTimecode,
} from '../../scripts/recognition/displays';
import {APP_FONT_FAMILY} from '../../scripts/recognition/fonts';
import {NON_TIMECODE_RENDERERS} from '../../scripts/recognition/nonTimecodes';
import {captureImage} from '../../scripts/recognition/rendering/camera';
import {createView} from '../../scripts/recognition/rendering/projection';
import {createPlainScene, layOutText} from '../../scripts/recognition/rendering/scene';
import {createFontTypeface} from '../../scripts/recognition/typefaces/outlineFont';
import {createSevenSegmentTypeface} from '../../scripts/recognition/typefaces/sevenSegment';
import {recognizeTimecodeDigits} from '../../services/recognition';

const FIRST_SEED = 1_000_000;
const BUNDLED_FONTS = {
  sans: [APP_FONT_FAMILY],
  monospace: [APP_FONT_FAMILY],
  pixel: [APP_FONT_FAMILY],
};
const appTypeface = createFontTypeface(APP_FONT_FAMILY, 700);

function createScene(text, inkLuma = 255, backgroundLuma = 0) {
  return createPlainScene(layOutText(text, appTypeface), inkLuma, backgroundLuma);
}

function recognizeScene(scene, pose = {}, defects = {}) {
  const view = createView(scene, {width: 640, height: 200, widthFraction: 0.8, ...pose});
  return recognizeTimecodeDigits(
    captureImage(createRandom(FIRST_SEED), scene, view, {
      blurSigma: 0.015,
      noiseSigma: 3,
      ...defects,
    }),
  );
}

function mapSeeds(count, callback) {
  return Array.from({length: count}, (_value, index) => callback(createRandom(FIRST_SEED + index)));
}

describe('recognizeTimecodeDigits reads', () => {
  test.each([
    ['seven-segment LED', 95],
    ['seven-segment LCD', 95],
    ['dot matrix', 92],
    ['OLED pixel font', 95],
    ['camera overlay', 95],
    ['Clapmark', 95],
  ])('%s: at least %i of 100 degraded images, with at most 2 wrong', (type, minExactCount) => {
    const results = mapSeeds(100, random => {
      const {digits, text} = createRandomTimecode(random);
      const scene = createRandomScene(random, type, BUNDLED_FONTS, text);
      return {digits, read: recognizeTimecodeDigits(captureRandomImage(random, scene, 640, 200))};
    });
    expect(results.filter(({digits, read}) => read === digits).length).toBeGreaterThanOrEqual(
      minExactCount,
    );
    expect(results.filter(({digits, read}) => read && read !== digits).length).toBeLessThanOrEqual(
      2,
    );
  });

  test.each([
    '14:29:41:12',
    '23:59:59;29',
    '01.02.03.04',
    '10 48 36 57',
    '19283746',
    '00:00:00:00',
    '11:11:11:11',
    '01h23m45s12',
  ])('%s', text => {
    expect(recognizeScene(createScene(text))).toBe(text.replace(/\D/g, ''));
  });

  test.each([
    ['white', 255],
    ['yellow', 212],
  ])('the %s slate between its rules and above its fields', (_color, inkLuma) => {
    const scene = createScene('14:29:41:12', inkLuma);
    scene.panels = [-0.48, 1.45].map(top => ({
      left: -9,
      right: 20,
      top,
      bottom: top + 0.03,
      luma: inkLuma,
    }));
    scene.strayGlyphs = layOutText('SCENE            TAKE            CLAP', appTypeface, {
      left: 1,
      top: 1.62,
      height: 0.2,
    });
    expect(recognizeScene(scene)).toBe('14294112');
  });

  test.each([
    ['light', 0, 255, 89],
    ['dark', 255, 10, 155],
  ])(
    'the %s Clock screen, whose frame digits are blue',
    (_theme, inkLuma, backgroundLuma, frameLuma) => {
      const scene = createScene('14:32:07:18', inkLuma, backgroundLuma);
      for (const glyph of scene.mainGlyphs.slice(-2)) {
        glyph.opacity = (frameLuma - backgroundLuma) / (inkLuma - backgroundLuma);
      }
      scene.strayGlyphs = layOutText('Harbour, Day 1', appTypeface, {
        left: 2.4,
        top: -1.2,
        height: 0.38,
      });
      expect(recognizeScene(scene)).toBe('14320718');
    },
  );

  test.each([
    {width: 320, height: 80},
    {width: 1280, height: 400},
    {width: 333, height: 217},
    {widthFraction: 0.35, alignX: 0.05, alignY: 0.9},
    {widthFraction: 0.98},
    {tiltDegrees: 8},
    {tiltDegrees: -8, keystone: 0.1},
  ])('the pose %j', pose => {
    expect(recognizeScene(createScene('07:58:36:24'), pose)).toBe('07583624');
  });

  test.each(['11:11:11:11', '00.00.00.00', '17 41 01 18'])(
    '%s among unlit segments, under bloom',
    text => {
      const reads = mapSeeds(10, random => {
        const scene = createPlainScene(
          layOutText(text, createSevenSegmentTypeface(random, 0.15)),
          200,
          20,
        );
        return recognizeScene(scene, {}, {bloomSigma: 0.1, bloomGain: 0.6});
      });
      expect(new Set(reads)).toEqual(new Set([text.replace(/\D/g, '')]));
    },
  );

  test('seven-segment frame digits at 55% of the height of the others', () => {
    const results = mapSeeds(40, random => {
      const {digits, text} = createRandomTimecode(random);
      const typeface = createSevenSegmentTypeface(random, 0.15);
      const glyphs = layOutText(text, typeface);
      const {left} = glyphs.at(-2);
      glyphs.splice(
        -2,
        2,
        ...layOutText(text.slice(-2), typeface, {left, top: 0.45, height: 0.55}),
      );
      return {digits, read: recognizeScene(createPlainScene(glyphs, 30, 170))};
    });
    expect(results.filter(({digits, read}) => read === digits).length).toBeGreaterThanOrEqual(38);
  });

  test('the timecode between labels on its line', () => {
    expect(recognizeScene(createScene('TC 10:20:30:12 25 fps'), {widthFraction: 0.95})).toBe(
      '10203012',
    );
  });

  test('the timecode and not the smaller user bits below it', () => {
    const scene = createScene('10:20:30:12');
    scene.strayGlyphs = layOutText('07 01 27 00', appTypeface, {top: 1.3, height: 0.6});
    expect(recognizeScene(scene, {alignY: 0.3})).toBe('10203012');
  });
});

describe('recognizeTimecodeDigits returns null for', () => {
  test.each(Object.keys(NON_TIMECODE_RENDERERS))(
    'at least 49 of 50 degraded images of %s',
    name => {
      const reads = mapSeeds(50, random =>
        recognizeTimecodeDigits(NON_TIMECODE_RENDERERS[name](random, BUNDLED_FONTS)),
      );
      expect(reads.filter(Boolean).length).toBeLessThanOrEqual(1);
    },
  );

  test.each([
    '24:00:00:00',
    '10:60:00:00',
    '10:00:60:00',
    '2019-01-07',
    '12:34:56 25 fps',
    '12:34:5A:01',
    '--:--:--:--',
    '01:02:03:04:05',
    '110:20:30:12',
  ])('%s', text => {
    expect(recognizeScene(createScene(text))).toBeNull();
  });

  test('user bits below an incomplete timecode', () => {
    const scene = createScene('10:20:30:1');
    scene.strayGlyphs = layOutText('07 01 27 00', appTypeface, {top: 1.3, height: 0.5});
    expect(recognizeScene(scene, {alignY: 0.3})).toBeNull();
  });

  test.each([
    [640, 200],
    [0, 0],
    [1, 1],
    [8, 8],
    [4000, 9],
    [9, 4000],
  ])('blank and noise images of %i x %i', (width, height) => {
    const random = createRandom(FIRST_SEED);
    for (const getLuma of [() => 0, () => 255, () => random.getInteger(0, 255)]) {
      const pixels = new Uint8Array(width * height).map(getLuma);
      expect(recognizeTimecodeDigits({pixels, width, height})).toBeNull();
    }
  });
});

test.each([
  [640, 200, 'pixels.length must equal width * height (640 * 200 = 128000), received 100'],
  [-10, -10, 'width and height must be non-negative integers, received -10 and -10'],
  [12.5, 8, 'width and height must be non-negative integers, received 12.5 and 8'],
])(
  'recognizeTimecodeDigits throws for 100 pixels declared as %d x %d',
  (width, height, message) => {
    expect(() => recognizeTimecodeDigits({pixels: new Uint8Array(100), width, height})).toThrow(
      message,
    );
  },
);
