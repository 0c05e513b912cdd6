import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { ChatMessage } from '../../../domain/models';
import type { Page } from '../../../domain/page';
import {
  EMPTY_THREAD,
  mergeChangedMessages,
  mergeNewestPage,
  mergeOlderPage,
  trimThread,
  type Thread,
} from '../../../domain/thread';
import { itemsEvicted, stateRestored } from '../events';

type ThreadsState = Record<string, Thread>;
type ThreadAction<Fields = unknown> = PayloadAction<{ itemId: string } & Fields>;

const initialState: ThreadsState = {};

function updateThread(state: ThreadsState, itemId: string, update: (thread: Thread) => Thread) {
  state[itemId] = update(current(state)[itemId] ?? EMPTY_THREAD);
}

export const threadsSlice = createSlice({
  name: 'threads',
  initialState,
  reducers: {
    newestMessagesReceived(state, { payload }: ThreadAction<{ page: Page<ChatMessage> }>) {
      updateThread(state, payload.itemId, thread => mergeNewestPage(thread, payload.page));
    },
    olderMessagesReceived(
      state,
      { payload }: ThreadAction<{ beforeId: string; page: Page<ChatMessage> }>,
    ) {
      const { itemId, beforeId, page } = payload;
      updateThread(state, itemId, thread => mergeOlderPage(thread, beforeId, page));
    },
    /** Pass `syncedThroughAt` only when `messages` holds every change up to that time. */
    messagesChanged(
      state,
      { payload }: ThreadAction<{ messages: ChatMessage[]; syncedThroughAt?: number }>,
    ) {
      const { itemId, messages, syncedThroughAt = 0 } = payload;
      updateThread(state, itemId, thread =>
        mergeChangedMessages(thread, messages, syncedThroughAt),
      );
    },
    threadClosed(state, { payload }: ThreadAction) {
      if (state[payload.itemId]) {
        updateThread(state, payload.itemId, trimThread);
      }
    },
    threadsEvicted(state, { payload: itemIds }: PayloadAction<string[]>) {
      itemIds.forEach(itemId => delete state[itemId]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(itemsEvicted, (state, { payload: itemIds }) => {
        itemIds.forEach(itemId => delete state[itemId]);
      })
      .addCase(stateRestored, (state, { payload }) => payload.threads ?? state),
});

export const {
  newestMessagesReceived,
  olderMessagesReceived,
  messagesChanged,
  threadClosed,
  threadsEvicted,
} = threadsSlice.actions;
