import { difference } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import moment from 'moment';
import { z } from 'zod';
import { AppError } from '../../../../domain/errors';
import { LIMITS } from '../../../../domain/limits';
import { INVITATION_LIMITS } from '../../../../domain/operations/organization';
import { createCollection } from '../../core/collections';
import { firestore } from '../../core/firebase';
import type { RequestContext } from '../../core/handlers';

const LOG_WINDOW_MS = moment.duration(1, 'hour').asMilliseconds();

const mailLogSchema = z.object({
  id: z.string(),
  /** Oldest first. */
  entries: z.array(
    z.object({ email: z.string(), clientId: z.string(), time: z.number(), failed: z.boolean() }),
  ),
  /** For the TTL policy only. */
  expiresAt: z.number(),
});
export type MailLog = z.infer<typeof mailLogSchema>;

/**
 * `invitationMailLogs/{orgId}`: server-only. The invitation mail of the last hour. It enforces the
 * hourly limits, and detects replays in place of a receipt, which cannot record a later failure.
 */
export const invitationMailLogs = createCollection('invitationMailLogs', mailLogSchema);

export async function readMailLog(
  transaction: Transaction,
  orgId: string,
  now: number,
): Promise<MailLog> {
  const stored = (await transaction.get(invitationMailLogs.doc(orgId))).data();
  return {
    id: orgId,
    entries: stored?.entries.filter(entry => entry.time > now - LOG_WINDOW_MS) ?? [],
    expiresAt: now + LOG_WINDOW_MS,
  };
}

export function wasMailedByRequest(log: MailLog, email: string, clientId: string): boolean {
  return log.entries.some(
    entry => entry.email === email && entry.clientId === clientId && !entry.failed,
  );
}

export function hasLastMailFailed(log: MailLog, email: string): boolean {
  return log.entries.findLast(entry => entry.email === email)?.failed ?? false;
}

function requireWithinHourlyLimits(log: MailLog, emails: string[]): void {
  const sentEntries = log.entries.filter(entry => !entry.failed);
  const remainingCount = LIMITS.invitationsPerHour - sentEntries.length;
  if (emails.length > remainingCount) {
    throw new AppError(
      'limitReached',
      `An organization can send ${LIMITS.invitationsPerHour} invitations an hour, and yours has ${remainingCount} left. Try again later.`,
    );
  }

  const { mailsPerAddressPerHour } = INVITATION_LIMITS;
  for (const email of emails) {
    if (sentEntries.filter(entry => entry.email === email).length >= mailsPerAddressPerHour) {
      throw new AppError(
        'limitReached',
        `${email} was invited ${mailsPerAddressPerHour} times in the last hour. Try again later.`,
      );
    }
  }
}

/** Logs one mail to each of `emails`, or throws if that would exceed an hourly limit. */
export function reserveMail(
  transaction: Transaction,
  log: MailLog,
  emails: string[],
  { clientId, now }: RequestContext,
): void {
  requireWithinHourlyLimits(log, emails);
  const newEntries = emails.map(email => ({ email, clientId, time: now, failed: false }));
  transaction.set(invitationMailLogs.doc(log.id), {
    ...log,
    entries: [...log.entries, ...newEntries],
  });
}

/** Failed mail counts against no limit, so only the newest failures are kept, to bound the log. */
export function recordFailedMail(
  orgId: string,
  emails: string[],
  { clientId, now }: RequestContext,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const log = await readMailLog(transaction, orgId, now);
    const entries = log.entries.map(entry =>
      entry.clientId === clientId && emails.includes(entry.email)
        ? { ...entry, failed: true }
        : entry,
    );
    const oldFailures = entries.filter(entry => entry.failed).slice(0, -LIMITS.invitationsPerHour);
    transaction.set(invitationMailLogs.doc(orgId), {
      ...log,
      entries: difference(entries, oldFailures),
    });
  });
}
