import {createCanvas} from '@napi-rs/canvas';
import type {Random} from '../../../dev/random';
import type {Typeface} from './typeface';

/** Returns a character's rows of lit dots. A digit fills every row. */
type BitmapFont = (character: string) => boolean[][];

/** Shape variants of each character, with one base-32 digit per row. */
const VARIANTS_5X7: Record<string, string> = {
  0: 'ehjlphe ehjlphe ehhhhhe ehhlhhe vhhhhhv 4ahhha4 ciiiiic vhjlphv',
  1: '4c4444e 4c4444e 4ck444v 4c44444 c44444v 26a2222',
  2: 'eh1248v eh1248v eh168gv eh1eggv v11vggv u11eggv',
  3: 'v2421he v2421he eh161he u11e11u v1261he v11f11v',
  4: '26aiv22 26aiv22 hhhv111 359hv11 iiiiv22 248iv22',
  5: 'vgu11he vgu11he vggu11u vggv11v vgmp1he vggu1he',
  6: '68guhhe 68guhhe ehguhhe egguhhe vggvhhv 248uhhe',
  7: 'v124888 v124888 v124444 vh12444 v1248gg v111111 v112444',
  8: 'ehhehhe ehhehhe ehhehhe vhhvhhv',
  9: 'ehhf12c ehhf12c ehhf1he ehhf11e vhhv11v ehhf248',
  ':': '0cc0cc0 0040400 0400040 0440440',
  ';': '0cc0c48 0040448',
  '.': '00000cc 0000004',
  ' ': '0000000',
};
const VARIANTS_3X5: Record<string, string> = {
  0: '75557',
  1: '26227 26222 62227 11111',
  2: '71747 61247',
  3: '71717 71317 61216',
  4: '55711',
  5: '74717 74616',
  6: '74757 34757',
  7: '71111 71222 71244',
  8: '75757',
  9: '75717 75711',
  ':': '02020',
  ';': '02024',
  '.': '00002',
  ' ': '00000',
};

/** Creates a character-display font of digits and separators, 5x7 or 3x5, regular or bold. */
export function createCharacterBitmapFont(random: Random): BitmapFont {
  const [variants, columnCount] =
    random.getUniform() < 0.88 ? [VARIANTS_5X7, 5] : [VARIANTS_3X5, 3];
  const isBold = columnCount === 5 && random.getUniform() < 0.2;
  const bitmaps = new Map(
    Object.entries(variants).map(([character, shapes]) => [
      character,
      [...random.pickItem(shapes.split(' '))].map(rowDigit => {
        const bits = parseInt(rowDigit, 32);
        const rowText = (isBold ? bits | (bits << 1) : bits).toString(2);
        return [...rowText.padStart(columnCount + Number(isBold), '0')].map(bit => bit === '1');
      }),
    ]),
  );
  return character => bitmaps.get(character)!;
}

const RASTER_SIZE_PX = 48;
const rasterContext = createCanvas(RASTER_SIZE_PX, RASTER_SIZE_PX).getContext('2d');

/** Thresholds `typeface` at a digit height of `rowCount` dots, as firmware font converters do. */
export function rasterizeTypeface(typeface: Typeface, rowCount: number): BitmapFont {
  return character => {
    const glyph = typeface.getGlyph(character);
    const inkWidth = character === ' ' ? 0.3 : glyph.inkRight - glyph.inkLeft;
    const columnCount = Math.max(1, Math.ceil(inkWidth * rowCount));
    rasterContext.reset();
    rasterContext.setTransform(rowCount, 0, 0, rowCount, -glyph.inkLeft * rowCount, 0);
    // Drawn twice, so that a stroke that straddles two dots still exceeds the threshold.
    glyph.draw(rasterContext);
    glyph.draw(rasterContext);
    const {data} = rasterContext.getImageData(0, 0, columnCount, rowCount);
    return Array.from({length: rowCount}, (_row, y) =>
      Array.from({length: columnCount}, (_dot, x) => data[(y * columnCount + x) * 4 + 3] > 128),
    );
  };
}

/** Draws `font` with round or square dots. `unlitOpacity` is that of the unlit dots. */
export function createDotMatrixTypeface(
  random: Random,
  font: BitmapFont,
  unlitOpacity: number,
): Typeface {
  const pitchY = 1 / font('0').length;
  const pitchX = pitchY * random.pickItem([1, random.getUniform(0.65, 1.15)]);
  const fillFactor = Math.min(1, random.getUniform(0.6, 1.15));
  const isRound = random.getUniform() < 0.4;
  const spacingDotCount = random.pickItem([1, 1, 1, 2]);
  const hasNarrowSeparators = random.getUniform() < 0.5;
  const [dotWidth, dotHeight] = [pitchX * fillFactor, pitchY * fillFactor];

  return {
    slant: 0,
    getGlyph(character) {
      let rows = font(character);
      const getLitColumns = (): number[] =>
        [...rows[0].keys()].filter(x => rows.some(row => row[x]));
      if (hasNarrowSeparators && /[:;.]/.test(character)) {
        const columns = getLitColumns();
        rows = rows.map(row => columns.map(x => row[x]));
      }
      const litColumns = getLitColumns();
      return {
        advance: (rows[0].length + spacingDotCount) * pitchX,
        inkLeft: (litColumns[0] ?? 0) * pitchX,
        inkRight: (litColumns.at(-1) ?? 0) * pitchX + dotWidth,
        draw(context) {
          for (const isLit of unlitOpacity > 0 ? [true, false] : [true]) {
            context.globalAlpha *= isLit ? 1 : unlitOpacity;
            context.beginPath();
            rows.forEach((row, y) =>
              row.forEach((isDotLit, x) => {
                if (isDotLit === isLit) {
                  const top = (y + 0.5) * pitchY - dotHeight / 2;
                  context.roundRect(
                    x * pitchX,
                    top,
                    dotWidth,
                    dotHeight,
                    isRound ? dotWidth / 2 : 0,
                  );
                }
              }),
            );
            context.fill();
          }
        },
      };
    },
  };
}
