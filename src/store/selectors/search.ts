import type { WorkItem } from '../../../domain/models';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { selectProjectsById } from './directory';
import { selectItemsById } from './items';

const RECENT_ITEM_COUNT = 8;

export const selectRecentItems = createSelector(
  [(state: RootState) => state.watches.recentItemIds, selectItemsById],
  (itemIds, items) => itemIds.flatMap(itemId => items[itemId] ?? []).slice(0, RECENT_ITEM_COUNT),
);

/** `foundItems` in the same order, each as its newest known copy, less the unreadable ones. */
export const selectCurrentResultItems = createSelector(
  [
    selectItemsById,
    selectProjectsById,
    (state: RootState) => state.items.deniedItems,
    (_state: RootState, foundItems: WorkItem[]) => foundItems,
  ],
  (cachedItems, projects, deniedItems, foundItems) =>
    foundItems
      .filter(item => projects[item.projectId] && !deniedItems[item.id])
      .map(item => {
        const cachedItem = cachedItems[item.id];
        return cachedItem && cachedItem.version >= item.version ? cachedItem : item;
      }),
);
