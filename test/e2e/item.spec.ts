import { addComment, readItem } from '../../dev/client/documents';
import { emulateFontScale } from '../screens/support/fontScale';
import { disableLongTimers } from '../screens/support/faults';
import { waitForStoredText } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import { getCard } from './support/inbox';
import {
  chooseItemOption,
  getAction,
  getChooser,
  getComments,
  openItem,
  postComment,
} from './support/item';

test('acceptance 7: offline, Route is disabled and cached comments stay visible', async ({
  team,
  openDevice,
}) => {
  const item = await team.createItem();
  await addComment(team.admin, item, 'The old one expires on Friday.');
  await addComment(team.member, item, 'Request sent to the issuer.', 'status');
  const { page, launch, setOffline } = await openDevice(team.member);
  await openItem(page, 'OPS-1');
  await waitForStoredText(page, 'The old one expires on Friday.', 'Request sent to the issuer.');

  await setOffline(true);
  await launch();
  await openItem(page, 'OPS-1');

  await expect(getAction(page, 'Route')).toBeDisabled();
  await expect(page.getByText('You need a connection to route, reject or share.')).toBeVisible();
  await expect(getComments(page)).toContainText(['The old one expires on Friday.']);
  await page.getByRole('tab', { name: 'Status Comments' }).click();
  await expect(getComments(page)).toContainText(['Request sent to the issuer.']);
});

test('with large text, a toast does not cover why Route is disabled', async ({
  team,
  openDevice,
}) => {
  await team.createItem();
  const { page, setOffline } = await openDevice(team.member, {
    beforeLaunch: newPage => emulateFontScale(newPage, 2),
  });
  await openItem(page, 'OPS-1');
  await disableLongTimers(page);
  await setOffline(true);

  await chooseItemOption(page, 'Mute');

  const reason = await page.getByText(/^You need a connection to route/).boundingBox();
  const toast = await page.getByRole('status').filter({ hasText: 'Alerts for' }).boundingBox();
  expect(toast.y + toast.height).toBeLessThan(reason.y);
});

test('acceptance 9: the second of two priority edits conflicts and shows the first', async ({
  team,
  openDevice,
}) => {
  const item = await team.createItem();
  const { page: firstPage } = await openDevice(team.member);
  const { page: secondPage, allowFailedRequests } = await openDevice(team.member);
  await openItem(firstPage, 'OPS-1');
  await openItem(secondPage, 'OPS-1');
  allowFailedRequests();

  await getChooser(secondPage, 'Priority').focus();
  await getChooser(firstPage, 'Priority').selectOption({ label: 'High' });
  await expect(secondPage.getByText('You set the priority to High')).toBeVisible();
  await getChooser(secondPage, 'Priority').selectOption({ label: 'Low' });

  await expect(secondPage.getByText('Changed by someone else')).toBeVisible();
  await expect(getChooser(secondPage, 'Priority')).toHaveValue('high');
  expect(await readItem(team.admin, item.id)).toMatchObject({ priority: 'high' });
});

test('in-line edits made offline show at once and are saved on reconnecting', async ({
  team,
  openDevice,
}) => {
  const item = await team.createItem({ dueDate: '2099-03-02' });
  const { page, setOffline } = await openDevice(team.member);
  await openItem(page, 'OPS-1');
  await setOffline(true);

  await getChooser(page, 'State').selectOption({ label: 'In Progress' });
  await page.getByRole('button', { name: /^Due date:/ }).click();
  await page.getByRole('button', { name: 'Thursday 12 March 2099' }).click();
  await page.getByRole('button', { name: 'Set Thu 12 Mar 2099' }).click();
  await page.getByRole('button', { name: 'Estimate: None' }).click();
  await page.getByRole('textbox', { name: 'Hours' }).fill('2,5');
  await page.getByRole('button', { name: 'Set estimate' }).click();

  await expect(getChooser(page, 'State')).toHaveValue('inProgress');
  await expect(page.getByRole('button', { name: 'Due date: Thu 12 Mar 2099' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Estimate: 2.5 h' })).toBeVisible();
  await setOffline(false);
  await expect
    .poll(() => readItem(team.admin, item.id))
    .toMatchObject({ stateId: 'inProgress', dueDate: '2099-03-12', estimateHours: 2.5 });
});

test('an author posts, edits and deletes a comment, offline too', async ({ team, openDevice }) => {
  await addComment(team.admin, await team.createItem(), 'Which issuer?');
  const { page, setOffline } = await openDevice(team.member);
  await openItem(page, 'OPS-1');
  await expect(getComments(page)).toHaveCount(1);
  const chooseCommentOption = async (name: string) => {
    await page.getByRole('button', { name: 'Comment options' }).click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
  };

  await setOffline(true);
  await postComment(page, 'The same as last yaer.');
  await chooseCommentOption('Edit');
  await page.getByRole('dialog').getByRole('textbox').fill('The same as last year.');
  await page.getByRole('button', { name: 'Save comment' }).click();
  await expect(getComments(page)).toHaveText([/Waiting to send.*last year\./, /Which issuer/]);
  await setOffline(false);
  await expect(getComments(page)).toHaveText([/Edited.*last year\./, /Which issuer/]);

  await chooseCommentOption('Delete');
  await page
    .getByRole('dialog', { name: 'Delete this comment?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(getComments(page)).toHaveText([/Which issuer/]);
});

test('an item deleted while open tells the user and returns Home', async ({ team, openDevice }) => {
  const item = await team.createItem();
  const { page } = await openDevice(team.member);
  await openItem(page, 'OPS-1');

  await team.admin.callOperation('deleteItem', { itemId: item.id });

  await expect(page.getByText('No items assigned to you')).toBeVisible();
  await expect(page.getByText('This item was deleted.')).toBeVisible();
});

test('a draft can be copied after its item is deleted', async ({ team, openDevice }) => {
  const item = await team.createItem();
  const { page } = await openDevice(team.member);
  await openItem(page, 'OPS-1');
  await page.getByRole('textbox', { name: 'New comment' }).fill('The serial is 7731-B');

  await team.admin.callOperation('deleteItem', { itemId: item.id });
  await page.getByRole('button', { name: 'Copy and go to Inbox' }).click();

  await expect(page.getByText('No items assigned to you')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('The serial is 7731-B');
});

test('a member removed from the project of the open item is told and returns Home', async ({
  team,
  openDevice,
}) => {
  const { id: projectId } = await team.createProject('Customer Portal', 'WEB');
  await team.createItem({ projectId });
  await team.createItem();
  const { page } = await openDevice(team.member);
  await openItem(page, 'WEB-1');

  await team.admin.callOperation('removeProjectMember', {
    projectId,
    userId: team.member.id,
    successorId: team.admin.id,
  });

  await expect(getCard(page, 'OPS-1')).toBeVisible();
  await expect(page.getByText('You no longer have access')).toBeVisible();
  await expect(getCard(page, 'WEB-1')).toBeHidden();
});
