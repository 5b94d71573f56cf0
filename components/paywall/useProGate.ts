import {useStore} from 'zustand';
import {useRootNavigation} from '../generic/navigation';
import {useServices} from '../generic/services';

interface ProGate {
  isPro: boolean;
  /** Runs `action` at once on Pro. Otherwise opens the Paywall, and runs `action` if it unlocks Pro. */
  requirePro(action: () => unknown): void;
}

export function useProGate(): ProGate {
  const {store} = useServices().billing;
  const navigation = useRootNavigation();
  return {
    isPro: useStore(store, state => state.isPro),
    requirePro(action) {
      if (store.getState().isPro) {
        action();
        return;
      }
      // The second press of a double tap arrives after the Paywall has taken focus.
      if (navigation.isFocused()) {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          if (store.getState().isPro) {
            action();
          }
        });
        navigation.navigate('Paywall');
      }
    },
  };
}
