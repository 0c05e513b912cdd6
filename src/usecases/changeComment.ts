import { getTargetId } from '../../domain/queuedWrites';
import type { AppThunk } from '../store/createStore';
import type { OutboxItem } from '../store/outboxEntry';
import { selectRefusedEntries } from '../store/selectors/outbox';
import { writeDiscarded } from '../store/slices/outbox';
import { toastShown } from '../store/slices/toast';
import { queueWrite } from './queueWrite';
import { resendWithBody } from './resendWrite';

/** Discards every refused write that creates or changes the comment. */
export function discardCommentWrites(commentId: string): AppThunk {
  return (dispatch, getState) =>
    selectRefusedEntries(getState())
      .filter(({ id, write }) => (getTargetId(write) ?? id) === commentId)
      .forEach(({ id }) => dispatch(writeDiscarded(id)));
}

/** Supersedes the comment's refused writes. Returns the refusal of `queueWrite`, if any. */
export function editComment(
  item: OutboxItem,
  commentId: string,
  body: string,
): AppThunk<string | null> {
  return (dispatch, getState) => {
    const refusedCreation = selectRefusedEntries(getState()).find(({ id }) => id === commentId);
    if (refusedCreation) {
      dispatch(resendWithBody(refusedCreation, body));
    }
    dispatch(discardCommentWrites(commentId));
    return refusedCreation
      ? null
      : dispatch(queueWrite(item, { kind: 'editComment', commentId, body }));
  };
}

export function deleteComment(item: OutboxItem, commentId: string): AppThunk {
  return dispatch => {
    const refusal = dispatch(queueWrite(item, { kind: 'deleteComment', commentId }));
    if (refusal) {
      dispatch(toastShown({ message: refusal }));
    }
  };
}
