import type {Random} from '../../../dev/random';
import {getInkExtent, type Scene} from './scene';

/** A camera crop of `width` x `height` pixels. */
export interface View {
  width: number;
  height: number;
  digitHeightPx: number;
  /** Maps display coordinates to image pixels. */
  projectPoint(x: number, y: number): [number, number];
}

interface Pose {
  width: number;
  height: number;
  /** Fraction of the image width that the main text covers, reduced if its height would not fit. */
  widthFraction: number;
  tiltDegrees?: number;
  /** Relative magnification at the text's right end, from perspective. */
  keystone?: number;
  shear?: number;
  /** Position within the free space: 0 is the left or top edge, 1 the right or bottom edge. */
  alignX?: number;
  alignY?: number;
}

const MAX_HEIGHT_FRACTION = 0.9;

export function createView(scene: Scene, pose: Pose): View {
  const {
    width,
    height,
    tiltDegrees = 0,
    keystone = 0,
    shear = 0,
    alignX = 0.5,
    alignY = 0.5,
  } = pose;
  const {left, right} = getInkExtent(scene.mainGlyphs);
  const tilt = (tiltDegrees * Math.PI) / 180;
  function transformPoint(x: number, y: number): [number, number] {
    const centeredX = x - (left + right) / 2 - shear * (y - 0.5);
    const depth = 1 - (2 * keystone * centeredX) / (right - left);
    const [u, v] = [centeredX / depth, (y - 0.5) / depth];
    return [u * Math.cos(tilt) - v * Math.sin(tilt), u * Math.sin(tilt) + v * Math.cos(tilt)];
  }
  const corners = [left, right].flatMap(x => [transformPoint(x, 0), transformPoint(x, 1)]);
  const [[minX, spanX], [minY, spanY]] = [0, 1].map(axis => {
    const values = corners.map(corner => corner[axis]);
    return [Math.min(...values), Math.max(...values) - Math.min(...values)];
  });
  const scale = Math.min(
    (width * pose.widthFraction) / spanX,
    (height * MAX_HEIGHT_FRACTION) / spanY,
  );
  return {
    width,
    height,
    digitHeightPx: scale,
    projectPoint(x, y) {
      const [u, v] = transformPoint(x, y);
      return [
        (u - minX) * scale + (width - spanX * scale) * alignX,
        (v - minY) * scale + (height - spanY * scale) * alignY,
      ];
    },
  };
}

export function shiftView(view: View, shiftX: number, shiftY: number): View {
  return {
    ...view,
    projectPoint(x, y) {
      const [imageX, imageY] = view.projectPoint(x, y);
      return [imageX + shiftX, imageY + shiftY];
    },
  };
}

/** Returns a handheld pose that keeps the main text inside the image. */
export function createRandomPose(random: Random, width: number, height: number): Pose {
  return {
    width,
    height,
    widthFraction: random.getUniform(0.35, 0.98),
    tiltDegrees: random.getUniform(-8, 8),
    keystone: random.getUniform(-0.1, 0.1),
    shear: random.getUniform(-0.06, 0.06),
    alignX: random.getUniform(0.15, 0.85),
    alignY: random.getUniform(0.15, 0.85),
  };
}
