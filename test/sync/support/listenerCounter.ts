import type { Repositories } from '../../../src/repositories';
import type { Subscribe } from '../../../src/repositories/Subscribe';

/** Counts a client's active Firestore listeners and its stream restarts. */
export function createListenerCounter() {
  const counts = { activeListeners: 0, streamRestarts: 0 };

  function countListener(subscribe: Subscribe<unknown>): Subscribe<unknown> {
    return (onValue, onError) => {
      const unsubscribe = subscribe(onValue, onError);
      counts.activeListeners++;
      return () => {
        counts.activeListeners--;
        unsubscribe();
      };
    };
  }

  function instrumentRepositories({ auth, ...firestoreRepositories }: Repositories) {
    for (const repository of Object.values(firestoreRepositories)) {
      for (const [name, method] of Object.entries(repository)) {
        if (name.startsWith('watch') && name !== 'watchStalls') {
          repository[name] = (...parameters) => countListener(method(...parameters));
        }
      }
    }
    const { restartStreams } = firestoreRepositories.connection;
    firestoreRepositories.connection.restartStreams = () => {
      counts.streamRestarts++;
      return restartStreams();
    };
  }

  return { counts, instrumentRepositories };
}
