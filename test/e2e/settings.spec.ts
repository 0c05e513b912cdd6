import { collection, getDocs, query, where } from 'firebase/firestore/lite';
import type { Account } from '../../dev/client/accounts';
import { createAccount } from '../support/team';
import {
  confirmDialog,
  getButton,
  getField,
  openMoreRow,
  signOut,
  submitSignIn,
} from './support/accountScreens';
import { listStoredTables } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

async function countPins({ id, restFirestore }: Account): Promise<number> {
  const pins = query(collection(restFirestore, 'pins'), where('userId', '==', id));
  return (await getDocs(pins)).size;
}

test('name, theme and week start survive a restart', async ({ team, openDevice }) => {
  const { page, launch } = await openDevice(team.admin);
  await openMoreRow(page, 'Settings');

  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.getByRole('button', { name: /^Name/ }).click();
  await getField(page, 'Name').fill('  Maya   Adeyemi ');
  await confirmDialog(page, 'Your name', 'Save name');
  await page.getByRole('button', { name: 'Week starts on' }).click();
  await confirmDialog(page, 'Start weeks on Sunday?', 'Use Sunday');
  await launch();

  await openMoreRow(page, 'Settings');
  await expect(page.getByRole('tab', { name: 'Dark', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Name/ })).toContainText('Maya Adeyemi');
  await expect(page.getByRole('button', { name: 'Week starts on' })).toContainText('Sunday');
});

test('after sign-out, unsent work waits for its author and the next user sees nothing of it', async ({
  team,
  openDevice,
}) => {
  await team.createItem();
  const { page, setOffline } = await openDevice(team.member);
  const itemCard = page.getByRole('button', { name: /OPS-1\b/ });
  await itemCard.click();
  await setOffline(true);
  await page
    .getByRole('toolbar', { name: 'Item actions' })
    .getByRole('button', { name: 'Pin' })
    .click();
  await getButton(page, 'Back').click();

  await openMoreRow(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 change not sent yet')).toBeVisible();
  await confirmDialog(page, 'Sign out?', 'Sign out');
  await setOffline(false);

  await submitSignIn(page, team.admin);
  await expect(page.getByText('No items assigned to you')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await countPins(team.admin)).toBe(0);
  expect(await countPins(team.member)).toBe(0);

  await signOut(page);
  await submitSignIn(page, team.member);
  await expect.poll(() => countPins(team.member)).toBe(1);
});

test('deleting an account erases its stored work, even when the reply is lost', async ({
  team,
  openDevice,
}) => {
  const { page, allowFailedRequests } = await openDevice(team.member);
  allowFailedRequests();
  await expect.poll(() => listStoredTables(page, team.member.id)).toContain('inboxPrefs');
  await page.route('**/accounts', route => route.fetch().then(() => route.abort()), { times: 1 });

  await openMoreRow(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await confirmDialog(page, 'Delete your account?', 'Delete account');

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect(await listStoredTables(page, team.member.id)).toEqual([]);
});

test('the only member confirms that the organization is deleted too', async ({ openDevice }) => {
  const soleMember = await createAccount();
  await soleMember.callOperation('createOrganization', { name: 'Trial' });
  const { page, allowFailedRequests } = await openDevice(soleMember);
  allowFailedRequests();

  await openMoreRow(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await confirmDialog(page, 'Delete your account?', 'Delete account');
  await expect(getButton(page, 'Delete both')).toBeDisabled();
  await getField(page, 'Type DELETE to confirm').fill('delete');
  await confirmDialog(page, 'Delete Trial too?', 'Delete both');

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
});
