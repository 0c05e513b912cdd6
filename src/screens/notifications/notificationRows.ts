import { groupBy } from 'es-toolkit';
import moment from 'moment';
import { getLocalDay, type CalendarDay } from '../../../domain/calendar';
import { NOTIFICATION_TYPES, type ItemNotification } from '../../../domain/models';
import {
  getNotificationCategory,
  NOTIFICATION_CATEGORY_LABELS,
} from '../../../domain/notificationText';
import { formatClockTime, formatDayHeading } from '../../../domain/timeText';

export const NOTIFICATION_FILTERS = ['all', ...NOTIFICATION_TYPES, 'unread'] as const;
export type NotificationFilter = (typeof NOTIFICATION_FILTERS)[number];

export const FILTER_LABELS: Record<NotificationFilter, string> = {
  all: 'All',
  ...NOTIFICATION_CATEGORY_LABELS,
  unread: 'Unread',
};

export type NotificationListRow =
  | { type: 'day'; id: CalendarDay; title: string }
  | { type: 'notification'; id: string; notification: ItemNotification };

function matchesFilter(notification: ItemNotification, filter: NotificationFilter): boolean {
  if (filter === 'unread') {
    return !notification.read;
  }
  return filter === 'all' || getNotificationCategory(notification) === filter;
}

/** Puts a heading before each day of `notifications`, which are sorted newest first. */
export function buildNotificationRows(
  notifications: ItemNotification[],
  filter: NotificationFilter,
  today: CalendarDay,
): NotificationListRow[] {
  const matches = notifications.filter(notification => matchesFilter(notification, filter));
  return Object.entries(groupBy(matches, ({ at }) => getLocalDay(at))).flatMap(
    ([day, dayNotifications]): NotificationListRow[] => [
      { type: 'day', id: day, title: formatDayHeading(day, today) },
      ...dayNotifications.map((notification): NotificationListRow => ({
        type: 'notification',
        id: notification.id,
        notification,
      })),
    ],
  );
}

/** "Now", "2 min" within the hour, and "09:10" otherwise, also when `at` is ahead of `now`. */
export function formatNotificationTime(at: number, now: number): string {
  const ageInMinutes = moment(now).diff(at, 'minutes');
  if (ageInMinutes === 0) {
    return 'Now';
  }
  return ageInMinutes > 0 && ageInMinutes < 60 ? `${ageInMinutes} min` : formatClockTime(at);
}
