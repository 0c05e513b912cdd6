import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { uniq } from 'es-toolkit';
import type { MemberFilter } from '../../../domain/memberSearch';
import type { CommentKind } from '../../../domain/models';
import { stateRestored } from '../events';

/** Data that is kept live only while a screen shows it. */
export type WatchTopic =
  | { name: 'item'; itemId: string }
  | { name: 'chat'; itemId: string }
  | { name: 'comments'; itemId: string; kind: CommentKind; pageSize: number }
  | { name: 'timeEntries'; itemId: string; pageSize: number }
  | { name: 'activity'; itemId: string; pageSize: number }
  | { name: 'projectUsers'; projectId: string }
  | { name: 'users'; userIds: string[] }
  | { name: 'members'; filter?: MemberFilter; pageSize?: number }
  | { name: 'memberSearch'; text: string }
  | { name: 'sentInvitations'; pageSize?: number }
  | { name: 'invitationSearch'; text: string };

/** How many opened items stay cached besides those on Home and in Chats. */
export const RECENT_ITEM_LIMIT = 100;

interface WatchesState {
  topicsByWatcherId: Record<string, WatchTopic>;
  /** Most recently opened first. */
  recentItemIds: string[];
  /** The rows in view, whose chats are fetched first. */
  visibleItemIds: string[];
}

const initialState: WatchesState = { topicsByWatcherId: {}, recentItemIds: [], visibleItemIds: [] };

export const watchesSlice = createSlice({
  name: 'watches',
  initialState,
  reducers: {
    watchStarted(state, { payload }: PayloadAction<{ watcherId: string; topic: WatchTopic }>) {
      const { watcherId, topic } = payload;
      state.topicsByWatcherId[watcherId] = topic;
      if (topic.name === 'item') {
        const itemIds = uniq([topic.itemId, ...state.recentItemIds]);
        state.recentItemIds = itemIds.slice(0, RECENT_ITEM_LIMIT);
      }
    },
    watchStopped(state, { payload: watcherId }: PayloadAction<string>) {
      delete state.topicsByWatcherId[watcherId];
    },
    visibleItemsChanged(state, { payload }: PayloadAction<string[]>) {
      state.visibleItemIds = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload }) => {
      state.recentItemIds = payload.recentItemIds ?? state.recentItemIds;
    }),
});

export const { watchStarted, watchStopped, visibleItemsChanged } = watchesSlice.actions;
