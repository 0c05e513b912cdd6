import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import { isAdmin } from '../../../domain/rights';
import { projectsRevoked, stateRestored } from '../events';
import { profileReceived } from './session';
import type { cachedDashboardSchema } from '../storedState';

export type CachedDashboard = z.infer<typeof cachedDashboardSchema>;

export const ORGANIZATION_SCOPE = 'organization';

/** The latest figures, by project id or `ORGANIZATION_SCOPE`. */
const initialState: Record<string, CachedDashboard> = {};

export const dashboardsSlice = createSlice({
  name: 'dashboards',
  initialState,
  reducers: {
    dashboardReceived(
      state,
      { payload }: PayloadAction<{ scope: string; dashboard: CachedDashboard }>,
    ) {
      state[payload.scope] = payload.dashboard;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(profileReceived, (state, { payload: profile }) => {
        if (!isAdmin(profile)) {
          delete state[ORGANIZATION_SCOPE];
        }
      })
      .addCase(projectsRevoked, (state, { payload: projectIds }) => {
        projectIds.forEach(projectId => delete state[projectId]);
      })
      .addCase(stateRestored, (state, { payload }) => payload.dashboards ?? state),
});

export const { dashboardReceived } = dashboardsSlice.actions;
