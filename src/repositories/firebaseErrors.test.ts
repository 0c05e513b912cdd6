import { toAppError } from './firebaseErrors';

it.each([
  ['auth/invalid-credential', 'wrongCredentials'],
  ['auth/wrong-password', 'wrongCredentials'],
  ['auth/user-not-found', 'wrongCredentials'],
  ['auth/too-many-requests', 'limitReached'],
  ['auth/network-request-failed', 'offline'],
  ['functions/internal', 'server'],
  ['functions/unauthenticated', 'unauthenticated'],
  ['permission-denied', 'noAccess'],
  ['aborted', 'server'],
])('maps the code %s to the reason %s', (code, expectedReason) => {
  expect(toAppError({ code }).reason).toBe(expectedReason);
});

it("prefers the failure in a callable error's details", () => {
  const details = { reason: 'forbidden', message: 'Only a lead can do that.', field: 'title' };

  expect(toAppError({ code: 'functions/permission-denied', details })).toMatchObject(details);
});
