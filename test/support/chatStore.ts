import { livenessChanged } from '../../src/store/slices/connection';
import { createItem, createMessage, createProject, createUser, NOW } from './factories';
import { createTestStore } from './testStore';

export const MAYA = createUser({ id: 'user-1', displayName: 'Maya Chen' });
export const LENA = createUser({ id: 'user-2', displayName: 'Lena Berg' });

/** Messages `m{firstNumber}` to `m{lastNumber}` from Lena, each sent at `NOW` plus its number. */
export function createMessages(firstNumber: number, lastNumber: number, overrides = {}) {
  return Array.from({ length: lastNumber - firstNumber + 1 }, (_, index) => {
    const number = firstNumber + index;
    return createMessage({
      id: `m${number}`,
      body: `Message ${number}`,
      sentAt: NOW + number,
      ...overrides,
    });
  });
}

/** The page that a query with a limit of `pageSize` returns for `messages`, oldest first. */
export function createNewestPage(messages, pageSize = 50) {
  return { records: messages.slice(-pageSize).reverse(), hasMore: messages.length >= pageSize };
}

/** A store in which Maya is signed in and online, with Lena, project OPS and item OPS-1. */
export function createChatStore(repositories = {}) {
  const storedState = {
    profile: MAYA,
    users: { [MAYA.id]: MAYA, [LENA.id]: LENA },
    projects: { 'project-1': createProject() },
    items: { 'item-1': createItem() },
    readMarkCursor: 0,
  };
  const store = createTestStore(storedState, { repositories });
  store.dispatch(livenessChanged(true));
  return store;
}
