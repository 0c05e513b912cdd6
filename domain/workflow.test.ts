import { omit, range } from 'es-toolkit';
import { createProject } from '../test/support/factories';
import { LIMITS } from './limits';
import {
  DEFAULT_STATES,
  findWorkflowError,
  getFirstOpenState,
  getRejectedState,
  workflowField,
} from './workflow';

const drafts = DEFAULT_STATES.map(state => omit(state, ['order']));
const withoutState = id => drafts.filter(state => state.id !== id);
const withState = fields => [...drafts, { id: 'new', name: 'New', category: 'open', ...fields }];
const createDrafts = stateCount => [
  ...drafts,
  ...range(drafts.length, stateCount).map(index => ({
    id: `state-${index}`,
    name: `State ${index}`,
    category: 'inProgress',
  })),
];

test('the default states are Open, In Progress, Rejected and Done', () => {
  expect(drafts.map(state => state.name)).toEqual(['Open', 'In Progress', 'Rejected', 'Done']);
});

test.each([
  ['the default states', drafts],
  ['no state in progress', withoutState('inProgress')],
  ['the maximum number of states', createDrafts(LIMITS.statesPerProject)],
])('accepts a workflow with %s', (_, states) => {
  expect(findWorkflowError(states)).toBeNull();
});

test.each([
  ['no open state', withoutState('open'), 'at least one state in the Open'],
  ['no done state', withoutState('done'), 'at least one state in the Done'],
  ['no rejected state', withoutState('rejected'), 'exactly one state in the Rejected'],
  ['two rejected states', withState({ category: 'rejected' }), 'exactly one state in the Rejected'],
  ['a repeated id', withState({ id: 'open' }), 'only once'],
  ['too many states', createDrafts(LIMITS.statesPerProject + 1), 'at most 20 states'],
])('refuses a workflow with %s', (_, states, expectedMessage) => {
  expect(findWorkflowError(states)).toContain(expectedMessage);
});

test('names that differ only in case, accents or spaces are duplicates', () => {
  const result = workflowField.safeParse(withState({ name: '  in   prógress ' }));
  expect(result.error.issues[0].message).toBe('There is already a state named “in prógress”.');
});

test('finds the first open state and the rejected state in any order', () => {
  const states = withState({}).reverse();
  const project = createProject({ states: states.map((state, order) => ({ ...state, order })) });
  expect(getFirstOpenState(project).id).toBe('new');
  expect(getRejectedState(project).id).toBe('rejected');
});
