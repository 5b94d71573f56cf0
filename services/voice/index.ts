export {MAX_RECORDING_SEC} from './audioFormat';
export {createWavHeader, rewriteWavHeader} from './broadcastWav';
export {WAVEFORM_BAR_COUNT, type WaveformBar} from './levelHistory';
export * from './voiceService';
