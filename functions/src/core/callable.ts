import { logger } from 'firebase-functions/logger';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { AppError, parseInput, toFailure, type ErrorReason } from '../../../domain/errors';
import {
  operationEnvelopeSchema,
  operationInputs,
  type OperationName,
} from '../../../domain/operations';
import type { SignIn } from './caller';
import { parseClientIp } from './clientIp';
import type { Handler, RequestContext } from './handlers';

type Handlers = { [Name in OperationName]?: Handler<Name> };

const ERROR_CODES: Record<ErrorReason, FunctionsErrorCode> = {
  invalidInput: 'invalid-argument',
  limitReached: 'resource-exhausted',
  conflict: 'failed-precondition',
  archived: 'failed-precondition',
  notFound: 'not-found',
  forbidden: 'permission-denied',
  noAccess: 'permission-denied',
  wrongCredentials: 'invalid-argument',
  wrongCode: 'invalid-argument',
  unverified: 'permission-denied',
  deactivated: 'permission-denied',
  unauthenticated: 'unauthenticated',
  mailUnavailable: 'unavailable',
  offline: 'unavailable',
  server: 'internal',
};

/** Validates a request `body` and runs the handler that it names. */
export async function dispatchOperation(
  handlers: Handlers,
  body: unknown,
  origin: Omit<RequestContext, 'operation' | 'clientId'>,
): Promise<unknown> {
  const { operation, clientId, input } = parseInput(operationEnvelopeSchema, body);
  if (!Object.hasOwn(handlers, operation)) {
    throw new AppError('invalidInput', 'This version of Intray cannot do that.', 'operation');
  }
  const name = operation as OperationName;
  const handler = handlers[name] as Handler<OperationName>;
  return handler(parseInput(operationInputs[name], input), { ...origin, operation, clientId });
}

function getSignIn({ auth }: CallableRequest): SignIn | null {
  if (!auth) {
    return null;
  }
  const { firebase, auth_time: authTime, validAfter } = auth.token;
  return { uid: auth.uid, provider: firebase.sign_in_provider, authTime, validAfter };
}

/** Every failure reaches the client with a `Failure` in the error's `details`. */
export function createCallable(handlers: Handlers, options: CallableOptions = {}) {
  return onCall(options, async request => {
    try {
      return await dispatchOperation(handlers, request.data, {
        signIn: getSignIn(request),
        clientIp: parseClientIp(request.rawRequest.get('X-Forwarded-For')),
        now: Date.now(),
      });
    } catch (error) {
      if (!(error instanceof AppError)) {
        logger.error('Operation failed with an unexpected error', error);
      }
      const failure = toFailure(error);
      throw new HttpsError(ERROR_CODES[failure.reason], failure.message, failure);
    }
  });
}
