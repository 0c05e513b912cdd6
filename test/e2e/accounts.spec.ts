import { createUserWithEmailAndPassword } from 'firebase/auth';
import { listMail, setMailOutage, waitForCode } from '../support/mail';
import { createAccount, createProfile, createSignedOutClient } from '../support/team';
import {
  getButton,
  getField,
  openMoreRow,
  submitSignIn,
  submitSignUp,
} from './support/accountScreens';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new user creates an organization and is its admin', async ({
  openDevice,
}) => {
  const profile = createProfile('Ada Obi');
  const { page } = await openDevice(null);

  await submitSignUp(page, profile);
  await getField(page, '6-digit code').fill(
    `${await waitForCode(profile.email)} is your Intray code`,
  );
  await getField(page, 'Organization name').fill('Acme Ops');
  await getButton(page, 'Create organization').click();

  await expect(page.getByText('No items assigned to you')).toBeVisible();
  await openMoreRow(page, 'Members');
  await expect(page.getByRole('button', { name: 'Ada Obi (you)' })).toContainText('Admin');
});

test('sign-in names each error, and leads an unverified account to its code', async ({
  openDevice,
}) => {
  const profile = createProfile();
  const { auth } = createSignedOutClient().firebase;
  await createUserWithEmailAndPassword(auth, profile.email, profile.password);
  const { page, allowFailedRequests, setOffline } = await openDevice(null);
  allowFailedRequests();

  await submitSignIn(page, { ...profile, password: 'not the password' });
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();

  await setOffline(true);
  await submitSignIn(page, profile);
  await expect(page.getByText('No network.')).toBeVisible();

  await setOffline(false);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('This account is not verified yet.')).toBeVisible();

  await getButton(page, 'Enter the code').click();
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('We sent a new code.')).toBeVisible();
  await getField(page, '6-digit code').fill(await waitForCode(profile.email));
  await expect(page.getByRole('heading', { name: 'Create your organization' })).toBeVisible();
});

test('sign-up succeeds on Retry after a mail outage and after a lost reply', async ({
  openDevice,
}) => {
  const profile = createProfile();
  const { page, allowFailedRequests } = await openDevice(null);
  allowFailedRequests();

  await setMailOutage(profile.email, true);
  await submitSignUp(page, profile);
  await expect(page.getByText('We could not send the e-mail.')).toBeVisible();
  await setMailOutage(profile.email, false);
  await getButton(page, 'Retry').click();
  await expect(page.getByText(/resend in \d+/)).toBeVisible();

  await page.route('**/accounts', route => route.fetch().then(() => route.abort()), { times: 1 });
  await getField(page, '6-digit code').fill(await waitForCode(profile.email));
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Create your organization' })).toBeVisible();
});

test('a password reset signs this device in and the other device out', async ({ openDevice }) => {
  const account = await createAccount();
  const [signUpMail] = await listMail(account.email);
  const otherDevice = await openDevice(account);
  otherDevice.allowFailedRequests();
  const { page } = await openDevice(null);

  await getField(page, 'E-mail').fill(` ${account.email.toUpperCase()}`);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').fill(await waitForCode(account.email, signUpMail?.id));
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('heading', { name: 'Create your organization' })).toBeVisible();
  await expect(otherDevice.page.getByText('Your sign-in has expired')).toBeVisible();
  await submitSignIn(otherDevice.page, { ...account, password: 'a new password' });
  await expect(getField(otherDevice.page, 'Organization name')).toBeVisible();
});
