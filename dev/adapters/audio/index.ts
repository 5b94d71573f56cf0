import {AUDIO_SAMPLE_RATE, type AudioDevice, type AudioRoute} from '../../../platform/audio';
import type {Clocks} from '../../../platform/clocks';
import {defineDevSwitch} from '../../devControls';
import type {DevFileSystem} from '../../fakes/fileSystem';
import {openInput} from './input';
import {openOutput} from './output';

export {registerInputSource} from './input';

export function createBrowserAudioDevice(fileSystem: DevFileSystem, clocks: Clocks): AudioDevice {
  const routeKind = defineDevSwitch('audioRoute', 'Audio route', [
    'wired',
    'usb',
    'speaker',
    'bluetooth',
  ]);
  const phoneCall = defineDevSwitch('phoneCall', 'Phone call', ['none', 'active']);

  function getRoute(): AudioRoute {
    return {kind: routeKind.getState(), isMono: false};
  }

  return {
    doesInputRestartOutput: false,
    openOutput,
    openInput: options => openInput(clocks, options),
    getRoute,
    onRouteChange: listener => routeKind.subscribe(() => listener(getRoute())),
    onInterruptionChange: listener => phoneCall.subscribe(state => listener(state === 'active')),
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
