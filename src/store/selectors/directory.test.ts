import { createProject } from '../../../test/support/factories';
import { createInboxStore } from '../../../test/support/inboxStore';
import { projectsReceived } from '../slices/directory';
import { selectUserName } from './directory';

test.each([
  ['Colleague', ['user-9']],
  ['Former member', []],
])('an unloaded user is called %s when the members are %j', (expectedName, memberIds) => {
  const store = createInboxStore([]);
  store.dispatch(projectsReceived([createProject({ memberIds })]));
  expect(selectUserName(store.getState(), 'user-9')).toBe(expectedName);
});
