import {Platform} from 'react-native';
import {act, create} from 'react-test-renderer';
import {NativeCameraView} from '../../platform/native/camera';
import {adjustExposure} from '../../platform/native/cameraExposure';

const NOW_MS = 900_000;
const UPTIME_OFFSET_MS = 600_000;
const mockCamera = {};

jest.mock('../../platform/native/specs/NativeDevice', () => ({
  __esModule: true,
  default: {getMonotonicMs: () => NOW_MS, getUptimeOffsetMs: () => UPTIME_OFFSET_MS},
}));

jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback, ...args) => mockCamera.pendingCalls.push(() => callback(...args)),
  createSynchronizable: value => ({
    getBlocking: () => value,
    setBlocking: nextValue => (value = nextValue),
  }),
}));

jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {HD_16_9: {width: 720, height: 1280}},
  useCameraDevice: () => mockCamera.device,
  useFrameOutput: options => (mockCamera.outputOptions = options),
  Camera: ({ref, ...props}) => {
    mockCamera.props = props;
    require('react').useImperativeHandle(ref, () => mockCamera.handle);
    return null;
  },
}));

function renderCamera(device = {}) {
  Object.assign(mockCamera, {device, pendingCalls: [], handle: {controller: {device}}});
  const framing = {view: {width: 40, height: 40}, box: {width: 20, height: 10}};
  const props = {framing, fps: 25, onFrame: jest.fn(), onError: jest.fn()};
  let renderer;
  act(() => {
    renderer = create(<NativeCameraView {...props} />);
  });
  return {...props, unmountView: () => act(() => renderer.unmount())};
}

/** Emits a 5×4 sensor frame with 8 bytes per row, in which each byte holds its own offset. */
function emitFrame(changes) {
  const bytes = Uint8Array.from({length: 32}, (_, index) => index);
  const frame = {
    width: 5,
    height: 4,
    orientation: 'left',
    timestamp: 299.95,
    getPlanes: () => [{bytesPerRow: 8, getPixelBuffer: () => bytes.buffer}],
    dispose: jest.fn(),
    ...changes,
  };
  mockCamera.outputOptions.onFrame(frame);
  return frame;
}

function runPendingCalls() {
  mockCamera.pendingCalls.splice(0).forEach(runCall => runCall());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('the camera streams YUV at the requested rate, oriented with the interface', () => {
  renderCamera();
  expect(mockCamera.outputOptions.pixelFormat).toBe('yuv');
  expect(mockCamera.props).toMatchObject({
    constraints: [{fps: 25}],
    orientationSource: 'interface',
    resizeMode: 'cover',
  });
});

test.each([
  ['up', [9, 10]],
  ['left', [18, 10]],
  ['down', [19, 18]],
  ['right', [10, 18]],
])('a frame with orientation %s is cropped upright', (orientation, expectedPixels) => {
  const {onFrame} = renderCamera();
  emitFrame({orientation});
  runPendingCalls();
  expect([...onFrame.mock.calls[0][0].pixels]).toEqual(expectedPixels);
});

test("the crop follows the preview stream's aspect ratio", () => {
  const {onFrame} = renderCamera();
  mockCamera.handle.preview = {previewOutput: {currentResolution: {width: 500, height: 200}}};
  act(() => mockCamera.props.onPreviewStarted());
  emitFrame();
  runPendingCalls();
  expect(onFrame.mock.calls[0][0].width).toBe(1);
});

test.each([
  ['ios', 'uptime seconds', 299.95, 50],
  ['android', 'uptime nanoseconds', 299_950e6, 40],
  ['android', 'monotonic nanoseconds', 899_950e6, 40],
])('on %s, %s become monotonic milliseconds', (platform, _, timestamp, expectedAgeMs) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const {onFrame} = renderCamera();
  emitFrame({timestamp});
  runPendingCalls();
  expect(onFrame).toHaveBeenCalledWith(expect.anything(), NOW_MS - expectedAgeMs);
});

test('a frame with an implausible age is dropped, and the next one is delivered', () => {
  const {onFrame} = renderCamera();
  for (const timestamp of [299, 301, 299.9]) {
    emitFrame({timestamp});
    runPendingCalls();
  }
  expect(onFrame.mock.calls.map(([, monotonicMs]) => monotonicMs)).toEqual([NOW_MS - 100]);
});

test('one frame is in flight, and every frame is disposed', () => {
  const {onFrame} = renderCamera();
  const frames = [emitFrame(), emitFrame(), emitFrame()];
  runPendingCalls();
  frames.push(emitFrame());
  runPendingCalls();
  expect(onFrame).toHaveBeenCalledTimes(2);
  frames.forEach(frame => expect(frame.dispose).toHaveBeenCalledTimes(1));
});

test('no frame is delivered after unmounting', () => {
  const {onFrame, unmountView} = renderCamera();
  emitFrame();
  unmountView();
  runPendingCalls();
  expect(onFrame).not.toHaveBeenCalled();
});

test('a missing camera is reported', () => {
  const {onError} = renderCamera(null);
  jest.advanceTimersByTime(5000);
  expect(onError).toHaveBeenCalledTimes(1);
});

test.each([0.05, 1, 40])(
  'manual exposure settles on a display of luminance %d',
  async luminance => {
    const controller = {
      device: {supportsExposureLocking: true},
      exposureDuration: 1 / 30,
      iso: 800,
      minExposureDuration: 14e-6,
      minISO: 32,
      maxISO: 3200,
      setExposureLocked: jest.fn((exposureDuration, iso) =>
        Object.assign(controller, {exposureDuration, iso}),
      ),
    };
    const getLuma = () =>
      255 * Math.min(1, luminance * controller.exposureDuration * controller.iso) ** (1 / 2.2);
    for (let stepIndex = 0; stepIndex < 30; stepIndex++) {
      await adjustExposure(controller, {pixels: new Uint8Array(20_000).fill(getLuma(), 0, 3000)});
    }
    expect(controller.exposureDuration).toBeLessThanOrEqual(1 / 120);
    expect(Math.abs(getLuma() - 120)).toBeLessThan(26);
    expect(controller.setExposureLocked.mock.calls.length).toBeLessThan(16);
  },
);

test('without manual exposure, the automatic exposure is biased down once', async () => {
  const controller = {
    device: {supportsExposureLocking: false, supportsExposureBias: true, minExposureBias: -12},
    exposureBias: 0,
    setExposureBias: jest.fn(bias => (controller.exposureBias = bias)),
  };
  await adjustExposure(controller, {});
  await adjustExposure(controller, {});
  expect(controller.setExposureBias.mock.calls).toEqual([[-8]]);
});
