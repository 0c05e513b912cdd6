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
import { AppError } from '../../domain/errors';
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

function readFields(snapshot: DocumentSnapshot) {
  return {
    ...decodeTimestamps(snapshot.data({ serverTimestamps: 'previous' }) ?? {}),
    id: snapshot.id,
  };
}

/**
 * Returns undefined for a document that `schema` rejects, such as one from a newer server. An error
 * thrown in a snapshot callback would crash the app.
 */
function decodeDocument<Model>(snapshot: DocumentSnapshot, schema: z.ZodType<Model>) {
  const { data, error } = schema.safeParse(readFields(snapshot));
  if (error) {
    console.error(`Document ${snapshot.ref.path} does not match its schema`, error);
  }
  return data;
}

/** Decodes changed documents only, so an unchanged model keeps its identity between reports. */
function watchSnapshots<Model, Value>(
  source: Query,
  schema: z.ZodType<Model>,
  { includeLocalWrites = false }: WatchOptions,
  createValue: (records: Model[], documentCount: number) => Value,
): Subscribe<Value> {
  return (onValue, onError) => {
    const modelsById = new Map<string, Model | undefined>();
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
        if (fromCache || (hasPendingWrites && !includeLocalWrites)) {
          return;
        }
        const model = snapshot.exists() ? decodeDocument(snapshot, schema) : null;
        if (model === undefined) {
          onError(new AppError('server'));
        } else {
          onValue(model);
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
  return snapshot.exists() ? schema.parse(readFields(snapshot)) : null;
}

export async function fetchPage<Model>(
  source: Query,
  pageSize: number,
  schema: z.ZodType<Model>,
): Promise<Page<Model>> {
  const snapshot = await getDocsFromServer(query(source, limit(pageSize)));
  const storedDocuments = snapshot.docs.filter(doc => !doc.metadata.hasPendingWrites);
  return {
    records: storedDocuments.flatMap(doc => decodeDocument(doc, schema) ?? []),
    hasMore: snapshot.size === pageSize,
  };
}
