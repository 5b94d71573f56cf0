import {type ReactNode, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppNavigator} from './components';
import {ToastProvider} from './components/generic/Toast';
import {ErrorBoundary} from './components/startup/ErrorBoundary';
import {ServicesProvider} from './components/startup/ServicesProvider';
import type {Adapters} from './platform';
import {createTranslation} from './translation';

export default function App({adapters}: {adapters: Adapters}): ReactNode {
  const i18n = useMemo(() => createTranslation(adapters.locale.getLanguageTags()), [adapters]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <StatusBar barStyle="light-content" />
          <ErrorBoundary>
            <ServicesProvider adapters={adapters}>
              <ToastProvider>
                <AppNavigator />
              </ToastProvider>
            </ServicesProvider>
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
