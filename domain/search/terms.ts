import { union, uniq, windowed } from 'es-toolkit';
import { getItemTokens, type SearchableText } from './itemTokens';
import type { SearchQuery } from './query';
import { isUnspacedWord, tokenizeText } from './tokens';

const PREFIX_LENGTH = 12;
const UNSPACED_PREFIX_LENGTH = 2;

/**
 * Keeps a terms document under Firestore's 40,000 index entries, at two entries per term. Only a
 * description of random letters in alternating case exceeds it.
 */
export const MAX_TERMS_PER_ITEM = 15_000;

function getPrefixes(token: string): string[] {
  const maxLength = isUnspacedWord(token) ? UNSPACED_PREFIX_LENGTH : PREFIX_LENGTH;
  const characters = [...token].slice(0, maxLength);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Without the prefix, the SDK reads an absent term `constructor` from `Object.prototype`. */
export function getTermKey(term: string): string {
  return `_${term}`;
}

export function createTermSet(terms: string[]): Record<string, true> {
  return Object.fromEntries(terms.map(term => [getTermKey(term), true]));
}

/** The `nameTerms` field of a user document, which is written together with `displayName`. */
export function getNameTerms(displayName: string): Record<string, true> {
  return createTermSet(tokenizeText(displayName).flatMap(token => getPrefixes(token.folded)));
}

/** The index terms of `item`. `allTerms` includes `titleTerms`. */
export function getItemTerms(item: SearchableText): { titleTerms: string[]; allTerms: string[] } {
  const tokens = getItemTokens(item);
  const titleTerms = uniq(tokens.title.flatMap(getPrefixes));
  const allTerms = union(titleTerms, tokens.description.flatMap(getPrefixes));
  return { titleTerms, allTerms: allTerms.slice(0, MAX_TERMS_PER_ITEM) };
}

function getWordTerms(word: string): string[] {
  const characters = [...word];
  if (isUnspacedWord(word) && characters.length > UNSPACED_PREFIX_LENGTH) {
    return windowed(characters, UNSPACED_PREFIX_LENGTH).map(pair => pair.join(''));
  }
  return [characters.slice(0, PREFIX_LENGTH).join('')];
}

/**
 * The terms that every match of `query` has, longest first. An item can have them all without
 * matching, so confirm each candidate with `matchesQuery`.
 */
export function getQueryTerms(query: SearchQuery): string[] {
  return uniq(query.words.flatMap(getWordTerms)).sort((left, right) => right.length - left.length);
}
