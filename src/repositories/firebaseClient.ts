import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseSettings {
  options: FirebaseOptions;
  functionsRegion: string;
  /** For networks whose proxies buffer streamed responses. */
  forceLongPolling: boolean;
  /** Distinguishes several clients in one process. */
  appName?: string;
}

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(
  settings: FirebaseSettings,
  persistence: Persistence,
): FirebaseClient {
  const app = initializeApp(settings.options, settings.appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, {
      experimentalForceLongPolling: settings.forceLongPolling,
      // The store is the cache. By default the SDK also keeps up to 40 MB of closed queries.
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app, settings.functionsRegion),
  };
}
