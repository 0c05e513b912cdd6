import { createSnippet, findHighlightRanges, parseSearchQuery } from '.';

test.each([
  ['sens rep', 'Replace the sensor', ['Rep', 'sens']],
  ['cafe', 'Cafés and cafe\u0301s', ['Café', 'cafe\u0301']],
  ['strass', 'Straßenbahn', ['Straß']],
  ['上海', '我们明天去上海开会', ['上海']],
  ['fix', '🔥 Fix it', ['Fix']],
  ['ops 12', 'OPS-120', ['OPS', '12']],
  ['redism message re', 'RedisMessageBus', ['RedisMessage']],
  ['ensor', 'sensor', []],
])('%s in "%s" highlights %j', (query, text, expectedParts) => {
  const ranges = findHighlightRanges(text, parseSearchQuery(query));
  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expectedParts);
});

test.each([
  ['Check the\nvalve today', 'Check the valve today'],
  [
    'After the night shift ended, someone saw that the valve leaks',
    '…someone saw that the valve leaks',
  ],
  ['Nothing relevant', null],
])('the snippet of %j for "valve" is %j', (text, expectedSnippet) => {
  expect(createSnippet(text, parseSearchQuery('valve'))).toBe(expectedSnippet);
});
