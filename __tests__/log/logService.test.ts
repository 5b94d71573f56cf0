import {createFullDiskInterceptor} from '../../dev/fakes/writeFaults';
import {importSampleShoot} from '../../dev/importSampleShoot';
import {launchApp, launchWithProject} from '../support/testDevice';

function logNote({log, clock, getProject}, text) {
  return log.logNote(getProject().id, clock.createTimestamp('25'), {text, scene: '', take: ''});
}

async function readTexts({log, getProject}) {
  return (await log.readEntries(getProject().id)).map(entry => entry.text);
}

test('entries keep their order when the wall clock steps backwards', async () => {
  const app = await launchWithProject();
  const texts = Array.from({length: 12}, (_, index) => `note ${index}`);
  for (const text of texts) {
    await logNote(app, text);
    app.device.clocks.stepUtc(-60_000);
  }
  const restarted = await launchApp(app.device);
  expect(restarted.log.store.getState()).toMatchObject({
    status: 'unloaded',
    latestEntry: {text: 'note 11'},
  });
  expect(await readTexts(restarted)).toEqual(texts);
});

test('a change during a load reaches the loaded log', async () => {
  const first = await launchWithProject();
  const entry = await logNote(first, 'before');
  const app = await launchApp(first.device);
  const {keyValueStore} = app.adapters;
  const {getMany} = keyValueStore;
  jest.spyOn(keyValueStore, 'getMany').mockImplementationOnce(async keys => {
    const staleValues = await getMany(keys);
    await app.log.editEntry(entry.id, {text: 'edited'});
    await logNote(app, 'during');
    return staleValues;
  });
  expect(await readTexts(app)).toEqual(['edited', 'during']);
});

test('an invalid record is skipped, reported and kept', async () => {
  const app = await launchWithProject();
  const key = `entry:${(await logNote(app, 'first')).id}`;
  await logNote(app, 'second');
  app.device.storedValues.set(key, '{"type":');
  const restarted = await launchApp(app.device);
  expect(await readTexts(restarted)).toEqual(['second']);
  expect(restarted.records.store.getState().invalidKeys).toEqual([key]);
  expect(app.device.storedValues.get(key)).toBe('{"type":');
});

test('a deletion can be undone for 5 s, at the original index', async () => {
  const app = await launchWithProject();
  const [, entry] = await Promise.all(['a', 'b', 'c'].map(text => logNote(app, text)));
  await app.log.deleteEntry(entry);
  await jest.advanceTimersByTimeAsync(4999);
  expect(await readTexts(app)).toEqual(['a', 'c']);
  await Promise.all([app.log.restoreEntry(entry), app.log.restoreEntry(entry)]);
  await jest.advanceTimersByTimeAsync(10_000);
  expect([await readTexts(app), app.getProject().entryCount]).toEqual([['a', 'b', 'c'], 3]);
  await app.log.deleteEntry(entry);
  await jest.advanceTimersByTimeAsync(5000);
  await app.log.restoreEntry(entry);
  expect(await app.log.editEntry(entry.id, {text: 'revived'})).toBeNull();
  expect(await readTexts(await launchApp(app.device))).toEqual(['a', 'c']);
});

test('on a full disk a write is rejected while deletion and undo succeed', async () => {
  const app = await launchWithProject();
  const [, entry] = await Promise.all(['kept', 'deleted'].map(text => logNote(app, text)));
  app.device.interceptMutation = createFullDiskInterceptor(() => true);
  await expect(logNote(app, 'rejected')).rejects.toThrow('ENOSPC');
  await app.log.deleteEntry(entry);
  await app.log.restoreEntry(entry);
  expect(await readTexts(app)).toEqual(['kept', 'deleted']);
  await app.log.deleteEntry(entry);
  await jest.advanceTimersByTimeAsync(5000);
  const restarted = await launchApp(app.device);
  expect(await readTexts(restarted)).toEqual(['kept']);
  await jest.advanceTimersByTimeAsync(0);
  expect(restarted.getProject().entryCount).toBe(1);
  await restarted.projects.deleteProject(entry.projectId);
  expect((await launchApp(app.device)).getProject()).toBeNull();
});

test('markers advance the counters, and undo restores them', async () => {
  const {log, getProject} = await launchWithProject();
  const {id} = getProject();
  await log.logMarker(id, 'nextPart');
  await log.logMarker(id, 'nextPart');
  const marker = await log.logMarker(id, 'nextChapter');
  expect(marker.entry).toMatchObject({type: 'nextChapter', chapter: 2, part: 1});
  await log.undoMarker(marker);
  expect(getProject()).toMatchObject({chapter: 1, part: 3, entryCount: 2});
  expect(log.store.getState().latestEntry).toMatchObject({type: 'nextPart', part: 3});
});

test('moving or deleting a clap updates the slated takes, and never frees its number', async () => {
  const {log, clock, getProject} = await launchWithProject();
  const clap = await log.logClap(getProject().id, clock.createTimestamp('25'));
  await log.editEntry(clap.id, {scene: '7b', take: '4'});
  expect(getProject().slatedTakes).toEqual([['7B', 4]]);
  await log.discardEntry(clap);
  expect(getProject()).toMatchObject({slatedTakes: [], clapCounter: 1});
});

test('a marker logged during an undo keeps its counters', async () => {
  const {log, getProject} = await launchWithProject();
  const marker = await log.logMarker(getProject().id, 'nextPart');
  await Promise.all([log.undoMarker(marker), log.logMarker(getProject().id, 'nextChapter')]);
  expect(getProject()).toMatchObject({chapter: 2, part: 1, entryCount: 1});
});

test('a long log shows its newest entries before the rest has loaded', async () => {
  const {device, adapters} = await launchApp();
  await importSampleShoot(adapters, {entryCount: 1200});
  const {log} = await launchApp(device);
  const states = [];
  log.store.subscribe(({status, items}) =>
    states.push([status, items.length, items.at(-1)?.entry.sequenceNumber]),
  );
  await log.loadLog();
  expect(states.slice(-2)).toEqual([
    ['loading', 100, 1200],
    ['loaded', 1200, 1200],
  ]);
});
