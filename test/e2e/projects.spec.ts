import { readProject } from '../../dev/client/documents';
import { getStateDrafts } from '../../domain/workflow';
import { expect, test } from './support/fixtures';
import { expectInboxRows, getCard } from './support/inbox';
import { chooseProjectOption, goBack, openProject } from './support/projects';

test("an archived project's items leave the inbox until it is restored", async ({
  team,
  openDevice,
}) => {
  await team.createItem();
  const { page: memberPage } = await openDevice(team.member);
  await expect(getCard(memberPage, 'OPS-1')).toBeVisible();
  const { page } = await openDevice(team.admin);
  await openProject(page);

  await chooseProjectOption(page, 'Archive');
  await page
    .getByRole('dialog', { name: 'Archive Operations?' })
    .getByRole('button', { name: 'Archive' })
    .click();
  await expect(memberPage.getByText('No items assigned to you')).toBeVisible();

  await page.getByRole('button', { name: 'Restore' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();
  await expect(getCard(memberPage, 'OPS-1')).toBeVisible();
});

test('deleting a state in use moves its items to the replacement', async ({ team, openDevice }) => {
  await team.createItem();
  const { page } = await openDevice(team.admin);
  await openProject(page);
  await chooseProjectOption(page, 'Workflow');

  await page.getByRole('button', { name: 'New state' }).click();
  await page.getByRole('textbox', { name: 'State name' }).fill('Triage');
  await page.getByRole('radio', { name: /^Open/ }).click();
  await page.getByRole('button', { name: 'Add state' }).click();
  await page.getByRole('button', { name: 'Open Open · 1 item' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('radio', { name: 'Triage' }).click();
  await page.getByRole('button', { name: 'Delete and move items' }).click();
  await page.getByRole('button', { name: 'Save workflow' }).click();

  await expect(getCard(page, 'OPS-1')).toContainText('Triage');
});

test("a workflow edit is combined with a colleague's change", async ({ team, openDevice }) => {
  const { admin, project } = team;
  const { page } = await openDevice(admin);
  await openProject(page);
  await chooseProjectOption(page, 'Workflow');
  await page.getByRole('button', { name: 'Move Done up' }).click();

  await admin.callOperation('saveWorkflow', {
    projectId: project.id,
    baseStates: getStateDrafts(project),
    states: [...getStateDrafts(project), { id: 'review', name: 'Review', category: 'inProgress' }],
    replacements: {},
  });
  await expect(page.getByText('Changed by someone else')).toBeVisible();
  await page.getByRole('button', { name: 'Combine' }).click();
  await page.getByRole('button', { name: 'Save workflow' }).click();

  await expect(page.getByText('Workflow saved')).toBeVisible();
  const { states } = await readProject(admin, project.id);
  expect(states.map(state => state.name)).toEqual([
    'Open',
    'In Progress',
    'Review',
    'Done',
    'Rejected',
  ]);
});

test('a removed member loses access and a successor takes their items', async ({
  team,
  openDevice,
}) => {
  await team.createItem();
  const memberDevice = await openDevice(team.member);
  await openProject(memberDevice.page);
  const { page } = await openDevice(team.admin);
  await openProject(page);
  await chooseProjectOption(page, 'Members');

  await page.getByRole('button', { name: team.member.email }).click();
  await page.getByRole('button', { name: 'Remove from project' }).click();
  await page
    .getByRole('radiogroup', { name: 'Who takes over their 1 open item?' })
    .getByRole('radio', { name: 'Maya Okafor' })
    .click();
  await page.getByRole('button', { name: 'Remove and hand over' }).click();

  await expect(memberDevice.page.getByText('You no longer have access')).toBeVisible();
  await goBack(page);
  await expect(getCard(page, 'OPS-1')).toContainText('Maya Okafor');
});

test('a lead who is demoted while creating a project is sent Home', async ({
  team,
  openDevice,
}) => {
  const lead = await team.addUser('Lena Fischer', 'lead', []);
  const { page } = await openDevice(lead);
  await page.getByRole('button', { name: 'Create project' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Website');

  await team.admin.callOperation('changeRole', { userId: lead.id, role: 'member' });

  await expect(page.getByText('You no longer have access')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('a colleague is added to a project and made its lead', async ({ team, openDevice }) => {
  const colleague = await team.addUser('Lena Fischer', 'lead', []);
  const { page } = await openDevice(await team.addUser('Ravi Patel', 'lead'));
  await openProject(page);
  await chooseProjectOption(page, 'Members');

  await page.getByRole('button', { name: 'Add members' }).click();
  await page.getByRole('checkbox', { name: 'Lena Fischer' }).click();
  await page.getByRole('button', { name: 'Add 1 member' }).click();
  await page.getByRole('button', { name: 'Lena Fischer' }).click();
  await page.getByRole('button', { name: 'Make lead' }).click();
  await page
    .getByRole('dialog', { name: 'Make Lena Fischer a lead?' })
    .getByRole('button', { name: 'Make lead' })
    .click();

  await expect(page.getByText('Lena Fischer now leads Operations')).toBeVisible();
  expect((await readProject(team.admin, team.project.id)).leadIds).toContain(colleague.id);
});

test('a lead reassigns several items at once', async ({ team, openDevice }) => {
  await team.createItem();
  await team.createItem();
  await team.createItem();
  const { page } = await openDevice(await team.addUser('Lena Fischer', 'lead'));
  await openProject(page);
  await page
    .getByRole('combobox', { name: 'Filter by assignee' })
    .selectOption({ label: 'Leo Costa' });

  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('checkbox', { name: 'OPS-1' }).click();
  await page.getByRole('checkbox', { name: 'OPS-3' }).click();
  await page.getByRole('button', { name: 'Reassign' }).click();
  await page.getByRole('radio', { name: 'Maya Okafor' }).click();
  await page.getByRole('button', { name: 'Reassign 2 items' }).click();

  await expect(page.getByText('2 items reassigned to Maya Okafor')).toBeVisible();
  await expectInboxRows(page, ['OPS-2']);
});
