import { expect } from '@playwright/test';
import { sendMessage } from '../../../dev/client/documents';
import { getButton, openMoreRow } from '../../e2e/support/accountScreens';
import { getBubble, sendFromComposer } from '../../e2e/support/chatPage';
import { getCard, openCardMenu } from '../../e2e/support/inbox';
import { getComments, openItem, postComment } from '../../e2e/support/item';
import { goBack, openProject } from '../../e2e/support/projects';
import { logTime } from '../../e2e/support/sheets';
import { closeDialog, getDialog, getHeading, pressButton, selectTab } from '../support/actions';
import type { Scenario } from '../support/fixtures';

const MESSAGE = 'It expires on Friday, so this cannot wait.';

/** A member works offline, and the server then refuses the queued writes. */
export const visitOffline: Scenario = async ({ team, openDevice, recordScene }) => {
  const item = await team.createItem();
  await sendMessage(team.admin, item, 'Can this wait until next week?');
  const { page, setOffline, allowFailedRequests } = await openDevice(team.member);
  await openItem(page, 'OPS-1');
  await expect(page.getByText(/^No comments yet/)).toBeVisible();
  await selectTab(page, 'Chat');
  await expect(page.getByRole('article')).toBeVisible();

  await setOffline(true);
  await sendFromComposer(page, MESSAGE);
  await recordScene('Queued message', getBubble(page, MESSAGE));
  await selectTab(page, 'Time');
  await logTime(page, '1.5', 'Requested the certificate');
  await selectTab(page, 'Comments');
  await postComment(page, 'The new certificate is ordered.');
  await recordScene('Queued comment', getComments(page));
  await goBack(page);
  await recordScene('Inbox offline', getCard(page, 'OPS-1'));
  await recordScene('Item menu offline', await openCardMenu(page, 'OPS-1'));
  await closeDialog(page);
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('ops-1');
  await recordScene('Search offline', page.getByText('1 result'));
  await goBack(page);
  for (const tab of ['Chats', 'Notifications', 'Dashboards', 'More']) {
    await selectTab(page, tab);
    await recordScene(`${tab} offline`, getHeading(page, tab));
  }
  for (const row of ['My week', 'Settings', 'Outbox']) {
    await openMoreRow(page, row);
    await recordScene(`${row} offline`, getHeading(page, row));
    await goBack(page);
  }
  await openProject(page);
  await recordScene('Project offline', getHeading(page, 'Operations'));

  allowFailedRequests();
  await team.admin.callOperation('setProjectArchived', {
    projectId: item.projectId,
    archived: true,
  });
  await setOffline(false);
  await expect(getButton(page, '3 could not be sent')).toBeVisible();
  await recordScene('Archived project', getCard(page, 'OPS-1'));
  await openItem(page, 'OPS-1');
  await recordScene('Comment not sent', getComments(page));
  await selectTab(page, 'Time');
  await recordScene('Time not logged', getButton(page, 'Discard'));
  await selectTab(page, 'Chat');
  await recordScene('Message not sent', page.getByText(/^Not sent\./));

  await pressButton(page, '3 could not be sent');
  const entry = page.getByRole('group', { name: 'Chat message on OPS-1' });
  await recordScene('Outbox with refusals', entry);
  await pressButton(entry, 'Edit');
  await recordScene('Edit a refused message', getDialog(page));
  await closeDialog(page);
  await pressButton(entry, 'Discard');
  await recordScene('Discard a refused message', getDialog(page));
};
