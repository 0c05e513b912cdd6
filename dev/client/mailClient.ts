import type { CaughtMail } from '../backend/mailCatcher';
import { LOOPBACK_HOST, type Ports } from '../ports';
import { waitUntil } from '../waitUntil';

const CODE_PATTERN = /\b\d{6}\b/;

interface MailFilter {
  /** Tested against the subject and the text. */
  pattern?: RegExp;
  /** Skips the mail with this id and all earlier ones. */
  afterId?: number;
}

/** Returns a client for the mail catcher's HTTP endpoints. */
export function createMailClient(ports: Pick<Ports, 'mailInbox'>) {
  function sendRequest(method: string, endpoint: string, to: string): Promise<Response> {
    const query = new URLSearchParams({ to });
    return fetch(`http://${LOOPBACK_HOST}:${ports.mailInbox}/${endpoint}?${query}`, { method });
  }

  /** Returns the mail sent to `to`, newest first. */
  async function listMail(to: string): Promise<CaughtMail[]> {
    const response = await sendRequest('GET', 'messages', to);
    return JSON.parse(await response.text());
  }

  /** Resolves to the newest matching mail sent to `to`. */
  function waitForMail(to: string, { pattern = /^/, afterId = 0 }: MailFilter = {}) {
    const isMatch = (mail: CaughtMail) =>
      mail.id > afterId && pattern.test(`${mail.subject}\n${mail.text}`);
    return waitUntil(async () => (await listMail(to)).find(isMatch), {
      description: `mail to ${to} that matches ${pattern}`,
    });
  }

  /** Resolves to the newest six-digit code sent to `to`. */
  async function waitForCode(to: string, afterId = 0): Promise<string> {
    const mail = await waitForMail(to, { pattern: CODE_PATTERN, afterId });
    return CODE_PATTERN.exec(`${mail.subject}\n${mail.text}`)![0];
  }

  /** Simulates an SMTP outage for one recipient, so concurrent tests are unaffected. */
  async function setMailOutage(to: string, isDown: boolean): Promise<void> {
    await sendRequest(isDown ? 'PUT' : 'DELETE', 'outage', to);
  }

  return { listMail, waitForMail, waitForCode, setMailOutage };
}
