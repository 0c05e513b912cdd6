import type { Locator, Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 3;

/** Resolves once the document has not changed for several consecutive frames. */
export async function waitForStableDocument(page: Page): Promise<void> {
  await page.evaluate(async requiredFrameCount => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (frameCount++ < requiredFrameCount) {
      // react-native-web reports a layout in a timer that follows the frame.
      await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

export async function revealElement(element: Locator): Promise<void> {
  await element.evaluate(node => node.scrollIntoView({ block: 'nearest' }));
  await waitForStableDocument(element.page());
}

export function getColorScheme(page: Page) {
  return page.evaluate(() =>
    matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
  );
}

export async function toggleColorScheme(page: Page): Promise<void> {
  const isDark = (await getColorScheme(page)) === 'dark';
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await waitForStableDocument(page);
}
