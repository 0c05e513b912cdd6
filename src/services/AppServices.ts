import type { FirebaseClient } from '../repositories/firebaseClient';
import type { KeyValueStorage } from '../repositories/keyValueStorage';
import type { DatePicker } from './DatePicker';
import type { DeviceMonitor } from './DeviceMonitor';
import type { NotificationTray } from './NotificationTray';
import type { PushService } from './PushService';

/** The platform dependencies that an entry point injects into the app. */
export interface AppServices {
  firebase: FirebaseClient;
  storage: KeyValueStorage;
  device: DeviceMonitor;
  tray: NotificationTray;
  clipboard: { setString(text: string): void };
  DatePicker: DatePicker;
  /** Themes what the platform draws, such as dialogs and the keyboard. */
  setPlatformColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
  /** Absent in the release, where alerts come from the notifications listener and use `tray`. */
  push?: PushService;
}
