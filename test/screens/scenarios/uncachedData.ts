import { expect } from '@playwright/test';
import { buildItemLink } from '../../../domain/itemLinks';
import { getButton, openMoreRow } from '../../e2e/support/accountScreens';
import { openItem } from '../../e2e/support/item';
import { chooseProjectOption, goBack } from '../../e2e/support/projects';
import {
  closeDialog,
  getHeading,
  getLoadingIndicator,
  pressButton,
  selectTab,
} from '../support/actions';
import { disableLongTimers, failQueries, stallListeners } from '../support/faults';
import type { Scenario } from '../support/fixtures';

/** An admin opens a project that they are not in, so its members and records are not cached. */
export const visitUncachedProject: Scenario = async ({ team, openDevice, recordScene }) => {
  const lead = await team.addUser('Lena Berg', 'lead', []);
  const { projectId } = await lead.callOperation('createProject', {
    name: 'Customer Portal',
    key: 'WEB',
    memberIds: [],
  });
  await team.createItem({ projectId, assigneeId: lead.id }, lead);
  const { page, setOffline } = await openDevice(team.admin);
  const recordLoading = (name: string, label: string) =>
    recordScene(name, page.getByLabel(label), { isLoading: true });

  await openMoreRow(page, 'Projects');
  await expect(page.getByRole('button', { name: 'Customer Portal' })).toBeVisible();
  await disableLongTimers(page);
  await stallListeners(page, /addTarget/);
  await pressButton(page, /Customer Portal/);
  await chooseProjectOption(page, 'Members');
  await recordLoading('Project members loading', 'Loading members');
  await goBack(page);
  await openItem(page, 'WEB-1');
  await pressButton(page, 'Share');
  await recordLoading('Recipients loading', 'Loading members');
  await closeDialog(page);
  await selectTab(page, 'Time');
  await recordLoading('Time entries loading', 'Loading time entries');

  await setOffline(true);
  await recordScene('Time entries offline', page.getByText(/^The time entries will load/));
  await goBack(page);
  await chooseProjectOption(page, 'Members');
  await recordScene('Project members offline', getHeading(page, 'Not on this phone yet'));
};

export const visitUncachedMembers: Scenario = async ({ team, openDevice, recordScene }) => {
  // The set-up steps of an empty inbox would load the members.
  await team.createItem({ assigneeId: team.admin.id });
  const { page, setOffline } = await openDevice(team.admin);
  await disableLongTimers(page);
  await stallListeners(page, /addTarget/);
  await openMoreRow(page, 'Members');
  await page.getByRole('radio', { name: 'Leads' }).click();
  await recordScene('Members loading', getLoadingIndicator(page), { isLoading: true });
  await page.getByRole('radio', { name: 'All' }).click();
  await setOffline(true);
  await recordScene('Members offline', page.getByText(/^This list may be incomplete/));
};

/** A share arrives, and its item does not. */
export const visitUncachedShare: Scenario = async ({ team, openDevice, recordScene }) => {
  const { admin, member } = team;
  const item = await team.createItem({ assigneeId: admin.id });
  const { page, setOffline } = await openDevice(member);
  await selectTab(page, 'Shared with me');
  await expect(getHeading(page, 'Nothing shared with you')).toBeVisible();
  await disableLongTimers(page);
  await stallListeners(page, new RegExp(item.id));
  await admin.callOperation('shareItem', {
    itemId: item.id,
    toUserIds: [member.id],
    message: 'Does this affect the scanners?',
  });
  await recordScene('Shared item loading', getLoadingIndicator(page), { isLoading: true });
  await pressButton(page, 'Dismiss');
  await setOffline(true);
  await recordScene('Shared item offline', page.getByText(/^This item loads when/));
};

export const visitItemLinkError: Scenario = async ({ team, openDevice, recordScene }) => {
  const item = await team.createItem({ assigneeId: team.admin.id });
  const { page, openLink } = await openDevice(team.member);
  await expect(getHeading(page, 'No items assigned to you')).toBeVisible();
  await failQueries(page, 'workItems');
  await openLink(buildItemLink(item.key));
  await recordScene('Item link error', getButton(page, 'Retry'));
};
