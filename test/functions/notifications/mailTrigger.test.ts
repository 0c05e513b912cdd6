import '../support/withTriggers';
import { getMessageCollection } from '../../../functions/src/core/collections';
import { mailJobs } from '../../../functions/src/notifications/mailJobs';
import { testBackend } from '../../support/backend';
import { createMessage } from '../../support/factories';
import { listMail, waitForMail } from '../../support/mail';
import { waitUntil } from '../../support/waitUntil';
import { storeDocuments } from '../support/documents';
import { callItems, toVersionedInput } from '../support/items';
import { seedItem, seedTeam } from '../support/seedTeam';

let team;
let item;
beforeEach(async () => {
  team = await seedTeam();
  item = await seedItem(team, { title: 'Order belts' });
});

async function findJobIds(user) {
  return (await mailJobs.where('userId', '==', user.id).get()).docs.map(({ id }) => id);
}

/** The subjects of all mail to `user`, once none is queued. */
async function listFinalSubjects(user) {
  await waitUntil(async () => (await findJobIds(user)).length === 0);
  return (await listMail(user.email)).map(mail => mail.subject);
}

function reassignItems(items, toUser) {
  const input = {
    projectId: team.project.id,
    items: items.map(toVersionedInput),
    toUserId: toUser.id,
  };
  return callItems(team.lead, 'reassignItems', input);
}

test('a reject mails the new assignee and the creator, and not the actor', async () => {
  const input = { ...toVersionedInput(item), toUserId: team.otherMember.id, reason: 'No spec' };
  await callItems(team.member, 'rejectItem', input);

  expect(await listFinalSubjects(team.otherMember)).toEqual([
    'Maya rejected an item to you: OPS-1 Order belts',
  ]);
  expect(await listFinalSubjects(team.lead)).toEqual(['Maya rejected an item: OPS-1 Order belts']);
  expect(await listFinalSubjects(team.member)).toEqual([]);
});

test('a bulk reassignment gives one mail', async () => {
  await reassignItems([item, await seedItem(team, { number: 2 })], team.otherMember);
  expect(await listFinalSubjects(team.otherMember)).toEqual(['Lena assigned you 2 items']);
});

test('a share gives no mail', async () => {
  await callItems(team.member, 'shareItem', { itemId: item.id, toUserIds: [team.lead.id] });
  expect(await listFinalSubjects(team.lead)).toEqual([]);
});

test("the link in a mention's mail opens the item's chat", async () => {
  await storeDocuments(getMessageCollection(item.id), [
    createMessage({
      itemId: item.id,
      projectId: item.projectId,
      authorId: team.lead.id,
      mentions: [team.member.id],
    }),
  ]);

  const { text } = await waitForMail(team.member.email, { pattern: /Lena mentioned you/ });
  const link = text.split(/\s/).find(word => word.startsWith(testBackend.functionsUrl));

  expect(await (await fetch(link)).text()).toContain('intray://item/OPS-1?tab=chat');
});
