import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Pin } from '../../../domain/models';
import { stateRestored } from '../events';
import { itemDenied } from './items';

/** The time of each pin, by item id. */
const initialState: Record<string, number> = {};

export const pinsSlice = createSlice({
  name: 'pins',
  initialState,
  reducers: {
    pinsReceived: (_state, { payload }: PayloadAction<Pin[]>) =>
      Object.fromEntries(payload.map(pin => [pin.itemId, pin.pinnedAt])),
    pinSaved(state, { payload }: PayloadAction<{ itemId: string; pinnedAt: number | null }>) {
      if (payload.pinnedAt === null) {
        delete state[payload.itemId];
      } else {
        state[payload.itemId] = payload.pinnedAt;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(itemDenied, (state, { payload: { itemId } }) => {
        delete state[itemId];
      })
      .addCase(stateRestored, (state, { payload }) => payload.pins ?? state),
});

export const { pinsReceived, pinSaved } = pinsSlice.actions;
