import { compact } from 'es-toolkit';
import { AggregateField, Filter, Query, v1 } from 'firebase-admin/firestore';
import type { FilterKind, QueryShape } from './queryShape';

const FILTER_KINDS: Record<string, FilterKind> = {
  EQUAL: 'equality',
  IN: 'equality',
  IS_NULL: 'equality',
  ARRAY_CONTAINS: 'contains',
  ARRAY_CONTAINS_ANY: 'contains',
};

function flattenFilter({ compositeFilter, fieldFilter, unaryFilter }): QueryShape['filters'] {
  if (compositeFilter) {
    if (compositeFilter.op !== 'AND') {
      throw new Error(`QueryShape does not model the composite operator ${compositeFilter.op}.`);
    }
    return compositeFilter.filters.flatMap(flattenFilter);
  }
  const { field, op } = fieldFilter ?? unaryFilter;
  return [{ fieldPath: field.fieldPath, kind: FILTER_KINDS[op] ?? 'range' }];
}

/** Converts a `RunQueryRequest` or a `RunAggregationQueryRequest` of the Firestore API. */
function toQueryShape(request): QueryShape {
  const { structuredQuery, aggregations = [] } = request.structuredAggregationQuery ?? request;
  const { from, where, orderBy = [] } = structuredQuery;
  return {
    collectionGroup: from[0].collectionId,
    filters: where ? flattenFilter(where) : [],
    sortFields: orderBy.map(({ field, direction }) => ({ ...field, order: direction })),
    aggregatedFields: compact(aggregations.map(({ sum, avg }) => (sum ?? avg)?.field.fieldPath)),
  };
}

/**
 * Returns the shape of each query that the Admin SDK sends during `runQueries`, and the stack trace
 * of each call that added a clause to a query.
 */
export async function recordServerQueries(runQueries: () => Promise<void>) {
  const clauseStacks: string[] = [];
  const recordCallers = (owner, method: string) => {
    const original = owner[method];
    jest.spyOn(owner, method).mockImplementation(function (...args) {
      clauseStacks.push(String(new Error().stack));
      return original.apply(this, args);
    });
  };
  recordCallers(Query.prototype, 'where');
  recordCallers(Query.prototype, 'orderBy');
  recordCallers(Filter, 'where');
  recordCallers(AggregateField, 'sum');
  recordCallers(AggregateField, 'average');
  const requestSpies = [
    jest.spyOn(v1.FirestoreClient.prototype, 'runQuery'),
    jest.spyOn(v1.FirestoreClient.prototype, 'runAggregationQuery'),
  ];

  await runQueries();

  const shapes = requestSpies.flatMap(spy => spy.mock.calls.map(call => toQueryShape(call[0])));
  jest.restoreAllMocks();
  return { shapes, clauseStacks };
}
