import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient, type FirebaseClient } from '../src/repositories/firebaseClient';
import { EMULATOR_PROJECT_ID, FUNCTIONS_REGION } from './emulatorProject';
import type { Ports } from './ports';

export interface EmulatorAddress {
  host: string;
  ports: Pick<Ports, 'auth' | 'firestore' | 'functions'>;
}

interface EmulatorClientOptions extends EmulatorAddress {
  persistence: Persistence;
  appName?: string;
}

export function createEmulatorClient(options: EmulatorClientOptions): FirebaseClient {
  const { host, ports, persistence, appName } = options;
  const client = createFirebaseClient(
    {
      options: { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator-api-key' },
      functionsRegion: FUNCTIONS_REGION,
      forceLongPolling: false,
      appName,
    },
    persistence,
  );
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
