import { createTestStore } from '../../../test/support/testStore';
import { accountDeletionRefused, accountDeletionRequested, sessionEnded } from './session';

function getEndReasonAfter(...actions) {
  const store = createTestStore();
  actions.forEach(action => store.dispatch(action));
  return store.getState().session.endReason;
}

test('a profile that disappears during a deletion ends the session as deleted', () => {
  expect(getEndReasonAfter(accountDeletionRequested(), sessionEnded('unauthenticated'))).toBe(
    'accountDeleted',
  );
});

test('a refused deletion does not explain a later expiry', () => {
  const endReason = getEndReasonAfter(
    accountDeletionRequested(),
    accountDeletionRefused(),
    sessionEnded('unauthenticated'),
  );

  expect(endReason).toBe('unauthenticated');
});

test('signing out during a deletion stays a sign-out', () => {
  expect(getEndReasonAfter(accountDeletionRequested(), sessionEnded(null))).toBeNull();
});
