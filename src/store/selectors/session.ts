import { createSelector } from '@reduxjs/toolkit';
import { chunk } from 'es-toolkit';
import { IN_FILTER_SIZE } from '../../../domain/limits';
import type { RootState } from '../rootReducer';

/** Empty while nobody is signed in. */
export const selectUserId = (state: RootState) => state.session.userId ?? '';

/** The signed-in user, with an unsent name change applied. */
export const selectProfile = createSelector(
  [
    (state: RootState) => state.session.profile,
    (state: RootState) => state.coalescedWrites.displayName,
  ],
  (profile, write) =>
    profile && write?.kind === 'displayName' ? { ...profile, displayName: write.value } : profile,
);

export const selectOrgId = (state: RootState) => state.session.profile?.orgId ?? null;

/** The readable project ids, in groups that fit one `in` filter. */
export const selectProjectIdChunks = createSelector(
  [(state: RootState) => state.session.profile?.projectIds],
  (projectIds = []) => chunk(projectIds, IN_FILTER_SIZE),
);
