import { readItem } from '../../dev/client/documents';
import { testBackend } from '../support/backend';
import { expect, test } from './support/fixtures';
import { getCard } from './support/inbox';
import { openItemSheet } from './support/sheets';

const ITEMS_URL = `${testBackend.functionsUrl}/items`;

test('acceptance 6: a rejected item goes to its recipient with a push', async ({
  team,
  openDevice,
}) => {
  await team.createItem({ assigneeId: team.admin.id });
  const recipient = await openDevice(team.member);
  await expect(recipient.page.getByText('No items assigned to you')).toBeVisible();
  await recipient.setForeground(false);
  const { page } = await openDevice(team.admin);

  const sheet = await openItemSheet(page, 'OPS-1', 'Reject');
  await expect(sheet.getByRole('radio', { name: 'Leo Costa' })).toBeChecked();
  await sheet.getByLabel('Reason').fill('Missing spec');
  await sheet.getByRole('button', { name: 'Reject to Leo' }).click();

  await expect(page.getByText('OPS-1 rejected and returned to Leo Costa')).toBeVisible();
  await expect
    .poll(recipient.getPushes)
    .toEqual([
      expect.objectContaining({ title: expect.stringContaining('Maya rejected an item to you') }),
    ]);
  await recipient.setForeground(true);
  await expect(getCard(recipient.page, 'OPS-1')).toContainText('Rejected');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No items assigned to you')).toBeVisible();
});

test('acceptance 11: the recipient of a share is notified and can comment', async ({
  team,
  openDevice,
}) => {
  await team.createItem({ assigneeId: team.admin.id });
  await team.createItem({ assigneeId: team.admin.id, title: 'Choose a pump supplier' });
  const { page } = await openDevice(team.admin);
  const sheet = await openItemSheet(page, 'OPS-2', 'Share');
  await sheet.getByLabel('Message').fill('Which would you pick?');
  await sheet.getByRole('button', { name: 'Share with Leo' }).click();
  await expect(page.getByText('OPS-2 shared with Leo')).toBeVisible();

  const { page: recipientPage } = await openDevice(team.member);
  await recipientPage.getByRole('tab', { name: /Notifications/ }).click();
  await recipientPage
    .getByRole('button', { name: /shared an item/ })
    .first()
    .click();
  await recipientPage.getByRole('textbox', { name: /comment/i }).fill('The second one');
  await recipientPage.getByRole('button', { name: /^(Send|Post)/ }).click();

  await expect(page.getByText('The second one')).toBeVisible();
});

test('a route that conflicts keeps its input and succeeds when sent again', async ({
  team,
  openDevice,
}) => {
  const item = await team.createItem();
  const { page, allowFailedRequests } = await openDevice(team.member);
  allowFailedRequests();
  const sheet = await openItemSheet(page, 'OPS-1', 'Route');
  await sheet.getByLabel('Note').fill('Please sign off');
  await team.admin.callOperation('updateItem', {
    itemId: item.id,
    version: item.version,
    edit: { stateId: 'inProgress' },
  });

  await sheet.getByRole('button', { name: 'Route to Maya' }).click();
  await expect(sheet.getByRole('alert')).toContainText('Changed by someone else');
  await expect(sheet.getByRole('alert')).toContainText('OPS-1 is now In Progress, with you');
  await expect(sheet.getByLabel('Note')).toHaveValue('Please sign off');
  await sheet.getByRole('button', { name: 'Route to Maya' }).click();

  await expect(page.getByText('OPS-1 routed to Maya Okafor')).toBeVisible();
});

test('a 5xx keeps the input, and Retry acts once although the first attempt was stored', async ({
  team,
  openDevice,
}) => {
  const item = await team.createItem();
  const { page, allowFailedRequests } = await openDevice(team.member);
  allowFailedRequests();
  const sheet = await openItemSheet(page, 'OPS-1', 'Route');
  await sheet.getByRole('combobox', { name: 'Next state' }).selectOption({ label: 'In Progress' });
  await sheet.getByLabel('Note').fill('Please sign off');
  await page.route(
    ITEMS_URL,
    async route => route.fulfill({ response: await route.fetch(), status: 502, body: '' }),
    { times: 1 },
  );

  await sheet.getByRole('button', { name: 'Route to Maya' }).click();
  await expect(sheet.getByRole('alert')).toContainText('Something went wrong on our side');
  await expect(sheet.getByLabel('Note')).toHaveValue('Please sign off');
  await sheet.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('OPS-1 routed to Maya Okafor')).toBeVisible();
  expect(await readItem(team.admin, item.id)).toMatchObject({
    assigneeId: team.admin.id,
    stateId: 'inProgress',
    version: 2,
  });
});

test('Route says so when nobody is eligible', async ({ team, openDevice }) => {
  const project = await team.createProject('Solo', 'SOLO', []);
  await team.createItem({ projectId: project.id, assigneeId: team.admin.id });
  const { page } = await openDevice(team.admin);

  const sheet = await openItemSheet(page, 'SOLO-1', 'Route');

  await expect(sheet.getByText('Solo has no other active member')).toBeVisible();
});
