// One training example: a normalized strip and the expected network output at each step.
import {createRandom, type Random} from '../../dev/random';
import {normalizeContrast} from '../../services/recognition/contrast';
import {
  BLANK_CLASS,
  COLUMNS_PER_STEP,
  OTHER_CLASS,
  SEPARATOR_CLASS,
} from '../../services/recognition/glyphClasses';
import {createImagePyramid, type ImagePyramid} from '../../services/recognition/lumaImage';
import {
  getColumnCount,
  getLineNormal,
  interpolateLine,
  sampleStrip,
  STRIP_DIGIT_HEIGHT,
  STRIP_HEIGHT,
  type LinePoint,
  type TextLine,
} from '../../services/recognition/strip';
import {captureImage, createRandomDefects} from './rendering/camera';
import type {View} from './rendering/projection';
import {getInkExtent, type PositionedGlyph, type Scene} from './rendering/scene';
import {createTrainingScene, createTrainingView} from './trainingScene';
import {SEPARATORS} from './typefaces/typeface';

/** A glyph in strip pixels. Bit `n` of `classMask` is set if class `n` is a correct output. */
interface Target {
  column: number;
  centerRow: number;
  height: number;
  classMask: number;
}

const BLANK_MASK = 1 << BLANK_CLASS;
const OTHER_MASK = 1 << OTHER_CLASS;
const STEP_PIXEL_COUNT = COLUMNS_PER_STEP * STRIP_HEIGHT;
/** Pixels, class mask (uint16), centre row offset (int8) and height (uint8, 0 if there is none). */
const RECORD_SIZE = STEP_PIXEL_COUNT + 4;
const GEOMETRY_UNITS_PER_PIXEL = 8;
const MIN_LEGIBLE_HEIGHT = 7.5;

function projectLinePoint(view: View, x: number, top: number, height: number): LinePoint {
  const [topX, topY] = view.projectPoint(x, top);
  const [bottomX, bottomY] = view.projectPoint(x, top + height);
  return {
    x: (topX + bottomX) / 2,
    y: (topY + bottomY) / 2,
    height: Math.hypot(bottomX - topX, bottomY - topY),
  };
}

/** Returns the main text's line with the errors that localization makes, mostly small ones. */
function createPerturbedLine(random: Random, scene: Scene, view: View): TextLine {
  const {left, right} = getInkExtent(scene.mainGlyphs);
  const isCoarse = random.getUniform() < 0.13;
  const height = Math.exp(isCoarse ? random.getUniform(-0.5, 0.65) : random.getGaussian() * 0.07);
  const offset = random.getUniform(-1, 1) * (0.04 + Math.abs(height - 1) / 2);
  const maxMargin = scene.sideGlyphs.length > 0 ? 3 : 1.6;
  const [start, end] = [
    left - random.getUniform(0.3, maxMargin),
    right + random.getUniform(0.3, maxMargin),
  ].map(x => {
    const endHeight = height * (1 + random.getGaussian() * 0.05);
    const centerY = 0.5 + offset + random.getGaussian() * (isCoarse ? 0.13 : 0.045);
    return projectLinePoint(view, x, centerY - endHeight / 2, endHeight);
  });
  return {start, end};
}

/** Returns how far the glyph extends beyond the image border, in glyph heights. */
function getCroppedLength({glyph, left, top, height}: PositionedGlyph, view: View): number {
  const [start, end] = [glyph.inkLeft, glyph.inkRight].map(x =>
    projectLinePoint(view, left + x * height, top, height),
  );
  const centerY = (start.y + end.y) / 2;
  const overshootY = Math.max(-centerY, centerY - view.height) + start.height / 2;
  return Math.max(-start.x, end.x - view.width, overshootY) / start.height;
}

function createTarget(positioned: PositionedGlyph, view: View, line: TextLine): Target {
  const {character, glyph, left, top} = positioned;
  const inkCenter = left + ((glyph.inkLeft + glyph.inkRight) / 2) * positioned.height;
  const center = projectLinePoint(view, inkCenter, top, positioned.height);
  const normal = getLineNormal(line);
  const [x, y] = [center.x - line.start.x, center.y - line.start.y];
  const fraction =
    (x * normal.y - y * normal.x) /
    Math.hypot(line.end.x - line.start.x, line.end.y - line.start.y);
  const scale = STRIP_DIGIT_HEIGHT / interpolateLine(line, fraction).height;
  const centerRow = (x * normal.x + y * normal.y) * scale;
  const height = center.height * scale;

  const isSeparator = SEPARATORS.includes(character);
  let classMask =
    1 << (isSeparator ? SEPARATOR_CLASS : /\d/.test(character) ? Number(character) : OTHER_CLASS);
  const croppedLength = getCroppedLength(positioned, view);
  if (croppedLength > 0.14 && !isSeparator) {
    classMask = OTHER_MASK | (croppedLength > 0.3 || character === '1' ? BLANK_MASK : 0);
  } else if (croppedLength > 0.02 || height < MIN_LEGIBLE_HEIGHT) {
    classMask |= OTHER_MASK | BLANK_MASK;
  }
  return {column: fraction * getColumnCount(line), centerRow, height, classMask};
}

/** The step at a glyph's centre must report it, adjacent steps may, and all others are blank. */
function encodeRecords(strip: Uint8Array, targets: Target[], backgroundMask: number): Buffer {
  const stepCount = strip.length / STEP_PIXEL_COUNT;
  const records = Buffer.alloc(stepCount * RECORD_SIZE);
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const record = records.subarray(stepIndex * RECORD_SIZE);
    record.set(strip.subarray(stepIndex * STEP_PIXEL_COUNT, (stepIndex + 1) * STEP_PIXEL_COUNT));
    const [nearest, second] = targets
      .map(target => ({
        target,
        distance: Math.abs(target.column / COLUMNS_PER_STEP - stepIndex - 0.5),
      }))
      .filter(({distance}) => distance < 3)
      .sort((a, b) => a.distance - b.distance);
    let classMask = backgroundMask;
    if (nearest?.distance <= 0.5) {
      classMask = nearest.target.classMask;
    } else if (nearest?.distance <= 1.6 && !(second?.distance < nearest.distance + 1)) {
      classMask |= nearest.target.classMask;
    }
    record.writeUInt16LE(classMask, STEP_PIXEL_COUNT);
    const isDigit = classMask % (1 << SEPARATOR_CLASS) !== 0;
    if (isDigit) {
      record[STEP_PIXEL_COUNT + 2] = Math.round(
        nearest.target.centerRow * GEOMETRY_UNITS_PER_PIXEL,
      );
      record[STEP_PIXEL_COUNT + 3] = Math.round(nearest.target.height * GEOMETRY_UNITS_PER_PIXEL);
    }
  }
  return records;
}

function encodeStrip(random: Random, scene: Scene, view: View, pyramid: ImagePyramid): Buffer {
  const line = createPerturbedLine(random, scene, view);
  // With the wrong polarity, the gaps between strokes must not be read as digits.
  const isInverted = random.getUniform() < 0.04;
  const polarity = scene.inkLuma > scene.backgroundLuma !== isInverted ? 1 : -1;
  const strip = normalizeContrast(sampleStrip(pyramid, line), polarity);
  if (isInverted) {
    return encodeRecords(strip, [], BLANK_MASK | OTHER_MASK);
  }
  const targets = [...scene.mainGlyphs, ...scene.sideGlyphs]
    .filter(({character}) => character !== ' ')
    .map(glyph => createTarget(glyph, view, line));
  return encodeRecords(strip, targets, BLANK_MASK);
}

/** Returns two differently perturbed strips of one image, in the layout that train.py reads. */
export function createTrainingExample(seed: number): Buffer {
  const random = createRandom(seed);
  const scene = createTrainingScene(random);
  const view = createTrainingView(random, scene);
  const image = captureImage(random, scene, view, createRandomDefects(random, scene));
  const pyramid = createImagePyramid(image);
  return Buffer.concat(Array.from({length: 2}, () => encodeStrip(random, scene, view, pyramid)));
}
