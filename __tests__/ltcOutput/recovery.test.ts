import {NOTIFICATION} from '../audio/support/audioFixture';
import {captureOutput} from '../audio/support/outputCapture';
import {expectContinuousInPhase} from './support/assertions';
import {createLtcFixture} from './support/ltcFixture';

beforeEach(() => jest.useFakeTimers());

async function createRunningFixture(characteristics = {}) {
  const fixture = await createLtcFixture({clockErrorPpm: 100, jitterMs: 2, ...characteristics});
  await fixture.startOutput();
  return fixture;
}

async function expectRecovery({device, collectFrames, getStatus}, timeoutMs = 500) {
  await device.advanceTime(timeoutMs);
  const frames = collectFrames();
  await device.advanceTime(4000);
  expectContinuousInPhase(frames, 97);
  expect(getStatus()).toBe('running');
}

async function expectSilence({device}) {
  const capture = captureOutput(device);
  await device.advanceTime(3000);
  expect([capture.getPeak('left'), capture.getPeak('right')]).toEqual([0, 0]);
}

test('a JS thread that is blocked for 1.5 s causes no gap', async () => {
  const {device, collectFrames} = await createRunningFixture();
  const frames = collectFrames();
  device.blockCallbacks(1500);
  await device.advanceTime(6000);
  expectContinuousInPhase(frames, 147);
});

test('after an underrun the signal resumes in phase, with no late frame', async () => {
  const fixture = await createRunningFixture();
  const frames = fixture.collectFrames();
  fixture.device.blockCallbacks(3000);
  await expectRecovery(fixture, 3200);
  expect(frames.filter(frame => Math.abs(frame.phaseErrorMs) > 2)).toEqual([]);
});

test('an unreported engine stall of 300 ms is resynchronized within 3 s', async () => {
  const fixture = await createRunningFixture();
  fixture.device.stallEngine(300);
  await expectRecovery(fixture, 3000);
});

test('an unreported engine stall of 10 ms is steered out without a discontinuity', async () => {
  const fixture = await createRunningFixture();
  const frames = fixture.collectFrames();
  fixture.device.stallEngine(10);
  await expectRecovery(fixture, 45_000);
  expectContinuousInPhase(frames, 1200, 12);
});

test.each(['speaker', 'bluetooth', 'other'])(
  'a change to the %s route silences LTC at once, and the cable resumes it',
  async kind => {
    const fixture = await createRunningFixture();
    fixture.device.setRoute(kind);
    expect(fixture.getStatus()).toBe('noCable');
    await expectSilence(fixture);
    fixture.device.setRoute('usb');
    await expectRecovery(fixture);
  },
);

test('a start without a cable waits for one', async () => {
  const fixture = await createLtcFixture();
  fixture.device.setRoute('speaker');
  await fixture.startOutput(0);
  await expectSilence(fixture);
  expect(fixture.getStatus()).toBe('noCable');
  fixture.device.setRoute('wired');
  await expectRecovery(fixture);
});

test('a loose plug recovers whichever step of reopening it interrupts', async () => {
  const fixture = await createRunningFixture();
  for (let microtaskCount = 0; microtaskCount < 30; microtaskCount++) {
    fixture.device.setRoute('speaker');
    for (let index = 0; index < microtaskCount; index++) {
      await Promise.resolve();
    }
    fixture.device.setRoute('wired');
    await expectRecovery(fixture);
  }
});

test('an interruption pauses the signal, and its end resumes it', async () => {
  const fixture = await createRunningFixture();
  fixture.device.setInterrupted(true);
  await expectSilence(fixture);
  expect(fixture.getStatus()).toBe('interrupted');
  fixture.ltcOutput.resumeOutput();
  await expectSilence(fixture);
  expect(fixture.getStatus()).toBe('interrupted');
  expect(fixture.device.getStatus().sessionMode).toBe('playback');
  fixture.device.setInterrupted(false);
  await expectRecovery(fixture);
});

test.each([
  ['resumeOutput', ({ltcOutput}) => ltcOutput.resumeOutput()],
  ['a route change', ({device}) => device.setRoute('usb')],
  ['the foreground', ({lifecycle}) => [false, true].forEach(lifecycle.setForeground)],
])('a failed output is reported, and retried by %s', async (_, triggerRetry) => {
  const fixture = await createLtcFixture();
  fixture.device.setFailing(true);
  await fixture.startOutput();
  expect(fixture.getStatus()).toBe('failed');
  fixture.device.setFailing(false);
  triggerRetry(fixture);
  await expectRecovery(fixture);
});

test('an exception in a refill is reported as failed, and resumeOutput recovers', async () => {
  const fixture = await createRunningFixture();
  jest.spyOn(fixture.clock, 'getFramePosition').mockImplementationOnce(() => NaN);
  await fixture.device.advanceTime(500);
  expect(fixture.getStatus()).toBe('failed');
  await expectSilence(fixture);
  fixture.ltcOutput.resumeOutput();
  await expectRecovery(fixture);
});

test('an engine that stops rendering is reopened once timers run', async () => {
  const fixture = await createRunningFixture();
  fixture.device.stallEngine(Infinity);
  await jest.advanceTimersByTimeAsync(3000);
  await expectRecovery(fixture);
});

test('an engine that does not render after reopening is reported as failed', async () => {
  const fixture = await createRunningFixture();
  // The device's clocks do not follow timers, so nothing renders.
  await jest.advanceTimersByTimeAsync(6000);
  expect(fixture.getStatus()).toBe('failed');
  fixture.ltcOutput.resumeOutput();
  await expectRecovery(fixture);
});

test.each([
  [false, 0],
  [true, 2],
])(
  'with doesInputRestartOutput %s, opening and closing the input causes %d gaps and no late frame',
  async (doesInputRestartOutput, expectedGapCount) => {
    const fixture = await createRunningFixture({doesInputRestartOutput});
    const frames = fixture.collectFrames();
    await fixture.device.advanceTime(500);
    const onEnd = jest.fn();
    const input = await fixture.audio.openInput({
      preferredInput: 'builtInMicrophone',
      onSamples: jest.fn(),
      onEnd,
    });
    await expectRecovery(fixture, 700);
    input.close();
    await expectRecovery(fixture, 700);

    expect(frames.filter(frame => !frame.isContinuous)).toHaveLength(expectedGapCount);
    expect(frames.filter(frame => Math.abs(frame.phaseErrorMs) > 2)).toEqual([]);
    expect(onEnd).not.toHaveBeenCalled();
  },
);

test('stopOutput silences the signal and releases the session and the notification', async () => {
  const fixture = await createRunningFixture();
  expect(fixture.device.getStatus().notification).toEqual(NOTIFICATION);
  expect(fixture.clock.store.getState().sync.isAnchorUsed).toBe(true);
  fixture.ltcOutput.stopOutput();
  await expectSilence(fixture);

  expect(fixture.ltcOutput.store.getState()).toMatchObject({status: 'stopped', frameRate: null});
  expect(fixture.device.getStatus()).toMatchObject({
    sessionMode: 'inactive',
    isOutputOpen: false,
    notification: null,
  });
});

test('a start directly after a stop runs', async () => {
  const fixture = await createRunningFixture();
  fixture.ltcOutput.stopOutput();
  await fixture.startOutput(0);
  await expectRecovery(fixture);
  expect(fixture.device.getStatus().notification).toEqual(NOTIFICATION);
});
