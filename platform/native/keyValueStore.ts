import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from '../keyValueStore';

/** The name is part of the database's path: another name opens an empty database. */
const DATABASE_NAME = 'clapmark';

export const keyValueStore: KeyValueStore = createAsyncStorage(DATABASE_NAME);
