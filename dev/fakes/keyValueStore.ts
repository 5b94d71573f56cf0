import type {KeyValueStore} from '../../platform/keyValueStore';

export function createMemoryKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    // Sorted as text, as SQLite and IndexedDB return them.
    getAllKeys: async () => [...values.keys()].sort(),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async pairs => Object.entries(pairs).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}
