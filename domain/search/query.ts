import { compact, uniq } from 'es-toolkit';
import { foldWord, splitWords } from './tokens';

export interface SearchQuery {
  /** Folded and distinct. An item matches when each word begins one of its tokens. */
  words: string[];
  /** Set when the text reads as an item key (`OPS-12`, `ops 12`, `ops12`) or a number (`#12`). */
  itemKey: { projectKey: string | null; number: number } | null;
}

const ITEM_KEY = /^(?:([a-z]{2,6}) ?)?([1-9]\d{0,9})$/;

export function parseSearchQuery(text: string): SearchQuery {
  const words = uniq(compact(splitWords(text).map(word => foldWord(word.source))));
  const [, projectKey, digits] = ITEM_KEY.exec(words.join(' ')) ?? [];
  const itemKey = digits
    ? { projectKey: projectKey?.toUpperCase() ?? null, number: Number(digits) }
    : null;
  return { words, itemKey };
}
