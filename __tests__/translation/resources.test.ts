import {createTranslation} from '../../translation';
import {RESOURCES} from '../../translation/resources';

/** Returns `[dottedKey, text]` pairs. */
function listStrings(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listStrings(value, `${prefix}${key}.`),
  );
}

function getMatchesByKey(strings, listMatches) {
  return Object.fromEntries(strings.map(([key, text]) => [key, listMatches(text)]));
}

const {en, ...translatedResources} = RESOURCES;
const englishStrings = listStrings(en.translation);
const pluralKeys = englishStrings.flatMap(([key]) => key.match(/.*(?=_other$)/) ?? []);

describe.each(Object.entries(translatedResources))('%s', (language, {translation}) => {
  const strings = listStrings(translation);

  test.each([
    ['placeholders', text => text.match(/{{.*?}}/g)?.sort()],
    ['tags', text => text.match(/<.*?>/g)],
  ])('has the same keys and %s as English', (_name, listMatches) => {
    expect(getMatchesByKey(strings, listMatches)).toStrictEqual(
      getMatchesByKey(englishStrings, listMatches),
    );
  });

  test('has no empty string and no sentence copied from English', () => {
    const englishSentences = englishStrings
      .map(([, text]) => text)
      .filter(text => /[.?…]$/.test(text));
    expect(strings.filter(([, text]) => !text || englishSentences.includes(text))).toEqual([]);
  });

  test.each([0, 1, 1.5, 2, 100_000])('resolves every plural for count %d', count => {
    const {t} = createTranslation([language]);
    const usedLanguages = pluralKeys.map(key => t(key, {count, returnDetails: true}).usedLng);
    expect(new Set(usedLanguages)).toEqual(new Set([language]));
  });
});
