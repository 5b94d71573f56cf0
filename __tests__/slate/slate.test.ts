import {createFullDiskInterceptor} from '../../dev/fakes/writeFaults';
import {FRAME_RATES} from '../../models';
import {getSlateFace} from '../../services/slate';
import {convertFramesToMs} from '../../services/timecode';
import {launchWithProject} from '../support/testDevice';

async function openSlate(frameRate = '25') {
  const app = await launchWithProject({frameRate});
  await jest.advanceTimersByTimeAsync(7);
  return {
    ...app,
    beepSpy: jest.spyOn(app.audio, 'scheduleBeep').mockImplementation(),
    tapSlate: () => {
      void app.slate.triggerClap(app.getProject());
    },
    getFace: () => getSlateFace(app.slate.store.getState(), app.getProject()),
  };
}

test.each(FRAME_RATES)(
  'the flash, the beep and the entry share the first reachable frame at %s',
  async frameRate => {
    const {slate, clock, audio, beepSpy, tapSlate} = await openSlate(frameRate);
    jest.spyOn(audio, 'getBeepLeadMs').mockReturnValue(130);
    const earliestMs = clock.getMonotonicMs() + 130;
    tapSlate();
    await jest.advanceTimersByTimeAsync(0);
    const [{flashStartMs, flashEndMs, entry}] = slate.store.getState().claps;
    expect(entry.tcFrames).toBe(Math.ceil(clock.getFramePosition(frameRate, earliestMs)));
    expect(clock.getFramePosition(frameRate, flashStartMs)).toBeCloseTo(entry.tcFrames, 4);
    expect(clock.getFramePosition(frameRate, flashEndMs)).toBeCloseTo(entry.tcFrames + 2, 4);
    expect(beepSpy.mock.calls).toEqual([[flashStartMs, convertFramesToMs(2, frameRate)]]);
  },
);

test('the slate keeps the number until the flash, holds it for 1.5 s, then shows the next', async () => {
  const {tapSlate, getFace, slate, clock} = await openSlate();
  tapSlate();
  await jest.advanceTimersByTimeAsync(1);
  expect(getFace()).toMatchObject({clapNumber: 1, heldEntry: null});
  await jest.advanceTimersByTimeAsync(
    slate.store.getState().claps[0].flashEndMs - clock.getMonotonicMs() + 1490,
  );
  expect(getFace()).toMatchObject({clapNumber: 1, heldEntry: {clapNumber: 1}});
  await jest.advanceTimersByTimeAsync(20);
  expect(getFace()).toMatchObject({clapNumber: 2, heldEntry: null});
});

test.each([
  ['25', 9],
  ['24', 8],
])(
  '50 rapid taps at %s give claps 1 to 50, %d frames apart',
  async (frameRate, expectedInterval) => {
    const {tapSlate, log, getProject, beepSpy} = await openSlate(frameRate);
    Array.from({length: 50}, tapSlate);
    await jest.advanceTimersByTimeAsync(0);
    const entries = await log.readEntries(getProject().id);
    expect(entries.map(entry => [entry.clapNumber, entry.tcFrames - entries[0].tcFrames])).toEqual(
      Array.from({length: 50}, (_, index) => [index + 1, index * expectedInterval]),
    );
    expect(beepSpy).toHaveBeenCalledTimes(50);
  },
);

test('tail slate and MOS are recorded, last through the hold, and then reset', async () => {
  const {slate, tapSlate, getFace, beepSpy} = await openSlate();
  slate.setOptions({isTailSlate: true, isMos: true});
  tapSlate();
  await jest.advanceTimersByTimeAsync(1000);
  expect(getFace()).toMatchObject({isTailSlate: true, heldEntry: {isTailSlate: true, isMos: true}});
  expect(beepSpy).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  expect(getFace()).toMatchObject({isTailSlate: false, isMos: false});
});

test('a failed write is never held, and a retry keeps its timecode, scene and take', async () => {
  const {slate, tapSlate, getFace, device, log, projects, getProject} = await openSlate();
  let isDiskFull = true;
  device.interceptMutation = createFullDiskInterceptor(() => isDiskFull);
  const heldEntries = new Set();
  slate.store.subscribe(() => heldEntries.add(getFace().heldEntry));
  tapSlate();
  await jest.advanceTimersByTimeAsync(3000);
  expect([...heldEntries]).toEqual([null]);
  const [{timestamp}] = slate.store.getState().failedClaps;
  isDiskFull = false;
  await projects.setScene(getProject().id, '14');
  await slate.retryFailedClaps();
  expect(log.store.getState().latestEntry).toMatchObject({...timestamp, clapNumber: 1, scene: '1'});
  expect(slate.store.getState().failedClaps).toEqual([]);
});
