import { chunk } from 'es-toolkit';
import { IN_FILTER_SIZE } from '../../../domain/limits';

/** Firestore's limit on filters plus sort orders, counted over the disjunctive normal form. */
const MAX_QUERY_CLAUSES = 100;

/** Splits `projectIds` into `in` filters for a query with `clauseCount` other filters and sorts. */
export function chunkProjectIds(projectIds: string[], clauseCount: number): string[][] {
  const maxDisjunctions = Math.floor(MAX_QUERY_CLAUSES / (clauseCount + 1));
  return chunk(projectIds, Math.min(IN_FILTER_SIZE, maxDisjunctions));
}
