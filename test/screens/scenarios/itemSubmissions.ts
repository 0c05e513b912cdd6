import { getButton } from '../../e2e/support/accountScreens';
import { getCard } from '../../e2e/support/inbox';
import { chooseItemOption, getAction } from '../../e2e/support/item';
import { openProject } from '../../e2e/support/projects';
import { fillField, getConfirmButton, getDialog, pressButton } from '../support/actions';
import { disableLongTimers } from '../support/faults';
import type { Scenario } from '../support/fixtures';

export const visitItemSubmissions: Scenario = async ({
  team,
  openDevice,
  recordSubmission,
  recordToast,
}) => {
  const { page } = await openDevice(team.admin);
  await disableLongTimers(page);
  await openProject(page);
  await pressButton(page, 'Create item');
  await fillField(page, 'Title', 'Renew the TLS certificate');
  await recordSubmission('Creating', getButton(page, 'Create item'));
  await recordToast('Created', page, 'OPS-1');
  await recordSubmission('Refreshing', getButton(page, 'Refresh'));

  await pressButton(page, 'Select');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Reassign');
  await getDialog(page).getByRole('radio', { name: 'Leo Costa' }).click();
  await recordSubmission('Reassigning', getButton(page, 'Reassign 1 item'));
  await recordToast('Reassigned', page, '1 item reassigned to Leo Costa');

  await getCard(page, 'OPS-1').getByText('Leo Costa').click();
  await chooseItemOption(page, 'Edit');
  await fillField(page, 'Title', 'Renew the wildcard certificate');
  await recordSubmission('Saving', getButton(page, 'Save changes'));
  await recordToast('Saved', page, 'OPS-1 saved');

  await getAction(page, 'Share').click();
  await recordSubmission('Sharing', getButton(page, 'Share with Leo'));
  await recordToast('Shared', page, 'OPS-1 shared with Leo');

  await getAction(page, 'Route').click();
  await recordSubmission('Routing', getButton(page, 'Route to Maya'));
  await recordToast('Routed', page, 'OPS-1 routed to Maya Okafor');

  await getAction(page, 'Reject').click();
  await fillField(getDialog(page), 'Reason', 'The domain list is missing.');
  await recordSubmission('Rejecting', getButton(page, 'Reject to Leo'));
  await recordToast('Rejected', page, 'OPS-1 rejected and returned to Leo Costa');

  await chooseItemOption(page, 'Delete');
  await recordSubmission('Deleting', getConfirmButton(page, 'Delete'));
  await recordToast('Deleted', page, 'OPS-1 deleted');
};
