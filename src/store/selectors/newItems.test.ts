import { createItem, NOW } from '../../../test/support/factories';
import { createInboxStore } from '../../../test/support/inboxStore';
import { selectIsNew } from './newItems';

const createMarks = seenAssignedAt => ({
  readMarks: { 'item-1': { projectId: 'project-1', seenAssignedAt, seenThroughAt: 0 } },
});

test.each([
  ['assigned by a colleague', true, {}, {}],
  ['routed back after it was opened', true, {}, createMarks(NOW - 1)],
  ['that was opened', false, {}, createMarks(NOW)],
  ['that the user assigned to themselves', false, { assignedBy: 'user-1' }, {}],
  ['of a colleague', false, { assigneeId: 'user-3' }, {}],
  ['whose read mark may not have arrived', false, {}, { readMarkCursor: null }],
])('an item %s has New = %s', (_name, expected, fields, storedState) => {
  const item = createItem(fields);
  expect(selectIsNew(createInboxStore([item], storedState).getState(), item)).toBe(expected);
});
