import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { getLocalDay, type CalendarDay } from '../../../domain/calendar';

export const themeChoiceSchema = z.enum(['system', 'light', 'dark']);
export type ThemeChoice = z.infer<typeof themeChoiceSchema>;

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
