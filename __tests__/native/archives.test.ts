import {DeviceEventEmitter} from 'react-native';
import {installNativeModule} from './support/nativeModules';

const zipArchive = installNativeModule('RNZipArchive', {
  zipFolder: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
});
const {archives} = require('../../platform/native/archives');

function emitProgress(progress) {
  DeviceEventEmitter.emit('zipArchiveProgressEvent', {progress, filePath: ''});
}

test('createArchive reports progress until it resolves', async () => {
  zipArchive.zipFolder.mockImplementationOnce(async () => [0.5, 1].forEach(emitProgress));
  const onProgress = jest.fn();

  await archives.createArchive('/cache/package', '/cache/package.zip', onProgress);
  emitProgress(0.25);

  expect(zipArchive.zipFolder).toHaveBeenCalledWith('/cache/package', '/cache/package.zip', 1);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('extractArchive rejects and unsubscribes when extraction fails', async () => {
  zipArchive.unzip.mockRejectedValueOnce(new Error('corrupt archive'));
  const onProgress = jest.fn();

  await expect(archives.extractArchive('/a.zip', '/output', onProgress)).rejects.toThrow('corrupt');
  emitProgress(0.25);

  expect(zipArchive.unzip).toHaveBeenCalledWith('/a.zip', '/output', 'UTF-8', null);
  expect(onProgress).not.toHaveBeenCalled();
});

test('extractArchive extracts only memberPaths', async () => {
  await archives.extractArchive('/a.zip', '/output', jest.fn(), ['log.json']);

  expect(zipArchive.unzip).toHaveBeenLastCalledWith('/a.zip', '/output', 'UTF-8', ['log.json']);
});

test('listMembers returns paths without sanitizing them', async () => {
  const member = {path: '../log.json', size: 12, isDirectory: false};
  zipArchive.listContents.mockResolvedValueOnce([{...member, compressedSize: 8}]);

  await expect(archives.listMembers('/a.zip')).resolves.toMatchObject([member]);
});
