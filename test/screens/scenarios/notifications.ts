import { expect } from '@playwright/test';
import { getButton } from '../../e2e/support/accountScreens';
import { getNotificationCard } from '../../e2e/support/notifications';
import { getDialog, openContextMenu, pressButton, selectTab } from '../support/actions';
import type { Scenario } from '../support/fixtures';

export const visitNotifications: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const { page } = await openDevice(sampleAdmin, { permission: 'undetermined' });
  await selectTab(page, 'Notifications');
  await recordScene('Permission request', getButton(page, 'Allow notifications'));
  await pressButton(page, 'Allow notifications');
  await expect(getButton(page, 'Allow notifications')).toBeHidden();
  await recordScene('Notifications', getNotificationCard(page, 'OPS-8'));
  await openContextMenu(getNotificationCard(page, 'OPS-8'));
  await recordScene('Notification menu', getDialog(page));
};
