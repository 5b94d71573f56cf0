import {readFileSync} from 'node:fs';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';

/** Version 1, as the first release writes it. Never regenerate it; a new version adds a fixture. */
export const FIXTURE_PATH = '__tests__/fixtures/backup-v1.zip';

type Members = Record<string, Uint8Array>;

export function readFixture() {
  return new Uint8Array(readFileSync(FIXTURE_PATH));
}

/** `editMembers` mutates the fixture's members, or returns a replacement for them. */
export function rezipFixture(editMembers: (members: Members) => Members | void) {
  const members = unzipSync(readFixture());
  return zipSync(editMembers(members) || members);
}

export function replaceInFixture(
  memberPath: string,
  pattern: string | RegExp,
  replacement: string,
) {
  return rezipFixture(members => {
    members[memberPath] = strToU8(strFromU8(members[memberPath]).replace(pattern, replacement));
  });
}

export function renameMembers(members: Members, getPath: (path: string) => string) {
  return Object.fromEntries(Object.entries(members).map(([path, bytes]) => [getPath(path), bytes]));
}
