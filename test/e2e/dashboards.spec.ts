import { waitForStoredText } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import { expectInboxRows } from './support/inbox';
import { getChooser, openItem } from './support/item';
import { goBack, openTab } from './support/projects';

const PAST_DAY = '2020-01-15';

test('acceptance 12: a member sees only the project dashboard', async ({ team, openDevice }) => {
  await team.createItem();
  const { page } = await openDevice(team.member);

  await openTab(page, 'Dashboards');

  await expect(page.getByRole('button', { name: 'Open items: 1' })).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'Project' })).toHaveValue(team.project.id);
  await expect(page.getByRole('tab', { name: 'Organization' })).toHaveCount(0);
});

test('a tapped count opens a list with that many rows', async ({ team, openDevice }) => {
  const { projectId } = await team.createProject('Website', 'WEB');
  await team.createItem({ dueDate: PAST_DAY, assigneeId: team.admin.id });
  await team.createItem();
  await team.createItem({ projectId, assigneeId: team.admin.id });
  await team.admin.callOperation('setUserActive', { userId: team.member.id, active: false });
  const { page } = await openDevice(team.admin);
  await openTab(page, 'Dashboards');
  const expectCountRows = async (name: string, expectedKeys: string[]) => {
    await page.getByRole('button', { name }).click();
    await expectInboxRows(page, expectedKeys);
    await goBack(page);
  };

  await expectCountRows('Overdue: 1', ['OPS-1']);
  await expectCountRows('Unassigned (inactive): 1', ['OPS-2']);
  await expectCountRows('Open: 2 items', ['OPS-2', 'OPS-1']);
  await page.getByRole('tab', { name: 'Organization' }).click();
  await expectCountRows('Open: 3 items', ['WEB-1', 'OPS-2', 'OPS-1']);
});

test('the list and the counts show a change after going back', async ({ team, openDevice }) => {
  await team.createItem();
  await team.createItem();
  const { page } = await openDevice(team.member);
  await openTab(page, 'Dashboards');
  await page.getByRole('button', { name: 'Open items: 2' }).click();
  await openItem(page, 'OPS-1');

  await getChooser(page, 'State').selectOption({ label: 'Done' });

  await goBack(page);
  await expectInboxRows(page, ['OPS-2']);
  await goBack(page);
  await expect(page.getByRole('button', { name: 'Done: 1 item' })).toBeVisible();
});

test('the last figures show offline after a restart, with their age', async ({
  team,
  openDevice,
}) => {
  await team.createItem();
  const { page, setOffline, launch } = await openDevice(team.member);
  await openTab(page, 'Dashboards');
  await waitForStoredText(page, 'overdueCount');

  await setOffline(true);
  await launch();
  await openTab(page, 'Dashboards');

  await expect(page.getByRole('button', { name: 'Open items: 1' })).toBeVisible();
  await expect(page.getByText(/^Updated (just now|\d+ min ago)$/)).toBeVisible();
});
