import {NativeModules, Platform} from 'react-native';

/** Puts a stand-in under a library's real JavaScript. Call it before requiring the adapter. */
export function installNativeModule(name, methods) {
  NativeModules[name] = {addListener: jest.fn(), removeListeners: jest.fn(), ...methods};
  return NativeModules[name];
}

export function setPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
}
