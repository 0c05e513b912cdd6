import { createItem, createRouteEvent, createUser } from '../../../test/support/factories';
import { createInboxStore } from '../../../test/support/inboxStore';
import { userRemoved, usersReceived } from '../slices/directory';
import { itemDetailsReceived } from '../slices/itemDetails';
import { selectActivity } from './activity';

const ACTOR = createUser({ id: 'user-2', displayName: 'Ravi Shah' });
const createColleague = displayName => createUser({ id: 'user-3', displayName });

test.each([
  ['Ravi', 'has a unique first name', usersReceived([ACTOR, createColleague('Lena Berg')])],
  ['Ravi Shah', 'shares a first name', usersReceived([ACTOR, createColleague('Ravi Patel')])],
  ['Colleague', 'has not been loaded', usersReceived([])],
  ['Former member', 'deleted their account', userRemoved(ACTOR.id)],
])('%s names an actor who %s', (expectedName, _description, action) => {
  const store = createInboxStore([createItem()]);
  store.dispatch(action);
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
