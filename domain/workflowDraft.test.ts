import {
  createWorkflowDraft,
  deleteState,
  moveState,
  rebaseDraft,
  restoreState,
  upsertState,
} from './workflowDraft';

const OPEN = { id: 'open', name: 'Open', category: 'open' };
const DOING = { id: 'doing', name: 'Doing', category: 'inProgress' };
const REJECTED = { id: 'rejected', name: 'Rejected', category: 'rejected' };
const DONE = { id: 'done', name: 'Done', category: 'done' };
const REVIEW = { id: 'review', name: 'Review', category: 'inProgress' };
const TRIAGE = { id: 'triage', name: 'Triage', category: 'open' };
const DRAFT = createWorkflowDraft([OPEN, DOING, REJECTED, DONE]);

test('a new state follows the last state of its category', () => {
  expect(upsertState(DRAFT, REVIEW).states).toEqual([OPEN, DOING, REVIEW, REJECTED, DONE]);
});

test('a recategorized state keeps its index', () => {
  const editedState = { ...DOING, category: 'done' };
  expect(upsertState(DRAFT, editedState).states).toEqual([OPEN, editedState, REJECTED, DONE]);
});

test('a state moves to the given index', () => {
  expect(moveState(DRAFT, OPEN, 1).states).toEqual([DOING, OPEN, REJECTED, DONE]);
});

test('deleting a replacement redirects the items that it was to take', () => {
  const draft = deleteState(deleteState(DRAFT, 'open', 'doing'), 'doing', 'done');
  expect(draft.replacements).toEqual({ open: 'done', doing: 'done' });
});

test('restoring a deleted state restores its index and drops its replacement', () => {
  expect(restoreState(deleteState(DRAFT, 'doing', 'done'), DOING)).toEqual(DRAFT);
});

describe('rebaseDraft', () => {
  test('keeps the states that either side added', () => {
    const draft = rebaseDraft(upsertState(DRAFT, REVIEW), [TRIAGE, ...DRAFT.states]);
    expect(draft.states).toEqual([TRIAGE, OPEN, DOING, REVIEW, REJECTED, DONE]);
  });

  test('drops the states that either side deleted', () => {
    const draft = rebaseDraft(deleteState(DRAFT, 'doing', null), [DOING, REJECTED, DONE]);
    expect(draft.states).toEqual([REJECTED, DONE]);
  });

  test('merges changes to different fields of one state', () => {
    const latestStates = [OPEN, { ...DOING, category: 'open' }, REJECTED, DONE];
    const draft = rebaseDraft(upsertState(DRAFT, { ...DOING, name: 'Next' }), latestStates);
    expect(draft.states[1]).toEqual({ id: 'doing', name: 'Next', category: 'open' });
  });

  test('takes the latest order if the draft did not reorder', () => {
    const draft = rebaseDraft(upsertState(DRAFT, REVIEW), [DONE, OPEN, DOING, REJECTED]);
    expect(draft.states).toEqual([DONE, OPEN, DOING, REVIEW, REJECTED]);
  });

  test("keeps the draft's order if it reordered", () => {
    const draft = rebaseDraft(moveState(DRAFT, DONE, 2), [...DRAFT.states, REVIEW]);
    expect(draft.states).toEqual([OPEN, DOING, REVIEW, DONE, REJECTED]);
  });
});
