import { collections } from '../core/collections';
import { withTransaction } from '../core/handlers';
import { requireProjectManager } from '../projects/access';
import { deleteSearchTerms } from '../search/searchTerms';
import { enqueueSweep } from '../sweeps/enqueueSweep';
import { getUnarchivedItem } from './access';

/** Once the item document is gone nothing new can refer to it, and a sweep removes the rest. */
export const deleteItem = withTransaction<'deleteItem'>(async ({ itemId }, context) => {
  const { caller, transaction } = context;
  const { item, project } = await getUnarchivedItem(transaction, caller, itemId);
  requireProjectManager(caller, project);

  transaction.delete(collections.workItems.doc(itemId));
  deleteSearchTerms(transaction, item);
  enqueueSweep(transaction, { kind: 'deleteItem', itemId, projectId: project.id });
  return null;
});
