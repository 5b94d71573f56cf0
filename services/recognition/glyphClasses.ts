/** The network's classes. Indices 0 to 9 are the digits. */
export const SEPARATOR_CLASS = 10;
/** A letter, a symbol, or a digit that the image border cuts. */
export const OTHER_CLASS = 11;
/** No glyph is centred at this step. */
export const BLANK_CLASS = 12;
export const CLASS_COUNT = 13;

/** The network classifies the strip in steps of this many columns. */
export const COLUMNS_PER_STEP = 2;
