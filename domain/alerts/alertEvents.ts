import { pick } from 'es-toolkit';
import type { ChatMessage, ItemNotification, NotificationType, WorkItem } from '../models';
import {
  getNotificationCategory,
  getNotificationHeadline,
  getNotificationKind,
  type NotificationKind,
} from '../notificationText';
import { getFirstName } from '../people';
import { createPreview } from '../text';
import type { AlertDestination, ItemDestination } from './destination';

/** Something that can raise an alert: a notification, or the newest unread message of a chat. */
export interface AlertEvent {
  /** A chat keeps one id, and its `at` advances with each message. */
  id: string;
  at: number;
  kind: NotificationKind | 'chat';
  /** The toggle and the tray channel. */
  category: NotificationType | 'chat';
  headline: string;
  itemId: string;
  itemKey: string;
  itemTitle: string;
  preview: string;
}

export function createNotificationEvent(notification: ItemNotification): AlertEvent {
  return {
    ...pick(notification, ['id', 'at', 'itemId', 'itemKey', 'itemTitle', 'preview']),
    kind: getNotificationKind(notification),
    category: getNotificationCategory(notification),
    headline: getNotificationHeadline(notification),
  };
}

export function createChatEvent(
  item: WorkItem,
  message: ChatMessage,
  authorName?: string,
): AlertEvent {
  return {
    id: `chat_${item.id}`,
    at: message.sentAt,
    kind: 'chat',
    category: 'chat',
    headline: authorName ? `${getFirstName(authorName)} sent a message` : 'New message',
    itemId: item.id,
    itemKey: item.key,
    itemTitle: item.title,
    preview: createPreview(message.body),
  };
}

/**
 * A mention alerts as a notification instead. A message that precedes the user's assignment or
 * `notifiedAt`, the time of their newest notification for `item`, is history that came with the item.
 */
export function isChatAlertDue(
  message: ChatMessage,
  item: WorkItem,
  userId: string,
  notifiedAt: number,
): boolean {
  const assignedAt = item.assigneeId === userId ? item.assignedAt : 0;
  return (
    item.followerIds.includes(userId) &&
    !message.mentions.includes(userId) &&
    message.sentAt > Math.max(assignedAt, notifiedAt)
  );
}

export function getEventDestination({ itemId, category }: AlertEvent): ItemDestination {
  const isMessage = category === 'mention' || category === 'chat';
  return { screen: 'Item', itemId, ...(isMessage && { tab: 'chat' }) };
}

export function getListDestination({ category }: AlertEvent): AlertDestination {
  return { screen: category === 'chat' ? 'Chats' : 'Notifications' };
}

/** Whether `visibleScreen` is the item of `event`, or the list in which `event` appears. */
export function isEventInView(event: AlertEvent, visibleScreen: AlertDestination | null): boolean {
  return visibleScreen?.screen === 'Item'
    ? visibleScreen.itemId === event.itemId
    : visibleScreen?.screen === getListDestination(event).screen;
}
