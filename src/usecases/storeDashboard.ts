import type { Dashboard } from '../../domain/operations/queries';
import { canReadScope } from '../../domain/rights';
import type { AppThunk } from '../store/createStore';
import { selectProfile } from '../store/selectors/session';
import { dashboardReceived, ORGANIZATION_SCOPE } from '../store/slices/dashboards';

/** Caches `dashboard`, unless the user lost access to `projectId` while it was loading. */
export function storeDashboard(projectId: string | null, dashboard: Dashboard): AppThunk<void> {
  return (dispatch, getState) => {
    const profile = selectProfile(getState());
    if (profile && canReadScope(profile, projectId)) {
      const scope = projectId ?? ORGANIZATION_SCOPE;
      dispatch(dashboardReceived({ scope, dashboard: { ...dashboard, loadedAt: Date.now() } }));
    }
  };
}
