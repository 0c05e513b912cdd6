import type { Page } from '@playwright/test';
import { uniq } from 'es-toolkit';

/** The names of the tables that the device stores for `userId`. */
export async function listStoredTables(page: Page, userId: string): Promise<string[]> {
  const storageJson = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  return uniq(storageJson.match(new RegExp(`(?<=users/${userId}/)\\w+`, 'g')) ?? []);
}
