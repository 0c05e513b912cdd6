import { isSubset } from 'es-toolkit';
import { all, call, fork, join, put, select, take } from 'typed-redux-saga';
import type { RootState } from '../../store/rootReducer';
import { selectUnreadNotificationCount } from '../../store/selectors/notifications';
import { selectProjectIds } from '../../store/selectors/session';
import { foregroundChanged } from '../../store/slices/device';
import { conversationsReceived } from '../../store/slices/items';
import {
  recentNotificationsReceived,
  unreadNotificationsReceived,
} from '../../store/slices/notifications';
import { ownMarksReceived } from '../../store/slices/readMarks';
import { settingsReceived } from '../../store/slices/settings';
import { trayPermissionRead } from '../../store/slices/trayPermission';
import { getServices, waitForChange, waitUntil } from '../effects';
import type { StateSaver } from '../storage/createStateSaver';
import { connectPushService } from './connectPushService';
import { createTrayQueue, type TrayQueue } from './createTrayQueue';
import { raiseAlerts } from './raiseAlerts';
import { dismissObsoleteAlerts, showChatAlerts, showNotificationAlerts } from './trayAlerts';

/** The user can change the permission in the system's settings, which reports no event. */
function* monitorPermission() {
  const { tray } = yield* getServices();
  while (true) {
    const [result] = yield* call(() => Promise.allSettled([tray.getPermission()]));
    if (result.status === 'fulfilled') {
      yield* put(trayPermissionRead(result.value));
    }
    yield* take(foregroundChanged.match);
  }
}

function* updateIconBadge(tray: TrayQueue) {
  let unreadCount = yield* select(selectUnreadNotificationCount);
  while (true) {
    yield* call(tray.setBadgeCount, unreadCount);
    unreadCount = yield* waitForChange(selectUnreadNotificationCount, unreadCount);
  }
}

/** Skips the cache's save delay, during which a killed app would repeat its last alert. */
function* saveAlertState(saveTables: StateSaver) {
  let { alerts: saved } = yield* select((state: RootState) => state);
  const hasChanged = ({ alerts }: RootState) =>
    alerts.logs !== saved.logs || alerts.trayAlerts !== saved.trayAlerts;
  while (true) {
    const changedState = yield* waitUntil(state => hasChanged(state) && state);
    yield* call(() => saveTables(changedState, ['alertLogs', 'trayAlerts']));
    saved = changedState.alerts;
  }
}

function* waitForConversations() {
  const syncedProjectIds: string[] = [];
  while (!isSubset(syncedProjectIds, yield* select(selectProjectIds))) {
    syncedProjectIds.push(...(yield* take(conversationsReceived.match)).payload.projectIds);
  }
}

function* waitForChatSync() {
  yield* all([call(waitForConversations), take(ownMarksReceived.match)]);
}

/** Waits for the server's state: the cache may predate a mute or a read on another device. */
function* startAlertsAfterSync(tray: TrayQueue) {
  const { push } = yield* getServices();
  // `waitForConversations` reads the project ids from the profile, which precedes all other data.
  yield* waitUntil(state => state.session.profile);
  const chatSync = yield* fork(waitForChatSync);
  yield* all([
    take(settingsReceived.match),
    take(unreadNotificationsReceived.match),
    take(recentNotificationsReceived.match),
  ]);

  yield* fork(dismissObsoleteAlerts, tray);
  yield* fork(() => raiseAlerts('notifications'));
  if (push) {
    yield* fork(connectPushService, push);
  }
  yield* join(chatSync);
  yield* fork(() => raiseAlerts('chats'));
}

/** Runs a session's banner, tray alerts and icon badge. Start it before the session's listeners. */
export function* runAlerts(saveTables: StateSaver) {
  const tray = createTrayQueue(yield* getServices());
  try {
    yield* all([
      call(monitorPermission),
      call(updateIconBadge, tray),
      call(saveAlertState, saveTables),
      call(showNotificationAlerts, tray),
      call(showChatAlerts, tray),
      call(startAlertsAfterSync, tray),
    ]);
  } finally {
    if (yield* select((state: RootState) => state.session.status === 'ending')) {
      yield* call(tray.dismissAll);
      yield* call(tray.setBadgeCount, 0);
    }
  }
}
