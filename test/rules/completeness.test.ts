import { ACCESS_TABLE } from './cases/accessTable';
import { getCollectionId, listCollectionIds, RULES_SOURCE } from './support/sources';

test('the access table has a row for exactly the collections of the rules and the functions', () => {
  const tableCollections = ACCESS_TABLE.map(row => getCollectionId(row.path));

  expect(new Set(tableCollections)).toEqual(listCollectionIds());
});

test('no recursive wildcard opens a collection that has no row', () => {
  expect(RULES_SOURCE).not.toContain('=**');
});
