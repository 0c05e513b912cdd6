import { expect, type Page } from '@playwright/test';
import type { Profile } from '../../../dev/client/accounts';

/** Screens lower in the stack stay in the document, hidden, with fields of the same names. */
export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function submitSignIn(page: Page, { email, password }: Profile) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function submitSignUp(page: Page, { displayName, email, password }: Profile) {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await getField(page, 'Name').fill(displayName);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();
}

export async function openMoreRow(page: Page, title: string) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export async function confirmDialog(page: Page, title: string, buttonName: string) {
  const dialog = page.getByRole('dialog', { name: title });
  await dialog.getByRole('button', { name: buttonName }).click();
  await expect(dialog).toBeHidden();
}

/** Starts on a tab screen and ends on Sign in. */
export async function signOut(page: Page) {
  await openMoreRow(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out?', 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
}
