import {createAudioFixture, NOTIFICATION} from './support/audioFixture';
import {captureOutput} from './support/outputCapture';

beforeEach(() => jest.useFakeTimers());

async function openSlateOutput(characteristics = {}) {
  const fixture = await createAudioFixture(characteristics);
  const releaseOutput = fixture.audio.acquireOutput();
  await fixture.device.advanceTime(1000);
  return {
    ...fixture,
    releaseOutput,
    capture: captureOutput(fixture.device),
    getEarliestBeepMs: () => fixture.clocks.getMonotonicMs() + fixture.audio.getBeepLeadMs(),
  };
}

test('a 1 kHz beep leaves the device at the scheduled instant', async () => {
  const {audio, device, capture, getEarliestBeepMs} = await openSlateOutput({outputLatencyMs: 60});
  const beepMs = getEarliestBeepMs();
  audio.scheduleBeep(beepMs, 80);
  await device.advanceTime(500);

  expect(capture.getOnsetMs('left')).toBeCloseTo(beepMs, 1);
  const peak = capture.getPeak('right');
  expect(capture.getNonZeroSamples('right').filter(sample => sample === peak)).toHaveLength(80);
});

test.each([
  ['wired', 30, 0.126],
  ['speaker', 0, 0.9],
])('on the %s route a 30 ms trim advances the beep by %d ms', async (kind, advanceMs, peak) => {
  const {audio, device, settings, capture, getEarliestBeepMs} = await openSlateOutput();
  device.setRoute(kind);
  await settings.updateSettings({ltcLatencyTrimMs: 30});
  await device.advanceTime(1000);
  const beepMs = getEarliestBeepMs();
  audio.scheduleBeep(beepMs, 80);
  await device.advanceTime(500);

  expect(capture.getOnsetMs('left')).toBeCloseTo(beepMs - advanceMs, 1);
  expect(capture.getPeak('left')).toBeCloseTo(peak, 3);
});

test.each([0, 100, 550])(
  'a beep scheduled while the output takes %d ms to open leaves at its instant',
  async openingMs => {
    const {audio, device, clocks} = await createAudioFixture({jitterMs: 5});
    const {openOutput} = device;
    device.openOutput = () =>
      new Promise(resolve => setTimeout(resolve, openingMs)).then(openOutput);
    const capture = captureOutput(device);
    audio.acquireOutput();
    const beepMs = clocks.getMonotonicMs() + audio.getBeepLeadMs();
    audio.scheduleBeep(beepMs, 80);
    for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 5) {
      await device.advanceTime(5);
      jest.advanceTimersByTime(5);
    }

    expect(Math.abs(capture.getOnsetMs('left') - beepMs)).toBeLessThan(5);
    expect(audio.getBeepLeadMs()).toBeLessThan(50);
  },
);

test('an output that never opens delays claps for less than a second', async () => {
  const {audio, device} = await createAudioFixture();
  device.openOutput = () => new Promise(() => {});
  audio.acquireOutput();
  expect(audio.getBeepLeadMs()).toBeLessThan(1000);
  await device.advanceTime(1000);
  expect(audio.getBeepLeadMs()).toBeLessThan(50);
});

test('a beep whose instant has passed is silent', async () => {
  const {audio, device, capture, getEarliestBeepMs} = await openSlateOutput();
  audio.scheduleBeep(getEarliestBeepMs() - 100, 80);
  await device.advanceTime(500);
  expect(capture.getPeak('left')).toBe(0);
});

test('scheduleBeep does not throw when the output failed or the duration is invalid', async () => {
  const {audio, device, getEarliestBeepMs} = await openSlateOutput();
  expect(() => audio.scheduleBeep(getEarliestBeepMs(), -80)).not.toThrow();
  device.setFailing(true);
  device.setRoute('speaker');
  await device.advanceTime(100);
  expect(audio.store.getState().outputStatus).toBe('failed');
  expect(() => audio.scheduleBeep(getEarliestBeepMs(), 80)).not.toThrow();
});

test('in the background the output stays open for LTC only', async () => {
  const {audio, device, lifecycle} = await openSlateOutput();
  async function isOutputOpenIn(isForeground) {
    lifecycle.setForeground(isForeground);
    await device.advanceTime(100);
    return device.getStatus().isOutputOpen;
  }
  expect(await isOutputOpenIn(false)).toBe(false);
  expect(await isOutputOpenIn(true)).toBe(true);
  audio.reserveLtc(NOTIFICATION);
  expect(await isOutputOpenIn(false)).toBe(true);
});

test('the output closes when its last holder releases it', async () => {
  const {audio, device, releaseOutput} = await openSlateOutput();
  const releaseSecondOutput = audio.acquireOutput();
  releaseOutput();
  releaseOutput();
  await device.advanceTime(100);
  expect(device.getStatus()).toMatchObject({isOutputOpen: true, sessionMode: 'playback'});
  releaseSecondOutput();
  await device.advanceTime(100);
  expect(device.getStatus()).toMatchObject({isOutputOpen: false, sessionMode: 'inactive'});
});

test.each([
  ['speaker', false, 'both', 'speaker'],
  ['bluetooth', false, 'left', 'wireless'],
  ['usb', false, 'left', 'cable'],
  ['usb', true, 'left', 'none'],
  ['wired', false, 'both', 'none'],
])(
  'beepRoute on %s (isMono %s) with LTC on %s is %s',
  async (kind, isMono, ltcChannel, expectedRoute) => {
    const {audio, device, settings} = await createAudioFixture();
    audio.reserveLtc(NOTIFICATION);
    device.setRoute(kind, isMono);
    await settings.updateSettings({ltcChannel});
    expect(audio.store.getState().beepRoute).toBe(expectedRoute);
  },
);
