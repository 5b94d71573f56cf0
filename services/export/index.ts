export {formatEntryType, formatSceneAndTake, joinParts} from './entryText';
export * from './exportService';
export * from './labels';
export {filterShootDays} from './plan';
export * from './request';
export * from './summary';
export {buildExportFiles} from './textFiles';
export {ALIGNMENT_MODES, type ExportPreferences} from './preferences';
