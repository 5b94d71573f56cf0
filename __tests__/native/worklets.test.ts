// A browser calls a worklet directly. A phone rebuilds it in another runtime, from its source text
// and the values that it captured when it was defined.
import {runInNewContext} from 'node:vm';
import {FRAME_RATES} from '../../models';
import {cropLumaPlane} from '../../platform/cameraCrop';
import {computeFramePosition} from '../../services/clock';
import {formatTimecode} from '../../services/timecode';

function rebuildWorklet(worklet) {
  if (!worklet.__workletHash) {
    throw new Error(`${worklet.name} must have the 'worklet' directive`);
  }
  const closure = worklet.__closure?.map(value =>
    typeof value === 'function' ? rebuildWorklet(value) : value,
  );
  return runInNewContext(`(${worklet.__initData.code})`).bind({__closure: closure});
}

test.each(FRAME_RATES)('the running timecode at %s is the same in a worklet runtime', frameRate => {
  const snapshot = {anchorTimeMs: 4e7, monotonicMs: 5, elapsedMs: 9, slewMs: 20, correctionPpm: 3};
  const framePosition = computeFramePosition(snapshot, 7e6, frameRate);
  const frameIndex = Math.floor(framePosition);

  expect(rebuildWorklet(computeFramePosition)(snapshot, 7e6, frameRate)).toBe(framePosition);
  expect(rebuildWorklet(formatTimecode)(frameIndex, frameRate)).toBe(
    formatTimecode(frameIndex, frameRate),
  );
});

test('cropLumaPlane returns the same pixels in a worklet runtime', () => {
  const bytes = new Uint8Array(64 * 36).map((_, index) => index % 251);
  const plane = {bytes, width: 60, height: 36, bytesPerRow: 64, rotationDegrees: 90};
  const framing = {view: {width: 36, height: 60}, box: {width: 30, height: 10}};

  const {pixels} = rebuildWorklet(cropLumaPlane)(plane, framing);

  expect(pixels).toHaveLength(300);
  expect([...pixels]).toEqual([...cropLumaPlane(plane, framing).pixels]);
});
