import { AppError } from '../../../domain/errors';
import type { TimeEntry } from '../../../domain/models';
import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';
import { getUnarchivedItem } from '../items/access';
import { addLoggedHours } from './addLoggedHours';
import { getCallerCalendar, requireLoggableEntry } from './entryRules';

export const logTime = withTransaction<'logTime'>(async ({ timeZone, ...fields }, context) => {
  const { caller, transaction, clientId, now } = context;
  const entryReference = collections.timeEntries.doc(clientId);
  const { item } = await getUnarchivedItem(transaction, caller, fields.itemId);
  const [calendar, entrySnapshot] = await Promise.all([
    getCallerCalendar(context, timeZone),
    transaction.get(entryReference),
  ]);
  // Receipts are per user, so they do not cover a `clientId` that someone else has used.
  if (entrySnapshot.exists) {
    throw new AppError('invalidInput', 'This time entry already exists.', 'clientId');
  }

  const entry: TimeEntry = {
    ...fields,
    id: clientId,
    orgId: item.orgId,
    projectId: item.projectId,
    userId: caller.id,
    isArchived: false,
    createdAt: now,
  };
  await requireLoggableEntry(context, entry, calendar);

  transaction.create(entryReference, entry);
  addLoggedHours(transaction, item, entry.hours);
  return null;
});
