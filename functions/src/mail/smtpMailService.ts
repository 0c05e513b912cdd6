import { logger } from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';
import { AppError } from '../../../domain/errors';
import type { MailService } from './MailService';

export interface SmtpSettings {
  host: string;
  port: number;
  /** Empty for a server that needs no authentication. */
  user: string;
  password: string;
  /** An address, or `Name <address>`. */
  from: string;
}

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];
const IMPLICIT_TLS_PORT = 465;
const TIMEOUT_MS = 10_000;

export function createTransportOptions({ host, port, user, password }: SmtpSettings) {
  return {
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    // Without this, nodemailer sends plain text to a server that offers no STARTTLS.
    requireTLS: !LOOPBACK_HOSTS.includes(host),
    auth: user === '' ? undefined : { user, pass: password },
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
}

/** `getSettings` runs on each send, because secrets can be read only inside a handler. */
export function createSmtpMailService(getSettings: () => SmtpSettings): MailService {
  return {
    async send({ to, subject, text, html }) {
      const settings = getSettings();
      try {
        await createTransport(createTransportOptions(settings)).sendMail({
          from: settings.from,
          // nodemailer would parse a string as a list of recipients.
          to: { name: '', address: to },
          subject,
          text,
          html,
          // RFC 3834: suppresses out-of-office replies.
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        logger.error(`SMTP delivery through ${settings.host}:${settings.port} failed`, error);
        throw Object.assign(new AppError('mailUnavailable'), { cause: error });
      }
    },
  };
}
