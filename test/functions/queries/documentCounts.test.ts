import { range } from 'es-toolkit';
import { collections } from '../../../functions/src/core/collections';
import { changeRole } from '../../../functions/src/organization/changeRole';
import { queryHandlers } from '../../../functions/src/queries/handlers';
import { LIST_PAGE_SIZE } from '../../../functions/src/queries/listItems';
import { countDocuments } from '../../bench/operations/countDocuments';
import { createUser } from '../../support/factories';
import { createOperationCaller } from '../support/callOperation';
import { storeDocuments } from '../support/documents';
import { createRandomId, createTeamItem, seedTeam } from '../support/seedTeam';
import { seedProjects } from './queryFixtures';

const call = createOperationCaller({ ...queryHandlers, changeRole });
const timeZone = 'UTC';

/** Each project has a deactivated member. Together they hold more than a page of items. */
async function seedOrganization(projectCount) {
  const team = await seedTeam();
  const users = (await seedProjects(team, projectCount)).map(({ id, orgId }) =>
    createUser({ id: createRandomId(), orgId, active: false, projectIds: [id] }),
  );
  const items = range(LIST_PAGE_SIZE + projectCount).map(index => {
    const { id: assigneeId, projectIds } = users[index % projectCount];
    return createTeamItem(team, { projectId: projectIds[0], assigneeId, isAssigneeActive: false });
  });
  await storeDocuments(collections.users, users);
  await storeDocuments(collections.workItems, items);
  return team;
}

let smallTeam;
let largeTeam;

beforeAll(async () => {
  smallTeam = await seedOrganization(1);
  largeTeam = await seedOrganization(40);
});

test.each([
  ['the dashboard', 'getDashboard', () => ({ projectId: null, timeZone })],
  ['the item list', 'listItems', () => ({ filter: { projectId: null }, timeZone })],
  [
    "the list of inactive users' items",
    'listItems',
    () => ({ filter: { projectId: null, status: 'inactive' }, timeZone }),
  ],
  ['a search', 'searchItems', () => ({ query: 'valve' })],
  ['a promotion to admin', 'changeRole', team => ({ userId: team.lead.id, role: 'admin' })],
])('%s costs the same for 1 and for 40 projects', async (_description, operation, createInput) => {
  const countForTeam = team => countDocuments(() => call(team.admin, operation, createInput(team)));
  const expectedCounts = await countForTeam(smallTeam);

  expect(expectedCounts.readCount).toBeGreaterThan(0);
  expect(await countForTeam(largeTeam)).toEqual(expectedCounts);
});
