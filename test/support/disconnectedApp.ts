import { createBrowserTray } from '../../dev/browser/browserTray';
import { projectsReceived } from '../../src/store/slices/directory';
import { assignedItemsReceived } from '../../src/store/slices/items';
import { profileReceived, signedIn } from '../../src/store/slices/session';
import { createRequestMonitor } from '../../src/repositories/requestMonitor';
import { startLaunch } from '../../src/sync/startLaunch';
import { startSync } from '../../src/sync/startSync';
import { createProject, createUser } from './factories';
import { createMemoryStorage } from './memoryStorage';

const unsubscribe = () => {};

const reportOnce = value => handler => {
  setTimeout(() => handler(value), 0);
  return unsubscribe;
};

/** Repositories whose listeners never report and whose requests never settle. */
function createUnresponsiveRepositories(overrides) {
  const { trackRequest, watchStalls } = createRequestMonitor();
  const repository = new Proxy(
    { watchStalls, ...overrides },
    {
      get: (methods, name: string) =>
        methods[name] ??
        (() =>
          name.startsWith('watch') ? () => unsubscribe : trackRequest(new Promise(() => {}))),
    },
  );
  return new Proxy({}, { get: () => repository });
}

/**
 * Launches the real store and sagas on the storage `values`, against a server that never answers.
 * With `isStreamOpen`, Auth and the stream first report success. Requires Jest's fake timers.
 */
export async function launchDisconnectedApp(
  values = new Map<string, string>(),
  {
    getCapacity = () => Infinity,
    isStreamOpen = false,
    repositoryMethods = {},
    storageMethods = {},
    firstFrameActions = [],
  } = {},
) {
  const services = {
    storage: { ...createMemoryStorage(values, getCapacity), ...storageMethods },
    device: { onConnectivityChange: reportOnce(true), onForegroundChange: reportOnce(true) },
    tray: createBrowserTray({ permission: 'granted' }, () => {}).tray,
  };
  const openStream = {
    watchUserId: () => reportOnce(createUser().id),
    watchLiveness: () => reportOnce(true),
  };
  const repositories = createUnresponsiveRepositories({
    ...(isStreamOpen && openStream),
    ...repositoryMethods,
  });
  const { store, snapshotRestoration } = startLaunch(services);
  const states = [store.getState()];
  store.subscribe(() => states.push(store.getState()));
  await snapshotRestoration;
  firstFrameActions.forEach(action => store.dispatch(action));
  startSync(services, repositories, store);
  await jest.advanceTimersByTimeAsync(10);

  /** Dispatches `actions`, and lets the delayed cache save run. */
  async function dispatchAndSave(...actions) {
    actions.forEach(action => store.dispatch(action));
    await jest.advanceTimersByTimeAsync(1000);
  }

  const signInWithInbox = items =>
    dispatchAndSave(signedIn(createUser().id)).then(() =>
      dispatchAndSave(
        profileReceived(createUser()),
        projectsReceived([createProject()]),
        assignedItemsReceived({ projectIds: [createProject().id], items }),
      ),
    );

  return { store, states, values, dispatchAndSave, signInWithInbox };
}
