import {
  collection,
  query,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type { ItemAddress } from '../../domain/models';

/** Queries one item's documents in a top-level collection. The rules need the project filter. */
export function queryItemChildren(
  firestore: Firestore,
  collectionName: string,
  { itemId, projectId }: ItemAddress,
  ...constraints: QueryConstraint[]
): Query {
  return query(
    collection(firestore, collectionName),
    where('projectId', '==', projectId),
    where('itemId', '==', itemId),
    ...constraints,
  );
}
