import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { xor } from 'es-toolkit';
import { NO_FILTERS, type InboxPrefs } from '../../../domain/inbox/prefs';
import { stateRestored } from '../events';

const initialState: InboxPrefs = {
  groupBy: 'due',
  sort: 'due',
  filters: NO_FILTERS,
  foldedGroupIds: [],
};

export const inboxPrefsSlice = createSlice({
  name: 'inboxPrefs',
  initialState,
  reducers: {
    inboxPrefsChanged: (state, { payload }: PayloadAction<Partial<InboxPrefs>>) => ({
      ...state,
      ...payload,
    }),
    groupToggled(state, { payload: groupId }: PayloadAction<string>) {
      state.foldedGroupIds = xor(state.foldedGroupIds, [groupId]);
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload }) => payload.inboxPrefs ?? state),
});

export const { inboxPrefsChanged, groupToggled } = inboxPrefsSlice.actions;
