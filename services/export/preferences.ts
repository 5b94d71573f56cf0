import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Locale} from '../../platform/locale';
import {EXPORT_PREFERENCES_KEY, type RecordStore} from '../storage';
import {CSV_DELIMITERS, EXPORT_FORMATS} from './request';

export const ALIGNMENT_MODES = ['timecode', 'clap'] as const;

const preferencesSchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  delimiter: z.enum(CSV_DELIMITERS),
  alignmentMode: z.enum(ALIGNMENT_MODES),
  hasCameraKeptRolling: z.boolean(),
});

export type ExportPreferences = z.infer<typeof preferencesSchema>;

export interface ExportPreferenceStore {
  /** The latest choices in the Export sheet. */
  store: StoreApi<ExportPreferences>;
  updatePreferences(changes: Partial<ExportPreferences>): void;
}

export async function createPreferenceStore(
  records: RecordStore,
  locale: Locale,
): Promise<ExportPreferenceStore> {
  const storedPreferences = await records.readRecord(EXPORT_PREFERENCES_KEY, preferencesSchema);
  const store = createStore<ExportPreferences>(
    () =>
      storedPreferences ?? {
        format: 'pdf',
        // Excel expects a semicolon wherever the comma is the decimal separator.
        delimiter: locale.getDecimalSeparator() === ',' ? ';' : ',',
        alignmentMode: 'timecode',
        hasCameraKeptRolling: false,
      },
  );
  return {
    store,
    updatePreferences(changes) {
      store.setState(changes);
      // After a failed write the choice still applies until the app exits.
      records.writeRecords({[EXPORT_PREFERENCES_KEY]: store.getState()}).catch(() => undefined);
    },
  };
}
