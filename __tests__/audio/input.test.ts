import {renderRamp} from '../../dev/fakes/inputSource';
import {createAudioFixture, NOTIFICATION} from './support/audioFixture';

beforeEach(() => jest.useFakeTimers());

function createInputOptions() {
  return {preferredInput: 'cable' as const, onSamples: jest.fn(), onEnd: jest.fn()};
}

test('openInput delivers gapless chunks with their start index', async () => {
  const {audio, device} = await createAudioFixture({jitterMs: 15});
  device.setInputSource('cable', renderRamp);
  const options = createInputOptions();
  await audio.openInput(options);
  await device.advanceTime(1000);

  const actual = new Float32Array(48_000);
  options.onSamples.mock.calls.forEach(([samples, startIndex]) => actual.set(samples, startIndex));
  const expected = new Float32Array(40_000);
  renderRamp(expected, 0, 0);
  expect(actual.subarray(0, expected.length)).toEqual(expected);
});

test.each([-300, 0, 300])(
  'the input time mapping is within 2 ms after 2 s at %d ppm with ±15 ms of jitter',
  async clockErrorPpm => {
    const {audio, device} = await createAudioFixture({clockErrorPpm, jitterMs: 15});
    const expectedTimesMs = new Map<number, number>();
    device.setInputSource('cable', (_, index, startMs) => expectedTimesMs.set(index, startMs));
    const errorsMs: number[] = [];
    const stream = await audio.openInput({
      ...createInputOptions(),
      onSamples: (_, index) =>
        errorsMs.push(Math.abs(stream.getMonotonicMs(index) - expectedTimesMs.get(index)!)),
    });
    await device.advanceTime(10_000);
    device.blockCallbacks(1500);
    await device.advanceTime(110_000);

    expect(Math.max(...errorsMs.slice(100))).toBeLessThan(2);
    expect(stream.getSampleIndex(stream.getMonotonicMs(5_000_000))).toBe(5_000_000);
  },
);

test('close releases the input and the session without a further callback', async () => {
  const {audio, device} = await createAudioFixture({jitterMs: 15});
  const options = createInputOptions();
  const stream = await audio.openInput(options);
  await device.advanceTime(200);
  expect(device.getStatus()).toMatchObject({openInput: 'cable', sessionMode: 'playAndRecord'});

  stream.close();
  options.onSamples.mockClear();
  await device.advanceTime(200);
  expect(device.getStatus()).toMatchObject({openInput: null, sessionMode: 'inactive'});
  expect(options.onSamples).not.toHaveBeenCalled();
  expect(options.onEnd).not.toHaveBeenCalled();
});

test.each([
  ['an interruption', 'interrupted', ({device}) => device.setInterrupted(true)],
  ['a route change', 'routeChanged', ({device}) => device.setRoute('speaker')],
  ['a recorder error', 'failed', ({device}) => device.failInput()],
])('%s ends the input once as %s', async (_, expectedReason, triggerEvent) => {
  const fixture = await createAudioFixture();
  const options = createInputOptions();
  await fixture.audio.openInput(options);
  triggerEvent(fixture);
  await fixture.device.advanceTime(100);

  expect(options.onEnd.mock.calls).toEqual([[expectedReason]]);
  expect(fixture.device.getStatus().openInput).toBeNull();
});

test('a second input ends the first and stays open', async () => {
  const {audio, device} = await createAudioFixture();
  const options = createInputOptions();
  await audio.openInput(options);
  await audio.openInput({...createInputOptions(), preferredInput: 'builtInMicrophone'});
  await device.advanceTime(100);

  expect(options.onEnd).toHaveBeenCalledWith('interrupted');
  expect(device.getStatus().openInput).toBe('builtInMicrophone');
});

test('openInput rejects and deactivates the session when the device fails', async () => {
  const {audio, device} = await createAudioFixture();
  device.setFailing(true);
  await expect(audio.openInput(createInputOptions())).rejects.toThrow('audio is unavailable');
  await device.advanceTime(0);
  expect(device.getStatus().sessionMode).toBe('inactive');
});

test.each([true, false])(
  'willInputInterruptLtc follows doesInputRestartOutput %s while LTC is reserved',
  async doesInputRestartOutput => {
    const {audio} = await createAudioFixture({doesInputRestartOutput});
    expect(audio.store.getState().willInputInterruptLtc).toBe(false);
    audio.reserveLtc(NOTIFICATION);
    expect(audio.store.getState().willInputInterruptLtc).toBe(doesInputRestartOutput);
  },
);
