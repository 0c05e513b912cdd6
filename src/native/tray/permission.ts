import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { TrayPermission } from '../../services/NotificationTray';

export interface PermissionStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

const REQUESTED_KEY = 'notificationPermissionRequested';

/** Android 13, the first version that prompts for notification permission. */
const RUNTIME_PERMISSION_API_LEVEL = 33;

const PERMISSION_BY_STATUS: Record<AuthorizationStatus, TrayPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

export async function getPermission(storage: PermissionStorage): Promise<TrayPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  // Android also reports DENIED before the first prompt.
  const isAmbiguous =
    authorizationStatus === AuthorizationStatus.DENIED &&
    Platform.OS === 'android' &&
    Platform.Version >= RUNTIME_PERMISSION_API_LEVEL;
  if (isAmbiguous && (await storage.getItem(REQUESTED_KEY)) === null) {
    return 'undetermined';
  }
  return PERMISSION_BY_STATUS[authorizationStatus];
}

export async function requestPermission(storage: PermissionStorage): Promise<TrayPermission> {
  const { authorizationStatus } = await notifee.requestPermission();
  await storage.setItem(REQUESTED_KEY, 'true');
  return PERMISSION_BY_STATUS[authorizationStatus];
}
