import { lruMemoize } from '@reduxjs/toolkit';
import { isEqual, keyBy } from 'es-toolkit';
import { describeEvents } from '../../../domain/alerts/alertContent';
import {
  createChatEvent,
  createNotificationEvent,
  isChatAlertDue,
  isEventInView,
} from '../../../domain/alerts/alertEvents';
import { isSilenced } from '../../../domain/notificationText';
import { isUnread } from '../../../domain/unreadMessages';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { selectUsersById } from './directory';
import { selectNotifications, selectUnreadNotifications } from './notifications';
import { selectUserId } from './session';
import { selectSettings } from './settings';
import { selectUnreadChats } from './unreadChat';

/** The time of each item's newest notification. */
const selectNotifiedAtByItemId = createSelector(
  [selectNotifications],
  newestFirst => new Map([...newestFirst].reverse().map(({ itemId, at }) => [itemId, at])),
);

export const selectChatEvents = createSelector(
  [
    selectUnreadChats,
    (state: RootState) => state.threads,
    (state: RootState) => state.items.byId,
    selectNotifiedAtByItemId,
    selectUsersById,
    selectUserId,
  ],
  (unreadChats, threads, items, notifiedAtByItemId, users, userId) =>
    Object.keys(unreadChats).flatMap(itemId => {
      const item = items[itemId];
      const message = threads[itemId]?.messages
        .filter(candidate => isUnread(candidate, userId, 0))
        .at(-1);
      const notifiedAt = notifiedAtByItemId.get(itemId) ?? 0;
      return item && message && isChatAlertDue(message, item, userId, notifiedAt)
        ? [createChatEvent(item, message, users[message.authorId]?.displayName)]
        : [];
    }),
);

const selectUnreadNotificationEvents = createSelector([selectUnreadNotifications], notifications =>
  notifications.map(createNotificationEvent),
);

/** The events that are unread and not silenced, by id. An alert lasts only while it has one. */
export const selectActiveEvents = createSelector(
  [selectUnreadNotificationEvents, selectChatEvents, selectSettings],
  (notificationEvents, chatEvents, settings) =>
    keyBy(
      [...notificationEvents, ...chatEvents].filter(
        ({ category, itemId }) => !isSilenced(category, itemId, settings),
      ),
      event => event.id,
    ),
);

export const selectVisibleScreen = ({ alerts, device }: RootState) =>
  device.isForeground ? alerts.visibleScreen : null;

const selectBannerContent = createSelector(
  [(state: RootState) => state.alerts.bannerEventIds, selectActiveEvents, selectVisibleScreen],
  (eventIds, events, visibleScreen) =>
    describeEvents(
      eventIds
        .flatMap(id => events[id] ?? [])
        .filter(event => !isEventInView(event, visibleScreen)),
    ),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);

export const selectBanner = (state: RootState) =>
  state.alerts.bannerEventIds.length > 0 ? selectBannerContent(state) : null;
