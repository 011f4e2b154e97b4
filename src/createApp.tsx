import type {ComponentType, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ErrorBoundary} from './components/layout/ErrorBoundary/ErrorBoundary';
import {ServicesContext} from './hooks/useServices';
import {createI18n} from './i18n/createI18n';
import {AppRoot} from './navigation/AppRoot';
import {createStore} from './redux/createStore';
import type {Services} from './services/types';

/** Starts the store and the reconciler, which also run headless, and returns the root component. */
export function createApp(services: Services): ComponentType {
  const i18n = createI18n();
  const store = createStore(services, i18n.t);

  return function App(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar barStyle="light-content" />
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary onError={services.crashReporter.captureError}>
              <ServicesContext value={services}>
                <Provider store={store}>
                  <AppRoot />
                </Provider>
              </ServicesContext>
            </ErrorBoundary>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
