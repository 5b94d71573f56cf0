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

export function createImagePyramid(image: LumaImage): ImagePyramid {
  const pyramid = [image];
  for (let level = image; level.width >= 2 * MIN_LEVEL_WIDTH && level.height >= 2;) {
    level = downsampleImage(level, 2);
    pyramid.push(level);
  }
  return pyramid;
}
