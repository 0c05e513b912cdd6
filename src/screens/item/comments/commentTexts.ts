import type { CommentKind } from '../../../../domain/models';

interface CommentTexts {
  listName: string;
  inputLabel: string;
  placeholder: string;
  emptyMessage: string;
}

export const COMMENT_TEXTS: Record<CommentKind, CommentTexts> = {
  comment: {
    listName: 'comments',
    inputLabel: 'New comment',
    placeholder: 'Add a comment…',
    emptyMessage: 'No comments yet.\nAsk a question or note a decision.',
  },
  status: {
    listName: 'status comments',
    inputLabel: 'New status comment',
    placeholder: 'Report progress…',
    emptyMessage: 'No progress reported yet.\nTell the team where this stands.',
  },
};
