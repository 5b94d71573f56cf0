import {createMemoryKeyValueStore} from '../../dev/fakes/keyValueStore';
import {openStorage, UnsupportedVersionError} from '../../services/storage';

test('openStorage runs each pending migration once, in order, and resumes after a failure', async () => {
  const values = new Map([['schemaVersion', '1']]);
  const migrations = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('ENOSPC'))];
  await expect(openStorage(createMemoryKeyValueStore(values), migrations)).rejects.toThrow(
    'ENOSPC',
  );
  expect(values.get('schemaVersion')).toBe('2');
  await openStorage(createMemoryKeyValueStore(values), migrations);
  await openStorage(createMemoryKeyValueStore(values), migrations);
  expect(values.get('schemaVersion')).toBe('3');
  expect(migrations.map(migration => migration.mock.calls.length)).toEqual([1, 2]);
});

test('openStorage leaves data of a newer version untouched', async () => {
  const pairs = [
    ['schemaVersion', '99'],
    ['settings', '{"future":true}'],
  ];
  const values = new Map(pairs);
  await expect(openStorage(createMemoryKeyValueStore(values))).rejects.toThrow(
    UnsupportedVersionError,
  );
  expect([...values]).toEqual(pairs);
});
