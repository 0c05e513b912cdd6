import { joinOrganization } from '../../dev/client/joinOrganization';
import { setMailOutage } from '../support/mail';
import { createAccount, createProfile } from '../support/team';
import {
  confirmDialog,
  getButton,
  getField,
  openMoreRow,
  submitSignIn,
} from './support/accountScreens';
import { listStoredTables } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

test('an admin invites a pasted list, and a waiting invitee joins', async ({
  team,
  openDevice,
}) => {
  const invitee = await createAccount('Noor Haddad');
  const { email: unreachableEmail } = createProfile();
  await setMailOutage(unreachableEmail, true);
  const { page: inviteePage } = await openDevice(invitee);
  await expect(inviteePage.getByText(`Ask its admin to invite ${invitee.email}`)).toBeVisible();
  const { page } = await openDevice(team.admin);

  await openMoreRow(page, 'Members');
  await getButton(page, 'Invite').click();
  await getField(page, 'E-mail addresses').fill(
    `Noor Haddad <${invitee.email}>; ${team.member.email}\n${unreachableEmail}, ${invitee.email}`,
  );
  await page.getByRole('radio', { name: /^Lead/ }).click();
  await page.getByRole('checkbox', { name: 'Operations' }).click();
  await getButton(page, 'Send 3 invitations').click();
  await expect(page.getByText('Already a member')).toBeVisible();
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
  await setMailOutage(unreachableEmail, false);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('2 invitations sent')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(inviteePage.getByText('Maya Okafor invited you as a lead.')).toBeVisible();
  await getButton(inviteePage, 'Join Acme Ops').click();
  await expect(page.getByRole('button', { name: 'Noor Haddad' })).toContainText('Lead');
  await team.createItem({ assigneeId: invitee.id });
  await expect(inviteePage.getByRole('button', { name: /OPS-1\b/ }).first()).toBeVisible();
});

test("inviting from a new admin's first steps preselects the only project", async ({
  openDevice,
}) => {
  const admin = await createAccount();
  await admin.callOperation('createOrganization', { name: 'Acme Ops' });
  await admin.callOperation('createProject', { name: 'Operations', key: 'OPS', memberIds: [] });
  const { page } = await openDevice(admin);

  await page.getByRole('button', { name: /^Invite people/ }).click();

  await expect(page.getByRole('checkbox', { name: 'Operations' })).toBeChecked();
});

test('the step "Invite people" counts a colleague who is in no project', async ({ openDevice }) => {
  const admin = await createAccount();
  await admin.callOperation('createOrganization', { name: 'Acme Ops' });
  await joinOrganization(admin, await createAccount('Noor Haddad'), 'member');

  const { page } = await openDevice(admin);

  await expect(page.getByText('Invite people').locator('..')).toContainText('Done');
});

test('an admin resends and revokes an invitation', async ({ team, openDevice }) => {
  const { email } = createProfile();
  await team.admin.callOperation('inviteMembers', {
    emails: [email],
    role: 'member',
    projectIds: [],
  });
  const { page } = await openDevice(team.admin);
  await openMoreRow(page, 'Members');
  await page.getByRole('tab', { name: 'Invitations' }).click();

  await page.getByRole('button', { name: email }).click();
  await getButton(page, 'Resend').click();
  await confirmDialog(page, 'Resend this invitation?', 'Resend');
  await expect(page.getByText('Invitation sent again')).toBeVisible();

  await page.getByRole('button', { name: email }).click();
  await getButton(page, 'Revoke').click();
  await confirmDialog(page, 'Revoke this invitation?', 'Revoke');
  await expect(page.getByText('No pending invitations')).toBeVisible();
});

test('the only member of an empty organization accepts an invitation from More', async ({
  team,
  openDevice,
}) => {
  const soleMember = await createAccount('Noor Haddad');
  await soleMember.callOperation('createOrganization', { name: 'Trial' });
  await team.admin.callOperation('inviteMembers', {
    emails: [soleMember.email],
    role: 'member',
    projectIds: [],
  });
  const { page } = await openDevice(soleMember);

  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'Join Acme Ops').click();
  await confirmDialog(page, 'Join Acme Ops?', 'Join');

  await expect(page.getByRole('button', { name: /Noor Haddad.*Member.*Acme Ops/ })).toBeVisible();
});

test('deactivation signs an open app out until the member is reactivated', async ({
  team,
  openDevice,
}) => {
  const { page: memberPage, allowFailedRequests } = await openDevice(team.member);
  allowFailedRequests();
  await expect.poll(() => listStoredTables(memberPage, team.member.id)).toContain('projects');
  const { page } = await openDevice(team.admin);
  await openMoreRow(page, 'Members');
  await page.getByRole('searchbox').fill('LÉO');

  await page.getByRole('button', { name: 'Leo Costa' }).click();
  await getButton(page, 'Deactivate').click();
  await confirmDialog(page, 'Deactivate Leo Costa?', 'Deactivate');
  await expect(memberPage.getByText('your account was deactivated')).toBeVisible();
  expect(await listStoredTables(memberPage, team.member.id)).not.toContain('projects');
  await submitSignIn(memberPage, team.member);
  await expect(memberPage.getByText('This account has been deactivated.')).toBeVisible();

  await page.getByRole('button', { name: 'Leo Costa' }).click();
  await getButton(page, 'Reactivate').click();
  await confirmDialog(page, 'Reactivate Leo Costa?', 'Reactivate');
  await submitSignIn(memberPage, team.member);
  await expect(memberPage.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('an admin who is demoted while inviting is sent Home', async ({ team, openDevice }) => {
  const secondAdmin = await team.addUser('Noor Haddad', 'admin', []);
  const { page } = await openDevice(secondAdmin);
  await openMoreRow(page, 'Members');
  await getButton(page, 'Invite').click();
  await getField(page, 'E-mail addresses').fill('unsent@acme.test');

  await team.admin.callOperation('changeRole', { userId: secondAdmin.id, role: 'member' });

  await expect(page.getByText('You no longer have access')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox', selected: true })).toBeVisible();
});
