import path from 'node:path';
import { ACCESS_TABLE } from './cases/accessTable';
import { findCaptures, getCollectionId, readSourceFiles, RULES_SOURCE } from './support/sources';

const MATCH_STATEMENT = /match \/(?!databases\/)(\S+) \{/g;
const COLLECTION_CALL = /(?:createCollection|\.collection(?:Group)?)(?:<.*>)?\(\s*['`](.+?)['`]/g;

test('the access table has a row for exactly the collections of the rules and the functions', () => {
  const ruleCollections = findCaptures(RULES_SOURCE, MATCH_STATEMENT).map(getCollectionId);
  const functionCollections = readSourceFiles('functions/src')
    .flatMap(({ text }) => findCaptures(text, COLLECTION_CALL))
    .map(collectionPath => path.posix.basename(collectionPath));
  const tableCollections = ACCESS_TABLE.map(row => getCollectionId(row.path));

  expect(new Set(tableCollections)).toEqual(new Set([...ruleCollections, ...functionCollections]));
});

test('no recursive wildcard opens a collection that has no row', () => {
  expect(RULES_SOURCE).not.toContain('=**');
});
