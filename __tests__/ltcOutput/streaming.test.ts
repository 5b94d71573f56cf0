// JS timers stay stopped in every test here, as on a locked Android phone.
import {convertMsToSamples} from '../../services/audio';
import {HOUR_MS, MINUTE_MS, parseTimecode} from '../../services/timecode';
import {captureOutput} from '../audio/support/outputCapture';
import {expectContinuousInPhase} from './support/assertions';
import {createLtcFixture} from './support/ltcFixture';

beforeEach(() => jest.useFakeTimers());

test.each([
  ['25', 300, 1024],
  ['29.97DF', -300, 1024],
  ['23.976', 300, 192],
  ['59.94', -300, 4096],
])(
  '%s at %d ppm with %d-sample bursts is continuous, and within 2 ms after a minute',
  async (frameRate, clockErrorPpm, burstSampleCount) => {
    const fixture = await createLtcFixture(
      {clockErrorPpm, burstSampleCount, jitterMs: 15, seed: burstSampleCount},
      frameRate,
    );
    const settledMs = fixture.clocks.getMonotonicMs() + MINUTE_MS;
    const frames = fixture.collectFrames();
    await fixture.startOutput(4 * MINUTE_MS);

    expectContinuousInPhase(frames, 5700, 12);
    expectContinuousInPhase(
      frames.filter(frame => frame.monotonicMs > settledMs),
      4300,
    );
  },
);

test('ltc-continuity: 1500 frames are consecutive with 8192-sample buffers and ±15 ms of jitter', async () => {
  const fixture = await createLtcFixture({burstSampleCount: 8192, jitterMs: 15});
  const frames = fixture.collectFrames();
  await fixture.startOutput(64_000);
  expectContinuousInPhase(frames, 1500, 20);
});

test('ltc-phase: sample 0 submitted at 10:00:00.010 with 20 ms of latency puts frame 1 at sample 480', async () => {
  // The device is deterministic, so a first run finds the instant of sample 0.
  const firstRun = await createLtcFixture({outputLatencyMs: 20});
  const firstCapture = captureOutput(firstRun.device);
  await firstRun.startOutput();
  const submissionMs = firstCapture.getOnsetMs('left') - 20;

  const fixture = await createLtcFixture({outputLatencyMs: 20});
  const framePosition = parseTimecode('10:00:00:00', '25')!;
  await fixture.clock.applyJam({
    source: 'jammedTyped',
    frameRate: '25',
    framePosition,
    monotonicMs: submissionMs - 10,
    uncertaintyMs: 1,
  });
  const capture = captureOutput(fixture.device);
  const frames = fixture.collectFrames();
  await fixture.startOutput();

  expect(frames[0].frameIndex).toBe(framePosition + 1);
  expect(convertMsToSamples(frames[0].monotonicMs - capture.getOnsetMs('left'))).toBe(480);
});

test('ltc-level: a jam resynchronizes at once and keeps the peak at 0.251', async () => {
  const {clock, clocks, device, settings, startOutput, collectFrames} = await createLtcFixture();
  await settings.updateSettings({ltcLevelDb: -12});
  const capture = captureOutput(device);
  await startOutput();
  expect(capture.getPeak('left')).toBeCloseTo(0.251, 3);

  const jamMs = clocks.getMonotonicMs();
  await clock.applyJam({
    source: 'jammedCamera',
    frameRate: '25',
    framePosition: 90_000,
    monotonicMs: jamMs,
    uncertaintyMs: 1,
  });
  const frames = collectFrames();
  await device.advanceTime(3000);

  expectContinuousInPhase(frames, 68);
  expect(frames[0].frameIndex).toBeLessThanOrEqual(90_005);
  expect(capture.getPeak('left', jamMs + 100)).toBeCloseTo(0.251, 3);
});

test('the signal is continuous across midnight', async () => {
  const fixture = await createLtcFixture({}, '29.97DF');
  await fixture.clock.setManualOffsetMs(-10 * HOUR_MS - 5000);
  const frames = fixture.collectFrames();
  await fixture.startOutput(10_000);

  expectContinuousInPhase(frames, 280);
  expect(frames.map(frame => frame.frameIndex)).toContain(0);
});

test('refills refresh the reference, and the signal follows its slew without a jump', async () => {
  const {clock, clocks, device, startOutput, collectFrames} = await createLtcFixture();
  const frames = collectFrames();
  await startOutput();
  clocks.stepUtc(10);
  await device.advanceTime(2 * MINUTE_MS);

  expect(Math.abs(clock.getPhoneDifferenceFrames('25'))).toBeLessThan(0.075);
  expectContinuousInPhase(frames, 3000);
});
