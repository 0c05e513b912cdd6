import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { keyBy } from 'es-toolkit';
import type { ItemNotification } from '../../../domain/models';
import { PAGE_SIZE, type Page } from '../../../domain/page';
import { projectsRevoked, stateRestored } from '../events';

interface NotificationsState {
  /** The newest `pageSize` notifications. */
  recent: Record<string, ItemNotification>;
  /** Every unread notification, however old. */
  unread: Record<string, ItemNotification>;
  pageSize: number;
  /** Null until the server has answered in this run. */
  hasMore: boolean | null;
}

const initialState: NotificationsState = {
  recent: {},
  unread: {},
  pageSize: PAGE_SIZE,
  hasMore: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    recentNotificationsReceived(state, { payload }: PayloadAction<Page<ItemNotification>>) {
      state.recent = keyBy(payload.records, notification => notification.id);
      state.hasMore = payload.hasMore;
    },
    unreadNotificationsReceived(state, { payload }: PayloadAction<ItemNotification[]>) {
      state.unread = keyBy(payload, notification => notification.id);
    },
    /** A push arrived ahead of the listeners, whose next report replaces it. */
    notificationPushed(state, { payload }: PayloadAction<ItemNotification>) {
      state.unread[payload.id] ??= payload;
    },
    moreNotificationsRequested(state) {
      state.pageSize = Object.keys(state.recent).length + PAGE_SIZE;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(projectsRevoked, (state, { payload: projectIds }) => {
        for (const { id, projectId } of Object.values({ ...state.recent, ...state.unread })) {
          if (projectIds.includes(projectId)) {
            delete state.recent[id];
            delete state.unread[id];
          }
        }
      })
      .addCase(stateRestored, (state, { payload }) => {
        state.recent = payload.recentNotifications ?? state.recent;
        state.unread = payload.unreadNotifications ?? state.unread;
      }),
});

export const {
  recentNotificationsReceived,
  unreadNotificationsReceived,
  notificationPushed,
  moreNotificationsRequested,
} = notificationsSlice.actions;
