import { weakMapMemoize } from '@reduxjs/toolkit';
import { mapValues } from 'es-toolkit';
import { PAGE_SIZE, type Page } from '../../../domain/page';
import { trimThread } from '../../../domain/thread';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import type { ItemDetails } from '../slices/itemDetails';

/** Device storage keeps only the newest page of an item's lists, so no value nears 1 MB. */

function trimPage<Model>(page?: Page<Model>): Page<Model> | undefined {
  return page && page.records.length > PAGE_SIZE
    ? { records: page.records.slice(0, PAGE_SIZE), hasMore: true }
    : page;
}

// Memoized, so that an unchanged record keeps its identity and is not saved again.
const getStoredThread = weakMapMemoize(trimThread);
const getStoredDetails = weakMapMemoize((details: ItemDetails): ItemDetails => ({
  comment: trimPage(details.comment),
  status: trimPage(details.status),
  timeEntries: trimPage(details.timeEntries),
  routeEvents: trimPage(details.routeEvents),
  itemChanges: trimPage(details.itemChanges),
}));

export const selectStoredThreads = createSelector([(state: RootState) => state.threads], threads =>
  mapValues(threads, thread => getStoredThread(thread)),
);

export const selectStoredItemDetails = createSelector(
  [(state: RootState) => state.itemDetails],
  detailsById => mapValues(detailsById, details => getStoredDetails(details)),
);
