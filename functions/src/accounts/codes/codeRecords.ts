import { createHmac } from 'node:crypto';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import moment from 'moment';
import { z } from 'zod';
import { AppError } from '../../../../domain/errors';
import { CODE_LIMITS } from '../../../../domain/operations/accounts';
import { createCollection } from '../../core/collections';
import { hashEmail } from '../hashEmail';

export const HOUR_MS = moment.duration(1, 'hour').asMilliseconds();
const DAY_MS = moment.duration(1, 'day').asMilliseconds();

const codePurposeSchema = z.enum(['signUp', 'passwordReset']);
export type CodePurpose = z.infer<typeof codePurposeSchema>;

const storedCodeSchema = z.object({
  /** Random. Also the salt of `hash`. */
  id: z.string(),
  hash: z.string(),
  sentAt: z.number(),
  wrongTryCount: z.number(),
  /** The `clientId` of the request that sent the code. */
  sentBy: z.string(),
  /** The `clientId` of the request that used the code. */
  redeemedBy: z.string().nullable(),
});
export type StoredCode = z.infer<typeof storedCodeSchema>;

const codeRecordSchema = z.object({
  codes: z.record(codePurposeSchema, storedCodeSchema.nullable()),
  /** Epoch milliseconds of the mail sent in the last hour. */
  mailTimes: z.array(z.number()),
  /** Epoch milliseconds of the wrong tries in the last day. */
  wrongTryTimes: z.array(z.number()),
  /** For the TTL policy only. */
  expiresAt: z.number(),
});
export type CodeRecord = z.infer<typeof codeRecordSchema>;

/** `verificationCodes/{hash of the address}`: server-only. An address's codes and rate limits. */
export const codeRecords = createCollection('verificationCodes', codeRecordSchema);

export function getCodeRecordReference(email: string): DocumentReference<CodeRecord> {
  return codeRecords.doc(hashEmail(email));
}

/** Returns the record of `email` as of `now`: without the events that no limit counts any more. */
export async function readCodeRecord(
  transaction: Transaction,
  email: string,
  now: number,
): Promise<CodeRecord> {
  const stored = (await transaction.get(getCodeRecordReference(email))).data();
  return {
    codes: stored?.codes ?? { signUp: null, passwordReset: null },
    mailTimes: stored?.mailTimes.filter(time => time > now - HOUR_MS) ?? [],
    wrongTryTimes: stored?.wrongTryTimes.filter(time => time > now - DAY_MS) ?? [],
    expiresAt: now + DAY_MS,
  };
}

export function requireDailyTriesLeft({ wrongTryTimes }: CodeRecord, now: number): void {
  if (wrongTryTimes.length >= CODE_LIMITS.wrongTriesPerDay) {
    const retryTime = moment(Math.min(...wrongTryTimes) + DAY_MS);
    throw new AppError(
      'limitReached',
      `Too many wrong codes for this address. Try again ${retryTime.from(now)}.`,
    );
  }
}

export function hashCode(code: string, salt: string): string {
  return createHmac('sha256', salt).update(code).digest('hex');
}
