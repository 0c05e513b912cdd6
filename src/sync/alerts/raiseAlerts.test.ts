import { range } from 'es-toolkit';
import { createAssignment, startAlertSession } from '../../../test/support/alertSession';
import {
  createItem,
  createMessage,
  createReadMark,
  createSettings,
  NOW,
} from '../../../test/support/factories';
import { selectUnreadNotificationCount } from '../../store/selectors/notifications';
import { bannerDismissed, visibleScreenChanged } from '../../store/slices/alerts';
import { ownMarksReceived } from '../../store/slices/readMarks';
import { setItemMuted } from '../../usecases/setItemMuted';

jest.useFakeTimers();

const [first, second] = [createAssignment(1), createAssignment(2)];

describe('notifications', () => {
  test('the banner appears before any time has passed', async () => {
    const session = await startAlertSession();
    await session.reportNotifications([first]);
    expect(session.getBanner()).toMatchObject({
      headline: 'Lena assigned you an item',
      destination: { screen: 'Item', itemId: 'item-1' },
    });
  });

  test('a later arrival folds the banner into a summary', async () => {
    const session = await startAlertSession();
    await session.reportNotifications([first]);
    await session.reportNotifications([first, createAssignment(2, { type: 'mention' })]);
    expect(session.getBanner()).toMatchObject({
      headline: '2 new notifications',
      detail: '1 assignment · 1 mention',
      destination: { screen: 'Notifications' },
    });
  });

  test('a summary of one item opens that item', async () => {
    const session = await startAlertSession();
    await session.reportNotifications([
      first,
      createAssignment(2, { type: 'mention', itemId: 'item-1' }),
    ]);
    expect(session.getBanner().destination).toEqual({
      screen: 'Item',
      itemId: 'item-1',
      tab: 'chat',
    });
  });

  test('an arrival after the banner was dismissed gets its own', async () => {
    const session = await startAlertSession();
    await session.reportNotifications([first]);
    await session.dispatchAll(bannerDismissed());
    await session.reportNotifications([first, second]);
    expect(session.getBanner().item.key).toBe('OPS-2');
  });

  test('a first sign-in replays nothing', async () => {
    const session = await startAlertSession({ notifications: [first, second] });
    expect(session.getBanner()).toBeNull();
  });

  test('a restart replays nothing', async () => {
    const session = await startAlertSession();
    await session.reportNotifications([first]);
    expect((await session.restart({ notifications: [first] })).getBanner()).toBeNull();
  });

  test('a return gives one summary of more than a page of notifications', async () => {
    const session = await startAlertSession();
    const notifications = range(120).map(number => createAssignment(number));
    expect((await session.restart({ notifications })).getBanner().headline).toBe(
      '120 new assignments',
    );
  });

  test.each([2001, 2099])(
    'a device whose clock is set to %i alerts for the new one only',
    async year => {
      jest.setSystemTime(Date.UTC(year, 0));
      const session = await startAlertSession({ notifications: [first] });
      await session.reportNotifications([first, second]);
      expect(session.getBanner().item.key).toBe('OPS-2');
    },
  );

  test('a notification that is committed after a newer one alerts', async () => {
    const session = await startAlertSession();
    await session.reportNotifications([second]);
    await session.dispatchAll(bannerDismissed());
    await session.reportNotifications([first, second]);
    expect(session.getBanner().item.key).toBe('OPS-1');
  });

  test('marking a notification unread raises no alert', async () => {
    const session = await startAlertSession();
    await session.reportNotifications([{ ...first, read: true }]);
    await session.reportNotifications([first]);
    expect(session.getBanner()).toBeNull();
  });

  test.each([{ screen: 'Notifications' }, { screen: 'Item', itemId: 'item-1' }])(
    'no banner appears on %j, or after leaving it',
    async visibleScreen => {
      const session = await startAlertSession();
      await session.dispatchAll(visibleScreenChanged(visibleScreen));
      await session.reportNotifications([first]);
      await session.dispatchAll(visibleScreenChanged(null));
      expect(session.getBanner()).toBeNull();
    },
  );

  test('a screen that was left open in the background does not suppress the tray', async () => {
    const session = await startAlertSession({ isForeground: false });
    await session.dispatchAll(visibleScreenChanged({ screen: 'Item', itemId: 'item-1' }));
    await session.reportNotifications([first]);
    expect(session.trayControls.getAlerts()).toHaveLength(1);
  });

  test.each([{ toggles: { assigned: false } }, { mutedItems: { 'item-1': true } }])(
    '%j silences the alert and keeps the entry',
    async settings => {
      const session = await startAlertSession({ settings: createSettings(settings) });
      await session.reportNotifications([first]);
      expect(session.getBanner()).toBeNull();
      expect(selectUnreadNotificationCount(session.store.getState())).toBe(1);
    },
  );

  test('a mute from another device applies to what arrived while the app was closed', async () => {
    const session = await startAlertSession();
    const settings = createSettings({ mutedItems: { 'item-1': true } });
    const restarted = await session.restart({
      isForeground: false,
      settings,
      notifications: [first],
    });
    expect(restarted.trayControls.getAlertHistory()).toEqual([]);
  });

  test('unmuting replays nothing', async () => {
    const session = await startAlertSession();
    await session.dispatchAll(setItemMuted('item-1', true));
    await session.reportNotifications([first]);
    await session.dispatchAll(setItemMuted('item-1', false));
    expect(session.getBanner()).toBeNull();
  });
});

describe('chat messages', () => {
  const question = createMessage({ sentAt: NOW + 5000 });
  const reminder = createMessage({ id: 'message-2', body: 'Any news?', sentAt: NOW + 6000 });

  test('a plain message raises a banner that opens the chat', async () => {
    const session = await startAlertSession();
    await session.reportMessages([question]);
    expect(session.getBanner()).toMatchObject({
      headline: 'Lena sent a message',
      destination: { itemId: 'item-1', tab: 'chat' },
    });
  });

  test('a chat that is still unread raises no second banner', async () => {
    const session = await startAlertSession();
    await session.reportMessages([question]);
    await session.dispatchAll(bannerDismissed());
    await session.reportMessages([question, reminder]);
    expect(session.getBanner()).toBeNull();
  });

  test('a chat that was read raises a banner again', async () => {
    const session = await startAlertSession();
    await session.reportMessages([question]);
    await session.dispatchAll(
      bannerDismissed(),
      ownMarksReceived([createReadMark({ seenThroughAt: question.sentAt })]),
    );
    await session.reportMessages([question, reminder]);
    expect(session.getBanner().detail).toBe('“Any news?”');
  });

  test('the tray holds one quiet alert per item, with the newest message', async () => {
    const session = await startAlertSession({ isForeground: false });
    await session.reportMessages([question]);
    await session.reportMessages([question, reminder]);
    expect(session.trayControls.getAlerts()).toMatchObject([
      { channel: 'chat', body: 'OPS-1 Replace the pressure sensor\n“Any news?”' },
    ]);
  });

  test('a mention alerts once, even when its message arrives before its notification', async () => {
    const session = await startAlertSession({ isForeground: false });
    await session.reportMessages([{ ...question, mentions: ['user-1'] }]);
    await session.reportNotifications([
      createAssignment(1, { type: 'mention', at: question.sentAt }),
    ]);
    expect(session.trayControls.getAlertHistory()).toMatchObject([{ channel: 'mention' }]);
  });

  test('a message does not displace the banner of an assignment', async () => {
    const session = await startAlertSession();
    await session.reportNotifications([second]);
    await session.reportMessages([question]);
    expect(session.getBanner().headline).toBe('Lena assigned you an item');
  });

  test.each([
    ["the user's own message", { ...question, authorId: 'user-1' }, createItem()],
    ['a message that precedes the assignment', question, createItem({ assignedAt: NOW + 9000 })],
    ['a chat that the user does not follow', question, createItem({ assigneeId: 'user-2' })],
  ])('%s raises no alert', async (_name, message, item) => {
    const session = await startAlertSession();
    await session.reportMessages([message], item);
    expect(session.getBanner()).toBeNull();
  });

  test('the chat toggle silences a message', async () => {
    const session = await startAlertSession({
      settings: createSettings({ toggles: { chat: false } }),
    });
    await session.reportMessages([question]);
    expect(session.getBanner()).toBeNull();
  });

  test('a first sign-in replays no unread chat', async () => {
    expect((await startAlertSession({ messages: [question] })).getBanner()).toBeNull();
  });

  test('a restart replays no unread chat', async () => {
    const session = await startAlertSession();
    await session.reportMessages([question]);
    const restarted = await session.restart({ isForeground: false, messages: [question] });
    expect(restarted.trayControls.getAlertHistory()).toEqual([]);
  });
});
