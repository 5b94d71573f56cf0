import {AUDIO_SAMPLE_RATE, type AudioDevice} from '../../../platform/audio';
import type {Clocks} from '../../../platform/clocks';
import type {DevFileSystem} from '../../fakes/fileSystem';
import {openInput} from './input';
import {openOutput} from './output';

export {registerInputSource} from './input';

export function createBrowserAudioDevice(fileSystem: DevFileSystem, clocks: Clocks): AudioDevice {
  return {
    doesInputRestartOutput: false,
    openOutput,
    openInput: options => openInput(clocks, options),
    getRoute: () => ({kind: 'wired', isMono: false}),
    onRouteChange: () => () => undefined,
    onInterruptionChange: () => () => undefined,
    // A browser has no audio session, and keeps an audible tab running without a notification.
    setSessionMode: async () => undefined,
    setBackgroundNotification: async () => undefined,
    async decodeFile(path) {
      const {buffer} = await fileSystem.readBytes(path);
      const context = new OfflineAudioContext(1, 1, AUDIO_SAMPLE_RATE);
      return (await context.decodeAudioData(buffer)).getChannelData(0);
    },
  };
}
