export { createSnippet, findHighlightRanges, type TextRange } from './highlights';
export { matchesQuery, rankMatches } from './matching';
export { parseSearchQuery, type SearchQuery } from './query';
export { getItemTerms, getQueryTerms } from './terms';
