import { submitSignIn } from '../../e2e/support/accountScreens';
import { waitForCode } from '../../support/mail';
import { createProfile, createSignedOutClient } from '../../support/team';
import { pressButton } from '../support/actions';
import type { Scenario } from '../support/fixtures';

export const visitVerificationVariants: Scenario = async ({ openDevice, recordScene }) => {
  const profile = createProfile();
  await createSignedOutClient().callOperation('signUp', profile);
  const code = await waitForCode(profile.email);
  const { page, allowFailedRequests } = await openDevice(null);
  allowFailedRequests();
  await submitSignIn(page, profile);
  await pressButton(page, 'Enter the code');

  await pressButton(page, 'Send a new code');
  await recordScene('Code requested too soon', page.getByRole('alert'));

  // Stands in for the server's reply after its resend delay.
  await page.route('**/accounts', route => route.fulfill({ json: { result: null } }), { times: 1 });
  await pressButton(page, 'Send a new code');
  await recordScene('Code resent', page.getByText(/^We sent a new code/));

  await page.getByRole('textbox', { name: /code/i }).fill(code === '000000' ? '111111' : '000000');
  await recordScene('Wrong code', page.getByRole('alert').filter({ hasNotText: 'We sent' }));
};
