import { expect, type Page } from '@playwright/test';

/** Waits until device storage holds each of `texts`. The cache is saved a moment after it changes. */
export async function waitForStoredText(page: Page, ...texts: string[]) {
  const findMissingTexts = async () => {
    const storageJson = JSON.stringify(await page.context().storageState({ indexedDB: true }));
    return texts.filter(text => !storageJson.includes(text));
  };
  await expect.poll(findMissingTexts).toEqual([]);
}
