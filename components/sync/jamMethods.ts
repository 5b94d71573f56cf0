import Cable from 'lucide-react-native/icons/cable';
import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type {SyncState} from '../../models';

export const JAM_METHODS = [
  {source: 'jammedCamera', route: 'CameraJam', icon: Camera},
  {source: 'jammedLtc', route: 'CableJam', icon: Cable},
  {source: 'jammedTyped', route: 'TypedJam', icon: Keyboard},
] as const;

/** Re-jam repeats the last method, since only two jams by one method measure drift. */
export function getRejamRoute({source}: SyncState): (typeof JAM_METHODS)[number]['route'] {
  return (JAM_METHODS.find(method => method.source === source) ?? JAM_METHODS[0]).route;
}
