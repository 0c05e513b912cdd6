import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import { createKeyValueStorage } from '../repositories/keyValueStorage';
import type { DeviceServices } from '../services/AppServices';
import { createDeviceMonitor } from '../services/createDeviceMonitor';
import { installationStorage } from './persistence';
import { PhoneDatePicker } from './PhoneDatePicker';
import { registerBackgroundTimerTask } from './registerBackgroundTimerTask';
import { createNotifeeTray } from './tray/createNotifeeTray';

/**
 * Call once, at an entry point's top level: Android can deliver a notification press before any
 * component mounts, and notifee keeps only one background handler.
 */
export function createPhoneServices(): DeviceServices {
  registerBackgroundTimerTask();
  return {
    storage: createKeyValueStorage(),
    device: createDeviceMonitor(),
    tray: createNotifeeTray(installationStorage),
    clipboard: Clipboard,
    DatePicker: PhoneDatePicker,
    setPlatformColorScheme: Appearance.setColorScheme,
  };
}
