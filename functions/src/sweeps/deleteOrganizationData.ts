import { forEachAsync } from 'es-toolkit';
import { collections } from '../core/collections';
import { itemCounters } from '../items/itemCounters';
import { deleteItemData } from './deleteItemData';
import { deleteMatches, readPages, writeMatches } from './paging';

const CONCURRENT_ITEM_COUNT = 20;

/** Deletes each parent after its children, so a retry can still find what is left. */
export async function deleteOrganizationData(orgId: string): Promise<void> {
  await deleteMatches(collections.invitations.where('orgId', '==', orgId));

  for await (const items of readPages(collections.workItems.where('orgId', '==', orgId))) {
    await forEachAsync(
      items,
      async item => {
        await deleteItemData(item.id);
        await item.ref.delete();
      },
      { concurrency: CONCURRENT_ITEM_COUNT },
    );
  }
  await writeMatches(collections.projects.where('orgId', '==', orgId), (batch, project) =>
    batch.delete(itemCounters.doc(project.id)).delete(project.ref),
  );
}
