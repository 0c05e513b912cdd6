import { suggestProjectKey } from './projectKey';

test.each([
  ['Plant Operations', 'PO'],
  ['  website ', 'WEB'],
  ['Équipe d’été', 'ED'],
  ['HR', 'HR'],
  ['a b c d e f g h', 'ABCDEF'],
  ['X', ''],
  ['2027 运营', ''],
])('the name %j suggests the key %j', (name, expectedKey) => {
  expect(suggestProjectKey(name, [])).toBe(expectedKey);
});

test('skips keys that are in use', () => {
  expect(suggestProjectKey('Plant Operations', ['PO', 'PLA'])).toBe('PLAN');
});
