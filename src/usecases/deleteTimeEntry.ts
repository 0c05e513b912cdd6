import { formatHours } from '../../domain/hours';
import type { TimeEntry } from '../../domain/models';
import type { AppThunk } from '../store/createStore';
import { createOutboxEntry, type OutboxItem } from '../store/outboxEntry';
import { writeQueued } from '../store/slices/outbox';
import { toastShown } from '../store/slices/toast';
import { queueWrite } from './queueWrite';

/** Queues the deletion and offers Undo. Returns the message of a refusal, or null. */
export function deleteTimeEntry(
  item: OutboxItem,
  { id, date, hours, note }: Pick<TimeEntry, 'id' | 'date' | 'hours' | 'note'>,
): AppThunk<string | null> {
  return dispatch => {
    const write = { kind: 'deleteTimeEntry', entryId: id } as const;
    const refusal = dispatch(queueWrite(item, write, { id: `${id}-delete` }));
    if (refusal) {
      return refusal;
    }
    const undo = writeQueued(createOutboxEntry(item, { kind: 'logTime', date, hours, note }));
    dispatch(
      toastShown({
        message: `${formatHours(hours)} removed from ${item.key}`,
        button: { label: 'Undo', action: undo },
      }),
    );
    return null;
  };
}
