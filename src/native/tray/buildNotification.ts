import { AndroidStyle, type Notification } from '@notifee/react-native';
import { escape, pick } from 'es-toolkit';
import { Platform } from 'react-native';
import type { TrayAlert } from '../../services/NotificationTray';
import { themes } from '../../theme/tokens';
import { CHANNELS } from './channels';

/** Android parses titles and bodies as HTML, which also collapses line breaks. */
function convertTextToHtml(text: string): string {
  return escape(text).replace(/\r\n?|\n/g, '<br>');
}

function buildAndroidNotification(alert: TrayAlert): Notification {
  const body = convertTextToHtml(alert.body);
  return {
    id: alert.id,
    title: convertTextToHtml(alert.title),
    body,
    data: alert.payload,
    android: {
      channelId: alert.channel,
      // Android 7 has no channels and reads these from the notification.
      ...pick(CHANNELS[alert.channel], ['importance', 'sound']),
      smallIcon: 'ic_notification',
      color: themes.light.tones.brand.text,
      showTimestamp: true,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default', launchActivity: 'default' },
      // notifee rejects an expandable style whose text is empty.
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  };
}

function buildIosNotification({ id, channel, title, body, payload }: TrayAlert): Notification {
  const { sound } = CHANNELS[channel];
  return {
    id,
    title,
    body,
    data: payload,
    ios: { threadId: channel, ...(sound ? { sound } : { interruptionLevel: 'passive' }) },
  };
}

export const buildNotification =
  Platform.OS === 'android' ? buildAndroidNotification : buildIosNotification;
