// Maps the framing box to camera pixels. These functions also run in the camera worklet.
import type {Framing, LumaCrop, Size} from './camera';

/** Recognition gains nothing from a wider crop, and its cost grows with the pixel count. */
const MAX_CROP_WIDTH = 720;

/** In the upright image. `width` and `height` count output pixels, which are `step` pixels apart. */
interface CropRegion extends Size {
  left: number;
  top: number;
  step: number;
}

/** A luma plane as the sensor delivers it. */
export interface LumaPlane extends Size {
  bytes: Uint8Array;
  bytesPerRow: number;
  /** The clockwise rotation that makes the plane upright. */
  rotationDegrees: 0 | 90 | 180 | 270;
}

/**
 * `previewAspectRatio` is the preview stream's long side over its short side. It can differ from the
 * image's, in which case both streams span the sensor's long side and share its centre.
 */
export function computeCropRegion(
  image: Size,
  {view, box}: Framing,
  previewAspectRatio?: number,
): CropRegion {
  'worklet';
  const isPortrait = image.height > image.width;
  const previewWidth =
    previewAspectRatio && isPortrait ? image.height / previewAspectRatio : image.width;
  const previewHeight =
    previewAspectRatio && !isPortrait ? image.width / previewAspectRatio : image.height;
  const pixelsPerPoint = Math.min(previewWidth / view.width, previewHeight / view.height);
  const boxWidth = Math.min(image.width, Math.round(box.width * pixelsPerPoint));
  const boxHeight = Math.min(image.height, Math.round(box.height * pixelsPerPoint));
  const step = Math.ceil(boxWidth / MAX_CROP_WIDTH);
  return {
    left: (image.width - boxWidth) >> 1,
    top: (image.height - boxHeight) >> 1,
    width: Math.floor(boxWidth / step),
    height: Math.floor(boxHeight / step),
    step,
  };
}

/** Copies the pixels inside the framing box, rotated upright. */
export function cropLumaPlane(
  plane: LumaPlane,
  framing: Framing,
  previewAspectRatio?: number,
): LumaCrop {
  'worklet';
  const {bytes, bytesPerRow, rotationDegrees} = plane;
  const uprightSize =
    rotationDegrees % 180 === 0 ? plane : {width: plane.height, height: plane.width};
  const {left, top, width, height, step} = computeCropRegion(
    uprightSize,
    framing,
    previewAspectRatio,
  );
  const lastRowOffset = (plane.height - 1) * bytesPerRow;
  const lastColumnOffset = plane.width - 1;
  // The byte offset of the upright image's origin, and of one pixel to the right and one down.
  const [originOffset, xStride, yStride] = {
    0: [0, 1, bytesPerRow],
    90: [lastRowOffset, -bytesPerRow, 1],
    180: [lastRowOffset + lastColumnOffset, -1, -bytesPerRow],
    270: [lastColumnOffset, bytesPerRow, -1],
  }[rotationDegrees];
  const pixels = new Uint8Array(width * height);
  const pixelStride = xStride * step;
  for (let rowIndex = 0, pixelIndex = 0; rowIndex < height; rowIndex++) {
    let offset = originOffset + left * xStride + (top + rowIndex * step) * yStride;
    for (const endIndex = pixelIndex + width; pixelIndex < endIndex; offset += pixelStride) {
      pixels[pixelIndex++] = bytes[offset];
    }
  }
  return {pixels, width, height};
}
