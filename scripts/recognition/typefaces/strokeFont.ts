import type {SKRSContext2D} from '@napi-rs/canvas';
import type {Random} from '../../../dev/random';
import type {Typeface} from './typeface';

/**
 * Skeleton variants on a 9 x 9 grid. A vertex is its x and y digits, followed by `r` if the corner
 * is rounded. A comma starts another stroke.
 */
const SKELETON_VARIANTS: Record<string, string[]> = {
  0: ['40 80r 88r 08r 00r 40', '40 80r 88r 08r 00r 40', '40 80r 88r 08r 00r 40,17 71'],
  1: [
    '40 48',
    '12 50 58',
    '20 50 58',
    '21 40 48',
    '21 40 48,28 68',
    '12 40 48,08 88',
    '10 40 48,08 88',
  ],
  2: [
    '02 00r 80r 84r 04r 08 88',
    '00 80r 84r 04r 08 88',
    '03 00r 80r 84r 05r 08 88',
    '02 00r 80r 83r 07 08 88',
  ],
  3: [
    '00 80r 84r 34,34 84r 88r 08',
    '02 00r 80r 84r 34,34 84r 88r 08r 06',
    '00 80 33 83r 88r 08r 06',
    '00 80r 88r 08,24 84',
    '01 00r 80r 84r 24,24 84r 88r 08r 07',
  ],
  4: ['68 60 50 05 06 86', '00 05r 85,80 88', '30 06 86,63 68', '00 05 85,61 68'],
  5: [
    '80 00 04 84r 88r 08',
    '80 00 04 22 82r 88r 08r 06',
    '80 00 03 83r 88r 08r 06',
    '70 10 04 33 83r 88r 08r 07',
  ],
  6: ['70 00r 08r 88r 84r 04', '82 80r 00r 08r 88r 84r 04', '60 03r 08r 88r 83r 23'],
  7: ['00 80 38', '02 00 80 81 28', '00 80 82 45 48', '00 80r 88', '00 80 34r 38'],
  8: ['44 04r 00r 80r 84r 44 04r 08r 88r 84r 44', '44 14r 10r 70r 74r 44 04r 08r 88r 84r 44'],
  9: ['18 88r 80r 00r 04r 84', '06 08r 88r 80r 00r 04r 84', '28 85r 80r 00r 05r 65'],
};
const SEPARATOR_DOT_YS: Record<string, number[]> = {
  ':': [0.3, 0.8],
  ';': [0.3, 0.85, 0.97],
  '.': [0.93],
  ' ': [],
};

/** Moves the middle of [0, 1] by `shift` and keeps its ends. */
function warpCoordinate(value: number, shift: number): number {
  return value + 4 * shift * value * (1 - value);
}

/** Creates the squared, constant-width digits that camera overlays and instruments use. */
export function createStrokeTypeface(random: Random): Typeface {
  const width = random.getUniform(0.4, 0.9);
  const thickness = random.getUniform(0.05, Math.min(0.21, width * 0.3));
  const cornerRadius = random.getUniform(0.03, 0.35);
  const isChamfered = cornerRadius < 0.16 && random.getUniform() < 0.4;
  const spacing = random.getUniform(0.05, 0.25);
  const separatorWidth = random.getUniform(thickness, width);
  const skeletons = new Map(
    Object.entries(SKELETON_VARIANTS).map(([key, variants]) => [key, random.pickItem(variants)]),
  );
  const [warpX, warpY] = [random.getUniform(-0.08, 0.08), random.getUniform(-0.07, 0.06)];
  const oneWidth = width * random.pickItem([1, random.getUniform(0.55, 0.9)]);

  function traceStroke(context: SKRSContext2D, stroke: string, glyphWidth: number): void {
    const vertices = stroke.split(' ').map(([x, y, roundingFlag]) => ({
      x: thickness / 2 + warpCoordinate(Number(x) / 8, warpX) * (glyphWidth - thickness),
      y: thickness / 2 + warpCoordinate(Number(y) / 8, warpY) * (1 - thickness),
      isRounded: roundingFlag !== undefined,
    }));
    context.moveTo(vertices[0].x, vertices[0].y);
    vertices.forEach(({x, y, isRounded}, index) => {
      if (!isRounded) {
        context.lineTo(x, y);
        return;
      }
      const [entry, exit] = [vertices[index - 1], vertices[index + 1]].map(neighbor => {
        const fraction = Math.min(0.5, cornerRadius / Math.hypot(neighbor.x - x, neighbor.y - y));
        return {x: x + (neighbor.x - x) * fraction, y: y + (neighbor.y - y) * fraction};
      });
      context.lineTo(entry.x, entry.y);
      if (isChamfered) {
        context.lineTo(exit.x, exit.y);
      } else {
        context.quadraticCurveTo(x, y, exit.x, exit.y);
      }
    });
  }

  return {
    slant: random.getUniform() < 0.15 ? random.getUniform(0.05, 0.2) : 0,
    getGlyph(character) {
      const skeleton = skeletons.get(character);
      if (!skeleton) {
        const inkLeft = (separatorWidth - thickness) / 2;
        return {
          advance: separatorWidth + spacing,
          inkLeft,
          inkRight: inkLeft + thickness,
          draw: context =>
            SEPARATOR_DOT_YS[character].forEach(y =>
              context.fillRect(inkLeft, y - thickness / 2, thickness, thickness),
            ),
        };
      }
      const glyphWidth = character === '1' ? oneWidth : width;
      return {
        advance: glyphWidth + spacing,
        inkLeft: 0,
        inkRight: glyphWidth,
        draw(context) {
          context.lineWidth = thickness;
          context.lineCap = 'square';
          context.miterLimit = 1.5;
          context.beginPath();
          skeleton.split(',').forEach(stroke => traceStroke(context, stroke, glyphWidth));
          context.stroke();
        },
      };
    },
  };
}
