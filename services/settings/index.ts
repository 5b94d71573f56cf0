import {createStore, type StoreApi} from 'zustand/vanilla';
import {DEFAULT_SETTINGS, type Settings, settingsSchema} from '../../models';
import {createSerialQueue} from '../concurrency';
import {type RecordStore, SETTINGS_KEY} from '../storage';

export interface SettingsService {
  store: StoreApi<Settings>;
  /** The store changes once the write has succeeded. Pass a function to step from the latest value. */
  updateSettings(
    changes: Partial<Settings> | ((settings: Settings) => Partial<Settings>),
  ): Promise<void>;
}

export async function createSettingsService(records: RecordStore): Promise<SettingsService> {
  const storedSettings = await records.readRecord(SETTINGS_KEY, settingsSchema);
  const store = createStore(() => storedSettings ?? DEFAULT_SETTINGS);
  const enqueueUpdate = createSerialQueue();
  return {
    store,
    updateSettings: changes =>
      enqueueUpdate(async () => {
        const current = store.getState();
        const settings = settingsSchema.parse({
          ...current,
          ...(typeof changes === 'function' ? changes(current) : changes),
        });
        await records.writeRecords({[SETTINGS_KEY]: settings});
        store.setState(settings);
      }),
  };
}
