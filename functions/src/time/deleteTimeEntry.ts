import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';
import { addLoggedHours } from './addLoggedHours';
import { getEditableEntry } from './entryRules';

export const deleteTimeEntry = withTransaction<'deleteTimeEntry'>(async (input, context) => {
  const { entry, item } = await getEditableEntry(context, input.entryId, input.timeZone);

  context.transaction.delete(collections.timeEntries.doc(entry.id));
  addLoggedHours(context.transaction, item, -entry.hours);
  return null;
});
