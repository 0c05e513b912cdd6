import type { AppThunk } from '../store/createStore';
import type { OutboxItem } from '../store/outboxEntry';
import { selectRefusedEntries } from '../store/selectors/outbox';
import { toastShown } from '../store/slices/toast';
import { discardRefusedWrites } from './discardRefusedWrites';
import { queueWrite } from './queueWrite';
import { resendWithBody } from './resendWrite';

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
    dispatch(discardRefusedWrites(commentId));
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
