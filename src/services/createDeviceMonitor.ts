import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import type { DeviceMonitor } from './DeviceMonitor';

export function createDeviceMonitor(): DeviceMonitor {
  // NetInfo would probe a third-party host. The app probes its own backend instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onConnectivityChange: handler =>
      NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)),

    onForegroundChange(handler) {
      const reportStatus = (status: AppStateStatus) => {
        handler(status !== 'background');
        if (status === 'active') {
          // iOS misses network changes that happen in the background.
          NetInfo.refresh();
        }
      };
      reportStatus(AppState.currentState);
      const subscription = AppState.addEventListener('change', reportStatus);
      return () => subscription.remove();
    },

    onLinkOpen(handler) {
      void Linking.getInitialURL().then(url => url && handler(url));
      const subscription = Linking.addEventListener('url', ({ url }) => handler(url));
      return () => subscription.remove();
    },
  };
}
