import {
  isToggleOn,
  type ItemNotification,
  type NotificationType,
  type RouteKind,
  type Settings,
  type ToggleName,
} from './models';
import { getFirstName } from './people';

type TypeAndCause = Pick<ItemNotification, 'type' | 'cause'>;

/** What happened: the cause of an assignment, or else the notification's type. */
export type NotificationKind = RouteKind | Exclude<NotificationType, 'assigned'>;

const ACTION_PHRASES: Record<NotificationKind, string> = {
  assign: 'assigned you an item',
  route: 'routed an item to you',
  reject: 'rejected an item to you',
  rejected: 'rejected an item',
  mention: 'mentioned you',
  shared: 'shared an item',
};

export const NOTIFICATION_CATEGORY_LABELS: Record<NotificationType, string> = {
  assigned: 'Assigned',
  mention: 'Mentions',
  shared: 'Shared',
  rejected: 'Rejected',
};

export function getNotificationKind({ type, cause }: TypeAndCause): NotificationKind {
  return type === 'assigned' ? (cause ?? 'assign') : type;
}

/** For example, "Ravi routed an item to you". */
export function getNotificationHeadline(
  notification: TypeAndCause & Pick<ItemNotification, 'actorName'>,
): string {
  const actionPhrase = ACTION_PHRASES[getNotificationKind(notification)];
  return `${getFirstName(notification.actorName)} ${actionPhrase}`;
}

/** The filter and toggle that cover a notification. An assignment by reject is `rejected`. */
export function getNotificationCategory({ type, cause }: TypeAndCause): NotificationType {
  return cause === 'reject' ? 'rejected' : type;
}

export function isSilenced(toggle: ToggleName, itemId: string, settings: Settings): boolean {
  return settings.mutedItems[itemId] === true || !isToggleOn(settings, toggle);
}

/** A silenced notification raises no alert and no mail. The list still shows it. */
export function isNotificationSilenced(
  notification: TypeAndCause & Pick<ItemNotification, 'itemId'>,
  settings: Settings,
): boolean {
  return isSilenced(getNotificationCategory(notification), notification.itemId, settings);
}
