import { createItem } from '../../../test/support/factories';
import { createInboxStore } from '../../../test/support/inboxStore';
import { selectItem } from '../selectors/items';
import { itemFound } from './items';

test.each([
  [1, 'Cached'],
  [2, 'Cached'],
  [3, 'Found'],
])('finding version %i of an item cached at version 2 leaves the title %s', (version, expected) => {
  const store = createInboxStore([createItem({ version: 2, title: 'Cached' })]);
  store.dispatch(itemFound(createItem({ version, title: 'Found' })));
  expect(selectItem(store.getState(), 'item-1').title).toBe(expected);
});
