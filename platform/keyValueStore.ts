/** Each call is one transaction of at most 500 keys. Concurrent calls are not ordered. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(values: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
