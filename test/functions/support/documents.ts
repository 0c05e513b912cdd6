import { retry } from 'es-toolkit';
import { GrpcStatus, type CollectionReference, type Query } from 'firebase-admin/firestore';
import { firestore } from '../../../functions/src/core/firebase';

/** The emulator fails any commit in a project that has a cancelled listen stream still registered. */
export function retryIfCancelled<Result>(commit: () => Promise<Result>): Promise<Result> {
  return retry(commit, {
    retries: 50,
    delay: 100,
    shouldRetry: error => (error as { code?: unknown }).code === GrpcStatus.CANCELLED,
  });
}

/** Stores `models` under their ids in one commit. */
export async function storeDocuments<Model extends { id: string }>(
  collection: CollectionReference<Model>,
  models: Model[],
): Promise<void> {
  await retryIfCancelled(() => {
    const batch = firestore.batch();
    models.forEach(model => batch.set(collection.doc(model.id), model));
    return batch.commit();
  });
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
