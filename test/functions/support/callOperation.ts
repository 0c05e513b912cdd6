import { randomUUID } from 'node:crypto';
import { countBy, Mutex, retry } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import { toFailure } from '../../../domain/errors';
import type { User } from '../../../domain/models';
import type { OperationInput, OperationName, OperationResult } from '../../../domain/operations';
import { dispatchOperation } from '../../../functions/src/core/callable';
import type { SignIn } from '../../../functions/src/core/caller';
import { NOW } from '../../support/factories';

export interface CallOptions {
  /** The server's clock. Defaults to `NOW`. */
  now?: number;
  /** Repeat a value to replay a request. */
  clientId?: string;
  clientIp?: string;
  /** Overrides claims of the default sign-in, which is a custom-token sign-in at `now`. */
  signIn?: Partial<SignIn>;
}

/** The emulator also reports an aborted transaction as closed, to a read that was under way. */
function isLockContention(error: unknown): boolean {
  const { code, message } = error as Error & { code?: unknown };
  return code === GrpcStatus.ABORTED || message.includes('Transaction is invalid or closed');
}

const MAX_RETRY_COUNT = 5;
const retryMutex = new Mutex();

/**
 * Repeats a request that lock contention aborted, one request at a time like the outbox. The
 * emulator ends a deadlock only by timing out, so simultaneous repeats could starve each other.
 */
async function retryOnContention<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    if (!isLockContention(error)) {
      throw error;
    }
  }
  await retryMutex.acquire();
  try {
    return await retry(request, { retries: MAX_RETRY_COUNT, shouldRetry: isLockContention });
  } finally {
    retryMutex.release();
  }
}

/** Returns a function that runs an operation of `handlers` in this process, as `user` or signed out. */
export function createOperationCaller(handlers: Parameters<typeof dispatchOperation>[0]) {
  return async function callOperation<Name extends OperationName>(
    user: Pick<User, 'id'> | null,
    operation: Name,
    input: OperationInput<Name>,
    options: CallOptions = {},
  ): Promise<OperationResult<Name>> {
    const { now = NOW, clientId = randomUUID(), clientIp = null } = options;
    const claims = { provider: 'custom', authTime: Math.floor(now / 1000), validAfter: 0 };
    const signIn = user && { uid: user.id, ...claims, ...options.signIn };
    const body = { operation, clientId, input };
    const request = () => dispatchOperation(handlers, body, { signIn, clientIp, now });
    return (await retryOnContention(request)) as OperationResult<Name>;
  };
}

/** Awaits simultaneous `calls`, and counts them by outcome: `ok` or the failure's reason. */
export async function countOutcomes(calls: Promise<unknown>[]): Promise<Record<string, number>> {
  const results = await Promise.allSettled(calls);
  return countBy(results, result =>
    result.status === 'fulfilled' ? 'ok' : toFailure(result.reason).reason,
  );
}
