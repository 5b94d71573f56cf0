import type {Entry, EntryType} from '../../models';

export interface IndexedEntry {
  entry: Entry;
  searchText: string;
  utcMs: number;
}

type SearchField = 'scene' | 'take' | 'clapNumber' | 'chapter' | 'part';

/** The localized words that a row shows beside an entry's text. */
export interface SearchLabels {
  types: Record<EntryType, string>;
  flags: Record<'isMos' | 'isTailSlate', string>;
  fields: Record<SearchField, string>;
}

export interface LogFilter {
  query: string;
  types: readonly EntryType[] | null;
  scene: string | null;
  labels: SearchLabels;
}

/** Characters that Unicode decomposition leaves unchanged, with what users type for them. */
const CHARACTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const FOLDED_CHARACTERS = new RegExp(
  `[\\u0300-\\u036f${Object.keys(CHARACTER_FOLDS).join('')}]`,
  'g',
);

/** Removes differences of letter case and accents. */
export function foldText(text: string): string {
  // Hermes calls into the platform for `normalize`, which ASCII text does not need.
  return /^[\n -~]*$/.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(FOLDED_CHARACTERS, character => CHARACTER_FOLDS[character] ?? '');
}

export function indexEntry(entry: Entry): IndexedEntry {
  const {text = '', scene = '', clapNumber = ''} = entry;
  return {
    entry,
    utcMs: Date.parse(entry.wallClock),
    searchText: foldText(`${text}\n${scene}\n${clapNumber}`),
  };
}

type ItemMatcher = (item: IndexedEntry) => boolean;

/** `term` is folded. Only a term with a separator matches timecode. */
function createTermMatcher(term: string, labels: SearchLabels): ItemMatcher {
  const matchesLabel = Object.fromEntries(
    Object.entries({...labels.types, ...labels.flags}).map(([key, label]) => [
      key,
      foldText(label).includes(term),
    ]),
  );
  const timecodeTerm = /\d[:;.]/.test(term) ? term.replace(/[;.]/g, ':') : null;
  return ({entry, searchText}) =>
    searchText.includes(term) ||
    matchesLabel[entry.type] ||
    (entry.isMos === true && matchesLabel.isMos) ||
    (entry.isTailSlate === true && matchesLabel.isTailSlate) ||
    (timecodeTerm !== null && entry.tcText.replace(';', ':').includes(timecodeTerm));
}

/**
 * Returns a matcher for a field's label followed by a number, such as `take 3`, or else null.
 * `scene 12` includes 12A, and the same words in an entry's text match too.
 */
function createFieldMatcher(
  label: string,
  value: string,
  labels: SearchLabels,
): ItemMatcher | null {
  const field = (Object.keys(labels.fields) as SearchField[]).find(
    key => foldText(labels.fields[key]) === label,
  );
  if (!field || !/^\d\w*$/.test(value)) {
    return null;
  }
  const valuePattern = new RegExp(`^${value}(?!\\d)`, 'i');
  const phrase = `${label} ${value}`;
  return ({entry, searchText}) =>
    valuePattern.test(String(entry[field])) || searchText.includes(phrase);
}

/** Returns a predicate that accepts the items which match the filters and every term of the query. */
export function createLogMatcher({query, types, scene, labels}: LogFilter): ItemMatcher {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  const matchers: ItemMatcher[] = [];
  for (let index = 0; index < terms.length;) {
    const fieldMatcher = createFieldMatcher(terms[index], terms[index + 1] ?? '', labels);
    matchers.push(fieldMatcher ?? createTermMatcher(terms[index], labels));
    index += fieldMatcher ? 2 : 1;
  }
  return item =>
    (types === null || types.includes(item.entry.type)) &&
    (scene === null || item.entry.scene === scene) &&
    matchers.every(matchesItem => matchesItem(item));
}
