import { sendMessage } from '../../../dev/client/documents';
import { chooseMessageAction } from '../../e2e/support/chatPage';
import { swipeCard } from '../../e2e/support/inbox';
import { chooseItemOption, getChooser, openItem } from '../../e2e/support/item';
import { goBack } from '../../e2e/support/projects';
import { logTime } from '../../e2e/support/sheets';
import { getDialog, pressButton, selectTab } from '../support/actions';
import { disableLongTimers } from '../support/faults';
import type { Scenario } from '../support/fixtures';

const MESSAGE_BODY = 'The old certificate expires on Friday.';

/** The toasts of actions that do not wait for the server. */
export const visitToasts: Scenario = async ({ team, openDevice, recordToast }) => {
  const { admin, member } = team;
  await sendMessage(admin, await team.createItem(), MESSAGE_BODY);
  const sharedItem = await team.createItem({ title: 'Order spare belts', assigneeId: admin.id });
  await admin.callOperation('shareItem', { itemId: sharedItem.id, toUserIds: [member.id] });
  const { page, setOffline } = await openDevice(member);
  await disableLongTimers(page);

  await selectTab(page, 'Notifications');
  await pressButton(page, /^Mark all/);
  await recordToast('Marked as read', page, '2 notifications marked as read');
  await selectTab(page, 'Inbox');
  await selectTab(page, 'Shared with me');
  await pressButton(page, 'Dismiss OPS-2 from Maya Okafor');
  await recordToast('Share dismissed', page, 'Share dismissed');
  await selectTab(page, 'Assigned');
  await swipeCard(page, 'OPS-1', 'right');
  await recordToast('Pinned', page, 'OPS-1 pinned');

  await openItem(page, 'OPS-1');
  await chooseItemOption(page, 'Copy link');
  await recordToast('Link copied', page, 'Link copied');
  await chooseItemOption(page, 'Mute');
  await recordToast('Muted', page, 'Alerts for OPS-1 are off');
  await selectTab(page, 'Chat');
  await chooseMessageAction(page, MESSAGE_BODY, 'Copy');
  await recordToast('Message copied', page, 'Message copied');
  await selectTab(page, 'Time');
  await logTime(page, '1.5', 'Ordered the certificate');
  await recordToast('Time logged', page, 'logged on OPS-1');
  await pressButton(page, /Ordered the certificate/);
  await pressButton(getDialog(page), /^Delete/);
  await recordToast('Time removed', page, 'removed from OPS-1');

  await setOffline(true);
  await logTime(page, '2');
  await recordToast('Time logged offline', page, 'It will be sent when you are back online.');
  await goBack(page);
  await pressButton(page, 'Refresh');
  await recordToast('Refresh offline', page, 'Could not refresh.');
  await openItem(page, 'OPS-1');
  await getChooser(page, 'State').selectOption({ label: 'Done' });
  await recordToast('Done', page, 'OPS-1 moved to Done');
};
