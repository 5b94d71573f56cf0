// Classification: a convolutional network finds the glyphs along a strip, without segmenting it.
import {applyConvolution, createFeatureMap, packLayer, type FeatureMap} from './convolution';
import {BLANK_CLASS, CLASS_COUNT, COLUMNS_PER_STEP, SEPARATOR_CLASS} from './glyphClasses';
import {STRIP_DIGIT_HEIGHT, STRIP_HEIGHT} from './strip';
import quantizedLayers from './weights.generated.json';

/** Lengths are in strip rows. */
export interface DetectedGlyph {
  classIndex: number;
  /** Unnormalized log probability of each class except blank. */
  logits: number[];
  /** Probability that there is a glyph. */
  presence: number;
  /** Distance of the glyph's centre from the start of the strip. */
  x: number;
  /** Distance of the glyph's centre below the strip's centre line. */
  rowOffset: number;
  height: number;
}

/** The integer activation that represents 1.0. */
const ACTIVATION_SCALE = 16;
const MIN_PRESENCE = 0.3;

let layers: ReturnType<typeof packLayer>[] | undefined;

function runNetwork(strip: Uint8Array): FeatureMap['values'] {
  layers ??= quantizedLayers.map(packLayer);
  return layers.reduce<FeatureMap>(
    (input, layer, index) => applyConvolution(input, layer, index < quantizedLayers.length - 1),
    createFeatureMap(strip, STRIP_HEIGHT),
  ).values;
}

/** `outputs` holds the class logits, the row offset and the height's difference from nominal. */
function decodeStep(outputs: FeatureMap['values'], x: number): DetectedGlyph {
  const logits: number[] = [];
  let glyphOdds = 0;
  for (let index = 0; index < BLANK_CLASS; index++) {
    logits.push(outputs[index] / ACTIVATION_SCALE);
    glyphOdds += Math.exp(logits[index]);
  }
  return {
    classIndex: logits.indexOf(Math.max(...logits)),
    logits,
    presence: glyphOdds / (glyphOdds + Math.exp(outputs[BLANK_CLASS] / ACTIVATION_SCALE)),
    x,
    rowOffset: outputs[CLASS_COUNT] / ACTIVATION_SCALE,
    height: outputs[CLASS_COUNT + 1] / ACTIVATION_SCALE + STRIP_DIGIT_HEIGHT,
  };
}

/** Returns the glyphs of a normalized strip, from left to right. */
export function detectGlyphs(strip: Uint8Array, stripLength: number): DetectedGlyph[] {
  const outputs = runNetwork(strip);
  const stepCount = strip.length / STRIP_HEIGHT / COLUMNS_PER_STEP;
  const stepLength = stripLength / stepCount;
  const glyphs: DetectedGlyph[] = [];
  let previousClass = BLANK_CLASS;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const glyph = decodeStep(
      outputs.subarray((stepIndex * outputs.length) / stepCount),
      (stepIndex + 0.5) * stepLength,
    );
    if (glyph.presence < MIN_PRESENCE) {
      previousClass = BLANK_CLASS;
      continue;
    }
    // Consecutive steps report the same glyph, except that a separator can adjoin a digit.
    const previous = glyphs[glyphs.length - 1];
    if (
      previousClass === BLANK_CLASS ||
      (previousClass === SEPARATOR_CLASS) !== (glyph.classIndex === SEPARATOR_CLASS) ||
      glyph.x - previous.x > 3.5 * stepLength
    ) {
      glyphs.push(glyph);
    } else if (glyph.presence > previous.presence) {
      glyphs[glyphs.length - 1] = glyph;
    }
    previousClass = glyph.classIndex;
  }
  return glyphs;
}

export function isDigit(glyph: DetectedGlyph): boolean {
  return glyph.classIndex < SEPARATOR_CLASS;
}
