import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { createEmulatorClient } from '../../../dev/createEmulatorClient';
import type { QueuedWrite } from '../../../domain/queuedWrites';
import { firestore } from '../../../functions/src/core/firebase';
import { createRepositories, type Repositories } from '../../../src/repositories';
import type { AppServices } from '../../../src/services/AppServices';
import type { NotificationTray } from '../../../src/services/NotificationTray';
import type { AppDispatch } from '../../../src/store/createStore';
import type { OutboxItem } from '../../../src/store/outboxEntry';
import type { RootState } from '../../../src/store/rootReducer';
import { selectIsLive } from '../../../src/store/selectors/device';
import { selectIsRestoringCache } from '../../../src/store/selectors/launchSnapshot';
import { selectOutboxEntries } from '../../../src/store/selectors/outbox';
import { signedIn } from '../../../src/store/slices/session';
import { watchStarted, type WatchTopic } from '../../../src/store/slices/watches';
import { startSync } from '../../../src/sync/startSync';
import { queueWrite } from '../../../src/usecases/queueWrite';
import { retryIfCancelled } from '../../functions/support/documents';
import { testBackend } from '../../support/backend';
import { createMemoryStorage } from '../../support/memoryStorage';
import { waitUntil } from '../../support/waitUntil';
import { startFaultProxy } from './faultProxy';

// The SDK logs every injected fault as an error.
setLogLevel('silent');

export interface Credentials {
  id: string;
  customToken: string;
}

interface SyncClientOptions extends Partial<Pick<AppServices, 'tray' | 'push'>> {
  /** For runs with many cuts, whose abandoned listeners would overload the emulator. */
  reportsCuts?: boolean;
  /** Runs on each launch before the sagas start, to observe or interrupt repository calls. */
  instrumentRepositories?(repositories: Repositories): void;
}

const SILENT_TRAY: NotificationTray = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  openSystemSettings: async () => {},
  show: async () => {},
  dismiss: async () => {},
  dismissAll: async () => {},
  setBadgeCount: async () => {},
  onPress: () => () => {},
};

const openClients: { close(): Promise<void> }[] = [];

export async function closeSyncClients(): Promise<void> {
  await Promise.all(openClients.splice(0).map(client => client.close()));
  // Returns once the emulator accepts commits again.
  await retryIfCancelled(() => firestore.doc('probes/commit').set({ id: randomUUID() }));
}

function createFlag() {
  const emitter = new EventEmitter();
  let value = true;
  return {
    set(nextValue: boolean) {
      value = nextValue;
      emitter.emit('change', value);
    },
    subscribe(handler: (value: boolean) => void) {
      handler(value);
      emitter.on('change', handler);
      return () => emitter.off('change', handler);
    },
  };
}

/** One device without screens: the real store, sagas and repositories behind a fault proxy. */
export async function createSyncClient(user: Credentials, options: SyncClientOptions = {}) {
  const proxy = await startFaultProxy(options);
  const storage = { values: new Map<string, string>(), capacity: Infinity };
  const network = createFlag();
  const foreground = createFlag();
  let credentials = user;

  async function launchApp() {
    const firebase = createEmulatorClient({
      host: testBackend.host,
      ports: proxy.ports,
      persistence: inMemoryPersistence,
      appName: randomUUID(),
    });
    // Stands in for the sign-in that Auth restores on a phone.
    await signInWithCustomToken(firebase.auth, credentials.customToken);
    const repositories = createRepositories(firebase);
    options.instrumentRepositories?.(repositories);
    const services: AppServices = {
      firebase,
      storage: createMemoryStorage(storage.values, () => storage.capacity),
      device: { onConnectivityChange: network.subscribe, onForegroundChange: foreground.subscribe },
      tray: options.tray ?? SILENT_TRAY,
      push: options.push,
      clipboard: { setString() {} },
      DatePicker: () => null,
      setPlatformColorScheme() {},
    };
    return { firebase, ...startSync(services, repositories) };
  }

  let app = await launchApp();

  const getState = () => app.store.getState();
  const dispatch = (action => app.store.dispatch(action)) as AppDispatch;
  const waitForState = <Value>(selector: (state: RootState) => Value) =>
    waitUntil(() => selector(getState()), { description: selector.toString() });

  /** Stops the app without warning. Storage keeps only what was written before this call. */
  async function killApp() {
    if (app.rootTask.isRunning()) {
      storage.values = new Map(storage.values);
      app.rootTask.cancel();
      proxy.dropConnections();
      await deleteApp(app.firebase.auth.app);
    }
  }

  const client = {
    proxy,
    storage,
    getState,
    dispatch,
    waitForState,
    killApp,
    setForeground: foreground.set,

    setNetwork(hasNetwork: boolean) {
      proxy.setMode(hasNetwork ? 'pass' : 'refuse');
      network.set(hasNetwork);
    },

    async restart() {
      await killApp();
      app = await launchApp();
      await waitForState(
        state => state.session.status !== 'restoring' && !selectIsRestoringCache(state),
      );
    },

    async signIn(nextUser: Credentials) {
      credentials = nextUser;
      await waitForState(state => state.session.status === 'signedOut');
      await signInWithCustomToken(app.firebase.auth, credentials.customToken);
      dispatch(signedIn(credentials.id));
      await waitForState(state => {
        const projectIds = state.session.profile?.projectIds;
        return selectIsLive(state) && projectIds?.every(id => state.directory.projects[id]);
      });
    },

    watch: (topic: WatchTopic, watcherId: string = randomUUID()) =>
      dispatch(watchStarted({ watcherId, topic })),

    /** Returns the id of the new outbox entry. */
    queueWrite(item: OutboxItem, write: QueuedWrite, id: string = randomUUID()) {
      const refusal = dispatch(queueWrite(item, write, { id }));
      if (refusal) {
        throw new Error(refusal);
      }
      return id;
    },

    /** Resolves once every outbox entry is completed or refused. */
    waitForOutbox: () =>
      waitForState(state => selectOutboxEntries(state).every(entry => entry.status === 'refused')),

    waitForStoredText: (text: string) =>
      waitUntil(() => [...storage.values.values()].some(value => value.includes(text))),

    async close() {
      await killApp();
      proxy.close();
    },
  };

  openClients.push(client);
  await client.signIn(user);
  return client;
}
