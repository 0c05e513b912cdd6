import './enableChartGradients';
import { AppRegistry } from 'react-native';
import { createApp } from '../../src/createApp';
import { createKeyValueStorage } from '../../src/repositories/keyValueStorage';
import type { DeviceServices } from '../../src/services/AppServices';
import { createDeviceMonitor } from '../../src/services/createDeviceMonitor';
import { signedIn } from '../../src/store/slices/session';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserLinks } from './browserLinks';
import { createBrowserTray } from './browserTray';
import { keepInputFocus } from './keepInputFocus';
import type { LaunchOptions } from './launchOptions';
import { renderTray } from './phoneFrame';

export function startApp(root: HTMLElement, options: LaunchOptions): void {
  const { tray, controls } = createBrowserTray(options, renderTray);
  const { onLinkOpen, openLink } = createBrowserLinks(options.launchUrl);
  const services: DeviceServices = {
    storage: createKeyValueStorage(),
    device: { ...createDeviceMonitor(), onLinkOpen },
    tray,
    clipboard: { setString: text => navigator.clipboard.writeText(text) },
    DatePicker: BrowserDatePicker,
    setPlatformColorScheme(scheme) {
      root.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
  };

  const { Root, store } = createApp(services, async () => {
    const { connectBackend } = await import('./connectBackend');
    const { firebase, push, getPushes, signIn } = connectBackend(tray);
    window.intray = {
      tray: controls,
      getPushes,
      getSession: () => store.getState().session,
      areAlertsReady: () => store.getState().alerts.logs.chats !== null,
      openLink,
      async signIn(customToken) {
        const { user } = await signIn(customToken);
        store.dispatch(signedIn(user.uid));
      },
    };
    return { firebase, push: options.push ? push : undefined };
  });
  document.addEventListener('mousedown', keepInputFocus, { capture: true });
  AppRegistry.registerComponent('Intray', () => Root);
  AppRegistry.runApplication('Intray', { rootTag: root });
}
