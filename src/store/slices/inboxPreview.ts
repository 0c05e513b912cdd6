import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { groupHeaderSchema } from '../../../domain/inbox/rows';
import { workItemSchema } from '../../../domain/models';
import { stateRestored } from '../events';

/** The top of the inbox as it was last shown. A launch draws it before it reads the item cache. */
export const inboxPreviewSchema = z.object({
  rows: z.array(z.union([workItemSchema, groupHeaderSchema])),
  summary: z.string(),
});
export type InboxPreview = z.infer<typeof inboxPreviewSchema>;

export const inboxPreviewSlice = createSlice({
  name: 'inboxPreview',
  initialState: null as InboxPreview | null,
  reducers: {
    cacheRestored: () => null,
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload }) => payload.inboxPreview ?? state),
});

export const { cacheRestored } = inboxPreviewSlice.actions;
