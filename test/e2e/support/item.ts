import { expect, type Page } from '@playwright/test';
import { getCard } from './inbox';

export function getAction(page: Page, name: 'Route' | 'Reject' | 'Share' | 'Pin' | 'Unpin') {
  return page
    .getByRole('toolbar', { name: 'Item actions' })
    .getByRole('button', { name, exact: true });
}

export function getChooser(page: Page, name: 'State' | 'Priority') {
  return page.getByRole('combobox', { name, exact: true });
}

/** Newest first. */
export function getComments(page: Page) {
  return page.getByRole('list', { name: 'comments' }).getByRole('listitem');
}

/** Opens Work Item Detail from a list of cards. */
export async function openItem(page: Page, itemKey: string) {
  await getCard(page, itemKey).click();
  await expect(page.getByRole('heading', { name: itemKey, exact: true })).toBeVisible();
}

export async function chooseItemOption(page: Page, name: string) {
  await page.getByRole('button', { name: 'Item options' }).click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function postComment(page: Page, body: string) {
  await page.getByRole('textbox', { name: /^New (status )?comment$/ }).fill(body);
  await page.getByRole('button', { name: 'Post' }).click();
}
