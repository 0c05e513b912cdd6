import type {
  Query,
  QueryDocumentSnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';
import { firestore } from '../core/firebase';

const BATCH_PAGE_SIZE = 500;

/** Small, because a transaction locks the items that it reads against their users' edits. */
export const TRANSACTION_PAGE_SIZE = 100;

/** Yields the matches of `query` page by page, as snapshots without fields. */
export async function* readPages<Model>(
  query: Query<Model>,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  const pageQuery = query.select().limit(BATCH_PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    yield page.docs;
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

/** Calls `writeMatch` for each match of `query`, and commits one batch per page. */
export async function writeMatches<Model>(
  query: Query<Model>,
  writeMatch: (batch: WriteBatch, snapshot: QueryDocumentSnapshot) => void,
): Promise<void> {
  for await (const snapshots of readPages(query)) {
    const batch = firestore.batch();
    snapshots.forEach(snapshot => writeMatch(batch, snapshot));
    await batch.commit();
  }
}

export function deleteMatches<Model>(query: Query<Model>): Promise<void> {
  return writeMatches(query, (batch, snapshot) => batch.delete(snapshot.ref));
}

/** Runs `processPage`, each time in a new transaction, until it returns a short page's size. */
export async function runPagedTransactions(
  processPage: (transaction: Transaction) => Promise<number>,
): Promise<void> {
  let pageSize: number;
  do {
    pageSize = await firestore.runTransaction(processPage);
  } while (pageSize === TRANSACTION_PAGE_SIZE);
}
