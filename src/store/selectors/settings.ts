import { createNextState } from '@reduxjs/toolkit';
import { createSelector } from '../createSelector';
import type { RootState } from '../rootReducer';

/** The user's settings with unsent changes applied. */
export const selectSettings = createSelector(
  [(state: RootState) => state.settings, (state: RootState) => state.coalescedWrites],
  (settings, writes) =>
    createNextState(settings, draft => {
      for (const write of Object.values(writes)) {
        if (write.kind === 'setting') {
          Object.assign(draft[write.group], { [write.name]: write.value });
        }
      }
    }),
);

export const selectIsMuted = (state: RootState, itemId: string) =>
  selectSettings(state).mutedItems[itemId] === true;
