import { getWeek } from '../../../domain/calendar';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';

export const selectIsOnline = ({ device, connection }: RootState) =>
  device.hasNetwork && !connection.isUnreachable;

export const selectIsLive = ({ device, connection }: RootState) =>
  device.hasNetwork && connection.isLive;

export const selectHasNetwork = (state: RootState) => state.device.hasNetwork;

export const selectIsForeground = (state: RootState) => state.device.isForeground;

export const selectToday = (state: RootState) => state.device.today;

export const selectWeekStart = (state: RootState) =>
  state.directory.organization?.weekStart ?? 'mon';

export const selectCurrentWeek = createSelector([selectToday, selectWeekStart], getWeek);
