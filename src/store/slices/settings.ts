import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../../domain/models';
import { DEFAULT_SETTINGS } from '../../../domain/models/defaultSettings';
import { stateRestored } from '../events';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsReceived: (_state, { payload }: PayloadAction<Settings | null>) =>
      payload ?? DEFAULT_SETTINGS,
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload }) => payload.settings ?? state),
});

export const { settingsReceived } = settingsSlice.actions;
