import type {Entry, EntryType} from '../../models';

export interface IndexedEntry {
  entry: Entry;
  searchText: string;
}

export interface LogFilter {
  query: string;
  types: readonly EntryType[] | null;
  scene: string | null;
  /** The localized name of each type, so that a query such as "good take" matches. */
  typeLabels: Record<EntryType, string>;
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
  return {entry, searchText: foldText(`${text}\n${scene}\n${clapNumber}`)};
}

/** Returns a predicate for one folded query term. Only a term with a separator matches timecode. */
function createTermMatcher(
  term: string,
  typeLabels: LogFilter['typeLabels'],
): (item: IndexedEntry) => boolean {
  const matchesType = Object.fromEntries(
    Object.entries(typeLabels).map(([type, label]) => [type, foldText(label).includes(term)]),
  );
  const timecodeTerm = /\d[:;.]/.test(term) ? term.replace(/[;.]/g, ':') : null;
  return ({entry, searchText}) =>
    searchText.includes(term) ||
    matchesType[entry.type] ||
    (timecodeTerm !== null && entry.tcText.replace(';', ':').includes(timecodeTerm));
}

/** Returns a predicate that accepts the items which match the filters and every term of the query. */
export function createLogMatcher({
  query,
  types,
  scene,
  typeLabels,
}: LogFilter): (item: IndexedEntry) => boolean {
  const termMatchers = foldText(query)
    .split(/\s+/)
    .filter(Boolean)
    .map(term => createTermMatcher(term, typeLabels));
  return item =>
    (types === null || types.includes(item.entry.type)) &&
    (scene === null || item.entry.scene === scene) &&
    termMatchers.every(matchesTerm => matchesTerm(item));
}
