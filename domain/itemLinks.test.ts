import fc from 'fast-check';
import { buildItemLink, parseItemLink } from './itemLinks';

test('builds a link with an optional tab', () => {
  expect(buildItemLink('OPS-14')).toBe('intray://item/OPS-14');
  expect(buildItemLink('OPS-14', 'chat')).toBe('intray://item/OPS-14?tab=chat');
});

test.each([
  [' intray://item/ops-14/\n', null],
  ['intray://item/OPS-14?tab=unknown', null],
  ['intray://item/OPS-14?source=mail&tab=chat#top', 'chat'],
])('parses %j', (url, tab) => {
  expect(parseItemLink(url)).toEqual({ itemKey: 'OPS-14', tab });
});

test.each([
  '',
  'intray://item/',
  'intray://item/OPS',
  'intray://item/OPS-0',
  'intray://item/O-14',
  'intray://item/OPS-14/delete',
  'intray://item/%E0%A4%A',
  'intray://project/OPS-14',
  'https://item/OPS-14',
])('returns null for %j', url => {
  expect(parseItemLink(url)).toBeNull();
});

test('parses every link that it builds, in any case', () => {
  const itemKeys = fc.stringMatching(/^[A-Z]{2,6}-[1-9]\d{0,6}$/);
  fc.assert(
    fc.property(itemKeys, fc.constantFrom(null, 'chat'), (itemKey, tab) => {
      const link = buildItemLink(itemKey, tab);
      for (const url of [link, link.toLowerCase(), link.toUpperCase()]) {
        expect(parseItemLink(url)).toEqual({ itemKey, tab });
      }
    }),
    { seed: 1 },
  );
});
