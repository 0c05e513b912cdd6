import { expect } from '@playwright/test';
import { sendMessage } from '../../../dev/client/documents';
import { getButton, openMoreRow } from '../../e2e/support/accountScreens';
import { getComposer } from '../../e2e/support/chatPage';
import { getCard, openFilterSheet } from '../../e2e/support/inbox';
import { getComments, openItem } from '../../e2e/support/item';
import { getBanner } from '../../e2e/support/notifications';
import { chooseProjectOption, goBack, openProject } from '../../e2e/support/projects';
import { openLogTimeSheet } from '../../e2e/support/sheets';
import {
  closeDialog,
  fillField,
  getDialog,
  getHeading,
  pressButton,
  selectTab,
} from '../support/actions';
import { createLongTextTeam } from '../support/createLongTextTeam';
import { disableLongTimers } from '../support/faults';
import type { Scenario } from '../support/fixtures';
import { LONG_TEXTS } from '../support/longTexts';
import { sendTypingSignal } from '../support/sendTypingSignal';

export const visitLongText: Scenario = async ({ openDevice, recordScene }) => {
  const { admin, member, item } = await createLongTextTeam();
  const { page } = await openDevice(admin);
  const card = getCard(page, 'WAREHS-1');
  await recordScene('Inbox', card);
  await recordScene('Filter sheet', await openFilterSheet(page));
  await closeDialog(page);
  await openItem(page, 'WAREHS-2');
  await recordScene('Item from a tracker', getHeading(page, 'WAREHS-2'));
  await goBack(page);
  await selectTab(page, 'Shared with me');
  await recordScene('Shared with me', card);
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('ware');
  await recordScene('Search results', page.getByText(/^\d+ results?$/));
  await goBack(page);
  for (const tab of ['Chats', 'Notifications', 'Dashboards', 'More']) {
    await selectTab(page, tab);
    await recordScene(tab, getHeading(page, tab));
  }
  for (const row of ['My week', 'Members']) {
    await openMoreRow(page, row);
    await recordScene(row, getHeading(page, row));
    await goBack(page);
  }

  await openProject(page, LONG_TEXTS.projectName);
  await recordScene('Project', getButton(page, 'Select'));
  await chooseProjectOption(page, 'Archive');
  await recordScene('Archive project', getDialog(page, /^Archive/));
  await closeDialog(page);

  await openItem(page, 'WAREHS-1');
  await recordScene('Item', getHeading(page, LONG_TEXTS.title));
  await pressButton(page, 'Route');
  await fillField(getDialog(page), 'Note', LONG_TEXTS.note);
  await recordScene('Route sheet', getDialog(page).getByRole('radio'));
  await fillField(getDialog(page), 'Note', '');
  await closeDialog(page);
  await recordScene('Comments', getComments(page));
  await selectTab(page, 'Time');
  await recordScene('Log time', await openLogTimeSheet(page));
  await closeDialog(page);
  await selectTab(page, 'Chat');
  await expect(page.getByRole('article').first()).toBeVisible();
  await recordScene('Thread', getComposer(page));
  await disableLongTimers(page);
  const typingLine = page.getByText(/is typing/);
  // The app ignores a signal that is already in its first snapshot of the read marks.
  await expect(async () => {
    await sendTypingSignal(member, item);
    expect(await typingLine.isVisible()).toBe(true);
  }).toPass();
  await recordScene('Typing', typingLine);
  await goBack(page);

  await sendMessage(member, item, `@${admin.displayName} ${LONG_TEXTS.note}`, {
    mentions: [admin.id],
  });
  await recordScene('Alert banner', getBanner(page, 'WAREHS-1'));
};
