import { escape } from 'es-toolkit';
import type { CaughtMail } from './mailCatcher';

const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem }
  article { border-top: 1px solid GrayText; padding: 1rem 0 }
  h2 { font-size: 1.1rem; margin: 0 }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; margin-bottom: 0 }`;

function renderMail(mail: CaughtMail): string {
  return `<article>
    <h2>${escape(mail.subject)}</h2>
    <small>To ${escape(mail.to.join(', '))} · ${new Date(mail.receivedAt).toLocaleString()}</small>
    <pre>${escape(mail.text.trim())}</pre>
  </article>`;
}

export function renderMailInbox(mails: CaughtMail[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>Intray development mail</title>
    <style>${STYLES}</style>
    <h1>Development mail</h1>
    <p>Everything that the local server sent, newest first. <a href="">Refresh</a></p>
    ${mails.map(renderMail).join('') || '<p>No mail yet.</p>'}`;
}
