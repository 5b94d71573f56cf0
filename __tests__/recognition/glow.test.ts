import {suppressGlow} from '../../services/recognition/glow';
import {OUTSIDE_IMAGE} from '../../services/recognition/strip';

describe('suppressGlow', () => {
  test('increases the contrast between a stroke and a nearly filled counter', () => {
    const [outside, background, stroke, counter] = suppressGlow(
      Uint8Array.of(OUTSIDE_IMAGE, 10, 250, 220, 250, 10, 10),
    );
    expect([outside, background, stroke]).toEqual([OUTSIDE_IMAGE, 1, 255]);
    expect(stroke - counter).toBeGreaterThan(3 * (250 - 220));
  });

  test.each([
    ['thin strokes', [10, 10, 10, 250, 10, 60, 10, 10]],
    ['constant luma', [90, 90, OUTSIDE_IMAGE]],
    ['no pixel inside the image', [OUTSIDE_IMAGE, OUTSIDE_IMAGE]],
  ])('preserves a strip with %s', (_description, lumas) => {
    expect([...suppressGlow(Uint8Array.from(lumas))]).toEqual(lumas);
  });
});
