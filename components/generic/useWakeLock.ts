import {useFocusEffect} from '@react-navigation/native';
import {useServices} from './services';

/** Keeps the display on while the screen is focused. */
export function useWakeLock(): void {
  useFocusEffect(useServices().display.acquireWakeLock);
}
