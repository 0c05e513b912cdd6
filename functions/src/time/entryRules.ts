import { getDayInZone, type CalendarDay, type WeekStart } from '../../../domain/calendar';
import { AppError } from '../../../domain/errors';
import type { TimeEntry } from '../../../domain/models';
import {
  getDailyCapError,
  getEntryDateError,
  getEntryLockError,
} from '../../../domain/timeEntries';
import { requireOrgId } from '../core/caller';
import { collections } from '../core/collections';
import { getOrganization } from '../core/documents';
import type { WriteContext } from '../core/handlers';
import { getUnarchivedItem } from '../items/access';

interface CallerCalendar {
  /** By the server's clock, in the time zone of the caller's device. */
  today: CalendarDay;
  weekStart: WeekStart;
}

export async function getCallerCalendar(
  { transaction, caller, now }: WriteContext,
  timeZone: string,
): Promise<CallerCalendar> {
  const { weekStart } = await getOrganization(requireOrgId(caller), transaction);
  return { today: getDayInZone(now, timeZone), weekStart };
}

/** Checks the date of a new or edited entry, and the caller's total for that day. */
export async function requireLoggableEntry(
  { transaction, caller }: WriteContext,
  entry: Pick<TimeEntry, 'id' | 'date' | 'hours'>,
  { today, weekStart }: CallerCalendar,
): Promise<void> {
  const dateError = getEntryDateError(entry.date, today, weekStart);
  if (dateError) {
    throw new AppError('invalidInput', dateError, 'date');
  }

  const dayQuery = collections.timeEntries
    .where('userId', '==', caller.id)
    .where('date', '==', entry.date);
  const dayEntries = (await transaction.get(dayQuery)).docs.map(snapshot => snapshot.data());
  const capError = getDailyCapError(entry, dayEntries);
  if (capError) {
    throw new AppError('limitReached', capError, 'hours');
  }
}

/** Reads an entry of the caller that is still in the current week, with its item. */
export async function getEditableEntry(context: WriteContext, entryId: string, timeZone: string) {
  const { transaction, caller } = context;
  const entry = (await transaction.get(collections.timeEntries.doc(entryId))).data();
  if (!entry) {
    throw new AppError('notFound', 'This time entry was deleted.');
  }
  const { item } = await getUnarchivedItem(transaction, caller, entry.itemId);
  if (entry.userId !== caller.id) {
    throw new AppError('forbidden', 'Only the person who logged this time can change it.');
  }

  const calendar = await getCallerCalendar(context, timeZone);
  const lockError = getEntryLockError(entry.date, calendar.today, calendar.weekStart);
  if (lockError) {
    throw new AppError('invalidInput', lockError, 'date');
  }
  return { entry, item, calendar };
}
