import { expect, type Page } from '@playwright/test';

const ITEM_KEY = /[A-Z]{2,6}-\d+/;
const SWIPE_DISTANCE = 200;

/** The card of `itemKey`, or every mounted card. A card's name starts with its type and key. */
export function getCard(page: Page, itemKey = ITEM_KEY.source) {
  return page.getByRole('button', { name: new RegExp(`^(Task|Bug|Request) ${itemKey} `) });
}

/** The text of the cards' keys and group headers, from top to bottom. */
async function listInboxRows(page: Page): Promise<string[]> {
  // The list recycles its cells, so their order in the document is not their order on screen.
  const texts = await getCard(page)
    .or(page.getByRole('button', { name: /^[^·]+ · [\d,]+$/ }))
    .evaluateAll(elements =>
      elements
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map(element => (element as HTMLElement).innerText),
    );
  const rows = texts.map(text => text.match(ITEM_KEY)?.[0] ?? text.replace(/\n.*/s, ''));
  // The sticky header repeats the header below it.
  return [...new Set(rows)];
}

export async function expectInboxRows(page: Page, expectedRows: string[]) {
  await expect.poll(() => listInboxRows(page)).toEqual(expectedRows);
}

/** A swipe to the right pins or unpins. A swipe to the left shows Log time, Route and Reject. */
export async function swipeCard(page: Page, itemKey: string, direction: 'left' | 'right') {
  const card = getCard(page, itemKey);
  await card.hover();
  const box = (await card.boundingBox())!;
  const offset = ((direction === 'right' ? 1 : -1) * SWIPE_DISTANCE) / 2;
  const centerX = box.x + box.width / 2;
  const centerY = box.y + box.height / 2;
  await page.mouse.move(centerX - offset, centerY);
  await page.mouse.down();
  await page.mouse.move(centerX + offset, centerY, { steps: 5 });
  await page.mouse.up();
}

/** Holds the card until its menu opens, and returns the menu. */
export async function openCardMenu(page: Page, itemKey: string) {
  const menu = page.getByRole('dialog', { name: 'Item actions' });
  await getCard(page, itemKey).hover();
  await page.mouse.down();
  await expect(menu).toBeVisible();
  await page.mouse.up();
  return menu;
}

export async function groupInbox(page: Page, grouping: string) {
  await page.getByRole('radio', { name: grouping }).click();
}

export async function openFilterSheet(page: Page) {
  await page.getByRole('button', { name: 'Filter and sort' }).click();
  return page.getByRole('dialog', { name: 'Filter and sort' });
}
