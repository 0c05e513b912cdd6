import { chunk } from 'es-toolkit';
import { IN_FILTER_SIZE } from '../../../domain/limits';
import type { ProjectScope } from '../../../domain/models';
import { isAdmin } from '../../../domain/rights';
import { createSelector } from '../createSelector';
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

export const selectProjectIds = (state: RootState) => state.session.profile?.projectIds ?? [];

/** The readable projects: an admin's in one scope, anyone else's in one scope per `in` filter. */
export const selectProjectScopes = createSelector(
  [(state: RootState) => state.session.profile],
  (profile): ProjectScope[] => {
    if (!profile || profile.projectIds.length === 0) {
      return [];
    }
    return isAdmin(profile)
      ? [{ projectIds: profile.projectIds, orgId: profile.orgId }]
      : chunk(profile.projectIds, IN_FILTER_SIZE).map(projectIds => ({ projectIds, orgId: null }));
  },
);
