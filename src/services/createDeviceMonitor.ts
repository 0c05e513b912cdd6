import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import type { DeviceMonitor } from './DeviceMonitor';

/** Keeps the latest link that had no handler, because the navigator mounts after the first frame. */
function createLinkMonitor(): DeviceMonitor['onLinkOpen'] {
  const handlers = new Set<(url: string) => void>();
  let pendingUrl: string | null = null;

  Linking.addEventListener('url', ({ url }) => {
    pendingUrl = handlers.size === 0 ? url : null;
    handlers.forEach(handler => handler(url));
  });

  return handler => {
    handlers.add(handler);
    if (pendingUrl) {
      handler(pendingUrl);
      pendingUrl = null;
    } else {
      void Linking.getInitialURL().then(url => url && handler(url));
    }
    return () => handlers.delete(handler);
  };
}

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

    onLinkOpen: createLinkMonitor(),
  };
}
