import { collections } from '../../../functions/src/core/collections';
import { NOW } from '../../support/factories';
import { findDocuments, readDocument } from '../support/documents';
import { callItems, findNotifications, readItem, searchItemIds } from '../support/items';
import { createTeamItem, seedTeam } from '../support/seedTeam';

let team;
beforeEach(async () => {
  team = await seedTeam();
});

function createItem(input = {}, options = {}) {
  const defaults = { projectId: team.project.id, title: 'Order belts', assigneeId: team.member.id };
  return callItems(team.lead, 'createItem', { ...defaults, ...input }, options);
}

test('the first item is OPS-1, in the first open state', async () => {
  const fields = { title: 'Order belts', priority: 'high', dueDate: '2027-03-12' };
  const { itemId, key } = await createItem(fields);

  expect(key).toBe('OPS-1');
  expect(await readItem(itemId)).toEqual(
    createTeamItem(team, { id: itemId, ...fields, followerIds: expect.any(Array) }),
  );
});

test('the assignee and the creator follow the chat', async () => {
  const { itemId } = await createItem();
  expect((await readItem(itemId)).followerIds).toEqual([team.member.id, team.lead.id]);
});

test('the first item sets hasItems on the project', async () => {
  await createItem();
  expect((await readDocument(collections.projects, team.project.id)).hasItems).toBe(true);
});

test('the assignee is notified once, with who and what', async () => {
  const { itemId } = await createItem();
  expect(await findNotifications(itemId)).toMatchObject([
    {
      userId: team.member.id,
      type: 'assigned',
      cause: 'assign',
      actorName: 'Lena Fischer',
      itemKey: 'OPS-1',
      itemTitle: 'Order belts',
      read: false,
      at: NOW,
    },
  ]);
});

test('self-assignment sends no notification', async () => {
  const { itemId } = await createItem({ assigneeId: team.lead.id });
  expect(await findNotifications(itemId)).toEqual([]);
});

test('the creation is the first route event', async () => {
  const { itemId } = await createItem();
  expect(await findDocuments(collections.routeEvents, { itemId })).toMatchObject([
    { kind: 'assign', fromUserId: team.lead.id, toUserId: team.member.id, at: NOW },
  ]);
});

test('the item is searchable', async () => {
  const { itemId } = await createItem();
  expect(await searchItemIds(team.member, 'belts')).toEqual([itemId]);
});

test('the number of a deleted item is not reused', async () => {
  const { itemId } = await createItem();
  await callItems(team.lead, 'deleteItem', { itemId });
  expect((await createItem()).key).toBe('OPS-2');
});

test('simultaneous creations get consecutive numbers', async () => {
  const results = await Promise.all([createItem(), createItem(), createItem()]);
  expect(results.map(({ key }) => key).sort()).toEqual(['OPS-1', 'OPS-2', 'OPS-3']);
});

test('a replayed request returns the first item', async () => {
  const firstResult = await createItem({}, { clientId: 'replayed' });
  expect(await createItem({}, { clientId: 'replayed' })).toEqual(firstResult);
});

test('an assignee outside the project is refused', async () => {
  await expect(createItem({ assigneeId: team.nonMember.id })).rejects.toMatchObject({
    reason: 'invalidInput',
    field: 'assigneeId',
  });
});
