import { createStore } from '../../src/store/createStore';
import { stateRestored } from '../../src/store/events';
import { sessionRestored, signedIn } from '../../src/store/slices/session';
import { createUser } from './factories';

/** The real store, in which `user-1` has restored `storedState`. No saga runs until `runSaga`. */
export function createTestStore(storedState = {}, { repositories = {}, services = {} } = {}) {
  const store = createStore();
  store.provideDependencies({ repositories, services });
  store.dispatch(signedIn(createUser().id));
  store.dispatch(stateRestored({ profile: createUser(), ...storedState }));
  store.dispatch(sessionRestored());
  return store;
}
