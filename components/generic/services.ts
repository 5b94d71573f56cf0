import {useIsFocused} from '@react-navigation/native';
import {createContext, useContext, useSyncExternalStore} from 'react';
import {type StoreApi, useStore} from 'zustand';
import type {FrameRate, Project} from '../../models';
import type {Services} from '../../services';
import {selectCurrentProject} from '../../services/projects';
import {getFrameRate} from '../../services/timecode';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

export function useCurrentProject(): Project | null {
  return useStore(useServices().projects.store, selectCurrentProject);
}

/** Returns the current project's rate, or the default rate when there is no project. */
export function useFrameRate(): FrameRate {
  const {projects, settings} = useServices();
  const {defaultFps, defaultDropFrame} = useStore(settings.store);
  return useStore(projects.store, state =>
    getFrameRate(selectCurrentProject(state) ?? {fps: defaultFps, dropFrame: defaultDropFrame}),
  );
}

function skipSubscription(): () => void {
  return () => undefined;
}

/** Like `useStore`, but a hidden screen does not render again, so it adds no cost to a clap. */
export function useFocusedStore<State>(store: StoreApi<State>): State {
  return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, store.getState);
}
