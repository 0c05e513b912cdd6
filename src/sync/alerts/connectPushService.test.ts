import { createAssignment, startAlertSession } from '../../../test/support/alertSession';
import { createSettings } from '../../../test/support/factories';
import { foregroundChanged } from '../../store/slices/device';
import { enableTrayAlerts } from '../../usecases/enableTrayAlerts';

jest.useFakeTimers();

const notification = createAssignment(1);

async function startWithPush({ register = async () => 'token-1', ...options } = {}) {
  const push = {
    register: jest.fn(register),
    onReceive: jest.fn(() => jest.fn()),
    show: jest.fn(),
  };
  const session = await startAlertSession({ isForeground: false, push, ...options });
  return {
    ...session,
    push,
    getQueuedToken: () => session.store.getState().coalescedWrites.pushToken?.value,
    async deliverPush(document) {
      const [handler] = push.onReceive.mock.lastCall;
      handler(document);
      await jest.runAllTimersAsync();
    },
  };
}

test('a push that precedes the listener alerts once', async () => {
  const session = await startWithPush();
  await session.deliverPush(notification);
  expect(session.push.show).toHaveBeenCalledTimes(1);
  await session.reportNotifications([notification]);
  expect(session.push.show).toHaveBeenCalledTimes(1);
});

test('a push that follows the listener alerts once', async () => {
  const session = await startWithPush();
  await session.reportNotifications([notification]);
  await session.deliverPush(notification);
  expect(session.push.show).toHaveBeenCalledTimes(1);
});

test('a late push does not make a read notification unread', async () => {
  const session = await startWithPush();
  await session.reportNotifications([{ ...notification, read: true }]);
  await session.deliverPush(notification);
  expect(session.trayControls.getBadgeCount()).toBe(0);
});

test.each([
  ['an empty push', undefined],
  ['a malformed push', { ...notification, at: 'today' }],
  ["another user's push", { ...notification, userId: 'user-2' }],
])('%s is ignored', async (_name, document) => {
  const session = await startWithPush();
  await session.deliverPush(document);
  await session.deliverPush(createAssignment(2));
  expect(session.push.show.mock.calls).toMatchObject([[{ id: 'notification-2' }]]);
});

test('registration waits until the user has allowed notifications', async () => {
  const session = await startWithPush({ permission: 'undetermined' });
  expect(session.push.register).not.toHaveBeenCalled();
  await session.dispatchAll(enableTrayAlerts());
  expect(session.getQueuedToken()).toBe('token-1');
});

test('an unchanged token is not written again', async () => {
  const session = await startWithPush({ settings: createSettings({ pushToken: 'token-1' }) });
  expect(session.getQueuedToken()).toBeUndefined();
});

test('a denied permission clears the stored token', async () => {
  const settings = createSettings({ pushToken: 'token-1' });
  const session = await startWithPush({
    permission: 'denied',
    register: async () => null,
    settings,
  });
  expect(session.getQueuedToken()).toBeNull();
});

test('a failed registration is repeated on the next return', async () => {
  const register = jest.fn(async () => 'token-1').mockRejectedValueOnce(new Error('No network'));
  const session = await startWithPush({ register });
  await session.dispatchAll(foregroundChanged(true));
  expect(session.getQueuedToken()).toBe('token-1');
});
