import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { createBrowserTray } from '../../dev/browser/browserTray';
import { createLocalPushService, LOCAL_PUSH_TOKEN } from '../../dev/localPushService';
import { collections } from '../../functions/src/core/collections';
import { selectNotifications } from '../../src/store/selectors/notifications';
import { bannerDismissed } from '../../src/store/slices/alerts';
import { sessionEnded } from '../../src/store/slices/session';
import { findDocuments } from '../functions/support/documents';
import { ensureSettingsDocument } from '../support/ensureSettingsDocument';
import { closeClients, createTeam } from '../support/team';
import { waitUntil } from '../support/waitUntil';
import { closeSyncClients, createSyncClient } from './support/syncClient';

const ITEM_COUNT = 20;
const ASSIGNMENT_COUNT = 200;
const BANNER_POLL_INTERVAL_MS = 50;

const bannerPollTimers = [];

afterEach(() => bannerPollTimers.splice(0).forEach(timer => clearInterval(timer)));
afterEach(closeSyncClients);
afterAll(closeClients);

/** The push service has its own connection, so it races the listener and ignores its faults. */
async function createDevice(account, { hasPush }) {
  const { tray, controls } = createBrowserTray({ permission: 'granted' }, jest.fn());
  const push = hasPush ? createLocalPushService(account.firebase, tray) : undefined;
  await ensureSettingsDocument(account.id);
  const client = await createSyncClient(account, { tray, push });
  await client.waitForState(state => state.alerts.logs.chats);
  const alertedIds = [];

  /** Dismisses each banner, so that an id that alerts again is recorded again. */
  function recordBanner() {
    alertedIds.push(...client.getState().alerts.bannerEventIds);
    client.dispatch(bannerDismissed());
  }
  bannerPollTimers.push(setInterval(recordBanner, BANNER_POLL_INTERVAL_MS));

  const waitForAlerts = expectedCount =>
    client.waitForState(state => {
      const hasSynced = state.notifications.hasMore !== null;
      return hasSynced && new Set(alertedIds).size === expectedCount;
    });

  return { ...client, trayControls: controls, alertedIds, waitForAlerts };
}

/** Each fault starts before an assignment and ends after it. */
const FAULTS = [
  { start: () => {}, end: device => device.proxy.dropConnections() },
  { start: device => device.setNetwork(false), end: device => device.setNetwork(true) },
  { start: device => device.killApp(), end: device => device.restart() },
  { start: device => device.restart(), end: () => {} },
];

test('200 assignments across reconnects, restarts and replays give 200 entries and 200 alerts', async () => {
  const { admin, member, project } = await createTeam();
  const devices = [
    await createDevice(member, { hasPush: false }),
    await createDevice(member, { hasPush: true }),
  ];

  async function callTwice(operation, input) {
    const clientId = randomUUID();
    await admin.callOperation(operation, { projectId: project.id, ...input }, clientId);
    await admin.callOperation(operation, { projectId: project.id, ...input }, clientId);
  }

  async function reassignAllItems(toUserId) {
    const storedItems = await findDocuments(collections.workItems, { projectId: project.id });
    const items = storedItems.map(({ id, version }) => ({ itemId: id, version }));
    await callTwice('reassignItems', { items, toUserId });
  }

  for (const number of range(1, ITEM_COUNT + 1)) {
    await callTwice('createItem', { title: `Item ${number}`, assigneeId: member.id });
    await Promise.all(devices.map(device => device.waitForAlerts(number)));
  }
  for (const round of range(2, ASSIGNMENT_COUNT / ITEM_COUNT + 1)) {
    const fault = FAULTS[round % FAULTS.length];
    await reassignAllItems(admin.id);
    await Promise.all(devices.map(fault.start));
    await reassignAllItems(member.id);
    await Promise.all(devices.map(fault.end));
    await Promise.all(devices.map(device => device.waitForAlerts(round * ITEM_COUNT)));
  }

  const stored = await findDocuments(collections.notifications, { userId: member.id });
  expect(stored).toHaveLength(ASSIGNMENT_COUNT);
  for (const device of devices) {
    expect(device.alertedIds.sort()).toEqual(stored.map(({ id }) => id).sort());
    await device.waitForState(state => selectNotifications(state).length === ASSIGNMENT_COUNT);
  }
}, 300_000);

test('signing out clears the tray, the badge and the push token, and stops alerts', async () => {
  const team = await createTeam();
  const device = await createDevice(team.member, { hasPush: true });
  const otherDevice = await createDevice(team.member, { hasPush: false });
  await otherDevice.waitForState(state => state.settings.pushToken === LOCAL_PUSH_TOKEN);
  device.setForeground(false);
  await team.createItem();
  await waitUntil(() => device.trayControls.getAlerts().length === 1);

  device.dispatch(sessionEnded(null));
  await otherDevice.waitForState(state => state.settings.pushToken === null);
  await team.createItem();
  await otherDevice.waitForAlerts(2);

  expect(device.trayControls.getAlertHistory()).toHaveLength(1);
  expect(device.trayControls.getAlerts()).toEqual([]);
  expect(device.trayControls.getBadgeCount()).toBe(0);
});
