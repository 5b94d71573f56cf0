import {createFakeDevice} from '../../dev/fakes/device';
import {createServices} from '../../services';
import {selectCurrentProject} from '../../services/projects';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Starts all services on `device`. A second launch on the same device is a restart after a kill. */
export async function launchApp(device = createFakeDevice(), adapterOverrides = {}) {
  const adapters = {...device.createAdapters(), ...adapterOverrides};
  const services = await createServices(adapters);
  return {
    ...services,
    device,
    adapters,
    getProject: () => selectCurrentProject(services.projects.store.getState()),
  };
}

export async function launchWithProject({frameRate = '25', startTime = undefined} = {}) {
  const app = await launchApp(createFakeDevice(startTime));
  await app.projects.createProject({
    name: 'Day 1',
    fps: parseFloat(frameRate),
    dropFrame: frameRate.endsWith('DF'),
  });
  return app;
}
