import { createItem } from '../../test/support/factories';
import { appendResultPage, startSearch } from './results';

const createPumpItem = (number: number) => createItem({ number, title: 'Pump', createdAt: number });
const getKeys = results => results.items.map(item => item.key);

describe('startSearch', () => {
  test.each(['', ' p ', 'p'.repeat(201)])('ignores text of an invalid length (%#)', text => {
    expect(startSearch(text, [createPumpItem(1)], null)).toBeNull();
  });

  test('lists cached matches while the server is still to be asked', () => {
    const results = startSearch('pum', [createPumpItem(1), createItem({ number: 2 })], null);
    expect(results).toMatchObject({ items: [{ key: 'OPS-1' }], status: 'loading' });
  });

  test('needs no server for text without words', () => {
    expect(startSearch('??', [], null).status).toBe('complete');
  });

  test('keeps the results when only whitespace changes', () => {
    const previous = startSearch('pump', [], null);
    expect(startSearch('pump ', [], previous)).toBe(previous);
  });

  test('keeps earlier server results that still match', () => {
    const items = [createPumpItem(1), createItem({ number: 2, title: 'Purge' })];
    const previous = appendResultPage(startSearch('pu', [], null), { items, nextCursor: null });
    expect(getKeys(startSearch('pum', [], previous))).toEqual(['OPS-1']);
  });
});

describe('appendResultPage', () => {
  const cachedResults = startSearch('pump', [createPumpItem(2)], null);

  test('adds new rows under the rows on screen, once each', () => {
    const page = { items: [3, 2, 1].map(createPumpItem), nextCursor: null };
    expect(getKeys(appendResultPage(cachedResults, page))).toEqual(['OPS-2', 'OPS-3', 'OPS-1']);
  });

  test.each(['OPS-12', 'ops-12', 'ops 12', '12'])(
    '"%s" puts OPS-12 above a cached OPS-120',
    text => {
      const results = startSearch(text, [createPumpItem(120)], null);
      const page = { items: [createPumpItem(12)], nextCursor: null };
      expect(getKeys(appendResultPage(results, page))).toEqual(['OPS-12', 'OPS-120']);
    },
  );

  test.each([
    ['adds a row', [1], 'next', 'partial'],
    ['adds no row', [2], 'next', 'loading'],
    ['is the last', [], null, 'complete'],
  ])('sets the status after a page that %s', (_case, numbers, nextCursor, expectedStatus) => {
    const page = { items: numbers.map(createPumpItem), nextCursor };
    expect(appendResultPage(cachedResults, page).status).toBe(expectedStatus);
  });
});
