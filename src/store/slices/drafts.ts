import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import type { CommentKind } from '../../../domain/models';
import type { QueuedWrite } from '../../../domain/queuedWrites';
import { stateRestored } from '../events';
import type { draftSchema } from '../storedState';

export type Draft = z.infer<typeof draftSchema>;

export function isBlankDraft({ text }: Draft): boolean {
  return text.trim() === '';
}

export function getDraftKey(kind: 'chat' | CommentKind, itemId: string): string {
  return `${kind}:${itemId}`;
}

export function getEditDraftKey(messageId: string, itemId: string): string {
  return `messageEdit:${messageId}:${itemId}`;
}

/** Every draft key ends in its item id. */
export function getDraftItemId(key: string): string {
  return key.slice(key.lastIndexOf(':') + 1);
}

/** The write that submits `body` from the input whose draft is `key`. */
export function createDraftWrite(key: string, body: string): QueuedWrite {
  const [kind, messageId = ''] = key.split(':');
  switch (kind) {
    case 'comment':
    case 'status':
      return { kind: 'addComment', commentKind: kind, body };
    case 'messageEdit':
      return { kind: 'editMessage', messageId, body, mentions: [] };
    default:
      return { kind: 'sendMessage', body, mentions: [], replyToId: null };
  }
}

const initialState: Record<string, Draft> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** A blank `text` removes the draft. */
    draftChanged(state, { payload }: PayloadAction<{ key: string; draft: Draft }>) {
      if (isBlankDraft(payload.draft)) {
        delete state[payload.key];
      } else {
        state[payload.key] = payload.draft;
      }
    },
    draftsRemoved(state, { payload: keys }: PayloadAction<string[]>) {
      keys.forEach(key => delete state[key]);
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload }) => payload.drafts ?? state),
});

export const { draftChanged, draftsRemoved } = draftsSlice.actions;
