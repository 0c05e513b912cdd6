import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { stateRestored } from '../events';
import { networkChanged } from './device';

interface ConnectionState {
  /** Listeners are in step with the server. */
  isLive: boolean;
  /** The device reports a network, but the server does not answer. */
  isUnreachable: boolean;
  lastSyncedAt: number | null;
}

const initialState: ConnectionState = { isLive: false, isUnreachable: false, lastSyncedAt: null };

/**
 * The network or the app came back, or the user asked to refresh: checks the connection, retries
 * postponed writes and reloads the items that no listener covers.
 */
export const syncRequested = createAction('connection/syncRequested');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    livenessChanged(state, { payload: isLive }: PayloadAction<boolean>) {
      state.isLive = isLive;
      state.isUnreachable &&= !isLive;
    },
    serverTimedOut(state) {
      state.isLive = false;
      state.isUnreachable = true;
    },
    syncConfirmed(state, { payload: epochMs }: PayloadAction<number>) {
      state.lastSyncedAt = epochMs;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(networkChanged, state => {
        state.isUnreachable = false;
      })
      .addCase(stateRestored, (state, { payload }) => {
        state.lastSyncedAt = payload.lastSyncedAt ?? state.lastSyncedAt;
      }),
});

export const { livenessChanged, serverTimedOut, syncConfirmed } = connectionSlice.actions;
