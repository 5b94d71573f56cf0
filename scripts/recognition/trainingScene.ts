// The distribution of training scenes: timecodes, other digit strings, words and cropped displays.
import type {Random} from '../../dev/random';
import {createRandomScene, createRandomTimecode, type DisplayType} from './displays';
import {TRAINING_FONTS} from './fonts';
import {createRandomPose, createView, shiftView, type View} from './rendering/projection';
import {getInkExtent, type Scene} from './rendering/scene';
import {SEVEN_SEGMENT_CHARACTERS} from './typefaces/sevenSegment';

/** O, o, I and l are omitted, because many fonts draw them like 0 and 1. */
const FONT_CHARACTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnpqrstuvwxyz-/%#+=  0123456789';

const DISPLAY_MIX: {type: DisplayType; weight: number; alphabet?: string}[] = [
  {type: 'seven-segment LED', weight: 5, alphabet: SEVEN_SEGMENT_CHARACTERS},
  {type: 'seven-segment LCD', weight: 3, alphabet: SEVEN_SEGMENT_CHARACTERS},
  {type: 'dot matrix', weight: 4},
  {type: 'OLED pixel font', weight: 4, alphabet: FONT_CHARACTERS},
  {type: 'camera overlay', weight: 3},
  {type: 'sans font', weight: 5, alphabet: FONT_CHARACTERS},
  {type: 'monospace font', weight: 4, alphabet: FONT_CHARACTERS},
  {type: 'Clapmark', weight: 1, alphabet: FONT_CHARACTERS},
];
const WEIGHTED_DISPLAYS = DISPLAY_MIX.flatMap(display =>
  Array.from({length: display.weight}, () => display),
);

export function createTrainingScene(random: Random): Scene {
  const {type, alphabet} = random.pickItem(WEIGHTED_DISPLAYS);
  if (alphabet && random.getUniform() < 0.12) {
    const word = Array.from({length: 9}, () => random.pickItem([...alphabet])).join('');
    return createRandomScene(random, type, TRAINING_FONTS, word);
  }
  // Uniform digits prevent a prior on the position; a repeated digit covers 00:00 and 11:11.
  const repeatedDigit = random.getUniform() < 0.12 ? random.pickItem([0, 1]) : null;
  const text = createRandomTimecode(random).text.replace(/\d/g, () =>
    String(
      repeatedDigit !== null && random.getUniform() < 0.75
        ? repeatedDigit
        : random.getInteger(0, 9),
    ),
  );
  const scene = createRandomScene(random, type, TRAINING_FONTS, text);
  if (random.getUniform() < 0.2) {
    // An exposure that spans a frame change superimposes two digits.
    const [other, last] = scene.mainGlyphs.slice(-2);
    const opacity = last.opacity * random.getUniform(0.05, 0.5);
    scene.strayGlyphs.push({...last, glyph: other.glyph, opacity});
    last.opacity -= opacity;
  }
  return scene;
}

/** Frames the text closely at low resolution, since only the strip is kept. */
export function createTrainingView(random: Random, scene: Scene): View {
  const {left, right} = getInkExtent(scene.mainGlyphs);
  const digitHeightPx = random.getUniform(12, 34);
  const border = random.getUniform() < 0.2 ? random.pickItem(['side', 'side', 'top']) : null;
  const viewWidth = right - left + (border === 'side' ? random.getUniform(0.1, 1.2) : 4.2);
  const tiltDegrees = random.getUniform(-2, 2);
  const viewHeight =
    (border === 'top' ? 1.25 : 2) + (Math.abs(tiltDegrees) * Math.PI * viewWidth) / 180;
  const view = createView(scene, {
    ...createRandomPose(
      random,
      Math.round(viewWidth * digitHeightPx),
      Math.round(viewHeight * digitHeightPx),
    ),
    widthFraction: (right - left) / viewWidth,
    tiltDegrees,
    shear: random.getUniform(-0.1, 0.1),
  });
  const shiftPx = random.getUniform(-0.65, 0.65) * digitHeightPx;
  return shiftView(view, border === 'side' ? shiftPx : 0, border === 'top' ? shiftPx : 0);
}
