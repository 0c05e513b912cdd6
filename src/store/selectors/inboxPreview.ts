import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import type { RootState } from '../rootReducer';
import type { InboxPreview } from '../slices/inboxPreview';
import { selectInboxRows, selectInboxSummary } from './inbox';

/** Fills the height of a tablet. */
export const PREVIEW_ROW_COUNT = 16;

/** What the next launch draws first. Null when the inbox has no rows. */
export const selectStoredInboxPreview = createSelector(
  [selectInboxRows, selectInboxSummary],
  (rows, summary): InboxPreview | null =>
    rows.length > 0 ? { rows: rows.slice(0, PREVIEW_ROW_COUNT), summary } : null,
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
);

export const selectShownInboxRows = (state: RootState) =>
  state.inboxPreview?.rows ?? selectInboxRows(state);

export const selectShownInboxSummary = (state: RootState) =>
  state.inboxPreview?.summary ?? selectInboxSummary(state);

/** True from the first screen of a launch until the rest of the cache has been read. */
export const selectIsRestoringCache = (state: RootState) => state.inboxPreview !== null;
