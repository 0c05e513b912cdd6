import { sendMessage } from '../../dev/client/documents';
import { addDays, getDayInZone } from '../../domain/calendar';
import { waitForStoredText } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import {
  expectInboxRows,
  getCard,
  groupInbox,
  openCardMenu,
  openFilterSheet,
  swipeCard,
} from './support/inbox';

test('acceptance 5: a pinned item moves to the top and stays there after a restart', async ({
  team,
  openDevice,
}) => {
  for (const title of ['First', 'Second', 'Third']) {
    await team.createItem({ title });
  }
  const { page, launch } = await openDevice(team.member);
  await expectInboxRows(page, ['NO DUE DATE · 3', 'OPS-1', 'OPS-2', 'OPS-3']);
  const pinnedRows = ['PINNED · 1', 'OPS-3', 'NO DUE DATE · 2', 'OPS-1', 'OPS-2'];

  const pinResponse = page.waitForResponse(response =>
    /setPin/.test(response.request().postData() ?? ''),
  );
  await swipeCard(page, 'OPS-3', 'right');
  await expectInboxRows(page, pinnedRows);

  await pinResponse;
  await launch();
  await expectInboxRows(page, pinnedRows);
});

test('acceptance 10: grouped by project and filtered to High, also after a restart', async ({
  team,
  openDevice,
}) => {
  const { id: projectId } = await team.createProject('Customer Portal', 'WEB');
  await team.createItem({ priority: 'high' });
  await team.createItem({ priority: 'low' });
  await team.createItem({ projectId, priority: 'critical' });
  await team.createItem({ projectId, priority: 'high' });
  const { page, launch } = await openDevice(team.member);
  const filteredRows = ['CUSTOMER PORTAL · 1', 'WEB-2', 'OPERATIONS · 1', 'OPS-1'];

  await groupInbox(page, 'Project');
  const sheet = await openFilterSheet(page);
  await sheet.getByRole('checkbox', { name: 'High' }).click();
  await sheet.getByRole('button', { name: 'Show 2 items' }).click();
  await expectInboxRows(page, filteredRows);

  await launch();
  await expectInboxRows(page, filteredRows);
  await expect(page.getByText('2 of 4 shown')).toBeVisible();

  await page.getByRole('button', { name: 'Remove Priority: High' }).click();
  await expect(getCard(page)).toHaveCount(4);
});

test('an assignment arrives live, with its unread count, and is New until opened', async ({
  team,
  openDevice,
}) => {
  const { page } = await openDevice(team.member);
  await expect(page.getByText('No items assigned to you')).toBeVisible();

  const item = await team.createItem();
  await sendMessage(team.admin, item, 'Can you take this today?');
  const card = getCard(page, 'OPS-1');
  await expect(card).toHaveAccessibleName(/Operations New .* Open Medium No due date 1 unread$/);

  await card.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(card).toHaveAccessibleName(/Operations Renew/);
});

test('a launch without a network shows the cached inbox, and a pin waits to be sent', async ({
  team,
  openDevice,
}) => {
  const item = await team.createItem();
  const { page, launch, setOffline } = await openDevice(team.member);
  await waitForStoredText(page, item.title, 'lastSyncedAt', team.project.name);

  await setOffline(true);
  await launch();
  const menu = await openCardMenu(page, 'OPS-1');
  await expect(menu.getByRole('button', { name: /^Route You need a connection/ })).toBeDisabled();
  await menu.getByRole('button', { name: 'Pin' }).click();
  const strip = page.getByRole('button', { name: /^Offline · Last synced .+ · 1 waiting to send/ });
  await strip.click();
  await expect(page.getByRole('group', { name: 'Pin on OPS-1' })).toBeVisible();

  await setOffline(false);
  await expect(page.getByText('Everything is sent')).toBeVisible();
});

test('a swipe to the left offers Log time, Route and Reject', async ({ team, openDevice }) => {
  await team.createItem();
  const { page } = await openDevice(team.member);

  for (const action of ['Log time', 'Route', 'Reject']) {
    await swipeCard(page, 'OPS-1', 'left');
    await page.getByRole('button', { name: action }).click();
    const sheet = page.getByRole('dialog', { name: action });
    await sheet.getByRole('button', { name: 'Close' }).click();
    await expect(sheet).toBeHidden();
  }
});

test('a share shows its sender and message, and can be dismissed and restored', async ({
  team,
  openDevice,
}) => {
  const item = await team.createItem({ assigneeId: team.admin.id });
  const message = 'Which day suits the plant?';
  await team.admin.callOperation('shareItem', {
    itemId: item.id,
    toUserIds: [team.member.id],
    message,
  });
  const { page } = await openDevice(team.member);

  await page.getByRole('tab', { name: 'Shared with me' }).click();
  await expect(page.getByText(/^Maya Okafor shared ·/)).toBeVisible();
  await expect(page.getByText(message, { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Dismiss OPS-1 from Maya Okafor' }).click();
  await expect(page.getByText('Nothing shared with you')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getCard(page, 'OPS-1')).toBeVisible();
});

test('a due date of 12 March reads the same in Los Angeles and Auckland', async ({
  team,
  openDevice,
}) => {
  const year = new Date().getFullYear() + 2;
  await team.createItem({ dueDate: `${year}-03-12` });

  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    const { page } = await openDevice(team.member, { contextOptions: { timezoneId } });
    await expect(getCard(page, 'OPS-1')).toContainText(`12 Mar ${year}`);
  }
});

test("today's items become overdue while the app stays open past midnight", async ({
  team,
  openDevice,
}) => {
  const dueDate = addDays(getDayInZone(Date.now(), 'UTC'), -1);
  await team.createItem({ dueDate });
  const { page } = await openDevice(team.member, {
    contextOptions: { timezoneId: 'UTC' },
    beforeLaunch: newPage => newPage.clock.install({ time: `${dueDate}T23:50:00Z` }),
  });
  await expectInboxRows(page, ['TODAY · 1', 'OPS-1']);

  await page.clock.fastForward('10:00');

  await expectInboxRows(page, ['OVERDUE · 1', 'OPS-1']);
  await expect(getCard(page, 'OPS-1')).toContainText('1 day late');
});
