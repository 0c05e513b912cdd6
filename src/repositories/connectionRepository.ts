import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  onSnapshot,
} from 'firebase/firestore';
import { toAppError } from './firebaseErrors';
import type { RepositoryContext } from './RepositoryContext';
import type { Subscribe } from './Subscribe';

export function createConnectionRepository({ firestore, watchStalls }: RepositoryContext) {
  return {
    watchStalls,

    /** Reports whether listeners are in step with the server. Shares the profile's watch target. */
    watchLiveness(userId: string): Subscribe<boolean> {
      return (onValue, onError) =>
        onSnapshot(
          doc(firestore, 'users', userId),
          { includeMetadataChanges: true },
          snapshot => onValue(!snapshot.metadata.fromCache),
          error => onError(toAppError(error)),
        );
    },

    /** Reads an absent document, because the SDK answers for a watched one without a round trip. */
    probeServer(userId: string): Promise<boolean> {
      return getDocFromServer(doc(firestore, 'users', userId, 'private', 'probe')).then(
        () => true,
        () => false,
      );
    },

    /** Reopens the streams, which skips the SDK's reconnection back-off of up to 60 s. */
    async restartStreams(): Promise<void> {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
