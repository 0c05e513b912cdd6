import { range } from 'es-toolkit';
import { LIMITS } from '../../../domain/limits';
import { OPERATION_TABLE } from './operationTable';
import { seedScenario } from './scenario';
import { sendRequest } from './sendRequest';

const createId = index => `id-${index}`;
const createEmail = index => `user-${index}@example.test`;
const createState = index => ({ id: createId(index), name: `State ${index}`, category: 'open' });
const createSelection = index => ({ itemId: createId(index), version: 1 });

let scenario;
beforeAll(async () => {
  scenario = await seedScenario();
});

test.each([
  ['createProject', LIMITS.membersPerProject, 'memberIds', createId],
  ['addProjectMembers', LIMITS.membersPerProject, 'userIds', createId],
  ['saveWorkflow', LIMITS.statesPerProject, 'states', createState],
  ['inviteMembers', LIMITS.addressesPerInvitation, 'emails', createEmail],
  ['inviteMembers', LIMITS.projectsPerOrganization, 'projectIds', createId],
  ['reassignItems', LIMITS.itemsPerBulkOperation, 'items', createSelection],
  ['shareItem', LIMITS.recipientsPerShare, 'toUserIds', createId],
])(
  '%s refuses more than %d %s and names the limit',
  async (operation, limit, field, createElement) => {
    const { createInput } = OPERATION_TABLE.find(row => row.operation === operation);
    const input = { ...createInput(scenario.ids), [field]: range(limit + 1).map(createElement) };

    expect(await sendRequest(scenario.callers.admin, operation, input)).toEqual({
      outcome: 'invalidInput',
      message: expect.stringContaining(`at most ${limit}`),
      sideEffects: [],
    });
  },
);

test('createProject counts its caller toward the member limit', async () => {
  const memberIds = range(LIMITS.membersPerProject).map(createId);
  const input = { name: 'Quality', key: 'QA', memberIds };

  expect(await sendRequest(scenario.callers.admin, 'createProject', input)).toMatchObject({
    outcome: 'limitReached',
    sideEffects: [],
  });
});
