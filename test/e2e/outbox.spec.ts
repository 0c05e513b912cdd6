import type { Page } from '@playwright/test';
import { readItem } from '../../dev/client/documents';
import { sendFromComposer } from './support/chatPage';
import { expect, test } from './support/fixtures';
import { getCard } from './support/inbox';

const MESSAGE = 'The certificate expires on Friday, so this cannot wait.';

/** Sends `MESSAGE` in the chat of OPS-1, and returns to the inbox. */
async function sendMessageFromInbox(page: Page) {
  await getCard(page, 'OPS-1').click();
  await page.getByRole('tab', { name: /^Chat\b/ }).click();
  await sendFromComposer(page, MESSAGE);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

test('a refused message is kept with the reason, and can be edited and sent again', async ({
  team,
  openDevice,
}) => {
  const { id: itemId, projectId } = await team.createItem();
  const { page, setOffline } = await openDevice(team.member);
  await expect(getCard(page, 'OPS-1')).toBeVisible();
  await setOffline(true);
  await sendMessageFromInbox(page);
  await team.admin.callOperation('setProjectArchived', { projectId, archived: true });
  await setOffline(false);

  await page.getByRole('button', { name: '1 could not be sent' }).click();
  const entry = page.getByRole('group', { name: 'Chat message on OPS-1' });
  await expect(entry).toContainText(MESSAGE);
  await expect(entry).toContainText('This project is archived');

  await team.admin.callOperation('setProjectArchived', { projectId, archived: false });
  await entry.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Is this still needed?');
  await page.getByRole('button', { name: 'Send again' }).click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  await expect
    .poll(async () => (await readItem(team.admin, itemId)).chat?.lastPreview)
    .toBe('Is this still needed?');
});

test('a message for a deleted item can be copied and discarded', async ({ team, openDevice }) => {
  const { id: itemId } = await team.createItem();
  const { page, setOffline } = await openDevice(team.member, {
    contextOptions: { permissions: ['clipboard-read', 'clipboard-write'] },
  });
  await expect(getCard(page, 'OPS-1')).toBeVisible();
  await setOffline(true);
  await sendMessageFromInbox(page);
  await page.getByRole('button', { name: '1 waiting to send' }).click();
  await team.admin.callOperation('deleteItem', { itemId });
  await setOffline(false);
  const entry = page.getByRole('group', { name: 'Chat message on OPS-1' });
  await expect(entry).toContainText('This item was deleted.');

  await entry.getByRole('button', { name: 'Copy' }).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(MESSAGE);

  await entry.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
});
