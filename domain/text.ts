import { compact, deburr } from 'es-toolkit';
import { LIMITS } from './limits';

/** UTF-16 indexes; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Lowercases `text` and removes accents, for comparisons that ignore both. */
export function foldText(text: string): string {
  return deburr(text.normalize('NFKD')).normalize('NFC').toLowerCase();
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Shortens `text` to `maxLength` code units, ellipsis included, keeping surrogate pairs whole. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function createPreview(text: string): string {
  return truncateText(collapseWhitespace(text), LIMITS.previewLength);
}

/** `formatNumber(1200)` is "1,200". */
export function formatNumber(value: number): string {
  // Each `toLocaleString` call builds a formatter, and most counts need no separator.
  return value < 1000 ? String(value) : value.toLocaleString('en');
}

/** `formatCount(2, 'item')` is "2 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Leo", "Leo and Maya" or "Leo, Maya and Ravi". */
export function joinWithAnd(parts: string[]): string {
  return compact([parts.slice(0, -1).join(', '), parts.at(-1)]).join(' and ');
}
