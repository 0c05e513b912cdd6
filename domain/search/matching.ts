import { sortBy } from 'es-toolkit';
import type { WorkItem } from '../models';
import { getItemTokens } from './itemTokens';
import type { SearchQuery } from './query';

const RANKS = { key: 0, title: 1, description: 2 };

function hasPrefix(tokens: string[], word: string): boolean {
  return tokens.some(token => token.startsWith(word));
}

/** A query without words matches nothing. */
export function matchesQuery(item: WorkItem, { words }: SearchQuery): boolean {
  const { title, description } = getItemTokens(item);
  return (
    words.length > 0 && words.every(word => hasPrefix(title, word) || hasPrefix(description, word))
  );
}

export function hasExactKey(item: WorkItem, { itemKey }: SearchQuery): boolean {
  if (itemKey?.number !== item.number) {
    return false;
  }
  return itemKey.projectKey === null || item.key === `${itemKey.projectKey}-${itemKey.number}`;
}

function getRank(item: WorkItem, query: SearchQuery): number {
  if (hasExactKey(item, query)) {
    return RANKS.key;
  }
  const { title } = getItemTokens(item);
  return query.words.every(word => hasPrefix(title, word)) ? RANKS.title : RANKS.description;
}

/** The matching `items`: an exact key, then title matches, then the rest, each newest first. */
export function rankMatches<Item extends WorkItem>(
  items: readonly Item[],
  query: SearchQuery,
): Item[] {
  return sortBy(
    items.filter(item => matchesQuery(item, query)),
    [item => getRank(item, query), item => -item.createdAt, item => item.id],
  );
}
