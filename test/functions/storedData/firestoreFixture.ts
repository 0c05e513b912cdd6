import { firestore } from '../../../functions/src/core/firebase';
import fixture from '../../fixtures/firestoreDocuments.json';

const TIMESTAMP_PREFIX = 'timestamp:';

/** The fixture's documents by path, with each timestamp converted from its ISO text. */
export function readFixture(parseTimestamp: (text: string) => unknown): Record<string, object> {
  return JSON.parse(JSON.stringify(fixture), (_key, value) =>
    typeof value === 'string' && value.startsWith(TIMESTAMP_PREFIX)
      ? parseTimestamp(value.slice(TIMESTAMP_PREFIX.length))
      : value,
  );
}

/** Bypasses the models' converters. Not for a test file that imports `withTriggers`. */
export async function storeFixture(): Promise<void> {
  const batch = firestore.batch();
  for (const [path, fields] of Object.entries(readFixture(text => new Date(text)))) {
    batch.set(firestore.doc(path), fields);
  }
  await batch.commit();
}
