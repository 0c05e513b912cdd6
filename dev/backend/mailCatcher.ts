import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, type Ports } from '../ports';
import { renderMailInbox } from './renderMailInbox';

export interface CaughtMail {
  /** Increases by one with each mail. */
  id: number;
  /** Envelope recipients, in lower case. */
  to: string[];
  from: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: number;
}

interface Mailbox {
  /** Newest first. */
  mails: CaughtMail[];
  /** Recipients for which the SMTP server simulates an outage. */
  refusedRecipients: Set<string>;
}

function createSmtpServer({ mails, refusedRecipients }: Mailbox): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    closeTimeout: 100,
    onAuth: (auth, _session, callback) => callback(null, { user: auth.username }),
    onRcptTo({ address }, _session, callback) {
      const outage = Object.assign(new Error('Service unavailable'), { responseCode: 451 });
      callback(refusedRecipients.has(address.toLowerCase()) ? outage : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(parsed => {
        mails.unshift({
          id: mails.length + 1,
          to: session.envelope.rcptTo.map(recipient => recipient.address.toLowerCase()),
          from: parsed.from?.text ?? '',
          subject: parsed.subject ?? '',
          text: parsed.text ?? '',
          html: parsed.html || '',
          receivedAt: Date.now(),
        });
        callback();
      }, callback);
    },
  });
}

function createInboxServer({ mails, refusedRecipients }: Mailbox): Server {
  return createServer((request, response) => {
    const url = new URL(`http://${LOOPBACK_HOST}${request.url}`);
    const recipient = url.searchParams.get('to')?.toLowerCase() ?? '';
    const matches = mails.filter(mail => !recipient || mail.to.includes(recipient));
    switch (`${request.method} ${url.pathname}`) {
      case 'GET /':
        response.setHeader('Content-Type', 'text/html; charset=utf-8');
        return response.end(renderMailInbox(matches));
      case 'GET /messages':
        response.setHeader('Content-Type', 'application/json');
        return response.end(JSON.stringify(matches));
      case 'PUT /outage':
        refusedRecipients.add(recipient);
        return response.writeHead(204).end();
      case 'DELETE /outage':
        refusedRecipients.delete(recipient);
        return response.writeHead(204).end();
      default:
        return response.writeHead(404).end();
    }
  });
}

/** Starts an SMTP server that keeps mail in memory, and an HTTP server that lists it. */
export async function startMailCatcher(ports: Pick<Ports, 'smtp' | 'mailInbox'>) {
  const mailbox: Mailbox = { mails: [], refusedRecipients: new Set() };
  const smtpServer = createSmtpServer(mailbox);
  const inboxServer = createInboxServer(mailbox);
  smtpServer.on('error', error => console.warn(`Mail catcher: ${error.message}`));
  await once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening');
  await once(inboxServer.listen(ports.mailInbox, LOOPBACK_HOST), 'listening');
  return {
    stop() {
      smtpServer.close();
      inboxServer.close().closeAllConnections();
    },
  };
}
