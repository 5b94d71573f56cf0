export {createCableJamSession, MIN_INPUT_LEVEL_DB} from './cableSession';
export {
  type CameraJamSession,
  type CameraJamState,
  createCameraJamSession,
  getCameraFps,
} from './cameraSession';
export {commitTypedJam, computeMasterOffsetFrames, type JamResult} from './commitJam';
export {type DisplayRead, estimateJam, type JamPosition} from './estimateJam';
export * from './syncInput';
