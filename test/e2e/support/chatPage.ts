import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

export const getChatsTab = (page: Page) => page.getByRole('tab', { name: /^Chats/ });

export const getConversation = (page: Page, itemKey: string) =>
  page.getByRole('button', { name: new RegExp(`${itemKey}\\b.*: `) });

export const getComposer = (page: Page) =>
  page.getByRole('textbox', { name: 'Message', exact: true });

/** The bubble whose whole text is `body`. */
export const getBubble = (page: Page, body: string) =>
  page.getByRole('article', { name: new RegExp(`: ${escapeRegExp(body)}$`) });

/** Opens a chat from the Chats tab, which lists it once it has a message. */
export async function openConversation(page: Page, itemKey: string): Promise<void> {
  await getChatsTab(page).click();
  await getConversation(page, itemKey).click();
  await getComposer(page).waitFor();
}

export async function sendFromComposer(page: Page, body: string): Promise<void> {
  await getComposer(page).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function chooseMessageAction(page: Page, body: string, action: string): Promise<void> {
  await getBubble(page, body).getByText(body).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}
