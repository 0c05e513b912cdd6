import { range } from 'es-toolkit';
import { LIMITS } from '../../../domain/limits';
import { collections } from '../../../functions/src/core/collections';
import { findDocuments, storeDocuments } from '../support/documents';
import { callItems, readItem, toVersionedInput } from '../support/items';
import { createTeamItem, seedItem, seedTeam } from '../support/seedTeam';

let team;
let item;
beforeEach(async () => {
  team = await seedTeam();
  item = await seedItem(team);
});

function reassignItems(items) {
  return callItems(team.lead, 'reassignItems', {
    projectId: team.project.id,
    items: items.map(toVersionedInput),
    toUserId: team.otherMember.id,
  });
}

test('the largest selection is reassigned with one notification per item', async () => {
  const itemCount = LIMITS.itemsPerBulkOperation;
  const items = range(itemCount).map(() => createTeamItem(team));
  await storeDocuments(collections.workItems, items);

  expect(await reassignItems(items)).toEqual({ reassignedCount: itemCount });
  const userId = team.otherMember.id;
  expect(await findDocuments(collections.workItems, { assigneeId: userId })).toHaveLength(
    itemCount,
  );
  expect(await findDocuments(collections.notifications, { userId })).toHaveLength(itemCount);
});

test('an item that the target already holds is skipped', async () => {
  const assignedItem = await seedItem(team, { assigneeId: team.otherMember.id });
  expect(await reassignItems([item, assignedItem])).toEqual({ reassignedCount: 1 });
  expect(await readItem(assignedItem.id)).toEqual(assignedItem);
});

test('an item that is listed twice is reassigned once', async () => {
  expect(await reassignItems([item, item])).toEqual({ reassignedCount: 1 });
});

test.each([
  ['changed', { version: 2 }, 'conflict'],
  ['in another project', { projectId: 'other-project' }, 'notFound'],
])('nothing is reassigned when one item is %s', async (_description, overrides, reason) => {
  const otherItem = await seedItem(team, overrides);
  await expect(reassignItems([item, { ...otherItem, version: 1 }])).rejects.toMatchObject({
    reason,
  });
  expect(await readItem(item.id)).toEqual(item);
});
