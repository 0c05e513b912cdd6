import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocalDay, type CalendarDay } from '../../../domain/calendar';

export type ThemeChoice = 'system' | 'light' | 'dark';

export function parseThemeChoice(value: unknown): ThemeChoice {
  return value === 'light' || value === 'dark' ? value : 'system';
}

/** State that belongs to the device and outlives a session. */
interface DeviceState {
  hasNetwork: boolean;
  isForeground: boolean;
  today: CalendarDay;
  themeChoice: ThemeChoice;
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({
    hasNetwork: true,
    isForeground: true,
    today: getLocalDay(Date.now()),
    themeChoice: 'system',
  }),
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    dayChanged(state, { payload }: PayloadAction<CalendarDay>) {
      state.today = payload;
    },
    themeChosen(state, { payload }: PayloadAction<ThemeChoice>) {
      state.themeChoice = payload;
    },
  },
});

export const { networkChanged, foregroundChanged, dayChanged, themeChosen } = deviceSlice.actions;
