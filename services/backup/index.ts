export * from './backupError';
export {MAX_BACKUP_ENTRY_COUNT, MAX_BACKUP_SIZE_GB} from './backupFormat';
export * from './backupService';
