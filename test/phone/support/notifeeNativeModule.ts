import { NativeModules } from 'react-native';

/**
 * A stub of notifee's native half. Import it before notifee, whose JavaScript and argument
 * validation then run unchanged.
 */
export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  cancelDisplayedNotification: jest.fn(),
  cancelDisplayedNotifications: jest.fn(),
  createChannels: jest.fn(),
  displayNotification: jest.fn().mockResolvedValue(undefined),
  getInitialNotification: jest.fn().mockResolvedValue(null),
  getNotificationSettings: jest.fn(),
  openNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
  setBadgeCount: jest.fn(),
};

NativeModules.NotifeeApiModule = notifeeNativeModule;
