import { getButton, getField } from '../../e2e/support/accountScreens';
import { goBack } from '../../e2e/support/projects';
import { listMail, waitForCode } from '../../support/mail';
import { createAccount } from '../../support/team';
import { fillField, getDialog, pressButton } from '../support/actions';
import { failCalls } from '../support/faults';
import type { Scenario } from '../support/fixtures';

export const visitOnboardingVariants: Scenario = async ({ team, openDevice, recordScene }) => {
  const account = await createAccount();
  const { page, allowFailedRequests, setOffline } = await openDevice(account);
  allowFailedRequests();
  await failCalls(page, 'organization');
  await fillField(page, 'Organization name', 'Northfield Packaging');
  await pressButton(page, 'Create organization');
  await recordScene('Create organization error', getButton(page, 'Retry'));

  await team.admin.callOperation('inviteMembers', {
    emails: [account.email],
    role: 'member',
    projectIds: [],
  });
  await pressButton(page, 'Join Acme Ops');
  await recordScene('Join error', getButton(page, 'Retry').nth(1));

  await setOffline(true);
  await recordScene('Onboarding offline', page.getByText(/needs a connection/));
  await pressButton(page, 'Delete account');
  await recordScene('Delete account offline', getDialog(page));
  await setOffline(false);
  await pressButton(getDialog(page), 'Delete account');
  await recordScene('Account deleted', page.getByText('Your account was deleted.'));
};

export const visitPasswordVariants: Scenario = async ({ team, openDevice, recordScene }) => {
  const { member } = team;
  const { email } = member;
  const { page, allowFailedRequests } = await openDevice(member);
  allowFailedRequests();
  const [lastMail] = await listMail(email);
  await member.callOperation('requestPasswordReset', { email });
  const code = await waitForCode(email, lastMail?.id);
  await member.callOperation('resetPassword', { email, code, password: 'a new password' });
  await recordScene('Sign-in expired', page.getByText(/^Your sign-in has expired/));

  await pressButton(page, 'Forgot password?');
  await getField(page, 'E-mail').fill(team.admin.email);
  await pressButton(page, 'Send code');
  await pressButton(page, 'Save and sign in');
  await recordScene('New password with errors', page.getByRole('alert'));
  await goBack(page);
  await pressButton(page, 'Send code');
  await recordScene('Reset requested too soon', getButton(page, 'I have a code'));
};
