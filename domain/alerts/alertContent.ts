import { countBy, maxBy, uniq } from 'es-toolkit';
import { NOTIFICATION_TYPES, type NotificationType } from '../models';
import { formatCount } from '../text';
import { getEventDestination, getListDestination, type AlertEvent } from './alertEvents';
import type { AlertDestination } from './destination';

/** What a banner or a tray alert says and opens. All text is plain. */
export interface AlertContent {
  kind: AlertEvent['kind'] | 'summary';
  category: AlertEvent['category'] | 'summary';
  headline: string;
  /** Null for a summary of several items. */
  item: { key: string; title: string } | null;
  /** A quoted preview, or what a summary consists of. May be empty. */
  detail: string;
  destination: AlertDestination;
}

const LISTED_KEY_LIMIT = 3;

const CATEGORY_NOUNS: Record<NotificationType, string> = {
  assigned: 'assignment',
  mention: 'mention',
  shared: 'share',
  rejected: 'rejection',
};

export function describeEvent(event: AlertEvent): AlertContent {
  return {
    kind: event.kind,
    category: event.category,
    headline: event.headline,
    item: { key: event.itemKey, title: event.itemTitle },
    detail: event.preview && `“${event.preview}”`,
    destination: getEventDestination(event),
  };
}

/** "OPS-1, OPS-2", or "OPS-1, OPS-2, OPS-3 and 27 more". */
function formatItemKeys(events: AlertEvent[]): string {
  const itemKeys = uniq(events.map(event => event.itemKey));
  const listedKeys = itemKeys.slice(0, LISTED_KEY_LIMIT).join(', ');
  const unlistedCount = itemKeys.length - LISTED_KEY_LIMIT;
  return unlistedCount > 0
    ? `${listedKeys} and ${formatCount(unlistedCount, 'more', 'more')}`
    : listedKeys;
}

function summarizeChats(events: AlertEvent[], newestEvent: AlertEvent): AlertContent {
  return {
    kind: 'chat',
    category: 'chat',
    headline: `New messages in ${formatCount(events.length, 'chat')}`,
    item: null,
    detail: formatItemKeys(events),
    destination: getListDestination(newestEvent),
  };
}

function summarizeNotifications(events: AlertEvent[], newestEvent: AlertEvent): AlertContent {
  const counts = countBy(events, event => event.category);
  const onlyCategory = NOTIFICATION_TYPES.find(category => counts[category] === events.length);
  const noun = onlyCategory ? CATEGORY_NOUNS[onlyCategory] : 'notification';
  const breakdown = NOTIFICATION_TYPES.filter(category => counts[category] && !onlyCategory)
    .map(category => formatCount(counts[category], CATEGORY_NOUNS[category]))
    .join(' · ');
  const summary = {
    kind: 'summary',
    category: 'summary',
    headline: formatCount(events.length, `new ${noun}`),
  } as const;

  if (events.every(event => event.itemId === newestEvent.itemId)) {
    return { ...describeEvent(newestEvent), ...summary, detail: breakdown };
  }
  return {
    ...summary,
    item: null,
    detail: breakdown || formatItemKeys(events),
    destination: getListDestination(newestEvent),
  };
}

/**
 * Describes `events` as one alert, or returns null when there are none. Chats are left out beside
 * a notification, so that a message never displaces an assignment.
 */
export function describeEvents(events: AlertEvent[]): AlertContent | null {
  const notificationEvents = events.filter(event => event.category !== 'chat');
  const shownEvents = notificationEvents.length > 0 ? notificationEvents : events;
  const newestEvent = maxBy(shownEvents, event => event.at);
  if (!newestEvent) {
    return null;
  }
  if (shownEvents.length === 1) {
    return describeEvent(newestEvent);
  }
  return newestEvent.category === 'chat'
    ? summarizeChats(shownEvents, newestEvent)
    : summarizeNotifications(shownEvents, newestEvent);
}
