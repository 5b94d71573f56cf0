import type {Adapters} from '../platform';
import {type AudioSessionManager, createAudioSessionManager} from './audio';
import {type BackupService, createBackupService} from './backup';
import {type BillingService, createBillingService} from './billing';
import {type ClockService, createClockService} from './clock';
import {createDisplayService, type DisplayService} from './display';
import {createExportService, type ExportService} from './export';
import {createLogService, type LogService} from './log';
import {createLtcOutputService, type LtcOutputService} from './ltcOutput';
import {createPermissionService, type PermissionService} from './permissions';
import {createProjectRepository, createProjectService, type ProjectService} from './projects';
import {createSettingsService, type SettingsService} from './settings';
import {createSharingService} from './sharing';
import {createSlateService, type SlateService} from './slate';
import {openStorage, type RecordStore} from './storage';
import {createVoiceService, type VoiceService} from './voice';

export interface Services extends Pick<Adapters, 'CameraView' | 'lifecycle'> {
  audio: AudioSessionManager;
  backup: BackupService;
  billing: BillingService;
  clock: ClockService;
  display: DisplayService;
  exports: ExportService;
  log: LogService;
  ltcOutput: LtcOutputService;
  permissions: PermissionService;
  projects: ProjectService;
  records: RecordStore;
  settings: SettingsService;
  slate: SlateService;
  voice: VoiceService;
}

/** Opens storage and connects the services. It reads no log, so its duration does not grow with one. */
export async function createServices(adapters: Adapters): Promise<Services> {
  const {clocks, fileSystem, lifecycle, locale, pdfRenderer} = adapters;
  const records = await openStorage(adapters.keyValueStore);
  const [settings, clock, repository, billing] = await Promise.all([
    createSettingsService(records),
    createClockService({clocks, lifecycle, records}),
    createProjectRepository(records),
    createBillingService({billing: adapters.billing, clocks, lifecycle, records}),
  ]);
  const projects = createProjectService({repository, records, fileSystem, clocks});
  const log = await createLogService({repository, records, fileSystem, clocks, clock});
  const audio = createAudioSessionManager({device: adapters.audio, clocks, lifecycle, settings});
  const permissions = createPermissionService(adapters.permissions, lifecycle);
  const sharing = createSharingService(adapters);
  return {
    audio,
    backup: createBackupService({...adapters, log, projects, records, sharing}),
    billing,
    CameraView: adapters.CameraView,
    clock,
    display: createDisplayService(adapters.display, lifecycle),
    exports: await createExportService({fileSystem, pdfRenderer, locale, records, sharing}),
    lifecycle,
    log,
    ltcOutput: createLtcOutputService({audio, clock, projects, settings}),
    permissions,
    projects,
    records,
    settings,
    slate: createSlateService({clocks, clock, log, audio}),
    voice: await createVoiceService({
      ...adapters,
      records,
      repository,
      log,
      clock,
      settings,
      audio,
      permissions,
    }),
  };
}
