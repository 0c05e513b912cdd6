import { useEffect, type ComponentType } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { OpenModalsProvider } from './components/ui/OpenModals';
import { ServicesContext, useServices } from './hooks/useServices';
import { useAppSelector } from './hooks/useStore';
import { AppNavigator } from './navigation/AppNavigator';
import type { AppServices } from './services/AppServices';
import type { AppStore } from './store/createStore';
import { startSync } from './sync/startSync';
import { AppThemeProvider } from './theme';

function ThemedApp() {
  const themeChoice = useAppSelector(state => state.device.themeChoice);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { setPlatformColorScheme } = useServices();

  useEffect(() => {
    setPlatformColorScheme(themeChoice === 'system' ? 'unspecified' : themeChoice);
  }, [setPlatformColorScheme, themeChoice]);

  return (
    <AppThemeProvider scheme={themeChoice === 'system' ? systemScheme : themeChoice}>
      <OpenModalsProvider>
        <AppNavigator />
      </OpenModalsProvider>
    </AppThemeProvider>
  );
}

export function App({ services, store }: { services: AppServices; store: AppStore }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemedApp />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

/** Starts restoring and syncing at once, and returns the root component. */
export function createApp(services: AppServices): ComponentType {
  const { store } = startSync(services);
  return () => <App services={services} store={store} />;
}
