import createSagaMiddleware from 'redux-saga';
import { createStore } from '../../src/store/createStore';
import { livenessChanged } from '../../src/store/slices/connection';
import { projectsReceived, usersReceived } from '../../src/store/slices/directory';
import { itemReceived } from '../../src/store/slices/items';
import { ownMarksReceived } from '../../src/store/slices/readMarks';
import { profileReceived, signedIn } from '../../src/store/slices/session';
import { createItem, createMessage, createProject, createUser, NOW } from './factories';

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
  const dependencies = { repositories, services: {} };
  const sagaMiddleware = createSagaMiddleware({ context: dependencies });
  const store = createStore(dependencies, sagaMiddleware);
  [
    signedIn(MAYA.id),
    profileReceived(MAYA),
    usersReceived([LENA]),
    projectsReceived([createProject()]),
    itemReceived(createItem()),
    ownMarksReceived([]),
    livenessChanged(true),
  ].forEach(action => store.dispatch(action));
  return { ...store, runSaga: sagaMiddleware.run };
}
