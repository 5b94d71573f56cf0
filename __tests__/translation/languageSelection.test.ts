import {createTranslation} from '../../translation';

test.each([
  [['en-GB'], 'Tail slate'],
  [['de'], 'Schlussklappe'],
  [['de-CH'], 'Schlussklappe'],
  [['es-419'], 'Claqueta final'],
  [['fr-CA'], 'Clap de fin'],
  [['it-CH'], 'Ciak in coda'],
  [['nl-BE'], 'Eindklap'],
  [['de-Latn-DE'], 'Schlussklappe'],
  [['en-US', 'de-DE'], 'Tail slate'],
  [['ca-ES', 'es-ES', 'en-GB'], 'Claqueta final'],
  [['ja-JP', 'zh-Hans-CN'], 'Tail slate'],
  [[], 'Tail slate'],
])('%j selects the first supported language, or English', (languageTags, expected) => {
  expect(createTranslation(languageTags).t('slate.tailSlate')).toBe(expected);
});

test.each([
  ['de-DE', '±1,5 Frames'],
  ['de-CH', '±1.5 Frames'],
  ['es-ES', '±1,5 fotogramas'],
  ['es-419', '±1.5 fotogramas'],
  ['fr-CA', '±1,5 image'],
  ['pl-PL', '±1.5 frames'],
])('%s selects the decimal separator and the plural rule', (languageTag, expected) => {
  expect(createTranslation([languageTag]).t('sync.tolerance', {count: 1.5})).toBe(expected);
});

test.each([
  ['en-US', 'Mar 7, 2027'],
  ['de-DE', '7. März 2027'],
  ['fr-FR', '7 mars 2027'],
])('%s selects the date format', (languageTag, expected) => {
  const date = new Date(2027, 2, 7);
  expect(createTranslation([languageTag]).t('billing.date', {date})).toBe(expected);
});
