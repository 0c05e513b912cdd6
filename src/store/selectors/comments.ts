import { lruMemoize } from '@reduxjs/toolkit';
import type { CommentKind, ItemComment } from '../../../domain/models';
import { createSelector } from '../createSelector';
import { getDocumentId } from '../outboxEntry';
import type { RootState } from '../rootReducer';
import { createEntrySelector, type OutboxEntryOf } from './outbox';
import { selectUserId } from './session';

export type CommentEntry = OutboxEntryOf<'addComment' | 'editComment' | 'deleteComment'>;

/** A comment as the user sees it, with their unsent writes applied. */
export interface CommentRow extends ItemComment {
  /** The earliest unsent or refused write that concerns this comment. */
  outboxEntry?: CommentEntry;
}

const selectCommentEntries = createEntrySelector('addComment', 'editComment', 'deleteComment');

/** Returns null for a deleted row. A refused edit keeps showing the text that the user typed. */
function applyEntry(row: CommentRow, entry: CommentEntry): CommentRow | null {
  const { write, status, queuedAt } = entry;
  const outboxEntry = row.outboxEntry ?? (status === 'delivered' ? undefined : entry);
  switch (write.kind) {
    case 'addComment':
      return { ...row, outboxEntry };
    case 'editComment':
      return { ...row, outboxEntry, body: write.body, editedAt: queuedAt };
    case 'deleteComment':
      return status === 'refused' ? { ...row, outboxEntry } : null;
  }
}

/** Undefined until the comments of `kind` have been loaded. */
export const selectCommentPage = (state: RootState, itemId: string, kind: CommentKind) =>
  state.itemDetails[itemId]?.[kind];

/** Newest first. Unsent comments come before stored ones, whatever the device's clock says. */
export const selectCommentRows = createSelector(
  [
    selectCommentPage,
    selectCommentEntries,
    selectUserId,
    (_state: RootState, itemId: string) => itemId,
    (_state: RootState, _itemId: string, kind: CommentKind) => kind,
  ],
  (page, entries, authorId, itemId, kind) => {
    let rows: CommentRow[] = page?.records ?? [];
    for (const entry of entries.filter(candidate => candidate.itemId === itemId)) {
      const { id, projectId, write, queuedAt: createdAt } = entry;
      if (write.kind === 'addComment') {
        if (write.commentKind !== kind || rows.some(row => row.id === id)) {
          continue;
        }
        const { body } = write;
        rows = [
          { id, itemId, projectId, authorId, kind, body, createdAt, editedAt: null },
          ...rows,
        ];
      }
      const commentId = getDocumentId(entry);
      rows = rows.flatMap(row => (row.id === commentId ? (applyEntry(row, entry) ?? []) : row));
    }
    return rows;
  },
  // The default cache would keep an entry for every `itemId` that was ever opened.
  { memoize: lruMemoize, memoizeOptions: { maxSize: 20 } },
);
