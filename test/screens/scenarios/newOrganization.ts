import { expect } from '@playwright/test';
import { openMoreRow } from '../../e2e/support/accountScreens';
import { getCard } from '../../e2e/support/inbox';
import { openItem } from '../../e2e/support/item';
import { goBack, openProject } from '../../e2e/support/projects';
import { createAccount } from '../../support/team';
import {
  closeDialog,
  fillField,
  getDialog,
  getHeading,
  pressButton,
  selectTab,
} from '../support/actions';
import { disableLongTimers } from '../support/faults';
import type { Scenario } from '../support/fixtures';

const EMPTY_TABS = {
  'Shared with me': 'Nothing shared with you',
  Pinned: 'Nothing pinned',
  Chats: /^No /,
  Notifications: 'No notifications',
  Dashboards: 'No projects yet',
};

const EMPTY_MORE_ROWS = {
  'My week': 'No time logged this week',
  Projects: 'No projects yet',
  Outbox: 'Everything is sent',
};

export const visitNewOrganization: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const account = await createAccount();
  const { page, allowFailedRequests } = await openDevice(account);
  await recordScene('Create organization', getHeading(page, 'Create your organization'));
  await sampleAdmin.callOperation('inviteMembers', {
    emails: [account.email],
    role: 'member',
    projectIds: [],
  });
  await recordScene('Invited', getHeading(page, 'You are invited'));
  await account.callOperation('createOrganization', { name: 'Acme Ops' });
  await recordScene('Empty Inbox', getHeading(page, 'No items assigned to you'));
  await pressButton(page, 'Search');
  await recordScene('Empty Search', getHeading(page, 'Search all your projects'));
  await goBack(page);

  for (const [tab, heading] of Object.entries(EMPTY_TABS)) {
    await selectTab(page, tab);
    await recordScene(`Empty ${tab}`, getHeading(page, heading));
  }
  for (const [row, heading] of Object.entries(EMPTY_MORE_ROWS)) {
    await openMoreRow(page, row);
    await recordScene(`Empty ${row}`, getHeading(page, heading));
    await goBack(page);
  }
  await recordScene('More with an invitation', page.getByRole('button', { name: /^Join/ }));
  await pressButton(page, /^Join/);
  await recordScene('Join another organization', getDialog(page));
  await closeDialog(page);

  await openMoreRow(page, 'Members');
  await selectTab(page, 'Invitations');
  await recordScene('Empty Invitations', getHeading(page, 'No pending invitations'));
  await goBack(page);

  allowFailedRequests();
  await openMoreRow(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(getDialog(page), 'Delete account');
  await recordScene('Delete organization', getDialog(page, 'Delete Acme Ops too?'));
  await closeDialog(page);
  await goBack(page);

  await account.callOperation('createProject', { name: 'Operations', key: 'OPS', memberIds: [] });
  await openProject(page);
  await recordScene('Empty project', getHeading(page, 'No items yet'));
  await disableLongTimers(page);
  await pressButton(page, 'Create item');
  await fillField(page, 'Title', 'Renew the TLS certificate');
  await pressButton(page, 'Create item');
  await recordScene('Toast', getCard(page, 'OPS-1'));
  await pressButton(page, 'Dismiss');
  await openItem(page, 'OPS-1');
  await recordScene('Item without comments', page.getByText(/^No comments yet/));
  await pressButton(page, 'Route');
  await recordScene('Nobody to route to', getHeading(page, 'Nobody to route to'));
  await pressButton(page, 'Manage members');
  await pressButton(page, 'Add members');
  await recordScene('Nobody to add', getHeading(page, /^Everyone is already/));
  await pressButton(page, 'Invite people');
  await expect(page.getByRole('checkbox', { name: 'Operations' })).toBeChecked();
};
