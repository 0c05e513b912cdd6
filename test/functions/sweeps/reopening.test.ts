import { collections } from '../../../functions/src/core/collections';
import { findDocuments, readDocument } from '../support/documents';
import { getStateDrafts } from '../../../domain/workflow';
import { mailJobs } from '../../../functions/src/notifications/mailJobs';
import { projectHandlers } from '../../../functions/src/projects/handlers';
import { createOperationCaller } from '../support/callOperation';
import { callItems, findNotifications, readItem, toVersionedInput } from '../support/items';
import { seedItem, seedTeam } from '../support/seedTeam';
import { runPendingSweeps } from './sweepControls';

const call = createOperationCaller(projectHandlers);
const SHIPPED = { id: 'shipped', name: 'Shipped', category: 'done' };
const IN_SHIPPED = { stateId: 'shipped', stateCategory: 'done' };

let team;
let item;

async function saveWorkflow(user, extraStates, replacements = {}) {
  const baseStates = getStateDrafts(await readDocument(collections.projects, team.project.id));

  const states = [...getStateDrafts(team.project), ...extraStates];
  return call(user, 'saveWorkflow', {
    projectId: team.project.id,
    baseStates,
    states,
    replacements,
  });
}

beforeEach(async () => {
  team = await seedTeam();
  await saveWorkflow(team.lead, [SHIPPED]);
  item = await seedItem(team, IN_SHIPPED);
  const removal = { projectId: team.project.id, userId: team.member.id, successorId: null };
  await call(team.lead, 'removeProjectMember', removal);
});

describe("a removed member's done item", () => {
  test('cannot be reopened by an edit', async () => {
    const input = { ...toVersionedInput(item), edit: { stateId: 'open' } };
    await expect(callItems(team.lead, 'updateItem', input)).rejects.toThrow('route it to a member');
  });

  test('can be reopened by a route', async () => {
    const toUserId = team.otherMember.id;
    await callItems(team.lead, 'routeItem', {
      ...toVersionedInput(item),
      toUserId,
      stateId: 'open',
    });
    expect(await readItem(item.id)).toMatchObject({ assigneeId: toUserId, isOpen: true });
  });
});

describe.each([
  ['deleting a done state', user => saveWorkflow(user, [], { shipped: 'open' })],
  ['recategorizing a done state', user => saveWorkflow(user, [{ ...SHIPPED, category: 'open' }])],
])('reopening items by %s', (_description, reopenItems) => {
  test("gives a removed member's item to the lead who did it", async () => {
    await reopenItems(team.lead);
    await runPendingSweeps();
    expect(await readItem(item.id)).toMatchObject({
      assigneeId: team.lead.id,
      isOpen: true,
      version: 2,
    });
  });

  test('notifies and mails a lead when an admin outside the project did it', async () => {
    await reopenItems(team.admin);
    await runPendingSweeps();
    expect(await findNotifications(item.id)).toMatchObject([{ userId: team.lead.id }]);
    expect(await findDocuments(mailJobs, { userId: team.lead.id })).toHaveLength(1);
  });

  test('marks the item when its new assignee is deactivated', async () => {
    await collections.users.doc(team.lead.id).update({ active: false });
    await reopenItems(team.admin);
    await runPendingSweeps();
    expect((await readItem(item.id)).isAssigneeActive).toBe(false);
  });

  test("keeps a current member's item with them", async () => {
    const assigneeId = team.otherMember.id;
    const { id } = await seedItem(team, { ...IN_SHIPPED, assigneeId });
    await reopenItems(team.lead);
    await runPendingSweeps();
    expect(await readItem(id)).toMatchObject({ assigneeId, isOpen: true });
  });
});
