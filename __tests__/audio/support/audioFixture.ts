import {
  type AudioCharacteristics,
  createSimulatedAudioDevice,
} from '../../../dev/fakes/audioDevice';
import {createFakeClocks} from '../../../dev/fakes/clocks';
import {createDevFileSystem} from '../../../dev/fakes/fileSystem';
import {createMemoryKeyValueStore} from '../../../dev/fakes/keyValueStore';
import {createFakeLifecycle} from '../../../dev/fakes/lifecycle';
import {createAudioSessionManager} from '../../../services/audio';
import {createSettingsService} from '../../../services/settings';
import {createRecordStore} from '../../../services/storage';

export const NOTIFICATION = {title: 'LTC out', text: 'Sending timecode'};

/** The clocks do not follow JS timers, which stay stopped under `jest.useFakeTimers`. */
export async function createAudioFixture(characteristics?: AudioCharacteristics) {
  const clocks = createFakeClocks('2027-01-07T10:00:00Z');
  const fileSystem = createDevFileSystem();
  const lifecycle = createFakeLifecycle();
  const records = createRecordStore(createMemoryKeyValueStore());
  const settings = await createSettingsService(records);
  const device = createSimulatedAudioDevice(clocks, fileSystem, characteristics);
  const audio = createAudioSessionManager({device, clocks, lifecycle, settings});
  return {clocks, fileSystem, lifecycle, records, settings, device, audio};
}
