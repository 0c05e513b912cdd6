import { expect } from '@playwright/test';
import { getButton, openMoreRow } from '../../e2e/support/accountScreens';
import { chooseItemOption, openItem } from '../../e2e/support/item';
import { chooseProjectOption, goBack } from '../../e2e/support/projects';
import { openLogTimeSheet } from '../../e2e/support/sheets';
import {
  closeDialog,
  fillField,
  getDialog,
  getHeading,
  pressButton,
  selectTab,
} from '../support/actions';
import { stallCalls } from '../support/faults';
import type { Scenario } from '../support/fixtures';

export const visitItemFormVariants: Scenario = async ({ team, openDevice, recordScene }) => {
  const { admin, project } = team;
  const item = await team.createItem({ assigneeId: admin.id });
  const { page, setOffline } = await openDevice(admin);
  const dialog = getDialog(page);
  await openItem(page, item.key);
  await pressButton(page, /^Estimate:/);
  await fillField(dialog, 'Hours', 'soon');
  await pressButton(dialog, 'Set estimate');
  await recordScene('Invalid estimate', dialog.getByRole('alert'));
  await pressButton(dialog, '4 h');

  await selectTab(page, 'Status Comments');
  await recordScene('No status comments', page.getByText(/^No progress reported/));
  await selectTab(page, 'Time');
  await recordScene('No time entries', page.getByText(/^No time has been logged/));
  await openLogTimeSheet(page);
  await fillField(dialog, 'Hours', '1.1');
  await pressButton(dialog, 'Log time');
  await recordScene('Invalid hours', dialog.getByRole('alert'));
  await pressButton(dialog, 'Show calendar');
  await recordScene('Log time with the calendar', getButton(page, 'Hide calendar'));
  await closeDialog(page);

  await chooseItemOption(page, 'Edit');
  await fillField(page, 'Title', 'Renew the wildcard certificate');
  await setOffline(true);
  await recordScene('Edit item offline', page.getByText('Needs a connection'));
  await setOffline(false);
  await admin.callOperation('deleteItem', { itemId: item.id });
  await recordScene('Edit a deleted item', page.getByText('This item was deleted.'));
  await goBack(page);
  await pressButton(dialog, 'Discard');

  await selectTab(page, 'Dashboards');
  await selectTab(page, 'Organization');
  await pressButton(page, /^Open items:/);
  await admin.callOperation('setProjectArchived', { projectId: project.id, archived: true });
  // Dashboards stays in the document, hidden, under the list.
  await expect(page.getByText('No active projects')).toBeAttached();
  await pressButton(page, 'New item');
  await recordScene('New item without a project', getHeading(page, 'No project to add it to'));
};

export const visitProjectFormVariants: Scenario = async ({ team, openDevice, recordScene }) => {
  const { admin } = team;
  const project = await team.createProject('Customer Portal', 'WEB', []);
  await team.createItem({ projectId: project.id, assigneeId: admin.id });
  const { page, allowFailedRequests } = await openDevice(admin);
  const dialog = getDialog(page);
  allowFailedRequests();
  await openMoreRow(page, 'Projects');
  await pressButton(page, 'New project');
  await fillField(page, 'Name', 'Website');
  await fillField(page, 'Key', 'WEB');
  await pressButton(page, 'Create project');
  await recordScene('Project key in use', page.getByRole('alert'));
  await goBack(page);
  await pressButton(dialog, 'Discard');

  await pressButton(page, /Customer Portal/);
  await chooseProjectOption(page, 'Members');
  await pressButton(page, /Maya Okafor/);
  await pressButton(dialog, 'Remove from project');
  await recordScene('No successor', page.getByText(/^Add another member first/));
  await closeDialog(page);
  await stallCalls(page, 'queries');
  await pressButton(page, /Maya Okafor/);
  await pressButton(dialog, 'Remove from project');
  await recordScene('Counting open items', page.getByLabel('Counting their open items'));
  await closeDialog(page);
  await page.unroute('**/queries');

  for (const name of ['Lena Berg', 'Ravi Shah', 'Chloé Martin', 'Sam Taylor', 'Sam Taylor']) {
    await team.addUser(name, 'member', []);
  }
  await pressButton(page, 'Add members');
  await pressButton(dialog, 'Select all 6');
  await recordScene('Searchable member picker', dialog.getByRole('searchbox'));
  await dialog.getByRole('searchbox').fill('zeppelin');
  await recordScene('No match in the member picker', dialog.getByText(/^Nobody matches/));
  await closeDialog(page);
  await page.getByRole('searchbox').fill('zeppelin');
  await recordScene('No project member match', getHeading(page, 'Nobody matches'));
  await goBack(page);

  await chooseProjectOption(page, 'Workflow');
  await pressButton(page, 'New state');
  await fillField(dialog, 'State name', 'Done');
  await pressButton(dialog, 'Add state');
  await recordScene('Duplicate state name', dialog.getByRole('alert'));
  await fillField(dialog, 'State name', 'Declined');
  await dialog.getByRole('radio', { name: 'Rejected' }).click();
  await pressButton(dialog, 'Add state');
  await expect(dialog).toBeHidden();
  await recordScene('Invalid workflow', page.getByText(/^A project needs exactly one/));
};
