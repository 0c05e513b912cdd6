import notifee, { EventType, type Event } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { NotificationTray } from '../../services/NotificationTray';
import { buildNotification } from './buildNotification';
import { ANDROID_CHANNELS } from './channels';
import { createPressQueue } from './createPressQueue';
import { getPermission, requestPermission, type PermissionStorage } from './permission';

/** Registers notifee's event handlers for the lifetime of the process. */
export function createNotifeeTray(storage: PermissionStorage): NotificationTray {
  const pressQueue = createPressQueue();

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      pressQueue.addPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission: () => getPermission(storage),
    requestPermission: () => requestPermission(storage),
    async openSystemSettings() {
      if (Platform.OS === 'android') {
        // The settings page lists only the channels that exist.
        await notifee.createChannels(ANDROID_CHANNELS);
        await notifee.openNotificationSettings();
      } else {
        await Linking.openSettings();
      }
    },
    async show(alert) {
      await notifee.createChannels(ANDROID_CHANNELS);
      await notifee.displayNotification(buildNotification(alert));
      pressQueue.markShown(alert.id);
    },
    dismiss: alertId => notifee.cancelDisplayedNotification(alertId),
    dismissAll: () => notifee.cancelDisplayedNotifications(),
    // A no-op on Android, where the launcher derives the badge from the displayed notifications.
    setBadgeCount: count => notifee.setBadgeCount(count),
    onPress(handler) {
      // Read on subscription, because Android may have no activity yet while the entry point runs.
      void notifee.getInitialNotification().then(initial => {
        if (initial) {
          pressQueue.addPress(initial.notification);
        }
      });
      return pressQueue.subscribe(handler);
    },
  };
}
