import '../support/withTriggers';
import { closeClients, createTeam } from '../../support/team';
import { waitForMail } from '../../support/mail';

let team;

beforeAll(async () => {
  team = await createTeam();
});
afterAll(closeClients);

test("the sweep trigger hands a removed member's items over, with one mail", async () => {
  const successor = await team.addUser('Ravi Patel');
  const projectId = team.project.id;
  const items = [await team.createItem(), await team.createItem()];

  await team.admin.callOperation('removeProjectMember', {
    projectId,
    userId: team.member.id,
    successorId: successor.id,
  });

  const mail = await waitForMail(successor.email, { pattern: new RegExp(items[0].key) });
  expect(mail.text).toContain(items[1].key);
  const filter = { projectId, assigneeId: successor.id };
  const page = await successor.callOperation('listItems', { filter, timeZone: 'UTC' });
  expect(page.totalCount).toBe(2);
});

test('search follows an edit of the title', async () => {
  const item = await team.createItem({ title: 'Order coffee', assigneeId: team.admin.id });
  const edit = { title: 'Reopen the Café' };
  await team.admin.callOperation('updateItem', { itemId: item.id, version: 1, edit });

  const searchItems = async query =>
    (await team.admin.callOperation('searchItems', { query })).items;
  expect(await searchItems('cafe')).toMatchObject([{ id: item.id }]);
  expect(await searchItems('coffee')).toEqual([]);
});
