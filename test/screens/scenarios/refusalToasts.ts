import { range } from 'es-toolkit';
import { sendMessage } from '../../../dev/client/documents';
import { LIMITS } from '../../../domain/limits';
import { collections, getSettingsReference } from '../../../functions/src/core/collections';
import { chooseItemOption, getAction, openItem, postComment } from '../../e2e/support/item';
import { goBack, openTab } from '../../e2e/support/projects';
import { storeDocuments } from '../../functions/support/documents';
import { pressButton, selectTab } from '../support/actions';
import { disableLongTimers, failExternalLinks, failStorageWrites } from '../support/faults';
import type { Scenario } from '../support/fixtures';

/** The toasts that refuse an action at one of `LIMITS`. */
export const visitLimitToasts: Scenario = async ({ team, openDevice, recordToast }) => {
  const { admin, member } = team;
  const item = await team.createItem({ assigneeId: admin.id });
  const otherItems = range(2, LIMITS.itemsPerBulkOperation + 2).map(number => ({
    ...item,
    id: `${item.id}-${number}`,
    key: `OPS-${number}`,
    number,
    assigneeId: member.id,
  }));
  await storeDocuments(collections.workItems, otherItems);
  const { projectId } = await team.createProject('Website', 'WEB');
  await team.createItem({ projectId });
  const mutedItems = Object.fromEntries(range(LIMITS.flagsPerUser).map(id => [`item-${id}`, true]));
  await getSettingsReference(admin.id).set({ mutedItems });
  for (const { id: itemId } of otherItems.slice(0, LIMITS.pinsPerUser)) {
    await admin.callOperation('setPin', { itemId, pinned: true });
  }
  const { page } = await openDevice(admin);
  await disableLongTimers(page);
  await selectTab(page, 'Pinned');
  await page.getByText(`${LIMITS.pinsPerUser} of ${LIMITS.pinsPerUser} pins used`).waitFor();
  await selectTab(page, 'Assigned');

  await openItem(page, item.key);
  await chooseItemOption(page, 'Mute');
  await recordToast('Mute limit', page, 'You can mute up to');
  await getAction(page, 'Pin').click();
  await recordToast('Pin limit', page, 'You can pin up to');
  await goBack(page);

  await openTab(page, 'Dashboards');
  await selectTab(page, 'Organization');
  await pressButton(page, `Open items: ${otherItems.length + 2}`);
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all loaded');
  await recordToast('Selection across projects', page, 'items of one project at a time');
};

/** The toasts that report a failure of the phone, or a write that the server refused. */
export const visitFailureToasts: Scenario = async ({ team, openDevice, recordToast }) => {
  const { admin, member, project } = team;
  const item = await team.createItem();
  await sendMessage(admin, item, 'The runbook is at https://wiki.acme.test/tls');
  const { page, setOffline } = await openDevice(member);
  await openItem(page, item.key);
  await disableLongTimers(page);

  await selectTab(page, 'Chat');
  await failExternalLinks(page);
  await page.getByRole('link', { name: 'wiki.acme.test' }).click();
  await recordToast('Link not opened', page, 'That link could not be opened.');

  await selectTab(page, 'Comments');
  await setOffline(true);
  await failStorageWrites(page);
  await postComment(page, 'Ordered the certificate.');
  await recordToast('Storage full', page, 'Intray cannot save to this phone.');
  await admin.callOperation('setProjectArchived', { projectId: project.id, archived: true });
  await setOffline(false);
  await recordToast('Write refused', page, 'Not saved on OPS-1');
};
