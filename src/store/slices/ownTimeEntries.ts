import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TimeEntry } from '../../../domain/models';
import { projectsRevoked, stateRestored } from '../events';
import { itemRecordDeleted, timeEntrySaved } from './itemDetails';

/** The user's entries from the first day of the week in which they were last loaded. */
const initialState: TimeEntry[] = [];

function omitProjects(entries: TimeEntry[], projectIds: string[]): TimeEntry[] {
  return entries.filter(entry => !projectIds.includes(entry.projectId));
}

export const ownTimeEntriesSlice = createSlice({
  name: 'ownTimeEntries',
  initialState,
  reducers: {
    ownTimeEntriesReceived: (
      state,
      { payload }: PayloadAction<{ projectIds: string[]; entries: TimeEntry[] }>,
    ) => [...omitProjects(state, payload.projectIds), ...payload.entries],
  },
  extraReducers: builder =>
    builder
      .addCase(timeEntrySaved, (state, { payload }) => [
        ...state.filter(entry => entry.id !== payload.id),
        payload,
      ])
      .addCase(itemRecordDeleted, (state, { payload }) =>
        state.filter(entry => entry.id !== payload.id),
      )
      .addCase(projectsRevoked, (state, { payload }) => omitProjects(state, payload))
      .addCase(stateRestored, (state, { payload }) => payload.ownTimeEntries ?? state),
});

export const { ownTimeEntriesReceived } = ownTimeEntriesSlice.actions;
