import {AppState} from 'react-native';
import type {Lifecycle} from '../lifecycle';

export const lifecycle: Lifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  onForegroundChange(listener) {
    let wasForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
