import {Platform} from 'react-native';
import {AudioManager, decodeAudioData, PlaybackNotificationManager} from 'react-native-audio-api';
import {AUDIO_SAMPLE_RATE, type AudioDevice, type AudioRoute} from '../audio';
import {openInput} from './audioInput';
import {openOutput} from './audioOutput';
import {toFileUrl} from './fileUrl';
import NativeDevice from './specs/NativeDevice';

function getRoute(): AudioRoute {
  const {kind, channelCount} = NativeDevice.getAudioRoute().output;
  return {
    kind: kind === 'builtIn' || kind === 'none' ? 'speaker' : kind,
    isMono: channelCount === 1,
  };
}

export function createNativeAudioDevice(): AudioDevice {
  return {
    doesInputRestartOutput: Platform.OS === 'ios',
    openOutput,
    openInput,
    getRoute,
    onRouteChange(listener) {
      // The event's payload can be an intermediate route of a session change that has since completed.
      const subscription = NativeDevice.onAudioRouteChange(() => listener(getRoute()));
      return () => subscription.remove();
    },
    onInterruptionChange(listener) {
      const subscription = AudioManager.addSystemEventListener('interruption', ({type}) =>
        listener(type === 'began'),
      );
      return () => subscription.remove();
    },
    async setSessionMode(mode) {
      const isActive = mode !== 'inactive';
      if (isActive) {
        AudioManager.setAudioSessionOptions({
          iosCategory: mode,
          // No voice processing, and the same output level in both categories.
          iosMode: 'default',
          // Recording keeps the current output. Without `mixWithOthers`, no other app is mixed into LTC.
          iosOptions: mode === 'playAndRecord' ? ['allowBluetoothA2DP', 'allowAirPlay'] : [],
        });
      }
      // On Android, this also requests or abandons audio focus.
      AudioManager.observeAudioInterruptions(isActive);
      await AudioManager.setAudioSessionActivity(isActive);
    },
    async setBackgroundNotification(notification) {
      // The notification starts the library's foreground service. iOS needs only its background mode.
      if (Platform.OS === 'android') {
        await (notification
          ? PlaybackNotificationManager.show({
              title: notification.title,
              artist: notification.text,
              state: 'playing',
            })
          : PlaybackNotificationManager.hide());
      }
    },
    async decodeFile(path) {
      // Android release builds treat a path without a scheme as a bundled asset.
      const buffer = await decodeAudioData(toFileUrl(path), AUDIO_SAMPLE_RATE);
      return buffer.getChannelData(0);
    },
  };
}
