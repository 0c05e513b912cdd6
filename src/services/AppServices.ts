import type { FirebaseClient } from '../repositories/firebaseClient';
import type { KeyValueStorage } from '../repositories/keyValueStorage';
import type { DatePicker } from './DatePicker';
import type { DeviceMonitor } from './DeviceMonitor';
import type { NotificationTray } from './NotificationTray';
import type { PushService } from './PushService';

/** The platform dependencies that an entry point injects into the app. */
export interface DeviceServices {
  storage: KeyValueStorage;
  device: DeviceMonitor;
  tray: NotificationTray;
  clipboard: { setString(text: string): void };
  DatePicker: DatePicker;
  /** Themes what the platform draws, such as dialogs and the keyboard. */
  setPlatformColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
}

/** The dependencies that an entry point creates after the first frame. */
export interface BackendServices {
  firebase: FirebaseClient;
  /** Absent in the release, where alerts come from the notifications listener and use `tray`. */
  push?: PushService;
}

export type AppServices = DeviceServices & BackendServices;
