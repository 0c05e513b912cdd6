import { orderBy } from 'es-toolkit';
import { createBrowserTray } from '../../dev/browser/browserTray';
import { PAGE_SIZE } from '../../domain/page';
import { selectBanner } from '../../src/store/selectors/alerts';
import { foregroundChanged } from '../../src/store/slices/device';
import { conversationsReceived } from '../../src/store/slices/items';
import {
  recentNotificationsReceived,
  unreadNotificationsReceived,
} from '../../src/store/slices/notifications';
import { ownMarksReceived } from '../../src/store/slices/readMarks';
import { sessionEnded } from '../../src/store/slices/session';
import { settingsReceived } from '../../src/store/slices/settings';
import { threadReloaded } from '../../src/store/slices/threads';
import { runAlerts } from '../../src/sync/alerts/runAlerts';
import { TABLES } from '../../src/sync/storage/tables';
import { createChatSummary, createItem, createNotification, createUser, NOW } from './factories';
import { createTestStore } from './testStore';

/** The assignment of OPS-`number`, `number` seconds after `NOW`. */
export function createAssignment(number, overrides = {}) {
  return createNotification({
    id: `notification-${number}`,
    itemId: `item-${number}`,
    itemKey: `OPS-${number}`,
    at: NOW + number * 1000,
    ...overrides,
  });
}

/**
 * Runs the alert sagas on a real store, for `user-1`, and resolves after their first sync. The test
 * reports server state in place of the listeners. Requires Jest's fake timers.
 */
export async function startAlertSession({
  isForeground = true,
  notifications = [],
  messages = [],
  settings = null,
  permission = 'granted',
  push = undefined,
  storedState = {},
} = {}) {
  const { tray, controls } = createBrowserTray(
    { permission, permissionResponse: 'granted' },
    jest.fn(),
  );
  const users = { 'user-2': createUser({ id: 'user-2', displayName: 'Lena Fischer' }) };
  const store = createTestStore({ users, ...storedState }, { services: { tray, push } });

  async function dispatchAll(...actions) {
    actions.forEach(action => store.dispatch(action));
    await jest.advanceTimersByTimeAsync(0);
  }

  function reportNotifications(allNotifications) {
    const records = orderBy(allNotifications, ['at'], ['desc']).slice(0, PAGE_SIZE);
    return dispatchAll(
      unreadNotificationsReceived(allNotifications.filter(({ read }) => !read)),
      recentNotificationsReceived({ records, hasMore: records.length === PAGE_SIZE }),
    );
  }

  function reportMessages(allMessages, item = createItem()) {
    const lastSentAt = allMessages.at(-1).sentAt;
    const items = [{ ...item, chat: createChatSummary({ lastSentAt }) }];
    const page = { records: [...allMessages].reverse(), hasMore: false };
    return dispatchAll(
      conversationsReceived({ projectIds: [item.projectId], items }),
      threadReloaded({ itemId: item.id, page, syncedThroughAt: lastSentAt }),
    );
  }

  async function saveTables(state, names) {
    names.forEach(name => Object.assign(storedState, { [name]: TABLES[name].select(state) }));
    return true;
  }

  await dispatchAll(foregroundChanged(isForeground));
  const task = store.runSaga(runAlerts, saveTables);
  await reportNotifications(notifications);
  await dispatchAll(settingsReceived(settings), ownMarksReceived([]));
  await (messages.length > 0
    ? reportMessages(messages)
    : dispatchAll(conversationsReceived({ projectIds: ['project-1'], items: [] })));

  return {
    store,
    tray,
    trayControls: controls,
    dispatchAll,
    reportNotifications,
    reportMessages,
    getBanner: () => selectBanner(store.getState()),
    restart(options) {
      task.cancel();
      return startAlertSession({ storedState, ...options });
    },
    async signOut() {
      store.dispatch(sessionEnded(null));
      task.cancel();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}
