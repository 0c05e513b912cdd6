import { readItem } from '../../dev/client/documents';
import { createAccount } from '../support/team';
import { expect, test } from './support/fixtures';
import { getCard } from './support/inbox';
import { chooseItemOption, openItem } from './support/item';

test('acceptance 2: the first item of a new project is OPS-1, in state Open', async ({
  openDevice,
}) => {
  const admin = await createAccount();
  await admin.callOperation('createOrganization', { name: 'Acme Ops' });
  const { page } = await openDevice(admin);

  await page.getByRole('button', { name: 'Create project' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Operations');
  await page.getByRole('textbox', { name: 'Key' }).fill('OPS');
  await page.getByRole('button', { name: 'Create project' }).click();
  await page.getByRole('button', { name: 'Create item' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Renew the TLS certificate');
  await page.getByRole('button', { name: 'Create item' }).click();

  await expect(getCard(page, 'OPS-1')).toContainText('Renew the TLS certificate');
  await expect(getCard(page, 'OPS-1').getByText('Open', { exact: true })).toBeVisible();
});

test("a new item's title keeps the focus while it is typed", async ({ team, openDevice }) => {
  const { page } = await openDevice(team.admin);
  await page.getByRole('button', { name: 'New item' }).click();
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await expect(titleField).toBeFocused();

  await page.keyboard.type('Fix the footer');

  await expect(titleField).toHaveValue('Fix the footer');
});

test('a second item defaults to the project of the first, and opens from its toast', async ({
  team,
  openDevice,
}) => {
  await team.createProject('Website', 'WEB');
  const { page } = await openDevice(team.admin);
  await page.getByRole('button', { name: 'New item' }).click();
  await page.getByRole('combobox', { name: 'Project' }).selectOption({ label: 'Website (WEB)' });
  await page.getByRole('textbox', { name: 'Title' }).fill('Fix the footer');
  await page.getByRole('button', { name: 'Create item' }).click();

  await page.getByRole('button', { name: 'New item' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Fix the header');
  await page.getByRole('button', { name: 'Create item' }).click();
  await expect(page.getByText('WEB-2 created')).toBeVisible();
  await page.getByRole('button', { name: 'View', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Fix the header' })).toBeVisible();
});

test("an edit that conflicts keeps the typed text and the colleague's other changes", async ({
  team,
  openDevice,
}) => {
  const { id: itemId, version } = await team.createItem({ assigneeId: team.admin.id });
  const { page, allowFailedRequests } = await openDevice(team.admin);
  await openItem(page, 'OPS-1');
  await chooseItemOption(page, 'Edit');
  await page.getByRole('textbox', { name: 'Description' }).fill('Use the new issuer.');
  await page.getByRole('button', { name: /^Assignee:/ }).click();
  await page.getByRole('radio', { name: 'Leo Costa' }).click();
  const edit = { title: 'Renew both certificates', description: 'Ask Finance first.' };
  await team.admin.callOperation('updateItem', { itemId, version, edit });
  allowFailedRequests();

  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Changed by someone else')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Their changes' })).toContainText(edit.description);
  await page.getByRole('button', { name: 'Apply my changes' }).click();

  await expect(page.getByRole('heading', { name: edit.title })).toBeVisible();
  expect(await readItem(team.admin, itemId)).toMatchObject({
    title: edit.title,
    description: 'Use the new issuer.',
    assigneeId: team.member.id,
  });
});

test('a lead deletes an item from its menu after confirming', async ({ team, openDevice }) => {
  await team.createItem({ assigneeId: team.admin.id });
  const { page } = await openDevice(team.admin);
  await openItem(page, 'OPS-1');

  await chooseItemOption(page, 'Delete');
  const dialog = page.getByRole('dialog', { name: 'Delete OPS-1?' });
  await expect(dialog).toContainText('comments, time entries, chat, activity and pins');
  await dialog.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('OPS-1 deleted')).toBeVisible();
  await expect(page.getByText('No items assigned to you')).toBeVisible();
  await expect(getCard(page, 'OPS-1')).toBeHidden();
});
