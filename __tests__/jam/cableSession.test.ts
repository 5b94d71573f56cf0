import {renderRamp} from '../../dev/fakes/inputSource';
import {createLtcMasterSource} from '../../dev/fakes/ltcMaster';
import {createClockService, getCorrectionPpm} from '../../services/clock';
import {createCableJamSession} from '../../services/jam';
import {
  convertFramesToMs,
  convertMsToFrames,
  HOUR_MS,
  parseTimecode,
  subtractFrames,
} from '../../services/timecode';
import {createAudioFixture} from '../audio/support/audioFixture';

beforeEach(() => jest.useFakeTimers());

/** `phoneErrorPpm` is positive when the phone's monotonic clock runs fast. */
async function createFixture({frameRate = '25', masterRate = frameRate, phoneErrorPpm = 0} = {}) {
  const {audio, device, clocks, lifecycle, records} = await createAudioFixture({
    clockErrorPpm: 120,
    jitterMs: 10,
    inputLatencyMs: 35,
  });
  const clock = await createClockService({clocks, lifecycle, records});
  const onJammed = jest.fn();
  const session = createCableJamSession({audio, clock, frameRate, onJammed});
  const startMs = clocks.getMonotonicMs();
  const getMasterPosition = monotonicMs =>
    parseTimecode('11:00:00:00', masterRate) +
    convertMsToFrames((monotonicMs - startMs) / (1 + phoneErrorPpm / 1e6), masterRate);
  const master = {getFrameRate: () => masterRate, getFramePosition: getMasterPosition};
  device.setInputSource('cable', createLtcMasterSource(master, '270107A1'));

  async function listenFor(durationMs) {
    await session.startListening();
    await device.advanceTime(durationMs);
  }
  return {
    clocks,
    device,
    session,
    onJammed,
    listenFor,
    getState: session.store.getState,
    getSync: () => clock.store.getState().sync,
    getErrorFrames: () =>
      Math.abs(
        subtractFrames(
          clock.getFramePosition(frameRate),
          getMasterPosition(clocks.getMonotonicMs()),
          frameRate,
        ),
      ),
    async jamByCable(shouldCopyUserBits = false) {
      await listenFor(2000);
      session.requestJam({shouldCopyUserBits});
      await device.advanceTime(10);
    },
  };
}

test.each(['23.976', '25', '29.97DF', '50', '59.94DF'])(
  'a cable jam at %s is within 2 ms, with the input latency compensated',
  async frameRate => {
    const {device, onJammed, getSync, getErrorFrames, jamByCable} = await createFixture({
      frameRate,
    });
    await jamByCable();
    expect(convertFramesToMs(getErrorFrames(), frameRate)).toBeLessThan(2);
    expect(getSync()).toMatchObject({source: 'jammedLtc', userBits: '00000000'});
    expect(onJammed.mock.calls).toEqual([[{isSaved: true, isRateMismatch: false}]]);
    expect(device.getStatus().openInput).toBeNull();
  },
);

test.each([
  [20, '25'],
  [-20, '23.976'],
  [20, '29.97DF'],
])(
  'a phone %d ppm off at %s, jammed twice an hour apart, stays within one frame for 12 hours',
  async (phoneErrorPpm, frameRate) => {
    const {clocks, getSync, getErrorFrames, jamByCable} = await createFixture({
      frameRate,
      phoneErrorPpm,
    });
    await jamByCable();
    clocks.advanceTime(HOUR_MS);
    expect(getErrorFrames()).toBeGreaterThan(1.5);
    await jamByCable();
    expect(Math.abs(getCorrectionPpm(getSync().measuredRate) + phoneErrorPpm)).toBeLessThan(1);
    for (let hourIndex = 0; hourIndex < 12; hourIndex++) {
      clocks.advanceTime(HOUR_MS);
      expect(getErrorFrames()).toBeLessThan(1);
    }
  },
);

test('the state reports level, user bits and offset, and is ready only after settling', async () => {
  const {device, session, getState, getSync, listenFor} = await createFixture();
  await listenFor(800);
  expect(getState().status).toBe('settling');
  session.requestJam({shouldCopyUserBits: false});
  expect(getSync().source).toBe('phone');
  await device.advanceTime(1000);
  expect(getState()).toMatchObject({
    status: 'ready',
    levelDb: expect.closeTo(-18, 0),
    master: {userBits: '270107A1', offsetFrames: expect.closeTo(90_000, 0)},
  });
});

test("a jam copies the master's user bits on request", async () => {
  const {getSync, jamByCable} = await createFixture();
  await jamByCable(true);
  expect(getSync().userBits).toBe('270107A1');
});

test.each([
  ['24', '25'],
  ['23.976', '24'],
  ['29.97', '29.97DF'],
  ['30', '29.97'],
])('LTC at %s does not jam a project at %s', async (masterRate, frameRate) => {
  const {getState, getSync, jamByCable} = await createFixture({frameRate, masterRate});
  await jamByCable();
  expect(getState()).toMatchObject({status: 'rateMismatch', detectedFrameRate: masterRate});
  expect(getSync().source).toBe('phone');
});

test.each([
  ['noSignal', null],
  ['noTimecode', renderRamp],
])('the status becomes %s when LTC ends', async (status, source) => {
  const {device, getState, listenFor} = await createFixture();
  await listenFor(2000);
  device.setInputSource('cable', source);
  await device.advanceTime(1500);
  expect(getState()).toMatchObject({status, master: null});
});

test('plugging a cable in reopens the input', async () => {
  const {device, getState, listenFor} = await createFixture();
  await listenFor(500);
  device.setRoute('usb');
  await device.advanceTime(2000);
  expect(getState().status).toBe('ready');
});

test('an input that cannot open or that fails is reported, and can be retried', async () => {
  const {device, getState, listenFor} = await createFixture();
  device.setFailing(true);
  await listenFor(100);
  expect(getState().status).toBe('failed');
  device.setFailing(false);
  await listenFor(2000);
  expect(getState().status).toBe('ready');
  device.failInput();
  expect(getState()).toMatchObject({status: 'failed', master: null});
});

test('stopListening closes an input that is still opening', async () => {
  const {device, session} = await createFixture();
  const opening = session.startListening();
  session.stopListening();
  await opening;
  await device.advanceTime(100);
  expect(device.getStatus()).toMatchObject({openInput: null, sessionMode: 'inactive'});
});
