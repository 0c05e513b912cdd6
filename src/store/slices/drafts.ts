import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { CommentKind } from '../../../domain/models';
import { stateRestored } from '../events';

export const draftSchema = z.object({
  text: z.string(),
  /** Chat drafts only: the users picked from the mention list, and the quoted message. */
  mentionIds: z.array(z.string()).optional(),
  replyToId: z.string().optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export function getDraftKey(kind: 'chat' | CommentKind, itemId: string): string {
  return `${kind}:${itemId}`;
}

export function getDraftItemId(key: string): string {
  return key.slice(key.indexOf(':') + 1);
}

const initialState: Record<string, Draft> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** A blank `text` removes the draft. */
    draftChanged(state, { payload }: PayloadAction<{ key: string; draft: Draft }>) {
      if (payload.draft.text.trim() === '') {
        delete state[payload.key];
      } else {
        state[payload.key] = payload.draft;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, { payload }) => payload.drafts ?? state),
});

export const { draftChanged } = draftsSlice.actions;
