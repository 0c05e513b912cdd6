import type * as FirestoreSdk from 'firebase/firestore';
import { DOCUMENT_ID_FIELD, type FilterKind, type QueryShape } from './queryShape';

const FILTER_KINDS: Partial<Record<FirestoreSdk.WhereFilterOp, FilterKind>> = {
  '==': 'equality',
  in: 'equality',
  'array-contains': 'contains',
  'array-contains-any': 'contains',
};

/** The shape of each query that was sent through the wrapped SDK. */
export const clientQueryShapes: QueryShape[] = [];

/** Wraps the client SDK, whose queries are opaque, so that it records what it builds and sends. */
export function recordClientQueries(sdk: typeof FirestoreSdk) {
  const shapeParts = new WeakMap<object, Partial<QueryShape>>();

  function attachShape<Value extends object>(value: Value, part: Partial<QueryShape>): Value {
    shapeParts.set(value, part);
    return value;
  }

  const getFieldPath = field => (typeof field === 'string' ? field : DOCUMENT_ID_FIELD);

  function mergeShape(source, constraints): QueryShape {
    const parts = [source, ...constraints].map(part => shapeParts.get(part) ?? {});
    return {
      collectionGroup: parts[0].collectionGroup ?? source.id,
      filters: parts.flatMap(part => part.filters ?? []),
      sortFields: parts.flatMap(part => part.sortFields ?? []),
      aggregatedFields: [],
    };
  }

  function recordRequests(sendRequest) {
    return (source, ...args) => {
      if (source instanceof sdk.Query) {
        clientQueryShapes.push(mergeShape(source, []));
      }
      return sendRequest(source, ...args);
    };
  }

  return {
    ...sdk,
    where: (field, operator, value) =>
      attachShape(sdk.where(field, operator, value), {
        filters: [{ fieldPath: getFieldPath(field), kind: FILTER_KINDS[operator] ?? 'range' }],
      }),
    orderBy: (field, direction) =>
      attachShape(sdk.orderBy(field, direction), {
        sortFields: [
          {
            fieldPath: getFieldPath(field),
            order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
          },
        ],
      }),
    query: (source, ...constraints) =>
      attachShape(sdk.query(source, ...constraints), mergeShape(source, constraints)),
    getDocs: recordRequests(sdk.getDocs),
    getDocsFromServer: recordRequests(sdk.getDocsFromServer),
    getCountFromServer: recordRequests(sdk.getCountFromServer),
    onSnapshot: recordRequests(sdk.onSnapshot),
  };
}
