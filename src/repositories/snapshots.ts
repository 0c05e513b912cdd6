import {
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { Page } from '../../domain/page';
import { decodeTimestamps } from '../../domain/timestamps';
import { toAppError } from './firebaseErrors';
import type { Subscribe } from './Subscribe';

/**
 * Reads Firestore as validated models. Listeners report server state only: a `fromCache` snapshot
 * can be empty or partial, so it is never reported.
 */

interface WatchOptions {
  /** Reports unacknowledged local writes too. Not for documents written with server timestamps. */
  includeLocalWrites?: boolean;
}

const WITH_METADATA = { includeMetadataChanges: true };

function decodeDocument<Model>(snapshot: DocumentSnapshot, schema: z.ZodType<Model>): Model {
  return schema.parse({
    ...decodeTimestamps(snapshot.data({ serverTimestamps: 'previous' }) ?? {}),
    id: snapshot.id,
  });
}

/** Decodes changed documents only, so an unchanged model keeps its identity between reports. */
function watchSnapshots<Model, Value>(
  source: Query,
  schema: z.ZodType<Model>,
  { includeLocalWrites = false }: WatchOptions,
  createValue: (records: Model[], documentCount: number) => Value,
): Subscribe<Value> {
  return (onValue, onError) => {
    const modelsById = new Map<string, Model>();
    return onSnapshot(source, WITH_METADATA, {
      next: snapshot => {
        for (const { type, doc } of snapshot.docChanges(WITH_METADATA)) {
          if (type === 'removed') {
            modelsById.delete(doc.id);
          } else if (includeLocalWrites || !doc.metadata.hasPendingWrites) {
            modelsById.set(doc.id, decodeDocument(doc, schema));
          }
        }
        if (!snapshot.metadata.fromCache) {
          const records = snapshot.docs.flatMap(doc => modelsById.get(doc.id) ?? []);
          onValue(createValue(records, snapshot.size));
        }
      },
      error: error => onError(toAppError(error)),
    });
  };
}

export function watchQuery<Model>(
  source: Query,
  schema: z.ZodType<Model>,
  options: WatchOptions = {},
): Subscribe<Model[]> {
  return watchSnapshots(source, schema, options, records => records);
}

export function watchPage<Model>(
  source: Query,
  pageSize: number,
  schema: z.ZodType<Model>,
  options: WatchOptions = {},
): Subscribe<Page<Model>> {
  return watchSnapshots(query(source, limit(pageSize)), schema, options, (records, count) => ({
    records,
    hasMore: count === pageSize,
  }));
}

/** Reports null when the document does not exist. */
export function watchDocument<Model>(
  reference: DocumentReference,
  schema: z.ZodType<Model>,
  { includeLocalWrites = false }: WatchOptions = {},
): Subscribe<Model | null> {
  return (onValue, onError) =>
    onSnapshot(reference, WITH_METADATA, {
      next: snapshot => {
        const { fromCache, hasPendingWrites } = snapshot.metadata;
        if (!fromCache && (includeLocalWrites || !hasPendingWrites)) {
          onValue(snapshot.exists() ? decodeDocument(snapshot, schema) : null);
        }
      },
      error: error => onError(toAppError(error)),
    });
}

export async function fetchDocument<Model>(
  reference: DocumentReference,
  schema: z.ZodType<Model>,
): Promise<Model | null> {
  const snapshot = await getDocFromServer(reference);
  return snapshot.exists() ? decodeDocument(snapshot, schema) : null;
}

export async function fetchPage<Model>(
  source: Query,
  pageSize: number,
  schema: z.ZodType<Model>,
): Promise<Page<Model>> {
  const snapshot = await getDocsFromServer(query(source, limit(pageSize)));
  const storedDocuments = snapshot.docs.filter(doc => !doc.metadata.hasPendingWrites);
  return {
    records: storedDocuments.map(doc => decodeDocument(doc, schema)),
    hasMore: snapshot.size === pageSize,
  };
}
