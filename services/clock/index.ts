export * from './clockService';
export * from './deviceTime';
export {type DriftEstimate, estimateDrift, getCorrectionPpm, type JamComparison} from './drift';
export * from './notices';
export {
  type ClockSnapshot,
  computeFramePosition,
  convertFramesToOffsetMs,
  convertOffsetMsToFrames,
} from './snapshot';
export {getManualOffsetMs, isJammed, type JamInput} from './transitions';
