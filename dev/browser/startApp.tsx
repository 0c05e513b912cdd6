import './enableChartGradients';
import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { App } from '../../src/App';
import { createKeyValueStorage } from '../../src/repositories/keyValueStorage';
import type { AppServices } from '../../src/services/AppServices';
import { createDeviceMonitor } from '../../src/services/createDeviceMonitor';
import type { TrayAlert } from '../../src/services/NotificationTray';
import type { PushService } from '../../src/services/PushService';
import { signedIn } from '../../src/store/slices/session';
import { startSync } from '../../src/sync/startSync';
import { createEmulatorClient } from '../createEmulatorClient';
import { createLocalPushService } from '../localPushService';
import { getPorts, LOOPBACK_HOST } from '../ports';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserLinks } from './browserLinks';
import { createBrowserTray } from './browserTray';
import type { LaunchOptions } from './launchOptions';
import { renderTray } from './phoneFrame';

export function startApp(root: HTMLElement, options: LaunchOptions): void {
  const firebase = createEmulatorClient({
    host: LOOPBACK_HOST,
    ports: getPorts(Number(location.port)),
    persistence: browserLocalPersistence,
  });
  const { tray, controls } = createBrowserTray(options, renderTray);
  const { onLinkOpen, openLink } = createBrowserLinks(options.launchUrl);

  const localPush = createLocalPushService(firebase, tray);
  const pushes: TrayAlert[] = [];
  const recordingPush: PushService = {
    ...localPush,
    show(alert) {
      pushes.push(alert);
      return localPush.show(alert);
    },
  };

  const services: AppServices = {
    firebase,
    storage: createKeyValueStorage(),
    device: { ...createDeviceMonitor(), onLinkOpen },
    tray,
    clipboard: { setString: text => navigator.clipboard.writeText(text) },
    DatePicker: BrowserDatePicker,
    setPlatformColorScheme(scheme) {
      root.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
    push: options.push ? recordingPush : undefined,
  };
  const { store } = startSync(services);
  const Root = () => <App services={services} store={store} />;
  AppRegistry.registerComponent('Intray', () => Root);
  AppRegistry.runApplication('Intray', { rootTag: root });

  window.intray = {
    tray: controls,
    getPushes: () => pushes,
    getSession: () => store.getState().session,
    areAlertsReady: () => store.getState().alerts.logs.chats !== null,
    openLink,
    async signIn(customToken) {
      const { user } = await signInWithCustomToken(firebase.auth, customToken);
      store.dispatch(signedIn(user.uid));
    },
  };
}
