export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const SETTINGS_KEY = 'settings';
export const SYNC_STATE_KEY = 'syncState';
export const EXPORT_PREFERENCES_KEY = 'exportPreferences';
export const PROJECT_INDEX_KEY = 'projectIndex';
export const PROJECT_KEY_PREFIX = 'project:';

export function getProjectKey(projectId: string): string {
  return PROJECT_KEY_PREFIX + projectId;
}

export function getEntryId(projectId: string, sequenceNumber: number): string {
  return `${projectId}/${sequenceNumber}`;
}

export function getEntryKey(entryId: string): string {
  return `entry:${entryId}`;
}

export function getEntryKeyPrefix(projectId: string): string {
  return getEntryKey(`${projectId}/`);
}

/** Relative to the data directory. */
export function getAudioDirectory(projectId: string): string {
  return `audio/${projectId}`;
}

/** Relative to the data directory, and inside the project's audio directory. */
export function getAudioPath(entryId: string): string {
  return `audio/${entryId}.wav`;
}
