import { createInboxStore } from '../../../test/support/inboxStore';
import { userRemoved } from '../slices/directory';
import { selectUserName } from './directory';

test('a user who has not been loaded is called Colleague', () => {
  expect(selectUserName(createInboxStore([]).getState(), 'user-9')).toBe('Colleague');
});

test('a user whom the server did not return is called Former member', () => {
  const store = createInboxStore([]);
  store.dispatch(userRemoved('user-9'));
  expect(selectUserName(store.getState(), 'user-9')).toBe('Former member');
});
