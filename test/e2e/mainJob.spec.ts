import { getButton, submitSignIn } from './support/accountScreens';
import { getBubble, openConversation, sendFromComposer } from './support/chatPage';
import { expect, test } from './support/fixtures';
import { getCard } from './support/inbox';
import { openItem } from './support/item';
import { getBanner, getNotificationsTab } from './support/notifications';

test('a lead assigns an item, the member is notified and finds it, and they chat live', async ({
  team,
  openDevice,
}) => {
  const lead = await team.addUser('Lena Fischer', 'lead');
  await team.createItem();
  const { page: memberPage } = await openDevice(null);
  await submitSignIn(memberPage, team.member);
  await expect(getCard(memberPage, 'OPS-1')).toBeVisible();
  await expect(getNotificationsTab(memberPage)).toHaveAccessibleName('Notifications, 1 unread');
  const { page: leadPage } = await openDevice(null);
  await submitSignIn(leadPage, lead);

  await getButton(leadPage, 'New item').click();
  await leadPage.getByRole('textbox', { name: 'Title' }).fill('Service the forklift');
  await leadPage.getByRole('button', { name: /^Assignee:/ }).click();
  await leadPage.getByRole('radio', { name: 'Leo Costa' }).click();
  await getButton(leadPage, 'Create item').click();

  await expect(getBanner(memberPage, 'Service the forklift')).toContainText('Lena assigned you');
  await openItem(memberPage, 'OPS-2');
  await memberPage.getByRole('tab', { name: 'Chat', exact: true }).click();
  await sendFromComposer(memberPage, 'Is Friday soon enough?');

  await openConversation(leadPage, 'OPS-2');
  await expect(getBubble(leadPage, 'Is Friday soon enough?')).toBeVisible();
  await sendFromComposer(leadPage, 'Friday is fine.');
  await expect(getBubble(memberPage, 'Friday is fine.')).toBeVisible();
});
