import {computeCropRegion, cropLumaPlane} from '../../platform/cameraCrop';

const FRAMING = {view: {width: 360, height: 300}, box: {width: 320, height: 100}};
const PORTRAIT = {width: 720, height: 1280};
const LANDSCAPE = {width: 1280, height: 720};
const PADDING_BYTE = 255;

test.each([
  ['a portrait image', PORTRAIT, undefined, {left: 40, top: 540, width: 640, height: 200, step: 1}],
  ['a landscape image', LANDSCAPE, 16 / 9, {left: 256, top: 240, width: 384, height: 120, step: 2}],
  [
    'a preview narrower than the image',
    {width: 960, height: 1280},
    16 / 9,
    {left: 160, top: 540, width: 640, height: 200, step: 1},
  ],
  [
    'a preview wider than the image',
    PORTRAIT,
    4 / 3,
    {left: 0, top: 506, width: 720, height: 267, step: 1},
  ],
  [
    'a preview taller than the image',
    LANDSCAPE,
    4 / 3,
    {left: 128, top: 200, width: 512, height: 160, step: 2},
  ],
])('computeCropRegion maps the framing box for %s', (_, image, previewAspectRatio, expected) => {
  expect(computeCropRegion(image, FRAMING, previewAspectRatio)).toEqual(expected);
});

/** Builds a plane from rows of characters, with three bytes of row padding. */
function createPlane(rows, rotationDegrees) {
  const bytes = rows.flatMap(row => [...Buffer.from(row), ...Array(3).fill(PADDING_BYTE)]);
  const width = rows[0].length;
  return {
    bytes: Uint8Array.from(bytes),
    bytesPerRow: width + 3,
    width,
    height: rows.length,
    rotationDegrees,
  };
}

test.each([
  [0, ['.....', '.abc.', '.def.', '.....']],
  [90, ['....', '.cf.', '.be.', '.ad.', '....']],
  [180, ['.....', '.fed.', '.cba.', '.....']],
  [270, ['....', '.da.', '.eb.', '.fc.', '....']],
])('cropLumaPlane turns a plane %d° clockwise and skips row padding', (rotationDegrees, rows) => {
  const framing = {view: {width: 50, height: 30}, box: {width: 30, height: 20}};
  const {pixels, width, height} = cropLumaPlane(createPlane(rows, rotationDegrees), framing);
  expect([Buffer.from(pixels).toString(), width, height]).toEqual(['abcdef', 3, 2]);
});

test('cropLumaPlane subsamples a wide box without moving its content', () => {
  const bytes = new Uint8Array(1280 * 720);
  bytes[(240 + 2 * 119) * 1280 + 256 + 2 * 383] = 200;
  const crop = cropLumaPlane({...LANDSCAPE, bytes, bytesPerRow: 1280, rotationDegrees: 0}, FRAMING);
  expect(crop.pixels.indexOf(200)).toBe(384 * 120 - 1);
});
