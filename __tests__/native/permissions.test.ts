import {installNativeModule, setPlatform} from './support/nativeModules';

const nativeModule = installNativeModule('RNPermissions', {
  check: jest.fn(),
  request: jest.fn(),
  openSettings: jest.fn(),
});
const {permissions} = require('../../platform/native/permissions');

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('getStatus maps %s to %s', async (libraryStatus, expectedStatus) => {
  nativeModule.check.mockResolvedValueOnce(libraryStatus);

  await expect(permissions.getStatus('camera')).resolves.toBe(expectedStatus);
});

test.each([
  ['microphone', 'ios', 'ios.permission.MICROPHONE'],
  ['camera', 'ios', 'ios.permission.CAMERA'],
  ['microphone', 'android', 'android.permission.RECORD_AUDIO'],
  ['camera', 'android', 'android.permission.CAMERA'],
])('requestPermission for %s on %s requests %s', async (name, platform, expectedPermission) => {
  setPlatform(platform);
  nativeModule.request.mockResolvedValueOnce('blocked');

  await expect(permissions.requestPermission(name)).resolves.toBe('denied');
  expect(nativeModule.request).toHaveBeenLastCalledWith(expectedPermission);
});

test("openSettings opens the app's page", async () => {
  await permissions.openSettings();

  expect(nativeModule.openSettings).toHaveBeenCalledWith('application');
});
