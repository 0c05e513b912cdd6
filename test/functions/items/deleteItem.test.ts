import '../support/withTriggers';
import { collections } from '../../../functions/src/core/collections';
import { searchTerms } from '../../../functions/src/search/searchTerms';
import { waitUntil } from '../../support/waitUntil';
import { findDocuments } from '../support/documents';
import { callItems, readItem } from '../support/items';
import { seedTeam } from '../support/seedTeam';

let team;
let itemId;
beforeEach(async () => {
  team = await seedTeam();
  const input = { projectId: team.project.id, title: 'Order belts', assigneeId: team.member.id };
  ({ itemId } = await callItems(team.lead, 'createItem', input));
});

test('the item and its search terms are gone when the call returns', async () => {
  await callItems(team.lead, 'deleteItem', { itemId });
  expect(await readItem(itemId)).toBeUndefined();
  expect(await findDocuments(searchTerms, { itemId })).toEqual([]);
});

test('a sweep removes the documents that refer to the item', async () => {
  async function countReferences() {
    const sources = [collections.pins, collections.notifications, collections.routeEvents];
    const documents = await Promise.all(sources.map(source => findDocuments(source, { itemId })));
    return documents.flat().length;
  }
  await callItems(team.member, 'setPin', { itemId, pinned: true });
  expect(await countReferences()).toBe(3);

  await callItems(team.lead, 'deleteItem', { itemId });
  await waitUntil(async () => (await countReferences()) === 0);
});

test('the assignee cannot delete the item', async () => {
  await expect(callItems(team.member, 'deleteItem', { itemId })).rejects.toMatchObject({
    reason: 'forbidden',
  });
});

test('an edit of a deleted item fails as notFound', async () => {
  await callItems(team.lead, 'deleteItem', { itemId });
  const input = { itemId, version: 1, edit: { priority: 'low' } };
  await expect(callItems(team.member, 'updateItem', input)).rejects.toMatchObject({
    reason: 'notFound',
  });
});
