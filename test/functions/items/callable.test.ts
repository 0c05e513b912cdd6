import '../support/withTriggers';
import { readItem, sendMessage } from '../../../dev/client/documents';
import { closeClients, createTeam } from '../../support/team';
import { waitUntil } from '../../support/waitUntil';

let team;
beforeAll(async () => {
  team = await createTeam();
});
afterAll(closeClients);

test('an assignee edits an item through the deployed callable', async () => {
  const item = await team.createItem({ dueDate: '2027-03-12' });
  const edit = { dueDate: null, priority: 'high' };

  await team.member.callOperation('updateItem', { itemId: item.id, version: 1, edit });

  expect(await readItem(team.member, item.id)).toMatchObject({ ...edit, version: 2 });
});

test('a conflict reaches the client with its reason and message', async () => {
  const item = await team.createItem();
  const input = { itemId: item.id, version: 2, edit: { priority: 'high' } };

  await expect(team.member.callOperation('updateItem', input)).rejects.toMatchObject({
    reason: 'conflict',
    message: 'Changed by someone else',
  });
});

test("a client's message, with its server timestamps, reaches the item's chat summary", async () => {
  const item = await team.createItem();
  const messageId = await sendMessage(team.member, item, 'On it');

  const chat = await waitUntil(async () => (await readItem(team.admin, item.id)).chat);

  expect(chat).toMatchObject({ lastMessageId: messageId, lastPreview: 'On it' });
});
