import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Lifecycle} from '../../platform/lifecycle';
import type {PermissionName, Permissions, PermissionStatus} from '../../platform/permissions';

export const PERMISSION_NAMES: PermissionName[] = ['microphone', 'camera'];

type PermissionState = Record<PermissionName, PermissionStatus>;

export interface PermissionService {
  /** Rechecked whenever the app returns to the foreground. */
  store: StoreApi<PermissionState>;
  /** Shows the system prompt if it can still be shown. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export function createPermissionService(
  permissions: Permissions,
  lifecycle: Lifecycle,
): PermissionService {
  const store = createStore<PermissionState>(() => ({
    microphone: 'requestable',
    camera: 'requestable',
  }));

  async function refreshStatus(name: PermissionName): Promise<void> {
    const status = await permissions.getStatus(name);
    // Android reports a denial only in the result of a request, so a check cannot withdraw one.
    if (status !== 'requestable' || store.getState()[name] !== 'denied') {
      store.setState({[name]: status});
    }
  }

  function refreshStatuses(): void {
    void Promise.allSettled(PERMISSION_NAMES.map(refreshStatus));
  }

  refreshStatuses();
  lifecycle.onForegroundChange(isForeground => isForeground && refreshStatuses());

  return {
    store,
    async requestPermission(name) {
      const status = await permissions.requestPermission(name);
      store.setState({[name]: status === 'granted' ? status : 'denied'});
      return store.getState()[name];
    },
    openSettings: () => permissions.openSettings(),
  };
}
