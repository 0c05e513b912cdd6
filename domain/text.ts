import { deburr } from 'es-toolkit';
import { LIMITS } from './limits';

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

/** `formatCount(2, 'item')` is "2 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}
