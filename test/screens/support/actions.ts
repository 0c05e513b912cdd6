import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

export const getHeading = (page: Page, name: Name) =>
  page.getByRole('heading', { name, exact: true });

export const getDialog = (page: Page, name?: Name) => page.getByRole('dialog', { name });

/** Skips the menu entry of the same name that opened the confirmation. */
export const getConfirmButton = (page: Page, name: Name) =>
  getDialog(page, /\?$/).getByRole('button', { name, exact: true });

export const getLoadingIndicator = (page: Page) =>
  page.getByRole('progressbar', { name: /^Loading/ });

export async function pressButton(scope: Page | Locator, name: Name) {
  await scope.getByRole('button', { name, exact: true }).first().click();
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name: new RegExp(`^${name}\\b`) }).click();
}

export async function fillField(scope: Page | Locator, name: string, text: string) {
  await scope.getByRole('textbox', { name }).fill(text);
}

export async function closeDialog(page: Page) {
  await pressButton(getDialog(page), /^(Close|Cancel|Keep)$/);
  await expect(getDialog(page)).toBeHidden();
}

/** Holds `target` until its menu opens. */
export async function openContextMenu(target: Locator) {
  const page = target.page();
  await target.first().hover();
  await page.mouse.down();
  await expect(getDialog(page)).toBeVisible();
  await page.mouse.up();
}
