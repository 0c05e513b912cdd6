import { v1 } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors';
import { auth } from '../../../functions/src/core/firebase';
import { createAllHandlers } from '../support/allHandlers';
import { createOperationCaller } from '../support/callOperation';
import type { OperationRow } from './operationTable';
import { seedScenario, type Caller, type Scenario } from './scenario';

const AUTH_WRITE_METHODS = [
  'createUser',
  'updateUser',
  'deleteUser',
  'revokeRefreshTokens',
] as const;
const FIRESTORE_WRITE_METHODS = ['commit', 'batchWrite'] as const;

const sendMail = jest.fn();
const callOperation = createOperationCaller(createAllHandlers({ send: sendMail }));
const authSpies = AUTH_WRITE_METHODS.map(method => jest.spyOn(auth, method));
const firestoreSpies = FIRESTORE_WRITE_METHODS.map(method =>
  jest.spyOn(v1.FirestoreClient.prototype, method),
);

/** The Firestore writes, Auth changes and mail since the mocks were last cleared. */
function listSideEffects(): unknown[] {
  return [
    ...firestoreSpies.flatMap(spy => spy.mock.calls.flatMap(([request]) => request.writes ?? [])),
    ...authSpies.flatMap(spy => spy.mock.calls),
    ...sendMail.mock.calls,
  ];
}

/**
 * Runs one request in this process and reports its side effects, so calls must not overlap.
 * Rejects with any error that the callable would answer with status 500.
 */
export async function sendRequest({ user, signIn }: Caller, operation, input) {
  jest.clearAllMocks();
  try {
    const result = await callOperation(user, operation, input, { signIn });
    return { outcome: 'ok', result, sideEffects: listSideEffects() };
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    return { outcome: error.reason, message: error.message, sideEffects: listSideEffects() };
  }
}

/** Runs a row's requests on unchanged data. It seeds again only after a request with side effects. */
export function createScenarioRunner({ prepare }: OperationRow) {
  let scenario: Scenario | null = null;

  return async function runInScenario(
    send: (scenario: Scenario) => ReturnType<typeof sendRequest>,
  ) {
    if (!scenario) {
      scenario = await seedScenario();
      await prepare?.(scenario);
    }
    const { orgId } = scenario;
    const response = await send(scenario);
    if (response.sideEffects.length > 0) {
      scenario = null;
    }
    return { ...response, orgId };
  };
}
