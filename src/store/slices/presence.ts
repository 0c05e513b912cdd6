import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ReadMark } from '../../../domain/models';
import { latestChangesReceived, newestMessagesReceived, threadClosed } from './threads';

interface ChatPresence {
  /** Whether the server has reported the newest messages since the chat was opened. */
  isCaughtUp: boolean;
  /** Everyone's read marks. Null before their first report. */
  marks: ReadMark[] | null;
  /** The server time of each unexpired typing signal, by user id. */
  typingAtByUserId: Record<string, number>;
}

interface PresenceState {
  /** The open chats, by item id. */
  chats: Record<string, ChatPresence>;
  /** The chat whose end is on screen. A message that arrives in it is never unread. */
  readingItemId: string | null;
}

const initialState: PresenceState = { chats: {}, readingItemId: null };

function getChat(state: PresenceState, itemId: string): ChatPresence {
  return (state.chats[itemId] ??= { isCaughtUp: false, marks: null, typingAtByUserId: {} });
}

const isLiveReport = isAnyOf(newestMessagesReceived, latestChangesReceived);

/** The user typed in the composer of this item id. */
export const messageTyped = createAction<string>('presence/messageTyped');

export const presenceSlice = createSlice({
  name: 'presence',
  initialState,
  reducers: {
    /**
     * Only a change of `typingAt` counts as typing. Its age cannot be judged by this device's
     * clock, and the first report can hold a signal from long ago.
     */
    itemMarksReceived(state, { payload }: PayloadAction<{ itemId: string; marks: ReadMark[] }>) {
      const chat = getChat(state, payload.itemId);
      const previousTimes = new Map(chat.marks?.map(mark => [mark.userId, mark.typingAt]));
      for (const { userId, typingAt, updatedAt } of payload.marks) {
        const isNewSignal = typingAt === updatedAt && typingAt !== previousTimes.get(userId);
        if (typingAt === null) {
          delete chat.typingAtByUserId[userId];
        } else if (chat.marks && isNewSignal) {
          chat.typingAtByUserId[userId] = typingAt;
        }
      }
      chat.marks = payload.marks;
    },
    typingExpired(state, { payload }: PayloadAction<{ itemId: string; userId: string }>) {
      delete state.chats[payload.itemId]?.typingAtByUserId[payload.userId];
    },
    readingStarted(state, { payload: itemId }: PayloadAction<string>) {
      state.readingItemId = itemId;
    },
    readingStopped(state, { payload: itemId }: PayloadAction<string>) {
      if (state.readingItemId === itemId) {
        state.readingItemId = null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(threadClosed, (state, { payload }) => {
        delete state.chats[payload.itemId];
      })
      // A message ends its author's typing, so sending needs no second write.
      .addMatcher(isLiveReport, (state, { payload: { itemId, page } }) => {
        const chat = getChat(state, itemId);
        chat.isCaughtUp = true;
        for (const [userId, typingAt] of Object.entries(chat.typingAtByUserId)) {
          if (
            page.records.some(({ authorId, sentAt }) => authorId === userId && sentAt >= typingAt)
          ) {
            delete chat.typingAtByUserId[userId];
          }
        }
      }),
});

export const { itemMarksReceived, typingExpired, readingStarted, readingStopped } =
  presenceSlice.actions;
