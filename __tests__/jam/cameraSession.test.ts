import {createFakeClocks} from '../../dev/fakes/clocks';
import {createMemoryKeyValueStore} from '../../dev/fakes/keyValueStore';
import {createFakeLifecycle} from '../../dev/fakes/lifecycle';
import {createRandom} from '../../dev/random';
import {createClockService} from '../../services/clock';
import {
  commitTypedJam,
  computeMasterOffsetFrames,
  createCameraJamSession,
  getCameraFps,
} from '../../services/jam';
import {createRecordStore} from '../../services/storage';
import {HOUR_MS, parseTimecode} from '../../services/timecode';
import {simulateDisplay} from './support/simulatedDisplay';

const READ_INTERVAL_MS = 32;

beforeEach(() => jest.useFakeTimers());

async function createFixture(frameRate = '25') {
  const clocks = createFakeClocks('2027-01-07T10:00:00Z', Date.now);
  const storage = createMemoryKeyValueStore();
  const startClock = () =>
    createClockService({
      clocks,
      lifecycle: createFakeLifecycle(),
      records: createRecordStore(storage),
    });
  const clock = await startClock();
  const onJammed = jest.fn();
  const session = createCameraJamSession({clock, frameRate, onJammed});
  const random = createRandom(1);

  /** Shows a display that starts at 11:00:00:00, and returns the function that films its next frames. */
  function showDisplay(options = {}) {
    const {reads, getErrorFrames} = simulateDisplay(random, {
      frameRate,
      readsPerSecond: 1000 / READ_INTERVAL_MS,
      durationMs: 20_000,
      startMs: clocks.getMonotonicMs(),
      startFramePosition: parseTimecode('11:00:00:00', options.frameRate ?? frameRate) + 0.5,
      misreadProbability: 0,
      ...options,
    });
    return {
      async captureFrames(durationMs, recognizeDigits = digits => digits) {
        for (const {digits, monotonicMs} of reads.splice(0, durationMs / READ_INTERVAL_MS)) {
          await jest.advanceTimersByTimeAsync(READ_INTERVAL_MS);
          session.addRead(recognizeDigits(digits), monotonicMs);
        }
      },
      getErrorFrames: (service = clock) =>
        getErrorFrames({
          framePosition: service.getFramePosition(frameRate),
          monotonicMs: clocks.getMonotonicMs(),
        }),
    };
  }
  const getStatus = () => session.store.getState().estimate.status;
  const getSync = () => clock.store.getState().sync;
  return {clocks, clock, storage, startClock, session, onJammed, showDisplay, getStatus, getSync};
}

test.each(['25', '23.976', '29.97DF'])(
  'a jam to a display 1 h ahead at %s holds after 4 h and a restart',
  async frameRate => {
    const {clocks, startClock, session, onJammed, showDisplay, getSync} =
      await createFixture(frameRate);
    const display = showDisplay({misreadProbability: 0.05});
    await display.captureFrames(300);
    session.requestJam();
    expect(getSync().source).toBe('phone');
    await display.captureFrames(1700);

    expect(onJammed.mock.calls).toEqual([[{isSaved: true, isRateMismatch: false}]]);
    expect(getSync().source).toBe('jammedCamera');
    expect(Math.abs(getSync().offsetMs - HOUR_MS)).toBeLessThan(60);
    clocks.advanceTime(4 * HOUR_MS);
    expect(display.getErrorFrames()).toBeLessThan(0.15);
    expect(display.getErrorFrames(await startClock())).toBeLessThan(0.15);
  },
);

test('a position is offered after three reads, with its offset from phone time', async () => {
  const {clock, session, showDisplay, getStatus} = await createFixture();
  await clock.setManualOffsetMs(5000);
  const display = showDisplay();
  await display.captureFrames(2 * READ_INTERVAL_MS);
  expect(getStatus()).toBe('insufficientReads');
  await display.captureFrames(READ_INTERVAL_MS);
  expect(getStatus()).toBe('provisional');
  expect(computeMasterOffsetFrames(clock, '25', session.store.getState().estimate)).toBeCloseTo(
    90_000.5,
    0,
  );
});

test('a locked estimate is applied at the tap, once', async () => {
  const {session, onJammed, showDisplay, getSync} = await createFixture();
  const display = showDisplay();
  await display.captureFrames(2000);
  session.requestJam();
  expect(getSync().source).toBe('jammedCamera');
  session.requestJam();
  await display.captureFrames(6000);
  expect(onJammed).toHaveBeenCalledTimes(1);
});

test('without a consensus, the best estimate is applied after 5 s with its uncertainty', async () => {
  const {session, onJammed, showDisplay} = await createFixture();
  const display = showDisplay();
  await display.captureFrames(300);
  session.requestJam();
  await display.captureFrames(4900, () => null);
  expect(onJammed).not.toHaveBeenCalled();
  await display.captureFrames(200, () => null);
  const [[{provisionalUncertaintyMs}]] = onJammed.mock.calls;
  expect(provisionalUncertaintyMs).toBeLessThan(20);
  expect(display.getErrorFrames() * 40).toBeLessThan(provisionalUncertaintyMs);
});

test.each([
  ['notRunning', {isFrozen: true}],
  ['rateMismatch', {frameRate: '24'}],
])('a request is refused when the display is %s', async (status, options) => {
  const {session, showDisplay, getSync} = await createFixture();
  const display = showDisplay(options);
  await display.captureFrames(150);
  session.requestJam();
  await display.captureFrames(6000);
  expect(session.store.getState()).toMatchObject({estimate: {status}, request: 'refused'});
  expect(getSync().source).toBe('phone');
});

test('a frozen display that starts to run locks within 2 s', async () => {
  const {showDisplay, getStatus} = await createFixture();
  await showDisplay({isFrozen: true}).captureFrames(6000);
  await showDisplay().captureFrames(2000);
  expect(getStatus()).toBe('locked');
});

test('a position outlasts a few misreads, but not a display out of view', async () => {
  const {session, showDisplay, getStatus} = await createFixture();
  const display = showDisplay();
  await display.captureFrames(2000);
  await display.captureFrames(300, digits => `2${digits.slice(1)}`);
  expect(getStatus()).toBe('provisional');
  await display.captureFrames(1700, () => null);
  expect(session.store.getState()).toMatchObject({
    estimate: {status: 'insufficientReads'},
    digits: null,
  });
});

test('a lock from before the camera stalled is not applied', async () => {
  const {session, showDisplay, getSync} = await createFixture();
  await showDisplay().captureFrames(2000);
  await jest.advanceTimersByTimeAsync(10_000);
  session.requestJam();
  await jest.advanceTimersByTimeAsync(5000);
  expect([session.store.getState().request, getSync().source]).toEqual(['refused', 'phone']);
});

test('resetSession cancels a pending request', async () => {
  const {session, showDisplay, getSync} = await createFixture();
  const display = showDisplay();
  await display.captureFrames(300);
  session.requestJam();
  session.resetSession();
  await display.captureFrames(6000);
  expect(getSync().source).toBe('phone');
});

test('a jam whose write fails takes effect and is reported as not saved', async () => {
  const {storage, session, onJammed, showDisplay} = await createFixture();
  const display = showDisplay();
  await display.captureFrames(2000);
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('ENOSPC'));
  session.requestJam();
  await display.captureFrames(100);
  expect(onJammed).toHaveBeenCalledWith({isSaved: false, isRateMismatch: false});
  expect(display.getErrorFrames()).toBeLessThan(0.15);
});

test('a typed jam counts from the tap, not from the call', async () => {
  const {clock, getSync} = await createFixture();
  await commitTypedJam(
    clock,
    '25',
    parseTimecode('15:00:00:00', '25'),
    clock.getMonotonicMs() - 130,
  );
  expect([clock.createTimestamp('25').tcText, getSync().source]).toEqual([
    '15:00:00:03',
    'jammedTyped',
  ]);
});

test('getCameraFps never equals or divides the nominal rate', () => {
  expect(['23.976', '25', '50', '29.97DF', '30', '59.94'].map(getCameraFps)).toEqual([
    30, 30, 30, 25, 25, 25,
  ]);
});
