import { AppError } from '../../../domain/errors';
import type { Mail } from '../../../functions/src/mail/MailService';

/** An in-memory `MailService` that fails for the addresses in `unavailableEmails`. */
export function createFakeMailService() {
  const sentMail: Mail[] = [];
  const unavailableEmails = new Set<string>();
  return {
    unavailableEmails,
    /** Oldest first. */
    listMail: (email: string) => sentMail.filter(mail => mail.to === email),
    async send(mail: Mail) {
      if (unavailableEmails.has(mail.to)) {
        throw new AppError('mailUnavailable');
      }
      sentMail.push(mail);
    },
  };
}
