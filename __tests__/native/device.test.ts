import {installNativeModule, setPlatform} from './support/nativeModules';

const device = installNativeModule('NativeDevice', {
  getMonotonicMs: () => 9000.5,
  getUptimeOffsetMs: jest.fn(() => 5000),
  getBootId: () => 'boot-7',
  getUtcOffsetMs: jest.fn(),
  getRefreshPeriodMs: jest.fn(() => 10),
  overrideBrightness: jest.fn(),
  restoreBrightness: jest.fn(),
});
const keepAwake = installNativeModule('ReactNativeKCKeepAwake', {
  activate: jest.fn(),
  deactivate: jest.fn(),
});
const clocks = require('../../platform/native/clocks').createNativeClocks();
const {display} = require('../../platform/native/display');

test('the monotonic time and the boot ID come from the device', () => {
  expect([clocks.getMonotonicMs(), clocks.getBootId()]).toEqual([9000.5, 'boot-7']);
});

test('getUtcOffsetMs follows a change of time zone', () => {
  device.getUtcOffsetMs.mockReturnValueOnce(3_600_000).mockReturnValueOnce(-18_000_000);

  expect([clocks.getUtcOffsetMs(), clocks.getUtcOffsetMs()]).toEqual([3_600_000, -18_000_000]);
});

test.each([
  ['ios', 0],
  ['android', 20],
])('getFrameTimestampOffsetMs on %s is the time asleep plus %d ms', (platform, delayMs) => {
  setPlatform(platform);
  expect(clocks.getFrameTimestampOffsetMs()).toBe(5000 + delayMs);

  device.getUptimeOffsetMs.mockReturnValueOnce(65_000);
  expect(clocks.getFrameTimestampOffsetMs()).toBe(65_000 + delayMs);
});

test.each([
  [120, 66.67],
  [60, 66.67],
  [30, 133.33],
])('getDisplayLatencyMs at %d Hz is %d ms', (refreshRateHz, expectedMs) => {
  device.getRefreshPeriodMs.mockReturnValueOnce(1000 / refreshRateHz);

  expect(clocks.getDisplayLatencyMs()).toBeCloseTo(expectedMs);
});

test('setBrightnessOverride overrides for 0 and restores for null', () => {
  display.setBrightnessOverride(0);
  expect(device.overrideBrightness.mock.calls).toEqual([[0]]);
  expect(device.restoreBrightness).not.toHaveBeenCalled();

  display.setBrightnessOverride(null);
  expect(device.restoreBrightness).toHaveBeenCalledTimes(1);
});

test('setKeepAwake activates and deactivates the wake lock', () => {
  display.setKeepAwake(true);
  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();

  display.setKeepAwake(false);
  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
});
