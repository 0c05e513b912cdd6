import { delay, range } from 'es-toolkit';
import { createAssignment, startAlertSession } from '../../../test/support/alertSession';
import { createMessage, NOW } from '../../../test/support/factories';
import { foregroundChanged } from '../../store/slices/device';
import { markAllNotificationsRead } from '../../usecases/setNotificationsRead';
import { BURST_GAP_MS, SEPARATE_ALERT_LIMIT } from './trayAlerts';

jest.useFakeTimers();

const first = createAssignment(1);
const createAssignments = count => range(1, count + 1).map(number => createAssignment(number));
const startInBackground = () => startAlertSession({ isForeground: false });
const listTitles = alerts => alerts.map(alert => alert.title);

async function reportOneByOne(session, count, intervalMs) {
  for (const reportedCount of range(1, count + 1)) {
    await session.reportNotifications(createAssignments(reportedCount));
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
}

test('a tray alert says who, what and why in plain text', async () => {
  const session = await startInBackground();
  await session.reportNotifications([
    createAssignment(1, { cause: 'reject', itemTitle: '<b>R&D</b>', preview: 'Missing spec' }),
  ]);
  expect(session.trayControls.getAlerts()).toEqual([
    {
      id: 'notification-1',
      channel: 'rejected',
      title: 'Lena rejected an item to you',
      body: 'OPS-1 <b>R&D</b>\n“Missing spec”',
      payload: { screen: 'Item', itemId: 'item-1' },
    },
  ]);
});

test('a burst shows its first alert at once, and one summary replaces it', async () => {
  const session = await startInBackground();
  await reportOneByOne(session, 30, BURST_GAP_MS / 2);
  await jest.advanceTimersByTimeAsync(BURST_GAP_MS);
  expect(listTitles(session.trayControls.getAlertHistory())).toEqual([
    'Lena assigned you an item',
    '30 new assignments',
  ]);
  expect(listTitles(session.trayControls.getAlerts())).toEqual(['30 new assignments']);
});

test('the rest of a burst becomes a banner when the user returns during it', async () => {
  const session = await startInBackground();
  await reportOneByOne(session, 2, 0);
  await session.dispatchAll(foregroundChanged(true));
  await jest.advanceTimersByTimeAsync(BURST_GAP_MS);
  expect(session.getBanner().item.key).toBe('OPS-2');
});

test.each([
  [SEPARATE_ALERT_LIMIT, SEPARATE_ALERT_LIMIT],
  [SEPARATE_ALERT_LIMIT + 2, 1],
])('%i slow arrivals leave %i in the tray', async (arrivalCount, expectedCount) => {
  const session = await startInBackground();
  await reportOneByOne(session, arrivalCount, BURST_GAP_MS);
  expect(session.trayControls.getAlerts()).toHaveLength(expectedCount);
});

test.each([
  ['read on another device', [{ ...first, read: true }]],
  ['deleted with its item', []],
])('an alert is dismissed when its notification is %s', async (_name, notifications) => {
  const session = await startInBackground();
  await session.reportNotifications([first]);
  await session.reportNotifications(notifications);
  expect(session.trayControls.getAlerts()).toEqual([]);
  expect(session.trayControls.getBadgeCount()).toBe(0);
});

test('a restart dismisses only the alerts that were read while the app was closed', async () => {
  const session = await startInBackground();
  await reportOneByOne(session, 2, BURST_GAP_MS);
  const restarted = await session.restart({
    notifications: [{ ...first, read: true }, createAssignment(2)],
  });
  expect(Object.keys(restarted.store.getState().alerts.trayAlerts)).toEqual(['notification-2']);
});

test('signing out clears the tray, including an alert that is still being shown', async () => {
  const session = await startInBackground();
  const showAlert = session.tray.show;
  session.tray.show = alert => delay(100).then(() => showAlert(alert));
  await session.reportNotifications([first]);
  await session.signOut();
  await jest.runAllTimersAsync();
  expect(session.trayControls.getAlerts()).toEqual([]);
  expect(session.trayControls.getBadgeCount()).toBe(0);
});

test('a failed tray call does not stop later alerts', async () => {
  const session = await startInBackground();
  jest.spyOn(session.tray, 'show').mockRejectedValueOnce(new Error('displayNotification failed'));
  await reportOneByOne(session, 2, BURST_GAP_MS);
  expect(session.trayControls.getAlerts()).toMatchObject([{ id: 'notification-2' }]);
});

test('the icon badge and Mark all as read cover notifications beyond the first page', async () => {
  const session = await startAlertSession({ notifications: createAssignments(250) });
  expect(session.trayControls.getBadgeCount()).toBe(250);
  await session.dispatchAll(markAllNotificationsRead());
  expect(session.trayControls.getBadgeCount()).toBe(0);
});

test('deleting the message that a chat alert quotes dismisses the alert', async () => {
  const session = await startInBackground();
  const earlier = createMessage({ id: 'earlier', sentAt: NOW + 1000 });
  const later = createMessage({ id: 'later', sentAt: NOW + 2000, body: 'Wrong chat' });
  await session.reportMessages([earlier, later]);
  expect(session.trayControls.getAlerts()[0].body).toContain('Wrong chat');

  await session.reportMessages([earlier, { ...later, body: '', deleted: true }]);

  expect(session.trayControls.getAlerts()).toEqual([]);
});

test('deleting the message that a mention alert quotes dismisses the alert', async () => {
  const session = await startInBackground();
  const mention = createAssignment(1, { type: 'mention', cause: null, preview: 'Wrong chat' });
  await session.reportNotifications([mention]);
  expect(session.trayControls.getAlerts()[0].body).toContain('Wrong chat');

  await session.reportNotifications([{ ...mention, preview: '' }]);

  expect(session.trayControls.getAlerts()).toEqual([]);
});
