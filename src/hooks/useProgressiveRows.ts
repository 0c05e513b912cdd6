import { useDeferredValue } from 'react';

/** Enough to fill a phone's viewport. */
const INITIAL_ROW_COUNT = 12;

/** For a list that is not virtualized: it mounts with its first rows, and the rest follow at once. */
export function useProgressiveRows<Row>(rows: Row[]): Row[] {
  return rows.slice(0, useDeferredValue(Infinity, INITIAL_ROW_COUNT));
}
