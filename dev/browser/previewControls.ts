import type { TrayAlert } from '../../src/services/NotificationTray';
import type { AppStore } from '../../src/store/createStore';
import type { TrayControls } from './browserTray';

/** Available as `window.intray`, to browser tests and in the developer console. */
export interface PreviewControls {
  tray: TrayControls;
  /** The arguments of every `PushService.show` call since launch. */
  getPushes(): TrayAlert[];
  getSession(): ReturnType<AppStore['getState']>['session'];
  /** Whether the first sync has finished. What existed before it raises no alert. */
  areAlertsReady(): boolean;
  openLink(url: string): void;
  signIn(customToken: string): Promise<void>;
}

declare global {
  interface Window {
    intray: PreviewControls;
  }
}
