import '../support/withTriggers';
import { range } from 'es-toolkit';
import { syncChatMessage } from '../../../functions/src/chat/syncChatMessage';
import { collections, getMessageCollection } from '../../../functions/src/core/collections';
import { createMessage, NOW } from '../../support/factories';
import { waitUntil } from '../../support/waitUntil';
import { storeDocuments } from '../support/documents';
import { findNotifications, readItem } from '../support/items';
import { seedItem, seedTeam } from '../support/seedTeam';

const SENT_AT = NOW + 1000;
const EDITED_AT = NOW + 9000;
const DELETION = { body: '', mentions: [], deleted: true, editedAt: EDITED_AT };

let team;
let item;
beforeEach(async () => {
  team = await seedTeam();
  item = await seedItem(team);
});

function createItemMessage(overrides) {
  return createMessage({
    itemId: item.id,
    projectId: item.projectId,
    authorId: team.lead.id,
    body: 'Restart\nby 14:00?',
    sentAt: SENT_AT,
    ...overrides,
  });
}

/** Stores a message and waits until the deployed trigger has handled it. */
async function writeMessage(overrides = {}) {
  const message = createItemMessage(overrides);
  await storeDocuments(getMessageCollection(item.id), [message]);
  await waitUntil(async () => (await readItem(item.id)).chat?.changedAt === message.updatedAt);
}

test('a message sets the summary and the followers, and nothing else of the item', async () => {
  await writeMessage({ mentions: [team.otherMember.id] });

  expect(await readItem(item.id)).toEqual({
    ...item,
    followerIds: [team.member.id, team.lead.id, team.otherMember.id].sort(),
    chat: {
      changedAt: SENT_AT,
      lastMessageId: 'message-1',
      lastAuthorId: team.lead.id,
      lastPreview: 'Restart by 14:00?',
      lastSentAt: SENT_AT,
    },
  });
});

test('a mention notifies with the author and the text', async () => {
  await writeMessage({ mentions: [team.member.id] });
  expect(await findNotifications(item.id)).toMatchObject([
    {
      userId: team.member.id,
      type: 'mention',
      actorName: 'Lena Fischer',
      preview: 'Restart by 14:00?',
      at: SENT_AT,
    },
  ]);
});

test('mentions of the author, a non-member, and a deactivated or unknown user notify nobody', async () => {
  await collections.users.doc(team.member.id).update({ active: false });
  await writeMessage({ mentions: [team.lead.id, team.nonMember.id, team.member.id, 'unknown'] });
  expect(await findNotifications(item.id)).toEqual([]);
});

test('an edit notifies only the mention that it adds', async () => {
  const [firstId, addedId] = [team.member.id, team.otherMember.id].sort();
  await writeMessage({ mentions: [firstId] });
  await writeMessage({ mentions: [firstId, addedId], body: 'By 15:00?', editedAt: EDITED_AT });

  expect(await findNotifications(item.id)).toMatchObject([
    { userId: firstId, preview: 'By 15:00?', at: SENT_AT },
    { userId: addedId, preview: 'By 15:00?', at: EDITED_AT },
  ]);
});

test('deleting a message removes its text from the summary and the notifications', async () => {
  await writeMessage({ mentions: [team.member.id] });
  await writeMessage(DELETION);

  expect((await readItem(item.id)).chat.lastPreview).toBe('');
  expect(await findNotifications(item.id)).toMatchObject([{ preview: '' }]);
});

test('repeated, late and reordered runs change nothing', async () => {
  const readState = () => Promise.all([readItem(item.id), findNotifications(item.id)]);
  await writeMessage({ id: 'first', mentions: [team.member.id] });
  await writeMessage({ id: 'second', mentions: [team.member.id], sentAt: SENT_AT + 1 });
  await writeMessage({ id: 'first', ...DELETION });
  for (const { id } of await findNotifications(item.id)) {
    await collections.notifications.doc(id).update({ read: true });
  }
  const expectedState = await readState();

  for (const messageId of ['second', 'first', 'first']) {
    await syncChatMessage(item.id, messageId);
    expect(await readState()).toEqual(expectedState);
  }
});

test('a run after the item was deleted writes nothing', async () => {
  await collections.workItems.doc(item.id).delete();
  const message = createItemMessage({ mentions: [team.member.id] });
  await storeDocuments(getMessageCollection(item.id), [message]);

  await syncChatMessage(item.id, message.id);

  expect((await collections.workItems.doc(item.id).get()).exists).toBe(false);
  expect(await findNotifications(item.id)).toEqual([]);
});

test('a burst of messages notifies every mention and ends on the newest message', async () => {
  const messages = range(12).map(index =>
    createItemMessage({
      id: `burst-${index}`,
      sentAt: SENT_AT + index,
      mentions: [team.member.id],
    }),
  );
  await storeDocuments(getMessageCollection(item.id), messages);

  await waitUntil(async () => (await findNotifications(item.id)).length === messages.length);
  expect((await readItem(item.id)).chat.lastMessageId).toBe('burst-11');
});
