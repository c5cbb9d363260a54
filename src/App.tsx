import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {ErrorBoundary} from './components/feedback/ErrorBoundary';
import {PendingRequestsProvider} from './components/layout/PendingRequests';
import {TapBlockerProvider} from './components/layout/TapBlocker';
import {LocaleContext} from './components/useLocale';
import {toastConfig} from './config/toast';
import {colors} from './constants/theme';
import {useAppLocale} from './hooks/useAppLocale';
import {ServicesContext} from './hooks/useServices';
import {RootNavigator} from './navigators/RootNavigator';
import type {createAppStore} from './redux/store';
import type {Services} from './services';

interface AppProps extends ReturnType<typeof createAppStore> {
  services: Services;
}

export function App({services, store, persistor}: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <ServicesContext value={services}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <AppContent />
            </PersistGate>
          </Provider>
        </ServicesContext>
        <Toast config={toastConfig} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The ErrorBoundary is inside the store's provider, so that a render error keeps the ride. */
function AppContent() {
  return (
    <LocaleContext value={useAppLocale()}>
      <ErrorBoundary>
        <PendingRequestsProvider>
          <TapBlockerProvider>
            <RootNavigator />
          </TapBlockerProvider>
        </PendingRequestsProvider>
      </ErrorBoundary>
    </LocaleContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
