import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { stateRestored } from '../events';

export const inboxPrefsSchema = z.object({
  groupBy: z.enum(['none', 'project', 'state', 'priority', 'due']),
  sort: z.enum(['due', 'priority', 'updated']),
});
export type InboxPrefs = z.infer<typeof inboxPrefsSchema>;

const initialState: InboxPrefs = { groupBy: 'due', sort: 'due' };

export const inboxPrefsSlice = createSlice({
  name: 'inboxPrefs',
  initialState,
  reducers: {
    inboxPrefsChanged: (state, { payload }: PayloadAction<Partial<InboxPrefs>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload }) => payload.inboxPrefs ?? state),
});

export const { inboxPrefsChanged } = inboxPrefsSlice.actions;
