import type { AppThunk } from '../store/createStore';
import { getDocumentId } from '../store/outboxEntry';
import { selectRefusedEntries } from '../store/selectors/outbox';
import { writeDiscarded } from '../store/slices/outbox';

/** Discards every refused write that creates or changes the message, comment or time entry. */
export function discardRefusedWrites(documentId: string): AppThunk {
  return (dispatch, getState) =>
    selectRefusedEntries(getState())
      .filter(entry => getDocumentId(entry) === documentId)
      .forEach(({ id }) => dispatch(writeDiscarded(id)));
}
