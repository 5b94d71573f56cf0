export {
  type AudioSessionManager,
  createAudioSessionManager,
  type LtcReservation,
} from './audioSessionManager';
export type {InputEndReason, InputStream} from './inputStream';
export type {ChannelPeaks, LtcQueue} from './ltcQueue';
export type {AudioPlayer} from './player';
export {getCableLevelDb, isCableRoute, MIC_ATTENUATION_DB} from './routing';
export {convertDbToGain, convertMsToSamples, convertSamplesToMs, measurePeak} from './samples';
