import { rangeRight } from 'es-toolkit';
import { createNotification } from '../../../test/support/factories';
import { renderNotificationMail } from './renderNotificationMail';

const OPEN_ITEM_URL = 'https://functions.example.test/openItem';

function renderMailFor(...overrides) {
  return renderNotificationMail(
    'maya@example.test',
    overrides.map(createNotification),
    OPEN_ITEM_URL,
  );
}

test('a rejection says who, what and why', () => {
  const { subject, text } = renderMailFor({ cause: 'reject', preview: 'Missing spec' });

  expect(subject).toBe('Lena rejected an item to you: OPS-1 Replace the pressure sensor');
  expect(text).toContain('Reason: “Missing spec”');
  expect(text).toContain('Lena Fischer');
});

test.each([
  ['assigned', '?key=OPS-1'],
  ['mention', '?key=OPS-1&tab=chat'],
])('type %s links to %s', (type, queryString) => {
  expect(renderMailFor({ type }).text).toContain(`${OPEN_ITEM_URL}${queryString}\n`);
});

test('markup and line breaks in user text stay text', () => {
  const userText = '<b>R&D</b>\r\nBcc: x';
  const mail = renderMailFor({ itemTitle: userText, actorName: '<b>Lena', preview: userText });

  expect(mail.subject).toBe('<b>Lena assigned you an item: OPS-1 <b>R&D</b> Bcc: x');
  expect(mail.html).toContain('&lt;b&gt;R&amp;D&lt;/b&gt;');
  expect(mail.html).not.toContain('<b>');
});

test('a bulk assignment lists the first 20 items by number and counts the rest', () => {
  const assignments = rangeRight(1, 26).map(number => ({ itemKey: `OPS-${number}` }));
  const { subject, text } = renderMailFor(...assignments);

  expect(subject).toBe('Lena assigned you 25 items');
  expect(text.match(/^OPS-/gm)).toHaveLength(20);
  expect(text).toContain('OPS-20 Replace the pressure sensor\n\n…and 5 more items.');
});
