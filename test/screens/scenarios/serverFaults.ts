import { expect } from '@playwright/test';
import { getButton } from '../../e2e/support/accountScreens';
import { getCard } from '../../e2e/support/inbox';
import { goBack, openProject } from '../../e2e/support/projects';
import { logTime, openItemSheet } from '../../e2e/support/sheets';
import {
  closeDialog,
  getHeading,
  getLoadingIndicator,
  pressButton,
  selectTab,
} from '../support/actions';
import { disableLongTimers, failCalls, stallCalls } from '../support/faults';
import type { Scenario } from '../support/fixtures';

export const visitServerFaults: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const { page, allowFailedRequests } = await openDevice(sampleAdmin);
  const retryButton = getButton(page, 'Retry');

  async function recordFailureAndRetry(screenName: string) {
    await recordScene(`${screenName} error`, retryButton);
    await stallCalls(page, 'queries');
    await retryButton.click();
    await recordScene(`${screenName} loading`, getLoadingIndicator(page), { isLoading: true });
    await failCalls(page, 'queries');
  }

  allowFailedRequests();
  await disableLongTimers(page);
  await failCalls(page, 'queries');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('zeppelin');
  await recordFailureAndRetry('Search');
  await goBack(page);
  await selectTab(page, 'Dashboards');
  await recordFailureAndRetry('Dashboards');
  await openProject(page, 'Plant Operations');
  await recordFailureAndRetry('Project');
  await goBack(page);
  await goBack(page);

  await failCalls(page, 'items');
  await selectTab(page, 'Inbox');
  const sheet = await openItemSheet(page, 'OPS-7', 'Route');
  await sheet.getByRole('radio', { name: 'Ravi Shah' }).click();
  await pressButton(sheet, 'Route to Ravi');
  await recordScene('Route error', retryButton);
  await closeDialog(page);
  await selectTab(page, 'Time');
  await logTime(page, '1');
  await pressButton(page, 'Dismiss');
  await recordScene('Time entry not sent', retryButton);
};

/** A screen keeps the data that it has when a later request fails. */
export const visitRefreshFaults: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const { page, allowFailedRequests, setOffline } = await openDevice(sampleAdmin);
  const retryButton = getButton(page, 'Retry');
  await selectTab(page, 'Dashboards');
  await expect(getHeading(page, 'Items by state')).toBeVisible();
  await openProject(page, 'Year-end Close');
  await expect(getCard(page, 'FIN-4')).toBeVisible();
  allowFailedRequests();
  await failCalls(page, 'queries');
  await pressButton(page, 'Refresh');
  await recordScene('Project refresh error', retryButton);
  await goBack(page);
  await goBack(page);
  await selectTab(page, 'Dashboards');
  await recordScene('Dashboards refresh error', retryButton);

  await selectTab(page, 'Inbox');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('pressure');
  await recordScene('Cached results with an error', retryButton);
  await setOffline(true);
  await page.getByRole('searchbox').fill('zeppelin');
  await recordScene('No search match offline', getHeading(page, /^No items match/));
};
