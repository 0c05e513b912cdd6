import { compact, escape } from 'es-toolkit';
import { collapseWhitespace } from '../../../domain/text';
import type { Mail } from './MailService';

export interface MailBlock {
  /** `quote` is text that a user wrote; `code` is a value to type into the app. */
  kind: 'paragraph' | 'quote' | 'code';
  text: string;
}

interface MailAction {
  label: string;
  url: string;
}

/** Every string is plain text. `renderMail` escapes it. */
export interface MailContent {
  to: string;
  subject: string;
  heading: string;
  blocks: MailBlock[];
  /** A button after the blocks. */
  action?: MailAction;
  /** Why the recipient got this mail. */
  footer: string;
}

// Mail clients drop style sheets, so every element carries an inline style.
const FONT = "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const STYLES = {
  page: `margin:0;padding:24px 16px;background:#F3F4F6;${FONT};word-break:break-word`,
  column: 'max-width:520px;margin:0 auto',
  brand: 'margin:0 0 16px;color:#007A3D;font-size:22px;font-weight:700',
  card: 'padding:24px 24px 8px;background:#FFFFFF;border:1px solid #E5E7EB;border-top:4px solid #00A950;border-radius:12px',
  heading: 'margin:0 0 16px;color:#111827;font-size:20px;line-height:28px',
  paragraph: 'margin:0 0 16px;color:#374151;font-size:15px;line-height:22px',
  quote:
    'margin:0 0 16px;padding:12px 16px;background:#F9FAFB;border-left:4px solid #E5E7EB;color:#111827;font-size:15px;line-height:22px',
  code: 'margin:0 0 16px;padding:16px;background:#E3F6EB;border-radius:8px;color:#007A3D;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center',
  button:
    'display:inline-block;margin:0 0 16px;padding:12px 20px;background:#007A3D;border-radius:8px;color:#FFFFFF;font-size:15px;font-weight:700;line-height:20px;text-decoration:none',
  footer: 'margin:16px 0 0;color:#5F6775;font-size:12px;line-height:18px',
};

function renderParagraph(style: string, text: string): string {
  return `<p style="${style}">${escape(text).replace(/\r?\n/g, '<br>')}</p>`;
}

function renderButton({ label, url }: MailAction): string {
  return `<a href="${escape(url)}" style="${STYLES.button}">${escape(label)}</a>`;
}

function renderHtml({ subject, heading, blocks, action, footer }: MailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(subject)}</title>
</head>
<body style="${STYLES.page}">
<div style="${STYLES.column}">
${renderParagraph(STYLES.brand, 'Intray')}
<div style="${STYLES.card}">
<h1 style="${STYLES.heading}">${escape(heading)}</h1>
${blocks.map(block => renderParagraph(STYLES[block.kind], block.text)).join('\n')}
${action ? renderButton(action) : ''}
</div>
${renderParagraph(STYLES.footer, footer)}
</div>
</body>
</html>`;
}

function renderText({ heading, blocks, action, footer }: MailContent): string {
  return compact([
    heading,
    ...blocks.map(block => block.text),
    action && `${action.label}: ${action.url}`,
    `-- \nIntray\n${footer}\n`,
  ]).join('\n\n');
}

export function renderMail(content: MailContent): Mail {
  return {
    to: content.to,
    subject: collapseWhitespace(content.subject),
    text: renderText(content),
    html: renderHtml(content),
  };
}
