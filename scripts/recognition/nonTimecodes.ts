// Images that contain no complete timecode, for which the expected result is null.
import type {Random} from '../../dev/random';
import type {LumaImage} from '../../services/recognition';
import {
  captureRandomImage,
  createRandomScene,
  createRandomTimecode,
  DISPLAY_TYPES,
} from './displays';
import type {FontFamilies} from './fonts';
import {captureImage, createRandomDefects} from './rendering/camera';
import {createView, shiftView} from './rendering/projection';
import type {Scene} from './rendering/scene';

const WIDTH = 480;
const HEIGHT = 150;
const PHRASES = [
  'SCENE 12A TAKE 3',
  'Harbour, Day 1',
  'NO SIGNAL',
  'BLOSSOMS',
  'recording',
  '2019-01-07',
  '48000 Hz 24 bit',
];

function createEditedScene(
  random: Random,
  fonts: FontFamilies,
  editText: (text: string) => string,
): Scene {
  const text = editText(createRandomTimecode(random).text);
  // Stray labels are removed, because user bits are eight digits too.
  return {
    ...createRandomScene(random, random.pickItem(DISPLAY_TYPES), fonts, text),
    strayGlyphs: [],
  };
}

type Renderer = (random: Random, fonts: FontFamilies) => LumaImage;

function createEditedRenderer(editText: (text: string) => string): Renderer {
  return (random, fonts) =>
    captureRandomImage(random, createEditedScene(random, fonts, editText), WIDTH, HEIGHT);
}

/** The border removes 35% to 65% of the first digit, of the last digit or of the text's height. */
function renderCroppedDisplay(random: Random, fonts: FontFamilies): LumaImage {
  const scene = createEditedScene(random, fonts, text => text);
  const view = createView(scene, {width: WIDTH, height: HEIGHT, widthFraction: 0.85});
  const border = random.pickItem(['left', 'right', 'top', 'bottom'] as const);
  const {glyph, left, height} = scene.mainGlyphs.at(border === 'left' ? 0 : -1)!;
  const fraction = random.getUniform(0.35, 0.65);
  const [x, y] = view.projectPoint(
    left + (glyph.inkLeft + (glyph.inkRight - glyph.inkLeft) * fraction) * height,
    fraction,
  );
  const [shiftX, shiftY] = {
    left: [-x, 0],
    right: [WIDTH - x, 0],
    top: [0, -y],
    bottom: [0, HEIGHT - y],
  }[border];
  return captureImage(
    random,
    scene,
    shiftView(view, shiftX, shiftY),
    createRandomDefects(random, scene),
  );
}

export const NON_TIMECODE_RENDERERS: Record<string, Renderer> = {
  words: (random, fonts) =>
    captureRandomImage(
      random,
      {...createRandomScene(random, 'sans font', fonts, random.pickItem(PHRASES)), strayGlyphs: []},
      WIDTH,
      HEIGHT,
    ),
  'six digits': createEditedRenderer(text => text.replace(/\D?\d\d$/, '')),
  'seven digits': createEditedRenderer(text => text.slice(1)),
  'nine digits': createEditedRenderer(text => `1${text}`),
  'a cropped display': renderCroppedDisplay,
};
