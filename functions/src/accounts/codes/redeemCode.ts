import moment from 'moment';
import { AppError } from '../../../../domain/errors';
import { CODE_LIMITS } from '../../../../domain/operations/accounts';
import { firestore } from '../../core/firebase';
import type { RequestContext } from '../../core/handlers';
import {
  getCodeRecordReference,
  hashCode,
  readCodeRecord,
  requireDailyTriesLeft,
  type CodePurpose,
  type StoredCode,
} from './codeRecords';

interface CodeAttempt {
  email: string;
  purpose: CodePurpose;
  code: string;
}

export function createCodeError(message?: string): AppError {
  return new AppError('wrongCode', message, 'code');
}

function requireValidCode(storedCode: StoredCode | null, now: number): StoredCode {
  if (
    !storedCode ||
    moment(now).diff(storedCode.sentAt, 'minutes') >= CODE_LIMITS.lifetimeMinutes
  ) {
    throw createCodeError();
  }
  if (storedCode.wrongTryCount >= CODE_LIMITS.wrongTriesPerCode) {
    throw createCodeError('Too many wrong tries for this code. Ask for a new one.');
  }
  return storedCode;
}

/**
 * Marks the code as used and returns its random id, or throws. Only a replay of the same `clientId`
 * can use it again, so a request that was interrupted or lost its reply can be repeated.
 */
export async function redeemCode(
  { email, purpose, code }: CodeAttempt,
  { clientId, now }: RequestContext,
): Promise<string> {
  const reference = getCodeRecordReference(email);

  const codeId = await firestore.runTransaction(async transaction => {
    const record = await readCodeRecord(transaction, email, now);
    requireDailyTriesLeft(record, now);
    const storedCode = requireValidCode(record.codes[purpose], now);

    if (hashCode(code, storedCode.id) !== storedCode.hash) {
      const wrongTryCount = storedCode.wrongTryCount + 1;
      transaction.set(reference, {
        ...record,
        codes: { ...record.codes, [purpose]: { ...storedCode, wrongTryCount } },
        wrongTryTimes: [...record.wrongTryTimes, now],
      });
      // Throwing here would roll back the count.
      return null;
    }

    if (storedCode.redeemedBy !== null && storedCode.redeemedBy !== clientId) {
      throw createCodeError('That code was already used. Sign in with the password you chose.');
    }
    transaction.set(reference, {
      ...record,
      codes: { ...record.codes, [purpose]: { ...storedCode, redeemedBy: clientId } },
    });
    return storedCode.id;
  });

  if (codeId === null) {
    throw createCodeError();
  }
  return codeId;
}
