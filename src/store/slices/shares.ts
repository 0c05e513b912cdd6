import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Share } from '../../../domain/models';
import { PAGE_SIZE, type Page } from '../../../domain/page';
import { projectsRevoked, stateRestored } from '../events';

interface SharesState {
  /** Shares sent to the user, dismissed ones included. */
  page: Page<Share>;
  pageSize: number;
}

const initialState: SharesState = { page: { records: [], hasMore: false }, pageSize: PAGE_SIZE };

export const sharesSlice = createSlice({
  name: 'shares',
  initialState,
  reducers: {
    sharesReceived(state, { payload }: PayloadAction<Page<Share>>) {
      state.page = payload;
    },
    moreSharesRequested(state) {
      state.pageSize = state.page.records.length + PAGE_SIZE;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(projectsRevoked, ({ page }, { payload: projectIds }) => {
        page.records = page.records.filter(share => !projectIds.includes(share.projectId));
      })
      .addCase(stateRestored, (state, { payload }) => {
        state.page = payload.shares ?? state.page;
      }),
});

export const { sharesReceived, moreSharesRequested } = sharesSlice.actions;
