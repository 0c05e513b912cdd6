export interface ItemLink {
  /** Uppercase, like `OPS-14`. */
  itemKey: string;
  tab: 'chat' | null;
}

const ITEM_KEY_PATTERN = /^[A-Z]{2,6}-[1-9]\d{0,8}$/i;
/** Captures the key and the query string. */
const ITEM_LINK_PATTERN = /^intray:\/\/item\/([^/?#]+)\/?(?:\?([^#]*))?(?:#.*)?$/i;

/** Returns `text` as an uppercase item key, or null if it is not one. */
export function parseItemKey(text: string): string | null {
  const trimmedText = text.trim();
  return ITEM_KEY_PATTERN.test(trimmedText) ? trimmedText.toUpperCase() : null;
}

export function buildItemLink(itemKey: string, tab: ItemLink['tab'] = null): string {
  return `intray://item/${itemKey}${tab ? `?tab=${tab}` : ''}`;
}

/** Returns null for any other URL. Ignores case and unknown query parameters. */
export function parseItemLink(url: string): ItemLink | null {
  const [, keyText = '', queryString = ''] = ITEM_LINK_PATTERN.exec(url.trim()) ?? [];
  const itemKey = parseItemKey(keyText);
  if (itemKey === null) {
    return null;
  }
  const hasChatTab = queryString.toLowerCase().split('&').includes('tab=chat');
  return { itemKey, tab: hasChatTab ? 'chat' : null };
}
