import { expect } from '@playwright/test';
import { submitSignIn } from '../../e2e/support/accountScreens';
import { getChatsTab } from '../../e2e/support/chatPage';
import { waitForStoredText } from '../../e2e/support/deviceStorage';
import { getCard } from '../../e2e/support/inbox';
import { launchToFirstFrame } from '../../e2e/support/launchToFirstFrame';
import { getLoadingIndicator } from '../support/actions';
import { stallListeners } from '../support/faults';
import type { Scenario } from '../support/fixtures';

export const visitFirstFrame: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const device = await openDevice(sampleAdmin);
  const { page } = device;
  await waitForStoredText(page, 'Found it.');
  const finishLoading = await launchToFirstFrame(device);
  await recordScene('First frame', getCard(page, 'OPS-7'));
  await finishLoading();
  await expect(getChatsTab(page)).toHaveAccessibleName(/unread/);
  await recordScene('Inbox after the first frame', getCard(page, 'OPS-7'));
};

/** The device has a network, and the server does not answer. */
export const visitStalledLaunch: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const { page, allowFailedRequests } = await openDevice(null);
  allowFailedRequests();
  await stallListeners(page, /addTarget/);
  await submitSignIn(page, sampleAdmin);
  await recordScene('Launch loading', getLoadingIndicator(page), { isLoading: true });
  await recordScene('Launch timeout', page.getByText(/^The server is not answering/));
};
