import type { Locator } from '@playwright/test';
import { sendMessage } from '../../dev/client/documents';
import { getButton } from './support/accountScreens';
import {
  chooseMessageAction,
  getBubble,
  getComposer,
  openConversation,
  sendFromComposer,
} from './support/chatPage';
import { expect, test } from './support/fixtures';
import { getCard } from './support/inbox';
import { openItemSheet } from './support/sheets';

/**
 * Presses `control`, and then whatever the app renders in its position. No timer runs between the
 * two presses, so the result is independent of the machine's load.
 */
async function doubleTap(control: Locator) {
  await control.hover();
  await control.evaluate(async element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const pressCenter = () =>
      document
        .elementFromPoint(x + width / 2, y + height / 2)
        ?.dispatchEvent(new MouseEvent('click', { bubbles: true }));
    pressCenter();
    // React renders the result of a click in a microtask.
    await Promise.resolve();
    pressCenter();
  });
}

test('a double tap on Keep editing does not submit the sheet', async ({ team, openDevice }) => {
  await team.createItem();
  const { page } = await openDevice(team.member);
  const sheet = await openItemSheet(page, 'OPS-1', 'Reject');
  await sheet.getByLabel('Reason').fill('Missing');
  await getButton(page, 'Close').click();

  await doubleTap(getButton(page, 'Keep editing'));

  await sheet.getByLabel('Reason').fill('Missing spec');
  await getButton(page, 'Reject to Maya').click();
  await expect(sheet).toBeHidden();
  await expect(page.getByText('Missing spec', { exact: true })).toBeVisible();
});

test('a double tap on Save does not send the draft behind an edit', async ({
  team,
  openDevice,
}) => {
  await sendMessage(team.member, await team.createItem(), 'Helo');
  const { page } = await openDevice(team.member);
  await openConversation(page, 'OPS-1');
  await getComposer(page).fill('Half typed');
  await chooseMessageAction(page, 'Helo', 'Edit');
  await expect(getComposer(page)).toHaveValue('Helo');
  await getComposer(page).fill('Hello');

  await doubleTap(getButton(page, 'Save'));

  await expect(getBubble(page, 'Hello')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('Half typed');
});

test('a double tap on Dismiss dismisses one share', async ({ team, openDevice }) => {
  for (const { id } of [await team.createItem(), await team.createItem()]) {
    await team.admin.callOperation('shareItem', { itemId: id, toUserIds: [team.member.id] });
  }
  const { page } = await openDevice(team.member);
  await page.getByRole('tab', { name: 'Shared with me' }).click();
  await expect(getButton(page, 'Dismiss OPS-1 from Maya Okafor')).toBeVisible();

  await doubleTap(getButton(page, 'Dismiss OPS-2 from Maya Okafor'));

  await expect(getCard(page, 'OPS-2')).toBeHidden();
  await expect(getCard(page, 'OPS-1')).toBeVisible();
});

test('a tap on Send leaves the focus in the composer', async ({ team, openDevice }) => {
  await sendMessage(team.admin, await team.createItem(), 'Ready?');
  const { page } = await openDevice(team.member);
  await openConversation(page, 'OPS-1');

  await sendFromComposer(page, 'Yes');

  await expect(getComposer(page)).toBeFocused();
});
