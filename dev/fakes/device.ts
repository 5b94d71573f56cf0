import type {Adapters} from '../../platform';
import type {PermissionName, PermissionStatus} from '../../platform/permissions';
import {createFakeBilling} from '../billing.fake';
import {createDevArchives} from './archives';
import {createSimulatedAudioDevice} from './audioDevice';
import {createFakeClocks, type FakeClocks} from './clocks';
import {createDevFilePicker} from './filePicker';
import {createDevFileSystem, type DevFileSystem} from './fileSystem';
import {createMemoryKeyValueStore} from './keyValueStore';
import {createFakeLifecycle, type FakeLifecycle} from './lifecycle';
import {createDevPdfRenderer} from './pdfRenderer';
import {createDevSharing} from './sharing';
import {createScriptedTranscriber} from './transcriber';
import {interceptMutations, type MutationInterceptor} from './writeFaults';

interface FakeAdapters extends Adapters {
  audio: ReturnType<typeof createSimulatedAudioDevice>;
  billing: ReturnType<typeof createFakeBilling>;
  lifecycle: FakeLifecycle;
}

/** A phone for Node: what outlives the app's process, and the adapters of each launch. */
interface FakeDevice {
  clocks: FakeClocks;
  storedValues: Map<string, string>;
  fileSystem: DevFileSystem;
  display: {brightness: number | null; isKeptAwake: boolean};
  permissions: Record<PermissionName, PermissionStatus>;
  sharedFiles: Parameters<Parameters<typeof createDevSharing>[1]>[0][];
  /** Replace this to inject storage faults. */
  interceptMutation: MutationInterceptor;
  /** Kills the previous launch: its later mutations neither run nor settle. */
  createAdapters(): FakeAdapters;
}

/** The clocks follow `Date.now`, so they advance with fake timers. */
export function createFakeDevice(startTime = '2027-01-07T10:00:00Z'): FakeDevice {
  let launchCount = 0;
  const device: FakeDevice = {
    clocks: createFakeClocks(startTime, () => Date.now()),
    storedValues: new Map(),
    fileSystem: createDevFileSystem(),
    display: {brightness: null, isKeptAwake: false},
    permissions: {microphone: 'granted', camera: 'granted'},
    sharedFiles: [],
    interceptMutation: (_, runMutation) => runMutation(),
    createAdapters() {
      const launchNumber = ++launchCount;
      const interceptMutation: MutationInterceptor = (kind, runMutation) =>
        launchNumber === launchCount
          ? device.interceptMutation(kind, runMutation)
          : new Promise(() => undefined);
      const {clocks, display, permissions} = device;
      const fileSystem = interceptMutations(device.fileSystem, interceptMutation);
      return {
        archives: createDevArchives(fileSystem),
        audio: createSimulatedAudioDevice(clocks, fileSystem),
        billing: createFakeBilling(clocks),
        CameraView: () => null,
        clocks,
        display: {
          setBrightnessOverride: brightness => Object.assign(display, {brightness}),
          setKeepAwake: isKeptAwake => Object.assign(display, {isKeptAwake}),
        },
        filePicker: createDevFilePicker(fileSystem, async () => null),
        fileSystem,
        keyValueStore: interceptMutations(
          createMemoryKeyValueStore(device.storedValues),
          interceptMutation,
        ),
        lifecycle: createFakeLifecycle(),
        locale: {getLanguageTags: () => ['en-GB'], getDecimalSeparator: () => '.'},
        pdfRenderer: createDevPdfRenderer(fileSystem),
        permissions: {
          getStatus: async name => permissions[name],
          requestPermission: async name => permissions[name],
          openSettings: async () => undefined,
        },
        sharing: createDevSharing(fileSystem, file => device.sharedFiles.push(file)),
        transcriber: createScriptedTranscriber(),
      };
    },
  };
  return device;
}
