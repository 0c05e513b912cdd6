import type { Transaction } from 'firebase-admin/firestore';
import moment from 'moment';
import { z } from 'zod';
import { AppError } from '../../../domain/errors';
import type { User } from '../../../domain/models';
import type {
  AreaOperationName,
  OperationArea,
  OperationName,
  OperationResult,
  ParsedInput,
} from '../../../domain/operations';
import { requireActiveUser, requireCustomSignIn, type SignIn } from './caller';
import { collections, createCollection } from './collections';
import { firestore } from './firebase';
import { getDocument, prefetchDocuments } from './transactionReads';

export interface RequestContext {
  operation: string;
  clientId: string;
  signIn: SignIn | null;
  /** Null when the request did not pass a proxy that reports it. */
  clientIp: string | null;
  /** The server's clock, in epoch milliseconds. */
  now: number;
}

export interface CallerContext extends RequestContext {
  caller: User;
}

export interface WriteContext extends CallerContext {
  transaction: Transaction;
}

export type Handler<Name extends OperationName, Context = RequestContext> = (
  input: ParsedInput<Name>,
  context: Context,
) => Promise<OperationResult<Name>>;

export type AreaHandlers<Area extends OperationArea> = {
  [Name in AreaOperationName<Area>]: Handler<Name>;
};

/** Longer than a device plausibly stays offline with an unacknowledged write. */
const RECEIPT_LIFETIME_MS = moment.duration(180, 'days').asMilliseconds();

/** `receipts/{uid}_{clientId}`: the result of a successful write, returned again on a replay. */
export const receipts = createCollection(
  'receipts',
  z.object({
    userId: z.string(),
    operation: z.string(),
    result: z.unknown(),
    expiresAt: z.number(),
  }),
);

/** Most operations begin by reading the item that their input names. */
function listItemReferences(input: object) {
  return 'itemId' in input ? [collections.workItems.doc(String(input.itemId))] : [];
}

/** Runs `handler` for an active, fully signed-in user. */
export function withCaller<Name extends OperationName>(
  handler: Handler<Name, CallerContext>,
): Handler<Name> {
  return async (input, context) => {
    const signIn = requireCustomSignIn(context.signIn);
    const userSnapshot = await collections.users.doc(signIn.uid).get();
    return handler(input, { ...context, caller: requireActiveUser(signIn, userSnapshot.data()) });
  };
}

/**
 * Runs `handler` for an active, fully signed-in user in one transaction that also stores its
 * result, so a replayed `clientId` acts once. A refusal rolls back and stores nothing.
 */
export function withTransaction<Name extends OperationName>(
  handler: Handler<Name, WriteContext>,
): Handler<Name> {
  return async (input, context) => {
    const signIn = requireCustomSignIn(context.signIn);
    const receiptReference = receipts.doc(`${signIn.uid}_${context.clientId}`);

    return firestore.runTransaction(async transaction => {
      const userReference = collections.users.doc(signIn.uid);
      await prefetchDocuments(transaction, [
        userReference,
        receiptReference,
        ...listItemReferences(input),
      ]);
      const caller = requireActiveUser(signIn, await getDocument(transaction, userReference));

      const receipt = await getDocument(transaction, receiptReference);
      if (receipt) {
        if (receipt.operation !== context.operation) {
          throw new AppError('invalidInput', 'This request was already used.', 'clientId');
        }
        return receipt.result as OperationResult<Name>;
      }

      const result = await handler(input, { ...context, caller, transaction });
      transaction.create(receiptReference, {
        userId: caller.id,
        operation: context.operation,
        result,
        expiresAt: context.now + RECEIPT_LIFETIME_MS,
      });
      return result;
    });
  };
}
