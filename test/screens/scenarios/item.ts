import { buildItemLink } from '../../../domain/itemLinks';
import { getButton } from '../../e2e/support/accountScreens';
import { openItem } from '../../e2e/support/item';
import {
  closeDialog,
  fillField,
  getDialog,
  getHeading,
  pressButton,
  selectTab,
} from '../support/actions';
import type { Scenario } from '../support/fixtures';

const SHEET_BUTTONS = {
  'Due date': /^Due date:/,
  Estimate: /^Estimate:/,
  Activity: /^Show all/,
  Route: 'Route',
  Share: 'Share',
};

export const visitItem: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const { page, openLink } = await openDevice(sampleAdmin);
  const dialog = getDialog(page);
  await openItem(page, 'OPS-7');
  await recordScene('Item', getHeading(page, /^Replace the pressure sensor/));
  for (const [title, buttonName] of Object.entries(SHEET_BUTTONS)) {
    await pressButton(page, buttonName);
    await recordScene(`${title} sheet`, getDialog(page, title));
    await closeDialog(page);
  }

  await pressButton(page, 'Reject');
  await fillField(dialog, 'Reason', 'No');
  await pressButton(dialog, /^Reject/);
  await recordScene('Reject sheet with an error', dialog.getByRole('alert'));
  await pressButton(dialog, 'Close');
  await recordScene('Discard prompt', getButton(page, 'Keep editing'));
  await pressButton(dialog, 'Discard');

  await pressButton(page, 'Item options');
  await recordScene('Item options', dialog);
  await pressButton(dialog, 'Delete');
  await recordScene('Delete item', getDialog(page, 'Delete OPS-7?'));
  await closeDialog(page);

  await selectTab(page, 'Status Comments');
  await recordScene('Status comments', page.getByText('Old sensor is out'));
  await pressButton(page, 'Comment options');
  await recordScene('Comment menu', dialog);
  await pressButton(dialog, 'Edit');
  await recordScene('Edit comment', getDialog(page, 'Edit comment'));
  await closeDialog(page);
  await pressButton(page, 'Comment options');
  await pressButton(dialog, 'Delete');
  await recordScene('Delete comment', getDialog(page, 'Delete this comment?'));
  await closeDialog(page);

  await selectTab(page, 'Time');
  await recordScene('Time entries', page.getByRole('button', { name: 'Isolated the line' }));
  await pressButton(page, /Removed the old sensor/);
  await recordScene('Edit time', dialog);
  await closeDialog(page);
  await pressButton(page, 'Log time');
  await recordScene('Log time', dialog);
  await closeDialog(page);

  await openLink(buildItemLink('WEB-7'));
  await recordScene('Rejected item', page.getByRole('group', { name: 'Reason for rejection' }));
  await openLink(buildItemLink('OPS-999'));
  await recordScene('Unknown link', getHeading(page, 'Item not found'));
};
