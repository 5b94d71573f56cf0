// The rules for typed input, shared by the forms and the services.
import type {EntryType} from './entry';

export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_TAKE = 999;
const MAX_TEXT_LENGTH = 2000;
/** 150 s of speech can exceed the limit of a typed note. */
export const MAX_TRANSCRIPT_LENGTH = 5000;
const MAX_SCENE_LENGTH = 20;

export type InputField = 'name' | 'text' | 'scene' | 'take';
type InputErrorCode = 'required' | 'tooLong' | 'nameTaken' | 'invalidTake';

export class InputError extends Error {
  readonly field: InputField;
  readonly code: InputErrorCode;
  readonly limit?: number;

  constructor(field: InputField, code: InputErrorCode, limit?: number) {
    super(`${field} failed validation: ${code}${limit === undefined ? '' : `, limit ${limit}`}`);
    this.field = field;
    this.code = code;
    this.limit = limit;
  }
}

/** `maxLength` counts code points, so that an emoji is one character. */
function validateLength(text: string, field: InputField, maxLength: number): string {
  if (text === '') {
    throw new InputError(field, 'required');
  }
  if ([...text].length > maxLength) {
    throw new InputError(field, 'tooLong', maxLength);
  }
  return text;
}

function normalizeLine(input: string): string {
  return input.normalize('NFC').trim().replace(/\s+/g, ' ');
}

export function parseProjectName(input: string): string {
  return validateLength(normalizeLine(input), 'name', MAX_PROJECT_NAME_LENGTH);
}

export function areNamesEqual(first: string, second: string): boolean {
  return normalizeLine(first).toUpperCase() === normalizeLine(second).toUpperCase();
}

/** Only a note requires text. */
export function parseEntryText(input: string, type: EntryType): string | undefined {
  const text = input.trim();
  return text === '' && type !== 'note'
    ? undefined
    : validateLength(text, 'text', type === 'voice' ? MAX_TRANSCRIPT_LENGTH : MAX_TEXT_LENGTH);
}

/** Scenes are upper case, as on a slate, so `12a` and `12A` are one scene. */
export function parseScene(input: string): string {
  return validateLength(normalizeLine(input).toUpperCase(), 'scene', MAX_SCENE_LENGTH);
}

export function parseTake(input: string): number {
  const digits = input.normalize('NFKC').trim();
  const take = Number(digits);
  if (!/^\d+$/.test(digits) || take < 1 || take > MAX_TAKE) {
    throw new InputError('take', 'invalidTake', MAX_TAKE);
  }
  return take;
}

/** Returns undefined for blank `input`, otherwise the result of `parseValue`. */
export function parseOptional<Value>(
  input: string,
  parseValue: (input: string) => Value,
): Value | undefined {
  return input.trim() === '' ? undefined : parseValue(input);
}

/**
 * Parses a signed decimal with any plus, minus or dash sign and a point or comma as the decimal
 * separator. Returns null for anything else, digit grouping included.
 */
export function parseDecimal(input: string): number | null {
  const match = /^([+\-−–—]?)\s*(\d+[.,]?\d*|[.,]\d+)$/.exec(input.normalize('NFKC').trim());
  if (!match) {
    return null;
  }
  const magnitude = Number(match[2].replace(',', '.'));
  return match[1] === '' || match[1] === '+' ? magnitude : 0 - magnitude;
}
