export * from './projectRepository';
export * from './projectService';
