import { put, select } from 'typed-redux-saga';
import { isEventInView, type AlertEvent } from '../../../domain/alerts/alertEvents';
import { isLogged, type LogEntry } from '../../../domain/alerts/alertLog';
import { createSelector } from '../../store/createSelector';
import type { RootState } from '../../store/rootReducer';
import {
  selectActiveEvents,
  selectChatEvents,
  selectVisibleScreen,
} from '../../store/selectors/alerts';
import { selectIsForeground } from '../../store/selectors/device';
import { selectNotifications } from '../../store/selectors/notifications';
import { selectSeenThroughAt } from '../../store/selectors/unreadChat';
import {
  alertEventsHandled,
  alertSourceSynced,
  bannerRaised,
  trayEventsRaised,
  type AlertSource,
} from '../../store/slices/alerts';
import { waitUntil } from '../effects';

interface SourceSelectors {
  /** Includes read and silenced entries, so that marking unread or unmuting replays nothing. */
  selectEntries(state: RootState): LogEntry[];
  selectExistingTimes(state: RootState): number[];
}

const SOURCES: Record<AlertSource, SourceSelectors> = {
  notifications: {
    selectEntries: selectNotifications,
    selectExistingTimes: state => Object.values(state.notifications.recent).map(({ at }) => at),
  },
  chats: {
    selectEntries: selectChatEvents,
    selectExistingTimes: state =>
      Object.values(state.items.byId).flatMap(item => item.chat?.lastSentAt ?? []),
  },
};

/** A busy chat raises one banner, and the next only after the user has read it. */
function selectIsRepeatedBanner(state: RootState, { id, itemId }: AlertEvent): boolean {
  const handledAt = state.alerts.logs.chats?.atById[id] ?? 0;
  return selectIsForeground(state) && handledAt > selectSeenThroughAt(state, itemId);
}

function selectAlertingIds(state: RootState, entries: LogEntry[]): string[] {
  return entries
    .flatMap(({ id }) => selectActiveEvents(state)[id] ?? [])
    .filter(event => !isEventInView(event, selectVisibleScreen(state)))
    .filter(event => !selectIsRepeatedBanner(state, event))
    .map(event => event.id);
}

/** Raises each new event of `source` once. Call it when `source` has synced. */
export function* raiseAlerts(source: AlertSource) {
  const { selectEntries, selectExistingTimes } = SOURCES[source];
  const selectNewEntries = createSelector(
    [selectEntries, (state: RootState) => state.alerts.logs[source]],
    (entries, log) => {
      const newEntries = entries.filter(entry => log && !isLogged(log, entry));
      return newEntries.length > 0 ? newEntries : null;
    },
  );

  yield* put(alertSourceSynced({ source, existingTimes: yield* select(selectExistingTimes) }));
  while (true) {
    const entries = yield* waitUntil(selectNewEntries);
    const eventIds = yield* select(selectAlertingIds, entries);
    yield* put(alertEventsHandled({ source, entries }));
    if (eventIds.length > 0) {
      const isForeground = yield* select(selectIsForeground);
      yield* put(isForeground ? bannerRaised(eventIds) : trayEventsRaised[source](eventIds));
    }
  }
}
