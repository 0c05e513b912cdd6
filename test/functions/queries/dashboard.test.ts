import { orderBy, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { addDays } from '../../../domain/calendar';
import { STATE_CATEGORIES } from '../../../domain/models';
import { collections } from '../../../functions/src/core/collections';
import { itemHandlers } from '../../../functions/src/items/handlers';
import { setUserActive } from '../../../functions/src/organization/setUserActive';
import { setProjectArchived } from '../../../functions/src/projects/setProjectArchived';
import { queryHandlers } from '../../../functions/src/queries/handlers';
import { sweepJobs } from '../../../functions/src/sweeps/jobs';
import { createTimeEntry, NOW, TODAY } from '../../support/factories';
import { createOperationCaller } from '../support/callOperation';
import { storeDocuments } from '../support/documents';
import { createRandomId, createTeamItem, seedTeam } from '../support/seedTeam';
import { runPendingSweeps } from '../sweeps/sweepControls';
import { getPageItems, readAllPages, seedProjects } from './queryFixtures';

const call = createOperationCaller({
  ...itemHandlers,
  ...queryHandlers,
  setProjectArchived,
  setUserActive,
});
const HOUR_MS = 3_600_000;

/** Seeds 35 projects with random items and hours, then reopens some items and deletes others. */
async function seedRandomOrganization(weekStart, seed) {
  const team = await seedTeam({ organization: { weekStart } });
  const projectIds = (await seedProjects(team, 35)).map(project => project.id);
  const archivedId = projectIds[1];
  const inactiveIds = [team.otherMember.id, createRandomId()];

  const time = fc.nat(30 * 24).map(hoursAgo => NOW - hoursAgo * HOUR_MS);
  const day = fc.integer({ min: -5, max: 3 }).map(offset => addDays(TODAY, offset));
  const record = fc.record({
    projectId: fc.oneof(
      fc.constantFrom(team.project.id, archivedId),
      fc.constantFrom(...projectIds),
    ),
    assigneeId: fc.constantFrom(team.lead.id, team.member.id, ...inactiveIds),
    stateCategory: fc.constantFrom(...STATE_CATEGORIES),
    dueDate: fc.option(day),
    createdAt: time,
    closedAt: time,
    entry: fc.record({ date: day, hours: fc.integer({ min: 1, max: 32 }).map(steps => steps / 4) }),
  });
  const rows = fc.sample(fc.noBias(record), { seed, numRuns: 240 }).map(({ entry, ...fields }) => {
    const closedAt = fields.stateCategory === 'done' ? fields.closedAt : null;
    const item = createTeamItem(team, { ...fields, closedAt });
    const { id, orgId, projectId } = item;
    return { item, entry: createTimeEntry({ id, itemId: id, orgId, projectId, ...entry }) };
  });
  await storeDocuments(
    collections.workItems,
    rows.map(row => row.item),
  );
  await storeDocuments(
    collections.timeEntries,
    rows.map(row => row.entry),
  );

  const projectRows = rows.filter(row => row.item.projectId === team.project.id);
  const deletedRows = projectRows.splice(0, 4);
  for (const { item } of deletedRows) {
    await call(team.lead, 'deleteItem', { itemId: item.id });
  }
  const isReopenable = ({ item }) =>
    !item.isOpen && team.project.memberIds.includes(item.assigneeId);
  for (const { item } of projectRows.filter(isReopenable).slice(0, 4)) {
    await call(team.lead, 'updateItem', { itemId: item.id, version: 1, edit: { stateId: 'open' } });
    Object.assign(item, { stateId: 'open', stateCategory: 'open', isOpen: true, closedAt: null });
  }
  await call(team.admin, 'setProjectArchived', { projectId: archivedId, archived: true });
  await call(team.admin, 'setUserActive', { userId: inactiveIds[0], active: false });
  await sweepJobs.add({ kind: 'deleteUser', userId: inactiveIds[1] });
  await runPendingSweeps();

  const countedRows = rows.filter(
    row => !deletedRows.includes(row) && row.item.projectId !== archivedId,
  );
  return { team, inactiveIds, rows: countedRows };
}

describe.each([
  {
    weekStart: 'mon',
    timeZone: 'Pacific/Kiritimati',
    today: '2027-01-14',
    firstDay: '2027-01-11',
    seed: 1,
  },
  {
    weekStart: 'sun',
    timeZone: 'Pacific/Pago_Pago',
    today: '2027-01-13',
    firstDay: '2027-01-10',
    seed: 2,
  },
])('weeks from $weekStart in $timeZone', ({ weekStart, timeZone, today, firstDay, seed }) => {
  let team;
  let inactiveIds;
  let rows;

  beforeAll(async () => {
    ({ team, inactiveIds, rows } = await seedRandomOrganization(weekStart, seed));
  });

  const isOverdue = item => item.isOpen && item.dueDate !== null && item.dueDate < today;
  const isInWeek = (epochMs, weekFirstDay) => {
    const day = new Date(epochMs).toLocaleDateString('sv', { timeZone });
    return day >= weekFirstDay && day <= addDays(weekFirstDay, 6);
  };

  describe.each(['project', 'organization'])('for the %s', scopeName => {
    const getProjectId = () => (scopeName === 'project' ? team.project.id : null);
    const getRows = () => rows.filter(row => [null, row.item.projectId].includes(getProjectId()));
    const getItems = predicate =>
      getRows()
        .map(row => row.item)
        .filter(predicate);
    const getDashboard = () =>
      call(team.admin, 'getDashboard', { projectId: getProjectId(), timeZone });
    const listPages = conditions => {
      const filter = { projectId: getProjectId(), ...conditions };
      return readAllPages(cursor => call(team.admin, 'listItems', { filter, timeZone, cursor }));
    };
    const listIds = async conditions =>
      getPageItems(await listPages(conditions)).map(item => item.id);

    test('every widget equals a recount', async () => {
      const countItems = predicate => getItems(predicate).length;
      const days = range(7).map(offset => addDays(firstDay, offset));
      const weekFirstDays = [-21, -14, -7, 0].map(offset => addDays(firstDay, offset));

      expect(await getDashboard()).toEqual({
        openCount: countItems(item => item.isOpen),
        overdueCount: countItems(isOverdue),
        inactiveCount: countItems(item => item.isOpen && inactiveIds.includes(item.assigneeId)),
        itemsByState: team.project.states.map(({ id, name, category }) => ({
          stateId: scopeName === 'project' ? id : null,
          name,
          category,
          count: countItems(item => item.stateId === id),
        })),
        hoursByDay: days.map(day => ({
          day,
          hours: sumBy(getRows(), ({ entry }) => (entry.date === day ? entry.hours : 0)),
        })),
        weeks: weekFirstDays.map(day => ({
          firstDay: day,
          createdCount: countItems(item => isInWeek(item.createdAt, day)),
          closedCount: countItems(item => !item.isOpen && isInWeek(item.closedAt, day)),
        })),
      });
    });

    test('each count opens a list with that many rows', async () => {
      const dashboard = await getDashboard();
      const counts = [
        [{ status: 'open' }, dashboard.openCount],
        [{ status: 'overdue' }, dashboard.overdueCount],
        [{ status: 'inactive' }, dashboard.inactiveCount],
        ...dashboard.itemsByState.map(({ stateId, category, count }) => [
          stateId ? { stateId } : { stateCategory: category },
          count,
        ]),
      ];
      for (const [conditions, count] of counts) {
        const pages = await listPages(conditions);
        expect(count).toBeGreaterThan(0);
        expect(pages[0].totalCount).toBe(count);
        expect(getPageItems(pages)).toHaveLength(count);
      }
    });

    test('lists all items newest first', async () => {
      const expectedItems = orderBy(
        getItems(() => true),
        ['createdAt', 'id'],
        ['desc', 'desc'],
      );
      expect(await listIds({})).toEqual(expectedItems.map(item => item.id));
    });

    test('lists overdue items earliest first', async () => {
      const expectedItems = orderBy(getItems(isOverdue), ['dueDate', 'id'], ['asc', 'asc']);
      expect(await listIds({ status: 'overdue' })).toEqual(expectedItems.map(item => item.id));
    });

    test('combines the state, assignee and overdue filters', async () => {
      const assigneeId = team.member.id;
      const expectedItems = getItems(
        item => isOverdue(item) && item.stateId === 'open' && item.assigneeId === assigneeId,
      );
      const ids = await listIds({ status: 'overdue', stateId: 'open', assigneeId });
      expect(ids.sort()).toEqual(expectedItems.map(item => item.id).sort());
    });
  });
});

test.each([
  ['member', null],
  ['lead', 0],
])("a %s's inactive count in an empty project is %j", async (userName, inactiveCount) => {
  const team = await seedTeam();
  const input = { projectId: team.project.id, timeZone: 'UTC' };
  expect(await call(team[userName], 'getDashboard', input)).toMatchObject({ inactiveCount });
});

test('an organization without unarchived projects has zero figures', async () => {
  const team = await seedTeam({ project: { archived: true } });
  const dashboard = await call(team.admin, 'getDashboard', { projectId: null, timeZone: 'UTC' });
  expect(dashboard.openCount).toBe(0);
  expect(dashboard.hoursByDay.map(({ hours }) => hours)).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

test.each([
  ['getDashboard', { projectId: null, timeZone: 'UTC' }],
  ['listItems', { filter: { projectId: null }, timeZone: 'UTC' }],
])('%s for the organization is forbidden to a lead', async (operation, input) => {
  const team = await seedTeam();
  await expect(call(team.lead, operation, input)).rejects.toMatchObject({ reason: 'forbidden' });
});
