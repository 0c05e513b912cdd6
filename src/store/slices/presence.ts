import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReadMark } from '../../../domain/models';
import { threadClosed } from './threads';

/** Everyone's read marks in the open chats, by item id. */
const initialState: Record<string, ReadMark[]> = {};

export const presenceSlice = createSlice({
  name: 'presence',
  initialState,
  reducers: {
    itemMarksReceived(state, { payload }: PayloadAction<{ itemId: string; marks: ReadMark[] }>) {
      state[payload.itemId] = payload.marks;
    },
  },
  extraReducers: builder =>
    builder.addCase(threadClosed, (state, { payload }) => {
      delete state[payload.itemId];
    }),
});

export const { itemMarksReceived } = presenceSlice.actions;
