import { LIMITS } from '../../../domain/limits';
import { projectHandlers } from '../../../functions/src/projects/handlers';
import { createOperationCaller } from '../support/callOperation';
import { callItems, toVersionedInput } from '../support/items';
import { seedItem, seedTeam } from '../support/seedTeam';

const LIMIT_FAILURE = { reason: 'limitReached', message: expect.stringMatching(/2 open items/) };

let team;
let assignedItemId;

function assignNewItem() {
  const input = { projectId: team.project.id, title: 'Audit', assigneeId: team.otherMember.id };
  return callItems(team.lead, 'createItem', input);
}

function moveAssignedItem(stateId, version) {
  return callItems(team.lead, 'updateItem', { itemId: assignedItemId, version, edit: { stateId } });
}

beforeAll(() => {
  jest.replaceProperty(LIMITS, 'openItemsPerAssignee', 2);
});

beforeEach(async () => {
  team = await seedTeam();
  await assignNewItem();
  assignedItemId = (await assignNewItem()).itemId;
});

test('createItem refuses an assignee who is at the limit', async () => {
  await expect(assignNewItem()).rejects.toMatchObject(LIMIT_FAILURE);
});

test.each([
  ['routeItem', item => toVersionedInput(item)],
  ['rejectItem', item => ({ ...toVersionedInput(item), reason: 'Missing spec' })],
  ['reassignItems', item => ({ projectId: item.projectId, items: [toVersionedInput(item)] })],
])('%s refuses a target who is at the limit', async (operation, createInput) => {
  const input = { ...createInput(await seedItem(team)), toUserId: team.otherMember.id };
  await expect(callItems(team.lead, operation, input)).rejects.toMatchObject(LIMIT_FAILURE);
});

test('removeProjectMember refuses a successor who is at the limit', async () => {
  await seedItem(team);
  const removal = createOperationCaller(projectHandlers)(team.lead, 'removeProjectMember', {
    projectId: team.project.id,
    userId: team.member.id,
    successorId: team.otherMember.id,
  });
  await expect(removal).rejects.toMatchObject(LIMIT_FAILURE);
});

test('a closed item does not count', async () => {
  await moveAssignedItem('done', 1);
  expect((await assignNewItem()).key).toBe('OPS-3');
});

test('reopening an item beyond the limit is refused', async () => {
  await moveAssignedItem('done', 1);
  await assignNewItem();
  await expect(moveAssignedItem('open', 2)).rejects.toMatchObject(LIMIT_FAILURE);
});
