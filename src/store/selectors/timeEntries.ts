import { orderBy, pick } from 'es-toolkit';
import type { TimeEntry } from '../../../domain/models';
import { sumHours } from '../../../domain/timeEntries';
import { createSelector } from '../createSelector';
import { getDocumentId } from '../outboxEntry';
import type { RootState } from '../rootReducer';
import { selectCurrentWeek } from './device';
import { createEntrySelector, type OutboxEntryOf } from './outbox';
import { selectUserId } from './session';

export type TimeOutboxEntry = OutboxEntryOf<'logTime' | 'updateTimeEntry' | 'deleteTimeEntry'>;

/** A time entry as the user sees it, with their unsent writes applied. */
export interface TimeRow extends Omit<TimeEntry, 'orgId' | 'isArchived'> {
  /** The unsent or refused write that concerns this entry. */
  outboxEntry?: TimeOutboxEntry;
}

const EDITABLE_FIELDS = ['date', 'hours', 'note'] as const;

const selectTimeOutboxEntries = createEntrySelector(
  'logTime',
  'updateTimeEntry',
  'deleteTimeEntry',
);

/** Whether the server refused to create `row`. Such a row is listed, but counts in no total. */
export function isRefusedRow({ outboxEntry }: TimeRow): boolean {
  return outboxEntry?.status === 'refused' && outboxEntry.write.kind === 'logTime';
}

export function getCountedRows(rows: TimeRow[]): TimeRow[] {
  return rows.filter(row => !isRefusedRow(row));
}

/** Newest day first. A refused edit or deletion leaves the stored values in place. */
function applyTimeWrites(
  records: TimeEntry[],
  outboxEntries: TimeOutboxEntry[],
  userId: string,
): TimeRow[] {
  const rowsById = new Map<string, TimeRow>(records.map(record => [record.id, record]));
  for (const outboxEntry of outboxEntries) {
    const { write, status, itemId, projectId, queuedAt: createdAt } = outboxEntry;
    const id = getDocumentId(outboxEntry);
    const row = rowsById.get(id);

    if (write.kind === 'logTime') {
      const values = pick(write, EDITABLE_FIELDS);
      rowsById.set(id, row ?? { id, itemId, projectId, userId, createdAt, outboxEntry, ...values });
    } else if (row && status === 'refused') {
      rowsById.set(id, { outboxEntry, ...row });
    } else if (row && write.kind === 'updateTimeEntry') {
      rowsById.set(id, { ...row, outboxEntry, ...pick(write, EDITABLE_FIELDS) });
    } else {
      rowsById.delete(id);
    }
  }
  return orderBy([...rowsById.values()], ['date', 'createdAt'], ['desc', 'desc']);
}

const selectOwnTimeRows = createSelector(
  [(state: RootState) => state.ownTimeEntries, selectTimeOutboxEntries, selectUserId],
  applyTimeWrites,
);

/** The user's entries in the current week, on every item. */
export const selectWeekTimeRows = createSelector(
  [selectOwnTimeRows, selectCurrentWeek],
  (rows, week) => rows.filter(row => week.days.includes(row.date)),
);

export const selectCountedWeekRows = createSelector([selectWeekTimeRows], getCountedRows);

/** Undefined until the item's entries have been loaded. */
export const selectTimeEntryPage = (state: RootState, itemId: string) =>
  state.itemDetails[itemId]?.timeEntries;

/** Everyone's loaded entries on an item. */
export const selectItemTimeRows = createSelector(
  [
    selectTimeEntryPage,
    selectTimeOutboxEntries,
    selectUserId,
    (_state: RootState, itemId: string) => itemId,
  ],
  (page, outboxEntries, userId, itemId) =>
    applyTimeWrites(
      page?.records ?? [],
      outboxEntries.filter(entry => entry.itemId === itemId),
      userId,
    ),
);

/** The item's `loggedHours`, with the user's unsent time writes applied. */
export function selectLoggedHours(state: RootState, itemId: string): number {
  const sumItemHours = (rows: TimeRow[]) => sumHours(rows.filter(row => row.itemId === itemId));
  const unsentHours =
    sumItemHours(getCountedRows(selectOwnTimeRows(state))) - sumItemHours(state.ownTimeEntries);
  return (state.items.byId[itemId]?.loggedHours ?? 0) + unsentHours;
}
