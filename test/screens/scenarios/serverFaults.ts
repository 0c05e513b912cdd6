import { getButton } from '../../e2e/support/accountScreens';
import { goBack, openProject } from '../../e2e/support/projects';
import { logTime, openItemSheet } from '../../e2e/support/sheets';
import { closeDialog, getLoadingIndicator, pressButton, selectTab } from '../support/actions';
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
