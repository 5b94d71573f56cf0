import {captureOutput} from '../audio/support/outputCapture';
import {expectContinuousInPhase} from './support/assertions';
import {createLtcFixture} from './support/ltcFixture';

beforeEach(() => jest.useFakeTimers());

test.each([
  [{}, 0.1259, 0],
  [{ltcLevelDb: 0, ltcChannel: 'right'}, 0, 1],
  [{isLtcMicLevel: true, ltcChannel: 'both'}, 0.0126, 0.0126],
])('settings %j reach the output and the meter within 400 ms', async (changes, left, right) => {
  const {device, settings, ltcOutput, startOutput} = await createLtcFixture();
  expect(ltcOutput.measurePeaks()).toEqual({left: 0, right: 0});
  await startOutput();
  await settings.updateSettings(changes);
  await device.advanceTime(400);
  const capture = captureOutput(device);
  const expectedPeaks = {left: expect.closeTo(left, 4), right: expect.closeTo(right, 4)};
  expect(ltcOutput.measurePeaks()).toEqual(expectedPeaks);

  await device.advanceTime(3000);
  expect({left: capture.getPeak('left'), right: capture.getPeak('right')}).toEqual(expectedPeaks);
});

test('level, channel and user-bit changes skip and repeat no frame', async () => {
  const {clock, device, settings, startOutput, collectFrames} = await createLtcFixture();
  const frames = collectFrames();
  await startOutput();
  for (let ltcLevelDb = -17; ltcLevelDb <= 0; ltcLevelDb++) {
    await settings.updateSettings({ltcLevelDb, ltcChannel: ltcLevelDb % 2 ? 'both' : 'left'});
    await device.advanceTime(90);
  }
  await clock.setUserBits('270107A1');
  await device.advanceTime(3000);

  expectContinuousInPhase(frames, 175);
  expect([...new Set(frames.map(frame => frame.userBits))]).toEqual(['00000000', '270107A1']);
});

test.each([
  [5, 30_000, 0],
  [-80, 500, 1],
])(
  'a trim of %d ms applies within %d ms with %d discontinuities',
  async (ltcLatencyTrimMs, timeoutMs, expectedCount) => {
    const {device, settings, startOutput, collectFrames} = await createLtcFixture();
    const frames = collectFrames();
    await startOutput();
    await settings.updateSettings({ltcLatencyTrimMs});
    await device.advanceTime(timeoutMs + 200);

    expect(frames.at(-1)!.phaseErrorMs).toBeCloseTo(-ltcLatencyTrimMs, 0);
    expect(frames.filter(frame => !frame.isContinuous)).toHaveLength(expectedCount);
  },
);

describe('the beep while LTC runs', () => {
  /** Returns the samples of both channels, with a beep scheduled `delayMs` after the earliest instant. */
  async function renderScenario({channels, delayMs, isBeepFirst = false, isMono = false}) {
    const {audio, clocks, device, settings, startOutput} = await createLtcFixture();
    device.setRoute('usb', isMono);
    await settings.updateSettings({ltcChannel: channels[0]});
    await startOutput();
    const capture = captureOutput(device);
    const beepMs = clocks.getMonotonicMs() + audio.getBeepLeadMs() + delayMs;
    const steps = [
      () => settings.updateSettings({ltcChannel: channels.at(-1)}),
      () => delayMs !== null && audio.scheduleBeep(beepMs, 80),
    ];
    for (const runStep of isBeepFirst ? steps.reverse() : steps) {
      await runStep();
    }
    await device.advanceTime(1500);
    return {capture, beepMs};
  }

  test('uses the spare channel at the scheduled instant, and leaves LTC unchanged', async () => {
    const {capture, beepMs} = await renderScenario({channels: ['left'], delayMs: 0});
    const reference = await renderScenario({channels: ['left'], delayMs: null});

    expect(capture.getOnsetMs('right')).toBeCloseTo(beepMs, 1);
    expect(capture.getNonZeroSamples('left')).toEqual(reference.capture.getNonZeroSamples('left'));
  });

  test.each([
    ['LTC uses both channels', {channels: ['both'], delayMs: 0}],
    ['the port is mono', {channels: ['left'], delayMs: 0, isMono: true}],
    ['queued LTC still plays on the spare channel', {channels: ['both', 'left'], delayMs: 0}],
    ['LTC moves to its channel', {channels: ['left', 'right'], delayMs: 600, isBeepFirst: true}],
  ])('is silent when %s', async (_, scenario) => {
    const {capture} = await renderScenario(scenario);
    const reference = await renderScenario({...scenario, delayMs: null});
    for (const side of ['left', 'right'] as const) {
      expect(capture.getNonZeroSamples(side)).toEqual(reference.capture.getNonZeroSamples(side));
    }
  });

  test('uses a channel once LTC has left it', async () => {
    const {capture, beepMs} = await renderScenario({channels: ['left', 'right'], delayMs: 600});
    expect(capture.getPeak('left', beepMs)).toBeCloseTo(0.126, 3);
    expect(capture.getPeak('left', beepMs + 80)).toBe(0);
  });
});

describe('the current project', () => {
  test('another project at the same rate leaves the signal continuous', async () => {
    const {device, projects, ltcOutput, startOutput, collectFrames} = await createLtcFixture();
    const input = {name: 'Day 2', fps: 25, dropFrame: false};
    const frames = collectFrames();
    await startOutput();
    expect(ltcOutput.getSwitchEffect(input)).toBeNull();
    await projects.createProject(input);
    await device.advanceTime(3000);
    expectContinuousInPhase(frames, 135);
  });

  test('a project at another rate resynchronizes at that rate', async () => {
    const {device, projects, ltcOutput, startOutput, collectFrames} = await createLtcFixture();
    const input = {name: 'Day 2', fps: 29.97, dropFrame: true};
    expect(ltcOutput.getSwitchEffect(input)).toBeNull();
    await startOutput();
    expect(ltcOutput.getSwitchEffect(input)).toBe('rateChange');
    await projects.createProject(input);
    const frames = collectFrames('left', '29.97DF');
    await device.advanceTime(3000);

    expectContinuousInPhase(frames, 82);
    expect(ltcOutput.store.getState().frameRate).toBe('29.97DF');
  });

  test('without a project the signal stops and does not start', async () => {
    const {projects, project, ltcOutput, startOutput, getStatus} = await createLtcFixture();
    await startOutput();
    expect(ltcOutput.getSwitchEffect(null)).toBe('stop');
    await projects.setArchived(project.id, true);
    expect(getStatus()).toBe('stopped');
    await startOutput();
    expect(getStatus()).toBe('stopped');
  });
});
