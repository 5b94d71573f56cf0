// Everything in the framing box besides the main text: labels, rules, a bezel and the set behind.
import type {Random} from '../../../dev/random';
import type {Typeface} from '../typefaces/typeface';
import {getInkExtent, layOutText, type PositionedGlyph, type Rectangle, type Scene} from './scene';

const LEFT_LABELS = ['TC', 'TC', 'TCG', 'TCR', 'REC', 'EXT', 'INT', 'LTC', 'A', 'TC1', 'Jam'];
const RIGHT_LABELS = ['25 fps', '24fps', '29.97', 'DF', 'NDF', 'FPS', '23.98', '30 ND', 'F', 'TC'];
const LINE_LABELS = [
  'TC',
  '25 fps',
  'TIMECODE',
  'FREE RUN  29.97 DF',
  'UB 00 00 00 00',
  'SCENE   TAKE   ROLL',
  '48 kHz  24 bit  BAT 87%',
  'Harbour, Day 1',
  'A001 C014   ISO 800   5600K',
];

function addLabels(random: Random, scene: Scene, typeface: Typeface): void {
  const {left, right} = getInkExtent(scene.mainGlyphs);
  const layOutLabel = (
    text: string,
    top: number,
    height: number,
    getLeft: (width: number) => number,
  ): PositionedGlyph[] => {
    const width = getInkExtent(layOutText(text, typeface, {height})).right;
    const opacity = Math.min(1, random.getUniform(0.5, 1.4));
    return layOutText(text, typeface, {left: getLeft(width), top, height, opacity});
  };
  for (const isBefore of [true, false]) {
    if (random.getUniform() < 0.2) {
      const height = isBefore && random.getUniform() < 0.3 ? 1 : random.getUniform(0.22, 0.6);
      const top = (1 - height) * random.pickItem([0, 0.5, 1, 1]);
      const gap = random.getUniform(0.35, 1);
      const text = random.pickItem(isBefore ? LEFT_LABELS : RIGHT_LABELS);
      scene.sideGlyphs.push(
        ...layOutLabel(text, top, height, width => (isBefore ? left - gap - width : right + gap)),
      );
    }
    if (random.getUniform() < 0.3) {
      const height = random.getUniform(0.16, 0.48);
      const gap = random.getUniform(0.14, 0.6);
      const top = isBefore ? -gap - height : 1 + gap;
      scene.strayGlyphs.push(
        ...layOutLabel(random.pickItem(LINE_LABELS), top, height, width =>
          random.getUniform(left - 0.3, right - width),
        ),
      );
    }
  }
}

function expandRectangle({left, top, right, bottom}: Rectangle, x: number, y: number): Rectangle {
  return {left: left - x, top: top - y, right: right + x, bottom: bottom + y};
}

function addPanels(random: Random, scene: Scene): void {
  const extents = [...scene.mainGlyphs, ...scene.sideGlyphs].map(glyph => getInkExtent([glyph]));
  const left = Math.min(...extents.map(extent => extent.left));
  const right = Math.max(...extents.map(extent => extent.right));
  const style = random.pickItem(['none', 'none', 'rules', 'outline', 'bezel', 'bezel']);
  if (style === 'none') {
    return;
  }
  const window = expandRectangle(
    {left, top: 0, right, bottom: 1},
    style === 'rules' ? 30 : random.getUniform(0.15, 1),
    random.getUniform(0.13, 0.8),
  );
  if (style === 'bezel') {
    for (let count = random.getInteger(0, 14); count > 0; count--) {
      const [x, y] = [random.getUniform(left - 6, right + 6), random.getUniform(-3, 4)];
      const center = {left: x, top: y, right: x, bottom: y};
      scene.panels.push({
        ...expandRectangle(center, random.getUniform(0.05, 2), random.getUniform(0.05, 2)),
        luma: random.getUniform(0, 230),
      });
    }
  }
  const thickness = style === 'bezel' ? random.getUniform(0.1, 1.5) : random.getUniform(0.02, 0.1);
  const luma = style === 'bezel' ? random.getUniform(0, 240) : scene.inkLuma;
  scene.panels.push(
    {...expandRectangle(window, thickness, thickness), luma},
    {...window, luma: scene.backgroundLuma},
  );
}

/** Mutates `scene`. */
export function addClutter(random: Random, scene: Scene, labelTypeface: Typeface): void {
  addLabels(random, scene, labelTypeface);
  addPanels(random, scene);
}
