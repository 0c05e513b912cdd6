import { describe, expect, test } from '@jest/globals';
import { renderMail, type MailContent } from './renderMail';

const CONTENT: MailContent = {
  to: 'leo@acme.test',
  subject: 'OPS-1 was assigned to you',
  heading: 'Renew the certificate',
  blocks: [{ kind: 'quote', text: 'R&D needs it\nby Friday' }],
  action: { label: 'Open OPS-1', url: 'https://intray.test/items/1' },
  footer: 'You can turn these off in Settings.',
};

describe('renderMail', () => {
  test('puts all content, unescaped, in the text part', () => {
    expect(renderMail(CONTENT).text.split('\n\n')).toEqual([
      'Renew the certificate',
      'R&D needs it\nby Friday',
      'Open OPS-1: https://intray.test/items/1',
      '-- \nIntray\nYou can turn these off in Settings.\n',
    ]);
  });

  test('keeps line breaks in the HTML part', () => {
    expect(renderMail(CONTENT).html).toContain('R&amp;D needs it<br>by Friday');
  });

  test('escapes markup in every field of the HTML part', () => {
    const markup = '"><img src=x>';
    const { html } = renderMail({
      to: CONTENT.to,
      subject: markup,
      heading: markup,
      blocks: [{ kind: 'paragraph', text: markup }],
      action: { label: markup, url: markup },
      footer: markup,
    });
    expect(html).not.toContain('<img');
    expect(html.match(/&quot;&gt;&lt;img src=x&gt;/g)).toHaveLength(6);
  });

  test('keeps the subject on one line', () => {
    expect(renderMail({ ...CONTENT, subject: 'One\r\nTwo' }).subject).toBe('One Two');
  });
});
