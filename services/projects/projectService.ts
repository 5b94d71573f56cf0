import type {StoreApi} from 'zustand/vanilla';
import {
  clampValue,
  EMPTY_LOG_FIELDS,
  type Fps,
  InputError,
  MAX_TAKE,
  parseProjectName,
  parseScene,
  parseTake,
  type Project,
} from '../../models';
import type {Clocks} from '../../platform/clocks';
import type {FileSystem} from '../../platform/fileSystem';
import {getAudioDirectory, getEntryKeyPrefix, getProjectKey, type RecordStore} from '../storage';
import {supportsDropFrame} from '../timecode';
import {createUniqueName, isNameTaken} from './projectNames';
import {
  type ProjectRepository,
  type ProjectState,
  selectCurrentProject,
  selectProjects,
} from './projectRepository';

export interface ProjectInput {
  name: string;
  fps: Fps;
  dropFrame: boolean;
}

/** Methods take text as typed, and reject with an `InputError` when it is invalid. */
export interface ProjectService {
  store: StoreApi<ProjectState>;
  createProject(input: ProjectInput): Promise<Project>;
  /**
   * Adds a copy of `source` under a new ID and an unused name. The copy stays marked as deleted until
   * `writeContent` resolves, so a failure or a kill leaves no part of it.
   */
  importProject(
    source: Project,
    writeContent: (projectId: string) => Promise<Partial<Project>>,
  ): Promise<Project>;
  selectProject(projectId: string): Promise<void>;
  renameProject(projectId: string, name: string): Promise<void>;
  setArchived(projectId: string, archived: boolean): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
  /** A new scene starts at take 1; a slated one continues after its highest take. */
  setScene(projectId: string, scene: string): Promise<void>;
  setTake(projectId: string, take: string): Promise<void>;
  stepTake(projectId: string, step: number): Promise<void>;
}

export interface ProjectDependencies {
  repository: ProjectRepository;
  records: RecordStore;
  fileSystem: FileSystem;
  clocks: Clocks;
}

/** Returns the highest slated take of `scene`, or 0. */
export function getSlatedTake({slatedTakes}: Project, scene: string): number {
  return new Map(slatedTakes).get(scene) ?? 0;
}

function clampTake(take: number): number {
  return clampValue(take, 1, MAX_TAKE);
}

export function createProjectService({
  repository,
  records,
  fileSystem,
  clocks,
}: ProjectDependencies): ProjectService {
  const {store, runExclusive, getProject, commitChanges, forceChanges} = repository;

  function createProjectId(): string {
    return `${Math.floor(clocks.getUtcMs()).toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
  }

  function assertNameAvailable(project: Project): void {
    if (isNameTaken(project, selectProjects(store.getState()))) {
      throw new InputError('name', 'nameTaken');
    }
  }

  /** An implicit selection is stored explicitly when another project opens, so that it does not move. */
  function getCurrentProjectId(): string | null {
    return selectCurrentProject(store.getState())?.id ?? store.getState().index.currentProjectId;
  }

  function insertProject(project: Project, currentProjectId: string | null): Promise<void> {
    const projectIds = [project.id, ...store.getState().index.projectIds];
    return commitChanges({project, index: {projectIds, currentProjectId}});
  }

  function updateProject(
    projectId: string,
    getChanges: (project: Project) => Partial<Project>,
  ): Promise<void> {
    return runExclusive(async () => {
      const current = getProject(projectId);
      const project = {...current, ...getChanges(current)};
      if (project.name !== current.name || project.archived !== current.archived) {
        assertNameAvailable(project);
      }
      await commitChanges({project, index: {currentProjectId: getCurrentProjectId()}});
    });
  }

  /** Removes files first and the project record last, so that an interruption leaves no orphan. */
  async function purgeProject(projectId: string): Promise<void> {
    await fileSystem.removePath(`${fileSystem.dataDirectory}/${getAudioDirectory(projectId)}`);
    const entryKeys = await records.listKeys(getEntryKeyPrefix(projectId));
    await records.removeRecords([...entryKeys, getProjectKey(projectId)]);
    await runExclusive(() =>
      forceChanges({
        index: {projectIds: store.getState().index.projectIds.filter(id => id !== projectId)},
      }),
    );
  }

  // A purge that fails stays recorded, and runs again at the next launch.
  void Promise.allSettled(
    store
      .getState()
      .allProjects.filter(project => project.isDeleted)
      .map(project => purgeProject(project.id)),
  );

  return {
    store,
    createProject: ({name, fps, dropFrame}) =>
      runExclusive(async () => {
        const project: Project = {
          id: createProjectId(),
          name: parseProjectName(name),
          fps,
          dropFrame: dropFrame && supportsDropFrame(fps),
          createdAt: new Date(clocks.getUtcMs()).toISOString(),
          archived: false,
          clapCounter: 0,
          currentScene: '1',
          currentTake: 1,
          chapter: 1,
          part: 1,
          ...EMPTY_LOG_FIELDS,
        };
        assertNameAvailable(project);
        await insertProject(project, project.id);
        return project;
      }),
    async importProject(source, writeContent) {
      const id = createProjectId();
      const staged = {...source, id, archived: false, deletedEntryIds: [], isDeleted: true};
      await runExclusive(() => insertProject(staged, getCurrentProjectId()));
      try {
        const changes = await writeContent(id);
        return await runExclusive(async () => {
          const name = createUniqueName(staged, selectProjects(store.getState()));
          const project = {...staged, ...changes, name, isDeleted: false};
          await commitChanges({project, index: {currentProjectId: getCurrentProjectId() ?? id}});
          return project;
        });
      } catch (error) {
        await purgeProject(id).catch(() => undefined);
        throw error;
      }
    },
    selectProject: projectId =>
      runExclusive(() => forceChanges({index: {currentProjectId: getProject(projectId).id}})),
    renameProject: (projectId, name) =>
      updateProject(projectId, () => ({name: parseProjectName(name)})),
    setArchived: (projectId, archived) => updateProject(projectId, () => ({archived})),
    async deleteProject(projectId) {
      await runExclusive(() =>
        forceChanges({project: {...getProject(projectId), isDeleted: true}}),
      );
      await purgeProject(projectId);
    },
    setScene: (projectId, input) =>
      updateProject(projectId, project => {
        const scene = parseScene(input);
        const currentTake = clampTake(getSlatedTake(project, scene) + 1);
        return scene === project.currentScene ? {} : {currentScene: scene, currentTake};
      }),
    setTake: (projectId, take) => updateProject(projectId, () => ({currentTake: parseTake(take)})),
    stepTake: (projectId, step) =>
      updateProject(projectId, project => ({currentTake: clampTake(project.currentTake + step)})),
  };
}
