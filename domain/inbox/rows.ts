import { partition, sortBy } from 'es-toolkit';
import type { z } from 'zod';
import type { groupHeaderSchema } from '../deviceSchemas';
import type { WorkItem } from '../models';
import type { Facets } from './facets';
import type { Grouping } from './prefs';

export type GroupHeader = z.infer<typeof groupHeaderSchema>;

/** An item is its own row, so an unchanged item keeps its identity and is not rendered again. */
export type InboxRow = GroupHeader | WorkItem;

export function isGroupHeader(row: InboxRow): row is GroupHeader {
  return 'itemCount' in row;
}

interface Group {
  id: string;
  title: string;
  items: WorkItem[];
}

function groupItems(items: WorkItem[], groupBy: Grouping, facets: Facets): Group[] {
  if (groupBy === 'none') {
    return [{ id: 'group:unpinned', title: 'Everything else', items }];
  }
  const { options, getValue } = facets[groupBy];
  const groupsByValue = new Map<string, Group>(
    options.map(({ value, label }) => [
      value,
      { id: `${groupBy}:${value}`, title: label, items: [] },
    ]),
  );
  // An item keeps a deleted state until the server has moved it to the replacement.
  const fallbackGroup: Group = { id: 'group:other', title: 'Other', items: [] };
  for (const item of items) {
    (groupsByValue.get(getValue(item)) ?? fallbackGroup).items.push(item);
  }
  return [...groupsByValue.values(), fallbackGroup];
}

interface RowOptions {
  /** Newest first. */
  pinnedIds: string[];
  groupBy: Grouping;
  foldedGroupIds: string[];
  facets: Facets;
}

/** Lists the pinned items, then each group that has items, in the order of `sortedItems`. */
export function buildInboxRows(
  sortedItems: WorkItem[],
  { pinnedIds, groupBy, foldedGroupIds, facets }: RowOptions,
): InboxRow[] {
  const pinnedIdSet = new Set(pinnedIds);
  const [pinnedItems, unpinnedItems] = partition(sortedItems, item => pinnedIdSet.has(item.id));
  if (groupBy === 'none' && pinnedItems.length === 0) {
    return sortedItems;
  }
  const pinnedGroup: Group = {
    id: 'group:pinned',
    title: 'Pinned',
    items: sortBy(pinnedItems, [item => pinnedIds.indexOf(item.id)]),
  };
  return [pinnedGroup, ...groupItems(unpinnedItems, groupBy, facets)]
    .filter(group => group.items.length > 0)
    .flatMap(({ id, title, items }) => {
      const header = { id, title, itemCount: items.length, isFolded: foldedGroupIds.includes(id) };
      return header.isFolded ? [header] : [header, ...items];
    });
}
