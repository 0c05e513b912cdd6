import createSagaMiddleware from 'redux-saga';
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

/** Creates the store and starts the sagas that fill it. */
export function startSync(
  services: AppServices,
  repositories = createRepositories(services.firebase),
) {
  const dependencies = { repositories, services };
  const sagaMiddleware = createSagaMiddleware({ context: dependencies });
  const store = createStore(dependencies, sagaMiddleware);
  const rootTask = sagaMiddleware.run(runRootSaga);
  return { store, rootTask };
}
