import type { DocumentReference } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { z } from 'zod';
import { DEFAULT_SETTINGS, isToggleOn } from '../../../domain/models';
import { isNotificationSilenced } from '../../../domain/notificationText';
import { canReadProject } from '../../../domain/rights';
import { collections, getSettingsReference } from '../core/collections';
import type { MailService } from '../mail/MailService';
import type { MailJob } from './mailJobs';
import { renderNotificationMail } from './renderNotificationMail';
import { storedNotifications } from './writeNotifications';

interface MailOptions {
  mailService: MailService;
  openItemUrl: string;
}

/**
 * An SMTP 5xx reply to the recipient or to the message, which no retry changes. A 5xx reply to the
 * login or the sender is a configuration error, so that mail is retried.
 */
const permanentRefusalSchema = z.object({
  cause: z.object({ command: z.enum(['RCPT TO', 'DATA']), responseCode: z.number().min(500) }),
});

/**
 * Mails the notifications of `job` that still exist and that the user's current settings and
 * access allow. Rejects when delivery failed and a retry can succeed.
 */
export async function sendNotificationMail(
  { userId, mailGroupId }: MailJob,
  { mailService, openItemUrl }: MailOptions,
): Promise<void> {
  const [userSnapshot, settingsSnapshot, notificationSnapshots] = await Promise.all([
    collections.users.doc(userId).get(),
    getSettingsReference(userId).get(),
    storedNotifications.where('userId', '==', userId).where('mailGroupId', '==', mailGroupId).get(),
  ]);
  const user = userSnapshot.data();
  const settings = settingsSnapshot.data() ?? DEFAULT_SETTINGS;
  if (!user?.active || !isToggleOn(settings, 'mail')) {
    return;
  }

  const notifications = notificationSnapshots.docs
    .map(snapshot => snapshot.data())
    .filter(notification => canReadProject(user, notification.projectId))
    .filter(notification => !isNotificationSilenced(notification, settings));
  const mail = renderNotificationMail(user.email, notifications, openItemUrl);
  if (!mail) {
    return;
  }

  try {
    await mailService.send(mail);
  } catch (error) {
    if (!permanentRefusalSchema.safeParse(error).success) {
      throw error;
    }
    logger.warn(`SMTP permanently refused mail group ${mailGroupId} for user ${userId}`);
  }
}

/** Deletes the job only after sending, so a crash can repeat a mail but cannot lose one. */
export async function runMailJob(
  jobReference: DocumentReference<MailJob>,
  options: MailOptions,
): Promise<void> {
  const job = (await jobReference.get()).data();
  if (job) {
    await sendNotificationMail(job, options);
    await jobReference.delete();
  }
}
