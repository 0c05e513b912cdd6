import { orderBy } from 'es-toolkit';
import type { z } from 'zod';
import type { alertLogSchema } from '../deviceSchemas';

/** Bounds the stored size. Older entries are represented by `floorAt`. */
export const ALERT_LOG_LIMIT = 1000;

/**
 * The events that a device has already handled, in server time. A cursor alone would lose alerts:
 * an event's time precedes its commit, so events can arrive out of order.
 */
export type AlertLog = z.infer<typeof alertLogSchema>;

export interface LogEntry {
  id: string;
  at: number;
}

/** Returns a log in which everything up to the latest of `existingTimes` counts as handled. */
export function createAlertLog(existingTimes: number[]): AlertLog {
  return { floorAt: Math.max(0, ...existingTimes), atById: {} };
}

export function isLogged({ floorAt, atById }: AlertLog, { id, at }: LogEntry): boolean {
  return at <= (atById[id] ?? floorAt);
}

export function addToAlertLog(log: AlertLog, entries: LogEntry[]): AlertLog {
  const atById = { ...log.atById, ...Object.fromEntries(entries.map(({ id, at }) => [id, at])) };
  const newestFirst = orderBy(Object.entries(atById), [([, at]) => at], ['desc']);
  const [, newestEvictedAt] = newestFirst[ALERT_LOG_LIMIT] ?? [];
  return {
    floorAt: newestEvictedAt ?? log.floorAt,
    atById: Object.fromEntries(newestFirst.slice(0, ALERT_LOG_LIMIT)),
  };
}
