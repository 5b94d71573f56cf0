// Classification: a convolutional network finds the glyphs along a strip, without segmenting it.
import {applyConvolution, packLayer, type FeatureMap} from './convolution';
import {BLANK_CLASS, CLASS_COUNT, COLUMNS_PER_STEP, SEPARATOR_CLASS} from './glyphClasses';
import {STRIP_DIGIT_HEIGHT, STRIP_HEIGHT} from './strip';
import quantizedLayers from './weights.generated.json';

/** Lengths are in strip pixels. */
export interface DetectedGlyph {
  classIndex: number;
  /** Probability of `classIndex`, given that there is a glyph. */
  confidence: number;
  /** Probability that there is a glyph. */
  presence: number;
  column: number;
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
    {values: strip, width: strip.length / STRIP_HEIGHT, height: STRIP_HEIGHT, channelCount: 1},
  ).values;
}

/** `outputs` holds the class logits, the row offset and the height's difference from nominal. */
function decodeStep(outputs: FeatureMap['values'], stepIndex: number): DetectedGlyph {
  let classIndex = 0;
  let glyphOdds = 0;
  for (let index = 0; index < BLANK_CLASS; index++) {
    glyphOdds += Math.exp(outputs[index] / ACTIVATION_SCALE);
    classIndex = outputs[index] > outputs[classIndex] ? index : classIndex;
  }
  return {
    classIndex,
    confidence: Math.exp(outputs[classIndex] / ACTIVATION_SCALE) / glyphOdds,
    presence: glyphOdds / (glyphOdds + Math.exp(outputs[BLANK_CLASS] / ACTIVATION_SCALE)),
    column: (stepIndex + 0.5) * COLUMNS_PER_STEP,
    rowOffset: outputs[CLASS_COUNT] / ACTIVATION_SCALE,
    height: outputs[CLASS_COUNT + 1] / ACTIVATION_SCALE + STRIP_DIGIT_HEIGHT,
  };
}

/** Returns the glyphs of a normalized strip, from left to right. */
export function detectGlyphs(strip: Uint8Array): DetectedGlyph[] {
  const outputs = runNetwork(strip);
  const stepCount = strip.length / STRIP_HEIGHT / COLUMNS_PER_STEP;
  const glyphs: DetectedGlyph[] = [];
  let previousClass = BLANK_CLASS;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const glyph = decodeStep(outputs.subarray((stepIndex * outputs.length) / stepCount), stepIndex);
    if (glyph.presence < MIN_PRESENCE) {
      previousClass = BLANK_CLASS;
      continue;
    }
    // Consecutive steps report the same glyph, except that a separator can adjoin a digit.
    const previous = glyphs[glyphs.length - 1];
    if (
      previousClass === BLANK_CLASS ||
      (previousClass === SEPARATOR_CLASS) !== (glyph.classIndex === SEPARATOR_CLASS) ||
      glyph.column - previous.column > 2 * COLUMNS_PER_STEP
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
