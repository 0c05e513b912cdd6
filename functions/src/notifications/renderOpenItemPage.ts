import { buildItemLink, parseItemKey } from '../../../domain/itemLinks';

const STYLE_SHEET = `
:root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; text-align: center }
main { max-width: 20rem; margin: 25vh auto 0 }
a { display: block; margin: 24px 0; padding: 14px; border-radius: 12px; background: #007A3D;
    color: #FFFFFF; font-weight: 600; text-decoration: none }`;

function renderPage(title: string, bodyHtml: string, headHtml = ''): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${headHtml}
<title>${title}</title>
<style>${STYLE_SHEET}</style>
</head>
<body><main><h1>${title}</h1>${bodyHtml}</main></body>
</html>`;
}

/**
 * Renders the page for `?key=OPS-14&tab=chat`. It reads no data, so it reveals nothing about the
 * item, and the only request text in it is a key that passed validation.
 */
export function renderOpenItemPage({ key, tab }: Record<string, unknown>) {
  const itemKey = typeof key === 'string' ? parseItemKey(key) : null;
  if (itemKey === null) {
    const bodyHtml = '<p>Open Intray on your phone and look under Notifications.</p>';
    return { status: 400, html: renderPage('This link is not valid', bodyHtml) };
  }

  const appLink = buildItemLink(itemKey, tab === 'chat' ? 'chat' : null);
  const html = renderPage(
    `Opening ${itemKey}`,
    `<a href="${appLink}">Open in Intray</a>
<p>If nothing happens, open this link on a phone that has Intray installed.</p>`,
    `<meta http-equiv="refresh" content="0; url=${appLink}">`,
  );
  return { status: 200, html };
}
