import { isPlainObject, mapValues } from 'es-toolkit';

/**
 * A field named `at`, or ending in `At`, is a Timestamp in Firestore and epoch milliseconds in the
 * models. These functions convert a document in each direction, including nested maps.
 */
type DocumentFields = Record<string, unknown>;

const TIMESTAMP_FIELD = /(^at|At)$/;

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

export function decodeTimestamps(fields: DocumentFields): DocumentFields {
  return mapValues(fields, value => {
    if (isPlainObject(value)) {
      return decodeTimestamps(value);
    }
    return isTimestamp(value) ? Math.floor(value.toMillis()) : value;
  });
}

/** Produces `Date` values, which both the client SDK and the Admin SDK store as Timestamps. */
export function encodeTimestamps(fields: DocumentFields): DocumentFields {
  return mapValues(fields, (value, name) => {
    if (isPlainObject(value)) {
      return encodeTimestamps(value);
    }
    return typeof value === 'number' && TIMESTAMP_FIELD.test(name) ? new Date(value) : value;
  });
}
