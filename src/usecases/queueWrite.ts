import { LIMITS } from '../../domain/limits';
import type { QueuedWrite } from '../../domain/queuedWrites';
import { formatCount } from '../../domain/text';
import type { AppThunk } from '../store/createStore';
import { createOutboxEntry, type OutboxItem } from '../store/outboxEntry';
import { selectOutboxEntries } from '../store/selectors/outbox';
import { writeQueued } from '../store/slices/outbox';

interface QueueOptions {
  /** A form passes one id for as long as it is open, so a double tap queues one write. */
  id?: string;
  /** The refused entry that this write replaces. */
  replacesId?: string;
}

/** Returns null once `write` is queued, or the message to show when the outbox is full. */
export function queueWrite(
  item: OutboxItem,
  write: QueuedWrite,
  { id, replacesId }: QueueOptions = {},
): AppThunk<string | null> {
  return (dispatch, getState) => {
    if (!replacesId && selectOutboxEntries(getState()).length >= LIMITS.outboxEntries) {
      const capacity = formatCount(LIMITS.outboxEntries, 'change');
      return `Your Outbox is full (${capacity}). Reconnect, or discard what was refused.`;
    }
    dispatch(writeQueued({ ...createOutboxEntry(item, write, id), replacesId }));
    return null;
  };
}
