import {createStore} from 'zustand/vanilla';
import type {Lifecycle} from '../../platform/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const store = createStore<boolean>(() => true);
  return {
    isForeground: store.getState,
    onForegroundChange: listener => store.subscribe(isForeground => listener(isForeground)),
    setForeground: isForeground => store.setState(isForeground),
  };
}
