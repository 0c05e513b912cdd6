import { LIMITS } from '../limits';
import { foldText } from '../text';

/** The text from a position where a match can begin to the end of its word. */
export interface Token {
  /** The index of `source` in the tokenized text. */
  start: number;
  source: string;
  folded: string;
}

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const NON_WORD_CHARACTERS = /[^\p{L}\p{N}\p{M}]/gu;
const ASCII_WORD = /^[A-Za-z0-9]*$/;

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, in which spaces do not delimit words. */
const UNSPACED_RANGES =
  '\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3005-\u30FF\u3400-\u9FFF\uAC00-\uD7AF' +
  '\uF900-\uFAFF\uFF66-\uFF9F\u{20000}-\u{323AF}';
const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED_RANGES}]`, 'gu');
const SCRIPT_RUN = new RegExp(`[${UNSPACED_RANGES}]+|[^${UNSPACED_RANGES}]+`, 'gu');

/** The last letter of a camelCase part: the `t` and the `L` of `getXMLParser`. */
const CAMEL_CASE_PART_END = /\p{Ll}\p{M}*(?=\p{Lu})|\p{Lu}(?=\p{Lu}\p{Ll}{2})/gu;

/** Most words have this form, which needs no splitting. */
const SINGLE_PART_WORD = /^[A-Z]?[a-z0-9]*$/;

export function isUnspacedWord(word: string): boolean {
  return word.search(UNSPACED_CHARACTER) === 0;
}

/** Unlike `foldText`, returns only word characters, and folds a final sigma like any other. */
export function foldWord(word: string): string {
  if (ASCII_WORD.test(word)) {
    return word.toLowerCase();
  }
  return foldText(word).replace(NON_WORD_CHARACTERS, '').replace(/ς/g, 'σ');
}

type Word = Pick<Token, 'start' | 'source'>;

/** Splits `text` at punctuation and whitespace, and where an unspaced script begins or ends. */
export function splitWords(text: string): Word[] {
  return [...text.matchAll(WORD)].flatMap(({ 0: source, index: start }) =>
    ASCII_WORD.test(source)
      ? { start, source }
      : [...source.matchAll(SCRIPT_RUN)].map(run => ({ start: start + run.index, source: run[0] })),
  );
}

function getPartOffsets(word: string): number[] {
  if (SINGLE_PART_WORD.test(word)) {
    return [0];
  }
  const partEnd = isUnspacedWord(word) ? UNSPACED_CHARACTER : CAMEL_CASE_PART_END;
  const endOffsets = [...word.matchAll(partEnd)].map(match => match.index + match[0].length);
  return [0, ...endOffsets.filter(offset => offset < word.length)];
}

/** A token begins at each word, each camelCase part and each character of an unspaced script. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const word of splitWords(text)) {
    for (const offset of getPartOffsets(word.source)) {
      const source = word.source.slice(offset, offset + LIMITS.searchQueryLength);
      tokens.push({ start: word.start + offset, source, folded: foldWord(source) });
    }
  }
  return tokens;
}
