import { call, fork } from 'typed-redux-saga';
import { createRepositories } from '../repositories';
import type { AppServices } from '../services/AppServices';
import { createStore } from '../store/createStore';
import { waitUntil } from './effects';
import { monitorDevice } from './monitorDevice';
import { runSession } from './runSession';
import { restoreDeviceState, saveDeviceChanges } from './storage/persistDeviceState';

function* runRootSaga() {
  yield* fork(monitorDevice);
  yield* restoreDeviceState();
  yield* fork(saveDeviceChanges);
  while (true) {
    const userId = yield* waitUntil(state => state.session.userId);
    yield* call(runSession, userId);
  }
}

/** Starts the sagas that fill `store`. */
export function startSync(
  services: AppServices,
  repositories = createRepositories(services.firebase),
  store = createStore(),
) {
  store.provideDependencies({ repositories, services });
  return { store, rootTask: store.runSaga(runRootSaga) };
}
