import { createInboxStore } from '../../../test/support/inboxStore';
import { livenessChanged } from '../slices/connection';
import { selectIsForeignItemKey } from './itemKeys';

function isForeignKey(itemKey, { isLive = true, ...storedState } = {}) {
  const store = createInboxStore([], storedState);
  store.dispatch(livenessChanged(isLive));
  return selectIsForeignItemKey(store.getState(), itemKey);
}

test.each([
  ['OPS-7', false],
  ['OPSX-7', true],
  ['OP-7', true],
])('for a member of OPS, %s is foreign: %p', (itemKey, expected) => {
  expect(isForeignKey(itemKey)).toBe(expected);
});

test('no key is foreign before the server has answered', () => {
  expect(isForeignKey('WEB-1', { isLive: false })).toBe(false);
});

test("no key is foreign before the user's projects have loaded", () => {
  expect(isForeignKey('WEB-1', { projects: {} })).toBe(false);
});
