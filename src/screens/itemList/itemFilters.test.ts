import {
  ANY_VALUE,
  applyAssignee,
  applyState,
  applyStatus,
  hasConditions,
  INACTIVE_VALUE,
} from './itemFilters';

const projectId = 'ops';

test('a state filters by id within a project', () => {
  expect(applyState({ projectId }, 'done')).toEqual({ projectId, stateId: 'done' });
});

test('a state filters by category across projects', () => {
  expect(applyState({ projectId: null }, 'done')).toEqual({
    projectId: null,
    stateCategory: 'done',
  });
});

test('inactive assignees replace a chosen assignee', () => {
  expect(applyAssignee({ projectId, assigneeId: 'leo' }, INACTIVE_VALUE)).toEqual({
    projectId,
    status: 'inactive',
  });
});

test('an assignee replaces inactive assignees and keeps to open items', () => {
  expect(applyAssignee({ projectId, status: 'inactive' }, 'leo')).toEqual({
    projectId,
    status: 'open',
    assigneeId: 'leo',
  });
});

test('resetting every control leaves no condition', () => {
  const filter = { projectId, stateId: 'open', assigneeId: 'leo', status: 'overdue' };
  const resetFilter = applyStatus(applyState(applyAssignee(filter, ANY_VALUE), ANY_VALUE), 'all');
  expect(hasConditions(resetFilter)).toBe(false);
});
