import type {SKRSContext2D} from '@napi-rs/canvas';

/** Lengths are in digit heights. A digit spans y = 0 (top) to y = 1 (baseline). */
export interface Glyph {
  advance: number;
  inkLeft: number;
  inkRight: number;
  draw(context: SKRSContext2D): void;
}

export interface Typeface {
  /** Horizontal shear; positive values are italic. */
  slant: number;
  getGlyph(character: string): Glyph;
}

export const SEPARATORS = ':;.';

export function fillCircle(context: SKRSContext2D, x: number, y: number, radius: number): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

export function fillPolygon(context: SKRSContext2D, vertices: number[][]): void {
  context.beginPath();
  vertices.forEach(([x, y]) => context.lineTo(x, y));
  context.fill();
}
