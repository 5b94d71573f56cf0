import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {selectIsFirstLaunch} from '../services/projects';
import {ClapScreen} from './clap/ClapScreen';
import {ClockScreen} from './clock/ClockScreen';
import type {RootRoutes, TabRoutes} from './generic/navigation';
import {useServices} from './generic/services';
import {LogScreen} from './log/LogScreen';
import {LtcScreen} from './ltc/LtcScreen';
import {MarkerScreen} from './marker/MarkerScreen';
import {renderStackLayout, renderTabLayout} from './navigation/layouts';
import {TabBar} from './navigation/TabBar';
import {OnboardingScreen} from './onboarding/OnboardingScreen';
import {PrivacyScreen, TermsScreen} from './paywall/LegalScreens';
import {PaywallScreen} from './paywall/PaywallScreen';
import {ProjectsScreen} from './projects/ProjectsScreen';
import {SettingsScreen} from './settings/SettingsScreen';
import {CableJamScreen} from './sync/CableJamScreen';
import {CameraJamScreen} from './sync/CameraJamScreen';
import {SyncToolsScreen} from './sync/SyncToolsScreen';
import {TypedJamScreen} from './sync/TypedJamScreen';
import {VoiceScreen} from './voice/VoiceScreen';

const Stack = createNativeStackNavigator<RootRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

function HomeTabs(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Clock" component={ClockScreen} />
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="Projects" component={ProjectsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function AppNavigator(): ReactNode {
  const isFirstLaunch = useStore(useServices().projects.store, selectIsFirstLaunch);
  const isMotionReduced = useReducedMotion();
  const slideUp = {animation: isMotionReduced ? 'none' : 'slide_from_bottom'} as const;
  return (
    <NavigationContainer
      theme={useColorScheme() === 'dark' ? DarkTheme : DefaultTheme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false, animation: isMotionReduced ? 'none' : 'default'}}>
        {isFirstLaunch ? (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        ) : (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen
              name="Clap"
              component={ClapScreen}
              options={{...slideUp, gestureEnabled: false, autoHideHomeIndicator: true}}
            />
            <Stack.Screen name="Paywall" component={PaywallScreen} options={slideUp} />
            <Stack.Group screenLayout={renderStackLayout}>
              <Stack.Screen name="Marker" component={MarkerScreen} />
              <Stack.Screen name="Voice" component={VoiceScreen} />
              <Stack.Screen name="Ltc" component={LtcScreen} />
              <Stack.Screen name="SyncTools" component={SyncToolsScreen} />
              <Stack.Screen name="CameraJam" component={CameraJamScreen} />
              <Stack.Screen name="CableJam" component={CableJamScreen} />
              <Stack.Screen name="TypedJam" component={TypedJamScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
              <Stack.Screen name="Terms" component={TermsScreen} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
