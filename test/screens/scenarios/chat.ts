import { expect } from '@playwright/test';
import { sendMessage } from '../../../dev/client/documents';
import { buildItemLink } from '../../../domain/itemLinks';
import { confirmDialog, getButton } from '../../e2e/support/accountScreens';
import {
  chooseMessageAction,
  getBubble,
  getComposer,
  getConversation,
  openConversation,
} from '../../e2e/support/chatPage';
import { goBack } from '../../e2e/support/projects';
import {
  closeDialog,
  getDialog,
  getHeading,
  openContextMenu,
  pressButton,
  selectTab,
} from '../support/actions';
import type { Scenario } from '../support/fixtures';

const OWN_MESSAGE = 'Found it. I will start once the line is down.';
const LAST_MESSAGE = 'Calibration takes about 40 minutes.';

export const visitChat: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const { page, openLink } = await openDevice(sampleAdmin);
  await selectTab(page, 'Chats');
  await recordScene('Chats', getConversation(page, 'OPS-7'));
  await openContextMenu(getConversation(page, 'OPS-7'));
  await recordScene('Chat menu', getDialog(page));
  await closeDialog(page);
  await pressButton(page, 'Search chats');
  await page.getByRole('searchbox').fill('zeppelin');
  await recordScene('No chat match', getHeading(page, 'No chats match'));
  await pressButton(page, 'Show all chats');

  await openConversation(page, 'OPS-7');
  await recordScene('Thread', getBubble(page, LAST_MESSAGE));
  await chooseMessageAction(page, LAST_MESSAGE, 'Reply');
  await expect(getButton(page, 'Cancel reply')).toBeVisible();
  await getComposer(page).pressSequentially('Yes. @Le');
  await recordScene('Reply with a mention', page.getByRole('menu', { name: 'People to mention' }));
  await getComposer(page).clear();

  await getBubble(page, OWN_MESSAGE).click();
  await recordScene('Message menu', getDialog(page));
  await pressButton(getDialog(page), 'Delete');
  await recordScene('Delete message', getDialog(page, 'Delete this message?'));
  await closeDialog(page);
  await chooseMessageAction(page, OWN_MESSAGE, 'Edit');
  await recordScene('Edit message', getButton(page, 'Cancel editing'));

  await openLink(buildItemLink('OPS-3', 'chat'));
  await recordScene('Empty thread', getHeading(page, 'No messages yet'));
};

export const visitMessageVariants: Scenario = async ({ team, openDevice, recordScene }) => {
  const item = await team.createItem();
  await sendMessage(team.member, item, 'Wrong chat, sorry.');
  await sendMessage(team.member, item, 'It expires on Thursday.');
  const { page } = await openDevice(team.member);
  await openConversation(page, item.key);
  await chooseMessageAction(page, 'Wrong chat, sorry.', 'Delete');
  await confirmDialog(page, 'Delete this message?', 'Delete');
  await chooseMessageAction(page, 'It expires on Thursday.', 'Edit');
  await page.getByRole('textbox').fill('It expires on Friday.');
  await pressButton(page, /^Save/);
  const adminDevice = await openDevice(team.admin);
  await openConversation(adminDevice.page, item.key);
  await recordScene('Deleted, edited and seen', page.getByText(/^Seen by/));

  await getComposer(page).fill('The new one is');
  await goBack(page);
  await openContextMenu(getConversation(page, item.key));
  await pressButton(getDialog(page), 'Mute');
  await expect(getDialog(page)).toBeHidden();
  await recordScene('Muted chat with a draft', getConversation(page, item.key));
};
