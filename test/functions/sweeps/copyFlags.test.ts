import { range } from 'es-toolkit';
import { collections } from '../../../functions/src/core/collections';
import { itemHandlers } from '../../../functions/src/items/handlers';
import { setUserActive } from '../../../functions/src/organization/setUserActive';
import { projectHandlers } from '../../../functions/src/projects/handlers';
import { queryHandlers } from '../../../functions/src/queries/handlers';
import { TRANSACTION_PAGE_SIZE } from '../../../functions/src/sweeps/paging';
import { createTimeEntry } from '../../support/factories';
import { createOperationCaller } from '../support/callOperation';
import { findDocuments, storeDocuments } from '../support/documents';
import { readItem, toVersionedInput } from '../support/items';
import { createTeamItem, seedItem, seedTeam } from '../support/seedTeam';
import { JOB_ORDERS, runPendingSweeps } from './sweepControls';

const call = createOperationCaller({
  ...itemHandlers,
  ...projectHandlers,
  ...queryHandlers,
  setUserActive,
});

let team;
let item;

beforeEach(async () => {
  team = await seedTeam();
  item = await seedItem(team);
  const { id, orgId, projectId } = item;
  await storeDocuments(collections.timeEntries, [createTimeEntry({ id, orgId, projectId })]);
});

const setArchived = archived =>
  call(team.admin, 'setProjectArchived', { projectId: team.project.id, archived });
const setActive = (user, active) => call(team.admin, 'setUserActive', { userId: user.id, active });
const getDashboard = (projectId = null) =>
  call(team.admin, 'getDashboard', { projectId, timeZone: 'UTC' });

describe('archiving a project', () => {
  test("takes it off the organization's dashboard before the trigger has run", async () => {
    await setArchived(true);
    const { openCount, hoursByDay } = await getDashboard();

    expect(openCount).toBe(0);
    expect(hoursByDay.filter(({ hours }) => hours > 0)).toEqual([]);
  });

  test("takes it off the organization's dashboard while the trigger runs", async () => {
    await setArchived(true);
    const [dashboard] = await Promise.all([getDashboard(), runPendingSweeps()]);

    expect(dashboard.openCount).toBe(0);
  });

  test('leaves its own dashboard unchanged', async () => {
    const expectedDashboard = await getDashboard(team.project.id);
    await setArchived(true);
    await runPendingSweeps();

    expect(await getDashboard(team.project.id)).toEqual(expectedDashboard);
  });

  test('is undone by restoring it', async () => {
    const expectedDashboard = await getDashboard();
    await setArchived(true);
    await runPendingSweeps();
    await setArchived(false);

    expect(await getDashboard()).toEqual(expectedDashboard);
  });

  test('marks more items than one page holds', async () => {
    const items = range(TRANSACTION_PAGE_SIZE).map(() => createTeamItem(team));
    await storeDocuments(collections.workItems, items);
    await setArchived(true);
    await runPendingSweeps();

    const conditions = { projectId: team.project.id, isArchived: false };
    expect(await findDocuments(collections.workItems, conditions)).toEqual([]);
  });
});

describe('the inactive count', () => {
  const getInactiveCount = async () => (await getDashboard(team.project.id)).inactiveCount;

  test("includes a deactivated user's item before the trigger has run", async () => {
    await setActive(team.member, false);

    expect(await getInactiveCount()).toBe(1);
  });

  test.each([
    ['its assignee is reactivated', () => setActive(team.member, true)],
    [
      'it is routed',
      () => call(team.lead, 'routeItem', { ...toVersionedInput(item), toUserId: team.lead.id }),
    ],
  ])('loses an item when %s', async (_description, applyChange) => {
    await setActive(team.member, false);
    await runPendingSweeps();
    await applyChange();

    expect(await getInactiveCount()).toBe(0);
  });

  test("gains a deactivated user's done item when it is reopened", async () => {
    const assigneeId = team.otherMember.id;
    const doneItem = await seedItem(team, { assigneeId, stateCategory: 'done' });
    await setActive(team.otherMember, false);
    await runPendingSweeps();
    await call(team.lead, 'updateItem', {
      ...toVersionedInput(doneItem),
      edit: { stateId: 'open' },
    });

    expect(await getInactiveCount()).toBe(1);
  });

  test.each(JOB_ORDERS)('gains an item whose successor is deactivated, jobs %s', async order => {
    await call(team.lead, 'removeProjectMember', {
      projectId: team.project.id,
      userId: team.member.id,
      successorId: team.otherMember.id,
    });
    await setActive(team.otherMember, false);
    await runPendingSweeps(order);

    expect(await getInactiveCount()).toBe(1);
  });
});

test.each(JOB_ORDERS)('opposite changes leave an item as it was, jobs %s', async order => {
  await setArchived(true);
  await setActive(team.member, false);
  await setArchived(false);
  await setActive(team.member, true);
  await runPendingSweeps(order);

  expect(await readItem(item.id)).toEqual(item);
});
