import { compact, pickBy, union, without } from 'es-toolkit';
import type { TakeableChannel } from 'redux-saga';
import { actionChannel, call, delay, put, race, select, take } from 'typed-redux-saga';
import { describeEvents, type AlertContent } from '../../../domain/alerts/alertContent';
import type { AlertEvent } from '../../../domain/alerts/alertEvents';
import type { TrayAlert } from '../../services/NotificationTray';
import type { RootState } from '../../store/rootReducer';
import { selectActiveEvents } from '../../store/selectors/alerts';
import { selectIsForeground } from '../../store/selectors/device';
import { selectNotificationsById } from '../../store/selectors/notifications';
import {
  bannerRaised,
  trayAlertsDismissed,
  trayAlertShown,
  trayEventsRaised,
} from '../../store/slices/alerts';
import { waitUntil } from '../effects';
import type { TrayQueue } from './createTrayQueue';

/** A burst ends after this long without a notification. */
export const BURST_GAP_MS = 1500;
/** More notifications than this are shown as one summary, however slowly they arrive. */
export const SEPARATE_ALERT_LIMIT = 4;
const SUMMARY_ALERT_ID = 'summary';

type RaisedAction = ReturnType<typeof trayEventsRaised.notifications>;

function createTrayAlert(id: string, content: AlertContent): TrayAlert {
  const { category, headline, item, detail, destination } = content;
  const body = compact([item && `${item.key} ${item.title}`, detail]).join('\n');
  return { id, channel: category, title: headline, body, payload: destination };
}

function* showAlert(tray: TrayQueue, alertId: string, eventIds: string[]) {
  const events = yield* select(selectActiveEvents);
  const content = describeEvents(eventIds.flatMap(id => events[id] ?? []));
  if (content) {
    yield* call(tray.show, createTrayAlert(alertId, content));
    yield* put(trayAlertShown({ alertId, eventIds }));
  }
}

function* showSeparateAlerts(tray: TrayQueue, eventIds: string[]) {
  for (const eventId of eventIds) {
    yield* showAlert(tray, eventId, [eventId]);
  }
}

function* dismissAlerts(tray: TrayQueue, alertIds: string[]) {
  for (const alertId of alertIds) {
    yield* call(tray.dismiss, alertId);
  }
  yield* put(trayAlertsDismissed(alertIds));
}

/** The tray's alerts, without those of chats. */
function selectNotificationAlerts(state: RootState) {
  const notifications = selectNotificationsById(state);
  return pickBy(state.alerts.trayAlerts, eventIds => eventIds.some(id => id in notifications));
}

/** Replaces the tray's notification alerts with one summary of them and `eventIds`. */
function* showSummary(tray: TrayQueue, eventIds: string[]) {
  const alerts = yield* select(selectNotificationAlerts);
  yield* dismissAlerts(tray, without(Object.keys(alerts), SUMMARY_ALERT_ID));
  yield* showAlert(tray, SUMMARY_ALERT_ID, union(compact(Object.values(alerts)).flat(), eventIds));
}

function selectIsBelowAlertLimit(state: RootState): boolean {
  const alertIds = Object.keys(selectNotificationAlerts(state));
  return alertIds.length < SEPARATE_ALERT_LIMIT && !alertIds.includes(SUMMARY_ALERT_ID);
}

/** Returns the event ids that arrive before the burst ends, and are still active then. */
function* collectBurst(arrivals: TakeableChannel<RaisedAction>) {
  const eventIds: string[] = [];
  while (true) {
    const { arrival } = yield* race({ arrival: take(arrivals), timeout: delay(BURST_GAP_MS) });
    if (!arrival) {
      const events = yield* select(selectActiveEvents);
      return eventIds.filter(id => id in events);
    }
    eventIds.push(...arrival.payload);
  }
}

/**
 * Shows the first notification of a burst at once. Every update of an alert plays its sound, so the
 * rest wait for the burst to end, and one summary then replaces the first.
 */
export function* showNotificationAlerts(tray: TrayQueue) {
  const arrivals = yield* actionChannel<RaisedAction>(trayEventsRaised.notifications.match);
  while (true) {
    const { payload: firstIds } = yield* take(arrivals);
    const isSeparate = firstIds.length === 1 && (yield* select(selectIsBelowAlertLimit));
    yield* call(isSeparate ? showSeparateAlerts : showSummary, tray, firstIds);

    const laterIds = yield* collectBurst(arrivals);
    if (laterIds.length > 0) {
      const isForeground = yield* select(selectIsForeground);
      yield* isForeground ? put(bannerRaised(laterIds)) : call(showSummary, tray, laterIds);
    }
  }
}

/** A chat's alert is silent, and each message replaces it. */
export function* showChatAlerts(tray: TrayQueue) {
  const arrivals = yield* actionChannel<RaisedAction>(trayEventsRaised.chats.match);
  while (true) {
    yield* showSeparateAlerts(tray, (yield* take(arrivals)).payload);
  }
}

/** Deleting a message blanks the preview of its mention, and moves its chat's event back in time. */
function selectIsMessageDeleted(state: RootState, { id, at, category, preview }: AlertEvent) {
  return category === 'mention' ? preview === '' : at < (state.alerts.logs.chats?.atById[id] ?? 0);
}

function selectIsEventCurrent(state: RootState, eventId: string): boolean {
  const event = selectActiveEvents(state)[eventId];
  return event !== undefined && !selectIsMessageDeleted(state, event);
}

function selectObsoleteAlertIds(state: RootState): string[] | null {
  const alertIds = Object.entries(state.alerts.trayAlerts)
    .filter(([, eventIds]) => !eventIds.some(id => selectIsEventCurrent(state, id)))
    .map(([alertId]) => alertId);
  return alertIds.length > 0 ? alertIds : null;
}

/** Dismisses an alert once all its events are read, silenced or deleted, on whichever device. */
export function* dismissObsoleteAlerts(tray: TrayQueue) {
  while (true) {
    yield* dismissAlerts(tray, yield* waitUntil(selectObsoleteAlertIds));
  }
}
