import { once } from 'es-toolkit';
import { App } from './App';
import type { BackendServices, DeviceServices } from './services/AppServices';
import { startLaunch } from './sync/startLaunch';
import { waitForNextFrame } from './waitForNextFrame';

/**
 * Returns the root component and its store. The first frame is drawn from the launch snapshot.
 * Only then is `connectBackend` called, and the rest of the app loaded.
 */
export function createApp(
  services: DeviceServices,
  connectBackend: () => Promise<BackendServices>,
) {
  const { store, snapshotRestoration } = startLaunch(services);

  const finishLaunch = once(async () => {
    await snapshotRestoration;
    await waitForNextFrame();
    const [{ createRepositories, FullApp, startSync }, backend] = await Promise.all([
      import('./deferredApp'),
      connectBackend(),
    ]);
    startSync({ ...services, ...backend }, createRepositories(backend.firebase), store);
    return FullApp;
  });

  const Root = () => <App services={services} store={store} finishLaunch={finishLaunch} />;
  return { Root, store };
}
