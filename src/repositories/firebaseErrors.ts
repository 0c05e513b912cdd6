import { z } from 'zod';
import { AppError, failureSchema, type ErrorReason } from '../../domain/errors';

const firebaseErrorSchema = z.object({ code: z.string(), details: z.unknown().optional() });

const REASONS_BY_CODE: Record<string, ErrorReason> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/too-many-requests': 'limitReached',
  'auth/user-disabled': 'deactivated',
  'auth/network-request-failed': 'offline',
  'functions/deadline-exceeded': 'offline',
  'functions/unauthenticated': 'unauthenticated',
  'invalid-argument': 'invalidInput',
  'not-found': 'notFound',
  'permission-denied': 'noAccess',
  unauthenticated: 'unauthenticated',
  unavailable: 'offline',
};

/** Maps an SDK error. An unreachable callable is indistinguishable from a 500: both are `server`. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  const failure = failureSchema.safeParse(firebaseError?.details).data;
  if (failure) {
    return new AppError(failure.reason, failure.message, failure.field);
  }
  return new AppError(REASONS_BY_CODE[firebaseError?.code ?? ''] ?? 'server');
}
