import { createAction, createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { union } from 'es-toolkit';
import type { z } from 'zod';
import { addToAlertLog, createAlertLog, type LogEntry } from '../../../domain/alerts/alertLog';
import type { AlertDestination } from '../../../domain/alerts/destination';
import { stateRestored } from '../events';
import type { alertLogsSchema } from '../storedState';

/** A log is null until the first sync after signing in. */
type AlertLogs = z.infer<typeof alertLogsSchema>;
export type AlertSource = keyof AlertLogs;

type SourceAction<Fields> = PayloadAction<{ source: AlertSource } & Fields>;

interface AlertsState {
  logs: AlertLogs;
  bannerEventIds: string[];
  /** The ids of the events that each tray alert stands for, by alert id. */
  trayAlerts: Record<string, string[]>;
  /** Null while the screen in view is not one that an alert can open. */
  visibleScreen: AlertDestination | null;
}

const initialState: AlertsState = {
  logs: { notifications: null, chats: null },
  bannerEventIds: [],
  trayAlerts: {},
  visibleScreen: null,
};

/** These event ids arrived while the app was in the background. */
export const trayEventsRaised = {
  notifications: createAction<string[]>('alerts/trayNotificationsRaised'),
  chats: createAction<string[]>('alerts/trayChatsRaised'),
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    /** The first sync of this run has finished. After a sign-in, what it found never alerts. */
    alertSourceSynced(state, { payload }: SourceAction<{ existingTimes: number[] }>) {
      state.logs[payload.source] ??= createAlertLog(payload.existingTimes);
    },
    alertEventsHandled(
      state,
      { payload: { source, entries } }: SourceAction<{ entries: LogEntry[] }>,
    ) {
      const log = current(state).logs[source];
      state.logs[source] = log && addToAlertLog(log, entries);
    },
    /** These event ids join the banner, which becomes a summary if it is already showing. */
    bannerRaised(state, { payload: eventIds }: PayloadAction<string[]>) {
      state.bannerEventIds = union(state.bannerEventIds, eventIds);
    },
    bannerDismissed(state) {
      state.bannerEventIds = [];
    },
    trayAlertShown(state, { payload }: PayloadAction<{ alertId: string; eventIds: string[] }>) {
      state.trayAlerts[payload.alertId] = payload.eventIds;
    },
    trayAlertsDismissed(state, { payload: alertIds }: PayloadAction<string[]>) {
      alertIds.forEach(alertId => delete state.trayAlerts[alertId]);
    },
    visibleScreenChanged(state, { payload }: PayloadAction<AlertDestination | null>) {
      state.visibleScreen = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload }) => {
      state.logs = payload.alertLogs ?? state.logs;
      state.trayAlerts = payload.trayAlerts ?? state.trayAlerts;
    }),
});

export const {
  alertSourceSynced,
  alertEventsHandled,
  bannerRaised,
  bannerDismissed,
  trayAlertShown,
  trayAlertsDismissed,
  visibleScreenChanged,
} = alertsSlice.actions;
