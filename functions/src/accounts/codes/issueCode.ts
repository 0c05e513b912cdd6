import { randomInt, randomUUID } from 'node:crypto';
import moment from 'moment';
import { AppError } from '../../../../domain/errors';
import { CODE_LIMITS } from '../../../../domain/operations/accounts';
import { formatCount } from '../../../../domain/text';
import { firestore } from '../../core/firebase';
import type { RequestContext } from '../../core/handlers';
import {
  getCodeRecordReference,
  hashCode,
  HOUR_MS,
  readCodeRecord,
  requireDailyTriesLeft,
  type CodePurpose,
  type CodeRecord,
  type StoredCode,
} from './codeRecords';
import { consumeMailQuotas } from './mailQuotas';

const CODE_LENGTH = 6;

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
}

function requireResendDelayElapsed(previousCode: StoredCode | null, now: number): void {
  if (!previousCode || previousCode.redeemedBy !== null) {
    return;
  }
  const elapsedSeconds = moment(now).diff(previousCode.sentAt, 'seconds');
  const remainingSeconds = CODE_LIMITS.resendDelaySeconds - elapsedSeconds;
  if (remainingSeconds > 0) {
    throw new AppError(
      'limitReached',
      `We just mailed this address. Try again in ${formatCount(remainingSeconds, 'second')}.`,
    );
  }
}

function requireHourlyMailLeft({ mailTimes }: CodeRecord, now: number): void {
  if (mailTimes.length >= CODE_LIMITS.mailsPerHour) {
    const retryTime = moment(Math.min(...mailTimes) + HOUR_MS);
    throw new AppError(
      'limitReached',
      `An address gets at most ${CODE_LIMITS.mailsPerHour} codes an hour. Try again ${retryTime.from(now)}.`,
    );
  }
}

/** Returns the record as it was before, or null when the request is a replay. */
function storeCode({ email, purpose }: CodeRequest, code: StoredCode): Promise<CodeRecord | null> {
  return firestore.runTransaction(async transaction => {
    const record = await readCodeRecord(transaction, email, code.sentAt);
    if (record.codes[purpose]?.sentBy === code.sentBy) {
      return null;
    }
    requireDailyTriesLeft(record, code.sentAt);
    requireHourlyMailLeft(record, code.sentAt);
    requireResendDelayElapsed(record.codes[purpose], code.sentAt);

    transaction.set(getCodeRecordReference(email), {
      ...record,
      codes: { ...record.codes, [purpose]: code },
      mailTimes: [...record.mailTimes, code.sentAt],
    });
    return record;
  });
}

function rollBackCode(
  { email, purpose }: CodeRequest,
  code: StoredCode,
  previousCode: StoredCode | null,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const record = await readCodeRecord(transaction, email, code.sentAt);
    if (record.codes[purpose]?.id === code.id) {
      transaction.set(getCodeRecordReference(email), {
        ...record,
        codes: { ...record.codes, [purpose]: previousCode },
        mailTimes: record.mailTimes.filter(time => time !== code.sentAt),
      });
    }
  });
}

/**
 * Replaces the address's code, within its rate limits, and passes the new one to `deliverCode`.
 * A failed delivery counts against no limit of the address and leaves the previous code valid.
 */
export async function issueCode(
  request: CodeRequest,
  { clientId, clientIp, now }: RequestContext,
  deliverCode: (code: string) => Promise<void>,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const id = randomUUID();
  const storedCode: StoredCode = {
    id,
    hash: hashCode(code, id),
    sentAt: now,
    wrongTryCount: 0,
    sentBy: clientId,
    redeemedBy: null,
  };

  const previousRecord = await storeCode(request, storedCode);
  if (!previousRecord) {
    return;
  }
  try {
    await consumeMailQuotas(clientIp, now);
    await deliverCode(code);
  } catch (error) {
    await rollBackCode(request, storedCode, previousRecord.codes[request.purpose]);
    throw error;
  }
}
