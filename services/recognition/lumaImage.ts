/** An upright image with one byte of luma per pixel, in row-major order without padding. */
export interface LumaImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Level `n` has 1 / 2^n of the width and height of level 0. */
export type ImagePyramid = LumaImage[];

const MIN_LEVEL_WIDTH = 64;

export function assertValidImage({pixels, width, height}: LumaImage): void {
  if (!Number.isInteger(width) || !Number.isInteger(height) || width < 0 || height < 0) {
    throw new RangeError(
      `width and height must be non-negative integers, received ${width} and ${height}`,
    );
  }
  if (pixels.length !== width * height) {
    throw new RangeError(
      `pixels.length must equal width * height (${width} * ${height} = ${width * height}), received ${pixels.length}`,
    );
  }
}

/** Averages 2 x 2 pixels at intervals of `factor`, which skips pixels if it exceeds 2. */
export function downsampleImage(source: LumaImage, factor: number): LumaImage {
  const width = Math.floor((source.width - 2) / factor) + 1;
  const height = Math.floor((source.height - 2) / factor) + 1;
  const pixels = new Uint8Array(width * height);
  const sourceColumns = new Int32Array(width).map((_column, x) => x * factor);
  for (let y = 0; y < height; y++) {
    const upper = source.pixels.subarray(Math.floor(y * factor) * source.width);
    const lower = upper.subarray(source.width);
    const row = pixels.subarray(y * width);
    for (let x = 0; x < width; x++) {
      const left = sourceColumns[x];
      row[x] = (upper[left] + upper[left + 1] + lower[left] + lower[left + 1]) >> 2;
    }
  }
  return {pixels, width, height};
}

/** Equals `downsampleImage(source, 2)`. If the rows are word-aligned, it loads four pixels at once. */
function halveImage(source: LumaImage): LumaImage {
  const {buffer, byteOffset, length} = source.pixels;
  if (source.width % 4 !== 0 || byteOffset % 4 !== 0) {
    return downsampleImage(source, 2);
  }
  const words = new Int32Array(buffer, byteOffset, length / 4);
  const wordsPerRow = source.width / 4;
  const height = source.height >> 1;
  const pixelPairs = new Uint16Array(wordsPerRow * height);
  const mask = 0x00ff00ff;
  for (let index = 0, pairIndex = 0; pairIndex < pixelPairs.length; index += wordsPerRow) {
    for (const end = index + wordsPerRow; index < end; index++) {
      const upper = words[index];
      const lower = words[index + wordsPerRow];
      const sums = (upper & mask) + ((upper >> 8) & mask) + (lower & mask) + ((lower >> 8) & mask);
      const means = (sums >> 2) & mask;
      pixelPairs[pairIndex++] = means | (means >> 8);
    }
  }
  return {pixels: new Uint8Array(pixelPairs.buffer), width: source.width / 2, height};
}

export function createImagePyramid(image: LumaImage): ImagePyramid {
  const pyramid = [image];
  for (let level = image; level.width >= 2 * MIN_LEVEL_WIDTH && level.height >= 2;) {
    level = halveImage(level);
    pyramid.push(level);
  }
  return pyramid;
}
