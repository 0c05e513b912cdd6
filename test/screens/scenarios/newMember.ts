import { buildItemLink } from '../../../domain/itemLinks';
import { getButton, openMoreRow } from '../../e2e/support/accountScreens';
import { chooseItemOption } from '../../e2e/support/item';
import { getBanner } from '../../e2e/support/notifications';
import { goBack } from '../../e2e/support/projects';
import { getHeading, pressButton, selectTab } from '../support/actions';
import { disableLongTimers } from '../support/faults';
import type { Scenario } from '../support/fixtures';

/** A user with the member role, from before their first project to their first assignments. */
export const visitNewMember: Scenario = async ({ team, openDevice, recordScene }) => {
  const { admin, project } = team;
  const member = await team.addUser('Ravi Shah', 'member', []);
  const { page, openLink, setOffline } = await openDevice(member);
  await disableLongTimers(page);
  await recordScene('Inbox without a project', page.getByText(/^You are not in a project/));
  await selectTab(page, 'Dashboards');
  await recordScene('Dashboards without a project', getHeading(page, 'No projects yet'));
  await selectTab(page, 'Notifications');
  await page.getByRole('radio', { name: 'Mentions' }).click();
  await recordScene('No mentions', getHeading(page, 'No mentions'));
  await selectTab(page, 'Chats');
  await page.getByRole('radio', { name: 'Muted' }).click();
  await recordScene('No muted chats', getHeading(page, 'No muted chats'));

  await selectTab(page, 'Inbox');
  await admin.callOperation('addProjectMembers', { projectId: project.id, userIds: [member.id] });
  await recordScene('Inbox without items', page.getByText(/^You are all caught up/));
  for (const title of ['Rotate the signing keys', 'Service the forklift', 'Order spare belts']) {
    await team.createItem({ title, assigneeId: member.id });
  }
  await recordScene('Summary banner', getBanner(page, '3 new assignments'));
  await pressButton(page, 'Dismiss');

  const colleagueItem = await team.createItem();
  await openLink(buildItemLink(colleagueItem.key));
  await recordScene('Item of a colleague', page.getByText(/^Only the assignee or a lead/));
  await setOffline(true);
  await chooseItemOption(page, 'Mute');
  await recordScene('Toast above the reason for disabled actions', getButton(page, 'Dismiss'));
  await pressButton(page, 'Dismiss');
  await goBack(page);
  await openMoreRow(page, 'Outbox');
  await recordScene('Outbox with waiting settings', getHeading(page, 'Waiting for a connection'));
};
