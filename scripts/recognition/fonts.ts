import {GlobalFonts} from '@napi-rs/canvas';

export interface FontFamilies {
  sans: string[];
  monospace: string[];
  pixel: string[];
}

export const APP_FONT_FAMILY = 'Clapmark Timecode';
GlobalFonts.registerFromPath('assets/fonts/JetBrainsMono-Bold.ttf', APP_FONT_FAMILY);

export const TRAINING_FONTS: FontFamilies = {
  sans: [
    'B612',
    'Cabin',
    'Cantarell',
    'Carlito',
    'Comfortaa',
    'DejaVu Sans',
    'DejaVu Serif',
    'Go',
    'Inter',
    'Jura',
    'Karla',
    'Lato',
    'League Spartan',
    'Nimbus Roman',
    'Nimbus Sans',
    'Nimbus Sans Narrow',
    'Open Sans',
    'Open Sans Condensed',
    'OSP-DIN',
    'Play',
    'Quicksand',
    'Sora',
    'Universalis ADF Std',
    'URW Gothic',
  ],
  monospace: [
    APP_FONT_FAMILY,
    'Agave',
    'Anonymous Pro',
    'B612 Mono',
    'DejaVu Sans Mono',
    'Fantasque Sans Mono',
    'Go Mono',
    'Hack',
    'Hermit',
    'IBM 3270',
    'League Mono',
    'Monoid',
    'mononoki',
    'Nimbus Mono PS',
    'OCRA',
  ],
  pixel: [
    'DotGothic16',
    'ProggyTinyTT',
    'Px AmstradPC1512-2y',
    'Px IBM CGA',
    'Px IBM EGA8',
    'Px IBM MDA',
    'Px IBM VGA8',
    'Spleen 6x12',
    'Spleen 8x16',
    'Spleen 16x32',
  ],
};

/** No family here, nor any other cut of it, is in `TRAINING_FONTS`. */
export const EVALUATION_FONTS: FontFamilies = {
  sans: ['Clear Sans', 'Liberation Sans', 'Manrope', 'PT Sans', 'Roboto', 'Roboto Condensed'],
  monospace: ['Fira Code', 'Inconsolata', 'Liberation Mono', 'OCR B', 'Oxygen Mono', 'PT Mono'],
  pixel: ['Terminus (TTF)', 'Unifont'],
};
