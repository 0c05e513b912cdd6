import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit';
import type { z } from 'zod';
import type { ItemComment, TimeEntry } from '../../../domain/models';
import type { Page } from '../../../domain/page';
import { itemsEvicted, stateRestored } from '../events';
import type { itemDetailsSchema } from '../storedState';

/** The lists of one opened item. A list is absent until it has been loaded. */
export type ItemDetails = z.infer<typeof itemDetailsSchema>;

const initialState: Record<string, ItemDetails> = {};

function omitRecord<Model extends { id: string }>(page: Page<Model>, id: string): Model[] {
  return page.records.filter(record => record.id !== id);
}

export const itemDetailsSlice = createSlice({
  name: 'itemDetails',
  initialState,
  reducers: {
    itemDetailsReceived(state, { payload }: PayloadAction<{ itemId: string } & ItemDetails>) {
      const { itemId, ...lists } = payload;
      state[itemId] = { ...state[itemId], ...lists };
    },
    commentSaved(state, { payload: comment }: PayloadAction<ItemComment>) {
      const page = state[comment.itemId]?.[comment.kind];
      if (page) {
        page.records = orderBy([comment, ...omitRecord(page, comment.id)], ['createdAt'], ['desc']);
      }
    },
    timeEntrySaved(state, { payload: entry }: PayloadAction<TimeEntry>) {
      const page = state[entry.itemId]?.timeEntries;
      if (page) {
        page.records = orderBy([entry, ...omitRecord(page, entry.id)], ['date'], ['desc']);
      }
    },
    /** A comment or a time entry was deleted. */
    itemRecordDeleted(state, { payload }: PayloadAction<{ itemId: string; id: string }>) {
      const pages: Page<{ id: string }>[] = Object.values(state[payload.itemId] ?? {});
      for (const page of pages) {
        page.records = omitRecord(page, payload.id);
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(itemsEvicted, (state, { payload: itemIds }) => {
        itemIds.forEach(itemId => delete state[itemId]);
      })
      .addCase(stateRestored, (state, { payload }) => payload.itemDetails ?? state),
});

export const { itemDetailsReceived, commentSaved, timeEntrySaved, itemRecordDeleted } =
  itemDetailsSlice.actions;
