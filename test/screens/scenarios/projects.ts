import { expect } from '@playwright/test';
import { confirmDialog, getButton, openMoreRow } from '../../e2e/support/accountScreens';
import { getCard } from '../../e2e/support/inbox';
import { chooseProjectOption, goBack } from '../../e2e/support/projects';
import { closeDialog, getDialog, getHeading, pressButton, selectTab } from '../support/actions';
import { crashDashboard, INJECTED_ERROR_MESSAGE } from '../support/faults';
import type { Scenario } from '../support/fixtures';

export const visitProjects: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const { page, allowErrors } = await openDevice(sampleAdmin);
  const dialog = getDialog(page);
  await selectTab(page, 'Dashboards');
  await recordScene('Project dashboard', getHeading(page, 'Items by state'));
  await recordScene('Trend chart', page.getByRole('img', { name: /^Week of/ }));
  // The first week's count is zero, so its point is on the axis.
  await expect(page.locator('svg circle').first()).toBeInViewport({ ratio: 0.99 });
  await selectTab(page, 'Organization');
  await recordScene('Organization dashboard', getHeading(page, 'Items by state'));
  await pressButton(page, /^Overdue:/);
  await recordScene('Overdue items', getCard(page, 'OPS-4'));
  await pressButton(page, /^Filter by assignee/);
  await recordScene('Assignee filter', dialog.getByRole('radio', { name: 'Lena Berg' }));
  await closeDialog(page);
  await goBack(page);
  allowErrors(new RegExp(INJECTED_ERROR_MESSAGE));
  await crashDashboard(page);
  await selectTab(page, 'Project');
  await recordScene('Crashed screen', page.getByText(/^This screen could not be shown/));

  await openMoreRow(page, 'Projects');
  await recordScene('Projects', getHeading(page, 'Projects'));
  await pressButton(page, 'New project');
  await recordScene('New project', page.getByRole('checkbox', { name: 'Lena Berg' }));
  await goBack(page);
  await pressButton(page, /Plant Operations/);
  await recordScene('Project', getButton(page, 'Select'));
  await pressButton(page, 'Select');
  await page.getByRole('checkbox').first().click();
  await recordScene('Selected items', getHeading(page, '1 selected'));
  await pressButton(page, 'Reassign');
  await recordScene('Reassign sheet', dialog);
  await closeDialog(page);
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Project options');
  await recordScene('Project options', dialog);
  await pressButton(dialog, 'Archive');
  await recordScene('Archive project', getDialog(page, /^Archive/));
  await closeDialog(page);
  await chooseProjectOption(page, 'Edit project');
  await recordScene('Edit project', getHeading(page, 'Edit project'));

  await pressButton(page, /^Members/);
  await recordScene('Project members', page.getByRole('button', { name: 'Ravi Shah' }));
  await pressButton(page, 'Add members');
  await recordScene('Add members', dialog.getByRole('checkbox'));
  await closeDialog(page);
  await pressButton(page, /Ravi Shah/);
  await recordScene('Project member menu', dialog);
  await pressButton(dialog, 'Remove from project');
  await recordScene('Remove member', dialog.getByRole('radio'));
  await closeDialog(page);
  await goBack(page);

  await pressButton(page, /^Workflow/);
  await recordScene('Workflow', page.getByText(/^Open · \d+ items/));
  await pressButton(page, /^In Progress/);
  await recordScene('Edit state', dialog);
  await pressButton(dialog, 'Delete');
  await getDialog(page, 'Delete In Progress?').getByRole('radio', { name: 'Open' }).click();
  await recordScene('Delete state', dialog);
  await confirmDialog(page, 'Delete In Progress?', 'Delete and move items');
  await recordScene('Workflow with a deleted state', page.getByText('Deleted when you save'));
};
