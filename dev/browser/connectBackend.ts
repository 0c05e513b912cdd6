import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import type { NotificationTray, TrayAlert } from '../../src/services/NotificationTray';
import type { PushService } from '../../src/services/PushService';
import { createEmulatorClient } from '../createEmulatorClient';
import { createLocalPushService } from '../localPushService';
import { getPorts, LOOPBACK_HOST } from '../ports';

/** Connects to the emulators, with a `PushService` that records what it shows. */
export function connectBackend(tray: NotificationTray) {
  const firebase = createEmulatorClient({
    host: LOOPBACK_HOST,
    ports: getPorts(Number(location.port)),
    persistence: browserLocalPersistence,
  });
  const localPush = createLocalPushService(firebase, tray);
  const pushes: TrayAlert[] = [];
  const push: PushService = {
    ...localPush,
    show(alert) {
      pushes.push(alert);
      return localPush.show(alert);
    },
  };

  return {
    firebase,
    push,
    getPushes: () => pushes,
    signIn: (customToken: string) => signInWithCustomToken(firebase.auth, customToken),
  };
}
