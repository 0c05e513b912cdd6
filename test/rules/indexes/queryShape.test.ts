import { DOCUMENT_ID_FIELD, getRequiredIndex } from './queryShape';

const equality = fieldPath => ({ fieldPath, kind: 'equality' });
const range = fieldPath => ({ fieldPath, kind: 'range' });
const ascending = fieldPath => ({ fieldPath, order: 'ASCENDING' });
const descending = fieldPath => ({ fieldPath, order: 'DESCENDING' });

const EMPTY_SHAPE = { collectionGroup: 'notes', filters: [], sortFields: [], aggregatedFields: [] };

test.each([
  ['equality filters', { filters: [equality('a'), equality('b')] }],
  [
    'a range on the sort field',
    { filters: [range('a'), range('a')], sortFields: [descending('a')] },
  ],
  [
    'a sort with the id as tiebreaker',
    { sortFields: [descending('a'), descending(DOCUMENT_ID_FIELD)] },
  ],
  [
    'equality in id order',
    { filters: [equality('a')], sortFields: [ascending(DOCUMENT_ID_FIELD)] },
  ],
])('single-field indexes serve %s', (_name, shape) => {
  expect(getRequiredIndex({ ...EMPTY_SHAPE, ...shape })).toBeNull();
});

test.each([
  [
    'equality with a sort',
    { filters: [equality('c'), equality('b')], sortFields: [descending('a')] },
    [ascending('b'), ascending('c'), descending('a')],
  ],
  [
    'equality with a range',
    { filters: [range('a'), equality('b')] },
    [ascending('b'), ascending('a')],
  ],
  [
    'equality with a sum',
    { filters: [equality('b')], aggregatedFields: ['a'] },
    [ascending('b'), ascending('a')],
  ],
  [
    'equality with array-contains',
    { filters: [equality('a'), { fieldPath: 'b', kind: 'contains' }] },
    [{ fieldPath: 'b', arrayConfig: 'CONTAINS' }, ascending('a')],
  ],
  [
    'a sort with the id in the opposite order',
    { sortFields: [descending('a'), ascending(DOCUMENT_ID_FIELD)] },
    [descending('a'), ascending(DOCUMENT_ID_FIELD)],
  ],
])('%s needs a composite index', (_name, shape, expectedFields) => {
  expect(getRequiredIndex({ ...EMPTY_SHAPE, ...shape }).fields).toEqual(expectedFields);
});
