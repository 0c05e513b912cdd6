import { collections } from '../../../functions/src/core/collections';
import { NOW } from '../../support/factories';
import { findDocuments } from '../support/documents';
import { callItems, findNotifications, readItem } from '../support/items';
import { seedItem, seedTeam } from '../support/seedTeam';

let team;
let item;
beforeEach(async () => {
  team = await seedTeam();
  item = await seedItem(team);
});

function shareItem(toUserIds) {
  const input = { itemId: item.id, toUserIds, message: 'Which day?' };
  return callItems(team.member, 'shareItem', input, { now: NOW + 1000 });
}

test('one share names every recipient', async () => {
  const toUserIds = [team.lead.id, team.otherMember.id];
  await shareItem(toUserIds);
  expect(await findDocuments(collections.shares, { itemId: item.id })).toMatchObject([
    { fromUserId: team.member.id, toUserIds, message: 'Which day?' },
  ]);
});

test('each recipient is notified once, even when listed twice', async () => {
  const userIds = [team.lead.id, team.otherMember.id].sort();
  await shareItem([...userIds, team.lead.id]);
  expect(await findNotifications(item.id)).toMatchObject(
    userIds.map(userId => ({ userId, type: 'shared', preview: 'Which day?' })),
  );
});

test('recipients become followers, and nothing else of the item changes', async () => {
  await shareItem([team.lead.id]);
  expect(await readItem(item.id)).toEqual({ ...item, followerIds: [team.member.id, team.lead.id] });
});

test('a sender who is not the assignee becomes a follower', async () => {
  await callItems(team.otherMember, 'shareItem', { itemId: item.id, toUserIds: [team.lead.id] });
  expect((await readItem(item.id)).followerIds).toContain(team.otherMember.id);
});

test.each([
  ['someone outside the project', 'nonMember'],
  ['the sender', 'member'],
])('a share that includes %s is refused whole', async (_description, userName) => {
  await expect(shareItem([team.lead.id, team[userName].id])).rejects.toMatchObject({
    reason: 'invalidInput',
    field: 'toUserIds',
  });
  expect(await findNotifications(item.id)).toEqual([]);
});
