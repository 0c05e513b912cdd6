import { FieldPath, Filter, type DocumentSnapshot, type Query } from 'firebase-admin/firestore';
import type { User } from '../../../domain/models';
import { isAdmin } from '../../../domain/rights';
import { getQueryTerms, getTermKey, type SearchQuery } from '../../../domain/search';
import { chunkProjectIds } from './projectChunks';
import { searchTerms } from './searchTerms';

/** Each term shrinks a query's share of projects. `matchesQuery` checks the remaining ones. */
const MAX_FILTER_TERMS = 6;

interface Condition {
  path: FieldPath;
  value: number | true;
}

/** One query on `searchTerms`, ordered by document id. Its documents hold `itemId`. */
export interface Lookup {
  query: Query;
  /** Whether an earlier lookup also returns `snapshot`. */
  isDuplicate: (snapshot: DocumentSnapshot) => boolean;
}

/** By item number, by title and by all text. Each tier matches a superset of the one before. */
function getTiers(searchQuery: SearchQuery): Condition[][] {
  const terms = getQueryTerms(searchQuery).slice(0, MAX_FILTER_TERMS);
  if (terms.length === 0) {
    return [];
  }
  const createConditions = (field: 'titleTerms' | 'allTerms') =>
    terms.map((term): Condition => ({ path: new FieldPath(field, getTermKey(term)), value: true }));

  const textTiers = [createConditions('titleTerms'), createConditions('allTerms')];
  if (searchQuery.itemKey === null) {
    return textTiers;
  }
  const numberCondition = { path: new FieldPath('number'), value: searchQuery.itemKey.number };
  return [[numberCondition, ...createConditions('titleTerms')], ...textTiers];
}

/** Disjoint filters that together cover the projects that `caller` can read. */
function getScopeFilters(caller: User, clauseCount: number): Filter[] {
  if (isAdmin(caller)) {
    return [Filter.where('orgId', '==', caller.orgId)];
  }
  return chunkProjectIds(caller.projectIds, clauseCount).map(projectIds =>
    Filter.where('projectId', 'in', projectIds),
  );
}

/** The queries that find the candidates for `searchQuery`, in the order to page through them. */
export function buildLookups(caller: User, searchQuery: SearchQuery): Lookup[] {
  return getTiers(searchQuery).flatMap((conditions, tierIndex, tiers) => {
    const filters = conditions.map(({ path, value }) => Filter.where(path, '==', value));
    const previousConditions = tiers[tierIndex - 1] ?? [];

    return getScopeFilters(caller, filters.length + 1).map(scopeFilter => ({
      query: searchTerms
        .where(Filter.and(scopeFilter, ...filters))
        .orderBy(FieldPath.documentId())
        .select('itemId', ...previousConditions.map(({ path }) => path)),
      isDuplicate: snapshot =>
        tierIndex > 0 &&
        previousConditions.every(({ path, value }) => snapshot.get(path) === value),
    }));
  });
}
