import { isEqual } from 'es-toolkit';
import type { TimeEntry } from '../../../../domain/models';
import { useRetainedValue } from '../../../hooks/useRetainedValue';
import { useAppSelector } from '../../../hooks/useStore';
import { getEntryItem, type OutboxItem } from '../../../store/outboxEntry';
import type { RootState } from '../../../store/rootReducer';
import { selectItem } from '../../../store/selectors/items';
import { selectWeekTimeRows } from '../../../store/selectors/timeEntries';
import type { ItemSheetRequest } from '../types';

export type TimeValues = Pick<TimeEntry, 'date' | 'hours' | 'note'>;

export interface TimeSheetSubject {
  item: OutboxItem;
  initialValues?: TimeValues;
  /** The time entry to change. Without it the sheet logs a new one. */
  timeEntryId?: string;
  /** The refused outbox entry that saving replaces. */
  replacesId?: string;
}

function selectRefusedSubject(state: RootState, outboxEntryId: string): TimeSheetSubject | null {
  const entry = state.outbox.entries[outboxEntryId];
  if (!entry || !('hours' in entry.write)) {
    return null;
  }
  const { write } = entry;
  return {
    item: getEntryItem(entry),
    initialValues: write,
    timeEntryId: write.kind === 'updateTimeEntry' ? write.entryId : undefined,
    replacesId: outboxEntryId,
  };
}

function selectSubject(state: RootState, request: ItemSheetRequest): TimeSheetSubject | null {
  if (request.kind === 'redoTime') {
    return selectRefusedSubject(state, request.outboxEntryId);
  }
  if (request.kind === 'editTime') {
    const row = selectWeekTimeRows(state).find(({ id }) => id === request.timeEntryId);
    const item = row && selectItem(state, row.itemId);
    return item ? { item, initialValues: row, timeEntryId: row.id } : null;
  }
  const item = selectItem(state, request.itemId);
  return item ? { item } : null;
}

/** What the time sheet for `request` works on. It outlives the removal of its source. */
export function useTimeSheetSubject(request: ItemSheetRequest): TimeSheetSubject | null {
  const subject = useAppSelector(state => selectSubject(state, request), isEqual);
  return useRetainedValue(subject).retainedValue;
}
