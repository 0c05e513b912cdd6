import { sendMessage } from '../../dev/client/documents';
import {
  chooseMessageAction,
  getBubble,
  getChatsTab,
  getComposer,
  getConversation,
  openConversation,
  sendFromComposer,
} from './support/chatPage';
import { waitForStoredText } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

const QUESTION = 'Can the line restart by 14:00?';

async function createChat(team) {
  const item = await team.createItem();
  await sendMessage(team.admin, item, QUESTION);
  return item;
}

async function sendNumberedMessages(author, item, messageCount) {
  for (let number = 1; number <= messageCount; number++) {
    await sendMessage(author, item, `Message ${number}`);
  }
}

/** Scrolls up by half a screen at a time until the whole of `bubble` is in view. */
async function scrollUpTo(page, bubble) {
  await expect(async () => {
    await page.getByRole('log').evaluate(list => (list.scrollTop -= list.clientHeight / 2));
    await expect(bubble).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('acceptance 8: a message sent offline is delivered once and seen live', async ({
  team,
  openDevice,
}) => {
  await createChat(team);
  const sender = await openDevice(team.member);
  const receiver = await openDevice(team.admin);
  await openConversation(sender.page, 'OPS-1');
  await openConversation(receiver.page, 'OPS-1');
  await expect(receiver.page.getByText('Seen by Leo')).toBeVisible();
  await getComposer(sender.page).fill('Yes');
  await expect(receiver.page.getByText('Leo is typing…')).toBeVisible();

  await sender.setOffline(true);
  await sendFromComposer(sender.page, 'Yes, 14:00 works.');
  await expect(getBubble(sender.page, 'Yes, 14:00 works.')).toBeVisible();
  await expect(sender.page.getByRole('img', { name: 'Sending' })).toBeVisible();
  await sender.setOffline(false);

  await expect(sender.page.getByRole('img', { name: /^Sent at/ })).toBeVisible();
  await expect(sender.page.getByText('Seen by Maya')).toBeVisible();
  await expect(getBubble(receiver.page, 'Yes, 14:00 works.')).toHaveCount(1);
  await expect(getBubble(sender.page, 'Yes, 14:00 works.')).toHaveCount(1);
});

test('@fre mentions Frédéric, whose unread count clears on all his devices', async ({
  team,
  openDevice,
}) => {
  await createChat(team);
  const frederic = await team.addUser('Frédéric Roux');
  const { page } = await openDevice(team.member);
  await openConversation(page, 'OPS-1');
  await getComposer(page).pressSequentially('Ask @fre');
  await page.getByRole('menuitem', { name: /Frédéric Roux/ }).click();
  await page.keyboard.type('today');
  await page.getByRole('button', { name: 'Send' }).click();

  const phone = await openDevice(frederic);
  const tablet = await openDevice(frederic);
  await getChatsTab(tablet.page).click();
  await tablet.page.getByRole('radio', { name: 'Mentions' }).click();
  await expect(tablet.page.getByRole('img', { name: '2 unread, mentions you' })).toBeVisible();
  await expect(getChatsTab(tablet.page)).toHaveAccessibleName('Chats, 1 unread');

  await openConversation(phone.page, 'OPS-1');
  await expect(getBubble(phone.page, 'Ask @Frédéric Roux today')).toBeVisible();
  await expect(tablet.page.getByText('No unread mentions')).toBeVisible();
  await expect(getChatsTab(tablet.page)).toHaveAccessibleName('Chats');
});

test('a half-typed reply survives another app and a restart', async ({ team, openDevice }) => {
  await createChat(team);
  const device = await openDevice(team.member);
  const { page } = device;
  await openConversation(page, 'OPS-1');
  await chooseMessageAction(page, QUESTION, 'Reply');
  await expect(getComposer(page)).toBeFocused();
  await page.keyboard.type('The 22nd is best for');

  await device.setForeground(false);
  await waitForStoredText(page, 'The 22nd is best for');
  await device.launch();

  await getChatsTab(page).click();
  await page.getByRole('button', { name: 'Draft: The 22nd is best for' }).click();
  await expect(getComposer(page)).toHaveValue('The 22nd is best for');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(
    page.getByRole('button', { name: `In reply to Maya Okafor: ${QUESTION}` }),
  ).toBeVisible();
});

test('a message is copied, edited and deleted, and the other device follows', async ({
  team,
  openDevice,
}) => {
  await createChat(team);
  const { page } = await openDevice(team.admin);
  const reader = await openDevice(team.member);
  await openConversation(page, 'OPS-1');
  await openConversation(reader.page, 'OPS-1');

  await chooseMessageAction(page, QUESTION, 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(QUESTION);

  await chooseMessageAction(page, QUESTION, 'Edit');
  await expect(getComposer(page)).toHaveValue(QUESTION);
  await getComposer(page).fill('Restart by 15:00?');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getBubble(reader.page, 'Restart by 15:00?')).toContainText('Edited');

  await chooseMessageAction(page, 'Restart by 15:00?', 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete this message?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(getBubble(reader.page, 'Message deleted')).toBeVisible();
});

test('a thread opens at its divider, and moves nothing while the reader is scrolled up', async ({
  team,
  openDevice,
}) => {
  const item = await team.createItem();
  await sendNumberedMessages(team.admin, item, 40);
  const { page } = await openDevice(team.member);
  await openConversation(page, 'OPS-1');
  const divider = page.getByRole('heading', { name: /new messages/ });
  const jumpButton = page.getByRole('button', { name: /^\d+ new messages$/ });
  await expect(divider).toHaveText('40 new messages');
  await expect(divider).toBeInViewport();
  // Only the messages on screen have been read.
  await expect(jumpButton).toHaveAccessibleName(/^2\d new messages$/);

  const boxBefore = await getBubble(page, 'Message 2').boundingBox();
  await sendMessage(team.admin, item, 'While scrolled up');
  await expect(divider).toHaveText('41 new messages');
  expect(await getBubble(page, 'Message 2').boundingBox()).toEqual(boxBefore);

  await jumpButton.click();
  await sendMessage(team.admin, item, 'While at the end');
  await expect(getBubble(page, 'While at the end')).toBeInViewport({ ratio: 1 });

  // A keyboard shortens the thread in the same way.
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(getBubble(page, 'While at the end')).toBeInViewport({ ratio: 1 });
});

test('messages that arrive in the background are shown from the first on return', async ({
  team,
  openDevice,
}) => {
  const item = await createChat(team);
  const device = await openDevice(team.member);
  const { page } = device;
  await openConversation(page, 'OPS-1');
  await sendFromComposer(page, 'Back soon.');
  await expect(page.getByRole('img', { name: /^Sent at/ })).toBeVisible();

  await device.setForeground(false);
  await sendNumberedMessages(team.admin, item, 25);
  await expect(getBubble(page, 'Message 25')).toBeAttached();
  await device.setForeground(true);

  await expect(page.getByRole('heading', { name: '25 new messages' })).toBeInViewport();
});

test('a long thread pages without a jump, and offers a jump to a distant divider', async ({
  team,
  openDevice,
}) => {
  await sendNumberedMessages(team.admin, await team.createItem(), 110);
  const device = await openDevice(team.member);
  const { page } = device;
  await openConversation(page, 'OPS-1');
  await expect(getBubble(page, 'Message 110')).toBeInViewport();

  // Offline, the list reaches the start of the first page before the second can load.
  await device.setOffline(true);
  await scrollUpTo(page, page.getByText('Earlier messages need a connection.'));
  const getDistanceFromTop = async () =>
    (await getBubble(page, 'Message 63').boundingBox()).y -
    (await page.getByRole('log').boundingBox()).y;
  const distanceBefore = await getDistanceFromTop();
  await device.setOffline(false);
  await expect(getBubble(page, 'Message 61')).toBeAttached();
  await expect.poll(getDistanceFromTop).toBeCloseTo(distanceBefore, -1);

  await page.getByRole('button', { name: 'Jump to the first of 50+ new messages' }).click();
  await expect(page.getByRole('heading', { name: '50+ new messages' })).toBeInViewport();
  await expect(getBubble(page, 'Message 1')).toBeInViewport();
});

test('any script and the longest message are accepted and fit a 320 px screen', async ({
  team,
  openDevice,
}) => {
  await createChat(team);
  const { page } = await openDevice(team.member, {
    contextOptions: { viewport: { width: 320, height: 640 } },
  });
  await openConversation(page, 'OPS-1');
  const bodies = [
    '😀'.repeat(500),
    'W'.repeat(1000),
    'هل يمكن إعادة تشغيل الخط قبل الساعة 14:00؟',
    '备件在上海仓库的第二个货架上，请明天早上确认一下。',
    'TypeError: sensor is null\n    at calibrate (/srv/plant/line3/sensors/pressure.js:41:17)',
  ];

  for (const body of bodies) {
    await sendFromComposer(page, body);
    const bubble = page.getByRole('article').filter({ hasText: body });
    await expect(bubble).toBeInViewport();
    await expect(page.getByText(/^(Sending|Not sent)/)).toHaveCount(0);
    const { x, width } = await bubble.getByText(body).boundingBox();
    expect(x).toBeGreaterThan(0);
    expect(x + width).toBeLessThan(320);
    expect(await bubble.innerText()).toBe(body);
  }
});

test('Chats keeps a handed-on item, and searches and mutes', async ({ team, openDevice }) => {
  const item = await createChat(team);
  await team.member.callOperation('routeItem', {
    itemId: item.id,
    version: item.version,
    toUserId: team.admin.id,
  });
  await sendMessage(team.admin, await team.createItem({ title: 'Café roof' }), 'Booked.');
  const { page } = await openDevice(team.member);
  await getChatsTab(page).click();

  await getConversation(page, 'OPS-1').hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
  await page.getByRole('button', { name: 'Mute', exact: true }).click();
  await expect(getConversation(page, 'OPS-1').getByRole('img', { name: 'Muted' })).toBeVisible();

  await page.getByRole('button', { name: 'Search chats' }).click();
  await page.getByRole('searchbox').fill('cafe');
  await expect(getConversation(page, 'OPS-1')).toBeHidden();
  await expect(getConversation(page, 'OPS-2')).toContainText('Maya: Booked.');
});

test('an item key in a message opens that item', async ({ team, openDevice }) => {
  const item = await team.createItem();
  await team.createItem({ title: 'Order the spare sensor' });
  await sendMessage(team.admin, item, 'Blocked by ops-2.');
  const { page } = await openDevice(team.member);
  await openConversation(page, 'OPS-1');

  await page.getByRole('link', { name: 'ops-2' }).click();
  await expect(page.getByRole('heading', { name: 'Order the spare sensor' })).toBeVisible();
});
