import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CoalescedWrite } from '../../../domain/coalescedWrites';
import { getCoalescingKey } from '../../../domain/writeKeys';
import { stateRestored } from '../events';

/** Unsent read state and preferences, by coalescing key. */
const initialState: Record<string, CoalescedWrite> = {};

export const coalescedWritesSlice = createSlice({
  name: 'coalescedWrites',
  initialState,
  reducers: {
    coalescedWritesQueued(state, { payload }: PayloadAction<CoalescedWrite[]>) {
      for (const write of payload) {
        state[getCoalescingKey(write)] = write;
      }
    },
    /** The server stored or refused `write`. A newer value under the same key stays queued. */
    coalescedWriteSettled(state, { payload: write }: PayloadAction<CoalescedWrite>) {
      const key = getCoalescingKey(write);
      if (state[key]?.value === write.value) {
        delete state[key];
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload }) => payload.coalescedWrites ?? state),
});

export const { coalescedWritesQueued, coalescedWriteSettled } = coalescedWritesSlice.actions;
