// Evaluation images that share no rendering code with the training data. Chromium lays out the
// text, applies CSS glow, blur and perspective, and compresses the result as JPEG.
import {createCanvas, loadImage} from '@napi-rs/canvas';
import type {Page} from 'playwright-core';
import type {Random} from '../../dev/random';
import type {LumaImage} from '../../services/recognition';
import {EVALUATION_FONTS} from './fonts';

export interface BrowserDisplay {
  families: string[];
  /** Pairs of text and background colours, as #rgb. */
  palettes: string[][];
  hasUnlitSegments?: boolean;
  hasGlow?: boolean;
  hasDotMask?: boolean;
}

const WIDTH = 640;
const HEIGHT = 200;
const SEGMENT_FAMILIES = [
  'DSEG7 Classic',
  'DSEG7 Classic Mini',
  'DSEG7 Modern',
  'DSEG7 Modern Mini',
];
const LED_PALETTES = [
  ['#f32', '#100'],
  ['#fb2', '#110'],
  ['#4f6', '#000'],
  ['#fed', '#300'],
];
const SCREEN_PALETTES = [
  ['#fff', '#000'],
  ['#111', '#eee'],
  ['#fd4', '#234'],
  ['#024', '#9bd'],
];

export const BROWSER_DISPLAYS: Record<string, BrowserDisplay> = {
  'seven-segment LED': {
    families: SEGMENT_FAMILIES,
    palettes: LED_PALETTES,
    hasUnlitSegments: true,
    hasGlow: true,
  },
  'seven-segment LCD': {
    families: SEGMENT_FAMILIES,
    palettes: [
      ['#20281c', '#a4b494'],
      ['#444', '#999'],
      ['#210', '#f93'],
    ],
    hasUnlitSegments: true,
  },
  'dot matrix': {
    families: ['Liberation Mono', 'Roboto', 'PT Mono'],
    palettes: LED_PALETTES,
    hasDotMask: true,
  },
  'OLED pixel font': {
    families: EVALUATION_FONTS.pixel,
    palettes: [
      ['#fff', '#000'],
      ['#6df', '#001'],
    ],
    hasGlow: true,
  },
  'sans font': {families: EVALUATION_FONTS.sans, palettes: SCREEN_PALETTES},
  'monospace font': {families: EVALUATION_FONTS.monospace, palettes: SCREEN_PALETTES},
};

/** The least legible pixel fonts under glow. Unlike those above, they are in `TRAINING_FONTS`. */
export const SMALL_PIXEL_FONT_DISPLAY: BrowserDisplay = {
  ...BROWSER_DISPLAYS['OLED pixel font'],
  families: ['DotGothic16', 'ProggyTinyTT'],
};

function createMarkup(
  random: Random,
  display: BrowserDisplay,
  [color, background]: string[],
  text: string,
  isHandheld: boolean,
): string {
  const style = display.hasUnlitSegments ? random.pickItem(['normal', 'italic']) : 'normal';
  const weight = display.hasDotMask ? 700 : random.pickItem([400, 700]);
  const pickAngle = (maxDegrees: number): string =>
    `${isHandheld ? random.getUniform(-maxDegrees, maxDegrees) : 0}deg`;
  const includeSometimes = (markup: string): string =>
    isHandheld && random.getUniform() < 0.5 ? markup : '';
  const glowEm = random.getUniform(0.04, 0.2);
  const textStyle = [
    display.hasGlow && `text-shadow: 0 0 ${glowEm}em, 0 0 ${2 * glowEm}em`,
    display.hasDotMask && 'mask: radial-gradient(#000 55%, transparent 62%) 0 0 / .08em .08em',
  ]
    .filter(Boolean)
    .join(';');
  const unlitOpacity = display.hasUnlitSegments ? random.getUniform(0, 0.16) : 0;
  const bezel = `outline: ${random.getUniform(0.04, 0.8)}em solid hsl(0 0% ${random.getUniform(0, 90)}%)`;
  const label = `<div style="position: absolute; ${random.pickItem(['top', 'bottom'])}: 100%; font: .25em Roboto">
    ${random.pickItem(['TC 25 fps', 'EXT LTC LOCKED', 'CAM A  23.98  FREE RUN'])}</div>`;
  return `
    <body style="margin: 0; overflow: hidden; color: ${color}; background: ${background}">
      <main style="position: absolute; left: 50%; top: 50%; padding: .2em .25em; white-space: pre;
        font: ${style} ${weight} 100px/1 '${random.pickItem(display.families)}';
        transform: translate(-50%, -50%) perspective(900px) rotateY(${pickAngle(15)}) rotate(${pickAngle(8)});
        filter: blur(${random.getUniform(0.003, 0.025)}em); ${includeSometimes(bezel)}">
        <div style="position: absolute; opacity: ${unlitOpacity}">${text.replace(/\d/g, '8')}</div
        ><div style="${textStyle}">${text}</div>${includeSometimes(label)}</main>
    </body>`.replace(/>\s+/g, '>');
}

async function decodeLuma(random: Random, jpeg: Buffer): Promise<LumaImage> {
  const context = createCanvas(WIDTH, HEIGHT).getContext('2d');
  context.drawImage(await loadImage(jpeg), 0, 0);
  const {data} = context.getImageData(0, 0, WIDTH, HEIGHT);
  const noiseAmplitude = random.getUniform(3, 20);
  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT).map(
    (_pixel, index) =>
      0.299 * data[index * 4] +
      0.587 * data[index * 4 + 1] +
      0.114 * data[index * 4 + 2] +
      noiseAmplitude * (random.getUniform() - random.getUniform()),
  );
  return {pixels: new Uint8Array(pixels.buffer), width: WIDTH, height: HEIGHT};
}

/** `isHandheld` adds tilt, perspective, a bezel and a label, and allows smaller digits. */
export async function renderBrowserDisplay(
  page: Page,
  random: Random,
  display: BrowserDisplay,
  text: string,
  isHandheld: boolean,
): Promise<{image: LumaImage; hasDarkDigits: boolean}> {
  const palette = random.pickItem(display.palettes);
  // The segment fonts have no semicolon.
  const displayText = display.hasUnlitSegments ? text.replaceAll(';', '.') : text;
  await page.setViewportSize({width: WIDTH, height: HEIGHT});
  await page.setContent(createMarkup(random, display, palette, displayText, isHandheld));
  await page.evaluate(
    widthPx => {
      const main = document.querySelector('main')!;
      main.style.fontSize = `${(100 * widthPx) / main.offsetWidth}px`;
    },
    WIDTH * random.getUniform(isHandheld ? 0.42 : 0.8, 0.95),
  );
  const jpeg = await page.screenshot({type: 'jpeg', quality: random.getInteger(50, 90)});
  // The green component orders every palette's two colours by luma.
  return {image: await decodeLuma(random, jpeg), hasDarkDigits: palette[0][2] < palette[1][2]};
}
