import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { addComment } from '../../../dev/client/documents';
import { MEMBER_PAGE_SIZE } from '../../../domain/memberSearch';
import { PAGE_SIZE } from '../../../domain/page';
import { collections } from '../../../functions/src/core/collections';
import { getButton } from '../../e2e/support/accountScreens';
import { openItem } from '../../e2e/support/item';
import { chooseProjectOption, goBack, openProject } from '../../e2e/support/projects';
import { createUser } from '../../support/factories';
import { pressButton } from '../support/actions';
import type { Scenario } from '../support/fixtures';

/** Lists that have a second page. */
export const visitLongLists: Scenario = async ({ team, openDevice, recordScene }) => {
  const item = await team.createItem({ assigneeId: team.admin.id });
  for (const serverNumber of range(1, PAGE_SIZE + 2)) {
    await team.createItem({ title: `Patch server ${serverNumber}` });
    await addComment(team.member, item, `Server ${serverNumber} has the new certificate.`);
  }
  const { page, setOffline } = await openDevice(team.admin);
  await openItem(page, item.key);
  await recordScene('Earlier comments', getButton(page, 'Show earlier comments'));
  await goBack(page);
  await openProject(page);
  await pressButton(page, 'Select');
  await setOffline(true);
  await recordScene('Selection offline', page.getByText('Needs a connection'));
  await pressButton(page, 'Cancel');
  await recordScene('Next page offline', page.getByText(/^The rest loads when/));
};

export const visitLongMemberPicker: Scenario = async ({ team, openDevice, recordScene }) => {
  const { orgId } = team.project;
  for (const memberNumber of range(1, MEMBER_PAGE_SIZE + 1)) {
    const id = randomUUID();
    const profile = {
      displayName: `Engineer ${memberNumber}`,
      email: `engineer${memberNumber}@acme.test`,
    };
    await collections.users.doc(id).set(createUser({ id, orgId, projectIds: [], ...profile }));
  }
  const { page } = await openDevice(team.admin);
  await openProject(page);
  await chooseProjectOption(page, 'Members');
  await pressButton(page, 'Add members');
  await recordScene('Partial member picker', page.getByText(/^Not everyone is listed/));
};
