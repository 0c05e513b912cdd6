import { createItem, createRouteEvent, createUser } from '../../../test/support/factories';
import { createInboxStore } from '../../../test/support/inboxStore';
import { usersReceived } from '../slices/directory';
import { itemDetailsReceived } from '../slices/itemDetails';
import { selectActivity } from './activity';

test.each([
  ['Ravi', ['Ravi Shah', 'Lena Berg']],
  ['Ravi Shah', ['Ravi Shah', 'Ravi Patel']],
  ['Former member', []],
])('the actor is called %s among the users %j', (expectedName, displayNames) => {
  const store = createInboxStore([createItem()]);
  const users = displayNames.map((displayName, index) =>
    createUser({ id: `user-${index + 2}`, displayName }),
  );
  store.dispatch(usersReceived(users));
  store.dispatch(
    itemDetailsReceived({
      itemId: 'item-1',
      routeEvents: { records: [createRouteEvent({ kind: 'route' })], hasMore: false },
      itemChanges: { records: [], hasMore: false },
    }),
  );
  const [{ sentence }] = selectActivity(store.getState(), 'item-1').records;
  expect(sentence).toBe(`${expectedName} routed it to you`);
});
