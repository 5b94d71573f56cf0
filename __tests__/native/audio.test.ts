// The library's real JavaScript runs over stand-ins for its JSI objects and its native module.
import {installNativeModule, setPlatform} from './support/nativeModules';

const mockDevice = {
  getAudioRoute: jest.fn(),
  onAudioRouteChange: jest.fn(() => ({remove: jest.fn()})),
  measureOutputLatencyMs: jest.fn(async () => 23),
  getInputLatencyMs: () => 7,
};
jest.mock('../../platform/native/specs/NativeDevice', () => ({
  __esModule: true,
  default: mockDevice,
}));
jest.mock('react-native-worklets', () => ({createWorkletRuntime: () => null}));

function createMocks(...names: string[]) {
  return Object.fromEntries(names.map(name => [name, jest.fn()]));
}

function createJsiBuffer(channelCount: number, length: number) {
  const channels = Array.from({length: channelCount}, () => new Float32Array(length));
  return {length, getChannelData: (index: number) => channels[index]};
}

const nativeModule = installNativeModule('AudioAPIModule', {
  ...createMocks(
    'install',
    'setAudioSessionOptions',
    'setAudioSessionActivity',
    'observeAudioInterruptions',
    'setInputDevice',
  ),
  showNotification: jest.fn(async () => ({})),
  hideNotification: jest.fn(async () => ({})),
  getDevicesInfo: async () => ({
    availableInputs: [
      {id: 'microphone', category: 'MicrophoneBuiltIn'},
      {id: 'interface', category: 'USBAudio'},
    ],
    currentInputs: [{id: 'interface', category: 'USBAudio'}],
  }),
});
const listeners = {};
const enqueuedBuffers: number[][][] = [];
const audioParam = {checkCurveExclusion: () => ({}), ...createMocks('setValueAtTime')};
const source = {
  ...createMocks('connect', 'start', 'stop', 'dequeueBuffer', 'clearBuffers'),
  detune: audioParam,
  playbackRate: audioParam,
  enqueueBuffer: buffer =>
    String(enqueuedBuffers.push([0, 1].map(index => [...buffer.getChannelData(index)])) - 1),
};
const context = {
  ...createMocks('resume', 'close'),
  destination: {},
  currentTime: 0,
  createBufferQueueSource: () => source,
};
const recorder = {
  ...createMocks('stop', 'setOnError', 'clearOnError', 'clearOnAudioReady'),
  setOnAudioReady: jest.fn(() => ({status: 'success'})),
  start: jest.fn(async () => ({status: 'success'})),
};
const decoder = {decodeWithFilePath: jest.fn(async () => createJsiBuffer(1, 5))};
Object.assign(globalThis, {
  createAudioContext: jest.fn(() => context),
  createAudioBuffer: createJsiBuffer,
  createAudioRecorder: () => recorder,
  createAudioDecoder: () => decoder,
  AudioEventEmitter: {
    addAudioEventListener(name, listener) {
      listeners[name] = listener;
      return name;
    },
    removeAudioEventListener: name => delete listeners[name],
  },
});
const {createNativeAudioDevice} = require('../../platform/native/audio');
const device = createNativeAudioDevice();

function createRoute(kind: string, channelCount = 2) {
  return {output: {kind, name: '', channelCount}, input: {kind: 'none'}};
}

beforeEach(() => {
  jest.clearAllMocks();
  enqueuedBuffers.length = 0;
  mockDevice.getAudioRoute.mockReturnValue(createRoute('usb'));
  setPlatform('ios');
});

test('a queue starts at the exact sample after the library truncates its time', async () => {
  const output = await device.openOutput();
  expect(globalThis.createAudioContext).toHaveBeenCalledWith(48_000, null);
  for (let sampleIndex = 2_073_600_000; sampleIndex < 2_073_600_100; sampleIndex++) {
    context.currentTime = sampleIndex / 48_000;
    output.createQueue(output.getRenderedSampleCount(), jest.fn());
    expect(Math.trunc(source.start.mock.lastCall[0] * 48_000)).toBe(sampleIndex);
  }
});

test('enqueueBuffer writes a view to the selected channels only', async () => {
  const queue = (await device.openOutput()).createQueue(0, jest.fn());
  const samples = Float32Array.of(1, 0.5, 1).subarray(1, 2);
  queue.enqueueBuffer(samples, 'both');
  queue.enqueueBuffer(samples, 'left');
  const removeBuffer = queue.enqueueBuffer(samples, 'right');
  removeBuffer();

  expect(enqueuedBuffers.map(channels => channels.flat())).toEqual([
    [0.5, 0.5],
    [0.5, 0],
    [0, 0.5],
  ]);
  expect(source.dequeueBuffer).toHaveBeenCalledWith(2);
});

test('stop ends the callbacks and leaves one silent buffer, so that the source finishes', async () => {
  const onBufferEnded = jest.fn();
  const queue = (await device.openOutput()).createQueue(0, onBufferEnded);
  listeners.bufferEnded();
  queue.stop();
  listeners.bufferEnded();

  expect(onBufferEnded).toHaveBeenCalledTimes(1);
  expect(source.clearBuffers).toHaveBeenCalled();
  expect(source.stop).toHaveBeenCalled();
  expect(enqueuedBuffers).toEqual([[[0], [0]]]);
});

test('openOutput measures the latency of each port once', async () => {
  mockDevice.getAudioRoute.mockReturnValue(createRoute('wired'));
  await device.openOutput();
  expect((await device.openOutput()).getLatencyMs()).toBe(23);
  expect(mockDevice.measureOutputLatencyMs).toHaveBeenCalledTimes(1);
});

test('openOutput closes a context that fails to start', async () => {
  context.resume.mockRejectedValueOnce(new Error('Failed to resume audio context.'));
  await expect(device.openOutput()).rejects.toThrow('resume');
  expect(context.close).toHaveBeenCalled();
});

function createInputOptions(preferredInput = 'builtInMicrophone') {
  return {preferredInput, ...createMocks('onSamples', 'onError')};
}

test('openInput delivers mono chunks at 48 kHz and errors until it is closed', async () => {
  const options = createInputOptions();
  const input = await device.openInput(options);
  listeners.audioReady({buffer: createJsiBuffer(1, 1024)});
  listeners.recorderError({message: 'disconnected'});
  await input.close();

  expect(recorder.setOnAudioReady.mock.lastCall[0]).toMatchObject({
    sampleRate: 48_000,
    channelCount: 1,
  });
  expect(options.onSamples).toHaveBeenCalledWith(new Float32Array(1024));
  expect(options.onError).toHaveBeenCalled();
  expect(recorder.stop).toHaveBeenCalled();
  expect(listeners.audioReady).toBeUndefined();
});

test('openInput rejects when the recorder resolves with an error', async () => {
  recorder.start.mockResolvedValueOnce({status: 'error', message: 'no permission'});
  await expect(device.openInput(createInputOptions())).rejects.toThrow('no permission');
  expect(listeners.audioReady).toBeUndefined();
});

test.each([
  ['builtInMicrophone', 'usb', ['microphone']],
  ['builtInMicrophone', 'builtIn', ['microphone', 'interface']],
  ['cable', 'usb', ['interface']],
])(
  'on iOS, %s with the output then on %s selects %j',
  async (preferredInput, kind, expectedIds) => {
    nativeModule.setInputDevice.mockImplementationOnce(() => {
      mockDevice.getAudioRoute.mockReturnValue(createRoute(kind));
    });
    await device.openInput(createInputOptions(preferredInput));
    expect(nativeModule.setInputDevice.mock.calls.flat()).toEqual(expectedIds);
  },
);

test('setSessionMode holds the session and audio focus only while active', async () => {
  for (const mode of ['playback', 'playAndRecord', 'inactive']) {
    await device.setSessionMode(mode);
  }
  expect(nativeModule.setAudioSessionOptions.mock.calls.map(call => call.slice(0, 3))).toEqual([
    ['playback', 'default', []],
    ['playAndRecord', 'default', ['allowBluetoothA2DP', 'allowAirPlay']],
  ]);
  expect(nativeModule.setAudioSessionActivity.mock.calls.flat()).toEqual([true, true, false]);
  expect(nativeModule.observeAudioInterruptions).toHaveBeenLastCalledWith('gain', false);
});

test('the background notification is shown on Android only', async () => {
  const notification = {title: 'LTC-Ausgang', text: 'Timecode wird gesendet'};
  await device.setBackgroundNotification(notification);
  setPlatform('android');
  await device.setBackgroundNotification(notification);
  await device.setBackgroundNotification(null);

  expect(nativeModule.showNotification.mock.calls.map(call => call[2])).toEqual([
    {title: 'LTC-Ausgang', artist: 'Timecode wird gesendet', state: 'playing'},
  ]);
  expect(nativeModule.hideNotification).toHaveBeenCalledTimes(1);
});

test('route and interruption events are converted', () => {
  const listener = jest.fn();
  device.onRouteChange(listener);
  device.onInterruptionChange(listener);
  mockDevice.getAudioRoute.mockReturnValueOnce(createRoute('builtIn', 1));
  mockDevice.onAudioRouteChange.mock.lastCall[0](createRoute('bluetooth'));
  listeners.interruption({type: 'began', shouldResume: false});
  listeners.interruption({type: 'ended', shouldResume: false});

  expect(listener.mock.calls.flat()).toEqual([{kind: 'speaker', isMono: true}, true, false]);
  expect(device.getRoute()).toEqual({kind: 'usb', isMono: false});
});

test('decodeFile passes the path unchanged through the library', async () => {
  expect(await device.decodeFile('/data/100%20 #1.wav')).toHaveLength(5);
  expect(decoder.decodeWithFilePath).toHaveBeenCalledWith('/data/100%20 #1.wav', 48_000);
});
