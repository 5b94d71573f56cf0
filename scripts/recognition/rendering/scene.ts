import type {Glyph, Typeface} from '../typefaces/typeface';

/** Display coordinates are in digit heights, with the origin at the main text's top left. */
export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PositionedGlyph {
  character: string;
  glyph: Glyph;
  slant: number;
  left: number;
  top: number;
  height: number;
  opacity: number;
}

/** A flat display and its surroundings. Luma values are in [0, 255]. */
export interface Scene {
  mainGlyphs: PositionedGlyph[];
  /** Labels on the main text's line. */
  sideGlyphs: PositionedGlyph[];
  /** Labels on other lines, and the residue of the previous frame's digit. */
  strayGlyphs: PositionedGlyph[];
  /** Painted in order, under the glyphs. */
  panels: (Rectangle & {luma: number})[];
  backgroundLuma: number;
  inkLuma: number;
}

export function layOutText(
  text: string,
  typeface: Typeface,
  {left = 0, top = 0, height = 1, opacity = 1} = {},
): PositionedGlyph[] {
  let nextLeft = left;
  return [...text].map(character => {
    const glyph = typeface.getGlyph(character);
    const glyphLeft = nextLeft;
    nextLeft += glyph.advance * height;
    return {character, glyph, slant: typeface.slant, left: glyphLeft, top, height, opacity};
  });
}

/** Returns the horizontal extent of the ink, slant included. */
export function getInkExtent(glyphs: PositionedGlyph[]): {left: number; right: number} {
  const [first, last] = [glyphs[0], glyphs[glyphs.length - 1]];
  return {
    left: first.left + (Math.min(first.glyph.inkLeft, 0.1) - first.slant / 2) * first.height,
    right: last.left + (last.glyph.inkRight + last.slant / 2) * last.height,
  };
}

export function createPlainScene(
  mainGlyphs: PositionedGlyph[],
  inkLuma: number,
  backgroundLuma: number,
): Scene {
  return {mainGlyphs, sideGlyphs: [], strayGlyphs: [], panels: [], backgroundLuma, inkLuma};
}
