import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {type Project, projectSchema} from '../../models';
import {createSerialQueue, type SerialQueue} from '../concurrency';
import {
  getProjectKey,
  PROJECT_INDEX_KEY,
  PROJECT_KEY_PREFIX,
  type Records,
  type RecordStore,
} from '../storage';

/** Lists the projects, so that start-up does not enumerate every entry key. */
const projectIndexSchema = z.object({
  projectIds: z.array(z.string()),
  currentProjectId: z.string().nullable(),
});
type ProjectIndex = z.infer<typeof projectIndexSchema>;

export interface ProjectState {
  /** Newest first. Includes projects whose deletion is still running. */
  allProjects: Project[];
  index: ProjectIndex;
}

interface Commit {
  project?: Project;
  index?: Partial<ProjectIndex>;
  /** Further records for the same transaction. */
  records?: Records;
}

export interface ProjectRepository {
  store: StoreApi<ProjectState>;
  /** Serializes read-modify-write sequences. Call the methods below inside it; it is not reentrant. */
  runExclusive: SerialQueue;
  /** Throws when the project does not exist or is being deleted. */
  getProject(projectId: string): Project;
  /** Writes one transaction, then updates the store. */
  commitChanges(commit: Commit): Promise<void>;
  /** Updates the store even when the write fails, for what must work on a full disk. */
  forceChanges(commit: Commit): Promise<void>;
}

export function selectProjects(state: ProjectState): Project[] {
  return state.allProjects.filter(project => !project.isDeleted);
}

export function findProject(state: ProjectState, projectId: string | null): Project | undefined {
  return state.allProjects.find(project => project.id === projectId && !project.isDeleted);
}

/** Returns the selected project, or the newest open one once that is archived or deleted. */
export function selectCurrentProject(state: ProjectState): Project | null {
  const openProjects = selectProjects(state).filter(project => !project.archived);
  return (
    openProjects.find(project => project.id === state.index.currentProjectId) ??
    openProjects[0] ??
    null
  );
}

/** True until a project has existed. The index keeps the last selection after that project is deleted. */
export function selectIsFirstLaunch(state: ProjectState): boolean {
  return state.index.currentProjectId === null && selectProjects(state).length === 0;
}

async function readIndex(records: RecordStore): Promise<ProjectIndex> {
  const storedIndex = await records.readRecord(PROJECT_INDEX_KEY, projectIndexSchema);
  if (storedIndex) {
    return storedIndex;
  }
  const keys = await records.listKeys(PROJECT_KEY_PREFIX);
  return {
    projectIds: keys.map(key => key.slice(PROJECT_KEY_PREFIX.length)),
    currentProjectId: null,
  };
}

export async function createProjectRepository(records: RecordStore): Promise<ProjectRepository> {
  const initialIndex = await readIndex(records);
  const initialProjects = await records.readRecords(
    initialIndex.projectIds.map(getProjectKey),
    projectSchema,
  );
  const store = createStore<ProjectState>(() => ({
    allProjects: initialProjects,
    index: initialIndex,
  }));

  function writeCommit({project, index, records: otherRecords}: Commit): Promise<void> {
    return records.writeRecords({
      ...otherRecords,
      ...(project && {[getProjectKey(project.id)]: project}),
      ...(index && {[PROJECT_INDEX_KEY]: {...store.getState().index, ...index}}),
    });
  }

  function publishCommit({project, index: indexChanges}: Commit): void {
    store.setState(state => {
      const index = {...state.index, ...indexChanges};
      const projectsById = new Map(state.allProjects.map(existing => [existing.id, existing]));
      if (project) {
        projectsById.set(project.id, project);
      }
      return {index, allProjects: index.projectIds.flatMap(id => projectsById.get(id) ?? [])};
    });
  }

  return {
    store,
    runExclusive: createSerialQueue(),
    getProject(projectId) {
      const project = findProject(store.getState(), projectId);
      if (!project) {
        throw new Error(`projectId must identify an existing project, received ${projectId}`);
      }
      return project;
    },
    async commitChanges(commit) {
      await writeCommit(commit);
      publishCommit(commit);
    },
    async forceChanges(commit) {
      await writeCommit(commit).catch(() => undefined);
      publishCommit(commit);
    },
  };
}
