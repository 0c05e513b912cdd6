import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createSmtpMailService } from './smtpMailService';

const smtpHost = defineString('SMTP_HOST', { description: 'Host name of the SMTP server' });
const smtpPort = defineInt('SMTP_PORT', {
  default: 587,
  description: 'Port of the SMTP server: 465 for implicit TLS, any other for STARTTLS',
});
const smtpUser = defineString('SMTP_USER', {
  default: '',
  description: 'SMTP user name; empty for a server that needs no authentication',
});
const smtpPassword = defineSecret('SMTP_PASSWORD');
const mailFrom = defineString('MAIL_FROM', {
  description: 'Sender of all mail, such as "Intray <intray@example.com>"',
});

/** A function that uses `configuredMailService` must pass these as its `secrets` option. */
export const MAIL_SECRETS = [smtpPassword];

export const configuredMailService = createSmtpMailService(() => ({
  host: smtpHost.value(),
  port: smtpPort.value(),
  user: smtpUser.value(),
  password: smtpPassword.value(),
  from: mailFrom.value(),
}));
