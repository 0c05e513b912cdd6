export { createSnippet, findHighlightRanges } from './highlights';
export { matchesQuery, rankMatches } from './matching';
export { parseSearchQuery, type SearchQuery } from './query';
export { getItemTerms, getQueryTerms } from './terms';
