import { addDays, formatDay, getLocalDay, getLocalTimeZone } from '../../domain/calendar';
import { waitForStoredText } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import { logTime, openLogTimeSheet, openTimeTab } from './support/sheets';

function logTimeOnServer(account, item, hours) {
  const date = getLocalDay(Date.now());
  return account.callOperation('logTime', {
    itemId: item.id,
    date,
    hours,
    timeZone: getLocalTimeZone(),
  });
}

test('acceptance 3: an entry dated last week is refused', async ({ team, openDevice }) => {
  await team.createItem();
  const { page } = await openDevice(team.member);
  const today = getLocalDay(Date.now());
  const lastWeek = addDays(today, -7);
  await openTimeTab(page, 'OPS-1');

  const sheet = await openLogTimeSheet(page);
  await sheet.getByRole('button', { name: '2 h', exact: true }).click();
  await sheet.getByRole('button', { name: 'Show calendar' }).click();
  if (formatDay(lastWeek, 'MM') !== formatDay(today, 'MM')) {
    await sheet.getByRole('button', { name: 'Previous month' }).click();
  }
  await sheet.getByRole('button', { name: formatDay(lastWeek, 'dddd D MMMM YYYY') }).click();
  await sheet.getByRole('button', { name: 'Log 2 hours' }).click();

  await expect(sheet.getByText('Time can only be logged in the current week')).toBeVisible();
  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('No time has been logged on this item yet.')).toBeVisible();
});

test('acceptance 4: entries add up on the item and on the dashboard', async ({
  team,
  openDevice,
}) => {
  await team.createItem();
  const { page } = await openDevice(team.member);
  await openTimeTab(page, 'OPS-1');

  await logTime(page, '1,5');
  await logTime(page, '45m');

  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  await expect(page.getByText('Hours logged').locator('..')).toContainText('2.25 h');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Dashboards' }).click();
  await expect(page.getByRole('group', { name: 'Hours logged this week' })).toContainText('2.25 h');
});

test('an entry that is refused after reconnecting keeps its note and can be corrected', async ({
  team,
  openDevice,
}) => {
  const item = await team.createItem();
  const { page, setOffline, allowFailedRequests } = await openDevice(team.member);
  allowFailedRequests();
  await openTimeTab(page, 'OPS-1');
  await expect(page.getByText('No time has been logged on this item yet.')).toBeVisible();
  await setOffline(true);
  await logTime(page, '2', 'Fitted the sensor');
  await expect(page.getByRole('button', { name: /Fitted the sensor/ })).toContainText(
    'Waiting to send',
  );
  await logTimeOnServer(team.member, item, 23);

  await setOffline(false);
  await expect(page.getByRole('alert').filter({ hasText: 'Not logged' })).toContainText(
    'has 1 h left',
  );
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  const sheet = page.getByRole('dialog', { name: 'Log time' });
  await sheet.getByRole('button', { name: '1 h', exact: true }).click();
  await sheet.getByRole('button', { name: 'Log 1 hour' }).click();

  await expect(page.getByRole('button', { name: / 1 h Fitted the sensor/ })).toBeVisible();
  await expect(page.getByText('Not logged')).toBeHidden();
});

test('My week names an item outside the inbox and edits its entry, offline', async ({
  team,
  openDevice,
}) => {
  const item = await team.createItem({ assigneeId: team.admin.id, title: 'Audit the boiler' });
  await logTimeOnServer(team.member, item, 3);
  const { page, setOffline, launch } = await openDevice(team.member);
  await waitForStoredText(page, 'Audit the boiler');
  await setOffline(true);
  await launch();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'My week' }).click();
  await page.getByRole('button', { name: 'OPS-1 Audit the boiler' }).click();
  const sheet = page.getByRole('dialog', { name: 'Edit time' });
  await sheet.getByRole('button', { name: '15 minutes more' }).click();
  await sheet.getByRole('button', { name: 'Save 3.25 hours' }).click();

  await expect(page.getByRole('heading', { name: 'Today · 3.25 h' })).toBeVisible();
});
