import { uniq } from 'es-toolkit';
import type { WorkItem } from '../models';
import { tokenizeText } from './tokens';

export type SearchableText = Pick<WorkItem, 'key' | 'title' | 'description'>;

/** Folded and distinct. */
interface ItemTokens {
  /** Includes the key, with and without its hyphen. */
  title: string[];
  description: string[];
}

/** Items are immutable, so each is tokenized once however many keystrokes search it. */
const tokensByItem = new WeakMap<SearchableText, ItemTokens>();

function getFoldedTokens(text: string): string[] {
  return uniq(tokenizeText(text).map(token => token.folded));
}

export function getItemTokens(item: SearchableText): ItemTokens {
  const tokens = tokensByItem.get(item) ?? {
    title: getFoldedTokens(`${item.key} ${item.key.replace('-', '')} ${item.title}`),
    description: getFoldedTokens(item.description),
  };
  tokensByItem.set(item, tokens);
  return tokens;
}
