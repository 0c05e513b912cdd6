import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { createEntrySelector } from './outbox';

/** The pinned item ids, newest first, with unsent changes applied. */
export const selectPinnedItemIds = createSelector(
  [(state: RootState) => state.pins, createEntrySelector('setPin')],
  (pins, entries) => {
    let itemIds = Object.entries(pins)
      .sort(([, leftPinnedAt], [, rightPinnedAt]) => rightPinnedAt - leftPinnedAt)
      .map(([itemId]) => itemId);
    for (const { itemId, write } of entries.filter(entry => entry.status !== 'refused')) {
      const otherIds = itemIds.filter(id => id !== itemId);
      itemIds = write.pinned ? [itemId, ...otherIds] : otherIds;
    }
    return itemIds;
  },
);

export const selectIsPinned = (state: RootState, itemId: string) =>
  selectPinnedItemIds(state).includes(itemId);
