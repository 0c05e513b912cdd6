import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';
import { addLoggedHours } from './addLoggedHours';
import { getEditableEntry, requireLoggableEntry } from './entryRules';

export const updateTimeEntry = withTransaction<'updateTimeEntry'>(async (input, context) => {
  const { entryId, timeZone, ...fields } = input;
  const { entry, item, calendar } = await getEditableEntry(context, entryId, timeZone);
  await requireLoggableEntry(context, { ...entry, ...fields }, calendar);

  context.transaction.update(collections.timeEntries.doc(entryId), fields);
  addLoggedHours(context.transaction, item, fields.hours - entry.hours);
  return null;
});
