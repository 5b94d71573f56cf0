import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {clear, createStore, delMany, getMany, keys, setMany} from 'idb-keyval';
import type {KeyValueStore} from '../../platform/keyValueStore';
import {defineDevAction, defineDevSwitch} from '../devControls';
import {createDevFileSystem, type DevFileSystem} from '../fakes/fileSystem';
import {createFullDiskInterceptor, interceptMutations} from '../fakes/writeFaults';

/** Records and files, both in IndexedDB. */
export function createBrowserStorage(): {keyValueStore: KeyValueStore; fileSystem: DevFileSystem} {
  const disk = defineDevSwitch('disk', 'Disk', ['available', 'full']);
  const interceptor = createFullDiskInterceptor(() => disk.getState() === 'full');
  const asyncStorage = createAsyncStorage('clapmark');
  const keyValueStore: KeyValueStore = {
    getAllKeys: () => asyncStorage.getAllKeys(),
    getMany: recordKeys => asyncStorage.getMany(recordKeys),
    setMany: values => asyncStorage.setMany(values),
    removeMany: recordKeys => asyncStorage.removeMany(recordKeys),
  };
  const objectStore = createStore('clapmark-files', 'blocks');
  const fileSystem = createDevFileSystem({
    getKeys: () => keys<string>(objectStore),
    getValues: blockKeys => getMany(blockKeys, objectStore),
    setValues: pairs => setMany(pairs, objectStore),
    removeValues: blockKeys => delMany(blockKeys, objectStore),
  });

  defineDevAction('listFiles', null, fileSystem.listFiles);
  defineDevAction('readFile', null, fileSystem.readBytes);
  defineDevAction('readRecords', null, async (prefix: string) =>
    keyValueStore.getMany((await keyValueStore.getAllKeys()).filter(key => key.startsWith(prefix))),
  );
  defineDevAction('writeRecords', null, keyValueStore.setMany);
  defineDevAction('eraseData', 'Erase all data', async () => {
    await Promise.all([asyncStorage.clear(), clear(objectStore)]);
    localStorage.clear();
    window.location.reload();
  });
  return {
    keyValueStore: interceptMutations(keyValueStore, interceptor),
    fileSystem: interceptMutations(fileSystem, interceptor),
  };
}
