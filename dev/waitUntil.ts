import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

type Falsy = false | 0 | '' | null | undefined;

export interface WaitOptions {
  /** Names the awaited condition in the timeout error. */
  description?: string;
  timeoutMs?: number;
}

/** Polls `getValue` and resolves to its first truthy result. An exception ends the wait. */
export async function waitUntil<Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  { description = getValue.toString(), timeoutMs = 60_000 }: WaitOptions = {},
): Promise<Value> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  while (!timeoutSignal.aborted) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
