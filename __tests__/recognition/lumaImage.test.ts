import {createRandom} from '../../dev/random';
import {createImagePyramid, downsampleImage} from '../../services/recognition/lumaImage';

test.each([
  [640, 200, 0],
  [132, 7, 8],
  [132, 8, 1],
  [130, 8, 0],
  [333, 217, 0],
])('createImagePyramid halves a %i x %i image at byteOffset %i', (width, height, byteOffset) => {
  const random = createRandom(1);
  const pixels = new Uint8Array(byteOffset + width * height)
    .map(() => random.pickItem([255, random.getInteger(0, 255)]))
    .subarray(byteOffset);
  const image = {pixels, width, height};
  expect(createImagePyramid(image)[1]).toEqual(downsampleImage(image, 2));
});
