import { createItem, NOW } from '../../test/support/factories';
import { matchesQuery, parseSearchQuery, rankMatches } from '.';

const matchesTitle = (query, title) => matchesQuery(createItem({ title }), parseSearchQuery(query));
const rankKeys = (items, query) =>
  rankMatches(items, parseSearchQuery(query)).map(item => item.key);

test.each([
  ['cafe', 'Café opening'],
  ['CAFÉ', 'cafe opening'],
  ['cafes', 'Cafe\u0301s'],
  ['strasse', 'Straße'],
  ['istanbul', 'İSTANBUL'],
  ['ΚΟΣ', 'κόσμος'],
  ['прив', 'Привет'],
  ['ｏｐｅｎ', 'Open'],
  ['sens  press', 'Replace the pressure sensor'],
  ['"pressure", (sensor)', 'pressure_sensor.yml'],
  ['上海', '我们明天去上海开会'],
  ['海', '我们明天去上海开会'],
  ['api上海', '修复上海的API错误'],
  ['サーバー', '本番サーバーを再起動'],
  ['서버', '운영서버를 재시작'],
  ['messagebus', 'RedisMessageBus'],
  ['parser', 'getXMLParser'],
  ['vitamin c', 'Vitamin C order'],
  ['internationalization', 'Internationalization plan'],
])('%s finds "%s"', (query, title) => {
  expect(matchesTitle(query, title)).toBe(true);
});

test.each([
  ['ensor', 'Replace the sensor'],
  ['sensor valve', 'Replace the sensor'],
  ['海上', '我们明天去上海开会'],
  ['vitamin d', 'Vitamin C order'],
  ['internationalization', 'Internationalisation plan'],
  ['ls', 'URLs'],
  ['.*', 'Replace the sensor'],
])('%s does not find "%s"', (query, title) => {
  expect(matchesTitle(query, title)).toBe(false);
});

test('words match across the key, the title and the description', () => {
  const item = createItem({ title: 'Sensor', description: 'In bay two' });
  expect(matchesQuery(item, parseSearchQuery('bay ops sensor'))).toBe(true);
});

test.each(['OPS-12', 'ops-12', 'ops 12', 'ops12', '12', '#12'])(
  '%s ranks OPS-12 before OPS-120',
  query => {
    const items = [120, 12, 13].map(number => createItem({ number, createdAt: NOW + number }));
    expect(rankKeys(items, query)).toEqual(['OPS-12', 'OPS-120']);
  },
);

test('ranks title matches before description matches, each newest first', () => {
  const items = [
    createItem({ number: 1, title: 'Valve', createdAt: NOW + 1 }),
    createItem({ number: 2, title: 'Valve', createdAt: NOW + 2 }),
    createItem({ number: 3, description: 'Valve', createdAt: NOW + 3 }),
  ];
  expect(rankKeys(items, 'valve')).toEqual(['OPS-2', 'OPS-1', 'OPS-3']);
});
