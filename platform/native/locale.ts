import {getLocales, getNumberFormatSettings} from 'react-native-localize';
import type {Locale} from '../locale';

export const locale: Locale = {
  getLanguageTags: () => getLocales().map(({languageTag}) => languageTag),
  getDecimalSeparator: () => getNumberFormatSettings().decimalSeparator,
};
