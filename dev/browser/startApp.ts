import './enableChartGradients';
import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { createApp } from '../../src/App';
import { createKeyValueStorage } from '../../src/repositories/keyValueStorage';
import { createDeviceMonitor } from '../../src/services/createDeviceMonitor';
import type { TrayAlert } from '../../src/services/NotificationTray';
import type { PushService } from '../../src/services/PushService';
import { createEmulatorClient } from '../createEmulatorClient';
import { createLocalPushService } from '../localPushService';
import { getPorts, LOOPBACK_HOST } from '../ports';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserTray } from './browserTray';
import type { LaunchOptions } from './launchOptions';
import { renderTray } from './phoneFrame';

export function startApp(root: HTMLElement, options: LaunchOptions): void {
  const firebase = createEmulatorClient({
    host: LOOPBACK_HOST,
    ports: getPorts(__PORT_BASE__),
    persistence: browserLocalPersistence,
  });
  const { tray, controls } = createBrowserTray(options, renderTray);

  const localPush = createLocalPushService(firebase, tray);
  const pushes: TrayAlert[] = [];
  const recordingPush: PushService = {
    ...localPush,
    show(alert) {
      pushes.push(alert);
      return localPush.show(alert);
    },
  };

  const App = createApp({
    firebase,
    storage: createKeyValueStorage(),
    device: createDeviceMonitor(),
    tray,
    clipboard: { setString: text => navigator.clipboard.writeText(text) },
    DatePicker: BrowserDatePicker,
    push: options.push ? recordingPush : undefined,
  });
  AppRegistry.registerComponent('Intray', () => App);
  AppRegistry.runApplication('Intray', { rootTag: root });

  window.intray = {
    tray: controls,
    getPushes: () => pushes,
    async signIn(customToken) {
      await signInWithCustomToken(firebase.auth, customToken);
    },
  };
}
