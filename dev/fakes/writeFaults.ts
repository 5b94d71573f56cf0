import type {FileSystem} from '../../platform/fileSystem';
import type {KeyValueStore} from '../../platform/keyValueStore';

/** `write` needs free space; `remove` does not. */
type MutationKind = 'write' | 'remove';

/** Wraps one mutation. It can reject before or after `runMutation`, or never settle to simulate a kill. */
export type MutationInterceptor = (
  kind: MutationKind,
  runMutation: () => Promise<void>,
) => Promise<void>;

const MUTATION_KINDS: Partial<Record<keyof KeyValueStore | keyof FileSystem, MutationKind>> = {
  setMany: 'write',
  removeMany: 'remove',
  makeDirectory: 'write',
  copyFile: 'write',
  moveFile: 'write',
  writeText: 'write',
  appendBytes: 'write',
  overwriteBytes: 'write',
  removePath: 'remove',
};

/** Returns `storage` with every mutating method passed through `interceptMutation`. */
export function interceptMutations<Storage extends KeyValueStore | FileSystem>(
  storage: Storage,
  interceptMutation: MutationInterceptor,
): Storage {
  const members = Object.entries(storage).map(([name, member]) => {
    const kind = MUTATION_KINDS[name as keyof typeof MUTATION_KINDS];
    return [
      name,
      kind ? (...args: unknown[]) => interceptMutation(kind, () => member(...args)) : member,
    ];
  });
  return Object.fromEntries(members);
}

export function createFullDiskInterceptor(isDiskFull: () => boolean): MutationInterceptor {
  return (kind, runMutation) =>
    kind === 'write' && isDiskFull()
      ? Promise.reject(new Error('ENOSPC: no space left on device'))
      : runMutation();
}
