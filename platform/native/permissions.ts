import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {PermissionName, Permissions, PermissionStatus} from '../permissions';

/** The library's `denied` means that the prompt can still be shown. */
const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

function getPermission(name: PermissionName): Permission {
  const {ANDROID, IOS} = PERMISSIONS;
  return Platform.OS === 'android'
    ? {microphone: ANDROID.RECORD_AUDIO, camera: ANDROID.CAMERA}[name]
    : {microphone: IOS.MICROPHONE, camera: IOS.CAMERA}[name];
}

export const permissions: Permissions = {
  getStatus: async name => STATUSES[await check(getPermission(name))],
  requestPermission: async name => STATUSES[await request(getPermission(name))],
  openSettings: () => openSettings('application'),
};
