import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { sendMessage } from '../../../dev/client/documents';
import { LIMITS } from '../../../domain/limits';
import { PAGE_SIZE } from '../../../domain/page';
import { getButton, openMoreRow } from '../../e2e/support/accountScreens';
import {
  getBubble,
  getComposer,
  openConversation,
  sendFromComposer,
} from '../../e2e/support/chatPage';
import { openItem } from '../../e2e/support/item';
import { getBanner } from '../../e2e/support/notifications';
import { goBack } from '../../e2e/support/projects';
import {
  closeDialog,
  getDialog,
  getHeading,
  getLoadingIndicator,
  pressButton,
  selectTab,
} from '../support/actions';
import { disableLongTimers, failQueries, stallListeners } from '../support/faults';
import type { Scenario } from '../support/fixtures';

/** The item is cached, and its activity, comments and time entries are not. */
export const visitItemVariants: Scenario = async ({ team, openDevice, recordScene }) => {
  await team.createItem();
  const { page, setOffline } = await openDevice(team.member);
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('x'.repeat(LIMITS.searchQueryLength + 1));
  await recordScene('Search too long', getHeading(page, 'Shorten your search'));
  await goBack(page);

  await disableLongTimers(page);
  await stallListeners(page, /structuredQuery/);
  await openItem(page, 'OPS-1');
  await recordScene('Activity loading', getLoadingIndicator(page), { isLoading: true });
  await pressButton(page, 'Reject');
  await expect(getDialog(page)).toBeVisible();
  await setOffline(true);
  await recordScene('Reject sheet offline', getDialog(page).getByText(/^You need a connection/));
  await closeDialog(page);
  await recordScene('Activity offline', page.getByText('Not on this phone yet'));
  await pressButton(page, 'Item options');
  await recordScene('Item options offline', getDialog(page));
  await closeDialog(page);

  await selectTab(page, 'Chat');
  await sendFromComposer(page, 'I will look at it on the train.');
  await goBack(page);
  await openMoreRow(page, 'Settings');
  await pressButton(page, /^Sign out/);
  await recordScene('Sign out with unsent work', page.getByText(/not sent yet$/));
};

export const visitChatVariants: Scenario = async ({ team, openDevice, recordScene }) => {
  const item = await team.createItem();
  for (const serverNumber of range(1, PAGE_SIZE + 6)) {
    await sendMessage(team.admin, item, `Server ${serverNumber} has the new certificate.`);
  }
  const { page, setOffline } = await openDevice(team.member);
  await disableLongTimers(page);
  await openItem(page, 'OPS-1');
  await selectTab(page, 'Chat');
  // A thread with an older page has a spinner above its first message.
  const options = { isLoading: true };
  const jumpButton = page.getByRole('button', { name: /^Jump to the first/ });
  await recordScene('Many unread messages', jumpButton, options);

  await team.createItem({ title: 'Rotate the signing keys' });
  await expect(getBanner(page, 'OPS-2')).toBeVisible();
  await getComposer(page).pressSequentially('Thanks @');
  await recordScene(
    'Banner and mentions',
    page.getByRole('menu', { name: 'People to mention' }),
    options,
  );
  await pressButton(page, 'Dismiss');

  await sendFromComposer(page, 'All done. '.repeat(LIMITS.messageLength / 9));
  await recordScene('Message too long', getButton(page, 'Send'), options);
  await getComposer(page).clear();
  await setOffline(true);
  await expect(jumpButton).toBeHidden();
  await recordScene('Earlier messages offline', page.getByText(/^Earlier messages need/));
};

export const visitChatHistoryError: Scenario = async ({ team, openDevice, recordScene }) => {
  const item = await team.createItem();
  for (const serverNumber of range(1, PAGE_SIZE + 6)) {
    await sendMessage(team.admin, item, `Server ${serverNumber} is patched.`);
  }
  const { page } = await openDevice(team.member);
  await expect(page.getByText('50+').first()).toBeVisible();
  await failQueries(page, 'chatMessages');
  await openConversation(page, item.key);
  await getBubble(page, `Server ${PAGE_SIZE} is patched.`).hover();
  await page.mouse.wheel(0, -5000);
  await recordScene('Earlier messages error', getButton(page, 'Retry earlier messages'));
  await expect(page.getByRole('button', { name: /^Jump to the first/ })).toBeHidden();
};

/** The item is cached, and its messages are not. */
export const visitUncachedChat: Scenario = async ({ team, openDevice, recordScene }) => {
  const item = await team.createItem();
  const { page, setOffline } = await openDevice(team.member);
  await disableLongTimers(page);
  await stallListeners(page, /chatMessages/);
  await sendMessage(team.admin, item, 'Can this wait until next week?');
  await openConversation(page, 'OPS-1');
  await recordScene('Chat loading', page.getByLabel('Loading messages'), { isLoading: true });
  await setOffline(true);
  await recordScene('Chat offline', getHeading(page, 'Not on this phone yet'));
};
