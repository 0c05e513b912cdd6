export { createSnippet, findHighlightRanges } from './highlights';
export { matchesQuery, rankMatches } from './matching';
export { parseSearchQuery, type SearchQuery } from './query';
export { createTermSet, getItemTerms, getNameTerms, getQueryTerms, getTermKey } from './terms';
