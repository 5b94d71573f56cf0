// Rasterizes a scene and applies the defects of a lens and a sensor.
import {createCanvas, type SKRSContext2D} from '@napi-rs/canvas';
import type {Random} from '../../../dev/random';
import type {LumaImage} from '../../../services/recognition/lumaImage';
import {fillPolygon} from '../typefaces/typeface';
import type {View} from './projection';
import type {PositionedGlyph, Scene} from './scene';

interface Defects {
  /** Standard deviations, in digit heights. */
  blurSigma?: number;
  bloomSigma?: number;
  bloomGain?: number;
  /** Standard deviation, in luma levels. */
  noiseSigma?: number;
  /** Fraction of the illumination that is lost at the right edge, or the left if negative. */
  shading?: number;
  /** Peak luma of a diffuse reflection. */
  glareLuma?: number;
  /** Sensor gain. Above 1, bright areas clip and their glow thickens the strokes. */
  exposure?: number;
  /** Amplitude, in luma levels, of a pattern behind the digits, such as a picture or reflections. */
  textureLuma?: number;
  /** Fraction of the ink that is lost in the dark bands of a display that flickers. */
  flicker?: number;
}

export function createRandomDefects(random: Random, scene: Scene): Defects {
  const contrast = scene.inkLuma - scene.backgroundLuma;
  return {
    blurSigma: random.getUniform(0.003, random.pickItem([0.025, 0.05])),
    bloomSigma: random.getUniform(0.04, 0.2),
    bloomGain: contrast > 0 && random.getUniform() < 0.6 ? random.getUniform(0.2, 1.1) : 0,
    noiseSigma: random.getUniform(1, Math.min(16, Math.abs(contrast) * 0.12)),
    shading: random.getUniform(-0.55, 0.55),
    glareLuma: random.getUniform() < 0.3 ? random.getUniform(0, 0.5) * Math.abs(contrast) : 0,
    exposure: contrast > 0 && random.getUniform() < 0.25 ? random.getUniform(1, 1.7) : 1,
    textureLuma: random.getUniform() < 0.2 ? random.getUniform(0, 0.2) * Math.abs(contrast) : 0,
    flicker: random.getUniform() < 0.15 ? random.getUniform(0.1, 0.4) : 0,
  };
}

/** Approximates the perspective around the glyph with an affine transform. */
function drawGlyph(context: SKRSContext2D, view: View, positioned: PositionedGlyph): void {
  const {glyph, left, top, height, slant} = positioned;
  const [x, y] = view.projectPoint(left, top + height / 2);
  const [rightX, rightY] = view.projectPoint(left + height, top + height / 2);
  const [lowerX, lowerY] = view.projectPoint(left, top + height * 1.5);
  context.setTransform(rightX - x, rightY - y, lowerX - x, lowerY - y, x, y);
  context.transform(1, 0, -slant, 1, slant / 2, -0.5);
  context.globalAlpha = positioned.opacity;
  glyph.draw(context);
}

/** Returns RGBA pixels with the ink coverage in red and the panels' luma in green. */
function rasterizeScene(scene: Scene, view: View): Uint8ClampedArray {
  const context = createCanvas(view.width, view.height).getContext('2d');
  context.fillStyle = `rgb(0, ${Math.round(scene.backgroundLuma)}, 0)`;
  context.fillRect(0, 0, view.width, view.height);
  for (const {left, top, right, bottom, luma} of scene.panels) {
    context.fillStyle = `rgb(0, ${Math.round(luma)}, 0)`;
    fillPolygon(context, [
      view.projectPoint(left, top),
      view.projectPoint(right, top),
      view.projectPoint(right, bottom),
      view.projectPoint(left, bottom),
    ]);
  }
  context.globalCompositeOperation = 'lighter';
  context.fillStyle = context.strokeStyle = 'rgb(255, 0, 0)';
  for (const glyph of [...scene.mainGlyphs, ...scene.sideGlyphs, ...scene.strayGlyphs]) {
    drawGlyph(context, view, glyph);
  }
  return context.getImageData(0, 0, view.width, view.height).data;
}

/** Approximates a Gaussian in place, with two forward and backward exponential passes per axis. */
function blurPlane(plane: Float32Array, width: number, sigmaPx: number): Float32Array {
  if (sigmaPx === 0) {
    return plane;
  }
  const passVariance = sigmaPx ** 2 / 4;
  const decay = 1 + (1 - Math.sqrt(1 + 4 * passVariance)) / (2 * passVariance);
  for (let passIndex = 0; passIndex < 4; passIndex++) {
    for (let rowStart = 0; rowStart < plane.length; rowStart += width) {
      for (let index = rowStart + 1; index < rowStart + width; index++) {
        plane[index] += decay * (plane[index - 1] - plane[index]);
      }
    }
    for (let index = width; index < plane.length; index++) {
      plane[index] += decay * (plane[index - width] - plane[index]);
    }
    plane.reverse();
  }
  return plane;
}

/** Returns an irregular wave in [-1, 1], with periods near `scalePx`. */
function createWave(random: Random, length: number, scalePx: number): Float32Array {
  const [slowRate, fastRate, phase] = [3, 9, 7].map(max => random.getUniform(0.5, max));
  return new Float32Array(length).map(
    (_value, index) =>
      (Math.sin((slowRate * index) / scalePx + phase) + Math.sin((fastRate * index) / scalePx)) / 2,
  );
}

export function captureImage(
  random: Random,
  scene: Scene,
  view: View,
  defects: Defects,
): LumaImage {
  const {blurSigma = 0, bloomSigma = 0, bloomGain = 0} = defects;
  const {
    noiseSigma = 0,
    shading = 0,
    glareLuma = 0,
    exposure = 1,
    textureLuma = 0,
    flicker = 0,
  } = defects;
  const {width, height, digitHeightPx} = view;
  const rgba = rasterizeScene(scene, view);
  const plane = new Float32Array(width * height);
  if (bloomGain > 0) {
    for (let index = 0; index < plane.length; index++) {
      plane[index] = rgba[index * 4] * bloomGain;
    }
    blurPlane(plane, width, bloomSigma * digitHeightPx);
  }
  const [textureX, textureY, bandsY] = [width, height, height].map(length =>
    createWave(random, length, digitHeightPx),
  );
  for (let y = 0, index = 0; y < height; y++) {
    const inkGain = 1 - (flicker * (1 + bandsY[y])) / 2;
    for (let x = 0; x < width; x++, index++) {
      const coverage = Math.min(1, (rgba[index * 4] + plane[index]) / 255) * inkGain;
      const background = rgba[index * 4 + 1] + textureLuma * textureX[x] * textureY[y];
      plane[index] = (background * (1 - coverage) + scene.inkLuma * coverage) * exposure;
    }
  }
  blurPlane(plane, width, blurSigma * digitHeightPx);

  const [glareX, glareY] = [random.getUniform(0, width), random.getUniform(0, height)];
  const glareRadiusPx = random.getUniform(0.8, 4) * digitHeightPx;
  const pixels = new Uint8ClampedArray(plane.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const illumination = 1 - shading * (x / width) + Math.min(0, shading);
      const glare = glareLuma / (1 + ((x - glareX) ** 2 + (y - glareY) ** 2) / glareRadiusPx ** 2);
      // A triangular distribution, which is several times cheaper to sample than a normal one.
      const noise = (random.getUniform() - random.getUniform()) * Math.sqrt(6) * noiseSigma;
      pixels[y * width + x] = plane[y * width + x] * illumination + glare + noise;
    }
  }
  return {pixels: new Uint8Array(pixels.buffer), width, height};
}
