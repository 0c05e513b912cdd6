import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TrayPermission } from '../../services/NotificationTray';

/** `current` is null until the system has answered. */
const initialState: { current: TrayPermission | null } = { current: null };

export const trayPermissionSlice = createSlice({
  name: 'trayPermission',
  initialState,
  reducers: {
    trayPermissionRead(state, { payload }: PayloadAction<TrayPermission>) {
      state.current = payload;
    },
  },
});

export const { trayPermissionRead } = trayPermissionSlice.actions;
