import { collapseWhitespace, createPreview, type TextRange } from '../text';
import type { SearchQuery } from './query';
import { foldWord, tokenizeText, type Token } from './tokens';

/** The most characters that a snippet shows before its first match. */
const SNIPPET_CONTEXT_LENGTH = 24;

/** The length of the part of `token.source` that folds to `word`, with its combining marks. */
function getMatchLength(token: Token, word: string): number {
  let matchedText = '';
  for (const character of token.source) {
    const foldedText = foldWord(matchedText);
    if (foldedText.startsWith(word) && foldWord(matchedText + character) !== foldedText) {
      break;
    }
    matchedText += character;
  }
  return matchedText.length;
}

/** The parts of `text` that the words of `query` match, in order and without overlaps. */
export function findHighlightRanges(text: string, query: SearchQuery): TextRange[] {
  const ranges: TextRange[] = [];
  for (const token of tokenizeText(text)) {
    for (const word of query.words.filter(candidate => token.folded.startsWith(candidate))) {
      const end = token.start + getMatchLength(token, word);
      const previousRange = ranges.at(-1);
      if (previousRange && token.start <= previousRange.end) {
        previousRange.end = Math.max(previousRange.end, end);
      } else {
        ranges.push({ start: token.start, end });
      }
    }
  }
  return ranges;
}

/** A one-line excerpt of `text` around its first match, or null when nothing in it matches. */
export function createSnippet(text: string, query: SearchQuery): string | null {
  const line = collapseWhitespace(text);
  const [firstRange] = findHighlightRanges(line, query);
  if (!firstRange) {
    return null;
  }
  const earliestStart = firstRange.start - SNIPPET_CONTEXT_LENGTH;
  if (earliestStart <= 0) {
    return createPreview(line);
  }
  const wholeContextWords = line.slice(earliestStart, firstRange.start).replace(/^\S*\s?/, '');
  return createPreview(`…${wholeContextWords}${line.slice(firstRange.start)}`);
}
