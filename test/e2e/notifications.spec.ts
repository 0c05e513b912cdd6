import { range } from 'es-toolkit';
import { sendMessage } from '../../dev/client/documents';
import { collections } from '../../functions/src/core/collections';
import { storeDocuments } from '../functions/support/documents';
import { createNotification } from '../support/factories';
import { waitForStoredText } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import { getCard } from './support/inbox';
import {
  getBanner,
  getBannerOpenButton,
  getNotificationCard,
  getNotificationsTab,
} from './support/notifications';

const getItemHeading = (page, item) => page.getByRole('heading', { name: item.title });

test('an assignment raises a banner, and opening it clears the notification everywhere', async ({
  team,
  openDevice,
}) => {
  const { page } = await openDevice(team.member, { push: false });
  const tablet = await openDevice(team.member, { push: false });
  await tablet.setForeground(false);

  const item = await team.createItem({ title: 'Fix <b>R&D</b> login' });
  await expect(getBanner(page, 'Maya assigned you an item')).toContainText(`OPS-1 ${item.title}`);
  await expect.poll(tablet.tray.getAlerts).toMatchObject([{ body: `OPS-1 ${item.title}` }]);
  await getBannerOpenButton(page).click();

  await expect(getItemHeading(page, item)).toBeVisible();
  await expect.poll(tablet.tray.getAlerts).toEqual([]);
  await expect.poll(tablet.tray.getBadgeCount).toBe(0);
});

test('a mention is pushed once, and a tap from the background opens the chat', async ({
  team,
  openDevice,
}) => {
  const item = await team.createItem();
  const device = await openDevice(team.member);
  await device.setForeground(false);

  await sendMessage(team.admin, item, '@Leo Costa any news?', { mentions: [team.member.id] });
  await expect(device.page.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
  await expect.poll(device.getPushes).toMatchObject([{ title: 'Maya mentioned you' }]);
  const [alert] = await device.tray.getAlerts();
  await device.tray.pressAlert(alert.id);
  await device.setForeground(true);

  await expect(device.page.getByRole('tab', { name: /^Chat\b/, selected: true })).toBeVisible();
});

test('a tap at cold start opens an uncached item once the network returns', async ({
  team,
  openDevice,
}) => {
  const item = await team.createItem({ assigneeId: team.admin.id });
  const device = await openDevice(team.member);
  await waitForStoredText(device.page, 'Operations');

  await device.setOffline(true);
  await device.launch({ launchPayload: { screen: 'Item', itemId: item.id } });
  await expect(device.page.getByRole('button', { name: 'Back' })).toBeVisible();
  await device.setOffline(false);

  await expect(getItemHeading(device.page, item)).toBeVisible();
});

test('a malformed payload or link opens nothing, and a valid link opens its item', async ({
  team,
  openDevice,
}) => {
  const item = await team.createItem();
  const { page, tray, openLink } = await openDevice(team.member);

  await tray.pressPayload(null);
  await tray.pressPayload({ screen: 'Item', itemId: 'a/b' });
  await openLink('intray://item/');
  await openLink('intray://item/ops-1');
  await expect(getItemHeading(page, item)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getCard(page, 'OPS-1')).toBeVisible();
});

test('a link that launches the app opens its item after signing in', async ({
  team,
  openDevice,
}) => {
  await team.createItem({ assigneeId: team.admin.id });
  const { page, signIn } = await openDevice(null, { launchUrl: 'intray://item/OPS-1?tab=chat' });

  await signIn(team.member);

  await expect(page.getByRole('tab', { name: /^Chat\b/, selected: true })).toBeVisible();
});

test('a return gives one summary, which opens the list', async ({ team, openDevice }) => {
  const { page, setOffline } = await openDevice(team.member);
  await page.getByRole('button', { name: 'Search' }).click();
  await setOffline(true);
  await team.createItem();
  const { id: itemId } = await team.createItem({ assigneeId: team.admin.id });
  await team.admin.callOperation('shareItem', { itemId, toUserIds: [team.member.id] });

  await setOffline(false);
  await expect(getBanner(page, '2 new notifications')).toContainText('1 assignment · 1 share');
  await getBannerOpenButton(page).click();
  await page.getByRole('radio', { name: 'Shared' }).click();

  await expect(getNotificationCard(page, 'OPS-2')).toContainText('Maya shared an item');
  await expect(getNotificationCard(page, 'OPS-1')).toBeHidden();
});

test('a notification that is marked read offline stays read after a restart and a sync', async ({
  team,
  openDevice,
}) => {
  await team.createItem();
  const { page, setOffline, launch } = await openDevice(team.member);
  await getNotificationsTab(page).click();
  await setOffline(true);

  await getNotificationCard(page, 'OPS-1').dragTo(getNotificationCard(page, 'OPS-1'), {
    sourcePosition: { x: 20, y: 20 },
    targetPosition: { x: 220, y: 20 },
    steps: 5,
  });
  await waitForStoredText(page, 'notificationRead', 'actorName');
  await launch();
  await getNotificationsTab(page).click();
  await expect(getNotificationCard(page, 'OPS-1')).toHaveAccessibleName(/^Maya/);
  await team.createItem();
  await setOffline(false);

  await expect(getNotificationCard(page, 'OPS-2')).toHaveAccessibleName(/^Unread/);
  await expect(getNotificationsTab(page)).toHaveAccessibleName('Notifications, 1 unread');
});

test('all of 250 notifications are reachable, and the badge counts unloaded pages', async ({
  team,
  openDevice,
}) => {
  const notifications = range(1, 251).map(number =>
    createNotification({
      id: `${team.member.id}-${number}`,
      userId: team.member.id,
      projectId: team.project.id,
      itemKey: `OPS-${number}`,
      read: number % 10 !== 0,
      at: Date.now() - number * 3_600_000,
    }),
  );
  await storeDocuments(collections.notifications, notifications);
  const { page } = await openDevice(team.member);
  await expect(getNotificationsTab(page)).toHaveAccessibleName('Notifications, 25 unread');

  await getNotificationsTab(page).click();
  await getNotificationCard(page, 'OPS-1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await getNotificationCard(page, 'OPS-249').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  await page.getByRole('button', { name: 'Mark all as read' }).click();

  await expect(getNotificationsTab(page)).toHaveAccessibleName('Notifications');
});

test('after a denied permission, banners go on and Settings warns until it is granted', async ({
  team,
  openDevice,
}) => {
  const device = await openDevice(team.member, {
    permission: 'undetermined',
    permissionResponse: 'denied',
  });
  const { page } = device;
  const settingsButton = page.getByRole('button', { name: 'Open system settings' });

  await getNotificationsTab(page).click();
  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await expect(settingsButton).toBeVisible();
  await team.createItem();
  await expect(getBanner(page, 'Maya assigned you an item')).toBeVisible();

  await device.setForeground(false);
  await device.tray.setPermission('granted');
  await device.setForeground(true);
  await expect(settingsButton).toBeHidden();
});
