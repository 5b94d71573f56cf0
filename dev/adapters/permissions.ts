import type {Permissions} from '../../platform/permissions';
import {defineDevSwitch} from '../devControls';
import type {FakeLifecycle} from '../fakes/lifecycle';

/** The simulated phone's permissions. The browser still asks for its own when a real device opens. */
export function createBrowserPermissions(lifecycle: FakeLifecycle): Permissions {
  const statuses = ['requestable', 'granted', 'denied'] as const;
  const switches = {
    microphone: defineDevSwitch('microphone', 'Microphone permission', statuses),
    camera: defineDevSwitch('camera', 'Camera permission', statuses),
  };
  return {
    getStatus: async name => switches[name].getState(),
    async requestPermission(name) {
      const isBlockedByBrowser = (await navigator.permissions.query({name})).state === 'denied';
      if (isBlockedByBrowser || switches[name].getState() === 'denied') {
        return 'denied';
      }
      switches[name].setState('granted');
      return 'granted';
    },
    async openSettings() {
      lifecycle.setForeground(false);
      // eslint-disable-next-line no-alert -- This dialog stands in for the phone's Settings app.
      if (window.confirm('Phone settings: allow the microphone and the camera?')) {
        Object.values(switches).forEach(store => store.setState('granted'));
      }
      lifecycle.setForeground(true);
    },
  };
}
