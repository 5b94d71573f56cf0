import type {KeyValueStore} from '../../platform/keyValueStore';
import {SCHEMA_VERSION_KEY} from './keys';
import {createRecordStore, type RecordStore} from './recordStore';

/** Must be idempotent: a kill before the version is written runs it again. */
type Migration = (records: RecordStore) => Promise<void>;

/** Empty storage is version 1. The migration at index `i` upgrades version `i + 1` to `i + 2`. */
const MIGRATIONS: Migration[] = [];

export class UnsupportedVersionError extends Error {}

/** Upgrades storage to the current schema. Data of a newer version is rejected and left untouched. */
export async function openStorage(
  keyValueStore: KeyValueStore,
  migrations = MIGRATIONS,
): Promise<RecordStore> {
  const currentVersion = migrations.length + 1;
  const storedJson = (await keyValueStore.getMany([SCHEMA_VERSION_KEY]))[SCHEMA_VERSION_KEY];
  const storedVersion = Number(storedJson ?? 0);
  if (!(storedVersion <= currentVersion)) {
    throw new UnsupportedVersionError(
      `schemaVersion must be at most ${currentVersion}, received ${storedJson}`,
    );
  }
  const records = createRecordStore(keyValueStore);
  for (let version = storedVersion + 1; version <= currentVersion; version++) {
    await migrations[version - 2]?.(records);
    await records.writeRecords({[SCHEMA_VERSION_KEY]: version});
  }
  return records;
}
