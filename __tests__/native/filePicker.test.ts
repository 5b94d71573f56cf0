import {TurboModuleRegistry} from 'react-native';
import {moveFile, unlink} from 'react-native-fs';
import type {FilePicker} from '../../platform/filePicker';

jest.mock('react-native-fs', () => ({moveFile: jest.fn(), unlink: jest.fn()}));

const nativeModule = {pick: jest.fn(), keepLocalCopy: jest.fn()};
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(nativeModule);
const filePicker: FilePicker = require('../../platform/native/filePicker').createNativeFilePicker();

beforeEach(() => nativeModule.pick.mockResolvedValue([{uri: 'file:///Inbox/Day%201.zip'}]));

test("copyFile moves the library's copy to destinationPath and removes its directory", async () => {
  nativeModule.keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///App%20Caches/uuid/document'},
  ]);
  const file = await filePicker.pickArchive();
  await file!.copyFile('/cache/restore/backup.zip');
  expect(moveFile).toHaveBeenCalledWith('/App Caches/uuid/document', '/cache/restore/backup.zip');
  expect(unlink).toHaveBeenCalledWith('/App Caches/uuid');
});

test('copyFile rejects when keepLocalCopy resolves with an error status', async () => {
  nativeModule.keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);
  const file = await filePicker.pickArchive();
  await expect(file!.copyFile('/cache/restore/backup.zip')).rejects.toThrow('ENOSPC');
});

test('pickArchive resolves to null on cancellation, and rejects on any other error', async () => {
  nativeModule.pick
    .mockRejectedValueOnce({code: 'OPERATION_CANCELED'})
    .mockRejectedValueOnce({code: 'NULL_PRESENTER'});
  expect(await filePicker.pickArchive()).toBeNull();
  await expect(filePicker.pickArchive()).rejects.toEqual({code: 'NULL_PRESENTER'});
});
