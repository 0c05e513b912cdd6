import { getButton, getField, openMoreRow, signOut } from '../../e2e/support/accountScreens';
import { listMail, waitForCode } from '../../support/mail';
import { createAccount, createProfile } from '../../support/team';
import { fillField, getConfirmButton, pressButton } from '../support/actions';
import { disableLongTimers, withDelayedCalls } from '../support/faults';
import type { Scenario } from '../support/fixtures';

export const visitAccountSubmissions: Scenario = async ({
  openDevice,
  recordScene,
  recordSubmission,
}) => {
  const { displayName, email, password } = createProfile();
  const { page } = await openDevice(null);
  await disableLongTimers(page);
  await pressButton(page, /Create an account/);
  await getField(page, 'Name').fill(displayName);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await recordSubmission('Signing up', getButton(page, 'Create account'));

  const code = await waitForCode(email);
  await withDelayedCalls(page, async () => {
    await getField(page, '6-digit code').fill(code);
    await recordScene('Verifying', getButton(page, 'Verify'));
  });
  await fillField(page, 'Organization name', 'Northfield Packaging');
  await recordSubmission('Creating an organization', getButton(page, 'Create organization'));

  await signOut(page);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await recordSubmission('Signing in', getButton(page, 'Sign in'));

  await signOut(page);
  const [lastMail] = await listMail(email);
  await pressButton(page, 'Forgot password?');
  await getField(page, 'E-mail').fill(email);
  await recordSubmission('Requesting a code', getButton(page, 'Send code'));
  await getField(page, '6-digit code').fill(await waitForCode(email, lastMail?.id));
  await getField(page, 'New password').fill('a new password');
  await recordSubmission('Saving a password', getButton(page, 'Save and sign in'));
};

export const visitInviteeSubmissions: Scenario = async ({ team, openDevice, recordSubmission }) => {
  const account = await createAccount();
  await team.admin.callOperation('inviteMembers', {
    emails: [account.email],
    role: 'member',
    projectIds: [],
  });
  const { page, allowFailedRequests } = await openDevice(account);
  await disableLongTimers(page);
  await recordSubmission('Joining', getButton(page, 'Join Acme Ops'));

  allowFailedRequests();
  await openMoreRow(page, 'Settings');
  await pressButton(page, 'Delete account');
  await recordSubmission('Deleting the account', getConfirmButton(page, 'Delete account'));
};
