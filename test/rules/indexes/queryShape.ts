import { uniq, uniqBy } from 'es-toolkit';

export type Order = 'ASCENDING' | 'DESCENDING';
export type FilterKind = 'equality' | 'contains' | 'range';

/** The parts of a query that decide which index it needs. */
export interface QueryShape {
  collectionGroup: string;
  filters: { fieldPath: string; kind: FilterKind }[];
  sortFields: { fieldPath: string; order: Order }[];
  /** The fields of `sum()` and `average()`. */
  aggregatedFields: string[];
}

/** An entry of `indexes` in firestore.indexes.json. */
export interface CompositeIndex {
  collectionGroup: string;
  queryScope: 'COLLECTION';
  fields: ({ fieldPath: string } & ({ order: Order } | { arrayConfig: 'CONTAINS' }))[];
}

export const DOCUMENT_ID_FIELD = '__name__';

const toAscending = (fieldPath: string) => ({ fieldPath, order: 'ASCENDING' as Order });

function getFilterFields({ filters }: QueryShape, kind: FilterKind): string[] {
  return uniq(
    filters.filter(filter => filter.kind === kind).map(filter => filter.fieldPath),
  ).sort();
}

/** The fields of the index that matches `shape` exactly, in index order. */
export function getIndexFields(shape: QueryShape): CompositeIndex['fields'] {
  const scannedFields = uniqBy(
    [
      ...shape.sortFields,
      ...[...getFilterFields(shape, 'range'), ...shape.aggregatedFields].map(toAscending),
    ],
    field => field.fieldPath,
  );
  return [
    ...getFilterFields(shape, 'contains').map(fieldPath => ({
      fieldPath,
      arrayConfig: 'CONTAINS' as const,
    })),
    ...getFilterFields(shape, 'equality').map(toAscending),
    // Every index ends with the document id, in the order of the field before it.
    ...scannedFields.filter(
      ({ fieldPath, order }, index) =>
        fieldPath !== DOCUMENT_ID_FIELD ||
        order !== (scannedFields[index - 1]?.order ?? 'ASCENDING'),
    ),
  ];
}

/**
 * Returns null when single-field indexes serve the query: it uses one field, or only equality
 * filters, which Firestore merges. No other kind of index merging is relied on.
 */
export function getRequiredIndex(shape: QueryShape): CompositeIndex | null {
  const fields = getIndexFields(shape);
  if (fields.length <= 1 || fields.length === getFilterFields(shape, 'equality').length) {
    return null;
  }
  return { collectionGroup: shape.collectionGroup, queryScope: 'COLLECTION', fields };
}
