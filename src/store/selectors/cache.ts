import { lruMemoize } from '@reduxjs/toolkit';
import { difference, isEqual, orderBy, uniq } from 'es-toolkit';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { getDraftItemId } from '../slices/drafts';
import { selectPinnedItemIds } from './pins';
import { selectShares } from './shares';

/** How many chats are cached besides those of visible and recently opened items. */
const BACKGROUND_THREAD_LIMIT = 200;

const selectListenedItemIds = createSelector(
  [
    (state: RootState) => state.items.assignedIds,
    (state: RootState) => state.items.conversationIds,
  ],
  (assignedIds, conversationIds) => [...(assignedIds ?? []), ...(conversationIds ?? [])],
);

const selectDraftedItemIds = createSelector(
  [(state: RootState) => state.drafts],
  drafts => Object.keys(drafts).map(getDraftItemId),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);

/** Pinned, shared, timesheet and drafted items that the inbox and conversation listeners omit. */
export const selectFetchedItemIds = createSelector(
  [
    selectPinnedItemIds,
    selectShares,
    (state: RootState) => state.ownTimeEntries,
    selectDraftedItemIds,
    selectListenedItemIds,
  ],
  (pinnedIds, shares, timeEntries, draftedIds, listenedIds) => {
    const referencedIds = [...shares, ...timeEntries].map(record => record.itemId);
    return difference(uniq([...pinnedIds, ...referencedIds, ...draftedIds]), listenedIds);
  },
);

/** Cached items that no list shows, that were not opened recently and that have no unsent work. */
export function selectEvictableItemIds(state: RootState): string[] {
  return difference(Object.keys(state.items.byId), [
    ...selectListenedItemIds(state),
    ...selectFetchedItemIds(state),
    ...state.watches.recentItemIds,
    ...Object.values(state.outbox.entries).map(entry => entry.itemId),
  ]);
}

const selectRecentlyChangedChatIds = createSelector(
  [(state: RootState) => state.items.byId],
  items => {
    const chats = Object.values(items).flatMap(({ id, chat }) => (chat ? [{ id, ...chat }] : []));
    return orderBy(chats, ['changedAt'], ['desc'])
      .slice(0, BACKGROUND_THREAD_LIMIT)
      .map(chat => chat.id);
  },
);

/** The items whose chats are kept on the device, in the order in which they are fetched. */
export const selectCachedChatIds = createSelector(
  [
    (state: RootState) => state.watches.visibleItemIds,
    (state: RootState) => state.watches.recentItemIds,
    selectRecentlyChangedChatIds,
  ],
  (visibleIds, recentIds, changedIds) => uniq([...visibleIds, ...recentIds, ...changedIds]),
);
