import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `lastProjectId` is the default project of the next new item. */
const initialState: { lastProjectId: string | null } = { lastProjectId: null };

export const itemFormSlice = createSlice({
  name: 'itemForm',
  initialState,
  reducers: {
    itemCreated(state, { payload }: PayloadAction<{ projectId: string }>) {
      state.lastProjectId = payload.projectId;
    },
  },
});

export const { itemCreated } = itemFormSlice.actions;
