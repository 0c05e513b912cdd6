import { createHash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import moment from 'moment';
import { z } from 'zod';
import { AppError } from '../../../../domain/errors';
import { CODE_MAIL_QUOTAS } from '../../../../domain/operations/accounts';
import { getNetworkPrefix } from '../../core/clientIp';
import { createCollection } from '../../core/collections';

/** `codeMailCounters/{scope}_{expiresAt}`, server-only: the code requests of one clock hour. */
export const codeMailCounters = createCollection(
  'codeMailCounters',
  z.object({ requestCount: z.number(), expiresAt: z.number() }),
);

/** Increments before it reads, so simultaneous requests need no lock and cannot exceed a quota. */
async function incrementCounter(scope: string, expiresAt: number): Promise<number> {
  const reference = codeMailCounters.doc(`${scope}_${expiresAt}`);
  await reference.set({ requestCount: FieldValue.increment(1), expiresAt }, { merge: true });
  return (await reference.get()).data()?.requestCount ?? 0;
}

/** A request that its network's quota refuses does not count against the deployment's. */
export async function consumeMailQuotas(clientIp: string | null, now: number): Promise<void> {
  const resetTime = moment.utc(now).startOf('hour').add(1, 'hour');
  const retryAdvice = `Try again ${resetTime.from(now)}.`;

  if (clientIp !== null) {
    const networkHash = createHash('sha256').update(getNetworkPrefix(clientIp)).digest('hex');
    if ((await incrementCounter(networkHash, resetTime.valueOf())) > CODE_MAIL_QUOTAS.perNetwork) {
      throw new AppError('limitReached', `This network asked for too many codes. ${retryAdvice}`);
    }
  }
  if ((await incrementCounter('all', resetTime.valueOf())) > CODE_MAIL_QUOTAS.perDeployment) {
    logger.warn(`Code mail exceeded the quota of ${CODE_MAIL_QUOTAS.perDeployment} per hour`);
    throw new AppError('limitReached', `Intray cannot send more codes right now. ${retryAdvice}`);
  }
}
