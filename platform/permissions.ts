export type PermissionName = 'microphone' | 'camera';

/** `requestable` can still show the system prompt; `denied` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
