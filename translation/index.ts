// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import {RESOURCES} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

/** Uses the first supported tag of `languageTags`. Its region selects the date and number formats. */
export function createTranslation(languageTags: string[]): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTags.find(tag => tag.split('-')[0] in RESOURCES) ?? 'en',
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // React and the export writers escape text themselves.
    interpolation: {escapeValue: false},
  });
  return instance;
}
