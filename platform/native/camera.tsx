import {type ReactNode, useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {
  Camera,
  type CameraOrientation,
  type CameraRef,
  CommonResolutions,
  type DeviceFilter,
  type Frame,
  useCameraDevice,
  useFrameOutput,
} from 'react-native-vision-camera';
import {createSynchronizable, scheduleOnRN} from 'react-native-worklets';
import type {CameraViewProps, LumaCrop} from '../camera';
import {cropLumaPlane, type LumaPlane} from '../cameraCrop';
import {adjustExposure} from './cameraExposure';
import NativeDevice from './specs/NativeDevice';

/** `orientation` names how the pixels are rotated, so the correction is the opposite rotation. */
const ROTATION_DEGREES: Record<CameraOrientation, LumaPlane['rotationDegrees']> = {
  up: 0,
  left: 90,
  down: 180,
  right: 270,
};
/** A virtual multi-camera device switches lenses by itself, and has no manual exposure on iOS. */
const DEVICE_FILTER: DeviceFilter = {physicalDevices: ['wide-angle']};
/** The library reports no device both while it loads and when there is none. */
const DEVICE_TIMEOUT_MS = 5000;
const MAX_FRAME_AGE_MS = 500;
const EXPOSURE_INTERVAL_MS = 300;
/**
 * Android stamps the start of the first row's exposure. This estimates half an exposure plus the readout
 * up to the frame digits; the library exposes neither.
 */
const ANDROID_EXPOSURE_DELAY_MS = 10;

/**
 * Converts `frame.timestamp`: uptime seconds on iOS, and on Android nanoseconds of either uptime or the
 * monotonic clock, depending on the device. Returns null when no clock gives a plausible frame age.
 */
function convertTimestamp(timestamp: number): number | null {
  const uptimeOffsetMs = NativeDevice.getUptimeOffsetMs();
  const nowMs = NativeDevice.getMonotonicMs();
  const isIos = Platform.OS === 'ios';
  const candidatesMs = isIos
    ? [timestamp * 1000 + uptimeOffsetMs]
    : [timestamp / 1e6, timestamp / 1e6 + uptimeOffsetMs];
  const frameMs = candidatesMs.find(
    timeMs => timeMs <= nowMs && nowMs - timeMs <= MAX_FRAME_AGE_MS,
  );
  return frameMs === undefined ? null : frameMs + (isIos ? 0 : ANDROID_EXPOSURE_DELAY_MS);
}

/** Dropping frames is intended, and the library logs a warning for each unless it has a listener. */
function ignoreDroppedFrame(): void {}

export function NativeCameraView({framing, fps, onFrame, onError}: CameraViewProps): ReactNode {
  const device = useCameraDevice('back', DEVICE_FILTER);
  const cameraRef = useRef<CameraRef>(null);
  const lastExposureMs = useRef(-Infinity);
  const [isFrameInFlight] = useState(() => createSynchronizable(false));
  const [previewAspectRatio, setPreviewAspectRatio] = useState<number>();

  const deliverCrop = useCallback(
    (crop: LumaCrop, timestamp: number) => {
      try {
        const monotonicMs = convertTimestamp(timestamp);
        // The reference is null after unmounting, when a last frame can still arrive.
        const controller = cameraRef.current?.controller;
        if (monotonicMs === null || !controller) {
          return;
        }
        if (monotonicMs - lastExposureMs.current >= EXPOSURE_INTERVAL_MS) {
          lastExposureMs.current = monotonicMs;
          // A refused adjustment leaves the previous exposure, and the next one retries it.
          adjustExposure(controller, crop).catch(() => undefined);
        }
        onFrame(crop, monotonicMs);
      } finally {
        isFrameInFlight.setBlocking(false);
      }
    },
    [isFrameInFlight, onFrame],
  );

  const cropFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        if (isFrameInFlight.getBlocking()) {
          return;
        }
        const [lumaPlane] = frame.getPlanes();
        // On Android the plane's own width includes the row padding.
        const plane = {
          bytes: new Uint8Array(lumaPlane.getPixelBuffer()),
          bytesPerRow: lumaPlane.bytesPerRow,
          width: frame.width,
          height: frame.height,
          rotationDegrees: ROTATION_DEGREES[frame.orientation],
        };
        const crop = cropLumaPlane(plane, framing, previewAspectRatio);
        isFrameInFlight.setBlocking(true);
        scheduleOnRN(deliverCrop, crop, frame.timestamp);
      } finally {
        frame.dispose();
      }
    },
    [deliverCrop, framing, isFrameInFlight, previewAspectRatio],
  );

  const frameOutput = useFrameOutput({
    pixelFormat: 'yuv',
    targetResolution: CommonResolutions.HD_16_9,
    onFrame: cropFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
  const outputs = useMemo(() => [frameOutput], [frameOutput]);

  useEffect(() => {
    const timer = device ? undefined : setTimeout(onError, DEVICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device, onError]);

  function readPreviewAspectRatio(): void {
    const size = cameraRef.current?.preview?.previewOutput?.currentResolution;
    setPreviewAspectRatio(size && Math.max(size.width / size.height, size.height / size.width));
  }

  return (
    device && (
      <Camera
        ref={cameraRef}
        isActive
        device={device}
        outputs={outputs}
        constraints={[{fps}]}
        // The framing box turns with the interface, so the frames must too, also under a rotation lock.
        orientationSource="interface"
        resizeMode="cover"
        // Android's default surface ignores the parent's clipping.
        implementationMode="compatible"
        enableNativeZoomGesture
        onPreviewStarted={readPreviewAspectRatio}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
