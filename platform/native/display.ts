import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import type {Display} from '../display';
import NativeDevice from './specs/NativeDevice';

export const display: Display = {
  setBrightnessOverride: brightness =>
    brightness === null
      ? NativeDevice.restoreBrightness()
      : NativeDevice.overrideBrightness(brightness),
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
