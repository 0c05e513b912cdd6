import { expect } from '@playwright/test';
import { buildItemLink } from '../../../domain/itemLinks';
import { openMoreRow, submitSignIn } from '../../e2e/support/accountScreens';
import { goBack } from '../../e2e/support/projects';
import { getHeading, getLoadingIndicator, selectTab } from '../support/actions';
import { disableLongTimers, stallListeners } from '../support/faults';
import type { Scenario } from '../support/fixtures';

const TABS = ['Inbox', 'Chats', 'Notifications', 'Dashboards'];
const MORE_ROWS = ['My week', 'Projects'];

/** The device has the user's profile and no other data. */
export const visitFirstSync: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const { page, openLink, setOffline } = await openDevice(null);

  async function recordScreens(state: 'loading' | 'offline') {
    const options = { isLoading: state === 'loading' };
    const subject = options.isLoading ? getLoadingIndicator(page) : page.getByText(/^Offline/);
    for (const tab of TABS) {
      await selectTab(page, tab);
      await recordScene(`${tab} ${state}`, subject, options);
    }
    for (const row of MORE_ROWS) {
      await openMoreRow(page, row);
      await recordScene(`${row} ${state}`, subject, options);
      await goBack(page);
    }
    await openMoreRow(page, 'Members');
    await selectTab(page, 'Invitations');
    await recordScene(`Invitations ${state}`, subject, options);
    await goBack(page);
    await openLink(buildItemLink('OPS-7'));
    await expect(getHeading(page, 'OPS-7')).toBeVisible();
    await recordScene(`Item ${state}`, subject, options);
    await goBack(page);
  }

  await disableLongTimers(page);
  await stallListeners(page, /structuredQuery/);
  await submitSignIn(page, sampleAdmin);
  await recordScreens('loading');
  await setOffline(true);
  await recordScreens('offline');
};

/** The device is signed in and does not have the user's profile. */
export const visitLaunch: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const { page, setOffline } = await openDevice(null);
  await stallListeners(page, /addTarget/);
  await submitSignIn(page, sampleAdmin);
  await expect(getHeading(page, 'Intray')).toBeHidden();
  await setOffline(true);
  await recordScene('Launch offline', getHeading(page, 'Your account could not be loaded'));
};
