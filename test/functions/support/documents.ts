import type { CollectionReference, Query } from 'firebase-admin/firestore';
import { firestore } from '../../../functions/src/core/firebase';

/** Stores `models` under their ids in one commit. */
export async function storeDocuments<Model extends { id: string }>(
  collection: CollectionReference<Model>,
  models: Model[],
): Promise<void> {
  const batch = firestore.batch();
  models.forEach(model => batch.set(collection.doc(model.id), model));
  await batch.commit();
}

export async function readDocument<Model>(
  collection: CollectionReference<Model>,
  id: string,
): Promise<Model | undefined> {
  return (await collection.doc(id).get()).data();
}

/** Reads the documents whose fields equal those of `filters`, in id order. */
export async function findDocuments<Model>(
  collection: CollectionReference<Model>,
  filters: Partial<Model>,
): Promise<Model[]> {
  let query: Query<Model> = collection;
  for (const [field, value] of Object.entries(filters)) {
    query = query.where(field, '==', value);
  }
  return (await query.get()).docs.map(snapshot => snapshot.data());
}
