import {readFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {createFakeDevice} from '../../dev/fakes/device';
import {selectProjects} from '../../services/projects';
import records from '../fixtures/storage-v1/records.json';
import {launchApp} from '../support/testDevice';

const AUDIO_PATH = 'audio/myleaf40-o9ekox5v/3.wav';

function listRecords(prefix) {
  return Object.keys(records)
    .filter(key => key.startsWith(prefix))
    .map(key => records[key]);
}

test('storage version 1 opens whole', async () => {
  const device = createFakeDevice();
  device.clocks.rebootDevice(2 * 3_600_000);
  Object.entries(records).forEach(([key, value]) =>
    device.storedValues.set(key, JSON.stringify(value)),
  );
  await device.fileSystem.makeDirectory(dirname(`/data/${AUDIO_PATH}`));
  await device.fileSystem.appendBytes(
    `/data/${AUDIO_PATH}`,
    readFileSync(`${__dirname}/../fixtures/storage-v1/${AUDIO_PATH}`),
  );
  const offlineBilling = {
    onChange: jest.fn(),
    getStatus: () => Promise.reject(new Error('offline')),
  };
  const app = await launchApp(device, {billing: offlineBilling});

  const projects = selectProjects(app.projects.store.getState()).reverse();
  const entries = (await Promise.all(projects.map(({id}) => app.log.readEntries(id)))).flat();
  expect(projects).toMatchObject(listRecords('project:'));
  expect(entries).toMatchObject(listRecords('entry:'));
  expect(app.getProject().name).toBe('Nuit américaine');
  expect(app.settings.store.getState()).toMatchObject(records.settings);
  expect(app.exports.store.getState()).toMatchObject(records.exportPreferences);
  expect(app.billing.store.getState().isPro).toBe(true);
  expect(app.clock.store.getState().sync).toMatchObject({
    userBits: '270107A1',
    jams: records.syncState.jams,
  });
  expect(app.clock.createTimestamp('29.97DF').tcText).toBe('14:59:57;02');
  const player = await app.voice.loadPlayer(entries.find(entry => entry.type === 'voice'));
  expect(player.durationSec).toBeCloseTo(0.219, 3);
  expect(app.records.store.getState().invalidKeys).toEqual([]);
});
