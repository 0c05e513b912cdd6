import { expect, type Page } from '@playwright/test';
import { getCard } from './inbox';
import { getAction } from './item';

/** Opens the card `itemKey`, then the sheet of `action` from the item's action bar. */
export async function openItemSheet(
  page: Page,
  itemKey: string,
  action: 'Route' | 'Reject' | 'Share',
) {
  await getCard(page, itemKey).click();
  await getAction(page, action).click();
  return page.getByRole('dialog', { name: action });
}

export async function openTimeTab(page: Page, itemKey: string) {
  await getCard(page, itemKey).click();
  await page.getByRole('tab', { name: 'Time' }).click();
}

/** Requires an open Time tab. */
export async function openLogTimeSheet(page: Page) {
  await page.getByRole('button', { name: 'Log time', exact: true }).last().click();
  return page.getByRole('dialog', { name: 'Log time' });
}

/** Logs `hoursText` for today. Requires an open Time tab. */
export async function logTime(page: Page, hoursText: string, note = '') {
  const sheet = await openLogTimeSheet(page);
  await sheet.getByRole('textbox', { name: 'Hours' }).fill(hoursText);
  await sheet.getByRole('textbox', { name: 'Note' }).fill(note);
  await sheet.getByRole('button', { name: /^Log / }).click();
  await expect(sheet).toBeHidden();
}
