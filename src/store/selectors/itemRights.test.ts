import { createChatStore, MAYA } from '../../../test/support/chatStore';
import { createItem, createProject } from '../../../test/support/factories';
import { itemsEvicted } from '../events';
import { networkChanged } from '../slices/device';
import { projectsReceived } from '../slices/directory';
import { itemDenied, itemReceived } from '../slices/items';
import { profileReceived } from '../slices/session';
import { selectItemActionBlocker } from './itemRights';

const ACTIONS = ['route', 'reject', 'share', 'logTime', 'edit', 'comment', 'delete'];
const promotion = profileReceived({ ...MAYA, role: 'admin' });

function createState(events) {
  const store = createChatStore();
  events.forEach(event => store.dispatch(event));
  return store.getState();
}

test.each([
  ['the assignee', [], ['route', 'reject', 'share', 'logTime', 'edit', 'comment']],
  [
    'another member',
    [itemReceived(createItem({ assigneeId: 'user-2' }))],
    ['share', 'logTime', 'comment'],
  ],
  ['an admin', [promotion], ACTIONS],
  ['an admin who is offline', [promotion, networkChanged(false)], ['logTime', 'edit', 'comment']],
  [
    'an admin in an archived project',
    [promotion, projectsReceived([createProject({ archived: true })])],
    [],
  ],
])('the actions open to %s', (_case, events, expectedActions) => {
  const state = createState(events);
  const openActions = ACTIONS.filter(action => !selectItemActionBlocker(state, 'item-1', action));
  expect(openActions).toEqual(expectedActions);
});

test('a deleted item gives its deletion as the reason', () => {
  const state = createState([
    itemDenied({ itemId: 'item-1', denial: 'deleted' }),
    itemsEvicted(['item-1']),
  ]);
  expect(selectItemActionBlocker(state, 'item-1', 'share')).toBe('This item was deleted.');
});
