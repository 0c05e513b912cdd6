import type { Page } from '@playwright/test';

/** The in-app alert whose text contains `text`. */
export function getBanner(page: Page, text: string) {
  return page.getByRole('status').filter({ hasText: text });
}

export function getBannerOpenButton(page: Page) {
  return page.getByRole('button', { name: 'Open', exact: true });
}

/** Named "Notifications, 3 unread", or "Notifications" when nothing is unread. */
export function getNotificationsTab(page: Page) {
  return page.getByRole('tab', { name: /^Notifications/ });
}

/** The list's card for `itemKey`. Its name starts with "Unread" until it is read. */
export function getNotificationCard(page: Page, itemKey: string) {
  return page.getByRole('button', { name: new RegExp(`, ${itemKey} `) });
}
