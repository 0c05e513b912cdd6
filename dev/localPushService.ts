import { noop } from 'es-toolkit';
import { onIdTokenChanged } from 'firebase/auth';
import {
  collection,
  onSnapshot,
  orderBy,
  query,
  where,
  type FirestoreError,
  type QuerySnapshot,
} from 'firebase/firestore';
import { decodeTimestamps } from '../domain/timestamps';
import type { FirebaseClient } from '../src/repositories/firebaseClient';
import type { NotificationTray } from '../src/services/NotificationTray';
import type { PushService } from '../src/services/PushService';

export const LOCAL_PUSH_TOKEN = 'local-push-token';

function reportListenerError(error: FirestoreError): void {
  // The rules deny a password-only or revoked sign-in. The next ID token starts a new listener.
  if (error.code !== 'permission-denied') {
    console.error('The local push listener failed', error);
  }
}

/** Stands in for a push vendor by listening to the signed-in user's new notifications. */
export function createLocalPushService(
  { auth, firestore }: FirebaseClient,
  tray: NotificationTray,
): PushService {
  async function register(): Promise<string | null> {
    return (await tray.getPermission()) === 'denied' ? null : LOCAL_PUSH_TOKEN;
  }

  function onReceive(handler: (notification: unknown) => void): () => void {
    const subscribedAt = new Date();
    const deliveredIds = new Set<string>();
    let unsubscribeFromQuery: () => void = noop;

    function deliverNewNotifications({ docs }: QuerySnapshot): void {
      for (const snapshot of docs.filter(({ id }) => !deliveredIds.has(id)).reverse()) {
        deliveredIds.add(snapshot.id);
        handler({ ...decodeTimestamps(snapshot.data()), id: snapshot.id });
      }
    }

    const unsubscribeFromAuth = onIdTokenChanged(auth, user => {
      unsubscribeFromQuery();
      if (user) {
        const newNotifications = query(
          collection(firestore, 'notifications'),
          where('userId', '==', user.uid),
          where('at', '>=', subscribedAt),
          orderBy('at', 'desc'),
        );
        unsubscribeFromQuery = onSnapshot(
          newNotifications,
          deliverNewNotifications,
          reportListenerError,
        );
      }
    });

    return () => {
      unsubscribeFromAuth();
      unsubscribeFromQuery();
    };
  }

  return { register, onReceive, show: alert => tray.show(alert) };
}
