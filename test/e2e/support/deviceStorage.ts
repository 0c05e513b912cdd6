import { expect, type Page } from '@playwright/test';
import { uniq } from 'es-toolkit';

async function readStorageJson(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** The names of the tables that the device stores for `userId`. */
export async function listStoredTables(page: Page, userId: string): Promise<string[]> {
  const storageJson = await readStorageJson(page);
  return uniq(storageJson.match(new RegExp(`(?<=users/${userId}/)\\w+`, 'g')) ?? []);
}

/** Waits until device storage holds each of `texts`. The cache is saved a moment after it changes. */
export async function waitForStoredText(page: Page, ...texts: string[]) {
  const findMissingTexts = async () => {
    const storageJson = await readStorageJson(page);
    return texts.filter(text => !storageJson.includes(text));
  };
  await expect.poll(findMissingTexts).toEqual([]);
}
