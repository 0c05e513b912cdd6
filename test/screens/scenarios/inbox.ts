import { expect } from '@playwright/test';
import { getButton } from '../../e2e/support/accountScreens';
import {
  getCard,
  groupInbox,
  openCardMenu,
  openFilterSheet,
  swipeCard,
} from '../../e2e/support/inbox';
import { openItem } from '../../e2e/support/item';
import { goBack } from '../../e2e/support/projects';
import { closeDialog, getDialog, getHeading, pressButton, selectTab } from '../support/actions';
import type { Scenario } from '../support/fixtures';

export const visitInbox: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const { page } = await openDevice(sampleAdmin);
  const dialog = getDialog(page);
  await recordScene('Inbox', getCard(page, 'OPS-7'));
  await groupInbox(page, 'Project');
  await recordScene('Grouped by project', page.getByRole('button', { name: /^Customer Portal/ }));
  await swipeCard(page, 'OPS-7', 'left');
  await recordScene('Swipe actions', getButton(page, 'Log time'));
  await recordScene('Item menu', await openCardMenu(page, 'WEB-7'));
  await closeDialog(page);

  await recordScene('Filter sheet', await openFilterSheet(page));
  await dialog.getByRole('checkbox', { name: 'High' }).click();
  await closeDialog(page);
  await recordScene('Filtered', page.getByRole('group', { name: 'Active filters' }));
  await openFilterSheet(page);
  await dialog.getByRole('checkbox', { name: 'Year-end Close' }).click();
  await dialog.getByRole('checkbox', { name: 'Choose dates' }).click();
  const lastDayField = dialog.getByRole('button', { name: 'Due until' });
  await expect(lastDayField).toBeInViewport({ ratio: 1 });
  await recordScene('Filter by dates', lastDayField);
  await closeDialog(page);
  await recordScene('No filter match', getHeading(page, 'No items match your filters'));

  await selectTab(page, 'Shared with me');
  await recordScene('Shared with me', getCard(page, 'FIN-4'));
  await selectTab(page, 'Pinned');
  await recordScene('Pinned', getCard(page, 'OPS-7'));

  await openItem(page, 'OPS-7');
  await goBack(page);
  await pressButton(page, 'Search');
  await recordScene('Recent items', page.getByText('Recently opened'));
  await page.getByRole('searchbox').fill('web order');
  await recordScene('Search results', page.getByText(/^\d+ results$/));
  await page.getByRole('searchbox').fill('zeppelin');
  await recordScene('No search match', getHeading(page, /^No items match/));
};
