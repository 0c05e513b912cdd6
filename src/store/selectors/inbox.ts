import { createFacets } from '../../../domain/inbox/facets';
import { filterItems, listFilterChips, removeStaleFilters } from '../../../domain/inbox/filters';
import { buildInboxRows } from '../../../domain/inbox/rows';
import { sortItems } from '../../../domain/inbox/sortItems';
import { formatFilteredSummary, formatInboxSummary } from '../../../domain/inbox/summary';
import { canManageProject } from '../../../domain/rights';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { selectCurrentWeek, selectToday } from './device';
import { selectOwnProjects, selectProjects } from './directory';
import { selectAssignedItems } from './items';
import { selectPinnedItemIds } from './pins';
import { selectProfile } from './session';
import { selectShares } from './shares';

/** Sorting, filtering and grouping are memoized apart, so a later stage never repeats an earlier. */

export const selectGroupBy = (state: RootState) => state.inboxPrefs.groupBy;

export const selectSort = (state: RootState) => state.inboxPrefs.sort;

/** The projects from which the user can be assigned items, by name. */
export const selectInboxProjects = createSelector([selectOwnProjects], projects =>
  projects.filter(project => !project.archived),
);

const selectCalendar = createSelector([selectToday, selectCurrentWeek], (today, week) => ({
  today,
  week,
}));

export const selectFacets = createSelector([selectInboxProjects, selectCalendar], createFacets);

/** The filters in effect. Each of them has a chip. */
export const selectFilters = createSelector(
  [(state: RootState) => state.inboxPrefs.filters, selectFacets],
  removeStaleFilters,
);

export const selectFilterChips = createSelector(
  [selectFilters, selectFacets, selectToday],
  listFilterChips,
);

export const selectSortedItems = createSelector([selectAssignedItems, selectSort], sortItems);

export const selectMatchingItems = createSelector(
  [selectSortedItems, selectFilters, selectFacets, selectCalendar],
  filterItems,
);

export const selectInboxRows = createSelector(
  [
    selectMatchingItems,
    selectPinnedItemIds,
    selectGroupBy,
    (state: RootState) => state.inboxPrefs.foldedGroupIds,
    selectFacets,
  ],
  (items, pinnedIds, groupBy, foldedGroupIds, facets) =>
    buildInboxRows(items, { pinnedIds, groupBy, foldedGroupIds, facets }),
);

/** Whether the store holds the whole inbox, so that an empty list means no items. */
export const selectIsInboxLoaded = createSelector(
  [
    selectProfile,
    (state: RootState) => state.directory.projects,
    (state: RootState) => state.items,
  ],
  (profile, projects, { assignedIds, byId, syncedProjectIds }) =>
    profile !== null &&
    profile.projectIds.every(id => id in projects && syncedProjectIds.includes(id)) &&
    (assignedIds ?? []).every(id => id in byId),
);

const selectUnfilteredSummary = createSelector(
  [selectAssignedItems, selectToday],
  formatInboxSummary,
);

export function selectInboxSummary(state: RootState): string {
  const itemCount = selectAssignedItems(state).length;
  if (itemCount === 0) {
    return selectIsInboxLoaded(state) ? 'Nothing open' : 'Not loaded yet';
  }
  return selectFilterChips(state).length > 0
    ? formatFilteredSummary(selectMatchingItems(state).length, itemCount)
    : selectUnfilteredSummary(state);
}

/** The projects in which the user can create items. */
export const selectWritableProjects = createSelector(
  [selectProjects, selectProfile],
  (projects, profile) =>
    projects.filter(project => profile && !project.archived && canManageProject(profile, project)),
);

/** Leaves out the shares of a deleted item, which the server removes a little later. */
export const selectReadableShares = createSelector(
  [selectShares, (state: RootState) => state.items.deniedItems],
  (shares, deniedItems) => shares.filter(share => !deniedItems[share.itemId]),
);
