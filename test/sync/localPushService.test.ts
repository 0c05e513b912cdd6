import { createBrowserTray } from '../../dev/browser/browserTray';
import { createLocalPushService, LOCAL_PUSH_TOKEN } from '../../dev/localPushService';
import { closeClients, createSignedOutClient, createTeam } from '../support/team';
import { waitUntil } from '../support/waitUntil';

function createPushService(client, permission) {
  const { tray } = createBrowserTray({ permission, permissionResponse: 'granted' }, jest.fn());
  return createLocalPushService(client.firebase, tray);
}

afterAll(closeClients);

test.each([
  ['granted', LOCAL_PUSH_TOKEN],
  ['denied', null],
])('with permission %s, register resolves to %s', async (permission, expectedToken) => {
  const push = createPushService(createSignedOutClient(), permission);

  expect(await push.register()).toBe(expectedToken);
});

test('delivers only the notifications created after the subscription', async () => {
  const team = await createTeam();
  await team.createItem({ title: 'Before' });
  const notifications = [];
  const push = createPushService(team.member, 'granted');
  const unsubscribe = push.onReceive(notification => notifications.push(notification));

  await team.createItem({ title: 'After' });
  await waitUntil(() => notifications.some(({ itemTitle }) => itemTitle === 'After'));
  unsubscribe();

  expect(notifications).toMatchObject([{ itemTitle: 'After', at: expect.any(Number) }]);
});
