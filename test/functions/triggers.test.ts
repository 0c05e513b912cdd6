import { mapValues, pickBy } from 'es-toolkit';
import { getStateDrafts } from '../../domain/workflow';
import * as deployedFunctions from '../../functions/src';
import { mailJobs } from '../../functions/src/notifications/mailJobs';
import { runMailJob } from '../../functions/src/notifications/sendNotificationMail';
import { projectHandlers } from '../../functions/src/projects/handlers';
import { testBackend } from '../support/backend';
import { createFakeMailService } from './mail/fakeMailService';
import { createOperationCaller } from './support/callOperation';
import { callItems, readItem } from './support/items';
import { seedItem, seedTeam } from './support/seedTeam';
import { findCollectionsWith } from './sweeps/itemRecords';
import { JOB_ORDERS, runPendingJobs, runPendingSweeps } from './sweeps/sweepControls';

const call = createOperationCaller(projectHandlers);
const mailService = createFakeMailService();

test('the deployed triggers are the tested ones, and each retries', () => {
  const eventTriggers = mapValues(deployedFunctions, ({ __endpoint }) => __endpoint.eventTrigger);

  expect(mapValues(pickBy(eventTriggers, Boolean), trigger => trigger.retry)).toEqual({
    // Its repeated and reordered runs are in chat/syncChatMessage.test.ts.
    onChatMessageWritten: true,
    onMailJobCreated: true,
    onSweepJobCreated: true,
  });
});

describe.each(JOB_ORDERS)('with each job run twice, %s', order => {
  let team;
  let item;

  beforeEach(async () => {
    team = await seedTeam();
    item = await seedItem(team, { stateCategory: 'inProgress' });
  });

  const routeItem = (version, { id: toUserId }, note) =>
    callItems(team.lead, 'routeItem', { itemId: item.id, version, toUserId, note });
  const deleteItem = () => callItems(team.lead, 'deleteItem', { itemId: item.id });

  function runPendingMail() {
    const options = { mailService, openItemUrl: `${testBackend.functionsUrl}/openItem` };
    return runPendingJobs(mailJobs, jobId => runMailJob(mailJobs.doc(jobId), options), order);
  }

  async function removeAssigneeAndState() {
    const projectId = team.project.id;
    const baseStates = getStateDrafts(team.project);
    const states = baseStates.filter(state => state.id !== 'inProgress');
    await call(team.lead, 'removeProjectMember', {
      projectId,
      userId: team.member.id,
      successorId: team.otherMember.id,
    });
    await call(team.lead, 'saveWorkflow', {
      projectId,
      baseStates,
      states,
      replacements: { inProgress: 'open' },
    });
  }

  test('an item routed away and back gives one mail per route', async () => {
    await routeItem(1, team.otherMember, 'First note');
    await routeItem(2, team.member, 'Second note');
    await routeItem(3, team.otherMember, 'Third note');
    await runPendingMail();

    const notes = mailService
      .listMail(team.otherMember.email)
      .map(mail => /\w+ note/.exec(mail.text)[0]);
    expect(notes.sort()).toEqual(['First note', 'Third note']);
  });

  test("mail that runs after its item's deletion is not sent", async () => {
    await routeItem(1, team.otherMember, 'First note');
    await deleteItem();
    await runPendingSweeps(order);
    await runPendingMail();

    expect(mailService.listMail(team.otherMember.email)).toEqual([]);
  });

  test('a hand-over and a state replacement of one item both apply once', async () => {
    await removeAssigneeAndState();
    await runPendingSweeps(order);

    expect(await readItem(item.id)).toMatchObject({
      assigneeId: team.otherMember.id,
      stateId: 'open',
      version: 3,
    });
  });

  test('earlier sweeps leave nothing of an item that was deleted since', async () => {
    await removeAssigneeAndState();
    await deleteItem();
    await runPendingSweeps(order);

    expect(await findCollectionsWith(item.id)).toEqual([]);
  });
});
