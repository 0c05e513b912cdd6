import { collections } from '../../../functions/src/core/collections';
import { NOW } from '../../support/factories';
import { findDocuments } from '../support/documents';
import { callItems, findNotifications, readItem, toVersionedInput } from '../support/items';
import { seedItem, seedTeam } from '../support/seedTeam';

const LATER = NOW + 60_000;

let team;
let item;
beforeEach(async () => {
  team = await seedTeam();
  item = await seedItem(team);
});

function routeItem(actor, recipient, input = {}, options = {}) {
  const fullInput = { ...toVersionedInput(item), toUserId: recipient.id, ...input };
  return callItems(actor, 'routeItem', fullInput, { now: LATER, ...options });
}

function rejectItem(actor, recipient) {
  const input = { ...toVersionedInput(item), toUserId: recipient.id, reason: 'Missing spec' };
  return callItems(actor, 'rejectItem', input);
}

async function findNotificationsOf(user) {
  return (await findNotifications(item.id)).filter(({ userId }) => userId === user.id);
}

const findEvents = () => findDocuments(collections.routeEvents, { itemId: item.id });

describe('routeItem', () => {
  test('reassigns the item, moves it, and keeps the old assignee as a follower', async () => {
    expect(await routeItem(team.member, team.lead, { stateId: 'inProgress' })).toEqual({
      version: 2,
    });
    expect(await readItem(item.id)).toMatchObject({
      assigneeId: team.lead.id,
      assignedBy: team.member.id,
      assignedAt: LATER,
      stateCategory: 'inProgress',
      followerIds: [team.member.id, team.lead.id],
    });
  });

  test("makes a lead who routes someone else's item a follower", async () => {
    await routeItem(team.lead, team.otherMember);
    expect((await readItem(item.id)).followerIds).toContain(team.lead.id);
  });

  test('puts the note in the event and in the notification', async () => {
    await routeItem(team.member, team.lead, { note: 'Spare is\nin bay 2' });

    expect(await findEvents()).toMatchObject([
      { kind: 'route', reason: 'Spare is\nin bay 2', state: null },
    ]);
    expect(await findNotifications(item.id)).toMatchObject([
      { userId: team.lead.id, type: 'assigned', cause: 'route', preview: 'Spare is in bay 2' },
    ]);
  });

  test('acts once when replayed', async () => {
    await routeItem(team.member, team.lead, {}, { clientId: 'replayed' });
    const result = await routeItem(team.member, team.lead, {}, { clientId: 'replayed' });

    expect(result).toEqual({ version: 2 });
    expect(await findEvents()).toHaveLength(1);
    expect(await findNotifications(item.id)).toHaveLength(1);
  });

  test('notifies again when an item is routed away and back', async () => {
    await routeItem(team.member, team.otherMember);
    await routeItem(team.otherMember, team.member, { version: 2 });
    await routeItem(team.member, team.otherMember, { version: 3 });
    expect(await findNotificationsOf(team.otherMember)).toHaveLength(2);
  });

  test('clears the rejection when the item leaves the rejected state', async () => {
    await rejectItem(team.member, team.lead);
    await routeItem(team.lead, team.member, { version: 2, stateId: 'open' });
    expect((await readItem(item.id)).rejection).toBeNull();
  });

  test('refuses the rejected state and writes nothing', async () => {
    await expect(routeItem(team.member, team.lead, { stateId: 'rejected' })).rejects.toThrow(
      /use Reject/,
    );
    expect(await readItem(item.id)).toEqual(item);
    expect(await findNotifications(item.id)).toEqual([]);
  });
});

describe('rejectItem', () => {
  test('reassigns the item and reopens it in the rejected state, with the reason', async () => {
    item = await seedItem(team, { stateCategory: 'done' });
    await rejectItem(team.member, team.otherMember);

    expect(await readItem(item.id)).toMatchObject({
      assigneeId: team.otherMember.id,
      stateId: 'rejected',
      isOpen: true,
      closedAt: null,
      rejection: { byUserId: team.member.id, reason: 'Missing spec' },
    });
  });

  test('notifies the new assignee, the creator and the previous assignee', async () => {
    await rejectItem(team.admin, team.otherMember);

    const preview = 'Missing spec';
    expect(await findNotificationsOf(team.otherMember)).toMatchObject([
      { type: 'assigned', cause: 'reject', preview },
    ]);
    expect(await findNotificationsOf(team.lead)).toMatchObject([{ type: 'rejected', preview }]);
    expect(await findNotificationsOf(team.member)).toMatchObject([{ type: 'rejected', preview }]);
  });

  test('gives one notification when the assignee returns the item to its creator', async () => {
    await rejectItem(team.member, team.lead);
    expect(await findNotifications(item.id)).toMatchObject([
      { userId: team.lead.id, type: 'assigned' },
    ]);
  });

  test('notifies a creator who also held the item once', async () => {
    item = await seedItem(team, { assigneeId: team.lead.id });
    await rejectItem(team.admin, team.member);
    expect(await findNotificationsOf(team.lead)).toHaveLength(1);
  });

  test('does not notify a creator who has left the project', async () => {
    item = await seedItem(team, { createdBy: team.nonMember.id });
    await rejectItem(team.member, team.lead);
    expect(await findNotificationsOf(team.nonMember)).toEqual([]);
  });
});

describe.each([
  ['routeItem', routeItem],
  ['rejectItem', rejectItem],
])('the target of %s', (_operation, handOver) => {
  test('cannot be the current assignee', async () => {
    await expect(handOver(team.lead, team.member)).rejects.toThrow(
      'Maya Chen already has this item.',
    );
  });

  test('cannot be outside the project', async () => {
    await expect(handOver(team.member, team.nonMember)).rejects.toThrow(/active member/);
  });

  test('cannot be deactivated', async () => {
    await collections.users.doc(team.otherMember.id).update({ active: false });
    await expect(handOver(team.member, team.otherMember)).rejects.toThrow(/active member/);
  });
});
