import {installNativeModule} from './support/nativeModules';

installNativeModule('RNLocalize', {
  getLocales: () => [{languageTag: 'de-CH'}, {languageTag: 'en-GB'}],
  getNumberFormatSettings: () => ({decimalSeparator: ',', groupingSeparator: '.'}),
});
const {locale} = require('../../platform/native/locale');

test('locale reports the language tags in order, and the decimal separator', () => {
  expect(locale.getLanguageTags()).toEqual(['de-CH', 'en-GB']);
  expect(locale.getDecimalSeparator()).toBe(',');
});
