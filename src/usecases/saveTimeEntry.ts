import { formatHours } from '../../domain/hours';
import type { AppThunk } from '../store/createStore';
import type { OutboxItem } from '../store/outboxEntry';
import { selectIsOnline } from '../store/selectors/device';
import type { OutboxEntryOf } from '../store/selectors/outbox';
import { toastShown } from '../store/slices/toast';
import { queueWrite } from './queueWrite';

/** Queues a new or changed entry and confirms it. Returns the message of a refusal, or null. */
export function saveTimeEntry(
  item: OutboxItem,
  write: OutboxEntryOf<'logTime' | 'updateTimeEntry'>['write'],
  options: Parameters<typeof queueWrite>[2],
): AppThunk<string | null> {
  return (dispatch, getState) => {
    const refusal = dispatch(queueWrite(item, write, options));
    if (refusal) {
      return refusal;
    }
    const result =
      write.kind === 'logTime'
        ? `${formatHours(write.hours)} logged on ${item.key}`
        : `Time on ${item.key} updated`;
    const message = selectIsOnline(getState())
      ? result
      : `${result}. It will be sent when you are back online.`;
    dispatch(toastShown({ message }));
    return null;
  };
}
