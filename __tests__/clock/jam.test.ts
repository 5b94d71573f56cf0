import {FRAME_RATES} from '../../models';
import {estimateDrift, getManualOffsetMs, getRejamReason} from '../../services/clock';
import {
  convertMsToFrames,
  HOUR_MS,
  MINUTE_MS,
  parseTimecode,
  subtractFrames,
} from '../../services/timecode';
import {launchApp} from '../support/testDevice';

/** A master that reads `startText` now and runs `ratePpm` faster than the phone. */
function createMaster(
  {device, clock},
  {frameRate = '25', startText = '11:00:00:00', ratePpm = 0} = {},
) {
  const startMs = device.clocks.getMonotonicMs();
  const getPosition = () =>
    parseTimecode(startText, frameRate) +
    convertMsToFrames((device.clocks.getMonotonicMs() - startMs) * (1 + ratePpm / 1e6), frameRate);
  return {
    getErrorFrames: (follower = clock) =>
      subtractFrames(follower.getFramePosition(frameRate), getPosition(), frameRate),
    jamPhone: ({source = 'jammedLtc', uncertaintyMs = 1, latencyMs = 0} = {}) =>
      clock.applyJam({
        source,
        frameRate,
        uncertaintyMs,
        framePosition: getPosition(),
        monotonicMs: device.clocks.getMonotonicMs() + latencyMs,
      }),
  };
}

test.each(FRAME_RATES)(
  'a jam at %s holds across midnight, a time step and a restart',
  async frameRate => {
    const app = await launchApp();
    const master = createMaster(app, {frameRate, startText: '23:50:00:00'});
    await master.jamPhone();
    expect(Math.abs(app.clock.store.getState().sync.offsetMs)).toBeLessThanOrEqual(12 * HOUR_MS);
    app.device.clocks.stepUtc(700);
    app.device.clocks.advanceTime(30 * HOUR_MS);
    expect(master.getErrorFrames((await launchApp(app.device)).clock)).toBeCloseTo(0, 3);
  },
);

test('an offset edit keeps a jam a jam', async () => {
  const app = await launchApp();
  const master = createMaster(app);
  await master.jamPhone();
  await app.clock.setManualOffsetMs(80);
  const {sync} = app.clock.store.getState();
  expect([sync.source, sync.offsetMs, getManualOffsetMs(sync)]).toEqual([
    'jammedLtc',
    HOUR_MS + 80,
    80,
  ]);
  expect(master.getErrorFrames()).toBeCloseTo(2);
});

test.each([
  ['applies after 20 min by one method', 20, {}, 'corrected'],
  ['is not measured before 20 min', 19, {}, 'assumed'],
  ['is not measured across methods', 60, {source: 'jammedCamera'}, 'assumed'],
  ['is not applied below three times its uncertainty', 20, {uncertaintyMs: 20}, 'assumed'],
])('a rate correction %s', async (_, intervalMinutes, secondJam, expectedBasis) => {
  const app = await launchApp();
  const master = createMaster(app, {ratePpm: 30});
  await master.jamPhone();
  app.device.clocks.advanceTime(intervalMinutes * MINUTE_MS);
  await master.jamPhone(secondJam);
  app.device.clocks.advanceTime(HOUR_MS);
  expect(estimateDrift(app.clock.store.getState().sync, HOUR_MS).basis).toBe(expectedBasis);
  expect(master.getErrorFrames()).toBeCloseTo(expectedBasis === 'corrected' ? 0 : -2.7);
});

test('less precise jams with their own latency keep a measured rate', async () => {
  const app = await launchApp();
  const master = createMaster(app, {ratePpm: 20});
  const cameraJam = {source: 'jammedCamera', uncertaintyMs: 8, latencyMs: 30};
  for (const [intervalMs, jam] of [
    [0, {}],
    [HOUR_MS, {}],
    [30_000, cameraJam],
    [20 * MINUTE_MS, cameraJam],
  ]) {
    app.device.clocks.advanceTime(intervalMs);
    expect((await master.jamPhone(jam)).isRateMismatch).toBe(false);
  }
  expect(estimateDrift(app.clock.store.getState().sync, 0).basis).toBe('corrected');
});

test('a second jam reveals a 23.976 master in a 24 fps project', async () => {
  const app = await launchApp();
  const master = createMaster(app, {frameRate: '24', ratePpm: -999});
  await master.jamPhone({source: 'jammedCamera', uncertaintyMs: 4});
  app.device.clocks.advanceTime(10 * MINUTE_MS);
  expect(await master.jamPhone({source: 'jammedCamera', uncertaintyMs: 4})).toMatchObject({
    isRateMismatch: true,
  });
  expect(app.clock.store.getState().sync.measuredRate).toBeUndefined();
});

test('a re-jam is suggested at another rate, after 4 h and after a reboot', async () => {
  const app = await launchApp();
  const getReason = (frameRate, {clock} = app) => getRejamReason(clock.store.getState(), frameRate);
  await createMaster(app).jamPhone();
  await jest.advanceTimersByTimeAsync(4 * HOUR_MS - MINUTE_MS);
  expect([getReason('25'), getReason('24')]).toEqual([null, 'frameRate']);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(getReason('25')).toBe('age');
  app.device.clocks.rebootDevice(MINUTE_MS);
  expect(getReason('25', await launchApp(app.device))).toBe('reboot');
});
