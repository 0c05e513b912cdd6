import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type InboxSegment = 'assigned' | 'shared' | 'pinned';

/** In the store, so that a choice made on the first frame outlasts the loading of the navigator. */
interface InboxView {
  segment: InboxSegment;
  isFilterSheetOpen: boolean;
}

const initialState: InboxView = { segment: 'assigned', isFilterSheetOpen: false };

export const inboxViewSlice = createSlice({
  name: 'inboxView',
  initialState,
  reducers: {
    inboxViewChanged: (state, { payload }: PayloadAction<Partial<InboxView>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { inboxViewChanged } = inboxViewSlice.actions;
