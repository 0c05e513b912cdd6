import { range } from 'es-toolkit';
import { collections } from '../../../functions/src/core/collections';
import { NOW } from '../../support/factories';
import { countOutcomes } from '../support/callOperation';
import { findDocuments } from '../support/documents';
import { callItems, readItem, searchItemIds, toVersionedInput } from '../support/items';
import { seedItem, seedTeam } from '../support/seedTeam';

const LATER = NOW + 60_000;

let team;
let item;
beforeEach(async () => {
  team = await seedTeam();
  item = await seedItem(team);
});

function updateItem(edit, user = team.member) {
  return callItems(user, 'updateItem', { ...toVersionedInput(item), edit }, { now: LATER });
}

const findChanges = () => findDocuments(collections.itemChanges, { itemId: item.id });

test('an in-line edit is stored under the next version', async () => {
  const edit = { priority: 'high', dueDate: '2027-03-12', estimateHours: 2.5 };
  expect(await updateItem(edit)).toEqual({ version: 2 });
  expect(await readItem(item.id)).toEqual({ ...item, ...edit, updatedAt: LATER, version: 2 });
});

test('the activity records only the fields that changed', async () => {
  await updateItem({ title: item.title, description: 'Bay 2', stateId: 'inProgress' }, team.lead);

  const fields = { description: true, state: { name: 'In Progress', category: 'inProgress' } };
  expect(await findChanges()).toEqual([
    expect.objectContaining({ actorId: team.lead.id, fields, at: LATER }),
  ]);
});

test('an edit that changes nothing keeps the version and adds no activity', async () => {
  expect(await updateItem({ priority: item.priority })).toEqual({ version: 1 });
  expect(await findChanges()).toEqual([]);
});

test('closing sets closedAt', async () => {
  await updateItem({ stateId: 'done' });
  expect(await readItem(item.id)).toMatchObject({ isOpen: false, closedAt: LATER });
});

test('reopening clears closedAt', async () => {
  item = await seedItem(team, { stateCategory: 'done' });
  await updateItem({ stateId: 'open' });
  expect(await readItem(item.id)).toMatchObject({ isOpen: true, closedAt: null });
});

test.each(['title', 'description'])('a new %s is searchable', async field => {
  await updateItem({ [field]: 'Belts' }, team.lead);
  expect(await searchItemIds(team.member, 'belts')).toEqual([item.id]);
});

test.each([
  ['rejected', /use Reject/],
  ['unknown', /no longer exists/],
])('a move to the %s state is refused', async (stateId, message) => {
  await expect(updateItem({ stateId })).rejects.toThrow(message);
});

test.each([
  ['member', { title: 'New title' }, 'forbidden'],
  ['otherMember', { priority: 'low' }, 'forbidden'],
  ['nonMember', { priority: 'low' }, 'noAccess'],
])('the %s editing %j gets %s', async (userName, edit, reason) => {
  await expect(updateItem(edit, team[userName])).rejects.toMatchObject({ reason });
});

test('an item of an archived project is read-only', async () => {
  await collections.projects.doc(team.project.id).update({ archived: true });
  await expect(updateItem({ priority: 'low' })).rejects.toMatchObject({ reason: 'archived' });
});

test('an edit of an item that was handed on meanwhile is a conflict', async () => {
  await callItems(team.lead, 'routeItem', { ...toVersionedInput(item), toUserId: team.lead.id });
  await expect(updateItem({ priority: 'low' })).rejects.toThrow('Changed by someone else');
});

test('ten simultaneous edits of one version have one winner', async () => {
  const calls = range(1, 11).map(estimateHours => updateItem({ estimateHours }));

  expect(await countOutcomes(calls)).toEqual({ ok: 1, conflict: 9 });
  const { estimateHours } = await readItem(item.id);
  expect(await findChanges()).toMatchObject([{ fields: { estimateHours } }]);
});
