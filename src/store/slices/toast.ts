import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Destination } from '../../../domain/alerts/destination';

export interface ToastContent {
  message: string;
  /** A button, such as Undo, and the action that it dispatches or the screen that it opens. */
  button?: { label: string } & ({ action: UnknownAction } | { destination: Destination });
}

const initialState: { current: ToastContent | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown(state, { payload }: PayloadAction<ToastContent>) {
      state.current = payload;
    },
    toastDismissed(state) {
      state.current = null;
    },
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
