import {launchApp} from '../support/testDevice';

test('brightness is restored in the background and on release', async () => {
  const {display, device, adapters} = await launchApp();
  const releaseBrightness = display.overrideBrightness(1);
  const steps = [
    () => adapters.lifecycle.setForeground(false),
    () => adapters.lifecycle.setForeground(true),
    releaseBrightness,
  ];
  const brightnesses = steps.map(runStep => {
    runStep();
    return device.display.brightness;
  });
  expect(brightnesses).toEqual([null, 1, null]);
});

test('the screen stays awake until the last wake lock is released', async () => {
  const {display, device} = await launchApp();
  const [releaseFirst, releaseSecond] = [display.acquireWakeLock(), display.acquireWakeLock()];
  releaseFirst();
  releaseFirst();
  expect(device.display.isKeptAwake).toBe(true);
  releaseSecond();
  expect(device.display.isKeptAwake).toBe(false);
});
