import { configureStore } from '@reduxjs/toolkit';
import { stateRestored } from '../../src/store/events';
import { rootReducer } from '../../src/store/rootReducer';
import { dayChanged } from '../../src/store/slices/device';
import { sessionRestored, signedIn } from '../../src/store/slices/session';
import type { StoredState } from '../../src/store/storedState';
import type { WorkItem } from '../../domain/models';
import { createProject, createUser, TODAY } from './factories';

/** A store without sagas, in which `user-1` has synced an inbox of `items`. */
export function createInboxStore(items: WorkItem[] = [], overrides: Partial<StoredState> = {}) {
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaults => getDefaults({ immutableCheck: false, serializableCheck: false }),
  });
  store.dispatch(signedIn('user-1'));
  store.dispatch(dayChanged(TODAY));
  store.dispatch(
    stateRestored({
      profile: createUser(),
      projects: { 'project-1': createProject() },
      items: Object.fromEntries(items.map(item => [item.id, item])),
      assignedIds: items.map(item => item.id),
      readMarkCursor: 0,
      ...overrides,
    }),
  );
  store.dispatch(sessionRestored());
  return store;
}
