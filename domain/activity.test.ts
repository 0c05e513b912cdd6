import { createItemChange, createRouteEvent, NOW, TODAY } from '../test/support/factories';
import { describeActivity, mergeActivityPages } from './activity';

const CREATED_AT = NOW - 1;
const CONTEXT = {
  viewerId: 'user-1',
  itemCreatedAt: CREATED_AT,
  today: TODAY,
  getUserName: userId => ({ 'user-2': 'Ravi', 'user-3': 'Lena' })[userId],
};
const IN_REVIEW = { name: 'In Review', category: 'inProgress' };

test.each([
  ['Ravi created it and assigned it to you', { at: CREATED_AT }],
  ['Ravi created it', { at: CREATED_AT, toUserId: 'user-2' }],
  ['Ravi assigned it to Lena', { toUserId: 'user-3' }],
  ['You assigned it to yourself', { fromUserId: 'user-1' }],
  ['Ravi routed it to you: “Spare is in bay 2”', { kind: 'route', reason: 'Spare is in bay 2' }],
  ['Ravi routed it to you and moved it to In Review', { kind: 'route', state: IN_REVIEW }],
  [
    'Ravi rejected it to you: “Missing spec”',
    { kind: 'reject', reason: 'Missing spec', state: { name: 'Rejected', category: 'rejected' } },
  ],
])('a hand-over reads: %s', (expected, overrides) => {
  expect(describeActivity(createRouteEvent(overrides), CONTEXT)).toBe(expected);
});

test.each([
  ['You moved it to In Review', { state: IN_REVIEW }],
  ['You set the priority to High', { priority: 'high' }],
  ['You set the due date to Fri 15 Jan', { dueDate: '2027-01-15' }],
  ['You set the estimate to 2.5 h', { estimateHours: 2.5 }],
  ['You removed the due date and removed the estimate', { dueDate: null, estimateHours: null }],
  [
    'You renamed it to “Fix it”, edited the description and changed the type to Bug',
    { title: 'Fix it', description: true, type: 'bug' },
  ],
])('a field change reads: %s', (expected, fields) => {
  expect(describeActivity(createItemChange({ actorId: 'user-1', fields }), CONTEXT)).toBe(expected);
});

describe('mergeActivityPages', () => {
  const createPage = (times, hasMore) => ({
    records: times.map(at => createRouteEvent({ at })),
    hasMore,
  });

  test('interleaves complete pages, newest first', () => {
    const pages = [createPage([4, 1], false), createPage([3, 2], false)];
    expect(mergeActivityPages(pages)).toEqual(createPage([4, 3, 2, 1], false));
  });

  test('omits events that are older than the end of an incomplete page', () => {
    const pages = [createPage([9, 1], false), createPage([8, 7], true)];
    expect(mergeActivityPages(pages)).toEqual(createPage([9, 8, 7], true));
  });
});
