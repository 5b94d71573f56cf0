import type {ReceivedFrame} from './ltcFixture';

export function expectContinuousInPhase(
  frames: ReceivedFrame[],
  minFrameCount: number,
  toleranceMs = 2,
) {
  expect(frames.length).toBeGreaterThanOrEqual(minFrameCount);
  expect(frames.filter(frame => !frame.isContinuous)).toEqual([]);
  expect(Math.max(...frames.map(frame => Math.abs(frame.phaseErrorMs)))).toBeLessThan(toleranceMs);
}
