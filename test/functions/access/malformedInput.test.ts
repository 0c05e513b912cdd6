import fc from 'fast-check';
import { testBackend } from '../../support/backend';
import {
  applyMutation,
  createInvalidMutations,
  forgedCursors,
  listOmissions,
  listUnusualMutations,
} from './mutations';
import { OPERATION_TABLE } from './operationTable';
import { getPrivilegedCallerName } from './policies';
import { createScenarioRunner, sendRequest } from './sendRequest';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** Multiplies the number of requests. */
const SCALE = Number(process.env.FUZZ_SCALE ?? 1);
const INVALID_RUN_COUNT = 100 * SCALE;
const CURSOR_RUN_COUNT = 50 * SCALE;
/** Low, because an accepted write needs a new scenario. */
const UNUSUAL_RUN_COUNT = 4 * SCALE;

/** The wording of zod's and JavaScript's own error messages. */
const TECHNICAL_WORDING =
  /invalid (input|option|string|key|element)|unrecognized|expected|received|too (big|small)|undefined|\bnull\b|\[object/i;

function expectClearRefusal({ message, sideEffects }) {
  expect(message).toMatch(/\w+ \w+/);
  expect(message).not.toMatch(TECHNICAL_WORDING);
  expect(sideEffects).toEqual([]);
}

function expectSuccessOrClearRefusal(response) {
  if (response.outcome !== 'ok') {
    expectClearRefusal(response);
  }
}

/** Asserts `check` on the response to each mutation, sent by a caller whom `row` allows. */
function assertResponses(row, mutations, check, parameters) {
  const runInScenario = createScenarioRunner(row);
  const property = fc.asyncProperty(mutations, async mutation => {
    const response = await runInScenario(({ callers, ids }) => {
      const input = applyMutation(row.createInput(ids), mutation);
      return sendRequest(callers[getPrivilegedCallerName(row.policy)], row.operation, input);
    });
    check(response);
  });
  return fc.assert(property, { seed: SEED, endOnFailure: true, ...parameters });
}

/** Sends each of `mutations` once. */
function assertEachResponse(row, mutations, check) {
  const examples = mutations.map(mutation => [mutation]);
  return assertResponses(row, fc.constantFrom(...mutations), check, {
    examples,
    numRuns: examples.length,
  });
}

const PLACEHOLDER_IDS = new Proxy({}, { get: () => 'id' });
const ROWS = OPERATION_TABLE.map(row => ({
  ...row,
  sampleInput: row.createInput(PLACEHOLDER_IDS),
}));

test.each(ROWS)('$title refuses malformed input', row =>
  assertResponses(
    row,
    createInvalidMutations(row.sampleInput),
    response => {
      expect(response.outcome).toBe('invalidInput');
      expectClearRefusal(response);
    },
    { numRuns: INVALID_RUN_COUNT },
  ),
);

test.each(ROWS)('$title accepts or clearly refuses each missing or null field', row =>
  assertEachResponse(row, listOmissions(row.sampleInput), expectSuccessOrClearRefusal),
);

test.each(ROWS.filter(row => listUnusualMutations(row.sampleInput).length > 0))(
  '$title accepts or clearly refuses unusual values',
  row => {
    const mutations = listUnusualMutations(row.sampleInput);
    const count = Math.min(UNUSUAL_RUN_COUNT, mutations.length);
    const subsets = fc.shuffledSubarray(mutations, { minLength: count, maxLength: count });
    const [subset] = fc.sample(subsets, { seed: SEED, numRuns: 1 });
    return assertEachResponse(row, subset, expectSuccessOrClearRefusal);
  },
);

test.each(ROWS.filter(row => 'cursor' in row.sampleInput))(
  '$title accepts or clearly refuses a forged cursor',
  row =>
    assertResponses(
      row,
      forgedCursors.map(value => ({ path: ['cursor'], value })),
      expectSuccessOrClearRefusal,
      { numRuns: CURSOR_RUN_COUNT },
    ),
);

test.each([
  'null',
  '"signUp"',
  '[]',
  '{"operation":"issueToken","input":{}}',
  '{"operation":"issueToken","clientId":"a"}',
  '{"operation":"issueToken","clientId":"a/b","input":{}}',
  '{"operation":"issueToken","clientId":"a","input":{},"uid":"admin"}',
  '{"operation":"issueToken","clientId":"a","input":{"__proto__":{"role":"admin"}}}',
  '{"operation":"constructor","clientId":"a","input":{}}',
  '{"operation":"__proto__","clientId":"a","input":{}}',
  '{"operation":"deleteItem","clientId":"a","input":{"itemId":"a"}}',
  '{"operation":"requestPasswordReset","clientId":"a","input":{"email":"\\ud800@example.test"}}',
])('the deployed accounts callable refuses the body %s', async data => {
  const response = await fetch(`${testBackend.functionsUrl}/accounts`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: `{"data":${data}}`,
  });

  expect(response.status).toBe(400);
  expect((await response.json()).error.details).toMatchObject({
    reason: 'invalidInput',
    message: expect.not.stringMatching(TECHNICAL_WORDING),
  });
});
