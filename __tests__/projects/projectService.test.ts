import {selectIsFirstLaunch} from '../../services/projects';
import {launchApp, launchWithProject} from '../support/testDevice';

const RATE = {fps: 25, dropFrame: false};
const NAME_TAKEN = {field: 'name', code: 'nameTaken'};

test('names are unique among open projects after trimming and ignoring case', async () => {
  const {projects, getProject} = await launchWithProject();
  const first = getProject();
  await expect(projects.createProject({name: '  DAY  1 ', ...RATE})).rejects.toMatchObject(
    NAME_TAKEN,
  );
  const second = await projects.createProject({name: 'Day 2', ...RATE});
  await expect(projects.renameProject(second.id, 'day 1')).rejects.toMatchObject(NAME_TAKEN);
  await projects.setArchived(first.id, true);
  await projects.renameProject(second.id, 'day 1');
  await expect(projects.setArchived(first.id, false)).rejects.toMatchObject(NAME_TAKEN);
});

test('drop-frame is stored only at a rate that has it', async () => {
  const {projects} = await launchApp();
  expect(await projects.createProject({name: 'A', fps: 23.976, dropFrame: true})).toMatchObject({
    dropFrame: false,
  });
});

test('archiving the current project selects another, and unarchiving keeps that selection', async () => {
  const {projects, getProject, device} = await launchWithProject();
  const second = await projects.createProject({name: 'Day 2', ...RATE});
  await projects.setArchived(second.id, true);
  expect(getProject().name).toBe('Day 1');
  await projects.setArchived(second.id, false);
  expect((await launchApp(device)).getProject().name).toBe('Day 1');
});

test('a new scene starts at take 1, and a slated scene continues after its last take', async () => {
  const {projects, log, clock, getProject, device} = await launchWithProject();
  const {id} = getProject();
  await projects.setScene(id, '12A');
  await projects.setTake(id, '3');
  await log.logClap(id, clock.createTimestamp('25'));
  await projects.setTake(id, '9');
  await projects.setScene(id, '__proto__');
  expect(getProject().currentTake).toBe(1);
  const restarted = await launchApp(device);
  await restarted.projects.setScene(id, ' 12a');
  expect(restarted.getProject()).toMatchObject({currentScene: '12A', currentTake: 4});
  expect(restarted.log.store.getState().status).toBe('unloaded');
});

test('deleting the last project removes its records and does not restart onboarding', async () => {
  const {projects, log, getProject, device} = await launchWithProject();
  const {id} = getProject();
  await log.logMarker(id, 'goodTake');
  await projects.setArchived(id, true);
  await projects.renameProject(id, 'Old');
  await projects.deleteProject(id);
  expect([...device.storedValues.keys()].filter(key => key.includes(id))).toEqual([]);
  expect(selectIsFirstLaunch((await launchApp(device)).projects.store.getState())).toBe(false);
});

test('an invalid project index is rebuilt from the project records', async () => {
  const {device} = await launchWithProject();
  device.storedValues.set('projectIndex', '{"projectI');
  expect((await launchApp(device)).getProject().name).toBe('Day 1');
});
