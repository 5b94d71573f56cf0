// Random scenes of each type of timecode display.
import type {Random} from '../../dev/random';
import type {LumaImage} from '../../services/recognition/lumaImage';
import {APP_FONT_FAMILY, type FontFamilies} from './fonts';
import {captureImage, createRandomDefects} from './rendering/camera';
import {addClutter} from './rendering/clutter';
import {createRandomPose, createView} from './rendering/projection';
import {createPlainScene, layOutText, type Scene} from './rendering/scene';
import {
  createCharacterBitmapFont,
  createDotMatrixTypeface,
  rasterizeTypeface,
} from './typefaces/dotMatrix';
import {addZeroMark, createFontTypeface, distortTypeface} from './typefaces/outlineFont';
import {createSevenSegmentTypeface} from './typefaces/sevenSegment';
import {createStrokeTypeface} from './typefaces/strokeFont';
import type {Typeface} from './typefaces/typeface';

interface Display {
  /** Probability of dark digits on a light background. */
  darkInkProbability: number;
  createTypeface(random: Random, fonts: FontFamilies): Typeface;
}

function pickFont(
  random: Random,
  families: string[],
  weights = [300, 400, 400, 700, 700, 800],
): Typeface {
  return createFontTypeface(random.pickItem(families), random.pickItem(weights));
}

function pickUnlitOpacity(random: Random, maxOpacity: number): number {
  return Math.max(0, random.getUniform(-maxOpacity / 2, maxOpacity));
}

const DISPLAYS = {
  'seven-segment LED': {
    darkInkProbability: 0,
    createTypeface: random => createSevenSegmentTypeface(random, pickUnlitOpacity(random, 0.18)),
  },
  'seven-segment LCD': {
    darkInkProbability: 1,
    createTypeface: random => createSevenSegmentTypeface(random, pickUnlitOpacity(random, 0.26)),
  },
  'dot matrix': {
    darkInkProbability: 0.35,
    createTypeface: random =>
      createDotMatrixTypeface(
        random,
        createCharacterBitmapFont(random),
        pickUnlitOpacity(random, 0.16),
      ),
  },
  'OLED pixel font': {
    darkInkProbability: 0.1,
    createTypeface(random, fonts) {
      if (random.getUniform() < 0.5) {
        return distortTypeface(random, pickFont(random, fonts.pixel, [400, 400, 700]));
      }
      const font = pickFont(random, [...fonts.sans, ...fonts.monospace], [400, 700, 700]);
      return createDotMatrixTypeface(random, rasterizeTypeface(font, random.getInteger(11, 18)), 0);
    },
  },
  'camera overlay': {darkInkProbability: 0.25, createTypeface: createStrokeTypeface},
  'sans font': {
    darkInkProbability: 0.5,
    createTypeface: (random, fonts) =>
      distortTypeface(
        random,
        random.getUniform() < 0.12
          ? addZeroMark(random, pickFont(random, fonts.sans, [400]))
          : pickFont(random, fonts.sans),
      ),
  },
  'monospace font': {
    darkInkProbability: 0.5,
    createTypeface: (random, fonts) => distortTypeface(random, pickFont(random, fonts.monospace)),
  },
  Clapmark: {
    darkInkProbability: 0.3,
    createTypeface: () => createFontTypeface(APP_FONT_FAMILY, 700),
  },
} satisfies Record<string, Display>;

export type DisplayType = keyof typeof DISPLAYS;
export const DISPLAY_TYPES = Object.keys(DISPLAYS) as DisplayType[];

const SEPARATOR_PATTERNS = [':::', ':::', ':::', '::;', '::.', ';;;', '...', '   ', ':: ', ''];

/** Returns random digits as 'HHMMSSFF', and as text with random separators. */
export function createRandomTimecode(random: Random): {digits: string; text: string} {
  const fields = [23, 59, 59, random.pickItem([29, 59])].map(max =>
    String(random.getInteger(0, max)).padStart(2, '0'),
  );
  const separators = random.pickItem(SEPARATOR_PATTERNS);
  return {
    digits: fields.join(''),
    text: fields.map((field, index) => field + separators.charAt(index)).join(''),
  };
}

/** The last two characters of `text` are sometimes smaller or dimmer, as frame digits are. */
export function createRandomScene(
  random: Random,
  type: DisplayType,
  fonts: FontFamilies,
  text: string,
): Scene {
  const display: Display = DISPLAYS[type];
  const typeface = display.createTypeface(random, fonts);
  const glyphs = layOutText(text, typeface);
  const height = random.getUniform() < 0.15 ? random.getUniform(0.55, 0.85) : 1;
  const frameGlyphs = layOutText(text.slice(-2), typeface, {
    left: glyphs[glyphs.length - 2].left,
    top: (1 - height) * random.pickItem([0, 1, 1, 1]),
    height,
    opacity: random.getUniform() < 0.2 ? random.getUniform(0.45, 0.8) : 1,
  });
  const darkLuma = random.getUniform(0, 70);
  const lightLuma = random.getUniform(darkLuma + 55, 255);
  const [inkLuma, backgroundLuma] =
    random.getUniform() < display.darkInkProbability
      ? [darkLuma, lightLuma]
      : [lightLuma, darkLuma];
  const scene = createPlainScene([...glyphs.slice(0, -2), ...frameGlyphs], inkLuma, backgroundLuma);
  addClutter(random, scene, pickFont(random, Object.values(fonts).flat(), [400, 700]));
  return scene;
}

/** Captures `scene` from a random pose, with random defects. */
export function captureRandomImage(
  random: Random,
  scene: Scene,
  width: number,
  height: number,
): LumaImage {
  const view = createView(scene, createRandomPose(random, width, height));
  return captureImage(random, scene, view, createRandomDefects(random, scene));
}
