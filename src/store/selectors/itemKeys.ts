import type { RootState } from '../rootReducer';
import { selectIsLive } from './device';
import { selectProjects, selectProjectsById } from './directory';

export const selectCachedItemId = (state: RootState, itemKey: string) =>
  Object.values(state.items.byId).find(item => item.key === itemKey)?.id;

export const selectItemKeyProjectId = (state: RootState, itemKey: string) =>
  selectProjects(state).find(project => itemKey.startsWith(`${project.key}-`))?.id;

/** Whether the user's projects have synced, and none of them has the prefix of `itemKey`. */
export function selectIsForeignItemKey(state: RootState, itemKey: string): boolean {
  const projectIds = state.session.profile?.projectIds ?? [];
  return (
    selectIsLive(state) &&
    projectIds.every(projectId => projectId in selectProjectsById(state)) &&
    selectItemKeyProjectId(state, itemKey) === undefined
  );
}
