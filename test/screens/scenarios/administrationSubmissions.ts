import { getButton, openMoreRow } from '../../e2e/support/accountScreens';
import { chooseProjectOption, goBack, openProject } from '../../e2e/support/projects';
import { createProfile } from '../../support/team';
import { fillField, getConfirmButton, getDialog, pressButton, selectTab } from '../support/actions';
import { disableLongTimers } from '../support/faults';
import type { Scenario } from '../support/fixtures';

export const visitProjectSubmissions: Scenario = async ({
  team,
  openDevice,
  recordSubmission,
  recordToast,
}) => {
  await team.createItem();
  const { page } = await openDevice(team.admin);
  await disableLongTimers(page);
  await openProject(page);
  await chooseProjectOption(page, 'Members');
  await pressButton(page, /Leo Costa/);
  await pressButton(getDialog(page), 'Remove from project');
  await getDialog(page).getByRole('radio', { name: 'Maya Okafor' }).click();
  await recordSubmission('Removing a member', getButton(page, 'Remove and hand over'));
  await recordToast('Member removed', page, 'Leo Costa removed from Operations');

  await pressButton(page, 'Add members');
  await getDialog(page).getByRole('checkbox', { name: 'Leo Costa' }).click();
  await recordSubmission('Adding a member', getButton(page, 'Add 1 member'));
  await recordToast('Member added', page, '1 member added');
  await goBack(page);

  await chooseProjectOption(page, 'Workflow');
  await pressButton(page, 'Move Done up');
  await recordSubmission('Saving the workflow', getButton(page, 'Save workflow'));
  await recordToast('Workflow saved', page, 'Workflow saved');

  await chooseProjectOption(page, 'Edit project');
  await fillField(page, 'Name', 'Plant Operations');
  await recordSubmission('Renaming', getButton(page, 'Save changes'));
  await recordToast('Renamed', page, 'Plant Operations saved');

  await chooseProjectOption(page, 'Archive');
  await recordSubmission('Archiving', getConfirmButton(page, 'Archive'));
  await recordToast('Archived', page, 'Plant Operations archived');
  await goBack(page);

  await pressButton(page, 'New project');
  await fillField(page, 'Name', 'Customer Portal');
  await recordSubmission('Creating', getButton(page, 'Create project'));
  await recordToast('Created', page, 'Customer Portal created');
};

export const visitMemberSubmissions: Scenario = async ({
  team,
  openDevice,
  recordSubmission,
  recordToast,
}) => {
  const { email } = createProfile();
  const { page } = await openDevice(team.admin);

  async function recordMenuAction(rowName: string, action: string, message: string) {
    await page.getByRole('button', { name: rowName }).click();
    await pressButton(getDialog(page), action);
    await recordSubmission(`${action} pending`, getConfirmButton(page, action));
    await recordToast(`${action} done`, page, message);
  }

  await disableLongTimers(page);
  await openMoreRow(page, 'Members');
  await recordMenuAction('Leo Costa', 'Make admin', 'Leo Costa is now');
  await recordMenuAction('Leo Costa', 'Deactivate', 'Leo Costa was deactivated');
  await recordMenuAction('Leo Costa', 'Reactivate', 'Leo Costa was reactivated');

  await pressButton(page, 'Invite');
  await fillField(page, 'E-mail addresses', email);
  await recordSubmission('Inviting', page.getByRole('button', { name: /^Send/ }));
  await pressButton(page, 'Done');
  await selectTab(page, 'Invitations');
  await recordMenuAction(email, 'Revoke', 'Invitation revoked');
  await goBack(page);

  await openMoreRow(page, 'Settings');
  await pressButton(page, /^Week starts on/);
  await recordSubmission('Changing the week start', getConfirmButton(page, 'Use Sunday'));
  await recordToast('Week start changed', page, 'Weeks now start on Sunday');
};
