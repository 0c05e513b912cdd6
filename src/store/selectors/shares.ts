import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';
import { selectSettings } from './settings';

/** The loaded shares that the user has not dismissed, newest first. */
export const selectShares = createSelector(
  [
    (state: RootState) => state.shares.page.records,
    (state: RootState) => selectSettings(state).dismissedShares,
  ],
  (shares, dismissedShares) => shares.filter(share => !dismissedShares[share.id]),
);
