import { keyBy, partition, uniqBy } from 'es-toolkit';
import type { Failure } from '../errors';
import { searchQueryField } from '../fields';
import type { WorkItem } from '../models';
import type { ItemPage } from '../operations/queries';
import { hasExactKey, rankMatches } from './matching';
import { parseSearchQuery, type SearchQuery } from './query';

export interface SearchResults {
  /** The normalized text that the server is asked for. */
  text: string;
  query: SearchQuery;
  /** In display order. */
  items: WorkItem[];
  /** The cursor of the next server page. Null for the first. */
  cursor: string | null;
  /** `loading` needs the next page now. `partial` has a next page that is not needed yet. */
  status: 'loading' | 'partial' | 'complete' | 'failed';
  failure: Failure | null;
}

/**
 * The results for `typedText` that need no server, or null when it is too short or too long.
 * Matches among the `previous` results are kept, so rows do not blink with each keystroke.
 */
export function startSearch(
  typedText: string,
  cachedItems: WorkItem[],
  previous: SearchResults | null,
): SearchResults | null {
  const text = searchQueryField.safeParse(typedText).data;
  if (text === undefined) {
    return null;
  }
  if (text === previous?.text) {
    return previous;
  }
  const query = parseSearchQuery(text);
  const knownItems = uniqBy([...cachedItems, ...(previous?.items ?? [])], item => item.id);
  const status = query.words.length > 0 ? 'loading' : 'complete';
  return {
    text,
    query,
    items: rankMatches(knownItems, query),
    cursor: null,
    status,
    failure: null,
  };
}

/** New rows go under the rows on screen, except an item whose exact key was typed. */
export function appendResultPage(results: SearchResults, page: ItemPage): SearchResults {
  const shownIds = new Set(results.items.map(item => item.id));
  const pageItemsById = keyBy(page.items, item => item.id);
  const shownItems = results.items.map(item => pageItemsById[item.id] ?? item);
  const newItems = page.items.filter(item => !shownIds.has(item.id));
  const [keyItems, otherItems] = partition(newItems, item => hasExactKey(item, results.query));

  // A page can add no row while more pages exist.
  const unfinishedStatus = newItems.length > 0 ? 'partial' : 'loading';
  return {
    ...results,
    items: [...keyItems, ...shownItems, ...otherItems],
    cursor: page.nextCursor,
    status: page.nextCursor === null ? 'complete' : unfinishedStatus,
  };
}
