import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore/lite';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import { AppError, failureSchema } from '../../domain/errors';
import {
  getOperationArea,
  type OperationInput,
  type OperationName,
  type OperationResult,
} from '../../domain/operations';
import type { FirebaseClient } from '../../src/repositories/firebaseClient';
import { createEmulatorClient } from '../createEmulatorClient';
import { LOOPBACK_HOST, type Ports } from '../ports';

/** A Node client with the app's privileges: the security rules and caller checks apply to it. */
export interface BackendClient {
  firebase: FirebaseClient;
  /** For single reads and writes. Under load, the emulator's gRPC streams can send corrupt frames. */
  restFirestore: Firestore;
  /** Rejects with an `AppError` when the server refuses. */
  callOperation<Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
    clientId?: string,
  ): Promise<OperationResult<Name>>;
  close(): Promise<void>;
}

function toAppError(error: unknown): AppError | undefined {
  const failure = error instanceof FunctionsError && failureSchema.safeParse(error.details).data;
  return failure ? new AppError(failure.reason, failure.message, failure.field) : undefined;
}

/** Returns a signed-out client. */
export function createBackendClient(ports: Ports): BackendClient {
  const firebase = createEmulatorClient({
    host: LOOPBACK_HOST,
    ports,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  const restFirestore = getFirestore(firebase.auth.app);
  connectFirestoreEmulator(restFirestore, LOOPBACK_HOST, ports.firestore);

  async function callOperation<Name extends OperationName>(
    operation: Name,
    input: OperationInput<Name>,
    clientId: string = randomUUID(),
  ) {
    const area = getOperationArea(operation);
    const callable = httpsCallable<unknown, OperationResult<Name>>(firebase.functions, area);
    try {
      return (await callable({ operation, clientId, input })).data;
    } catch (error) {
      throw toAppError(error) ?? error;
    }
  }

  return { firebase, restFirestore, callOperation, close: () => deleteApp(firebase.auth.app) };
}
