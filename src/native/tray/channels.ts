import { AndroidImportance, type AndroidChannel } from '@notifee/react-native';
import type { AlertChannel } from '../../services/NotificationTray';

type ChannelOptions = Omit<AndroidChannel, 'id'>;

const AUDIBLE = { importance: AndroidImportance.HIGH, sound: 'default', vibration: true };
const SILENT = { importance: AndroidImportance.LOW, vibration: false };

/** Android fixes a channel's importance and sound at creation: changing them requires a new id. */
export const CHANNELS: Record<AlertChannel, ChannelOptions> = {
  assigned: {
    name: 'Assignments',
    description: 'An item is assigned or routed to you',
    ...AUDIBLE,
  },
  shared: { name: 'Shares', description: 'An item is shared with you', ...AUDIBLE },
  mention: { name: 'Mentions', description: 'Someone mentions you', ...AUDIBLE },
  rejected: { name: 'Rejections', description: 'One of your items is rejected', ...AUDIBLE },
  chat: { name: 'Chat messages', description: 'New messages in your chats', ...SILENT },
  summary: { name: 'Summaries', description: 'Several updates at once', ...AUDIBLE },
};

export const ANDROID_CHANNELS: AndroidChannel[] = Object.entries(CHANNELS).map(([id, options]) => ({
  id,
  ...options,
}));
