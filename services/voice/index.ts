export {createWavHeader, rewriteWavHeader} from './broadcastWav';
