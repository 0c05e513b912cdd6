import { expect } from '@playwright/test';
import { openMoreRow } from '../../e2e/support/accountScreens';
import { goBack } from '../../e2e/support/projects';
import { createProfile } from '../../support/team';
import {
  closeDialog,
  fillField,
  getDialog,
  getHeading,
  pressButton,
  selectTab,
} from '../support/actions';
import type { Scenario } from '../support/fixtures';

export const visitMore: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const { page } = await openDevice(sampleAdmin, { permission: 'denied' });
  const dialog = getDialog(page);
  await selectTab(page, 'More');
  await recordScene('More', getHeading(page, 'More'));

  await openMoreRow(page, 'My week');
  await expect(page.getByText('Service the forklift')).toBeVisible();
  await recordScene('My week by day', getHeading(page, 'My week'));
  await selectTab(page, 'By item');
  await recordScene('My week by item', page.getByRole('button', { name: /^Log time on/ }));
  await goBack(page);

  await openMoreRow(page, 'Members');
  await recordScene('Members', page.getByRole('button', { name: 'Ravi Shah' }));
  await pressButton(page, /Ravi Shah/);
  await recordScene('Member menu', dialog);
  await pressButton(dialog, 'Make admin');
  await recordScene('Change role', getDialog(page, /^Make/));
  await closeDialog(page);
  await pressButton(page, /Ravi Shah/);
  await pressButton(dialog, 'Deactivate');
  await recordScene('Deactivate member', getDialog(page, /^Deactivate/));
  await closeDialog(page);

  const { email } = createProfile();
  await pressButton(page, 'Invite');
  await fillField(page, 'E-mail addresses', `${email}, ${sampleAdmin.email}`);
  await recordScene('Invite people', getHeading(page, 'Invite people'));
  await pressButton(page, 'Send 2 invitations');
  await recordScene('Invitation results', page.getByText('1 invitation sent'));
  await pressButton(page, 'Done');
  await selectTab(page, 'Invitations');
  const invitation = page.getByRole('button', { name: email });
  await recordScene('Invitations', invitation);
  await invitation.click();
  await recordScene('Invitation menu', dialog);
  await pressButton(dialog, 'Revoke');
  await recordScene('Revoke invitation', getDialog(page, /^Revoke/));
  await closeDialog(page);
  await goBack(page);

  await openMoreRow(page, 'Settings');
  await recordScene('Settings', getHeading(page, 'Settings'));
  await pressButton(page, /^Name/);
  await recordScene('Name sheet', dialog);
  await closeDialog(page);
  await recordScene('End of Settings', page.getByText(/^Intray version/));
  for (const title of ['Week starts on', 'Sign out', 'Delete account']) {
    await pressButton(page, new RegExp(`^${title}`));
    await recordScene(`${title} dialog`, dialog);
    await closeDialog(page);
  }
};
