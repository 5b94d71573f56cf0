import type {ZodType} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStore} from '../../platform/keyValueStore';
import {createSerialQueue} from '../concurrency';

const MAX_BATCH_SIZE = 500;

/** JSON values by storage key. */
export type Records = Record<string, unknown>;

export interface RecordStore {
  /** Keys whose value failed validation. Those records are skipped and left in storage. */
  store: StoreApi<{invalidKeys: string[]}>;
  listKeys(prefix: string): Promise<string[]>;
  /** Resolves to null when the record is missing or invalid. */
  readRecord<Value>(key: string, schema: ZodType<Value>): Promise<Value | null>;
  /** Omits missing and invalid records. */
  readRecords<Value>(keys: string[], schema: ZodType<Value>): Promise<Value[]>;
  /** Writes at most 500 records in one transaction. All writes and removals run in call order. */
  writeRecords(records: Records): Promise<void>;
  removeRecords(keys: string[]): Promise<void>;
}

export function splitBatches<Item>(items: Item[]): Item[][] {
  return Array.from({length: Math.ceil(items.length / MAX_BATCH_SIZE)}, (_, batchIndex) =>
    items.slice(batchIndex * MAX_BATCH_SIZE, (batchIndex + 1) * MAX_BATCH_SIZE),
  );
}

/** Returns null when `json` is malformed or does not satisfy `schema`. */
export function parseRecord<Value>(json: string, schema: ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function createRecordStore(keyValueStore: KeyValueStore): RecordStore {
  const store = createStore(() => ({invalidKeys: [] as string[]}));
  const enqueueWrite = createSerialQueue();

  async function readRecords<Value>(keys: string[], schema: ZodType<Value>): Promise<Value[]> {
    const values: Value[] = [];
    const invalidKeys: string[] = [];
    for (const batch of splitBatches(keys)) {
      const jsonByKey = await keyValueStore.getMany(batch);
      for (const key of batch) {
        const json = jsonByKey[key];
        if (typeof json !== 'string') {
          continue;
        }
        const value = parseRecord(json, schema);
        if (value === null) {
          invalidKeys.push(key);
        } else {
          values.push(value);
        }
      }
    }
    if (invalidKeys.length > 0) {
      store.setState(state => ({
        invalidKeys: [...new Set([...state.invalidKeys, ...invalidKeys])],
      }));
    }
    return values;
  }

  return {
    store,
    readRecords,
    readRecord: async (key, schema) => (await readRecords([key], schema))[0] ?? null,
    listKeys: async prefix =>
      (await keyValueStore.getAllKeys()).filter(key => key.startsWith(prefix)),
    writeRecords(records) {
      const pairs = Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]);
      return enqueueWrite(() => keyValueStore.setMany(Object.fromEntries(pairs)));
    },
    async removeRecords(keys) {
      for (const batch of splitBatches(keys)) {
        await enqueueWrite(() => keyValueStore.removeMany(batch));
        store.setState(state => ({
          invalidKeys: state.invalidKeys.filter(key => !batch.includes(key)),
        }));
      }
    },
  };
}
