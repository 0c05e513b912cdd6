import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { OpenModalsProvider } from './components/ui/OpenModals';
import { ServicesContext, useServices } from './hooks/useServices';
import { useAppSelector } from './hooks/useStore';
import { AppNavigator } from './navigation/AppNavigator';
import { DeferredViewsContext, type DeferredViews } from './screens/deferred/deferView';
import type { DeviceServices } from './services/AppServices';
import type { AppStore } from './store/createStore';
import { selectIsRestoringWork } from './store/selectors/launchSnapshot';
import { AppThemeProvider } from './theme';

interface AppProps {
  services: DeviceServices;
  store: AppStore;
  /** Starts syncing, and resolves to the views that the first frame does not need. */
  finishLaunch(): Promise<DeferredViews>;
}

function ThemedApp({ finishLaunch }: Pick<AppProps, 'finishLaunch'>) {
  const themeChoice = useAppSelector(state => state.device.themeChoice);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { setPlatformColorScheme } = useServices();
  const [deferredViews, setDeferredViews] = useState<DeferredViews | null>(null);
  // The deferred views change drafts and the outbox, so they wait until both have been read.
  const isRestoringWork = useAppSelector(selectIsRestoringWork);

  useEffect(() => {
    setPlatformColorScheme(themeChoice === 'system' ? 'unspecified' : themeChoice);
  }, [setPlatformColorScheme, themeChoice]);

  useEffect(() => {
    void finishLaunch().then(setDeferredViews);
  }, [finishLaunch]);

  return (
    <AppThemeProvider scheme={themeChoice === 'system' ? systemScheme : themeChoice}>
      <OpenModalsProvider>
        <DeferredViewsContext value={isRestoringWork ? null : deferredViews}>
          <AppNavigator />
        </DeferredViewsContext>
      </OpenModalsProvider>
    </AppThemeProvider>
  );
}

export function App({ services, store, finishLaunch }: AppProps) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemedApp finishLaunch={finishLaunch} />
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
