import { DOCUMENT_ID_FIELD, getRequiredIndex } from './queryShape';

const createEqualityFilter = fieldPath => ({ fieldPath, kind: 'equality' });
const createRangeFilter = fieldPath => ({ fieldPath, kind: 'range' });
const createAscendingField = fieldPath => ({ fieldPath, order: 'ASCENDING' });
const createDescendingField = fieldPath => ({ fieldPath, order: 'DESCENDING' });

const EMPTY_SHAPE = { collectionGroup: 'notes', filters: [], sortFields: [], aggregatedFields: [] };

test.each([
  ['equality filters', { filters: [createEqualityFilter('a'), createEqualityFilter('b')] }],
  [
    'a range on the sort field',
    {
      filters: [createRangeFilter('a'), createRangeFilter('a')],
      sortFields: [createDescendingField('a')],
    },
  ],
  [
    'a sort with the id as tiebreaker',
    { sortFields: [createDescendingField('a'), createDescendingField(DOCUMENT_ID_FIELD)] },
  ],
  [
    'equality in id order',
    { filters: [createEqualityFilter('a')], sortFields: [createAscendingField(DOCUMENT_ID_FIELD)] },
  ],
])('single-field indexes serve %s', (_name, shape) => {
  expect(getRequiredIndex({ ...EMPTY_SHAPE, ...shape })).toBeNull();
});

test.each([
  [
    'equality with a sort',
    {
      filters: [createEqualityFilter('c'), createEqualityFilter('b')],
      sortFields: [createDescendingField('a')],
    },
    [createAscendingField('b'), createAscendingField('c'), createDescendingField('a')],
  ],
  [
    'equality with a range',
    { filters: [createRangeFilter('a'), createEqualityFilter('b')] },
    [createAscendingField('b'), createAscendingField('a')],
  ],
  [
    'equality with a sum',
    { filters: [createEqualityFilter('b')], aggregatedFields: ['a'] },
    [createAscendingField('b'), createAscendingField('a')],
  ],
  [
    'equality with array-contains',
    { filters: [createEqualityFilter('a'), { fieldPath: 'b', kind: 'contains' }] },
    [{ fieldPath: 'b', arrayConfig: 'CONTAINS' }, createAscendingField('a')],
  ],
  [
    'a sort with the id in the opposite order',
    { sortFields: [createDescendingField('a'), createAscendingField(DOCUMENT_ID_FIELD)] },
    [createDescendingField('a'), createAscendingField(DOCUMENT_ID_FIELD)],
  ],
])('%s needs a composite index', (_name, shape, expectedFields) => {
  expect(getRequiredIndex({ ...EMPTY_SHAPE, ...shape }).fields).toEqual(expectedFields);
});
