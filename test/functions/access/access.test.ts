import { mapValues, pickBy } from 'es-toolkit';
import { getOperationArea, operationInputs } from '../../../domain/operations';
import { callItems, searchItemIds } from '../support/items';
import { OPERATION_TABLE } from './operationTable';
import { getPrivilegedCallerName } from './policies';
import { seedScenario } from './scenario';
import { createScenarioRunner, sendRequest } from './sendRequest';

/** The names of the target ids that `createInput` reads. */
function findUsedIdNames(createInput) {
  const idNames = [];
  createInput(new Proxy({}, { get: (_ids, name) => idNames.push(name) }));
  return idNames;
}

test('every operation has a row', () => {
  const operations = OPERATION_TABLE.map(row => row.operation);
  expect(new Set(operations)).toEqual(new Set(Object.keys(operationInputs)));
});

describe.each(OPERATION_TABLE)('$title', row => {
  const { operation, policy, createInput } = row;
  const runInScenario = createScenarioRunner(row);
  const responses = {};

  const sendAs = (callerName, getOverrides = _scenario => ({})) =>
    runInScenario(scenario => {
      const caller = scenario.callers[callerName];
      const input = createInput({ ...caller.targetIds, ...getOverrides(scenario) });
      return sendRequest(caller, operation, input);
    });

  beforeAll(async () => {
    for (const callerName of Object.keys(policy)) {
      responses[callerName] = await sendAs(callerName);
    }
  });

  test('answers each kind of caller as its policy says', () => {
    expect(mapValues(responses, response => response.outcome)).toEqual(policy);
  });

  test('has side effects exactly when it is an allowed write', () => {
    const isWrite = getOperationArea(operation) !== 'queries' && operation !== 'issueToken';
    const writers = pickBy(responses, response => response.sideEffects.length > 0);
    const expectedWriters = pickBy(policy, outcome => isWrite && outcome === 'ok');

    expect(Object.keys(writers)).toEqual(Object.keys(expectedWriters));
  });

  test('sets updatedAt in each write of a project', () => {
    const projectWrites = Object.values(responses)
      .flatMap(response => response.sideEffects)
      .filter(write => write.update?.name.includes('/documents/projects/'));
    const setsUpdatedAt = write =>
      write.updateTransforms?.some(transform => transform.fieldPath === 'updatedAt');

    expect(projectWrites.filter(write => !setsUpdatedAt(write))).toEqual([]);
  });

  test("neither returns nor writes the organization's data for a foreign admin", () => {
    const { orgId, ...response } = responses.foreignAdmin;
    expect(JSON.stringify(response)).not.toContain(orgId);
  });

  for (const idName of findUsedIdNames(createInput)) {
    const sendWithId = getId =>
      sendAs(getPrivilegedCallerName(policy), scenario => ({ [idName]: getId(scenario) }));

    test(`refuses another organization's ${idName}`, async () => {
      expect(await sendWithId(({ foreignIds }) => foreignIds[idName])).toMatchObject({
        outcome: expect.stringMatching(/^(noAccess|notFound|invalidInput)$/),
        sideEffects: [],
      });
    });

    // The Admin SDK would resolve `ID/` and `/ID` to the document itself.
    test.each(['ID/', '/ID', 'ID/chatMessages', 'ID/private/settings', '../users/ID'])(
      `refuses %s as ${idName}`,
      async template => {
        const response = await sendWithId(({ ids }) => template.replace('ID', ids[idName]));
        expect(response).toMatchObject({ outcome: 'invalidInput', sideEffects: [] });
      },
    );
  }
});

test('searchItems finds an item only for the users of its project', async () => {
  const { callers, ids } = await seedScenario();
  const input = { projectId: ids.projectId, title: 'Audit', assigneeId: ids.ownerId };
  const { itemId } = await callItems(callers.lead.user, 'createItem', input);

  expect(await searchItemIds(callers.member.user, 'audit')).toEqual([itemId]);
  for (const callerName of ['invitee', 'foreignAdmin', 'colleague', 'removedMember']) {
    expect(await searchItemIds(callers[callerName].user, 'audit')).toEqual([]);
  }
});
