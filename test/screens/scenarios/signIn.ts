import { getButton, submitSignIn, submitSignUp } from '../../e2e/support/accountScreens';
import { goBack } from '../../e2e/support/projects';
import { createProfile } from '../../support/team';
import { getHeading, pressButton } from '../support/actions';
import type { Scenario } from '../support/fixtures';

export const visitSignIn: Scenario = async ({ openDevice, recordScene }) => {
  const { page, allowFailedRequests, setOffline } = await openDevice(null);
  allowFailedRequests();
  await recordScene('Sign in', getHeading(page, 'Intray'));
  await submitSignIn(page, createProfile());
  await recordScene('Wrong password', page.getByRole('alert'));

  await pressButton(page, 'Forgot password?');
  await recordScene('Forgot password', getHeading(page, 'Reset your password'));
  await pressButton(page, 'Send code');
  await recordScene('New password', getHeading(page, 'Choose a new password'));
  await goBack(page);
  await goBack(page);

  await pressButton(page, /Create an account/);
  await recordScene('Sign up', getHeading(page, 'Create an account'));
  await pressButton(page, 'Create account');
  await recordScene('Sign up with errors', page.getByRole('alert'));
  await goBack(page);

  const profile = createProfile();
  await submitSignUp(page, profile);
  await recordScene('Verification code', getHeading(page, 'Check your e-mail'));
  await pressButton(page, /Sign in$/);
  await submitSignIn(page, profile);
  await recordScene('Unverified account', getButton(page, 'Enter the code'));
  await setOffline(true);
  await pressButton(page, 'Sign in');
  await recordScene('No network', getButton(page, 'Retry'));
};
