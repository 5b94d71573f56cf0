import type {SKRSContext2D} from '@napi-rs/canvas';
import type {Random} from '../../../dev/random';
import {fillCircle, fillPolygon, type Glyph, type Typeface} from './typeface';

/** Segments a to f run clockwise from the top; g is the middle. Entries list the variants. */
const SEGMENT_VARIANTS: Record<string, string[]> = {
  0: ['abcdef'],
  1: ['bc'],
  2: ['abdeg'],
  3: ['abcdg'],
  4: ['bcfg'],
  5: ['acdfg'],
  6: ['acdefg', 'acdefg', 'cdefg'],
  7: ['abc', 'abc', 'abcf'],
  8: ['abcdefg'],
  9: ['abcdfg', 'abcdfg', 'abcfg'],
  A: ['abcefg'],
  C: ['adef'],
  D: ['bcdeg'],
  E: ['adefg'],
  F: ['aefg'],
  H: ['bcefg'],
  L: ['def'],
  P: ['abefg'],
  U: ['bcdef'],
  '-': ['g'],
};

export const SEVEN_SEGMENT_CHARACTERS = Object.keys(SEGMENT_VARIANTS).join('');

/** Returns the polygon of each segment of a digit that is `width` wide. */
function createSegmentPolygons(
  random: Random,
  width: number,
  thickness: number,
): Record<string, number[][]> {
  const half = thickness / 2;
  const gap = random.getUniform(-0.01, 0.035);
  const endStyle = random.pickItem(['pointed', 'pointed', 'mitred', 'mitred', 'square', 'inset']);
  const [left, right, top, bottom] = [half, width - half, half, 1 - half];
  const middle = random.getUniform(0.47, 0.51);

  /** The outer edge is to the left of the direction from (x0, y0) to (x1, y1). */
  function createPolygon(x0: number, y0: number, x1: number, y1: number): number[][] {
    const length = Math.hypot(x1 - x0, y1 - y0);
    const [directionX, directionY] = [(x1 - x0) / length, (y1 - y0) / length];
    // Distance from the joint to the segment's end, at its outer edge, axis and inner edge.
    const getInsets = (y: number): number[] => {
      if (endStyle === 'mitred' && y !== middle) {
        return [-half, 0, half];
      }
      if (endStyle === 'square' && x0 === x1) {
        return Array(3).fill(y === middle ? 0 : -half - gap);
      }
      if (endStyle === 'inset') {
        return Array(3).fill(Math.min(half, 0.07 - gap));
      }
      return [half, endStyle === 'square' ? half : 0, half];
    };
    return [
      ...getInsets(y0).map((inset, index) => [gap + inset, (1 - index) * half]),
      ...getInsets(y1)
        .map((inset, index) => [length - gap - inset, (1 - index) * half])
        .reverse(),
    ].map(([along, across]) => [
      x0 + along * directionX + across * directionY,
      y0 + along * directionY - across * directionX,
    ]);
  }

  return {
    a: createPolygon(left, top, right, top),
    b: createPolygon(right, top, right, middle),
    c: createPolygon(right, middle, right, bottom),
    d: createPolygon(right, bottom, left, bottom),
    e: createPolygon(left, bottom, left, middle),
    f: createPolygon(left, middle, left, top),
    g: createPolygon(left, middle, right, middle),
  };
}

/** Creates a typeface with random geometry. `unlitOpacity` is that of the unlit segments. */
export function createSevenSegmentTypeface(random: Random, unlitOpacity: number): Typeface {
  const width = random.getUniform(0.36, 0.7);
  const thickness = random.getUniform(0.045, Math.min(0.21, width * 0.33));
  const spacing = random.getUniform(0.07, random.pickItem([0.25, 0.25, 0.5]));
  // Many LED modules have their dots between the digit cells, with no cell of their own.
  const separatorAdvance =
    spacing > thickness * 1.4 && random.getUniform() < 0.4 ? 0 : random.getUniform(0.16, 0.6);
  const spaceAdvance = random.getUniform(0.15, 0.9);
  const colonOffset = random.getUniform(0.15, 0.27);
  const dotRadius = thickness * random.getUniform(0.45, 0.7);
  const minLitOpacity = random.getUniform(0.65 + unlitOpacity, 1);
  const polygons = createSegmentPolygons(random, width, thickness);
  const litSegments = new Map(
    Object.entries(SEGMENT_VARIANTS).map(([key, variants]) => [key, random.pickItem(variants)]),
  );

  function getSeparatorGlyph(character: string): Glyph {
    const x = (separatorAdvance - spacing) / 2;
    const dotYs = character === '.' ? [1 - dotRadius] : [0.5 - colonOffset, 0.5 + colonOffset];
    return {
      advance: separatorAdvance,
      inkLeft: x - dotRadius,
      inkRight: x + dotRadius,
      draw: context => dotYs.forEach(y => fillCircle(context, x, y, dotRadius)),
    };
  }

  function drawSegments(context: SKRSContext2D, segments: string): void {
    const opacity = context.globalAlpha;
    for (const [segment, polygon] of Object.entries(polygons)) {
      context.globalAlpha =
        opacity * (segments.includes(segment) ? random.getUniform(minLitOpacity, 1) : unlitOpacity);
      fillPolygon(context, polygon);
    }
  }

  return {
    slant: random.pickItem([0, random.getUniform(0.05, 0.22)]),
    getGlyph(character) {
      if (character === ' ') {
        return {advance: spaceAdvance, inkLeft: 0, inkRight: 0, draw: () => {}};
      }
      const segments = litSegments.get(character);
      if (!segments) {
        return getSeparatorGlyph(character);
      }
      return {
        advance: width + spacing,
        inkLeft: character === '1' ? width - thickness : 0,
        inkRight: width,
        draw: context => drawSegments(context, segments),
      };
    },
  };
}
