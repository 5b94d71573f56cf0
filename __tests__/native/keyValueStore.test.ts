import {installNativeModule} from './support/nativeModules';

const storage = installNativeModule('RNAsyncStorage', {getValues: jest.fn(), setValues: jest.fn()});
const {keyValueStore} = require('../../platform/native/keyValueStore');

test('setMany is one native call on the named database', async () => {
  await keyValueStore.setMany({a: '1', b: '2'});

  const expectedPairs = [
    {key: 'a', value: '1'},
    {key: 'b', value: '2'},
  ];
  expect(storage.setValues.mock.calls).toEqual([['clapmark', expectedPairs]]);
});

test('setMany rejects when the database write fails', async () => {
  storage.setValues.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(keyValueStore.setMany({a: '1'})).rejects.toThrow('disk is full');
});

test('getMany maps a missing key to null', async () => {
  storage.getValues.mockResolvedValueOnce([
    {key: 'a', value: '1'},
    {key: 'b', value: null},
  ]);

  await expect(keyValueStore.getMany(['a', 'b'])).resolves.toEqual({a: '1', b: null});
});
