import {type NavigatorScreenParams, useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

export type TabRoutes = {
  Clock: undefined;
  Log: undefined;
  Projects: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Onboarding: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Clap: undefined;
  Marker: undefined;
  Voice: undefined;
  Ltc: undefined;
  SyncTools: undefined;
  CameraJam: undefined;
  CableJam: undefined;
  TypedJam: undefined;
  Paywall: undefined;
  Privacy: undefined;
  Terms: undefined;
};

/** Stack actions bubble from a tab to the root stack, so this works on every screen. */
export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
