import { useCallback } from 'react';
import { getLocalTimeZone } from '../../domain/calendar';
import { ORGANIZATION_SCOPE } from '../store/slices/dashboards';
import { runOperation } from '../usecases/runOperation';
import { storeDashboard } from '../usecases/storeDashboard';
import { useAutoRefresh } from './useAutoRefresh';
import { useLatestRequest } from './useLatestRequest';
import { useAppDispatch, useAppSelector } from './useStore';

/** The last known figures of `projectId`, or of the organization for null, refreshed while in view. */
export function useDashboard(projectId: string | null) {
  const dispatch = useAppDispatch();
  const scope = projectId ?? ORGANIZATION_SCOPE;
  const dashboard = useAppSelector(state => state.dashboards[scope]);
  const { trackRequest, failure } = useLatestRequest();

  const refreshDashboard = useCallback(
    () =>
      trackRequest(
        dispatch(runOperation('getDashboard', { projectId, timeZone: getLocalTimeZone() })),
        figures => dispatch(storeDashboard(projectId, figures)),
      ),
    [dispatch, projectId, trackRequest],
  );
  useAutoRefresh(refreshDashboard);

  return { dashboard, failure, refreshDashboard };
}
