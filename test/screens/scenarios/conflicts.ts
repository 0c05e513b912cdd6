import { expect } from '@playwright/test';
import { readItem } from '../../../dev/client/documents';
import { getStateDrafts } from '../../../domain/workflow';
import { getButton } from '../../e2e/support/accountScreens';
import { getCard } from '../../e2e/support/inbox';
import { chooseItemOption, getChooser, openItem } from '../../e2e/support/item';
import { getBanner, getBannerOpenButton } from '../../e2e/support/notifications';
import { chooseProjectOption, openProject } from '../../e2e/support/projects';
import { closeDialog, fillField, getDialog, getHeading, pressButton } from '../support/actions';
import { disableLongTimers } from '../support/faults';
import type { Scenario } from '../support/fixtures';

/** Another user changes what is on screen. */
export const visitConflicts: Scenario = async ({ team, openDevice, recordScene }) => {
  const { admin, project } = team;
  const lead = await team.addUser('Lena Berg', 'lead');
  const { page, allowFailedRequests } = await openDevice(lead);
  allowFailedRequests();
  await disableLongTimers(page);
  const { id: itemId, version } = await team.createItem({ assigneeId: lead.id });
  await expect(getCard(page, 'OPS-1')).toBeVisible();
  await recordScene('Alert banner', getBanner(page, 'OPS-1'));
  await getBannerOpenButton(page).click();

  await chooseItemOption(page, 'Edit');
  await fillField(page, 'Title', 'Renew the wildcard certificate');
  const edit = { title: 'Renew both TLS certificates', priority: 'high' } as const;
  await admin.callOperation('updateItem', { itemId, version, edit });
  await pressButton(page, 'Save changes');
  await recordScene('Edit conflict', page.getByRole('group', { name: 'Their changes' }));
  await pressButton(page, 'Apply my changes');
  await expect(getHeading(page, 'Renew the wildcard certificate')).toBeVisible();

  await pressButton(page, 'Route');
  await getDialog(page).getByRole('radio', { name: 'Leo Costa' }).click();
  await admin.callOperation('updateItem', {
    itemId,
    version: (await readItem(admin, itemId)).version,
    edit: { stateId: 'inProgress' },
  });
  await pressButton(page, 'Route to Leo');
  await recordScene('Route conflict', page.getByText(/^OPS-1 is now In Progress/));
  await closeDialog(page);

  await fillField(page, 'New comment', 'The old certificate is in the vault.');
  await pressButton(page, 'Dismiss');
  await admin.callOperation('deleteItem', { itemId });
  await recordScene('Deleted item with a draft', getButton(page, 'Discard text'));
  await pressButton(page, 'Discard text');

  await openProject(page);
  await chooseProjectOption(page, 'Workflow');
  await pressButton(page, 'Move Done up');
  const baseStates = getStateDrafts(project);
  await admin.callOperation('saveWorkflow', {
    projectId: project.id,
    baseStates,
    states: [...baseStates, { id: 'inReview', name: 'In Review', category: 'inProgress' }],
    replacements: {},
  });
  await recordScene('Workflow conflict', getButton(page, 'Combine'));

  await admin.callOperation('setUserActive', { userId: lead.id, active: false });
  await recordScene('Deactivated', page.getByText(/^You were signed out/));
};

/** An in-line edit that was queued offline conflicts with a colleague's. */
export const visitQueuedEditConflict: Scenario = async ({ team, openDevice, recordScene }) => {
  const { id: itemId, version } = await team.createItem();
  const { page, setOffline, allowFailedRequests } = await openDevice(team.member);
  allowFailedRequests();
  await disableLongTimers(page);
  await openItem(page, 'OPS-1');
  await expect(page.getByText(/^No comments yet/)).toBeVisible();
  await setOffline(true);
  await getChooser(page, 'Priority').selectOption({ label: 'Critical' });
  await recordScene('Queued edit', page.getByText(/1 waiting to send/));
  await team.admin.callOperation('updateItem', { itemId, version, edit: { priority: 'low' } });
  await setOffline(false);
  await recordScene('Refused edit', getButton(page, 'Apply mine'));
  await pressButton(page, 'Dismiss');
  await pressButton(page, '1 could not be sent');
  await recordScene('Refused edit in the Outbox', getHeading(page, 'Outbox'));
};
