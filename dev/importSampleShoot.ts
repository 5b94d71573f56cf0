import type {Adapters} from '../platform';
import {importLog} from '../services/log';
import {createProjectRepository, createProjectService} from '../services/projects';
import {openStorage} from '../services/storage';
import {createSampleShoot} from './sampleShoot';

/** Stores a sample shoot as the current project. Running services see it only after a restart. */
export async function importSampleShoot(
  {keyValueStore, fileSystem, clocks}: Pick<Adapters, 'keyValueStore' | 'fileSystem' | 'clocks'>,
  options: Parameters<typeof createSampleShoot>[0],
): Promise<void> {
  const records = await openStorage(keyValueStore);
  const repository = await createProjectRepository(records);
  const projects = createProjectService({repository, records, fileSystem, clocks});
  const project = await importLog(
    {projects, records, fileSystem},
    {...createSampleShoot(options), getSourceAudioPath: entry => entry.audioPath!},
  );
  await projects.selectProject(project.id);
}
