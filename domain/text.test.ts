import fc from 'fast-check';
import { createPreview, foldText, formatCount, truncateText } from './text';

test.each([
  ['Café', 'cafe'],
  ['Cafe\u0301', 'cafe'],
  ['Łukasz Sørensen', 'lukasz sorensen'],
  ['Straße', 'strasse'],
  ['İzmir', 'izmir'],
  ['Nguyễn', 'nguyen'],
  ['ＯＰＳ', 'ops'],
  ['上海', '上海'],
  ['한국', '한국'],
])('foldText(%j) is %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

describe('truncateText', () => {
  test('keeps text that fits exactly', () => {
    expect(truncateText('sensor', 6)).toBe('sensor');
  });

  test('counts the ellipsis in the length', () => {
    expect(truncateText('sensors', 6)).toBe('senso…');
  });

  test('stays within maxLength without splitting a surrogate pair', () => {
    const texts = fc.string({ unit: fc.constantFrom('a', '上', '😀') });
    fc.assert(
      fc.property(texts, fc.integer({ min: 1, max: 12 }), (text, maxLength) => {
        const truncatedText = truncateText(text, maxLength);
        expect(truncatedText.length).toBeLessThanOrEqual(maxLength);
        expect(truncatedText.isWellFormed()).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

test('createPreview returns one line of at most 140 characters', () => {
  expect(createPreview(` Error\n\tat ${'x'.repeat(200)}`)).toBe(`Error at ${'x'.repeat(130)}…`);
});

test.each([
  [[0, 'item'], '0 items'],
  [[1, 'item'], '1 item'],
  [[1200, 'person', 'people'], '1,200 people'],
])('formatCount(...%j) is %j', (parameters, expected) => {
  expect(formatCount(...parameters)).toBe(expected);
});
