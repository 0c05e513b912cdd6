import { getButton, openMoreRow } from '../../e2e/support/accountScreens';
import { getCard } from '../../e2e/support/inbox';
import { chooseItemOption, openItem } from '../../e2e/support/item';
import { chooseProjectOption, goBack, openProject } from '../../e2e/support/projects';
import { createProfile } from '../../support/team';
import { closeDialog, getDialog, getHeading, pressButton, selectTab } from '../support/actions';
import type { Scenario } from '../support/fixtures';

export const visitAdministrationVariants: Scenario = async ({ team, openDevice, recordScene }) => {
  const { admin, member, project } = team;
  const { email } = createProfile();
  const lead = await team.addUser('Lena Berg', 'lead', []);
  await team.createItem();
  await admin.callOperation('addProjectMembers', { projectId: project.id, userIds: [lead.id] });
  await admin.callOperation('setUserActive', { userId: member.id, active: false });
  await admin.callOperation('inviteMembers', { emails: [email], role: 'lead', projectIds: [] });
  const { page } = await openDevice(admin);

  async function recordConfirmation(rowName: string, action: string) {
    await page.getByRole('button', { name: rowName }).click();
    await pressButton(getDialog(page), action);
    await recordScene(action, getDialog(page, /\?$/));
    await closeDialog(page);
  }

  async function recordEmptySearch(name: string, heading: string) {
    await page.getByRole('searchbox').fill('zeppelin');
    await recordScene(name, getHeading(page, heading));
  }

  await selectTab(page, 'Dashboards');
  await recordScene(
    'Dashboard with an inactive assignee',
    getButton(page, 'Unassigned (inactive): 1'),
  );

  await openMoreRow(page, 'Members');
  await recordScene('Deactivated member', page.getByRole('button', { name: 'Leo Costa' }));
  await recordConfirmation('Leo Costa', 'Reactivate');
  await recordEmptySearch('No member match', 'Nobody matches');
  await pressButton(page, 'Show everyone');
  await selectTab(page, 'Invitations');
  await recordConfirmation(email, 'Resend');
  await recordEmptySearch('No invitation match', 'No invitation matches');
  await goBack(page);

  await openProject(page);
  await recordScene('Item list with an inactive assignee', getCard(page, 'OPS-1'));
  await openItem(page, 'OPS-1');
  await chooseItemOption(page, 'Edit');
  await recordScene(
    'Form with an inactive assignee',
    getButton(page, 'Assignee: Leo Costa (inactive)'),
  );
  await goBack(page);
  await goBack(page);
  await page.getByRole('combobox', { name: 'Filter by state' }).selectOption({ label: 'Done' });
  await recordScene('No item match', getHeading(page, 'No items match'));

  await chooseProjectOption(page, 'Members');
  await recordConfirmation('Lena Berg', 'Make lead');
  await recordConfirmation('Maya Okafor', 'Remove as lead');
  await goBack(page);

  await chooseProjectOption(page, 'Workflow');
  await pressButton(page, 'New state');
  await recordScene('New state', getDialog(page));
  await closeDialog(page);
  await goBack(page);

  await admin.callOperation('setProjectArchived', { projectId: project.id, archived: true });
  await pressButton(page, 'Restore');
  await recordScene('Restore project', getDialog(page));
  await closeDialog(page);
  await goBack(page);
  await recordScene('No active projects', getHeading(page, 'No active projects'));
  await selectTab(page, 'Archived');
  await recordScene('Archived projects', page.getByRole('button', { name: 'Operations' }));

  for (const key of ['WEB', 'APP', 'FIN', 'HR', 'LAB', 'MKT', 'SEC']) {
    await team.createProject(`Project ${key}`, key, []);
  }
  await recordEmptySearch('No project match', 'No projects match');
};
