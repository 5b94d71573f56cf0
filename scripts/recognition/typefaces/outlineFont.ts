import {createCanvas, GlobalFonts} from '@napi-rs/canvas';
import type {Random} from '../../../dev/random';
import {fillCircle, type Glyph, type Typeface} from './typeface';

const FONT_SIZE_PX = 100;
const measuringContext = createCanvas(1, 1).getContext('2d');
const glyphCache = new Map<string, Glyph>();

/** Returns an installed font as designed. `weight` is a CSS font weight. */
export function createFontTypeface(family: string, weight: number): Typeface {
  const font = `${weight} ${FONT_SIZE_PX}px "${family}"`;

  function measureGlyph(character: string): Glyph {
    measuringContext.font = font;
    const zero = measuringContext.measureText('0');
    const digitHeight = zero.actualBoundingBoxAscent + zero.actualBoundingBoxDescent;
    const metrics = measuringContext.measureText(character);
    return {
      advance: metrics.width / digitHeight,
      inkLeft: -metrics.actualBoundingBoxLeft / digitHeight,
      inkRight: metrics.actualBoundingBoxRight / digitHeight,
      draw(context) {
        context.save();
        context.scale(1 / digitHeight, 1 / digitHeight);
        context.font = font;
        context.fillText(character, 0, zero.actualBoundingBoxAscent);
        context.restore();
      },
    };
  }

  return {
    slant: 0,
    getGlyph(character) {
      const glyph = glyphCache.get(font + character) ?? measureGlyph(character);
      glyphCache.set(font + character, glyph);
      return glyph;
    },
  };
}

/** Throws if a family is missing, because the canvas would silently substitute another. */
export function assertFontsInstalled(families: string[]): void {
  const installedFamilies = new Set(GlobalFonts.families.map(({family}) => family));
  const missingFamilies = families.filter(family => !installedFamilies.has(family));
  if (missingFamilies.length > 0) {
    throw new Error(
      `font families are not installed: ${missingFamilies.join(', ')}; see docs/recognition.md`,
    );
  }
}

/** Adds a slash or a dot to the zero. */
export function addZeroMark(random: Random, typeface: Typeface): Typeface {
  const isSlashed = random.getUniform() < 0.65;
  const thickness = random.getUniform(0.06, 0.12);
  const rise = random.getUniform(0.12, 0.36);
  const zero = typeface.getGlyph('0');
  const centerX = (zero.inkLeft + zero.inkRight) / 2;
  const run = (zero.inkRight - zero.inkLeft) * 0.35;
  const markedZero: Glyph = {
    ...zero,
    draw(context) {
      zero.draw(context);
      if (isSlashed) {
        context.lineWidth = thickness;
        context.beginPath();
        context.moveTo(centerX - run, 0.5 + rise);
        context.lineTo(centerX + run, 0.5 - rise);
        context.stroke();
      } else {
        fillCircle(context, centerX, 0.5, thickness * 0.7);
      }
    },
  };
  return {
    ...typeface,
    getGlyph: character => (character === '0' ? markedZero : typeface.getGlyph(character)),
  };
}

/** Randomizes the width, weight, tracking and slant. */
export function distortTypeface(random: Random, typeface: Typeface): Typeface {
  const zeroAdvance = typeface.getGlyph('0').advance;
  const stretch = Math.max(random.getUniform(0.72, 1.2), 0.48 / zeroAdvance);
  const emboldening = random.getUniform() < 0.2 ? random.getUniform(0.01, 0.045) : 0;
  const tracking = random.getUniform(-0.05, random.pickItem([0.03, 0.1, 0.25]));
  return {
    slant: random.getUniform() < 0.12 ? random.getUniform(0.05, 0.22) : 0,
    getGlyph(character) {
      const glyph = typeface.getGlyph(character);
      return {
        advance: glyph.advance * stretch + tracking + emboldening,
        inkLeft: glyph.inkLeft * stretch,
        inkRight: glyph.inkRight * stretch,
        draw(context) {
          context.scale(stretch, 1);
          glyph.draw(context);
          if (emboldening > 0) {
            context.translate(emboldening, 0);
            glyph.draw(context);
          }
        },
      };
    },
  };
}
