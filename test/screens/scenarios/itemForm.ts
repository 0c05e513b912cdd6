import { confirmDialog } from '../../e2e/support/accountScreens';
import { chooseItemOption, openItem } from '../../e2e/support/item';
import { goBack } from '../../e2e/support/projects';
import { closeDialog, fillField, getDialog, getHeading, pressButton } from '../support/actions';
import type { Scenario } from '../support/fixtures';

export const visitItemForm: Scenario = async ({ sampleAdmin, openDevice, recordScene }) => {
  const { page } = await openDevice(sampleAdmin);
  await pressButton(page, 'New item');
  await recordScene('New item', getHeading(page, 'New item'));
  await pressButton(page, 'Create item');
  await recordScene('Missing title', page.getByRole('alert'));
  await fillField(page, 'Title', 'Grease the conveyor bearings');
  await pressButton(page, /^Assignee:/);
  await recordScene('Assignee sheet', getDialog(page));
  await closeDialog(page);
  await goBack(page);
  await recordScene('Discard dialog', getDialog(page));
  await confirmDialog(page, 'Discard what you typed?', 'Discard');

  await openItem(page, 'OPS-7');
  await chooseItemOption(page, 'Edit');
  await recordScene('Edit item', page.getByRole('textbox', { name: 'Estimate in hours' }));
};
