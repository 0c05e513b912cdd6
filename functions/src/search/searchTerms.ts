import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { WorkItem } from '../../../domain/models';
import { createTermSet, getItemTerms } from '../../../domain/search';
import { createCollection } from '../core/collections';

/** Terms are map keys, because Firestore intersects equality filters but not `array-contains`. */
const termSetSchema = z.record(z.string(), z.literal(true));

const searchTermsSchema = z.object({
  itemId: z.string(),
  projectId: z.string(),
  orgId: z.string(),
  number: z.number(),
  titleTerms: termSetSchema,
  allTerms: termSetSchema,
});
type SearchTerms = z.infer<typeof searchTermsSchema>;

/** `searchTerms/{invertedCreatedAt}_{itemId}`: server-only, one document per item. */
export const searchTerms = createCollection('searchTerms', searchTermsSchema);

/** A terms query can be ordered only by document id, so ids sort newest item first. */
function getTermsReference(item: WorkItem): DocumentReference<SearchTerms> {
  return searchTerms.doc(`${Number.MAX_SAFE_INTEGER - item.createdAt}_${item.id}`);
}

/** Call it when `item` is created and when its title or description changes. */
export function writeSearchTerms(transaction: Transaction, item: WorkItem): void {
  const { titleTerms, allTerms } = getItemTerms(item);
  transaction.set(getTermsReference(item), {
    itemId: item.id,
    projectId: item.projectId,
    orgId: item.orgId,
    number: item.number,
    titleTerms: createTermSet(titleTerms),
    allTerms: createTermSet(allTerms),
  });
}

export function deleteSearchTerms(transaction: Transaction, item: WorkItem): void {
  transaction.delete(getTermsReference(item));
}
