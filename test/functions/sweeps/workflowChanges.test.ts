import { DEFAULT_STATE_DRAFTS, getStateDrafts } from '../../../domain/workflow';
import { countBy, range } from 'es-toolkit';
import { collections } from '../../../functions/src/core/collections';
import { firestore } from '../../../functions/src/core/firebase';
import { projectHandlers } from '../../../functions/src/projects/handlers';
import { NOW } from '../../support/factories';
import { createOperationCaller } from '../support/callOperation';
import { findDocuments, readDocument, storeDocuments } from '../support/documents';
import { createTeamItem, seedItem, seedTeam } from '../support/seedTeam';
import { interruptAtCall, JOB_ORDERS, runPendingSweeps } from './sweepControls';

const call = createOperationCaller(projectHandlers);
const REVIEW = { id: 'review', name: 'Review', category: 'inProgress' };
const TESTING = { id: 'testing', name: 'Testing', category: 'inProgress' };
const IN_REVIEW = { stateId: 'review', stateCategory: 'inProgress' };

let team;
let item;

/** Saves the default states followed by `extraStates`. */
async function saveWorkflow(extraStates, { replacements = {}, now = NOW } = {}) {
  const baseStates = getStateDrafts(await readDocument(collections.projects, team.project.id));
  const states = [...DEFAULT_STATE_DRAFTS, ...extraStates];
  const input = { projectId: team.project.id, baseStates, states, replacements };
  return call(team.lead, 'saveWorkflow', input, { now });
}

const readItem = () => readDocument(collections.workItems, item.id);

beforeEach(async () => {
  team = await seedTeam();
  await saveWorkflow([REVIEW, TESTING]);
  item = await seedItem(team, IN_REVIEW);
});
afterEach(() => runPendingSweeps());

test('renames and reorders states', async () => {
  await saveWorkflow([TESTING, { ...REVIEW, name: ' Peer  review ' }]);
  const { states } = await readDocument(collections.projects, team.project.id);
  expect(states.slice(4)).toEqual([
    { ...TESTING, order: 4 },
    { ...REVIEW, name: 'Peer review', order: 5 },
  ]);
});

test('refuses an invalid workflow', async () => {
  await expect(saveWorkflow([{ ...REVIEW, category: 'rejected' }])).rejects.toMatchObject({
    reason: 'invalidInput',
    field: 'states',
  });
});

test('refuses an edit that started from outdated states', async () => {
  const baseStates = DEFAULT_STATE_DRAFTS;
  const input = {
    projectId: team.project.id,
    baseStates,
    states: [...baseStates, REVIEW],
    replacements: {},
  };
  await expect(call(team.lead, 'saveWorkflow', input)).rejects.toMatchObject({
    reason: 'conflict',
  });
});

describe('deleting a state', () => {
  test('needs no replacement when it is unused', async () => {
    await saveWorkflow([REVIEW]);
    expect((await readDocument(collections.projects, team.project.id)).states).toHaveLength(5);
  });

  test.each([{}, { review: 'review' }, { review: 'testing' }, { review: 'unknown' }])(
    'in use refuses the replacements %j',
    async replacements => {
      await expect(saveWorkflow([], { replacements })).rejects.toMatchObject({
        field: 'replacements',
        message: 'Choose where the items in “Review” go.',
      });
    },
  );

  test('records the move in the activity of each item', async () => {
    await saveWorkflow([TESTING], { replacements: { review: 'testing' } });
    await runPendingSweeps();
    expect(await findDocuments(collections.itemChanges, { itemId: item.id })).toMatchObject([
      { actorId: team.lead.id, fields: { state: { name: 'Testing' } } },
    ]);
  });

  test('moves each of 250 items once, despite an interruption', async () => {
    await storeDocuments(
      collections.workItems,
      range(249).map(() => createTeamItem(team, IN_REVIEW)),
    );
    await saveWorkflow([], { replacements: { review: 'done' } });

    interruptAtCall(firestore, 'runTransaction', 2);
    await expect(runPendingSweeps()).rejects.toThrow('Interrupted');
    await runPendingSweeps();

    const items = await findDocuments(collections.workItems, {
      projectId: team.project.id,
      stateId: 'done',
    });
    expect(countBy(items, ({ version }) => version)).toEqual({ 2: 250 });
  });

  test('that has yet to receive its items needs a replacement too', async () => {
    await saveWorkflow([TESTING], { replacements: { review: 'testing' } });
    await expect(saveWorkflow([])).rejects.toMatchObject({ field: 'replacements' });
  });

  test.each(JOB_ORDERS)(
    'and then its replacement moves items to the last one, jobs %s',
    async order => {
      await saveWorkflow([TESTING], { replacements: { review: 'testing' } });
      await saveWorkflow([], { replacements: { testing: 'done' }, now: NOW + 1 });
      await runPendingSweeps(order);
      expect(await readItem()).toMatchObject({ stateId: 'done', isOpen: false, closedAt: NOW + 1 });
    },
  );

  test('conflicts with a save that restores it while its items are moving', async () => {
    await saveWorkflow([], { replacements: { review: 'open' } });
    await expect(saveWorkflow([REVIEW])).rejects.toMatchObject({ reason: 'conflict' });
  });
});

describe("changing a state's category", () => {
  test('to done closes its items and keeps their versions', async () => {
    await saveWorkflow([{ ...REVIEW, category: 'done' }], { now: NOW + 1 });
    await runPendingSweeps();
    expect(await readItem()).toEqual({
      ...item,
      stateCategory: 'done',
      isOpen: false,
      closedAt: NOW + 1,
    });
  });

  test('from done reopens its items', async () => {
    await saveWorkflow([{ ...REVIEW, category: 'done' }]);
    await runPendingSweeps();
    await saveWorkflow([REVIEW]);
    await runPendingSweeps();
    expect(await readItem()).toEqual(item);
  });

  test.each(JOB_ORDERS)('twice leaves the later category, jobs %s', async order => {
    await saveWorkflow([{ ...REVIEW, category: 'done' }]);
    await saveWorkflow([{ ...REVIEW, category: 'open' }]);
    await runPendingSweeps(order);
    expect(await readItem()).toEqual({ ...item, stateCategory: 'open' });
  });
});
