export {getShootPosition} from './entryWriter';
export * from './goodTakes';
export type {LogState} from './logCache';
export * from './logImport';
export * from './logSearch';
export * from './logService';
export * from './shootDays';
export * from './logView';
