import { lruMemoize } from '@reduxjs/toolkit';
import { countBy, mapValues } from 'es-toolkit';
import { describeActivity, mergeActivityPages } from '../../../domain/activity';
import type { StateCategory } from '../../../domain/models';
import type { Page } from '../../../domain/page';
import { getFallbackName, getFirstName } from '../../../domain/people';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { selectToday } from './device';
import { selectUsersById } from './directory';
import { selectUserId } from './session';

export interface ActivityRow {
  id: string;
  at: number;
  sentence: string;
  isHandOver: boolean;
  /** The category of the state that the event moved the item to, if it did. */
  stateCategory?: StateCategory;
}

/** By user id: the first name, or the full name where two users share a first name. */
const selectShortNames = createSelector([selectUsersById], users => {
  const userCounts = countBy(Object.values(users), user => getFirstName(user.displayName));
  return mapValues(users, ({ displayName }) =>
    userCounts[getFirstName(displayName)] === 1 ? getFirstName(displayName) : displayName,
  );
});

/** Undefined until the item's activity has been loaded. */
export const selectActivity = createSelector(
  [
    (state: RootState, itemId: string) => state.itemDetails[itemId]?.routeEvents,
    (state: RootState, itemId: string) => state.itemDetails[itemId]?.itemChanges,
    (state: RootState, itemId: string) => state.items.byId[itemId]?.createdAt ?? 0,
    selectShortNames,
    (state: RootState) => state.directory.removedUserIds,
    selectUserId,
    selectToday,
  ],
  (
    routeEvents,
    changes,
    itemCreatedAt,
    names,
    removedUserIds,
    viewerId,
    today,
  ): Page<ActivityRow> | undefined => {
    if (!routeEvents || !changes) {
      return undefined;
    }
    const getUserName = (userId: string) =>
      names[userId] ?? getFallbackName(userId, removedUserIds);
    const { records: events, hasMore } = mergeActivityPages([routeEvents, changes]);
    const records = events.map(event => ({
      id: event.id,
      at: event.at,
      sentence: describeActivity(event, { viewerId, itemCreatedAt, today, getUserName }),
      isHandOver: 'kind' in event,
      stateCategory: ('kind' in event ? event : event.fields).state?.category,
    }));
    return { records, hasMore };
  },
  // The default cache would keep an entry for every `itemId` that was ever opened.
  { memoize: lruMemoize, memoizeOptions: { maxSize: 20 } },
);
