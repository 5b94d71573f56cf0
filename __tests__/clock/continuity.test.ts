import {FRAME_RATES} from '../../models';
import {convertFramesToOffsetMs, getRenewalShiftFrames} from '../../services/clock';
import {HOUR_MS, MINUTE_MS} from '../../services/timecode';
import {launchApp, launchWithProject} from '../support/testDevice';

function readTimecode(app, frameRate = '25') {
  return app.clock.createTimestamp(frameRate).tcText;
}

function sleepFor(app, durationMs) {
  app.adapters.lifecycle.setForeground(false);
  app.device.clocks.advanceTime(durationMs);
  app.adapters.lifecycle.setForeground(true);
}

test.each(FRAME_RATES)('timecode at %s starts at the time of day', async frameRate => {
  expect(readTimecode(await launchApp(), frameRate)).toMatch(/^10:00:00.0[0-2]$/);
});

test('4 h at 23.976 advance timecode by 03:59:45:14', async () => {
  const app = await launchWithProject({startTime: '2027-01-07T00:00:00Z'});
  await jest.advanceTimersByTimeAsync(4 * HOUR_MS);
  expect(readTimecode(app, '23.976')).toBe('03:59:45:14');
  expect(app.clock.store.getState().hasPhoneTimeChanged).toBe(false);
});

test('timecode is continuous across midnight', async () => {
  const app = await launchWithProject({startTime: '2027-01-07T23:00:00Z'});
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect([readTimecode(app), readTimecode(app, '23.976')]).toEqual(['00:00:00:00', '23:59:56:09']);
  await jest.advanceTimersByTimeAsync(10_010);
  expect([readTimecode(app), readTimecode(app, '23.976')]).toEqual(['00:00:10:00', '00:00:06:09']);
});

test('timecode is continuous across sleep, a restart and a reboot', async () => {
  const app = await launchWithProject();
  sleepFor(app, 20 * MINUTE_MS);
  await jest.advanceTimersByTimeAsync(0);
  app.device.clocks.advanceTime(20 * MINUTE_MS);
  await launchApp(app.device);
  await jest.advanceTimersByTimeAsync(0);
  app.device.clocks.rebootDevice(20 * MINUTE_MS);
  expect(readTimecode(await launchApp(app.device), '23.976')).toBe('10:59:56:09');
});

test.each([
  ['a daylight-saving change', clocks => clocks.setUtcOffsetMs(HOUR_MS), '11:01:00:00'],
  ['a network-time step', clocks => clocks.stepUtc(-3000), '10:00:57:00'],
])('%s is reported and followed only on request', async (_, changeTime, expectedAfterReset) => {
  const {device} = await launchApp();
  changeTime(device.clocks);
  await jest.advanceTimersByTimeAsync(MINUTE_MS / 2);
  device.clocks.rebootDevice(MINUTE_MS / 2);
  const app = await launchApp(device);
  expect(readTimecode(app)).toBe('10:01:00:00');
  expect(app.clock.store.getState().hasPhoneTimeChanged).toBe(true);
  await app.clock.resetToPhoneClock();
  expect(readTimecode(app)).toBe(expectedAfterReset);
  expect(app.clock.store.getState().hasPhoneTimeChanged).toBe(false);
});

test('a step of up to 1 s is slewed out at 100 ppm and does not overshoot during sleep', async () => {
  const app = await launchApp();
  app.device.clocks.stepUtc(400);
  await jest.advanceTimersByTimeAsync(5000);
  expect(app.clock.getPhoneDifferenceFrames('25')).toBeCloseTo(-10);
  await jest.advanceTimersByTimeAsync(1_000_000);
  expect(app.clock.getPhoneDifferenceFrames('25')).toBeCloseTo(-7.5);
  sleepFor(app, 5 * HOUR_MS);
  expect(app.clock.getPhoneDifferenceFrames('25')).toBeCloseTo(0);
  expect(app.clock.store.getState()).toMatchObject({
    hasPhoneTimeChanged: false,
    discontinuityCount: 0,
  });
});

test('an offset of -1 frame at midnight reads 23:59:59:24', async () => {
  const app = await launchWithProject({startTime: '2027-01-07T00:00:00Z'});
  await app.clock.setManualOffsetMs(convertFramesToOffsetMs(-1, '25'));
  expect([readTimecode(app), app.clock.store.getState().sync.source]).toEqual([
    '23:59:59:24',
    'manual',
  ]);
  await app.clock.setManualOffsetMs(0);
  expect(app.clock.store.getState().sync.source).toBe('phone');
});

describe('anchor renewal', () => {
  test('follows 6 h of inactivity, keeps the offset, and reports only a shift', async () => {
    const app = await launchApp();
    await app.clock.setManualOffsetMs(HOUR_MS);
    sleepFor(app, 6 * HOUR_MS);
    const state = app.clock.store.getState();
    expect(readTimecode(app, '23.976')).toBe('17:00:00:00');
    expect([getRenewalShiftFrames(state, '23.976'), getRenewalShiftFrames(state, '25')]).toEqual([
      518, 0,
    ]);
  });

  test('waits 18 h after an anchor under which an entry was logged', async () => {
    const app = await launchWithProject();
    await app.log.logMarker(app.getProject().id, 'goodTake');
    sleepFor(app, 12 * HOUR_MS);
    expect(readTimecode(app, '29.97')).toBe('21:59:16:25');
    sleepFor(app, 6 * HOUR_MS);
    expect(readTimecode(app, '29.97')).toBe('04:00:00:00');
  });

  test('never happens in the foreground or while LTC is sent', async () => {
    const app = await launchApp();
    app.device.clocks.advanceTime(20 * HOUR_MS);
    sleepFor(app, MINUTE_MS);
    app.clock.setLtcActive(true);
    sleepFor(app, 20 * HOUR_MS);
    expect(app.clock.store.getState().discontinuityCount).toBe(0);
  });
});
