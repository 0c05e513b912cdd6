import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext, useServices } from './hooks/useServices';
import { useAppSelector } from './hooks/useStore';
import { LaunchSequence, type LaunchSequenceProps } from './LaunchSequence';
import type { DeviceServices } from './services/AppServices';
import type { AppStore } from './store/createStore';
import { AppThemeProvider } from './theme';

interface AppProps extends LaunchSequenceProps {
  services: DeviceServices;
  store: AppStore;
}

function ChosenThemeProvider({ children }: PropsWithChildren) {
  const themeChoice = useAppSelector(state => state.device.themeChoice);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { setPlatformColorScheme } = useServices();

  useEffect(() => {
    setPlatformColorScheme(themeChoice === 'system' ? 'unspecified' : themeChoice);
  }, [setPlatformColorScheme, themeChoice]);

  return (
    <AppThemeProvider scheme={themeChoice === 'system' ? systemScheme : themeChoice}>
      {children}
    </AppThemeProvider>
  );
}

export function App({ services, store, finishLaunch }: AppProps) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ChosenThemeProvider>
            <LaunchSequence finishLaunch={finishLaunch} />
          </ChosenThemeProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
