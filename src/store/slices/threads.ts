import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { ChatMessage } from '../../../domain/models';
import type { Page } from '../../../domain/page';
import {
  EMPTY_THREAD,
  mergeChangedMessages,
  mergeNewestPage,
  mergeOlderPage,
  mergeQuotedMessages,
  trimThread,
  type Thread,
} from '../../../domain/thread';
import { itemsEvicted, stateRestored } from '../events';

type ThreadsState = Record<string, Thread>;
type ThreadAction<Fields = unknown> = PayloadAction<{ itemId: string } & Fields>;
type OlderPageAction = ThreadAction<{ beforeId: string; page: Page<ChatMessage> }>;

const initialState: ThreadsState = {};

/** An unchanged thread keeps its identity, so that it is neither rendered nor saved again. */
function updateThread(state: ThreadsState, itemId: string, update: (thread: Thread) => Thread) {
  const thread = current(state)[itemId];
  const updatedThread = update(thread ?? EMPTY_THREAD);
  if (!shallowEqual(thread, updatedThread)) {
    state[itemId] = updatedThread;
  }
}

function deleteThreads(state: ThreadsState, { payload: itemIds }: PayloadAction<string[]>) {
  itemIds.forEach(itemId => delete state[itemId]);
}

export const threadsSlice = createSlice({
  name: 'threads',
  initialState,
  reducers: {
    newestMessagesReceived(state, { payload }: ThreadAction<{ page: Page<ChatMessage> }>) {
      updateThread(state, payload.itemId, thread => mergeNewestPage(thread, payload.page));
    },
    /** `page` must hold every change since the thread's `syncedThroughAt`. */
    latestChangesReceived(state, { payload }: ThreadAction<{ page: Page<ChatMessage> }>) {
      const { records } = payload.page;
      const latestChangeAt = Math.max(0, ...records.map(message => message.updatedAt));
      updateThread(state, payload.itemId, thread =>
        mergeChangedMessages(thread, records, latestChangeAt),
      );
    },
    /** Discards the cached messages, whose edits up to `syncedThroughAt` were not all fetched. */
    threadReloaded(
      state,
      { payload }: ThreadAction<{ page: Page<ChatMessage>; syncedThroughAt: number }>,
    ) {
      const thread = mergeNewestPage(EMPTY_THREAD, payload.page);
      state[payload.itemId] = mergeChangedMessages(thread, [], payload.syncedThroughAt);
    },
    olderMessagesReceived(state, { payload: { itemId, beforeId, page } }: OlderPageAction) {
      if (state[itemId]) {
        updateThread(state, itemId, thread => mergeOlderPage(thread, beforeId, page));
      }
    },
    /** An older page that the unread count needs, and that trimming therefore keeps. */
    threadBackfilled(state, { payload: { itemId, beforeId, page } }: OlderPageAction) {
      if (state[itemId]) {
        updateThread(state, itemId, thread => ({
          ...mergeOlderPage(thread, beforeId, page),
          isBackfilled: true,
        }));
      }
    },
    quotedMessageReceived(state, { payload: message }: PayloadAction<ChatMessage>) {
      if (state[message.itemId]) {
        updateThread(state, message.itemId, thread => mergeQuotedMessages(thread, [message]));
      }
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
    threadsEvicted: deleteThreads,
  },
  extraReducers: builder =>
    builder
      .addCase(itemsEvicted, deleteThreads)
      .addCase(stateRestored, (state, { payload }) => payload.threads ?? state),
});

export const {
  newestMessagesReceived,
  latestChangesReceived,
  threadReloaded,
  olderMessagesReceived,
  threadBackfilled,
  quotedMessageReceived,
  messagesChanged,
  threadClosed,
  threadsEvicted,
} = threadsSlice.actions;
