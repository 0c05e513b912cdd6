import { randomUUID } from 'node:crypto';
import { countBy } from 'es-toolkit';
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

/**
 * Returns a function that runs an operation of `handlers` in this process, as `user` or signed
 * out. Like the outbox, it repeats a request whose transaction was aborted by lock contention.
 */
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
    try {
      const body = { operation, clientId, input };
      return (await dispatchOperation(handlers, body, {
        signIn,
        clientIp,
        now,
      })) as OperationResult<Name>;
    } catch (error) {
      if (!isLockContention(error)) {
        throw error;
      }
      return callOperation(user, operation, input, { ...options, clientId });
    }
  };
}

/** Awaits simultaneous `calls`, and counts them by outcome: `ok` or the failure's reason. */
export async function countOutcomes(calls: Promise<unknown>[]): Promise<Record<string, number>> {
  const results = await Promise.allSettled(calls);
  return countBy(results, result =>
    result.status === 'fulfilled' ? 'ok' : toFailure(result.reason).reason,
  );
}
